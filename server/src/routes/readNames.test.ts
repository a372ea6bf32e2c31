import { insertWork } from '../../../test/server/market';
import {
  createMatch,
  createPosterName,
} from '../../../test/server/ScriptedRecognizer';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

let film;
beforeAll(async () => {
  film = await insertWork({
    title: 'Night Orchard',
    year: 1933,
    credits: ['Rex Halloran'],
  });
});

let user;
beforeEach(async () => {
  user = await server.signIn();
});

function scanName(fields, recognition = {}) {
  server.recognizer.queuedResults.push({
    name: createPosterName(fields),
    ...recognition,
  });
  return user.runScan();
}

test('a name read from the poster is a candidate without a work', async () => {
  expect(await scanName({ title: 'Pale Antenna' })).toMatchObject({
    status: 'identified',
    candidates: [
      {
        workId: null,
        confidence: 0.42,
        evidence: { matchedText: ['PALE ANTENNA'] },
      },
    ],
    identity: { title: 'Pale Antenna', kind: 'music', year: 1981 },
  });
});

test.each([
  [0.4, ['Pale Antenna', 'Night Orchard']],
  [0.25, ['Night Orchard', 'Pale Antenna']],
])(
  'a name at %d ranks against a match at 0.3',
  async (confidence, expected) => {
    const scan = await scanName(
      { confidence },
      { matches: [createMatch(film, 0.3)] },
    );
    expect(scan.candidates.map(({ title }) => title)).toEqual(expected);
  },
);

test.each([
  ['its year', { year: 1981 }],
  ['its implied decade', { year: null, decade: 1930 }],
])('a name is valued by %s', async (_, fields) => {
  expect((await scanName(fields)).estimate).toMatchObject({
    method: 'model',
    source: 'typical',
  });
});

test("a poster that prints a film's other title is saved under it, as that film", async () => {
  server.recognizer.queuedResults.push({
    matches: [{ ...createMatch(film), printedTitle: 'Harvest of Fear' }],
  });
  const poster = await user.saveScan((await user.runScan()).id);
  expect(poster).toMatchObject({ title: 'Harvest of Fear', workId: film.id });
});

test('a name below 0.2 is no match', async () => {
  expect(await scanName({ confidence: 0.19 })).toMatchObject({
    errorCode: 'no_match',
    candidates: [],
  });
});

test('a name does not rescue a blurred photo', async () => {
  const scan = await scanName(
    {},
    { isUnreadable: true, photoProblem: 'blurred' },
  );
  expect(scan).toMatchObject({ errorCode: 'blurred', candidates: [] });
});

test('the implied decade stays with the saved poster', async () => {
  const scan = await scanName({ year: null, decade: 1930 });
  expect(await user.saveScan(scan.id)).toMatchObject({
    year: null,
    decade: 1930,
  });
});

test('two scans of one unlisted poster are copies of one work', async () => {
  const first = await user.saveScan((await scanName({})).id);
  const second = await user.saveScan((await scanName({})).id);
  expect(second.workId).toBe(first.workId);
});

test('a name that resolves to a matched work is listed once', async () => {
  const scan = await scanName(
    { title: 'Night Orchard', kind: 'movie', year: null },
    { matches: [createMatch(film, 0.1)] },
  );
  expect(scan.candidates).toMatchObject([
    { workId: film.id, year: 1933, confidence: 0.42 },
  ]);
});

test.each([
  ['a play', { kind: 'other', year: null }],
  ['a remake', { kind: 'movie', year: 1988 }],
  [
    'a film with another cast',
    { kind: 'movie', year: null, credits: ['Ines Calvera'] },
  ],
])('%s is not saved as the listed film of its name', async (_, fields) => {
  const scan = await scanName({ title: 'Night Orchard', ...fields });
  expect((await user.saveScan(scan.id)).workId).not.toBe(film.id);
});
