import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { getClientConfig } from './clientConfig';

/** How long a query may go unanswered before its backend is checked. */
const CHECK_INTERVAL_MS = 3_000;
/** Lets a reply arrive that was on its way during the check. */
const GRACE_PERIOD_MS = 1_000;

/** A pid alone can be reused. */
const BACKEND_ID = "concat_ws(' ', pid, extract(epoch FROM backend_start))";

// The keepalives make PostgreSQL release a lost machine's locks within a minute.
const SET_UP_SQL = `
  SELECT ${BACKEND_ID} AS id,
    set_config('tcp_keepalives_idle', '20', false),
    set_config('tcp_keepalives_interval', '5', false),
    set_config('tcp_keepalives_count', '4', false)
  FROM pg_stat_activity WHERE pid = pg_backend_pid()`;

const FIND_BUSY_BACKEND_SQL = `
  SELECT FROM pg_stat_activity
  WHERE ${BACKEND_ID} = $1 AND wait_event_type IS DISTINCT FROM 'Client'`;

const TERMINATE_BACKEND_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE ${BACKEND_ID} = $1`;

/**
 * Asks over a new connection whether the backend is still working. One that
 * waits for its unreachable client is terminated, which releases its locks.
 */
async function isBackendLost(
  databaseUrl: string,
  backendId: string,
  hasReplied: () => boolean,
): Promise<boolean> {
  const probe = new pg.Client(getClientConfig(databaseUrl));
  // The same error also rejects the probe's current or next query.
  probe.on('error', () => {});
  const isAlive = async () =>
    (await probe.query(FIND_BUSY_BACKEND_SQL, [backendId])).rowCount === 1 ||
    hasReplied();
  try {
    await probe.connect();
    if (await isAlive()) return false;
    await sleep(GRACE_PERIOD_MS);
    if (await isAlive()) return false;
    await probe.query(TERMINATE_BACKEND_SQL, [backendId]);
    return true;
  } catch (error) {
    // A refusal, such as "too many connections", comes from a live server.
    return !(error instanceof pg.DatabaseError) && !hasReplied();
  } finally {
    void probe.end();
  }
}

/**
 * Fails the queries of `client` when its connection goes silent. A fixed query
 * timeout could not tell that from a long import or migration.
 */
export async function monitorConnection(
  client: pg.Client,
  databaseUrl: string,
): Promise<void> {
  const socket = client.connection.stream as Socket;
  let backendId = '';
  let answeredByteCount = socket.bytesWritten;
  client.on('drain', () => (answeredByteCount = socket.bytesWritten));

  socket.setTimeout(CHECK_INTERVAL_MS).on('timeout', async () => {
    const isIdle = socket.bytesWritten === answeredByteCount;
    if (isIdle) return;
    const { bytesRead } = socket;
    const hasReplied = () => socket.bytesRead > bytesRead;
    if (await isBackendLost(databaseUrl, backendId, hasReplied)) {
      socket.destroy(
        new Error('Connection terminated: the database stopped responding'),
      );
    } else {
      socket.setTimeout(CHECK_INTERVAL_MS);
    }
  });

  const { rows } = await client.query<{ id: string }>(SET_UP_SQL);
  backendId = rows[0]?.id ?? '';
}
