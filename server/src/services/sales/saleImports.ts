import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { SaleImport } from '../../db/models/SaleImport';
import type { SalesFileOptions } from '../../imports/sales/salesFormat';
import { changeSales } from './changeSales';
import { revertSales } from './saleVersions';

export interface SaleImportOptions extends SalesFileOptions {
  /** Marks the sales as invented. */
  isSample?: boolean;
}

/** The options that change how a file is read. */
const DIGESTED_OPTIONS = [
  'columns',
  'sheet',
  'source',
  'soldAt',
  'premiumPercent',
  'dateOrder',
  'decimalMark',
  'isVouched',
  'isSample',
] as const;

interface SaleImportSummary {
  id: number;
  fileName: string;
  isSample: boolean;
  createdAt: Date;
  saleCount: number;
}

/** The same content with the same options is the same import, so one undo is enough. */
export async function findOrCreateSaleImport(
  filePath: string,
  options: SaleImportOptions,
  transaction: Transaction,
): Promise<{ saleImport: SaleImport; isNew: boolean }> {
  const hash = createHash('sha256').update(
    JSON.stringify(DIGESTED_OPTIONS.map(name => options[name] || null)),
  );
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  const digest = hash.digest('hex');

  const stored = await SaleImport.findOne({ where: { digest }, transaction });
  if (stored) return { saleImport: stored, isNew: false };
  const saleImport = await SaleImport.create(
    {
      fileName: path.basename(filePath),
      isSample: options.isSample ?? false,
      digest,
      createdAt: options.now,
    },
    { transaction },
  );
  return { saleImport, isNew: true };
}

/** A sale that several files hold belongs to each of their imports. */
const HELD_SALE_IDS = `
  SELECT id FROM sales WHERE import_id = sale_imports.id
  UNION SELECT sale_id FROM sale_versions
  WHERE import_id = sale_imports.id AND removed_by_import_id IS NULL`;

export function listSaleImports(): Promise<SaleImportSummary[]> {
  return queryRows(
    `SELECT id, file_name AS "fileName", is_sample AS "isSample", created_at AS "createdAt",
       (SELECT count(*) FROM (${HELD_SALE_IDS}) AS held) AS "saleCount"
     FROM sale_imports ORDER BY id`,
  );
}

async function findSaleImport(
  importId: number,
  transaction?: Transaction,
): Promise<SaleImport> {
  const saleImport = await SaleImport.findByPk(importId, { transaction });
  if (saleImport) return saleImport;
  throw new Error(
    `There is no import ${importId}. See "npm run sales:import -- --list".`,
  );
}

/** The sales of one import, or of all when `importId` is null. */
export async function listSaleIds(importId: number | null): Promise<number[]> {
  if (importId !== null) await findSaleImport(importId);
  const sales = await queryRows<{ id: number }>(
    importId === null
      ? 'SELECT id FROM sales ORDER BY id'
      : `SELECT held.id FROM sale_imports, LATERAL (${HELD_SALE_IDS}) AS held
         WHERE sale_imports.id = $importId ORDER BY held.id`,
    { importId },
  );
  return sales.map(sale => sale.id);
}

/** Removes the sales that only this import holds, and reverts its corrections. */
export function undoSaleImport(
  importId: number,
  now = new Date(),
  isDryRun = false,
) {
  return changeSales(
    async transaction => {
      const saleImport = await findSaleImport(importId, transaction);
      const counts = await revertSales(importId, transaction);
      await saleImport.destroy({ transaction });
      return counts;
    },
    { now, isDryRun },
  );
}
