import type { Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { getDatabase, queryRows } from './connection';
import { createAccountTables } from './migrations/001-accounts';
import { createCatalogTables } from './migrations/002-catalog';
import { createReferenceTables } from './migrations/003-references';
import { createSalesTables } from './migrations/004-sales';
import { createRecordTables } from './migrations/005-records';
import { createValuationTables } from './migrations/006-valuation';
import { addStoredIdentities } from './migrations/007-identity';
import { createSyncTables } from './migrations/008-sync';
import { createOwnSalesTable } from './migrations/010-own-sales';
import { addSaleCorrections } from './migrations/011-sale-corrections';
import { createOperatorTables } from './migrations/012-operator';
import { createMarkTables } from './migrations/013-marks';
import { addPosterRecordColumns } from './migrations/014-poster-records';
import { createPosterImportTables } from './migrations/015-poster-imports';
import { createBuyerTables } from './migrations/016-buyer';
import { addPhotosAndOwner } from './migrations/017-photos-and-owner';
import { addPhotoVersion } from './migrations/018-photo-version';
import { addPrintingTitles } from './migrations/019-printing-titles';
import { dropTitleIndexes } from './migrations/020-title-indexes';

const MIGRATIONS = {
  '001-accounts': createAccountTables,
  '002-catalog': createCatalogTables,
  '003-references': createReferenceTables,
  '004-sales': createSalesTables,
  '005-records': createRecordTables,
  '006-valuation': createValuationTables,
  '007-identity': addStoredIdentities,
  '008-sync': createSyncTables,
  '010-own-sales': createOwnSalesTable,
  '011-sale-corrections': addSaleCorrections,
  '012-operator': createOperatorTables,
  '013-marks': createMarkTables,
  '014-poster-records': addPosterRecordColumns,
  '015-poster-imports': createPosterImportTables,
  '016-buyer': createBuyerTables,
  '017-photos-and-owner': addPhotosAndOwner,
  '018-photo-version': addPhotoVersion,
  '019-printing-titles': addPrintingTitles,
  '020-title-indexes': dropTitleIndexes,
};

/** Umzug's SequelizeStorage cannot write inside the migrations' transaction. */
function createStorage(transaction: Transaction): UmzugStorage {
  const runQuery = (sql: string, name?: string) =>
    queryRows<{ name: string }>(sql, { name }, transaction);
  return {
    executed: async () =>
      (await runQuery('SELECT name FROM migrations')).map(row => row.name),
    logMigration: async ({ name }) => {
      await runQuery('INSERT INTO migrations VALUES ($name)', name);
    },
    unlogMigration: async ({ name }) => {
      await runQuery('DELETE FROM migrations WHERE name = $name', name);
    },
  };
}

/** One transaction under a lock, so a concurrent or interrupted run is safe. */
function withMigrator<Result>(
  action: (migrator: Umzug) => Promise<Result>,
): Promise<Result> {
  const database = getDatabase();
  return database.transaction(async transaction => {
    await database.query(
      `SELECT pg_advisory_xact_lock(hashtext('migrations'));
       CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`,
      { transaction },
    );
    return action(
      new Umzug({
        migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
          name,
          up: () => database.query(sql, { transaction }),
        })),
        storage: createStorage(transaction),
        logger: undefined,
      }),
    );
  });
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(): Promise<string[]> {
  const applied = await withMigrator(migrator => migrator.up());
  return applied.map(migration => migration.name);
}

/** True while rows of release 1.0 still lack their stored printings. */
export async function needsIdentityUpgrade(
  transaction?: Transaction,
): Promise<boolean> {
  const rows = await queryRows(
    'SELECT 1 FROM catalog_revision WHERE needs_upgrade',
    undefined,
    transaction,
  );
  return rows.length > 0;
}

export async function assertMigrated(): Promise<void> {
  const pending = await withMigrator(migrator => migrator.pending());
  if (pending.length > 0 || (await needsIdentityUpgrade())) {
    throw new Error(
      'The database has pending migrations. Run "npm run db:migrate".',
    );
  }
}
