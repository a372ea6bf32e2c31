import { insertWork } from '../server/market';
import { createMatch } from '../server/ScriptedRecognizer';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { FILM } from './support/scenarios';

test('a confirmed poster’s artwork is shared and withdrawn', async ({
  app,
  page,
  photo,
  server,
  user,
}) => {
  server.recognizer.defaultResult = { straightenedJpeg: photo };
  await user.createPoster({ ...FILM, edition: 'Original' });
  await app.open(user);
  await app.openPoster(FILM.title);
  await app.tap('Share this artwork');
  await checkScreen(page, 'share-artwork');
  await app.tap('Share with everyone');
  await app.expectText(/waiting for our review/);
  await checkScreen(page, 'share-artwork-waiting');
  await app.tap('Unshare this artwork');
  await app.expectText(/Your picture is private/);
});

test('an added sale is shared', async ({ app, page, server, user }) => {
  server.recognizer.defaultResult = {
    matches: [createMatch(await insertWork(FILM))],
  };
  await app.open(user);
  await app.takePhoto();
  await app.tap('Add a sale');
  await app.fill('Sold for', '95');
  await app.tap('Add this sale');
  await app.tap(/^Share the \$95/);
  await checkScreen(page, 'share-sale');
  await app.tap('Share with everyone');
  await expect(app.getControl(/^Unshare the \$95/)).toBeVisible();
  await checkScreen(page, 'share-sale-waiting');
});
