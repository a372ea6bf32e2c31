import { HEIC_POSTER } from '../../../test/recognition/photos';
import { startNodeProcess } from '../../../test/server/childProcess';
import { createTestDatabase } from '../../../test/server/database';
import { createImportFiles } from '../../../test/server/importFiles';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { storeReferenceImages } from '../services/recognition/storeReferenceImages';

const TIMEOUT_MS = 120_000;

let database;
let files;
let exitCode;
let results;

beforeAll(async () => {
  database = await createTestDatabase('identify');
  files = createImportFiles();
  const work = await insertWork({ title: 'Work A', year: 1956 });
  await insertSales(work, FOUR_SALES);
  const filePath = files.writeFile('poster.heic', HEIC_POSTER);
  await storeReferenceImages([{ workId: work.id, filePath }], {
    threadCount: 1,
  });

  const child = startNodeProcess(
    ['server/src/cli/identify.ts', '--json', 'missing.jpg', 'poster.heic'],
    {
      DATABASE_URL: database.url,
      INIT_CWD: files.directory,
      RECOGNITION_THREADS: '1',
    },
  );
  exitCode = await child.exitCode;
  results = child
    .getOutput()
    .match(/^{.*/gm)
    .map(line => JSON.parse(line));
}, TIMEOUT_MS);

afterAll(async () => {
  await database.drop();
  files.removeAll();
});

test('prints the candidates and the estimate of a photo', () => {
  expect(results[1]).toMatchObject({
    file: 'poster.heic',
    candidates: [{ title: 'Work A', kind: 'movie', year: 1956 }],
    estimate: { method: 'comps', compCount: 4 },
    ms: expect.any(Number),
  });
});

test('reports a bad file on its own line and in the exit code', () => {
  expect(results[0]).toMatchObject({
    file: 'missing.jpg',
    candidates: [],
    error: 'This file does not exist or cannot be read.',
  });
  expect(exitCode).toBe(1);
});
