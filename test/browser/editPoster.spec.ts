import type { Poster } from '@foldline/contract';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { createValuedPoster, FILM } from './support/scenarios';

let readPoster: () => Promise<Poster>;

test.beforeEach(async ({ app, user }) => {
  const poster = await createValuedPoster(user, 250, FILM);
  await user.editPoster(poster, { purchasePriceCents: 50_00 });
  await user.editPoster(await user.createPoster(), { tags: ['linen'] });
  readPoster = () => user.getPoster(poster.id);
  await app.open(user);
  await app.openPoster(FILM.title);
  await app.tap('Edit');
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a purchase date keeps its day over five saves', async ({
      app,
      page,
    }) => {
      await app.tap(/^Date:/);
      await page.getByLabel('Date', { exact: true }).fill('2024-03-23');
      await app.tap('Done');
      for (let saveCount = 1; saveCount <= 5; saveCount += 1) {
        await app.fill('Notes', `Save ${saveCount}`);
        await app.tap('Save');
        await app.tap('Edit');
      }

      await app.expectText('Mar 23, 2024');
      await expect
        .poll(readPoster)
        .toMatchObject({ notes: 'Save 5', purchaseDate: '2024-03-23' });
    });
  });
}

test('a price with a thousands separator is saved to the cent', async ({
  app,
}) => {
  await app.fill('Price', '1,200.50');
  await app.tap('Save');
  await app.expectText('$1,200.50');
  await expect.poll(readPoster).toMatchObject({ purchasePriceCents: 1200_50 });
});

test('typed, suggested and unfinished tags are all saved', async ({
  app,
  page,
}) => {
  await app.fill('Add a tag', 'Framed, FRAMED,');
  await checkScreen(page, 'edit-tags');
  await app.tap('Add tag linen');
  await app.fill('Add a tag', 'Noir');
  await app.tap('Save');
  await expect
    .poll(readPoster)
    .toMatchObject({ tags: ['framed', 'linen', 'noir'] });
});

test('a new grade revalues the poster at once', async ({ app }) => {
  await app.tap(/^Condition/);
  await app.tapItem('C10 Mint', 'radio');
  await app.tap('Save');
  await app.expectText('$308');
});

test('closing with unsaved changes asks first', async ({ app, page }) => {
  await app.fill('Notes', 'Half a thought');
  await app.tap('Close');
  await checkScreen(page, 'edit-unsaved');
  await app.tap('Keep editing');
  await expect(app.getField('Notes')).toHaveValue('Half a thought');

  await app.tap('Close');
  await app.tap('Discard changes');
  await app.expectText('Add tags or notes');
});
