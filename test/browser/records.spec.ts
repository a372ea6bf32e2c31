import { importSheet } from '../server/posterImports';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const SHEET = `Title,Kind,Year,Price paid
Spider-Man,movie,2002,120.49
Jaws,movie,1975,900`;

test('an imported poster is documented and sold offline', async ({
  app,
  page,
  user,
  photo,
}) => {
  await importSheet(user, SHEET);
  await app.open(user);
  await app.tap('Search');
  await app.fill('Search your posters', 'spiderman');
  await app.tapItem('Spider-Man');
  await app.setSwitches({ isOffline: true });

  await app.tap('Add photos');
  await app.pickPhoto(photo);
  await app.tap('Front photo, not sent yet');
  await expect(app.getControl(/^Photo of/, 'img')).toBeAttached();
  await app.tap('Close');
  await app.tap('Edit this copy');
  await app.fill('Kept in', 'Study, drawer 3');
  await checkScreen(page, 'edit-copy');
  await app.tap('Save');
  await app.tap('Mark as sold');
  await app.fill('Sold for', '300');
  await app.tap('Save the sale');
  await app.expectText('Realized gain +$179.51');
  await checkScreen(page, 'poster-sold');
  await app.setSwitches({ isOffline: false });

  await expect
    .poll(async () => (await user.requestOk('GET', '/posters')).posters)
    .toContainEqual(
      expect.objectContaining({
        imageKey: expect.any(String),
        location: 'Study, drawer 3',
        soldPriceCents: 300_00,
      }),
    );
});
