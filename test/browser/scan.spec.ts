import sharp from 'sharp';
import { createSolidImage } from '../server/photos';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { FILM, scriptMatch } from './support/scenarios';

test.beforeEach(async ({ app, user, server }) => {
  await scriptMatch(server);
  await app.open(user);
});

test('the camera screen shows the free scans left', async ({ app, page }) => {
  await app.tap('Scan');
  await app.expectText('5 of 5 free scans left');
  await checkScreen(page, 'scan');
});

test('the camera starts once it is allowed in system settings', async ({
  app,
}) => {
  await app.setSwitches({ isCameraAllowed: false });
  await app.tap('Scan');
  await app.tap('Open settings');
  await expect(app.getControl('Take photo')).toBeVisible();
});

test('a photo is uploaded at 2048 px without its location', async ({
  app,
  page,
}) => {
  const photo = await createSolidImage(3000, 4000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 0/1' } })
    .jpeg()
    .toBuffer();
  await app.tap('Scan');
  const upload = page.waitForRequest('**/api/images');

  await app.pickPhoto(photo);

  const body = (await upload).postDataBuffer()!;
  const metadata = await sharp(
    body.subarray(body.indexOf('ffd8ff', 'hex')),
  ).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([
    1536,
    2048,
    undefined,
  ]);
});

test('a file that is not an image gets a message and uses no scan', async ({
  app,
}) => {
  await app.tap('Scan');
  await app.pickPhoto(Buffer.from('not an image'));
  await app.expectText(
    /^This photo could not be opened/,
    '5 of 5 free scans left',
  );
});

test('a failed identification can be retried', async ({
  app,
  page,
  server,
}) => {
  server.recognizer.queuedResults.push(new Error('The recognizer crashed'));
  await app.takePhoto();
  await app.expectText('Not identified yet');
  await checkScreen(page, 'processing-failed');

  await app.tap('Retry');

  await app.expectText('94% match');
});

test('Retry after a polling timeout resumes the same scan', async ({
  app,
  page,
  server,
  user,
}) => {
  server.recognizer.hold();
  const firstPoll = page.waitForRequest('**/api/scans/*');
  await app.takePhoto();
  await firstPoll;
  await page.clock.setFixedTime(Date.now() + 61_000);
  await app.expectText(/^This is taking too long/);

  await app.tap('Retry');
  server.recognizer.release();

  await app.expectText('94% match');
  expect((await user.getAccount()).scansThisMonth).toBe(1);
});

test('a blurred photo gets a retake tip and uses no scan', async ({
  app,
  page,
  server,
}) => {
  server.recognizer.defaultResult = {
    isUnreadable: true,
    photoProblem: 'blurred',
  };
  await app.takePhoto();
  await app.expectText(/too blurred/);
  await checkScreen(page, 'processing-blurred');

  await app.tap('Take another photo');

  await app.expectText('5 of 5 free scans left');
});

test('a slow retake does not replace the screen that the user went back to', async ({
  app,
  page,
  server,
}) => {
  server.recognizer.defaultResult = {
    isUnreadable: true,
    photoProblem: 'dark',
  };
  await app.takePhoto();
  await app.expectText(/too dark/);
  await page.route('**/api/scans/*', async route => {
    if (route.request().method() === 'DELETE') await app.tap('Close');
    await route.continue();
  });

  await app.tap('Take another photo');

  await app.expectText('No collections yet');
  await expect(app.getText('Scans to review')).toHaveCount(0);
  await app.tap('Settings', 'tab');
  await app.expectText('0 of 5 used');
});

test('a scan that finishes after the user left waits for review', async ({
  app,
  page,
  server,
}) => {
  server.recognizer.hold();
  await app.takePhoto();
  await app.expectText('Identifying and valuing');
  await app.tap('Close');

  server.recognizer.release();

  await app.expectText(`${FILM.title} · Ready to review`);
  await checkScreen(page, 'collections-review');
  await app.tapItem('Scans to review');
  await app.expectText('94% match');
});

test('Discard removes the scan after a confirmation', async ({ app, user }) => {
  await app.takePhoto();
  await app.tap('Discard');
  await app.tap('Discard scan');

  await app.expectText('No collections yet');
  expect(await user.requestOk('GET', '/scans')).toEqual({ scans: [] });
});
