import { createWorkbook } from '../../../../test/server/importFiles';
import { planImport } from './planImport';
import { readSheets } from './readSheets';

const TODAY = '2027-01-08';

async function planFile(content, options = {}) {
  const sheets = await readSheets({
    fileName: 'posters',
    bytes: Buffer.from(content),
  });
  const { posters, preview } = planImport(sheets, options, TODAY);
  return { ...preview, posters: posters.map(({ poster }) => poster) };
}

describe('guessing columns', () => {
  test.each([
    [
      'Band,City,Venue,Show date,Artist',
      'Tide,Reno,Hall,5/14/1981,Ann',
      'title,title,notes,year,credits',
    ],
    ['Artist,Venue,Date', 'Tide,Hall,5/14/1981', 'title,title,year'],
    ['Title,Artist,Date', 'Tide,Ann,5/14/2020', 'title,credits,notes'],
    ['Band,Location', 'Tide,"Reno, NV"', 'title,title'],
    ['Band,Location', 'Tide,Closet', 'title,location'],
    ['Film,Type,Category', 'Tide,Reprint,Horror', 'title,edition,notes'],
    ['Name,Type,No.', 'Tide,Concert,4/50', 'title,kind,copyNumber'],
    ['Ref,Thing,How much', '1,Tide,40', 'notes,title,notes'],
  ])('%s with the row %s', async (header, row, expectedFields) => {
    const { columns } = await planFile(`${header}\n${row}`);
    expect(columns.map(({ field }) => field).join()).toBe(expectedFields);
  });

  test('blank and repeated headers get distinct names', async () => {
    const { posters } = await planFile('Title,,Ink,Ink\nTide,a,b,c');
    expect(posters[0].notes).toBe('Column B: a\nInk: b\nInk (Column D): c');
  });

  test('a list without a header keeps its first row', async () => {
    const { posters } = await planFile('Tide,1975,Rolled\nHarbor,1980,Signed');
    expect(posters.map(({ title }) => title)).toEqual(['Tide', 'Harbor']);
  });

  test('a chosen column takes its field from the guessed one', async () => {
    const { posters } = await planFile(
      'Title,Price,With tax,Id\nTide,10,11,7',
      {
        columns: [
          { header: 'With tax', field: 'purchasePriceCents' },
          { header: 'Id', field: null },
        ],
      },
    );
    expect(posters).toEqual([
      { title: 'Tide', purchasePriceCents: 1100, notes: 'Price: 10' },
    ]);
  });
});

describe('a cell', () => {
  const readCell = async (header, text) =>
    (await planFile(`Title,${header}\nTide,"${text}"`, { kind: null }))
      .posters[0];

  test.each([
    ['Year', '1975', { year: 1975 }],
    ['Year', '1970s', { decade: 1970 }],
    ['Year', 'R1979', { year: 1979, edition: 'R1979' }],
    ['Year', 'n/a', {}],
    ['Kind', 'Film', { kind: 'movie' }],
    ['Paid', '$1,200.50', { purchasePriceCents: 120_050 }],
    ['Paid', '12,50', { purchasePriceCents: 1250 }],
    ['Paid', '0', { purchasePriceCents: 0 }],
    ['Bought', '23.03.2024', { purchaseDate: '2024-03-23' }],
    ['Condition', 'mint', { conditionGrade: 'C10' }],
    ['Edition', '48/200', { copyNumber: '48/200' }],
    ['Reprint?', 'Yes', { edition: 'Reproduction' }],
    ['Size (cm)', '70x100', { sizeLabel: '70x100 cm' }],
    ['Linen backed?', 'x', { backing: 'linen' }],
    ['Framed', 'No', {}],
    ['Signed', 'Lenore Quist', { isSigned: true, signedBy: 'Lenore Quist' }],
    ['Tags', 'Noir, noir; Gift', { tags: ['noir', 'gift'] }],
  ])('%s "%s" is held by its field', async (header, text, fields) => {
    expect(await readCell(header, text)).toEqual({
      title: 'Tide',
      notes: '',
      ...fields,
    });
  });

  test.each([
    ['Show date', '5/14/69', { year: 1969 }],
    ['Show date', '12/30-31/1999', { year: 1999 }],
    ['Year', 'c. 1968', { year: 1968 }],
    ['Year', '1850', {}],
    ['Kind', 'Travel', { kind: 'other' }],
    ['Paid', 'trade', {}],
    ['Paid', '£40', {}],
    ['Paid (EUR)', '40', {}],
    ['Bought', '2031-01-01', {}],
    ['Condition', 'VG, pinholes', { conditionGrade: 'C6' }],
    ['Edition', '200', {}],
    ['Original', 'No', { edition: 'Reproduction', isPrintingConfirmed: false }],
    ['Signed', 'in the plate', {}],
    ['Sold for', '400', {}],
    ['Tags', `noir, ${'x'.repeat(31)}`, { tags: ['noir'] }],
    ['Collection', 'x'.repeat(61), {}],
  ])('%s "%s" goes to the notes', async (header, text, fields) => {
    expect(await readCell(header, text)).toEqual({
      title: 'Tide',
      notes: `${header}: ${text}`,
      ...fields,
    });
  });

  test('that its field cannot take is named in a warning', async () => {
    const { warnings } = await planFile('Title,Paid\nA,5\nB,trade\nC,gift');
    expect(warnings).toEqual([
      'Paid: "trade" on line 3 and 1 more cell will go to the notes instead.',
    ]);
  });
});

describe('a row', () => {
  test.each([
    [
      'City,Band\n"Reno, NV",Tide',
      { title: 'Tide, Reno', kind: 'music', notes: 'City: Reno, NV' },
    ],
    ['Title\nTide (1975)', { title: 'Tide', year: 1975 }],
    ['Title\nTide (reprint)', { title: 'Tide', edition: 'reprint' }],
    ['Title\nTide (Blue)', { title: 'Tide (Blue)' }],
    ['Title,Width,Height\nTide,18,24', { sizeLabel: '18 x 24' }],
    ['Title,Variant,Reprint\nTide,Foil,yes', { edition: 'Foil, Reproduction' }],
    ['Title,Show date,Year\nTide,5/14/1967,1990', { year: 1990 }],
    ['Title,Paid,Currency\nTide,40,GBP', { notes: 'Paid: 40\nCurrency: GBP' }],
    ['Title,Ink,Notes\nTide,Red,"One\r\nTwo"', { notes: 'One\nTwo\nInk: Red' }],
  ])('of %j', async (csv, expected) => {
    expect((await planFile(csv)).posters).toMatchObject([expected]);
  });

  test.each([
    [',Reno,', 'has no title'],
    [`${'x'.repeat(201)},,`, 'more than 200 characters'],
    [`Tide,Reno,${'x'.repeat(2001)}`, '2,001 characters for its notes'],
    ['Tide,Reno,a,b', 'more cells than the header'],
    ['Tide,Montr\uFFFDal,', 'unreadable characters'],
  ])(
    'that is bad (%#) names its line and stops no other',
    async (row, reason) => {
      expect(
        await planFile(`My posters\n\nBand,City,Notes\n${row}\nHarbor,Reno,`),
      ).toMatchObject({
        rowCount: 2,
        refusals: [{ line: 4, reason: expect.stringContaining(reason) }],
        posters: [{ title: 'Harbor, Reno' }],
      });
    },
  );

  test('that is a total or unused makes no poster', async () => {
    const { posters, rowCount } = await planFile(
      'Title,Paid,Framed\nPrinted Matter,5,\nTotal Recall,5,\n,$0.00,FALSE\nTotal,10,',
    );
    expect(posters.map(({ title }) => title)).toEqual([
      'Printed Matter',
      'Total Recall',
    ]);
    expect(rowCount).toBe(2);
  });
});

describe('the order of day and month', () => {
  const CSV = 'Title,Bought\nTide,1/2/2020';

  test.each([
    ['is assumed and reported', CSV, undefined, 'mdy', '2020-01-02'],
    ['can be chosen', CSV, 'dmy', 'dmy', '2020-02-01'],
    [
      'follows another row',
      `${CSV}\nHarbor,25/2/2020`,
      undefined,
      null,
      '2020-02-01',
    ],
  ])('%s', async (_name, csv, chosenOrder, dateOrder, purchaseDate) => {
    const plan = await planFile(csv, { dateOrder: chosenOrder });
    expect([plan.dateOrder, plan.posters[0].purchaseDate]).toEqual([
      dateOrder,
      purchaseDate,
    ]);
  });
});

describe('a workbook', () => {
  const SHEETS = [
    { sheet: 'About', data: [['Kept since 1999']] },
    {
      sheet: 'Films',
      data: [
        [null],
        ['Title', 'Paid', 'Ratio'],
        [1941, 12.125, 1.375],
        [null, 5],
      ],
    },
    { sheet: 'Prints', data: [['Title'], ['Tide']] },
  ];

  test('opens at the sheet with the most known headers', async () => {
    expect(await planFile(await createWorkbook(SHEETS))).toMatchObject({
      sheetNames: ['Films', 'Prints', 'About'],
      posters: [
        { title: '1941', purchasePriceCents: 1213, notes: 'Ratio: 1.375' },
      ],
      refusals: [{ line: 4 }],
    });
  });

  test('gives the chosen sheet', async () => {
    const { posters } = await planFile(await createWorkbook(SHEETS), {
      sheetName: 'Prints',
    });
    expect(posters).toMatchObject([{ title: 'Tide' }]);
  });
});

test.each([
  ['', 'no rows'],
  ['Title,Year\n', 'no rows'],
  ['PK\x03\x04 damaged', "couldn't read"],
  ['T\0i\0t\0l\0e\0', "couldn't read"],
  ['Title,Year\n"Tide,1975', 'never closed'],
  [`Title\n${'Tide\n'.repeat(10_001)}`, '10,000 rows'],
  [`Title${',Ink'.repeat(100)}\nTide`, '100 columns'],
])(
  'an unusable file (%#) is refused with its cause',
  async (content, message) => {
    await expect(planFile(content)).rejects.toThrow(message);
  },
);

test('Excel’s "Unicode text" gives the posters of the UTF-8 file', async () => {
  const text =
    'Title\tYear\tNotes\r\nAmélie\t2001\t"Rolled, mint"\r\nTide\t1975\t\r\n';
  const expected = await planFile(text);

  const { posters } = await planFile(Buffer.from(`\uFEFF${text}`, 'utf16le'));

  expect(posters).toEqual(expected.posters);
});

test('a sold price without a date warns that the poster still counts', async () => {
  const { warnings } = await planFile('Title,Sold for\nTide,300');

  expect(warnings).toContainEqual(
    expect.stringContaining('stays in your totals'),
  );
});
