import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { DatabaseError, type Transaction } from 'sequelize';
import { getDatabase, queryRows } from './connection';

let statementCount = 0;

/** Numbers the `$name` parameters of `sql`, and gives it a lasting name. */
const getStatement = memoize((sql: string) => {
  const parameterNames: string[] = [];
  const text = sql.replace(/\B\$(\w+)/g, (_match, name: string) => {
    if (!parameterNames.includes(name)) parameterNames.push(name);
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  statementCount += 1;
  return { name: `statement_${statementCount}`, text, parameterNames };
});

/**
 * `queryRows` for frequent reads by key, where planning costs more than running.
 * Outside a transaction it uses a prepared statement, which Sequelize lacks.
 * `sql` must be a constant whose best plan does not depend on `bind`.
 */
export async function queryPreparedRows<Row extends object>(
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  if (transaction) return queryRows(sql, bind, transaction);
  const { name, text, parameterNames } = getStatement(sql);
  const values = parameterNames.map(parameterName => {
    const value = bind[parameterName];
    if (value === undefined) throw new Error(`bind lacks $${parameterName}`);
    return value;
  });
  const { connectionManager } = getDatabase();
  const client = (await connectionManager.getConnection({
    type: 'write',
  })) as pg.Client;
  try {
    return (await client.query<Row>({ name, text, values })).rows;
  } catch (error) {
    throw new DatabaseError(Object.assign(error as Error, { sql }));
  } finally {
    connectionManager.releaseConnection(client);
  }
}
