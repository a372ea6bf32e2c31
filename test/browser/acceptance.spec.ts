import { FOUR_SALES, insertSales } from '../server/market';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  createRisingPoster,
  createValuedPoster,
  FILM,
  scriptMatch,
} from './support/scenarios';

test('1. Empty start', async ({ app, page, user }) => {
  await app.open(user);

  await app.expectText('No collections yet', '$0.00', 'Create', 'Scan');
  await checkScreen(page, 'collections-empty');
});

test('2. Camera denied', async ({ app, page, user, server, photo }) => {
  server.recognizer.hold();
  await app.open(user);
  await app.setSwitches({ isCameraAllowed: false });

  await app.tap('Scan');
  await app.expectText('Camera access is off', 'Open settings');
  await checkScreen(page, 'scan-denied');

  await app.pickPhoto(photo);
  await app.expectText('Identifying and valuing', '100%');
  await checkScreen(page, 'processing');
});

test('3. Scan and save', async ({ app, page, user, server }) => {
  await scriptMatch(server);
  await app.open(user);

  await app.takePhoto();
  await app.expectText(
    FILM.title,
    /^Movie · 1947/,
    'Rare',
    'C8 suggested',
    '94% match',
  );
  await checkScreen(page, 'result');

  await app.tap('Save to a collection');
  await app.fill('Collection name', 'Vintage Movie');
  await checkScreen(page, 'result-save');
  await app.tap('Save to new collection');

  await expect(app.getControl('Vintage Movie', 'heading')).toBeVisible();
  await expect(app.getControl(new RegExp(FILM.title))).toContainText('$250');
});

test('4. Free limit', async ({ app, page, user, server }) => {
  await scriptMatch(server);
  for (let count = 0; count < 5; count += 1) await user.runScan();
  const fileCount = server.mediaStore.files.size;
  await app.open(user);

  await app.tap('Scan');

  await app.expectText('Foldline Premium', /You have used your 5 free scans/);
  await checkScreen(page, 'paywall');
  expect(server.mediaStore.files.size).toBe(fileCount);
});

test('5. Month reset', async ({ app, user, server }) => {
  const now = new Date();
  const previousMonth = new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1),
  )
    .toISOString()
    .slice(0, 7);
  await user.setScanCount(5, previousMonth);
  await scriptMatch(server);
  await app.open(user);

  await app.takePhoto();
  await app.expectText('94% match');
  await app.tap('Close');
  await app.tap('Settings', 'tab');

  await app.expectText('1 of 5 used');
});

test('6. Valuation formula', async ({ app, page, user, photo }) => {
  await user.createPoster({ ...FILM, photo });
  await insertSales(FILM, FOUR_SALES);
  await app.open(user);
  await app.openPoster(FILM.title);

  await app.tap('Refresh value');

  await expect(
    app.getControl(/^Low \$175, fair \$250, high \$325/, 'img'),
  ).toBeVisible();
  await app.expectText('$250', '$175', '$325', '4 sales');
  await checkScreen(page, 'poster-free');
});

test('7. Thin data', async ({ app, page, user, photo }) => {
  await user.createPoster({ ...FILM, photo });
  await app.open(user);
  await app.openPoster(FILM.title);
  await app.expectText('0 sales');
  await insertSales(FILM, FOUR_SALES.slice(0, 2));

  await app.tap('Refresh value');

  await app.expectText('2 sales', 'Insufficient sales data');
  await checkScreen(page, 'poster-thin');
});

test('8. Totals', async ({ app, page, user, photo }) => {
  const { id: collectionId } = await user.createCollection('Noir');
  await createValuedPoster(user, 120, {
    title: 'Dock Street',
    collectionId,
    photo,
  });
  await createValuedPoster(user, 80, {
    title: 'Late Ferry',
    collectionId,
    photo,
  });
  await user.createPoster({
    title: 'Unknown Pier',
    year: null,
    collectionId,
    photo,
  });
  await app.open(user);

  await app.tapItem('Noir');

  await app.expectText('$200.00', '1 unvalued');
  await checkScreen(page, 'collection');
});

test('9. Validation', async ({ app, page, user }) => {
  const poster = await user.createPoster(FILM);
  await app.open(user);
  await app.openPoster(FILM.title);
  await app.tap('Edit');

  await app.fill('Year', '1850');
  await app.tap('Save');

  await expect(
    app.getField('Year').locator('..').getByRole('alert'),
  ).toHaveText(/^Use 1890 to \d{4}$/);
  await checkScreen(page, 'edit-invalid');
  expect((await user.getPoster(poster.id)).year).toBe(FILM.year);
});

test('10. Offline edit', async ({ app, page, context, user, photo }) => {
  const poster = await createValuedPoster(user, 250, { ...FILM, photo });
  await app.open(user);
  await app.openPoster(FILM.title);
  await context.setOffline(true);

  await app.tap('Edit');
  await app.fill('Notes', 'Bought at the spring fair');
  await app.tap('Save');
  await app.expectText('Pending', 'Bought at the spring fair');
  await checkScreen(page, 'poster-pending');
  expect((await user.getPoster(poster.id)).notes).toBe('');

  await context.setOffline(false);
  await expect(app.getText('Pending')).toHaveCount(0);
  expect((await user.getPoster(poster.id)).notes).toBe(
    'Bought at the spring fair',
  );
});

test('11. Trends lock', async ({ app, page, user, photo }) => {
  await createRisingPoster(user, photo);
  await app.open(user);
  await app.tap('Trends', 'tab');
  await app.expectText('Trends are part of Premium');
  await checkScreen(page, 'trends-locked');

  await user.setEntitlement();
  await page.reload();
  await app.tap('Trends', 'tab');
  await app.expectText('+33.3%');
  await app.tap('90 days', 'radio');
  await app.expectText('+100.0%');
  await checkScreen(page, 'trends');

  await app.tapItem(FILM.title);
  await expect(
    app.getControl(/^Price chart/, 'img').locator('canvas'),
  ).toBeVisible();
  await app.tap('30d', 'radio');
  await app.expectText('+33.3%');
  await checkScreen(page, 'poster-premium');
});

test('12. Collection delete', async ({ app, page, user, photo }) => {
  const { id: collectionId } = await user.createCollection('Noir');
  await user.createPoster({ title: 'Dock Street', collectionId, photo });
  await user.createPoster({ title: 'Late Ferry', collectionId, photo });
  await app.open(user);

  await app.tap('Options for Noir');
  await checkScreen(page, 'collection-menu');
  await app.tap('Delete');
  await checkScreen(page, 'collection-delete');
  await app.tap('Delete collection');

  await app.tapItem('Unsorted');
  await app.expectText('Dock Street', 'Late Ferry');
  await expect
    .poll(() => user.listCollections())
    .toMatchObject([{ isUnsorted: true, posterCount: 2 }]);
});
