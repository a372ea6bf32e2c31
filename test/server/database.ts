import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase, queryRows } from '../../server/src/db/connection';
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

export function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` on the PostgreSQL server's maintenance database. */
export async function runMaintenanceQuery(
  sql: string,
  values?: unknown[],
): Promise<unknown[]> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE "${name}" TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/**
 * Creates a migrated database and binds this process's models to it, so a
 * process or Jest file uses one at a time. `restore` fills it before migrating.
 */
export async function createTestDatabase(
  label = 'test',
  restore?: (url: string) => Promise<void>,
): Promise<TestDatabase> {
  const name = `foldline_${label}_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  const url = getDatabaseUrl(name);
  const database = await connectDatabase(url);
  const drop = async () => {
    await database.close();
    await runMaintenanceQuery(`DROP DATABASE "${name}" WITH (FORCE)`);
  };
  try {
    await restore?.(url);
    await migrateDatabase();
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, drop };
}

/** Names every table, the job queue's included, with `text` in any column. */
export async function findTablesContaining(text: string): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss')`,
  );
  const matches = await queryRows<{ name: string }>(
    tables
      .map(
        ({ name }) =>
          `SELECT '${name}' AS name FROM ${name} t WHERE strpos(t::text, $text) > 0`,
      )
      .join(' UNION '),
    { text },
  );
  return matches.map(match => match.name);
}
