import pg from 'pg';
import { getClientConfig } from './clientConfig';

const RECONNECT_DELAY_MS = 1_000;
/** LISTEN is repeated, because only a query reveals a silent connection. */
const PING_INTERVAL_MS = 5_000;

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
  let pendingQuery: Promise<void>;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function scheduleAction(action: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(action, delayMs);
  }

  async function sendListen(
    target: pg.Client,
    connection?: Promise<unknown>,
  ): Promise<void> {
    try {
      await connection;
      await target.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      scheduleAction(
        () => (pendingQuery = sendListen(target)),
        PING_INTERVAL_MS,
      );
    } catch (error) {
      onError(error as Error);
      await target.end();
    }
  }

  function connectClient(): void {
    client = new pg.Client(getClientConfig(databaseUrl));
    client.on('notification', ({ payload }) => onNotification(payload));
    client.on('error', onError);
    client.once('end', () => scheduleAction(connectClient, RECONNECT_DELAY_MS));
    pendingQuery = sendListen(client, client.connect());
  }

  connectClient();
  return {
    async close() {
      isClosed = true;
      clearTimeout(timer);
      await pendingQuery;
      await client.end();
    },
  };
}
