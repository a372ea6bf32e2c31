import { createTestDatabase } from '../../../../test/server/database';
import { createImportFiles } from '../../../../test/server/importFiles';
import { createJpeg } from '../../../../test/server/photos';
import { queryRows } from '../../db/connection';
import { Work } from '../../db/models/Work';
import { loadNamesakes } from './catalogStore';
import { importCatalog } from './importCatalog';

const files = createImportFiles();
const jawsPath = files.writeCsv(
  'title,kind,year,edition,size,rarity,credits,how_to_tell',
  'Jaws,movie,1975,,27x41,rare,Roy Scheider; Robert Shaw,',
  'Jaws,movie,1979,Re-release,27x41,,Roy Scheider,An R in the border',
);
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() =>
  queryRows('DELETE FROM works; UPDATE catalog_revision SET revision = 0'),
);
afterAll(async () => {
  files.removeAll();
  await database.drop();
});

async function loadJawsPrintings() {
  const [work] = await loadNamesakes(['Jaws'], null);
  return work.printings;
}

test('stores a work with its printings', async () => {
  await importCatalog(jawsPath);
  expect(await Work.findAll({ raw: true })).toMatchObject([
    { title: 'Jaws', year: 1975, credits: ['Roy Scheider', 'Robert Shaw'] },
  ]);
  expect(await loadJawsPrintings()).toMatchObject([
    { year: 1975, edition: null, sizeKey: 'one sheet', rarity: 'rare' },
    { year: 1979, type: 'rerelease', howToTell: 'An R in the border' },
  ]);
});

test('a repeat changes nothing, not even the catalog revision', async () => {
  await importCatalog(jawsPath);
  expect(await importCatalog(jawsPath)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
  expect(await queryRows('SELECT revision FROM catalog_revision')).toEqual([
    { revision: 1 },
  ]);
});

test('a corrected rarity updates the printing in place', async () => {
  await importCatalog(jawsPath);
  const [{ id }] = await loadJawsPrintings();
  await importCatalog(files.writeCsv('title,year,rarity', 'Jaws,1975,common'), {
    kind: 'movie',
  });
  expect((await loadJawsPrintings())[0]).toMatchObject({
    id,
    rarity: 'common',
  });
});

test('a dry run reports and stores nothing', async () => {
  expect((await importCatalog(jawsPath, { isDryRun: true })).addedCount).toBe(
    2,
  );
  expect(await Work.count()).toBe(0);
});

test('merges a JSON film list into the catalog', async () => {
  await importCatalog(jawsPath);
  const films = [
    {
      title: 'Jaws',
      year: 1975,
      cast: ['Lorraine Gary', ')'],
      genres: ['Thriller'],
      thumbnail: 'https://example.com/jaws.jpg',
    },
    { title: 'Alien', year: 1979, cast: [], genres: [], href: null },
  ];
  await importCatalog(files.writeFile('films.json', JSON.stringify(films)));
  expect(await Work.findAll({ raw: true, order: ['year'] })).toMatchObject([
    { credits: ['Roy Scheider', 'Robert Shaw', 'Lorraine Gary'] },
    { title: 'Alien', kind: 'movie' },
  ]);
});

test('a missing or unreadable image refuses only its row', async () => {
  files.writeFile('images/jaws.jpg', await createJpeg(200, 300));
  files.writeFile('images/rocky.jpg', 'not an image');
  const report = await importCatalog(
    files.writeCsv(
      'title,kind,image',
      'Alien,movie,images/alien.jpg',
      'Jaws,movie,images\\jaws.jpg',
      'Rocky,movie,images/rocky.jpg',
    ),
  );
  expect(report).toMatchObject({
    addedImageCount: 1,
    refusals: [
      { line: 2, reason: expect.stringContaining('alien.jpg') },
      { line: 4, reason: expect.stringContaining('rocky.jpg') },
    ],
  });
  expect(await Work.findAll({ raw: true })).toMatchObject([{ title: 'Jaws' }]);
});
