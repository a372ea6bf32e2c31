import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase } from '../../server/src/db/connection';
import { migrateDatabase } from '../../server/src/db/migrate';

const SERVER_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  /** Closes the connection pool and drops the database. */
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` on the PostgreSQL server's maintenance database. */
export async function runMaintenanceQuery(
  sql: string,
  values?: unknown[],
): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/**
 * Creates a migrated database and binds this process's models to it, so a
 * process or Jest file uses one at a time.
 */
export async function createTestDatabase(
  label = 'test',
): Promise<TestDatabase> {
  const name = `foldline_${label}_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `CREATE DATABASE "${name}" TEMPLATE template0 ENCODING 'UTF8'`,
  );
  const url = getDatabaseUrl(name);
  const database = await connectDatabase(url);
  const drop = async () => {
    await database.close();
    await runMaintenanceQuery(`DROP DATABASE "${name}" WITH (FORCE)`);
  };
  try {
    await migrateDatabase();
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, drop };
}
