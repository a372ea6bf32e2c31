import type { Transaction } from 'sequelize';
import { Sale } from '../../db/models/Sale';
import { runImportTransaction } from '../catalog/importTransaction';
import { applySalesChange } from '../valuation';
import { loadLinker, relinkProvisionalSales } from './relinkSales';

export interface SalesChangeOptions {
  isDryRun?: boolean;
  now?: Date;
}

/** Runs `change` on the stored sales, then updates their links and posters' values. */
export async function changeSales<Result>(
  change: (transaction: Transaction) => Promise<Result>,
  { isDryRun = false, now = new Date() }: SalesChangeOptions,
): Promise<Result> {
  const result = await runImportTransaction(
    async transaction => {
      const changeResult = await change(transaction);
      await relinkProvisionalSales(await loadLinker(transaction), transaction);
      return changeResult;
    },
    { isDryRun },
  );
  if (!isDryRun) await applySalesChange(now);
  return result;
}

/** Leaves sales out of every value, or restores them. Returns them as they were. */
export function setSalesExcluded(
  saleIds: number[],
  isExcluded: boolean,
  options: SalesChangeOptions = {},
): Promise<Sale[]> {
  return changeSales(async transaction => {
    const query = { where: { id: saleIds }, transaction };
    const sales = await Sale.findAll({ ...query, order: ['id'] });
    const unknownId = saleIds.find(id => !sales.some(sale => sale.id === id));
    if (unknownId !== undefined) {
      throw new Error(
        `There is no sale ${unknownId}. "npm run sales:report" lists the ids.`,
      );
    }
    await Sale.update({ isExcluded }, query);
    return sales;
  }, options);
}
