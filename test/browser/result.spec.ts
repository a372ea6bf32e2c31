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
    await app.tap('Check the printing');
    await app.tapItem('Reproduction', 'radio');
    await checkScreen(page, 'result-printing');
    await app.tap('It’s a reproduction');

    await expect(app.getControl(/fair \$20,/, 'img')).toBeVisible();
    await app.expectText('Fair market value');
  });

  test('the value follows the grade', async ({ app, page }) => {
    await app.tap(/^Condition/);
    await checkScreen(page, 'result-grade');
    await app.tapItem('C10 Mint', 'radio');

    await expect(app.getControl(/fair \$308,/, 'img')).toBeVisible();
  });

  test('the asking price is judged without scrolling', async ({
    app,
    page,
  }) => {
    await expect(app.getField('Asking price')).toBeInViewport();
    await app.fill('Asking price', '25');

    await app.expectText('90% below an original', 'Priced like a reproduction');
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

    await app.tap('Reproductions: 3 sales');
    await app.expectText('Sales left out', '$20');
    await checkScreen(page, 'result-left-out');
  });

  test('a typed poster gets an estimate, which three added sales make firm', async ({
    app,
    page,
  }) => {
    await app.tap('Not this poster');
    await app.fill('Title', 'Village Fête');
    await app.fill('Year', '1981');
    await checkScreen(page, 'manual-entry');
    await app.tap('Get its value');
    await app.expectText(
      'Village Fête',
      'Other · 1981',
      'AI estimate, low confidence',
    );
    await checkScreen(page, 'result-no-sales');

    await app.tap('Add a sale');
    for (const price of ['$95', '$120']) {
      await app.fill('Sold for', price);
      await app.tap('Add this sale');
      await expect(app.getField('Sold for')).toHaveValue('');
    }
    await app.fill('Sold for', '140');
    await app.tap(/^Where/);
    await app.tapItem('Auction', 'radio');
    await checkScreen(page, 'result-add-sale');
    await app.tap('Add the third sale');

    await app.expectText('Fair market value, if original', 'Your 3 sales');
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
  await app.expectText('Uncertain match · 49%', /^Glare hides/);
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

  await app.tapItem(FILM.title);
  await app.tap('Get its value');

  await app.expectText('Entered by you', '$250');
});
