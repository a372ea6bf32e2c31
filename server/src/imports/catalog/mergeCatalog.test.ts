import { createImportFiles } from '../../../../test/server/importFiles';
import { createReport } from '../report';
import { mergeCatalog } from './mergeCatalog';
import { readCatalogFile } from './readCatalogFile';

const files = createImportFiles();
afterAll(files.removeAll);

function readLines(...lines) {
  const filePath = files.writeCsv(
    'title,kind,year,credits,edition,size,rarity',
    ...lines,
  );
  return readCatalogFile(filePath, {}, createReport());
}

async function mergeLines(...lines) {
  const mergedRows = mergeCatalog(
    [],
    await readLines(...lines),
    createReport(),
  );
  return [...new Set(mergedRows.map(({ work }) => work))];
}

test.each([
  ['another spelling', 'The Birds,movie,1963', '"BIRDS, THE",movie,1963'],
  [
    'credits on one row only',
    'Flowers,art,1964,Andy Warhol',
    'Flowers,art,1964',
  ],
  ['a year on one row only', 'Jaws,movie', 'Jaws,movie,1975'],
  [
    'a film credited to its cast and to its director',
    'Jaws,movie,1975,Roy Scheider',
    'Jaws,movie,1975,Steven Spielberg',
  ],
  [
    'a film dated a year apart',
    'Mad Max,movie,1979,Mel Gibson',
    'Mad Max,movie,1980,Mel Gibson',
  ],
])('merges rows with %s into one printing', async (_label, first, second) => {
  const works = await mergeLines(first, second);
  expect(works.map(work => work.printings.length)).toEqual([1]);
});

test.each([
  [
    'remakes',
    'Halloween,movie,1978,Jamie Lee Curtis',
    'Halloween,movie,2018,Jamie Lee Curtis',
  ],
  [
    "two artists' works",
    'Untitled,art,1982,Keith Haring',
    'Untitled,art,1982,Ed Ruscha',
  ],
  [
    "two artists' posters for one band",
    'Cream,music,1968,Cream;Lee Conklin',
    'Cream,music,1968,Cream;Gary Grimshaw',
  ],
  [
    'tours in successive years',
    'Cream,music,1967,Cream',
    'Cream,music,1968,Cream',
  ],
  ['different kinds', 'Woodstock,movie,1970', 'Woodstock,music,1970'],
])('keeps %s apart', async (_label, first, second) => {
  expect(await mergeLines(first, second)).toHaveLength(2);
});

test.each([
  ['Jaws,movie,1975', 'Jaws,movie,1979,,Re-release'],
  ['Jaws,movie,1979,,Re-release', 'Jaws,movie,1975'],
  ['Jaws,movie,1974,,Teaser', 'Jaws,movie,1975'],
])('%p and %p are printings of one 1975 work', async (first, second) => {
  expect(await mergeLines(first, second)).toMatchObject([
    { year: 1975, printings: [{}, {}] },
  ]);
});

test('a re-release joins the work that shares its credits', async () => {
  const works = await mergeLines(
    'King Kong,movie,1933,Fay Wray',
    'King Kong,movie,1976,Jessica Lange',
    'King Kong,movie,1976,Fay Wray,Re-release',
  );
  expect(works.map(work => work.printings.length)).toEqual([2, 1]);
});

test('a re-release without credits joins the work listed before it', async () => {
  const works = await mergeLines(
    'King Kong,movie,1976',
    'King Kong,movie,1933',
    'King Kong,movie,1993,,Re-release',
  );
  expect(works.map(work => work.printings.length)).toEqual([1, 2]);
});

test('a row that fits several works is refused', async () => {
  const report = createReport();
  mergeCatalog(
    [],
    await readLines(
      'King Kong,movie',
      'King Kong,movie,1933',
      'King Kong,movie,1976',
    ),
    report,
  );
  expect(report.refusals).toEqual([
    { line: 2, reason: expect.stringContaining('could belong to 2 works') },
  ]);
});

test('a later row fills in the size and rarity of a printing', async () => {
  const [work] = await mergeLines(
    'Jaws,movie,1975',
    'Jaws,movie,1975,,,27x41,Very rare',
    'Jaws,movie,1975,,,Insert',
  );
  expect(work.printings).toMatchObject([
    { sizeKey: 'one sheet', rarity: 'very_rare' },
    { sizeKey: 'insert', rarity: null },
  ]);
});

test('a dated original also dates the original in another size', async () => {
  const [work] = await mergeLines(
    'Jaws,movie,,,,Insert',
    'Jaws,movie,1975,,,One sheet',
  );
  expect(work.printings.map(printing => printing.year)).toEqual([1975, 1975]);
});
