import { createImportFiles } from '../../../../test/server/importFiles';
import { createReport } from '../report';
import { readCatalogFile } from './readCatalogFile';

const files = createImportFiles();
afterAll(files.removeAll);

async function readGuidePrice(text) {
  const report = createReport();
  const filePath = files.writeCsv(
    'title;kind;Guide Price',
    `Jaws;movie;${text}`,
  );
  const [row] = await readCatalogFile(filePath, {}, report);
  return row ? row.guidePriceCents : report.refusals[0].reason;
}

test.each([
  ['$1,250', 1250_00],
  ['1.250,50', 1250_50],
  ['95 USD', 95_00],
  ['9.525E+01', 95_25],
  ['0', null],
])('reads the guide price %p', async (text, expectedCents) => {
  expect(await readGuidePrice(text)).toBe(expectedCents);
});

test.each(['£40', '1.250', '-5', '20000000'])(
  'refuses the guide price %p',
  async text => {
    expect(await readGuidePrice(text)).toMatch('is not a dollar amount');
  },
);

test('refuses a file of more than 100,000 rows', async () => {
  const content = `title,kind\n${'Jaws,movie\n'.repeat(100_001)}`;
  await expect(
    readCatalogFile(files.writeFile('long.csv', content), {}, createReport()),
  ).rejects.toThrow('more than 100,000 rows');
});
