// The files have the shapes of real exports. Their rows and prices are invented.
import path from 'node:path';
import { queryRows } from '../../server/src/db/connection';
import {
  buildStarterWork,
  readStarterEntries,
} from '../../server/src/imports/catalog/starterData';
import { saveWorks } from '../../server/src/services/catalog/catalogStore';
import { importSales } from '../../server/src/services/sales/importSales';
import { loadReportedSales } from '../../server/src/services/sales/report/loadReportedSales';
import { createTestDatabase } from '../server/database';

/** The starter works that the files name, with their sequels and namesakes. */
const TITLE_PATTERN =
  /jaws|alien|rocky|kong|vertigo|casablanca|goldfinger|star wars|pulp|falcon|fistful|evil dead|class|1917|1984|ocean|angry men|flux|m\*a|confidential|clyde|rosemary|salem|things/i;

const now = new Date('2027-01-08');
let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await saveWorks(
    readStarterEntries()
      .filter(({ rows }) => TITLE_PATTERN.test(rows[0].title))
      .map(buildStarterWork),
  );
});
afterEach(() => queryRows('DELETE FROM sale_imports'));
afterAll(() => database.drop());

async function importFile(name, options = {}) {
  const filePath = path.join(__dirname, 'files', `${name}.csv`);
  const report = await importSales(filePath, { now, ...options });
  return { report, sales: await loadReportedSales('true', {}, now) };
}

const getWorkName = ({ work }) =>
  work?.source === 'catalog' ? `${work.title} ${work.year}` : null;
const getDollars = sale => sale.soldPriceCents / 100;

/** The prices of the comps of a regular original. */
function getCompPrices(sales, workName, sizeKey = 'one sheet') {
  return sales
    .filter(sale => sale.reason === null && getWorkName(sale) === workName)
    .filter(
      ({ printing }) =>
        printing.type === 'original' &&
        printing.variantKey === '' &&
        printing.sizeKey === sizeKey,
    )
    .map(getDollars);
}

describe('a mixed marketplace file', () => {
  let sales;
  beforeAll(async () => {
    ({ sales } = await importFile('marketplace-mix'));
  });

  test.each([
    ['Jaws 1975', 'one sheet', [2400, 2900, 3400]],
    ['Alien 1979', 'one sheet', [600, 700, 800]],
    ['Vertigo 1958', 'one sheet', [9600]],
    ['Casablanca 1942', 'insert', [90000]],
    ['Goldfinger 1964', 'one sheet', [2000]],
  ])('gives the %s %s the comps %j', (workName, sizeKey, expected) => {
    expect(getCompPrices(sales, workName, sizeKey)).toEqual(expected);
  });

  test('takes no shop print of King Kong 1933 as a comp in any size', () => {
    const reasons = sales
      .filter(sale => getWorkName(sale) === 'King Kong 1933')
      .map(sale => sale.reason);
    expect(reasons).toEqual(Array(3).fill('unverified_original'));
  });
});

test.each([
  ['passed-zero', 'Jaws 1975', 'one sheet', [3000]],
  ['format-column', 'Jaws 1975', 'one sheet', [3000]],
  ['format-column', 'Jaws 1975', 'lobby card', [60]],
  ['recalled-variant', 'Pulp Fiction 1994', 'one sheet', [300, 320, 340]],
  ['midget-window-card', 'The Maltese Falcon 1941', 'window card', [4000]],
  [
    'us-release-year',
    'A Fistful of Dollars 1964',
    'one sheet',
    [900, 1000, 1100],
  ],
  ['us-release-year', 'The Evil Dead 1981', 'one sheet', [900, 1000, 1100]],
])(
  '%s gives the %s %s the comps %j',
  async (name, workName, sizeKey, expected) => {
    const { sales } = await importFile(name);
    expect(getCompPrices(sales, workName, sizeKey)).toEqual(expected);
  },
);

test.each([
  ['year-in-title', ['Class of 1984 1982', 'Class of 1984 1982', '1917 2019']],
  [
    'number-words',
    ["Ocean's 11 1960", "Ocean's Eleven 2001", '12 Angry Men 1957'],
  ],
  [
    'ligatures-and-initials',
    [
      'Aeon Flux 2005',
      'M*A*S*H 1970',
      'M*A*S*H 1970',
      'L.A. Confidential 1997',
      'Alien 3 1992',
    ],
  ],
  ['html-entities', ['Bonnie and Clyde 1967', "Rosemary's Baby 1968"]],
])('%s links to %j', async (name, expected) => {
  expect((await importFile(name)).sales.map(getWorkName)).toEqual(expected);
});

test('a trade word in a title is neither a lot nor a grade', async () => {
  expect((await importFile('trade-word-in-title')).sales).toMatchObject([
    { work: { title: "Salem's Lot" }, reason: null },
    { work: { title: 'Poor Things' }, grade: null },
  ]);
});

test('--premium is not added to a realized price', async () => {
  const { sales } = await importFile('premium-twice', { premiumPercent: 25 });
  expect(sales.map(getDollars)).toEqual([1250]);
});

test('a Result column refuses a passed lot', async () => {
  expect((await importFile('format-column')).report.refusals).toEqual([
    { line: 4, reason: 'result "Passed" is not a completed sale' },
  ]);
});

test.each([
  ['ebay-orders', [1200, 300, 400, 410, 250]],
  ['etsy-items', [1200, 200, 30, 12]],
  ['shopify-orders', [1200, 300]],
  ['terapeak', [310, 310]],
])('%s needs no options and gives the comps %j', async (name, expected) => {
  const { sales } = await importFile(name);
  expect(sales.filter(sale => sale.reason === null).map(getDollars)).toEqual(
    expected,
  );
});

test("Etsy's variations give the size", async () => {
  const { sales } = await importFile('etsy-items');
  expect(sales.slice(2).map(sale => sale.statedFacts.size)).toEqual([
    '24x36',
    '11x17',
  ]);
});

test('the report names the columns that were not read', async () => {
  expect((await importFile('terapeak')).report.unreadColumnNames).toEqual([
    'Image',
    'Keyword',
    'Avg Shipping Cost',
    'Total Sale',
  ]);
});

test.each([
  ['ebay-orders', 40_000, { itemId: '400000000003', title: null }],
  ['etsy-items', 20_000, { itemId: '3102/9002', title: null }],
  ['shopify-orders', 120_000, { itemId: '6000000000001', title: '#1001' }],
])(
  '%s does not repeat a row that release 1.0 stored under another id',
  async (name, cents, stored) => {
    const { report } = await importFile(name);
    await queryRows('UPDATE sale_imports SET digest = NULL');
    await queryRows('DELETE FROM sales WHERE sold_price_cents <> $cents', {
      cents,
    });
    await queryRows(
      "UPDATE sales SET source = 'My shop', source_item_id = $itemId, title = coalesce($title, title)",
      stored,
    );
    expect((await importFile(name)).report).toMatchObject({
      addedCount: report.addedCount - 1,
      updatedCount: 1,
    });
  },
);
