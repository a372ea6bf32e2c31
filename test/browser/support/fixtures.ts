import { expect, test as baseTest } from '@playwright/test';
import { renderSamplePoster } from '../../../dev/samples';
import { getDatabase } from '../../../server/src/db/connection';
import { applySalesChange } from '../../../server/src/services/valuation';
import { startTestServer, type TestServer } from '../../server/testServer';
import type { TestUser } from '../../server/TestUser';
import { AppDriver } from './AppDriver';
import { servePreview } from './previewBuild';

// Chromium logs every 4xx reply and failed request, handled or not.
const NETWORK_LOG = /^Failed to load resource/;

interface TestFixtures {
  app: AppDriver;
  /** A new account on the free plan. */
  user: TestUser;
}

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
  /** What the camera sees. */
  photo: Buffer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({ server }, use) => {
      const preview = await servePreview('development', server.url);
      await use(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  photo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) =>
      use(await renderSamplePoster('rain-on-calloway-pier', 720)),
    { scope: 'worker' },
  ],
  user: async ({ server }, use) => use(await server.signIn()),
  app: async ({ page, server, previewUrl, photo }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
        errors.push(message.text());
    });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.route('**/dev/camera.jpg', route =>
      route.fulfill({ body: photo, contentType: 'image/jpeg' }),
    );

    await use(new AppDriver(page, previewUrl));

    // The context is reused, and its reset leaves this state.
    await page.context().setOffline(false);
    server.reset();
    await getDatabase().query(
      'DELETE FROM users; DELETE FROM sale_imports; DELETE FROM works',
    );
    await applySalesChange(new Date());
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
