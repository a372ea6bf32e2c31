import { pick } from 'es-toolkit';
import { expectError } from '../../../test/server/expectError';
import { insertWork } from '../../../test/server/market';
import { createMatch } from '../../../test/server/ScriptedRecognizer';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import {
  RELAXED_RATE_LIMITS,
  startServerOn,
} from '../../../test/server/testServer';
import { waitUntil } from '../../../test/server/waitUntil';
import { parseMarks } from '../catalog/marks/parseMarks';

const CLOSE_UP_LIMIT = 3;
const ONE_SHEET = { width: 27, height: 41 };

const server = setUpTestServer({
  rateLimits: {
    ...RELAXED_RATE_LIMITS,
    LIMIT_CLOSE_UPS_PER_USER: CLOSE_UP_LIMIT,
  },
});

let film;
let concert;
let user;
beforeAll(async () => {
  film = await insertWork({ title: 'Planet Vesper', year: 1956 });
  concert = await insertWork({
    title: 'Pale Antenna',
    kind: 'music',
    year: 1968,
  });
});
beforeEach(async () => {
  user = await server.signIn();
});

function scanWork(work, borderText = '') {
  server.recognizer.queuedResults.push({
    matches: [createMatch(work)],
    printingHints: { aspectRatio: null, marks: parseMarks([borderText]) },
  });
  return user.runScan();
}

async function readCloseUp(text, client = user) {
  server.recognizer.closeUpText = text;
  const { id } = await client.requestOk('POST', '/close-ups', {
    imageKey: await client.uploadImage(),
  });
  return waitUntil(async () => {
    const closeUp = await client.requestOk('GET', `/close-ups/${id}`);
    return closeUp.status !== 'reading' && closeUp;
  });
}

async function checkPrinting(recordPath, { text = null, ...query } = {}) {
  const params = new URLSearchParams(query);
  if (text) params.set('closeUpId', (await readCloseUp(text)).id);
  return user.requestOk('GET', `${recordPath}/printing-check?${params}`);
}

function listFittingNames({ printings }) {
  return printings.filter(({ conflict }) => !conflict).map(({ name }) => name);
}

function getNewPrinting({ printings }) {
  return pick(
    printings.find(({ isNew }) => isNew),
    ['year', 'edition', 'sizeLabel'],
  );
}

test('a close-up reveals a valued re-release that the catalog lacks', async () => {
  const scan = await scanWork(film);

  const check = await checkPrinting(`/scans/${scan.id}`, {
    text: 'R63/214',
    ...ONE_SHEET,
  });

  expect(check.marks).toEqual([
    {
      text: 'R63/214',
      meaning:
        'The R marks a 1963 re-release. A copy can show the same number.',
    },
  ]);
  expect(listFittingNames(check)).toEqual(['1963 re-release', 'Reproduction']);
  expect(check.printings.find(({ isNew }) => isNew)).toMatchObject({
    id: check.suggestedId,
    estimate: { fairCents: expect.any(Number) },
  });
});

test('a check changes neither the scan nor its printings', async () => {
  const scan = await scanWork(film);

  await checkPrinting(`/scans/${scan.id}`, { text: 'R63/214' });

  const { identity, valuation } = await user.getScan(scan.id);
  expect(identity).toEqual(scan.identity);
  expect(valuation.printings).toHaveLength(scan.valuation.printings.length);
});

test.each([
  ['a re-release', () => film, { text: 'R63/214' }],
  [
    'a re-release in another format',
    () => film,
    { text: 'R63/214', width: 36, height: 91, unit: 'cm' },
  ],
  ['an undated re-release', () => film, { text: 'Masterpiece Reprint' }],
  ['a later printing', () => concert, { text: 'BG-105-2' }],
])(
  'a scan switches to %s that the check revealed',
  async (_name, getWork, observed) => {
    const scan = await scanWork(getWork());
    const check = await checkPrinting(`/scans/${scan.id}`, observed);

    const edited = await user.editScan(scan.id, {
      newPrinting: getNewPrinting(check),
    });

    expect(edited).toMatchObject({
      isPrintingConfirmed: true,
      valuation: { printingId: check.suggestedId },
    });
  },
);

test('undoing a poster’s switch restores its typed text and its doubt', async () => {
  const poster = await user.createPoster({
    title: film.title,
    year: 1956,
    edition: 'US one sheet',
  });
  const check = await checkPrinting(`/posters/${poster.id}`, {
    text: 'R63/214',
  });
  const switched = await user.editPoster(poster, {
    newPrinting: getNewPrinting(check),
  });

  const restored = await user.editPoster(switched, {
    printingId: poster.printingId,
    isPrintingConfirmed: false,
  });

  expect(switched).toMatchObject({ year: 1963, isPrintingConfirmed: true });
  expect(restored).toMatchObject({
    year: 1956,
    edition: 'US one sheet',
    isPrintingConfirmed: false,
  });
});

test('another user does not see a revealed printing', async () => {
  const newPrinting = { year: 1971, edition: 'Re-release', sizeLabel: null };
  await user.editScan((await scanWork(film)).id, { newPrinting });

  user = await server.signIn();

  const { valuation } = await scanWork(film);
  expect(valuation.printings.map(({ year }) => year)).not.toContain(1971);
});

test('the marks of the scan’s photo count for the saved poster', async () => {
  const poster = await user.saveScan(
    (await scanWork(film, 'Portal Publications')).id,
  );

  const check = await checkPrinting(`/posters/${poster.id}`, {
    text: '56/214',
  });

  expect(listFittingNames(check)).toEqual(['Reproduction']);
});

test('a close-up corrects a number that the scan misread', async () => {
  const scan = await scanWork(film, 'R58/214');

  const check = await checkPrinting(`/scans/${scan.id}`, {
    text: '56/214',
    ...ONE_SHEET,
  });

  expect(listFittingNames(check)).toEqual(['Original', 'Reproduction']);
});

test('the measured size and the copy number are saved with the poster', async () => {
  const scan = await scanWork(concert);
  const { copyNumber } = await checkPrinting(`/scans/${scan.id}`, {
    text: '48/200',
  });

  await user.editScan(scan.id, { copyNumber, measuredSize: '18 x 24 in' });

  expect(await user.saveScan(scan.id)).toMatchObject({
    copyNumber: '48/200',
    measuredSize: '18 x 24 in',
  });
});

test('the measured size outlasts a corrected title', async () => {
  const scan = await scanWork(concert);
  await user.editScan(scan.id, { measuredSize: '18 x 24 in' });

  await user.editScan(scan.id, { manual: { title: 'Copper Heron' } });

  expect((await user.saveScan(scan.id)).measuredSize).toBe('18 x 24 in');
});

test('a copy number that the owner typed is not replaced', async () => {
  const poster = await user.saveScan((await scanWork(concert)).id);
  await user.editPoster(poster, { copyNumber: '43/200' });

  const check = await checkPrinting(`/posters/${poster.id}`, {
    text: '48/200',
  });

  expect(check.copyNumber).toBeNull();
});

test('a width without a height is refused', async () => {
  const scan = await scanWork(film);

  expectError(
    await user.request('GET', `/scans/${scan.id}/printing-check?width=27`),
    'invalid_input',
  );
});

test('a close-up works at the scan limit and uses no scan', async () => {
  await user.setScanCount(5);

  expect((await readCloseUp('R63/214')).status).toBe('read');
  expect((await user.getAccount()).scansThisMonth).toBe(5);
});

test('close-ups are rate-limited', async () => {
  for (let index = 0; index < CLOSE_UP_LIMIT; index++) await readCloseUp('');

  expectError(
    await user.request('POST', '/close-ups', {
      imageKey: await user.uploadImage(),
    }),
    'rate_limited',
  );
});

test('a close-up that cannot be read ends as failed', async () => {
  expect((await readCloseUp(new Error('OCR crashed'))).status).toBe('failed');
});

test('an API process without a recognizer leaves the reading to a worker', async () => {
  const apiServer = await startServerOn(server.databaseUrl, {
    recognizer: undefined,
    mediaStore: server.mediaStore,
  });
  try {
    const closeUp = await readCloseUp('R63/214', await apiServer.signIn());
    expect(closeUp.status).toBe('read');
  } finally {
    await apiServer.close();
  }
});
