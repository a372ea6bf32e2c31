import { readFile } from 'node:fs/promises';
import { insertPosters } from '../server/records';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { createValuedPoster } from './support/scenarios';

test('a new collection starts with its empty state', async ({
  app,
  page,
  user,
}) => {
  await app.open(user);
  await app.tap('Create');
  await app.fill('Name', 'Art Nouveau');
  await app.fill('Theme', 'Paris 1900');
  await app.tap('Create collection');

  await app.tapItem('Art Nouveau');

  await app.expectText('Scan or move posters here', 'Paris 1900');
  await checkScreen(page, 'collection-empty');
});

test('a failed first load offers Retry', async ({ app, page, user }) => {
  await page.route('**/api/collections', route =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal', message: 'Something went wrong.' } },
    }),
  );
  await app.open(user);
  await app.expectText('This did not load');
  await checkScreen(page, 'collections-error');

  await page.unroute('**/api/collections');
  await app.tap('Retry');

  await app.expectText('No collections yet');
});

test('a slow first load shows placeholders', async ({ app, page, user }) => {
  await page.route('**/api/collections', () => {});
  await app.open(user);
  await expect(app.getControl('Loading', 'progressbar')).toBeVisible();
  await checkScreen(page, 'collections-loading');
});

test('a large grid mounts only the tiles near the screen', async ({
  app,
  page,
  user,
}) => {
  const imageKey = await user.uploadImage();
  await insertPosters(
    user.id,
    Array.from({ length: 600 }, () => ({ title: 'Filler', imageKey })),
  );
  await app.open(user);

  await app.tapItem('Unsorted');

  await app.getText('Filler').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await app.getText('Filler').count()).toBeGreaterThan(10);
  }).toPass();
  expect(await app.getText('Filler').count()).toBeLessThan(50);
});

test.describe('with three posters', () => {
  test.beforeEach(async ({ app, user, photo }) => {
    const { id: collectionId } = await user.createCollection('Noir');
    const dock = await createValuedPoster(user, 300, {
      title: 'Dock Street',
      year: 1950,
      collectionId,
      photo,
    });
    const ferry = await createValuedPoster(user, 100, {
      title: 'Late Ferry',
      year: 1941,
      collectionId,
      photo,
    });
    await createValuedPoster(user, 200, {
      title: 'Wet Asphalt',
      year: 1958,
      collectionId,
      photo,
    });
    await user.editPoster(dock, {
      purchasePriceCents: 120_00,
      tags: ['framed'],
    });
    await user.editPoster(ferry, { seller: 'Café Lumière' });
    await app.open(user);
  });

  test('home shows the total, cost and gain', async ({ app, page }) => {
    await app.expectText('$600.00', '$120.00', '+$180.00', 'on 1 of 3 posters');
    await checkScreen(page, 'collections');
  });

  test('a name that differs only in case is refused', async ({ app, page }) => {
    await app.tap('Create');
    await app.fill('Name', 'NOIR');
    await app.tap('Create collection');
    await app.expectText('You already have a collection with this name');
    await checkScreen(page, 'collection-create');
  });

  test('a collection can be renamed', async ({ app, user }) => {
    await app.tap('Options for Noir');
    await app.tap('Rename');
    await app.fill('Name', 'Film Noir');
    await app.tap('Save');
    await expect
      .poll(() => user.listCollections())
      .toContainEqual(expect.objectContaining({ name: 'Film Noir' }));
  });

  test('search finds a seller without its accents', async ({ app, page }) => {
    await app.tap('Search');
    await app.fill('Search your posters', 'cafe lumiere');
    await expect(app.getControl(/C8/)).toHaveText([/Late Ferry/]);
    await checkScreen(page, 'search');
  });

  test('the grid sorts by date added, value and year', async ({
    app,
    page,
  }) => {
    const tiles = app.getControl(/C8/);
    await app.tapItem('Noir');
    await expect(tiles).toHaveText([/Wet/, /Late/, /Dock/]);
    await app.tap(/^Sort/);
    await checkScreen(page, 'collection-sort');
    await app.tapItem('Value', 'radio');
    await expect(tiles).toHaveText([/Dock/, /Wet/, /Late/]);
    await app.tap(/^Sort/);
    await app.tapItem('Year', 'radio');
    await expect(tiles).toHaveText([/Late/, /Dock/, /Wet/]);
  });

  test('a tag filter leaves the total unchanged', async ({ app }) => {
    await app.tapItem('Noir');
    await app.tap('framed', 'checkbox');
    await expect(app.getControl(/C8/)).toHaveText([/Dock/]);
    await app.expectText('$600.00');
  });

  test('several posters move at once into a new collection', async ({
    app,
    page,
    user,
  }) => {
    await app.tapItem('Noir');
    await app.tap('Collection options');
    await app.tap('Select posters');
    await app.tapItem('Dock Street', 'checkbox');
    await app.tapItem('Late Ferry', 'checkbox');
    await checkScreen(page, 'collection-select');
    await app.tap('Move');
    await app.fill('Collection name', 'Hallway');
    await checkScreen(page, 'collection-move');
    await app.tap('Move to new collection');

    await app.expectText('$200.00');
    await expect
      .poll(() => user.listCollections())
      .toContainEqual(
        expect.objectContaining({ name: 'Hallway', totalCents: 400_00 }),
      );
  });

  test('the picker has a new collection and lacks a deleted one', async ({
    app,
  }) => {
    await app.tap('Create');
    await app.fill('Name', 'Hallway');
    await app.tap('Create collection');
    await app.tap('Options for Noir');
    await app.tap('Delete');
    await app.tap('Delete collection');

    await app.openPoster('Dock Street');
    await app.tap('Poster options');
    await app.tap('Move to another collection');

    await expect(app.getControl(/./, 'radio')).toHaveText([
      'New collection',
      /^Hallway/,
    ]);
  });

  test('the insurance report reaches the share sheet', async ({
    app,
    page,
  }) => {
    await app.tap('Options for Noir');
    const download = page.waitForEvent('download');
    await app.tapItem('Insurance report');
    await app.tap('Create the PDF');
    expect(await readFile(await (await download).path(), 'latin1')).toMatch(
      /^%PDF/,
    );
  });

  test('the spreadsheet of all posters reaches the share sheet', async ({
    app,
    page,
  }) => {
    await app.tap('Settings', 'tab');
    const download = page.waitForEvent('download');
    await app.tapItem('Spreadsheet');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'Café Lumière',
    );
  });
});
