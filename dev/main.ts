import { toUtcDate } from '@foldline/contract';
import { reportFailure } from '../server/src/cli/runCommand';
import { createLogger } from '../server/src/config/logger';
import { connectDatabase } from '../server/src/db/connection';
import { migrateDatabase } from '../server/src/db/migrate';
import { seedCatalog } from '../server/src/services/catalog/seedCatalog';
import { upgradeIdentities } from '../server/src/services/identity/upgradeIdentities';
import { createDiskMediaStore } from '../server/src/services/images/mediaStore';
import { createRecognizer } from '../server/src/services/recognition';
import { startServer } from '../server/src/startServer';
import { waitForStopSignal } from '../server/src/stopSignal';
import { RELAXED_RATE_LIMITS } from '../test/server/testServer';
import { signInByMail } from '../test/server/TestUser';
import { localPurchaseVerifier } from './billing/localPurchaseVerifier';
import { writeSampleFiles } from './samples';
import { prepareDatabase } from './server/devDatabase';
import { hasSamplePhotos, importSamples } from './server/sampleData';
import { Mailbox } from './server/Mailbox';
import { MEDIA_DIRECTORY, SAMPLE_DIRECTORY } from './server/paths';
import { seedCollections } from './server/seedCollections';
import { PREVIEW_PORT, startPreview } from './server/startPreview';
import { TEST_LOGINS } from './testLogins';

const RECOGNITION_THREAD_COUNT = 2;

async function runDevServer(): Promise<void> {
  const { url: databaseUrl, needsSeed, markSeeded } = await prepareDatabase();
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase();
  await upgradeIdentities(new Date());
  if (needsSeed)
    console.log(
      'First start: loading the starter catalog and drawing the sample posters…',
    );
  // The samples are drawn in other threads while the starter catalog loads.
  const [sampleFiles] = await Promise.all([
    (needsSeed || !hasSamplePhotos()) &&
      writeSampleFiles(SAMPLE_DIRECTORY, toUtcDate(new Date())),
    seedCatalog(),
  ]);
  if (needsSeed && sampleFiles)
    await importSamples(sampleFiles, RECOGNITION_THREAD_COUNT);

  const mailbox = new Mailbox();
  const recognizer = await createRecognizer({
    threadCount: RECOGNITION_THREAD_COUNT,
  });
  const server = await startServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    appSecret: 'a secret for development only',
    rateLimits: RELAXED_RATE_LIMITS,
    scanConcurrency: RECOGNITION_THREAD_COUNT,
    recognizer,
    mailer: mailbox,
    mediaStore: await createDiskMediaStore(MEDIA_DIRECTORY),
    purchaseVerifier: localPurchaseVerifier,
    clock: { now: () => new Date() },
    logger: createLogger('warn'),
  });
  if (needsSeed) {
    console.log('Scanning the premium login’s collections…');
    await seedCollections(
      await signInByMail(server.url, mailbox, TEST_LOGINS.premium.email),
    );
    markSeeded();
  }

  const preview = await startPreview(server.url, mailbox);
  console.log(`
Foldline is ready at http://localhost:${PREVIEW_PORT}

Test logins: ${TEST_LOGINS.free.email} (free), ${TEST_LOGINS.premium.email} (premium)
To point the commands at this database:
  export DATABASE_URL=${databaseUrl}
  export MEDIA_DIR="${MEDIA_DIRECTORY}"
`);

  await waitForStopSignal();
  await Promise.all([preview.close(), server.close()]);
  await database.close();
  await recognizer.close();
}

void runDevServer()
  .catch(reportFailure)
  .finally(() => process.exit());
