import pg from 'pg';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { CONNECT_TIMEOUT_MS } from './clientConfig';
import { initModels } from './models';
import { monitorConnection } from './monitorConnection';

// Cents and counts stay far below 2^53, so bigint is read as a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let database: Sequelize | undefined;

/**
 * Opens the process's connection pool and binds the models to it. The caller
 * closes the returned instance.
 */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: pg,
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: 10_000 },
    logging: false,
    hooks: {
      async afterConnect(connection) {
        const client = connection as pg.Client;
        await monitorConnection(client, databaseUrl);
        // Compiling these queries takes longer than it saves.
        await client.query('SET jit = off');
      },
    },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to DATABASE_URL (${host}${pathname}): ${(error as Error).message}`,
      { cause: error },
    );
  }
  initModels(sequelize);
  database = sequelize;
  return sequelize;
}

export function getDatabase(): Sequelize {
  if (!database) throw new Error('connectDatabase() has not been called');
  return database;
}

/** Runs SQL with `$name` bind parameters and returns its rows. */
export function queryRows<Row extends object>(
  sql: string,
  bind?: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  return getDatabase().query<Row>(sql, {
    type: QueryTypes.SELECT,
    bind,
    transaction,
  });
}
