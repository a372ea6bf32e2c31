import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './connection';

const RECONNECT_DELAY_MS = 1_000;

interface ListenOptions {
  databaseUrl: string;
  channel: string;
  onNotification(payload: string | undefined): void;
  onError(error: Error): void;
}

/** Holds a LISTEN connection and reopens it whenever it is lost. */
export function listenToChannel({
  databaseUrl,
  channel,
  onNotification,
  onError,
}: ListenOptions): { close(): Promise<void> } {
  let client: pg.Client;
  let connectAttempt: Promise<unknown>;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function connectClient(): void {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('notification', ({ payload }) => onNotification(payload));
    client.on('error', onError);
    client.once('end', () => {
      if (!isClosed)
        reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    });
    connectAttempt = client
      .connect()
      .then(() => client.query(`LISTEN ${pg.escapeIdentifier(channel)}`))
      .catch(onError);
  }

  connectClient();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await connectAttempt;
      await client.end();
    },
  };
}
