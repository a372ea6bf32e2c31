import {
  accountSchema,
  collectionSchema,
  posterSchema,
  scanSummarySchema,
} from '@foldline/contract';
import type { z } from 'zod';

export const CACHE_TABLES = [
  'account',
  'collections',
  'posters',
  'posterCursor',
  'scans',
  'wantedPosters',
  'recentWorks',
  'preferences',
] as const;
export const UNSENT_TABLES = [
  'edits',
  'pendingScans',
  'discardedScans',
  'proofs',
] as const;
export type Table = (typeof CACHE_TABLES | typeof UNSENT_TABLES)[number];

/** Converts one stored value of `table` to the next version. */
type Migration = (table: Table, data: unknown) => unknown;

const CONTRACT_SCHEMAS: Partial<Record<Table, z.ZodType>> = {
  account: accountSchema,
  collections: collectionSchema.array(),
  posters: posterSchema.array(),
  scans: scanSummarySchema.array(),
};

/**
 * Gives cached records the defaults of the fields that the contract gained.
 * Without its cursor, the next sync loads their real values.
 */
const applyContractDefaults: Migration = (table, data) =>
  table === 'posterCursor'
    ? undefined
    : (CONTRACT_SCHEMAS[table]?.parse(data) ?? data);

/** The entry at index N converts version N + 1 to N + 2. Append only. */
const MIGRATIONS: Migration[] = [applyContractDefaults];

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: MIGRATIONS.length + 1, data });
}

/** Returns undefined when `text` is corrupt or a newer app version wrote it. */
export function decodeValue(
  table: Table,
  text: string,
  migrations = MIGRATIONS,
): unknown {
  try {
    const stored: { version: number; data: unknown } = JSON.parse(text);
    if (stored.version > migrations.length + 1) return undefined;
    return migrations
      .slice(stored.version - 1)
      .reduce((data, migrate) => migrate(table, data), stored.data);
  } catch {
    return undefined;
  }
}
