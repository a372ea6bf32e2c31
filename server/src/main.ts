import { withTimeout } from 'es-toolkit';
import { reportFailure } from './cli/runCommand';
import { createLogger } from './config/logger';
import { RATE_LIMIT_NAMES, readSettings } from './config/settings';
import { connectDatabase } from './db/connection';
import { assertMigrated } from './db/migrate';
import { createDiskMediaStore } from './services/images/mediaStore';
import { createSmtpMailer } from './services/mailer';
import { createRecognizer } from './services/recognition';
import { startServer } from './startServer';
import { waitForStopSignal } from './stopSignal';

/** Closing a silent database connection would wait forever. */
const EXIT_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
  const settings = readSettings([
    'DATABASE_URL',
    'HOST',
    'PORT',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
    'APP_SECRET',
    'SERVER_ROLE',
    'RECOGNITION_THREADS',
    'OCR_MODEL_DIR',
    'TRUST_PROXY',
    'LOG_LEVEL',
    ...RATE_LIMIT_NAMES,
  ]);
  const logger = createLogger(settings.LOG_LEVEL);
  const mediaStore = await createDiskMediaStore(settings.MEDIA_DIR).catch(
    (cause: Error) => {
      throw new Error(`Cannot use MEDIA_DIR: ${cause.message}`, { cause });
    },
  );
  const database = await connectDatabase(settings.DATABASE_URL);
  await assertMigrated();
  const recognizer =
    settings.SERVER_ROLE === 'api'
      ? undefined
      : await createRecognizer({
          threadCount: settings.RECOGNITION_THREADS,
          ocrModelDirectory: settings.OCR_MODEL_DIR,
        });

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    appSecret: settings.APP_SECRET,
    rateLimits: settings,
    trustedProxies: settings.TRUST_PROXY,
    isApiEnabled: settings.SERVER_ROLE !== 'worker',
    scanConcurrency: settings.RECOGNITION_THREADS,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: { now: () => new Date() },
    mediaStore,
    recognizer,
    logger,
  });
  const stopSignal = waitForStopSignal();
  logger.info({ url: server.url, role: settings.SERVER_ROLE }, 'Ready');

  logger.info({ signal: await stopSignal }, 'Stopping');
  await withTimeout(async () => {
    await server.close();
    // Before the recognizer, so that an abandoned job cannot fail its scan.
    await database.close();
    await recognizer?.close();
  }, EXIT_TIMEOUT_MS);
}

// The explicit exit also ends the pools that a failed start left open.
void runServer()
  .catch(reportFailure)
  .finally(() => process.exit());
