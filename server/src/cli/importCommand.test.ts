import { startNodeProcess } from '../../../test/server/childProcess';
import { createTestDatabase } from '../../../test/server/database';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../test/server/importFiles';
import { waitUntil } from '../../../test/server/waitUntil';
import { getDatabase, queryRows } from '../db/connection';
import { Sale } from '../db/models/Sale';
import { Work } from '../db/models/Work';
import { importCatalog } from '../services/catalog/importCatalog';
import { importSales } from '../services/sales/importSales';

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

function startCommand(name, ...args) {
  return startNodeProcess([`server/src/cli/${name}.ts`, ...args], {
    DATABASE_URL: database.url,
    INIT_CWD: files.directory,
  });
}

async function isQueryBlocked() {
  const queries = await queryRows(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return queries.length > 0;
}

test('sales:import applies its options to a file in the directory where npm ran', async () => {
  files.writeFile(
    'lots.csv',
    'Lot;Objekt;Hammer;Date\n1;Jaws 1sh;200;01/02/2026\n2;Alien;n/a;01/02/2026',
  );
  const options =
    '--source Lantern --premium 25 --column title=Objekt --date-order dmy --originals --sample';
  const command = startCommand(
    'importSales',
    'lots.csv',
    ...options.split(' '),
  );

  expect(await command.exitCode).toBe(0);
  expect(command.getOutput()).toContain(
    'Refused line 3: sold_price "n/a" is not a price\n1 added, 0 already held, 1 refused.',
  );
  expect(await Sale.findAll({ raw: true })).toMatchObject([
    {
      source: 'Lantern',
      soldPriceCents: 25_000,
      soldAt: '2026-02-01',
      printingId: expect.any(String),
      isSample: true,
    },
  ]);
});

test('catalog:import fails when it refuses every row', async () => {
  const command = startCommand(
    'importCatalog',
    files.writeCsv('title,kind', 'Jaws,shark'),
  );
  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toContain('Refused line 2: kind "shark"');
});

test('an import killed halfway stores nothing and can be repeated', async () => {
  await importCatalog(files.writeCsv('title,kind', 'Jaws,movie'));
  const rows = Array.from(
    { length: 2_500 },
    (_, index) => `Lantern,${index},Alien,10,2026-05-01`,
  );
  const filePath = files.writeCsv(
    SALES_HEADER,
    ...rows,
    'Lantern,last,Jaws,10,2026-05-01',
  );

  // The lock on "Jaws" blocks the foreign key check of the second batch.
  await getDatabase().transaction(async transaction => {
    await Work.findAll({ lock: true, transaction });
    const command = startCommand('importSales', filePath);
    await waitUntil(isQueryBlocked).finally(() => command.kill('SIGKILL'));
    await command.exitCode;
  });

  expect(await importSales(filePath)).toMatchObject({
    addedCount: 2_501,
    unchangedCount: 0,
  });
});
