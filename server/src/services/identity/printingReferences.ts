import type { Transaction } from 'sequelize';
import type { Identity } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { storeIdentities } from '../catalog/catalogStore';

/** Every table with the columns work_id and printing_id. */
const REFERRING_TABLES = [
  'posters',
  'scans',
  'sales',
  'own_sales',
  'wanted_posters',
];
/** Each has the column user_id. */
const USER_TABLES = REFERRING_TABLES.filter(table => table !== 'sales');
const TABLES_WITH_PREVIOUS_LABELS = ['posters', 'scans'];

const MOVES_SQL = `json_to_recordset($rows) AS move (
  "userId" uuid, "sourceWorkId" uuid, "sourceId" uuid,
  "targetWorkId" uuid, "targetId" uuid)`;

function getMoveScopeSql(table: string): string {
  return USER_TABLES.includes(table)
    ? `("userId" IS NULL OR "userId" = ${table}.user_id)`
    : '"userId" IS NULL';
}

const MOVE_STATEMENTS = [
  // Without the lock, a record saved during the move would lose its printing.
  `SELECT FROM printings WHERE id IN (SELECT "sourceId" FROM ${MOVES_SQL})
   FOR UPDATE`,
  ...TABLES_WITH_PREVIOUS_LABELS.map(
    table => `
      UPDATE ${table} SET previous_labels = (
        SELECT jsonb_object_agg(coalesce("targetId"::text, key), value)
        FROM jsonb_each(previous_labels) LEFT JOIN ${MOVES_SQL}
          ON key = "sourceId"::text AND ${getMoveScopeSql(table)})
      WHERE previous_labels <> '{}'
        AND work_id IN (SELECT "sourceWorkId" FROM ${MOVES_SQL})`,
  ),
  ...REFERRING_TABLES.map(
    table => `
      UPDATE ${table} SET work_id = "targetWorkId", printing_id = "targetId"
      FROM ${MOVES_SQL}
      WHERE work_id = "sourceWorkId" AND printing_id = "sourceId"
        AND ${getMoveScopeSql(table)}`,
  ),
  `DELETE FROM printings USING ${MOVES_SQL}
   WHERE id = "sourceId" AND "userId" IS NULL`,
];

export interface PrintingMove {
  source: Identity;
  target: Identity;
  /** Moves only this user's records, and keeps the source. */
  userId?: string;
}

/** Points every record of each move's source at its target, and removes the source. */
export async function movePrintingReferences(
  moves: PrintingMove[],
  transaction: Transaction,
): Promise<void> {
  if (moves.length === 0) return;
  await storeIdentities(
    moves.map(move => move.target),
    transaction,
  );
  const rows = JSON.stringify(
    moves.map(({ source, target, userId }) => ({
      userId,
      sourceWorkId: source.work.id,
      sourceId: source.printing.id,
      targetWorkId: target.work.id,
      targetId: target.printing.id,
    })),
  );
  for (const sql of MOVE_STATEMENTS)
    await queryRows(sql, { rows }, transaction);
}

/** Blocks new printings and records of `workIds` until `transaction` ends. */
export async function lockWorks(
  workIds: string[],
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    `SELECT count(*) FROM (
       SELECT FROM works JOIN printings ON work_id = works.id
       WHERE works.id = ANY($workIds) FOR UPDATE) AS locked`,
    { workIds },
    transaction,
  );
}

/** Each user who has any record of one of the works `workIds`. */
export function listWorkUsers(
  workIds: string[],
  transaction: Transaction,
): Promise<{ workId: string; userId: string }[]> {
  const selections = USER_TABLES.map(
    table => `SELECT work_id AS "workId", user_id AS "userId" FROM ${table}
      WHERE work_id = ANY($workIds)`,
  );
  return queryRows(selections.join(' UNION '), { workIds }, transaction);
}

function getUnreferencedSql(
  conditionSql: string,
  tables = REFERRING_TABLES,
): string {
  return tables
    .map(table => `NOT EXISTS (SELECT FROM ${table} WHERE ${conditionSql})`)
    .join(' AND ');
}

// SKIP LOCKED spares a row that an uncommitted record refers to.
const DELETE_UNUSED_WORKS = `
  DELETE FROM works WHERE id IN (
    SELECT id FROM works
    WHERE source <> 'catalog' AND ${getUnreferencedSql('work_id = works.id')}
      AND NOT EXISTS (SELECT FROM printings WHERE work_id = works.id)
    FOR UPDATE SKIP LOCKED)
  RETURNING source`;

const DELETE_UNUSED_PRINTINGS = `
  DELETE FROM printings WHERE id IN (
    SELECT id FROM printings
    WHERE NOT is_catalogued
      AND ${getUnreferencedSql('work_id = printings.work_id AND printing_id = printings.id')}
      AND ${getUnreferencedSql(
        'work_id = printings.work_id AND jsonb_exists(previous_labels, printings.id::text)',
        TABLES_WITH_PREVIOUS_LABELS,
      )}
    FOR UPDATE SKIP LOCKED)`;

/**
 * Removes the works and printings that no catalog row names and no record uses.
 * Needs the import lock. Returns the number of public works removed.
 */
export async function removeUnusedIdentities(
  transaction: Transaction,
): Promise<number> {
  await queryRows(DELETE_UNUSED_PRINTINGS, undefined, transaction);
  const works = await queryRows<{ source: string }>(
    DELETE_UNUSED_WORKS,
    undefined,
    transaction,
  );
  return works.filter(work => work.source === 'sale').length;
}
