import {
  ESTIMATE_DISCLAIMER,
  INDEPENDENCE_NOTICE,
  type Estimate,
  type Poster,
} from '@foldline/contract';
import { parse } from 'csv-parse/sync';
import { openSync, type Font } from 'fontkit';
import { Piscina } from 'piscina';
import { readSheet } from 'read-excel-file/node';
import { createPoster } from '../../../../test/app/support/builders';
import { renderCsv } from './renderCsv';
import { renderWorkbook } from './renderWorkbook';
import { splitIntoRuns } from './report/fonts';
import type { ReportData } from './types';

const ESTIMATE: Estimate = {
  lowCents: 17_500,
  fairCents: 25_000,
  highCents: 32_500,
  compCount: 4,
  method: 'comps',
  source: 'sales',
  isSample: false,
  computedAt: '2026-05-04T00:05:00.000Z',
};

function createSections(overrides: Partial<Poster>[]) {
  const posters = overrides.map(({ estimate = ESTIMATE, ...fields }) => ({
    ...createPoster({
      sizeLabel: 'One sheet',
      purchasePriceCents: 1999,
      purchaseDate: '2024-03-23',
      seller: 'Marlowe Paper',
      estimate,
      ...fields,
    }),
    addedDate: '2026-05-04',
    valuedDate: estimate && '2026-05-04',
  }));
  return [{ collectionName: 'Vintage', posters }];
}

describe('the CSV', () => {
  const renderText = (...posters: Partial<Poster>[]) =>
    Buffer.from(renderCsv(createSections(posters))).toString();
  const readRows = (...posters: Partial<Poster>[]) =>
    parse<Record<string, string>>(renderText(...posters), {
      bom: true,
      columns: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });

  test('has a byte order mark and a header even without posters', () => {
    expect(renderText()).toMatch(/^\uFEFFCollection,Title,.*\r\n$/);
  });

  test.each(['Amélie, "signed"', 'One\nTwo', 'One\rTwo', '七人の侍'])(
    'keeps %j intact',
    notes => {
      expect(readRows({ notes })).toMatchObject([{ Notes: notes }]);
    },
  );

  test.each(['=1+1', '+1', '-1', '@A1'])('keeps %s as text', text => {
    const escaped = `'${text}`;
    expect(
      readRows({ title: text, seller: text, tags: [text], notes: text }),
    ).toMatchObject([
      { Title: escaped, Seller: escaped, Tags: escaped, Notes: escaped },
    ]);
  });

  test.each([
    [1999, '19.99'],
    [120_050, '1200.50'],
    [0, '0.00'],
    [null, ''],
  ])('writes %s cents as "%s"', (purchasePriceCents, expected) => {
    expect(readRows({ purchasePriceCents })).toMatchObject([
      { 'Purchase price (USD)': expected },
    ]);
  });

  test('labels a model estimate that rests on samples', () => {
    expect(
      readRows({ estimate: { ...ESTIMATE, method: 'model', isSample: true } }),
    ).toMatchObject([
      {
        Basis:
          'Insufficient sales data; AI estimate, low confidence; From related sales; Sample data',
      },
    ]);
  });
});

test('the workbook keeps text that looks like a formula without an apostrophe', async () => {
  const workbook = await renderWorkbook(
    createSections([{ notes: '- pinholes', seller: '@seller' }]),
  );
  const [, row] = await readSheet(Buffer.from(workbook));
  expect(row).toEqual(expect.arrayContaining(['- pinholes', '@seller', 19.99]));
});

describe('the report', () => {
  // PDFKit and the text extractor load ES modules, which Jest's loader cannot.
  const pool = new Piscina({ minThreads: 1, maxThreads: 1 });
  afterAll(() => pool.destroy());

  async function getDrawnLines(
    posters: Partial<Poster>[],
    fields: Partial<ReportData> = {},
  ): Promise<string[]> {
    const data: ReportData = {
      collectionName: null,
      owner: {
        email: 'maren@example.com',
        ownerName: 'Maren Holt',
        ownerAddress: '12 Pier Road\nCalloway',
      },
      includeNotes: false,
      date: '2026-05-05',
      sections: createSections(posters),
      photos: new Map(),
      ...fields,
    };
    const pdf = await pool.run(data, {
      filename: require.resolve('./worker'),
      name: 'renderReport',
    });
    return pool.run(pdf, {
      filename: require.resolve('../../../../test/server/extractPdfText'),
      name: 'extractPdfText',
    });
  }

  test("shows a poster's identification, purchase and value", async () => {
    expect(await getDrawnLines([{}])).toEqual(
      expect.arrayContaining([
        'Harbor of Glass',
        'Movie · 1975 · Original · One sheet',
        'Condition: C8 Very fine',
        'Bought: $19.99 · Mar 23, 2024 · Marlowe Paper',
        '$250.00',
        '$175 to $325',
        '4 comparable sales',
        'As of May 4, 2026',
      ]),
    );
  });

  test('says what the totals cover', async () => {
    const lines = await getDrawnLines([
      {},
      { estimate: null },
      { estimate: { ...ESTIMATE, method: 'model' }, purchasePriceCents: null },
    ]);
    expect(lines).toEqual(
      expect.arrayContaining([
        '$500.00',
        '3 posters, 1 AI estimate, 1 unvalued',
        '$39.98',
        '+$230.01',
        'on 1 of 3 posters',
      ]),
    );
  });

  test('marks sample data on the totals and on the value', async () => {
    const lines = await getDrawnLines([
      {},
      { estimate: { ...ESTIMATE, isSample: true } },
    ]);
    expect(lines.filter(line => line.startsWith('Sample data'))).toHaveLength(
      2,
    );
  });

  test("leaves out the owner's private notes", async () => {
    expect((await getDrawnLines([{ notes: 'Overpaid' }])).join()).not.toContain(
      'Overpaid',
    );
  });

  test('has the notes on request', async () => {
    const lines = await getDrawnLines([{ notes: 'Overpaid' }], {
      includeNotes: true,
    });
    expect(lines).toContain('Notes on No. 1: Overpaid');
  });

  test("has the owner's name and address", async () => {
    expect(await getDrawnLines([])).toEqual(
      expect.arrayContaining([
        'All collections · Prepared for Maren Holt',
        '12 Pier Road, Calloway',
      ]),
    );
  });

  test('describes the copy', async () => {
    const lines = await getDrawnLines([
      { backing: 'linen', signedBy: 'Lenore Quist' },
    ]);
    expect(lines).toContain('This copy: Linen-backed · Signed by Lenore Quist');
  });

  test('says what is unconfirmed', async () => {
    const lines = await getDrawnLines([
      { isPrintingConfirmed: false, gradeSource: 'assumed' },
    ]);
    expect(lines).toContain('Printing not confirmed · Grade assumed');
  });

  test('says how much of the total is not from sales', async () => {
    const estimate = { ...ESTIMATE, method: 'model', source: 'guide' };
    expect(await getDrawnLines([{}, { estimate }])).toContain(
      '$250.00 of the market value (1 poster) rests on guide or typical prices, not on sales.',
    );
  });

  test('has the insured total beside the market total', async () => {
    const lines = await getDrawnLines([{}, { ownValueCents: 3_200_00 }]);
    expect(lines).toEqual(expect.arrayContaining(['$500.00', '$3,450.00']));
  });

  test('is made although a photo is damaged', async () => {
    const { displayImageKey } = createPoster();
    const photos = new Map([
      [displayImageKey, Uint8Array.of(0xff, 0xd8, 0xff)],
    ]);
    expect(await getDrawnLines([{ displayImageKey }], { photos })).toContain(
      'Photo unavailable',
    );
  });

  test('has the notices and a number on every page', async () => {
    const lines = await getDrawnLines(Array(3).fill({}));
    const footerLines = lines.filter(line =>
      /^(Prices are|Foldline is|Page) /.test(line),
    );
    expect(footerLines).toEqual(
      [1, 2].flatMap(page => [
        ESTIMATE_DISCLAIMER,
        INDEPENDENCE_NOTICE,
        `Page ${page} of 2`,
      ]),
    );
  });

  test('wraps a 200-character title without losing any of it', async () => {
    const lines = (await getDrawnLines([{ title: 'W'.repeat(200) }])).filter(
      line => /^W+$/.test(line),
    );
    expect(lines.length).toBeGreaterThan(5);
    expect(lines.join('')).toHaveLength(200);
  });

  test('keeps a non-Latin title as text', async () => {
    expect(await getDrawnLines([{ title: '七人の侍' }])).toContain('七人の侍');
  });

  test('renders without posters', async () => {
    expect(await getDrawnLines([])).toEqual(
      expect.arrayContaining(['$0.00', '0 posters', 'Page 1 of 1']),
    );
  });

  test.each([
    'Popiół',
    'Потёмкин',
    'ゴジラ 七人の侍',
    '让子弹飞',
    '기생충',
    'ต้มยำกุ้ง',
    'शोले',
    'باب الحديد',
    'שלום',
  ])('has glyphs for %s', title => {
    const glyphs = splitIntoRuns(title, true).flatMap(
      run => (openSync(run.fontPath) as Font).layout(run.text).glyphs,
    );
    expect(glyphs.map(glyph => glyph.id)).not.toContain(0);
  });

  test('orders a right-to-left line from the right', () => {
    expect(splitIntoRuns('باب الحديد 1958').map(run => run.text)).toEqual([
      '1958',
      ' ',
      'باب الحديد',
    ]);
  });
});
