import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import { SaleImport } from '../../db/models/SaleImport';
import { incrementCatalogRevision } from '../catalog/catalogStore';
import { runImportTransaction } from '../catalog/importTransaction';
import { removeUnusedIdentities } from '../identity/printingReferences';
import { applySalesChange } from '../valuation';

interface SaleImportSummary {
  id: number;
  fileName: string;
  isSample: boolean;
  createdAt: Date;
  saleCount: number;
}

export function listSaleImports(): Promise<SaleImportSummary[]> {
  return queryRows(
    `SELECT id, file_name AS "fileName", is_sample AS "isSample", created_at AS "createdAt",
       (SELECT count(*) FROM sales WHERE import_id = sale_imports.id) AS "saleCount"
     FROM sale_imports ORDER BY id`,
  );
}

/** Removes the sales that an import added and returns their number. */
export async function undoSaleImport(
  importId: number,
  now = new Date(),
): Promise<number> {
  const removedCount = await runImportTransaction(async transaction => {
    const saleImport = await SaleImport.findByPk(importId, { transaction });
    if (!saleImport) {
      throw new Error(`There is no import ${importId}. See --list.`);
    }
    const saleCount = await Sale.destroy({ where: { importId }, transaction });
    await saleImport.destroy({ transaction });
    if ((await removeUnusedIdentities(transaction)) > 0) {
      await incrementCatalogRevision(transaction);
    }
    return saleCount;
  });
  await applySalesChange(now);
  return removedCount;
}
