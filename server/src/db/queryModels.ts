import { memoize } from 'es-toolkit';
import type {
  CreationAttributes,
  Model,
  ModelStatic,
  Transaction,
} from 'sequelize';
import { queryPreparedRows } from './preparedQuery';

const getSelectSql = memoize((model: ModelStatic<Model>) => {
  const columns = Object.entries(model.getAttributes()).map(
    ([name, { field }]) => `"${field}" AS "${name}"`,
  );
  return `SELECT ${columns.join(', ')} FROM ${model.tableName}`;
});

/**
 * A faster `findAll` for frequent reads, which can use a prepared statement.
 * `clauses` is the SQL from WHERE on.
 */
export async function queryModels<Instance extends Model>(
  model: ModelStatic<Instance>,
  clauses: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Instance[]> {
  const rows = await queryPreparedRows<CreationAttributes<Instance>>(
    `${getSelectSql(model)} ${clauses}`,
    bind,
    transaction,
  );
  return model.bulkBuild(rows, { raw: true, isNewRecord: false });
}
