import {
  createImportFiles,
  createWorkbook,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { openSalesFile } from './openSalesFile';

const files = createImportFiles();
afterAll(files.removeAll);

const DEFAULT_ROW = {
  source: 'Lantern',
  source_item_id: '1',
  title: 'Jaws',
  sold_price: '100',
  sold_at: '2026-03-14',
};

/** Writes a row for each set of overrides. An undefined value drops its column. */
function writeSales(...overrides) {
  const rows = overrides.map(row =>
    Object.entries({ ...DEFAULT_ROW, ...row }).filter(
      ([, value]) => value !== undefined,
    ),
  );
  return files.writeCsv(
    rows[0].map(([name]) => name).join(';'),
    ...rows.map(row => row.map(([, value]) => value).join(';')),
  );
}

async function readSales(filePath, options = {}) {
  const file = await openSalesFile(filePath, {
    now: new Date('2027-01-08'),
    ...options,
  });
  const sales = [];
  const refusals = [];
  for await (const { line, sale, error } of file.readRows()) {
    if (sale) sales.push(sale);
    else refusals.push({ line, reason: error.message });
  }
  return { sales, refusals };
}

test.each([
  [
    {},
    {
      country: 'US',
      currency: 'USD',
      isCountryAssumed: true,
      price: { currency: null },
    },
  ],
  [{ country: 'U.S.A.' }, { country: 'US', isCountryAssumed: false }],
  [{ country: 'gb' }, { country: 'GB' }],
  [{ sold_price: '£100' }, { currency: 'GBP' }],
  [{ sold_price: undefined, 'Price (€)': '100' }, { currency: 'EUR' }],
  [{ quantity: '2' }, { statedFacts: { isLot: true } }],
  [
    {
      sold_price: undefined,
      'Unit Price': '100',
      quantity: '2',
      discount: '20',
    },
    { soldPriceCents: 9_000, statedFacts: { isLot: undefined } },
  ],
  [
    { sold_price: undefined, Price: '100', Discount: '15%' },
    { soldPriceCents: 8_500 },
  ],
  [{ Format: 'Quad', Size: '30x40' }, { statedFacts: { size: 'Quad' } }],
  [{ Format: 'Fixed price' }, { statedFacts: { size: undefined } }],
  [
    { 'Country of Origin': 'Spain' },
    { country: 'US', statedFacts: { origin: 'spanish' } },
  ],
  [{ title: '<b>R&B</b>' }, { title: 'R&B' }],
  [{ source_item_id: '12.0' }, { sourceItemId: '12' }],
  [{ url: 'https://example.com/1' }, { url: 'https://example.com/1' }],
  [{ url: 'javascript:alert(1)' }, { url: null, isUrlDropped: true }],
  [
    { kind: 'Film', year: 'c. 1975' },
    { statedFacts: { kind: 'movie', year: 1975 } },
  ],
])('reads %j as %j', async (row, expected) => {
  expect((await readSales(writeSales(row))).sales).toMatchObject([expected]);
});

test.each([
  [{ title: '' }, 'title is blank'],
  [{ title: 'x'.repeat(501) }, 'longer than 500 characters'],
  [{ sold_price: '' }, 'sold_price is blank'],
  [{ sold_price: '£100', currency: 'USD' }, 'is not in the stated currency'],
  [{ sold_at: '2027-02-01' }, 'is in the future'],
  [{ source_item_id: '1.23457E+11' }, 'rounded by a spreadsheet'],
  [{ sold_price: '$0.00' }, 'is no sale'],
  [{ status: 'Best offer accepted' }, 'shows the asking price'],
  [{ year: '75' }, 'is not a four-digit year'],
])('refuses bad row %# and keeps the others', async (row, reason) => {
  const { sales, refusals } = await readSales(writeSales(row, {}));
  expect(refusals).toEqual([
    { line: 2, reason: expect.stringContaining(reason) },
  ]);
  expect(sales).toHaveLength(1);
});

test.each([
  '',
  'SOLD',
  'Sold after auction',
  'Paid in full',
  'Completed',
  'Yes',
  '1',
])('the status %p means sold', async status => {
  expect((await readSales(writeSales({ status }))).sales).toHaveLength(1);
});

test.each([
  'Unsold',
  'Not sold',
  'Ended',
  'Closed',
  'Sold out',
  'Sold - refunded',
  'partially_paid',
  '0',
  '-',
])('the status %p does not', async status => {
  expect((await readSales(writeSales({ status }))).refusals).toMatchObject([
    { reason: `status "${status}" is not a completed sale` },
  ]);
});

test.each([
  ['source', '--source NAME'],
  ['sold_at', '--sold-at DATE'],
  ['sold_price', '--column sold_price=HEADER'],
])('a missing %s column names %s', async (field, option) => {
  await expect(readSales(writeSales({ [field]: undefined }))).rejects.toThrow(
    option,
  );
});

test('options supply a missing source and date', async () => {
  const options = { source: 'Lantern', soldAt: '2026-05-01' };
  const { sales } = await readSales(
    writeSales({ source: undefined, sold_at: undefined }),
    options,
  );
  expect(sales).toMatchObject([options]);
});

describe('the order of day and month', () => {
  const writeDates = (...dates) =>
    writeSales(...dates.map(date => ({ sold_at: date })));

  test('follows a later row that proves it', async () => {
    const { sales } = await readSales(writeDates('01/02/2026', '31/03/2026'));
    expect(sales[0].soldAt).toBe('2026-02-01');
  });

  test('is not guessed', async () => {
    await expect(readSales(writeDates('01/02/2026'))).rejects.toThrow(
      /"01\/02\/2026" on line 2 .* --date-order/,
    );
  });

  test('cannot be mixed', async () => {
    await expect(
      readSales(writeDates('1/31/2026', '31/1/2026')),
    ).rejects.toThrow('mixes date orders');
  });

  test('follows the option', async () => {
    const { sales } = await readSales(writeDates('01/02/2026'), {
      dateOrder: 'dmy',
    });
    expect(sales[0].soldAt).toBe('2026-02-01');
  });
});

test('the decimal mark follows the rows that prove it', async () => {
  const { sales } = await readSales(
    writeSales({ sold_price: '1.250' }, { sold_price: '12,50' }),
  );
  expect(sales.map(sale => sale.soldPriceCents)).toEqual([125_000, 1_250]);
});

describe("the buyer's premium", () => {
  const HAMMER_ROW = { sold_price: undefined, 'Hammer Price': '200' };

  test('must be given for hammer prices', async () => {
    await expect(readSales(writeSales(HAMMER_ROW))).rejects.toThrow(
      '--premium PERCENT',
    );
  });

  test.each([
    [{}, { premiumPercent: 25 }],
    [{ "Buyer's Premium": '$50.00' }, {}],
    [{ Premium: '25%' }, {}],
    [{ Premium: '0.25' }, {}],
    [{ 'Premium %': '25' }, {}],
  ])('is added from %j and %j', async (row, options) => {
    const { sales } = await readSales(
      writeSales({ ...HAMMER_ROW, ...row }),
      options,
    );
    expect(sales[0].soldPriceCents).toBe(25_000);
  });

  test.each([
    { Premium: '50', 'Price Realized': '250' },
    { Premium: '50', 'Sale Price': '250' },
    { 'Hammer Price': undefined, 'Price (incl. BP)': '250' },
    { 'Hammer Price': undefined, 'Price (excl. premium)': '200' },
  ])('is counted once in %j', async row => {
    const { sales } = await readSales(writeSales({ ...HAMMER_ROW, ...row }), {
      premiumPercent: 25,
    });
    expect(sales[0].soldPriceCents).toBe(25_000);
  });
});

describe('an eBay orders report', () => {
  const readReport = () =>
    readSales(
      files.writeCsv(
        '\uFEFF,,,,,,,,',
        'Sales Record Number,Order Number,Buyer Name,Item Number,Item Title,Quantity,Sold For,Total Price,Sale Date',
        ',,,,,,,,',
        '101,11-001,Ada Buyer,555,Jaws original 1sh,1,$90.00,$99.00,Sep-18-26',
        '102,11-002,Ada Buyer,,,3,$110.00,$120.00,Sep-19-26',
        '102,11-002,,555,Jaws original 1sh,1,$80.00,,',
        '102,11-002,,556,Alien reprint,2,$15.00,,Sep-19-26',
        '',
        '2,record(s) downloaded,from Sep-01-26 to Sep-30-26',
        'Seller ID : lantern',
      ),
    );

  test('gives one sale for each item, without shipping', async () => {
    expect(await readReport()).toMatchObject({
      refusals: [],
      sales: [
        {
          source: 'eBay',
          sourceItemId: '11-001/555',
          soldPriceCents: 9_000,
          soldAt: '2026-09-18',
        },
        {
          sourceItemId: '11-002/555',
          soldPriceCents: 8_000,
          soldAt: '2026-09-19',
        },
        { sourceItemId: '11-002/556', soldPriceCents: 1_500 },
      ],
    });
  });

  test('gives no buyer details', async () => {
    expect(JSON.stringify(await readReport())).not.toContain('Ada');
  });
});

test("a Shopify order's discount is shared among its lines by price", async () => {
  const { sales } = await readSales(
    files.writeCsv(
      'Name,Discount Amount,Created at,Lineitem quantity,Lineitem name,Lineitem price',
      '#1,40,2026-12-10,1,Jaws,300',
      '#1,,2026-12-10,2,Alien,50',
    ),
  );
  expect(sales.map(sale => sale.soldPriceCents)).toEqual([27_000, 4_500]);
});

test('an Etsy export has the month first', async () => {
  const { sales } = await readSales(
    files.writeCsv(
      'Sale Date,Item Name,Price,Transaction ID,Listing ID',
      '01/02/26,Jaws,10,7,8',
    ),
  );
  expect(sales[0].soldAt).toBe('2026-01-02');
});

describe('a workbook', () => {
  async function readWorkbookSale(priceCell) {
    const dateCell = { value: new Date('2026-01-02'), format: 'dd/mm/yyyy' };
    const bytes = await createWorkbook([
      {
        sheet: 'Sales',
        data: [
          SALES_HEADER.split(','),
          ['Lantern', 123456789012, 'Jaws', priceCell, dateCell],
        ],
      },
    ]);
    return (await readSales(files.writeFile('sales.xlsx', bytes))).sales[0];
  }

  test('has unambiguous number and date cells', async () => {
    expect(await readWorkbookSale(156.257)).toMatchObject({
      sourceItemId: '123456789012',
      soldPriceCents: 15_626,
      soldAt: '2026-01-02',
    });
  });

  test('with prices formatted as pounds is not read as dollars', async () => {
    await expect(
      readWorkbookSale({ value: 40, format: '£#,##0.00' }),
    ).rejects.toThrow('formats some numbers as £');
  });
});
