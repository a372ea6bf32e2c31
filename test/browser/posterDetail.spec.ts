import { applySalesChange } from '../../server/src/services/valuation';
import { insertSales } from '../server/market';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  createEqualSales,
  createRisingPoster,
  createValuedPoster,
  FILM,
} from './support/scenarios';

test.describe('a valued poster', () => {
  test.beforeEach(async ({ app, user, photo }) => {
    await insertSales(FILM, createEqualSales(20, { edition: 'Reproduction' }));
    await createValuedPoster(user, 250, { ...FILM, photo });
    await app.open(user);
    await app.openPoster(FILM.title);
  });

  test('a second refresh gives the wait in words', async ({ app, page }) => {
    await app.tap('Refresh value');
    await app.expectText('Checked against the latest sales');
    await app.tap('Refresh value');
    await app.expectText(/24 hours|1 day/);
    await checkScreen(page, 'poster-limited');
  });

  test('switching the printing changes the value', async ({ app }) => {
    await app.tap('Check the printing');
    await app.tapItem('Reproduction', 'radio');
    await app.tap('It’s a reproduction');
    await expect(app.getControl(/fair \$20,/, 'img')).toBeVisible();
  });

  test('the locked trend leads to the Paywall', async ({ app }) => {
    await app.tap('Unlock trends');
    await app.expectText('Price trends are part of Premium.');
  });

  test('Delete removes the poster after a confirmation', async ({
    app,
    page,
    user,
  }) => {
    await app.tap('Poster options');
    await checkScreen(page, 'poster-menu');
    await app.tap('Delete');
    await app.tap('Delete poster');
    await app.expectText('Scan or move posters here');
    await expect
      .poll(() => user.requestOk('GET', '/posters'))
      .toMatchObject({ posters: [] });
  });

  test.describe('the photo viewer', () => {
    test.beforeEach(async ({ app }) => {
      await app.tap('View photo');
      await expect(app.getControl(/^Photo of/, 'img')).toBeAttached();
    });

    test('a double tap zooms in, and a drag then pans', async ({
      app,
      page,
    }) => {
      const getBounds = () => app.getControl(/^Photo of/, 'img').boundingBox();
      await checkScreen(page, 'photo-viewer');
      await page.mouse.dblclick(200, 400, { delay: 20 });
      await expect
        .poll(async () => (await getBounds())?.width)
        .toBeCloseTo(3 * 393, 0);
      const { x } = (await getBounds())!;

      await page.mouse.down();
      await page.mouse.move(320, 400, { steps: 6 });
      await page.mouse.up();

      await expect
        .poll(async () => (await getBounds())?.x)
        .toBeGreaterThan(x + 50);
    });

    test('a pinch zooms in', async ({ app, page, context }) => {
      const session = await context.newCDPSession(page);
      for (const spread of [30, 50, 70, 100, 130, 160]) {
        await session.send('Input.dispatchTouchEvent', {
          type: spread === 30 ? 'touchStart' : 'touchMove',
          touchPoints: [
            { x: 196 - spread, y: 400 },
            { x: 196 + spread, y: 400 },
          ],
        });
      }

      await expect
        .poll(
          async () =>
            (await app.getControl(/^Photo of/, 'img').boundingBox())?.width,
        )
        .toBeGreaterThan(1.5 * 393);
    });
  });
});

test('dragging on the chart reads an earlier day', async ({
  app,
  page,
  user,
  photo,
}) => {
  await user.setEntitlement();
  await createRisingPoster(user, photo);
  await app.open(user);
  await app.openPoster(FILM.title);
  await app.expectText('9 sales');
  const canvas = page.locator('canvas');

  await canvas.hover();
  await page.mouse.down();
  const { x, y, height } = (await canvas.boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2, { steps: 5 });

  await app.expectText(/: \$100 · Low \$100 · High \$100$/);
});

test('a model estimate carries both labels and has no trend', async ({
  app,
  page,
  user,
  photo,
}) => {
  for (let index = 0; index < 20; index += 1) {
    await insertSales(
      { ...FILM, title: `Feature ${index}` },
      [30, 200, 500].map(daysAgo => ({
        priceCents: (100 + 20 * index + (daysAgo % 70)) * 100,
        daysAgo,
      })),
    );
  }
  await insertSales(FILM, [
    { priceCents: 300_00 },
    { priceCents: 260_00, daysAgo: 600 },
  ]);
  await applySalesChange(new Date());
  await user.setEntitlement();
  await user.createPoster({ ...FILM, photo });
  await app.open(user);

  await app.openPoster(FILM.title);

  await app.expectText(
    'Insufficient sales data',
    'AI estimate, low confidence',
    'Not enough history',
  );
  await checkScreen(page, 'poster-model');
});
