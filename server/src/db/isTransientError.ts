import { ConnectionError, DatabaseError } from 'sequelize';

/** Connection, rollback, resources, lock timeout and operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|55P03|57)/;
const LOST_CONNECTION_MESSAGE =
  /Connection terminated|not queryable|ECONNRESET|EPIPE/;

/** True for a database failure that a later attempt may not meet. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const { code = '', message } = error.original as NodeJS.ErrnoException;
  return TRANSIENT_SQLSTATE.test(code) || LOST_CONNECTION_MESSAGE.test(message);
}
