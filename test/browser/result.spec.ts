import { insertSales, insertWork } from '../server/market';
import { createMatch } from '../server/ScriptedRecognizer';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { FILM, scriptMatch } from './support/scenarios';

test.describe('a firm match', () => {
  test.beforeEach(async ({ app, user, server }) => {
    const work = await scriptMatch(server);
    await insertSales(work, [{ priceCents: 90_00, daysAgo: 500 }]);
    await app.open(user);
    await app.takePhoto();
  });

  test('choosing a printing changes the value and drops "if original"', async ({
    app,
    page,
  }) => {
    await app.expectText('Fair market value, if original');
    await app.tap('How to tell');
    await app.tapItem('Reproduction', 'radio');
    await checkScreen(page, 'result-printing');
    await app.tap('Use this printing');

    await expect(app.getControl(/fair \$20,/, 'img')).toBeVisible();
    await app.expectText('Fair market value');
  });

  test('the value follows the grade', async ({ app, page }) => {
    await app.tap(/^Condition/);
    await checkScreen(page, 'result-grade');
    await app.tapItem('C10 Mint', 'radio');

    await expect(app.getControl(/fair \$308,/, 'img')).toBeVisible();
  });

  test('an asking price is placed against past sales', async ({
    app,
    page,
  }) => {
    await app.fill('Asking price', '100');
    await app.expectText(
      '60% below an original',
      'Check the printing before you buy',
    );
    await app.fill('Asking price', '$325');
    await app.expectText('Fair price, if original');
    await app.fill('Asking price', '1,200.50');
    await app.expectText('High price, if original');
    await app.getText('What we saw').scrollIntoViewIfNeeded();
    await checkScreen(page, 'result-asking');
  });

  test('the evidence lists the sales used and those left out', async ({
    app,
    page,
  }) => {
    await app.tap(/How we got this/);

    await expect(app.getText('Lantern Row Auctions')).toHaveCount(4);
    await app.expectText(
      '4 sales left out',
      'More than a year old',
      'Reproductions',
      'Value at other grades',
    );
    await checkScreen(page, 'result-evidence');
  });

  test('manual entry starts blank and replaces the rejected match', async ({
    app,
  }) => {
    await app.tap('Not this poster');
    await expect(app.getField('Year')).toHaveValue('');
    await app.fill('Title', 'Village Fête');
    await app.fill('Year', '1981');
    await app.tap('Get its value');

    await app.expectText(
      'Village Fête',
      'Other · 1981',
      'Entered by you',
      'AI estimate, low confidence',
    );
  });

  test('the save sheet stores the printing chosen in it', async ({ app }) => {
    await app.tap('Save to a collection');
    await app.tapItem('Reproduction', 'radio');
    await app.tapItem('Unsorted', 'radio');
    await app.tap('Save to Unsorted');

    await app.expectText('$20.00');
  });
});

test('an uncertain match offers its alternatives', async ({
  app,
  page,
  user,
  server,
}) => {
  const work = await scriptMatch(server);
  const sequel = await insertWork({
    title: 'Return to Calloway Pier',
    year: 1949,
  });
  server.recognizer.defaultResult = {
    matches: [createMatch(work, 0.499), createMatch(sequel, 0.3)],
    photoProblem: 'glare',
  };
  await app.open(user);
  await app.takePhoto();
  await app.expectText('Uncertain match', '49% match', /^Glare hides/);
  await checkScreen(page, 'result-uncertain');

  await app.tapItem(sequel.title);

  await expect(app.getControl(sequel.title, 'heading')).toBeVisible();
});

test('without a match, manual entry is required and suggests catalog titles', async ({
  app,
  page,
  user,
  server,
}) => {
  const work = await scriptMatch(server);
  server.recognizer.defaultResult = {
    matches: [createMatch(work, 0.19)],
    prefill: { title: 'Rain on Callo', year: null, kind: 'movie' },
  };
  await app.open(user);
  await app.takePhoto();
  await app.expectText('No match found');
  await expect(app.getControl('Save to a collection')).toHaveCount(0);
  await checkScreen(page, 'result-no-match');

  await app.tap('Enter details');
  await app.expectText(FILM.title);
  await checkScreen(page, 'manual-entry');
  await app.tapItem(FILM.title);
  await app.tap('Get its value');

  await app.expectText('Entered by you', '$250');
});
