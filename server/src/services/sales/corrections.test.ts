import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { createTestDatabase } from '../../../../test/server/database';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import { Work } from '../../db/models/Work';
import { setSalesExcluded } from './changeSales';
import { importSales } from './importSales';
import { loadReportedSales } from './report/loadReportedSales';
import { listSaleImports, undoSaleImport } from './saleImports';

const now = new Date('2026-06-01');
const files = createImportFiles();
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => queryRows('DELETE FROM sale_imports; DELETE FROM works'));
afterAll(async () => {
  files.removeAll();
  await database.drop();
});

function writeSales(...sales) {
  return files.writeCsv(
    `${SALES_HEADER},status`,
    ...sales.map(
      ({
        source = 'Lantern',
        id = 1,
        title = 'Jaws',
        price = 100,
        status = '',
      }) => [source, id, title, price, '2026-05-01', status].join(),
    ),
  );
}

const importRows = (...sales) => importSales(writeSales(...sales), { now });
const undoImport = ({ importId }) => undoSaleImport(importId, now);
const listSales = () => loadReportedSales('true', {}, now);
const listPrices = async () =>
  (await listSales()).map(sale => sale.soldPriceCents / 100);
const listReasons = async () => (await listSales()).map(sale => sale.reason);

async function setFirstSaleExcluded(isExcluded, options = {}) {
  const [sale] = await listSales();
  await setSalesExcluded([sale.id], isExcluded, { now, ...options });
}

describe('importing a sale again', () => {
  test('corrects its price', async () => {
    await importRows({ price: 42500 });
    expect(await importRows({ price: 425 })).toMatchObject({
      addedCount: 0,
      updatedCount: 1,
    });
    expect(await listPrices()).toEqual([425]);
  });

  test('replaces the work that a misspelled title created', async () => {
    await importRows({ title: 'Jwas' });
    await importRows({ title: 'Jaws' });
    expect(await Work.findAll({ raw: true })).toMatchObject([
      { title: 'Jaws' },
    ]);
  });

  test.each([{ status: 'Refunded' }, { price: 0 }])(
    'with %j removes it',
    async fields => {
      await importRows({});
      expect((await importRows(fields)).removedCount).toBe(1);
      expect(await Sale.count()).toBe(0);
    },
  );

  test('with an unreadable price leaves it', async () => {
    await importRows({});
    await importRows({ price: 'abc' });
    expect(await listPrices()).toEqual([100]);
  });

  test('keeps a lot that the file shows as passed and then as sold', async () => {
    await importRows({});
    await importRows({ status: 'Passed' }, { status: 'Sold' });
    expect(await listPrices()).toEqual([100]);
  });
});

test('a row with the key of an earlier row and another price is refused', async () => {
  const { refusals } = await importRows({ price: 100 }, { price: 200 });
  expect(refusals).toEqual([
    { line: 3, reason: expect.stringContaining('an earlier row') },
  ]);
});

describe('an excluded sale', () => {
  beforeEach(() => importRows({ id: 1 }, { id: 2 }));

  test('stays left out when it is corrected', async () => {
    await setFirstSaleExcluded(true);
    await importRows({ id: 1, price: 150 });
    expect(await listReasons()).toEqual(['excluded', null]);
  });

  test('counts again when it is restored', async () => {
    await setFirstSaleExcluded(true);
    await setFirstSaleExcluded(false);
    expect(await listReasons()).toEqual([null, null]);
  });

  test('still counts after a dry run', async () => {
    await setFirstSaleExcluded(true, { isDryRun: true });
    expect(await listReasons()).toEqual([null, null]);
  });
});

describe('one lot from two sources', () => {
  test('counts once', async () => {
    await importRows({ source: 'Meridian' });
    await importRows({ source: 'Lantern' });
    expect(await listReasons()).toEqual(['duplicate', null]);
  });

  test('still counts when the import of the counted report is undone', async () => {
    await importRows({ source: 'Meridian' });
    await undoImport(await importRows({ source: 'Lantern' }));
    expect(await listReasons()).toEqual([null]);
  });
});

describe('undoing an import', () => {
  test('keeps the sales that a later file also held', async () => {
    const first = await importRows({ id: 1 }, { id: 2, price: 200 });
    await importRows({ id: 2, price: 200 });
    expect(await undoImport(first)).toEqual({ removedCount: 1, keptCount: 1 });
    expect(await listPrices()).toEqual([200]);
  });

  test.each([{ price: 900 }, { status: 'Unsold' }])(
    'reverts its correction to %j',
    async fields => {
      await importRows({});
      await undoImport(await importRows(fields));
      expect(await listSales()).toMatchObject([
        { soldPriceCents: 10_000, reason: null },
      ]);
    },
  );

  test('skips the version of an import that was undone before', async () => {
    await importRows({ price: 100 });
    const second = await importRows({ price: 200 });
    const third = await importRows({ price: 300 });
    await undoImport(second);
    await undoImport(third);
    expect(await listPrices()).toEqual([100]);
  });

  test('removes a file that was imported twice', async () => {
    const first = await importRows({});
    await importRows({});
    await undoImport(first);
    expect(await Sale.count()).toBe(0);
  });

  test('changes nothing in a dry run', async () => {
    const { importId } = await importRows({});
    await undoSaleImport(importId, now, true);
    expect(await listSaleImports()).toMatchObject([{ saleCount: 1 }]);
  });
});

describe('the report of each row', () => {
  async function readReport(...sales) {
    const reportPath = path.join(files.directory, 'report.csv');
    await importSales(writeSales(...sales), {
      now,
      reportPath,
      isDryRun: true,
    });
    return parse(readFileSync(reportPath), { columns: true, bom: true });
  }

  test('gives the link, and why the row is or is not a comp', async () => {
    expect(
      await readReport(
        { id: 1, title: 'Jaws movie poster 27x41' },
        { id: 2, status: 'Passed' },
        { id: 3, title: 'Jaws 1975 original insert C8' },
      ),
    ).toMatchObject([
      {
        line: '2',
        work: 'Jaws',
        is_comp: 'no',
        reason: expect.stringContaining('no sign of being an original'),
      },
      {
        line: '3',
        outcome: 'refused',
        reason: 'status "Passed" is not a completed sale',
      },
      {
        line: '4',
        outcome: 'added',
        is_comp: 'yes',
        printing: 'Original',
        size: 'Insert 14x36',
        grade: 'C8',
        sold_price: '100.00',
      },
    ]);
  });

  test('escapes a title that a spreadsheet would run', async () => {
    expect(await readReport({ title: '=1+1' })).toMatchObject([
      { title: "'=1+1" },
    ]);
  });
});
