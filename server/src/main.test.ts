import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CapturingMailer } from '../../test/server/CapturingMailer';
import { startNodeProcess } from '../../test/server/childProcess';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../test/server/database';
import { expectError } from '../../test/server/expectError';
import { HttpClient } from '../../test/server/HttpClient';
import { getJobStates } from '../../test/server/jobs';
import { createImageForm, createJpeg } from '../../test/server/photos';
import { createEmail, insertPosters } from '../../test/server/records';
import { runInParallel } from '../../test/server/runInParallel';
import { startSmtpServer } from '../../test/server/smtpServer';
import { signInByMail, type TestUser } from '../../test/server/TestUser';
import { waitUntil } from '../../test/server/waitUntil';
import { Collection } from './db/models/Collection';
import { Scan } from './db/models/Scan';

// These tests share one production process, which the last test stops.
const inbox = new CapturingMailer();
let database: TestDatabase;
let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;
let mediaDirectory: string;
let homeDirectory: string;
let serverProcess: ReturnType<typeof startNodeProcess>;
let user: TestUser;

beforeAll(async () => {
  database = await createTestDatabase();
  smtpServer = await startSmtpServer(inbox);
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'foldline-media-'));
  homeDirectory = await mkdtemp(path.join(tmpdir(), 'foldline-home-'));
  serverProcess = startNodeProcess(
    ['--require', './test/server/printConnections.ts', 'server/src/main.ts'],
    {
      DATABASE_URL: database.url,
      PORT: '0',
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
      MAIL_FROM: '"Foldline <codes@example.com>"',
      LIMIT_CODES_PER_CLIENT: '5',
      MEDIA_DIR: mediaDirectory,
      APP_SECRET: 'a secret for tests only',
      RECOGNITION_THREADS: '1',
      TZ: 'Pacific/Honolulu',
      HOME: homeDirectory,
    },
  );
  const [, url] = await waitUntil(
    () => /"url":"(.+?)"/.exec(serverProcess.getOutput()),
    50_000,
  );
  user = await signInByMail(url, inbox);
}, 60_000);

afterAll(async () => {
  serverProcess.kill('SIGKILL');
  await serverProcess.exitCode;
  await smtpServer.close();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
  await rm(homeDirectory, { recursive: true });
});

test('reports a mail server that is down, and recovers', async () => {
  await smtpServer.close();
  const reply = await user.request('POST', '/auth/code', {
    email: createEmail(),
  });
  smtpServer = await startSmtpServer(inbox, smtpServer.port);
  expectError(reply, 'unavailable');
  await expect(signInByMail(user.baseUrl, inbox)).resolves.toBeDefined();
});

test('limits the clients behind a local proxy separately', async () => {
  const replies = await runInParallel(6, index =>
    new HttpClient(user.baseUrl, {
      'X-Forwarded-For': `203.0.113.${index}`,
    }).request('POST', '/auth/code', { email: createEmail() }),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(204));
});

test('reports a media directory that cannot be written, and recovers', async () => {
  // Permissions do not bind root, so a file takes the directory's place.
  await rename(mediaDirectory, `${mediaDirectory}-moved`);
  await writeFile(mediaDirectory, '');
  const reply = await user.request(
    'POST',
    '/images',
    createImageForm(await createJpeg()),
  );
  await rm(mediaDirectory);
  await rename(`${mediaDirectory}-moved`, mediaDirectory);

  expectError(reply, 'unavailable');
  expect(
    (await user.request('GET', `/images/${await user.uploadImage()}`)).status,
  ).toBe(200);
});

test('keeps a purchase date over five saves west of UTC', async () => {
  const [{ id }] = await insertPosters(user.id, [{}]);
  let poster = await user.editPoster(await user.getPoster(id), {
    purchaseDate: '2024-03-23',
  });
  for (let saveCount = 0; saveCount < 5; saveCount += 1) {
    poster = await user.editPoster(poster, {
      purchaseDate: poster.purchaseDate,
    });
  }
  expect(poster.purchaseDate).toBe('2024-03-23');
});

test('connects only to its database and mail server', async () => {
  await user.runScan(await createJpeg(200, 300));
  const { hostname, port } = new URL(database.url);
  const targets = new Set(
    serverProcess.getOutput().match(/(?<=connection to )\S+/g),
  );
  const isDatabase = (target: string) =>
    target === hostname || target.endsWith(`:${port || 5432}`);
  expect([...targets].filter(target => !isDatabase(target))).toEqual([
    `127.0.0.1:${smtpServer.port}`,
  ]);
});

// Native code bypasses printConnections, but the telemetry also stores a device
// id and an event queue under HOME.
test('starts onnxruntime without its telemetry', async () => {
  expect(await readdir(homeDirectory)).toEqual([]);
});

test('answers every accepted write and strands no scan on SIGTERM', async () => {
  const imageKey = await user.uploadImage(await createJpeg(200, 300));
  const confirmedNames: string[] = [];
  const writerErrors = runInParallel(8, async () => {
    try {
      for (;;) {
        confirmedNames.push((await user.createCollection(randomUUID())).name);
      }
    } catch (error) {
      return (error as Error).message;
    }
  });
  await runInParallel(4, () =>
    user.requestOk('POST', '/scans', { id: randomUUID(), imageKey }),
  );
  await waitUntil(() => confirmedNames.length >= 8);

  serverProcess.kill('SIGTERM');

  expect(await serverProcess.exitCode).toBe(0);
  expect(await writerErrors).toEqual(Array(8).fill('fetch failed'));
  const collections = await Collection.findAll({
    where: { isUnsorted: false },
  });
  expect(collections.map(({ name }) => name).sort()).toEqual(
    confirmedNames.sort(),
  );
  const pendingScanCount = await Scan.count({
    where: { status: 'identifying' },
  });
  expect(await getJobStates('identify-scan')).toEqual(
    Array(pendingScanCount).fill(expect.stringMatching(/created|retry/)),
  );
});
