import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { PHONE_OPTIONS } from './chromium';

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
  PHONE_OPTIONS.viewport,
];
const LAYOUT_DELAY_MS = 700;

async function saveScreenshots(page: Page, pathPrefix: string) {
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${viewport.width}.png` });
  }
}

/**
 * Fails on a serious axe finding. With SCREENSHOT_DIR set, it also saves the
 * screen at three phone widths for review.
 */
export async function checkScreen(page: Page, name: string) {
  const { SCREENSHOT_DIR } = process.env;
  if (SCREENSHOT_DIR)
    await saveScreenshots(page, path.join(SCREENSHOT_DIR, name));

  // What lies behind a dialog is dimmed on purpose.
  const scope =
    (await page.getByRole('dialog').count()) > 0
      ? '[aria-modal="true"]'
      : 'html';
  const { violations } = await new AxeBuilder({ page })
    .include(scope)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, `axe findings on "${name}"`).toEqual([]);
}
