import { writeFile } from 'node:fs/promises';
import {
  getSamplePoster,
  renderSamplePoster,
  renderWallPhoto,
} from '../../dev/samples';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { createRecognizer } from '../../server/src/services/recognition';
import { createTestDatabase } from '../server/database';
import { FOUR_SALES, insertSales } from '../server/market';
import { startServerOn } from '../server/testServer';
import { expect, test as scriptedTest } from './support/fixtures';
import { FILM } from './support/scenarios';

const REFERENCE_SLUGS = [
  'chrome-meridian',
  'rain-on-calloway-pier',
  'six-graves-to-solano',
];

const test = scriptedTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const database = await createTestDatabase();
      const recognizer = await createRecognizer({ threadCount: 1 });
      const server = await startServerOn(database.url, { recognizer });
      await use(server);
      await server.close();
      await recognizer.close();
      await database.drop();
    },
    { scope: 'worker' },
  ],
});

test('the real recognizer takes an angled wall photo to a saved poster', async ({
  app,
  user,
  photo,
}, testInfo) => {
  const catalogRows = ['title,kind,year,image'];
  for (const slug of REFERENCE_SLUGS) {
    const { title, kind, year } = getSamplePoster(slug);
    await writeFile(
      testInfo.outputPath(`${slug}.jpg`),
      await renderSamplePoster(slug, 800),
    );
    catalogRows.push(`${title},${kind},${year},${slug}.jpg`);
  }
  await writeFile(testInfo.outputPath('catalog.csv'), catalogRows.join('\n'));
  await importCatalog(testInfo.outputPath('catalog.csv'));
  await insertSales(FILM, FOUR_SALES);
  await app.open(user);

  await app.tap('Scan');
  await app.pickPhoto((await renderWallPhoto(photo, 7)).jpeg);
  await app.expectText(FILM.title, 'Matched by artwork', '4 sales');
  await app.tap('Save to a collection');
  await app.tapItem('Unsorted', 'radio');
  await app.tap('Save to Unsorted');

  await expect(app.getControl(new RegExp(FILM.title))).toContainText(/\$\d+/);
});
