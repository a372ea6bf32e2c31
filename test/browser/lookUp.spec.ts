import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { FILM, scriptMatch } from './support/scenarios';

test('a buyer looks a poster up, wants it, meets it in a scan and shares it', async ({
  app,
  page,
  server,
  user,
}) => {
  await scriptMatch(server);
  await app.open(user);

  await app.tap('Look up', 'tab');
  await app.fill('Search the catalog', 'caloway pier 1947');
  await app.tapItem(FILM.title);
  await app.tap('I want this');
  await app.fill('Most you would pay', '300');
  await app.tap('Add to want list');
  await app.expectText('Your limit $300');
  await checkScreen(page, 'work');
  await app.tap('Back');
  await app.tap('Clear search');
  await app.expectText('In reach', 'Recently viewed');
  await checkScreen(page, 'look-up');

  await app.tap('Collections', 'tab');
  await app.takePhoto();
  await app.expectText('On your want list');
  const download = page.waitForEvent('download');
  await app.tap('Share');
  expect((await download).suggestedFilename()).toBe('foldline-poster.jpg');
});
