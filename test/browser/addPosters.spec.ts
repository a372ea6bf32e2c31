import { createWorkbook } from '../server/importFiles';
import { insertSales } from '../server/market';
import { createConcertRows } from '../server/posterImports';
import { createPosterName } from '../server/ScriptedRecognizer';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { createEqualSales, FILM, scriptMatch } from './support/scenarios';

test('a workbook of 300 posters goes in, is partly sold, exported and undone', async ({
  app,
  page,
  user,
}) => {
  await insertSales(
    { title: 'Pale Antenna, Portland', year: 1981, kind: 'music' },
    createEqualSales(20_000),
  );
  const data = [
    ...createConcertRows(299),
    ['Tide', 'Reno', '1970s', 'trade'],
    [null, 'Boise'],
  ];
  const buffer = await createWorkbook([{ sheet: 'Shows', data }]);
  await app.open(user);
  await app.tap('Import');
  await app.chooseFiles('Choose a file', [
    { name: 'My posters.xlsx', mimeType: 'application/zip', buffer },
  ]);
  await app.expectText(
    '301 posters · 1 row needs a look',
    'Music · 1981 · Paid $45 · Kept in B-12',
  );
  await checkScreen(page, 'import-preview');
  await app.tap('Was I there?: Notes');
  await checkScreen(page, 'import-column');
  await app.tapItem('Leave out', 'radio');

  await app.tap('Import 300 posters');
  await app.fill('Collection name', 'Shows');
  await app.tap('Import to new collection');
  await app.expectText('300 posters imported', /only if original$/);
  await checkScreen(page, 'import-result');
  await app.tap('See your posters');
  await app.expectText('Shows', /^300 posters/);
  await checkScreen(page, 'collections-imported');

  await app.tap('Search');
  await app.fill('Search your posters', 'pale antenna portland 1981');
  await app.tapItem('Pale Antenna, Portland');
  await app.tap('Edit this copy');
  await app.fill('Kept in', 'Study, drawer 3');
  await app.tap('Save');
  await app.tap('Mark as sold');
  await app.fill('Sold for', '300');
  await app.tap('Save the sale');
  await app.expectText('Realized gain +$255.00');
  await page.reload();
  await app.tap('Options for Shows');
  await app.tapItem('Insurance report');
  await checkScreen(page, 'insurance-report');
  const download = page.waitForEvent('download');
  await app.tap('Create the PDF');
  await (await download).saveAs(test.info().outputPath('report.pdf'));
  await app.tap('Close');

  await app.tap('Import');
  await app.expectText('Earlier imports');
  await checkScreen(page, 'import-start');
  await app.tap('Undo My posters.xlsx');
  await app.tap('Remove posters');
  await app.expectText(/^299 posters removed/);
});

test('library photos are reviewed together, and one more poster is typed in', async ({
  app,
  page,
  photo,
  server,
  user,
}) => {
  await scriptMatch(server);
  server.recognizer.queuedResults.push({}, { name: createPosterName() });
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo };
  await app.open(user);
  await app.tap('Scan many');
  await app.tap('Take photo');
  await app.expectText('Review 1', '5 of 5 free scans left');
  await checkScreen(page, 'scan-many');
  await app.chooseFiles('Choose from library', Array(7).fill(file));
  await app.expectText('4 ready · 2 need a look', '2 photos were not scanned');
  await checkScreen(page, 'scan-review');

  await app.tap('Save 4 ready');
  await app.fill('Collection name', 'Noir');
  await app.tap('Save to new collection');
  await app.expectText('4 posters saved');
  await app.tap('Back');
  await checkScreen(page, 'collections-strip');

  await app.tap('Add by hand');
  await app.fill('Title', FILM.title);
  await app.chooseFiles('Choose photo', [file]);
  await checkScreen(page, 'add-by-hand');
  await app.tap('Add to a collection');
  await app.tap('Add to Noir');
  await app.expectText('Poster added');
  expect(await user.listCollections()).toMatchObject([
    { posterCount: 5 },
    { posterCount: 0 },
  ]);
});
