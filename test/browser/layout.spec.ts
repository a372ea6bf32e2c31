import type { Page } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { createValuedPoster } from './support/scenarios';

const SMALL_PHONE = { width: 320, height: 640 };
const LONG_TITLE =
  'The Persecution and Triumph of an Extraordinarily Long Title '
    .repeat(4)
    .slice(0, 200)
    .trim();

async function expectNoOverflow(page: Page, name: string) {
  await checkScreen(page, name);
  await page.setViewportSize(SMALL_PHONE);
  const listOverflowingTexts = () =>
    page
      .locator('[dir="auto"]')
      .evaluateAll(elements =>
        elements
          .filter(element => element.getBoundingClientRect().right > innerWidth)
          .map(element => element.textContent),
      );
  await expect
    .poll(listOverflowingTexts, `text past the edge of "${name}"`)
    .toEqual([]);
}

test('a 200-character title and an eight-figure price fit a 320-point phone', async ({
  app,
  page,
  user,
  photo,
}) => {
  await user.setEntitlement();
  const { id: collectionId } = await user.createCollection(
    LONG_TITLE.slice(0, 60),
  );
  const poster = await createValuedPoster(user, 12_345_678, {
    title: LONG_TITLE,
    collectionId,
    photo,
  });
  await user.editPoster(poster, {
    purchasePriceCents: 10_000_000_00,
    seller: LONG_TITLE,
  });
  await app.open(user);

  await app.expectText('$12,345,678.00');
  await expectNoOverflow(page, 'extreme-collections');
  await app.tap('Trends', 'tab');
  await app.expectText('0.0%');
  await expectNoOverflow(page, 'extreme-trends');
  await app.tap('Collections', 'tab');
  await app.tapItem('The Persecution');
  await expectNoOverflow(page, 'extreme-collection');
  await app.tapItem('The Persecution');
  await app.getControl('Refresh value').scrollIntoViewIfNeeded();
  await expectNoOverflow(page, 'extreme-poster');
});
