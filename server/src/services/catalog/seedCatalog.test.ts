import { seedFilms } from '../../../../test/catalog/starterFiles';
import { createTestDatabase } from '../../../../test/server/database';
import { createImportFiles } from '../../../../test/server/importFiles';
import { queryRows } from '../../db/connection';
import { Work } from '../../db/models/Work';
import { loadNamesakes } from './catalogStore';
import { importCatalog } from './importCatalog';

const JAWS = 'Jaws,1975,900,Les Dents de la mer';

const files = createImportFiles();
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() =>
  queryRows(`DELETE FROM works; DELETE FROM catalog_imports;
    UPDATE catalog_revision SET starter_digest = NULL`),
);
afterAll(async () => {
  files.removeAll();
  await database.drop();
});

const loadJaws = () => loadNamesakes(['Jaws'], null);
const importJaws = (column, value) =>
  importCatalog(
    files.writeCsv(`title,kind,year,${column}`, `Jaws,movie,1975,${value}`),
  );

test('loads works with their aliases, printings and guide prices', async () => {
  await seedFilms(files, [JAWS], {
    printings: ['Jaws,movie,1975,1979,Re-release,200,'],
  });
  expect(await loadJaws()).toMatchObject([
    {
      kind: 'movie',
      aliases: ['Les Dents de la mer'],
      printings: [
        { sizeKey: 'one sheet', guidePriceCents: 900_00 },
        { type: 'rerelease', year: 1979, guidePriceCents: 200_00 },
      ],
    },
  ]);
});

test('gives a printing to the work of its work_year, not to a remake', async () => {
  await seedFilms(files, [JAWS, 'Jaws,1979,20,'], {
    printings: ['Jaws,movie,1975,1979,Re-release,200,'],
  });
  const original = (await loadJaws()).find(work => work.year === 1975);
  expect(original.printings).toHaveLength(2);
});

describe('a printing title', () => {
  beforeEach(() =>
    seedFilms(files, [JAWS], {
      printingTitles: ['Jaws,1975,,Foreign,Les Dents de la mer'],
    }),
  );

  test('is stored with its release', async () => {
    expect((await loadJaws())[0].printingTitles).toMatchObject([
      { title: 'Les Dents de la mer', variantKey: 'foreign' },
    ]);
  });

  test('becomes a plain alias when an import lists it as one', async () => {
    await importJaws('aliases', 'Les Dents de la mer');
    expect((await loadJaws())[0].printingTitles).toEqual([]);
  });
});

test('does nothing when the files have not changed', async () => {
  await seedFilms(files, [JAWS]);
  expect(await seedFilms(files, [JAWS])).toBeNull();
});

test('a dry run leaves everything to the next run', async () => {
  await seedFilms(files, [JAWS], { isDryRun: true });
  expect((await seedFilms(files, [JAWS])).addedCount).toBe(1);
});

test('names the file and title of an invalid row', async () => {
  await expect(seedFilms(files, [JAWS, JAWS])).rejects.toThrow(
    'all.csv, "Jaws": the work is listed twice',
  );
});

test('updates a work that an import has created', async () => {
  await importJaws('rarity', 'rare');
  await seedFilms(files, [JAWS]);
  expect(await loadJaws()).toMatchObject([
    { printings: [{ rarity: 'rare', guidePriceCents: 900_00 }] },
  ]);
});

describe('newer starter data', () => {
  beforeEach(() => seedFilms(files, [JAWS, 'Alien,1979,300,']));

  test('replaces the guide price and the aliases', async () => {
    await seedFilms(files, ['Jaws,1975,1100,Lo squalo']);
    expect(await loadJaws()).toMatchObject([
      { aliases: ['Lo squalo'], printings: [{ guidePriceCents: 1100_00 }] },
    ]);
  });

  test.each([500, 900])('keeps an imported guide price of $%d', async price => {
    await importJaws('guide_price', price);
    await seedFilms(files, ['Jaws,1975,1100,']);
    expect((await loadJaws())[0].printings[0].guidePriceCents).toBe(
      price * 100,
    );
  });

  test('keeps an imported rarity and still updates the guide price', async () => {
    await importJaws('rarity', 'common');
    await seedFilms(files, ['Jaws,1975,1100,'], {
      printings: ['Jaws,movie,1975,1975,,,rare'],
    });
    expect((await loadJaws())[0].printings).toMatchObject([
      { rarity: 'common', guidePriceCents: 1100_00 },
    ]);
  });

  test.each([
    ['year', 'Jaws,1974,900,', { year: 1974, printings: [{ year: 1974 }] }],
    ['title', 'The Shark,1975,900,Jaws', { title: 'The Shark' }],
  ])('corrects the %s of the same work', async (_field, row, expected) => {
    const [{ id }] = await loadJaws();
    await seedFilms(files, [row]);
    expect(await loadJaws()).toMatchObject([{ id, ...expected }]);
  });

  test('removes a dropped work, unless an import lists it', async () => {
    await importJaws('rarity', '');
    await seedFilms(files, []);
    expect(await Work.findAll({ raw: true })).toMatchObject([
      { title: 'Jaws' },
    ]);
  });
});
