import { createTestDatabase } from '../../../../test/server/database';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { insertPosters, insertUser } from '../../../../test/server/records';
import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import { importCatalog } from '../catalog/importCatalog';
import { valueStoredCopy } from '../valuation';
import { importSales } from './importSales';
import { listSaleImports, undoSaleImport } from './saleImports';

const now = new Date('2026-06-01');
const files = createImportFiles();
let database;

const deleteMarketData = () =>
  queryRows('DELETE FROM posters; DELETE FROM sale_imports; DELETE FROM works');

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(deleteMarketData);
afterAll(async () => {
  files.removeAll();
  await database.drop();
});

/** The sales are priced $100, $200 and so on. */
function writeSales(...titles) {
  return files.writeCsv(
    SALES_HEADER,
    ...titles.map(
      (title, index) =>
        `Lantern,${index},${title},${(index + 1) * 100},2026-05-01`,
    ),
  );
}

const readLinks = () =>
  queryRows(
    `SELECT works.title, kind, printings.year, type, size_key, doubt, grade
       FROM sales LEFT JOIN works ON works.id = sales.work_id
       LEFT JOIN printings ON printings.id = printing_id ORDER BY source_item_id`,
  );

async function estimateJaws(year) {
  const [poster] = await insertPosters((await insertUser()).id, [
    { title: 'Jaws', year, conditionGrade: 'C6' },
  ]);
  return (await valueStoredCopy(poster.get(), now)).estimate;
}

test('reports added, unchanged and refused rows and what it assumed', async () => {
  await importSales(writeSales('Jaws'), { now });
  expect(
    await importSales(writeSales('Jaws', '', 'Alien'), { now }),
  ).toMatchObject({
    addedCount: 1,
    unchangedCount: 1,
    refusedCount: 1,
    refusals: [{ line: 3, reason: 'title is blank' }],
    noteCounts: { assumedCountry: 2, assumedCurrency: 2 },
  });
});

test('reports a row that stays unlinked because remakes share its title', async () => {
  await importCatalog(
    files.writeCsv(
      'title,kind,year',
      'Jaws,movie,1975',
      'King Kong,movie,1933',
      'King Kong,movie,1976',
    ),
  );
  const report = await importSales(writeSales('Jaws', 'King Kong'), { now });
  expect(report.noteCounts.unclear).toBe(1);
});

test('reports a condition that is not a grade', async () => {
  const filePath = files.writeCsv(
    `${SALES_HEADER},condition`,
    'Lantern,1,Jaws,10,2026-05-01,Used',
    'Lantern,2,Jaws,10,2026-05-01,Fine',
    'Lantern,3,Jaws,10,2026-05-01,',
  );
  const report = await importSales(filePath, { now });
  expect(report.noteCounts.unreadCondition).toBe(1);
});

test("a year in the edition column wins over the catalog's", async () => {
  await importCatalog(
    files.writeCsv(
      'title,kind,year,edition',
      'Jaws,movie,1975,',
      'Jaws,movie,1979,Re-release',
    ),
  );
  await importSales(
    files.writeCsv(
      `${SALES_HEADER},edition`,
      'Lantern,1,Jaws,10,2026-05-01,R12',
    ),
    { now },
  );
  expect(
    await queryRows(
      'SELECT year FROM sales JOIN printings ON printings.id = printing_id',
    ),
  ).toEqual([{ year: 2012 }]);
});

test('a sale is unique on source, item id and date', async () => {
  const filePath = files.writeCsv(
    SALES_HEADER,
    'Lantern,1,Jaws,10,2026-05-01',
    'LANTERN,1,Jaws,10,2026-05-01',
    'Lantern,1,Jaws,10,2026-05-02',
    'Meridian,1,Jaws,10,2026-05-01',
  );
  expect(await importSales(filePath, { now })).toMatchObject({
    addedCount: 3,
    unchangedCount: 1,
  });
});

test('two imports of one file at once leave one import', async () => {
  const filePath = writeSales('Jaws', 'Alien');
  await Promise.all([
    importSales(filePath, { now }),
    importSales(filePath, { now }),
  ]);
  expect(await listSaleImports()).toMatchObject([{ saleCount: 2 }]);
});

test('a dry run reports and stores nothing', async () => {
  const report = await importSales(writeSales('Jaws'), { now, isDryRun: true });
  expect(report).toMatchObject({ addedCount: 1, importId: null });
  expect(await listSaleImports()).toEqual([]);
});

test('lists the first 1,000 refusals and counts the rest', async () => {
  const report = await importSales(writeSales(...Array(1_005).fill('')), {
    now,
  });
  expect(report.refusedCount).toBe(1_005);
  expect(report.refusals).toHaveLength(1_000);
});

test('stores text as text', async () => {
  const title = "$1 $rows \\N {a} '); -- 🎬";
  await importSales(writeSales(title), { now });
  expect((await Sale.findOne()).title).toBe(title);
});

test("rows with just a work's name are comps without a catalog", async () => {
  await importSales(writeSales('Jaws', 'JAWS', 'jaws'), { now });
  expect(await estimateJaws(null)).toMatchObject({
    fairCents: 20_000,
    compCount: 3,
    isSample: false,
  });
});

test('an undated poster keeps its comps when a catalog dates them', async () => {
  await importSales(writeSales('Jaws', 'Jaws', 'Jaws'), { now });
  await importCatalog(files.writeCsv('title,kind,year', 'Jaws,movie,1975'));
  expect(await estimateJaws(null)).toMatchObject({ compCount: 3 });
});

test('a failed refit says that the sales are stored', async () => {
  await queryRows('ALTER TABLE price_model_fits RENAME TO unavailable_fits');
  try {
    await expect(importSales(writeSales('Jaws'), { now })).rejects.toThrow(
      'The change is stored',
    );
    expect(await Sale.count()).toBe(1);
  } finally {
    await queryRows('ALTER TABLE unavailable_fits RENAME TO price_model_fits');
  }
});

test('an estimate from a sample import is marked', async () => {
  await importSales(writeSales('Jaws', 'Jaws', 'Jaws'), {
    now,
    isSample: true,
  });
  expect((await estimateJaws(null)).isSample).toBe(true);
});

test('only listings of one unsigned original are comps for an original', async () => {
  await importCatalog(files.writeCsv('title,kind,year', 'Jaws,movie,1975'));
  const originals = ['Jaws', 'Jaws original 1sh', 'Jaws 27x41 75/155'];
  const others = [
    'Jaws reprint',
    'Jaws R79 1sh',
    'Jaws movie poster',
    'Jaws original signed',
    'Jaws original posters (3)',
    'Jaws 2 original 1sh',
  ];
  await importSales(writeSales(...originals, ...others), { now });
  expect(await estimateJaws(1975)).toMatchObject({
    fairCents: 20_000,
    compCount: 3,
  });
});

test('links are the same whichever file is imported first', async () => {
  const catalogPath = files.writeCsv(
    'title,kind,year,edition',
    'Jaws,movie,1975,',
    'Jaws,movie,1979,Re-release',
    'Original Sin,movie,2001,',
  );
  const salesPath = writeSales(
    'Jaws',
    'Jaws reissue',
    'Jaws poster Very Good',
    'Original Sin 1sh',
    'Alien',
  );
  await importCatalog(catalogPath, { now });
  await importSales(salesPath, { now, isVouched: true });
  const expected = await readLinks();
  await deleteMarketData();

  await importSales(salesPath, { now, isVouched: true });
  await importCatalog(catalogPath, { now });
  expect(await readLinks()).toEqual(expected);
});

test('worker threads link the rows as the main thread does', async () => {
  await importCatalog(files.writeCsv('title,kind,year', 'Jaws,movie,1975'));
  const filePath = writeSales('Jaws reprint', '', 'Alien (1979)', 'Jaws mug');
  const options = { now, isDryRun: true };
  expect(await importSales(filePath, { ...options, threadCount: 1 })).toEqual(
    await importSales(filePath, options),
  );
});

test('links are the same whichever sales file is imported first', async () => {
  const filePaths = [
    files.writeCsv(
      SALES_HEADER,
      'A,1,ZORBLAX,10,2026-05-01',
      'A,2,Zorblax movie poster,10,2026-05-01',
    ),
    files.writeCsv(
      SALES_HEADER,
      'A,3,Zorblax 1958 original insert,10,2026-05-01',
    ),
  ];
  for (const filePath of filePaths) await importSales(filePath, { now });
  const expected = await readLinks();
  await deleteMarketData();

  for (const filePath of filePaths.toReversed())
    await importSales(filePath, { now });
  expect(await readLinks()).toEqual(expected);
  expect(expected.map(link => link.title)).toEqual(Array(3).fill('Zorblax'));
});

test('undo removes only the sales of that import', async () => {
  await importSales(writeSales('Jaws'), { now });
  const { importId } = await importSales(writeSales('Jaws', 'Alien'), { now });
  expect(await undoSaleImport(importId, now)).toMatchObject({
    removedCount: 1,
  });
  expect(await Sale.findAll({ raw: true })).toMatchObject([{ title: 'Jaws' }]);
});

test('undo names an unknown import', async () => {
  await expect(undoSaleImport(999)).rejects.toThrow('There is no import 999');
});

test('an import and its undo revalue saved posters', async () => {
  await insertPosters((await insertUser()).id, [
    { title: 'Jaws', year: null, conditionGrade: 'C6' },
  ]);
  const readEstimates = () =>
    queryRows("SELECT fair_cents FROM value_estimates WHERE method = 'comps'");

  const { importId } = await importSales(writeSales('Jaws', 'Jaws', 'Jaws'), {
    now,
  });
  expect(await readEstimates()).toEqual([{ fair_cents: 20_000 }]);
  await undoSaleImport(importId, now);
  expect(await readEstimates()).toEqual([]);
});
