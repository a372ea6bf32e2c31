import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { createValuedPoster, FILM, scriptMatch } from './support/scenarios';

test('a cold start that cannot reach the server shows cached posters and thumbnails', async ({
  app,
  page,
  user,
  photo,
}) => {
  const thumbnail = page.locator('img[src^="blob:"]');
  await createValuedPoster(user, 250, { ...FILM, photo });
  await app.open(user);
  await expect(thumbnail).toHaveCount(1);

  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await app.expectText('You are offline', '$250.00');
  await expect(thumbnail).toHaveCount(1);
  await app.tapItem('Unsorted');
  await checkScreen(page, 'collection-offline');
  await app.tapItem(FILM.title);
  await app.expectText('$250', /will show when you are online/);
  await checkScreen(page, 'poster-offline');
});

test('an offline scan survives a restart and is identified later', async ({
  app,
  page,
  user,
  server,
}) => {
  await scriptMatch(server);
  await app.open(user);
  await app.expectText('No collections yet');
  await app.setSwitches({ isOffline: true });

  await app.takePhoto();
  await app.expectText('Will identify when online');
  await page.reload();
  await app.expectText('Will identify when online');
  await checkScreen(page, 'collections-offline');
  await app.setSwitches({ isOffline: false });

  await app.expectText('Scans to review', `${FILM.title} · Ready to review`);
});

test('a conflict shows the text that lost and can apply it again', async ({
  app,
  page,
  context,
  user,
  photo,
}) => {
  const poster = await user.createPoster({ ...FILM, photo });
  await app.open(user);
  await app.openPoster(FILM.title);
  await context.setOffline(true);
  await app.tap('Edit');
  await app.fill('Notes', 'Written at the fair');
  await app.tap('Save');
  await app.expectText('Pending');
  await user.editPoster(poster, { notes: 'Written at home' });

  await context.setOffline(false);
  await app.expectText(
    /changed on another device/,
    'Written at the fair',
    'Written at home',
  );
  await checkScreen(page, 'poster-conflict');
  await app.tap('Apply again');

  await expect
    .poll(() => user.getPoster(poster.id))
    .toMatchObject({ notes: 'Written at the fair' });
});

test('Trends says that it needs a connection', async ({ app, page, user }) => {
  await user.setEntitlement();
  await app.open(user);
  await app.expectText('No collections yet');
  await app.setSwitches({ isOffline: true });

  await app.tap('Trends', 'tab');

  await app.expectText(/^This needs a connection/);
  await checkScreen(page, 'trends-offline');
});

test('signing out warns about unsent work', async ({ app, page, user }) => {
  await app.open(user);
  await app.expectText('No collections yet');
  await app.setSwitches({ isOffline: true });
  await app.takePhoto();

  await app.tap('Settings', 'tab');
  await app.tap('Sign out');

  await app.expectText(/^Not sent yet: 1 photo/);
  await checkScreen(page, 'settings-sign-out');
});
