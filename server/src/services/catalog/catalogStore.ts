import { chunk } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { getNameKey, getNameKeys } from '../../catalog/nameKeys';
import type { CatalogWork, Identity } from '../../catalog/types';
import { restrictToUser } from '../../catalog/works';
import { queryRows } from '../../db/connection';

const BATCH_SIZE = 5_000;

const INSERT_WORKS = `
  INSERT INTO works (
    id, source, owner_id, title, title_key, aliases, name_keys,
    kind, year, us_year, credits, merged_releases, printing_titles)
  SELECT * FROM json_to_recordset($rows) AS row (
    id uuid, source text, "ownerId" uuid, title text, "titleKey" text,
    aliases text[], "nameKeys" text[],
    kind text, year integer, "usYear" integer, credits text[],
    "mergedReleases" jsonb, "printingTitles" jsonb)`;

const INSERT_PRINTINGS = `
  INSERT INTO printings (
    id, work_id, owner_id, is_catalogued, type, variant_key, year, size_key,
    edition, size_label, rarity, how_to_tell, guide_price_cents)
  SELECT * FROM json_to_recordset($rows) AS row (
    id uuid, "workId" uuid, "ownerId" uuid, "isCatalogued" boolean, type text,
    "variantKey" text, year integer, "sizeKey" text, edition text,
    "sizeLabel" text, rarity text, "howToTell" text, "guidePriceCents" bigint)`;

const UPSERT_STATEMENTS = {
  works: `${INSERT_WORKS} ON CONFLICT (id) DO UPDATE SET
    source = excluded.source, title = excluded.title,
    title_key = excluded.title_key, aliases = excluded.aliases,
    name_keys = excluded.name_keys, kind = excluded.kind, year = excluded.year,
    us_year = excluded.us_year, credits = excluded.credits,
    merged_releases = excluded.merged_releases,
    printing_titles = excluded.printing_titles`,
  printings: `${INSERT_PRINTINGS} ON CONFLICT (id) DO UPDATE SET
    is_catalogued = excluded.is_catalogued, year = excluded.year,
    size_key = excluded.size_key, edition = excluded.edition,
    size_label = excluded.size_label, rarity = excluded.rarity,
    how_to_tell = excluded.how_to_tell,
    guide_price_cents = excluded.guide_price_cents`,
};

const INSERT_STATEMENTS = {
  works: `${INSERT_WORKS} ON CONFLICT DO NOTHING`,
  printings: `${INSERT_PRINTINGS} ON CONFLICT DO NOTHING`,
};

/** The columns of a `CatalogWork`, with the printings of every user. */
export const WORK_COLUMNS = `
  id, source, owner_id AS "ownerId", title, title_key AS "titleKey", aliases,
  kind, year, us_year AS "usYear", credits,
  merged_releases AS "mergedReleases", printing_titles AS "printingTitles", (
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'ownerId', owner_id, 'isCatalogued', is_catalogued,
      'type', type, 'variantKey', variant_key, 'year', year,
      'sizeKey', size_key, 'edition', edition, 'sizeLabel', size_label,
      'rarity', rarity, 'howToTell', how_to_tell,
      'guidePriceCents', guide_price_cents
    ) ORDER BY owner_id NULLS FIRST, position), '[]')
    FROM printings WHERE work_id = works.id
  ) AS printings`;

/** Loads what `userId` may see. A null `userId` sees only the public catalog. */
async function queryVisibleWorks(
  conditionSql: string,
  bind: { userId: string | null } & Record<string, unknown>,
  transaction?: Transaction,
): Promise<CatalogWork[]> {
  const works = await queryRows<CatalogWork>(
    `SELECT ${WORK_COLUMNS} FROM works
     WHERE (owner_id IS NULL OR owner_id = $userId) AND ${conditionSql}`,
    bind,
    transaction,
  );
  return works.map(work => restrictToUser(work, bind.userId));
}

export function loadPublicWorks(
  transaction: Transaction,
): Promise<CatalogWork[]> {
  return queryVisibleWorks('true', { userId: null }, transaction);
}

export function loadWorksById(
  workIds: string[],
  userId: string | null,
  transaction?: Transaction,
): Promise<CatalogWork[]> {
  return queryVisibleWorks(
    'id = ANY($workIds)',
    { workIds, userId },
    transaction,
  );
}

/** Includes the private printings of every user, so no reply may hold them. */
export function loadUnrestrictedWorks(
  workIds: string[],
  transaction: Transaction,
): Promise<CatalogWork[]> {
  return queryRows(
    `SELECT ${WORK_COLUMNS} FROM works WHERE id = ANY($workIds)`,
    { workIds },
    transaction,
  );
}

/** The works that have one of `titles` as their title or alias. */
export function loadNamesakes(
  titles: string[],
  userId: string | null,
  transaction?: Transaction,
): Promise<CatalogWork[]> {
  return queryVisibleWorks(
    `id IN (
      SELECT named.id FROM unnest($nameKeys::text[]) AS name_key
      JOIN works AS named ON named.name_keys @> ARRAY[name_key])`,
    { nameKeys: [...new Set(titles.map(getNameKey))], userId },
    transaction,
  );
}

async function writeWorks(
  statements: { works: string; printings: string },
  works: CatalogWork[],
  transaction?: Transaction,
): Promise<void> {
  const writeRows = (sql: string, rows: object[]) =>
    queryRows(sql, { rows: JSON.stringify(rows) }, transaction);
  for (const batch of chunk(works, BATCH_SIZE)) {
    await writeRows(
      statements.works,
      batch.map(({ printings, ...work }) => ({
        ...work,
        nameKeys: getNameKeys(work),
      })),
    );
    await writeRows(
      statements.printings,
      batch.flatMap(work =>
        work.printings.map(printing => ({ ...printing, workId: work.id })),
      ),
    );
  }
}

/** Inserts or updates `works` and their printings. Needs the import lock. */
export function saveWorks(
  works: CatalogWork[],
  transaction?: Transaction,
): Promise<void> {
  return writeWorks(UPSERT_STATEMENTS, works, transaction);
}

/** Inserts the works and printings that are not stored yet, and changes none. */
export function storeIdentities(
  identities: Identity[],
  transaction?: Transaction,
): Promise<void> {
  const works = identities.map(({ work, printing }) => ({
    ...work,
    printings: [printing],
  }));
  return writeWorks(INSERT_STATEMENTS, works, transaction);
}

/** Stores what sales added to `catalog`. Returns the number of works changed. */
export async function saveCatalogChanges(
  catalog: CatalogIndex,
  transaction: Transaction,
): Promise<number> {
  const { works, identities } = catalog.takeChanges();
  await saveWorks(works, transaction);
  const rows = identities.map(({ work, printing }) => ({
    workId: work.id,
    ...printing,
  }));
  if (rows.length > 0) {
    await queryRows(
      INSERT_STATEMENTS.printings,
      { rows: JSON.stringify(rows) },
      transaction,
    );
  }
  return works.length;
}

/** Makes running workers load the catalog again once `transaction` commits. */
export async function incrementCatalogRevision(
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    'UPDATE catalog_revision SET revision = revision + 1',
    undefined,
    transaction,
  );
  await queryRows(
    'ANALYZE works, printings, catalog_entries',
    undefined,
    transaction,
  );
}
