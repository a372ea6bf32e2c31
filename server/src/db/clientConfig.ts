import type { ClientConfig } from 'pg';

export const CONNECT_TIMEOUT_MS = 5_000;
const SHORT_QUERY_TIMEOUT_MS = 5_000;

/** For the connections outside Sequelize's pool, which run only short queries. */
export function getClientConfig(databaseUrl: string) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: SHORT_QUERY_TIMEOUT_MS,
  } satisfies ClientConfig;
}
