import { localPurchaseVerifier } from '../../dev/billing/localPurchaseVerifier';
import { createLogger } from '../../server/src/config/logger';
import { RATE_LIMIT_NAMES } from '../../server/src/config/settings';
import type { RateLimits } from '../../server/src/services/rateLimiter';
import { startServer, type ServerOptions } from '../../server/src/startServer';
import { CapturingMailer } from './CapturingMailer';
import { createTestDatabase } from './database';
import { HttpClient } from './HttpClient';
import { MemoryMediaStore } from './MemoryMediaStore';
import { ScriptedRecognizer } from './ScriptedRecognizer';
import { SettableClock } from './SettableClock';
import { signInByMail } from './TestUser';

export const RELAXED_RATE_LIMITS = Object.fromEntries(
  RATE_LIMIT_NAMES.map(name => [name, 1_000_000]),
) as RateLimits;

export type TestServer = Awaited<ReturnType<typeof startServerOn>>;

/**
 * Starts the real API and worker with stand-ins, on a free loopback port. The
 * database at `databaseUrl` must be connected already.
 */
export async function startServerOn(
  databaseUrl: string,
  overrides: Partial<ServerOptions> = {},
) {
  const mailer = new CapturingMailer();
  const mediaStore = new MemoryMediaStore();
  const recognizer = new ScriptedRecognizer();
  const clock = new SettableClock();
  const standIns = { mailer, mediaStore, recognizer, clock };
  const logLines: string[] = [];
  const server = await startServer({
    ...standIns,
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    appSecret: 'a secret for tests only',
    rateLimits: RELAXED_RATE_LIMITS,
    scanConcurrency: 2,
    purchaseVerifier: localPurchaseVerifier,
    logger: createLogger('debug', { write: line => logLines.push(line) }),
    ...overrides,
  });
  const client = new HttpClient(server.url);

  /** Returns the stand-ins to their defaults. Stored data stays. */
  function reset(): void {
    mailer.failure = null;
    mediaStore.failure = null;
    mediaStore.release();
    recognizer.queuedResults.length = 0;
    recognizer.defaultResult = {};
    recognizer.release();
    clock.reset();
  }

  return {
    ...server,
    ...standIns,
    databaseUrl,
    logLines,
    /** A client without a token. */
    client,
    reset,
    signIn: (email?: string) => signInByMail(server.url, mailer, email),
    async close(): Promise<void> {
      reset();
      await server.close();
    },
  };
}

/** Like `startServerOn`, on a new database that `close` drops. */
export async function startTestServer(
  overrides?: Partial<ServerOptions>,
): Promise<TestServer> {
  const database = await createTestDatabase();
  const server = await startServerOn(database.url, overrides);
  return {
    ...server,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
