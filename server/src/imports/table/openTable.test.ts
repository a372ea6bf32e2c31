import { zipSync } from 'fflate';
import {
  createImportFiles,
  createWorkbook,
} from '../../../../test/server/importFiles';
import { createReport, RowError } from '../report';
import { openTable } from './openTable';

const files = createImportFiles();
afterAll(files.removeAll);

const ALIASES = {
  title: ['title', 'item title'],
  sold_price: ['sold_price'],
  year: ['year'],
};
const HEADER = 'title,sold_price,year';
const CLEAN_TEXT = `${HEADER}\n"Café, Paris",12.5,1921\n`;
const EXPECTED_ROWS = [
  { title: 'Café, Paris', sold_price: '12.5', year: '1921' },
];
const SHEET_DATA = [HEADER.split(','), ['Café, Paris', 12.5, 1921]];

function parseRow({ values }) {
  if (!values.year) throw new RowError('year is blank');
  return values;
}

async function readTable(content, { fileName = 'table.csv', ...options } = {}) {
  const table = await openTable(
    files.writeFile(fileName, content),
    ALIASES,
    options,
  );
  const report = createReport();
  const rows = [];
  for await (const row of table.parseRows(parseRow, report)) rows.push(row);
  return { rows, refusals: report.refusals };
}

test.each([
  ['semicolons', 'title;sold_price;year\nCafé, Paris;12.5;1921'],
  ['tabs', 'x\ttitle\tsold_price\tyear\n\tCafé, Paris\t12.5\t1921'],
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a no-break space', CLEAN_TEXT.replace(' ', '\u00a0')],
  ['title rows', `Spring sale\nYear,2026\n,,\n${CLEAN_TEXT}`],
  ['footer rows', `${CLEAN_TEXT},,\nTotal,12.5,\nExported by Ada`],
  ['a repeated header', `${CLEAN_TEXT}${HEADER}`],
  [
    'other header spellings',
    'YEAR , Item Title, Sold Price (USD)\n1921, "Café, Paris", 12.5',
  ],
])('a file with %s gives the clean result', async (_label, content) => {
  expect(await readTable(content)).toEqual({
    rows: EXPECTED_ROWS,
    refusals: [],
  });
});

test('keeps unescaped inch marks', async () => {
  const { rows } = await readTable(`${HEADER}\nJaws 27" x 41",1,1975`);
  expect(rows[0].title).toBe('Jaws 27" x 41"');
});

test('counts blank lines and line breaks in cells toward line numbers', async () => {
  const { refusals } = await readTable(
    `${HEADER}\r\n"Two\r\nlines",1,1975\r\n\r\nTotal Recall,1,`,
  );
  expect(refusals).toEqual([{ line: 5, reason: 'year is blank' }]);
});

test.each([
  ['save the file as UTF-8', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['more cells than the header', `${HEADER}\nJaws,1,250.00,1975`],
  ['unclosed quotation mark', `${HEADER}\n"Jaws,1,1975\nAlien 41",2,1979`],
])('refuses a row with the reason %p', async (reason, content) => {
  expect(await readTable(content)).toEqual({
    rows: [],
    refusals: [{ line: 2, reason: expect.stringContaining(reason) }],
  });
});

test('maps a field to any column', async () => {
  const { rows } = await readTable(CLEAN_TEXT.replace('title', 'Objekt'), {
    columns: { title: 'objekt' },
  });
  expect(rows).toEqual(EXPECTED_ROWS);
});

test.each([
  ['The file is empty', '', {}],
  ['No header row was found', 'Jaws,1,1975', {}],
  ['never closed', `${HEADER}\n"Jaws,1`, {}],
  ['"colour" is not one of', CLEAN_TEXT, { columns: { colour: 'x' } }],
  ['there is no column "Jahr"', CLEAN_TEXT, { columns: { year: 'Jahr' } }],
  ['not a readable .xlsx workbook', CLEAN_TEXT, { fileName: 'table.xlsx' }],
  ['Save the table as .xlsx or CSV', CLEAN_TEXT, { fileName: 'table.xls' }],
  ['more than 0 rows', CLEAN_TEXT, { maxRowCount: 0 }],
  ['not a JSON list of films', '{}', { fileName: 'table.json' }],
])('stops with %p', async (message, content, options) => {
  await expect(readTable(content, options)).rejects.toThrow(message);
});

describe('a workbook', () => {
  async function readSheets(sheets, options = {}) {
    return readTable(await createWorkbook(sheets), {
      fileName: 'table.XLSX',
      ...options,
    });
  }
  const TWO_TABLES = [
    { sheet: 'May', data: SHEET_DATA.slice(0, 1) },
    { sheet: 'June', data: SHEET_DATA },
  ];

  test('is read from the sheet that holds the table', async () => {
    const { rows } = await readSheets([
      { sheet: 'Notes', data: [['Spring sale']] },
      { sheet: 'Lots', data: SHEET_DATA },
    ]);
    expect(rows).toEqual(EXPECTED_ROWS);
  });

  test('with too many rows is refused before it is parsed', async () => {
    const bytes = zipSync({
      'xl/worksheets/sheet1.xml': Buffer.from(
        '<row><v>1</v></row>'.repeat(102_000),
      ),
    });
    await expect(readTable(bytes, { fileName: 'table.xlsx' })).rejects.toThrow(
      'limited to 100,000 rows',
    );
  });

  test('with two tables asks for --sheet', async () => {
    await expect(readSheets(TWO_TABLES)).rejects.toThrow(
      'Choose one with --sheet',
    );
  });

  test('is read from the named sheet', async () => {
    expect((await readSheets(TWO_TABLES, { sheet: 'June' })).rows).toEqual(
      EXPECTED_ROWS,
    );
  });
});
