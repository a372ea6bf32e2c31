import type { Transaction } from 'sequelize';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { Printing } from '../../db/models/Printing';
import { Work } from '../../db/models/Work';

const BATCH_SIZE = 5_000;

const UPSERT_WORKS = `
  INSERT INTO works (id, title, title_key, kind, year, credits)
  SELECT * FROM json_to_recordset($rows) AS row (
    id uuid, title text, "titleKey" text, kind text, year integer, credits text[])
  ON CONFLICT (id) DO UPDATE SET year = excluded.year, credits = excluded.credits`;

const UPSERT_PRINTINGS = `
  INSERT INTO printings (
    id, work_id, year, edition, edition_key,
    size_label, size_key, rarity, how_to_tell)
  SELECT * FROM json_to_recordset($rows) AS row (
    id uuid, "workId" uuid, year integer, edition text, "editionKey" text,
    "sizeLabel" text, "sizeKey" text, rarity text, "howToTell" text)
  ON CONFLICT (id) DO UPDATE SET
    year = excluded.year, size_label = excluded.size_label,
    size_key = excluded.size_key, rarity = excluded.rarity,
    how_to_tell = excluded.how_to_tell`;

export const SELECT_WORKS_BY_TITLE = `
  SELECT id, title, title_key AS "titleKey", kind, year, credits, (
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'year', year, 'edition', edition, 'editionKey', edition_key,
      'sizeLabel', size_label, 'sizeKey', size_key, 'rarity', rarity,
      'howToTell', how_to_tell
    ) ORDER BY id), '[]')
    FROM printings WHERE work_id = works.id
  ) AS printings
  FROM works WHERE title_key = ANY($titleKeys)`;

export function loadWorksByTitle(
  titleKeys: string[],
  transaction?: Transaction,
): Promise<CatalogWork[]> {
  return queryRows(SELECT_WORKS_BY_TITLE, { titleKeys }, transaction);
}

export async function loadWorks(
  transaction: Transaction,
): Promise<CatalogWork[]> {
  const worksById = new Map<string, CatalogWork>();
  for (const work of await Work.findAll({ raw: true, transaction })) {
    worksById.set(work.id, { ...work, printings: [] });
  }
  const printings = await Printing.findAll({
    raw: true,
    order: ['year', 'sizeKey'],
    transaction,
  });
  for (const printing of printings) {
    worksById.get(printing.workId)?.printings.push(printing);
  }
  return [...worksById.values()];
}

/** Inserts or updates `works` and their printings. */
export async function saveWorks(
  works: CatalogWork[],
  transaction: Transaction,
): Promise<void> {
  for (let offset = 0; offset < works.length; offset += BATCH_SIZE) {
    const batch = works.slice(offset, offset + BATCH_SIZE);
    const printings = batch.flatMap(work =>
      work.printings.map(printing => ({ ...printing, workId: work.id })),
    );
    await queryRows(UPSERT_WORKS, { rows: JSON.stringify(batch) }, transaction);
    await queryRows(
      UPSERT_PRINTINGS,
      { rows: JSON.stringify(printings) },
      transaction,
    );
  }
}
