import { createHash } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { MergedRow } from '../../imports/catalog/mergeCatalog';
import { insertEntries } from './catalogEntries';

export interface ImportedRow extends MergedRow {
  /** The digest of the row's reference image, in hexadecimal. */
  imageDigest?: string;
}

interface CatalogImportSummary {
  id: number;
  fileName: string;
  createdAt: Date;
  workCount: number;
}

const INSERT_IMPORT = `
  INSERT INTO catalog_imports (file_name, digest)
  SELECT $fileName, $digest
  WHERE $hasChanges
    OR NOT EXISTS (SELECT FROM catalog_imports WHERE digest = $digest)
  RETURNING id`;

/**
 * Records every row, also one that the catalog held, so that it outlasts an undo
 * of another import. Returns the import's id, or null for a repeated file.
 */
export async function recordCatalogImport(
  fileName: string,
  importedRows: ImportedRow[],
  transaction: Transaction,
): Promise<number | null> {
  if (importedRows.length === 0) return null;
  const entries = Object.entries(
    groupBy(importedRows, ({ work }) => work.id),
  ).map(([workId, group]) => ({
    workId,
    rows: group.map(({ row: { line, imagePath, ...row } }) => row),
    imageDigests: group.flatMap(({ imageDigest }) => imageDigest ?? []),
  }));
  const hash = createHash('sha256');
  for (const entry of entries) hash.update(JSON.stringify(entry));
  const [catalogImport] = await queryRows<{ id: number }>(
    INSERT_IMPORT,
    {
      fileName,
      digest: hash.digest('hex'),
      hasChanges: importedRows.some(({ outcome }) => outcome !== 'unchanged'),
    },
    transaction,
  );
  if (!catalogImport) return null;
  await insertEntries(
    entries.map(entry => ({ ...entry, importId: catalogImport.id })),
    transaction,
  );
  return catalogImport.id;
}

export function listCatalogImports(): Promise<CatalogImportSummary[]> {
  return queryRows(
    `SELECT id, file_name AS "fileName", created_at AS "createdAt",
       (SELECT count(DISTINCT work_id) FROM catalog_entries
        WHERE import_id = catalog_imports.id) AS "workCount"
     FROM catalog_imports ORDER BY id`,
  );
}
