import type { Transaction } from 'sequelize';
import { relinkSales } from '../sales/relinkSales';
import { applySalesChange } from '../valuation';
import { incrementCatalogRevision } from './catalogStore';
import { runImportTransaction } from './importTransaction';

export interface ChangeOptions {
  isDryRun?: boolean;
  now?: Date;
}

/** Runs `action` under the import lock, then relinks sales and revalues posters. */
export async function changeCatalog<Result>(
  action: (transaction: Transaction) => Promise<Result>,
  { isDryRun, now = new Date() }: ChangeOptions,
): Promise<Result> {
  const result = await runImportTransaction(
    async transaction => {
      const actionResult = await action(transaction);
      await incrementCatalogRevision(transaction);
      await relinkSales(transaction);
      return actionResult;
    },
    { isDryRun },
  );
  if (!isDryRun) await applySalesChange(now);
  return result;
}
