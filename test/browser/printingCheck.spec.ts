import { renderBorderPhoto } from '../../dev/samples/photo/renderBorderPhoto';
import { insertWork } from '../server/market';
import { createMatch } from '../server/ScriptedRecognizer';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

/** Edition, year and guide price in dollars, as in the starter catalog. */
const STAR_WARS_PRINTINGS = [
  [null, 1977, 2200],
  ['Mylar teaser', 1976, 3000],
  ['Teaser', 1977, 1300],
  ['Style C', 1977, 3500],
  ['Style D', 1978, 950],
  ['Happy Birthday', 1978, 4000],
  ['Re-release', 1979, 280],
  ['Re-release', 1981, 200],
  ['Re-release', 1982, 190],
  ['Re-release', 1997, 55],
] as const;

test('a size and a close-up narrow many printings to one, and Undo takes the switch back', async ({
  app,
  page,
  server,
  user,
}) => {
  const work = await insertWork({
    title: 'Star Wars',
    year: 1977,
    printings: STAR_WARS_PRINTINGS.map(([edition, year, dollars]) => ({
      edition,
      year,
      guidePriceCents: dollars * 100,
    })),
  });
  server.recognizer.defaultResult = { matches: [createMatch(work)] };
  server.recognizer.closeUpText = 'R820106';
  await app.open(user);
  await app.takePhoto();
  await app.tap('Check the printing');
  await expect(app.getControl('27×41 inches', 'checkbox')).toBeVisible();
  await checkScreen(page, 'printing-start');

  await app.tap('27×41 inches', 'checkbox');
  await app.pickPhoto(
    await renderBorderPhoto(
      { smallPrint: 'Litho in U.S.A.', number: 'R820106' },
      1,
    ),
    'Take a close-up',
  );
  await app.expectText(/The R marks a 1982 re-release/);
  await checkScreen(page, 'printing-read');
  await app.tap('Other size', 'checkbox');
  await app.fill('Width', '27');
  await app.fill('Height', '40');
  await app.expectText(/usually 27×41/);
  await checkScreen(page, 'printing-size');
  await app.tap(/^Show \d+ printings that don’t fit/);
  await app.getControl(/^Style C/, 'radio').scrollIntoViewIfNeeded();
  await checkScreen(page, 'printing-ruled-out');

  await app.tap('It’s the 1982 re-release');
  await app.expectText('Printing confirmed by you');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'printing-undo');
  await app.tap('Undo');
  await app.expectText('Original · One sheet 27×41', 'Printing not confirmed');
});
