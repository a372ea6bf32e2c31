import { createJpeg } from '../server/photos';
import { waitUntil } from '../server/waitUntil';
import { setUpFixture } from './support/fixture';
import { toDataUri } from './support/memoryFiles';

const fixture = setUpFixture();

test('sends the resized photo, not the original', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const resizedUri = toDataUri(await createJpeg(20, 30));
  phone.device.photoResizer.resizePhoto = async () => resizedUri;

  await phone.waitForScanStage(await phone.startScan(), 'identified');

  expect(phone.device.uploader.attemptedUris).toEqual([resizedUri]);
});

test('reports its progress', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const heldResponse = phone.proxy.holdResponse('POST /images');

  const scanId = await phone.startScan();
  await heldResponse;

  expect(phone.app.scans.uploadStore.getState()).toEqual({
    scanId,
    fraction: 0.5,
  });
});

test('the photo is deleted from the phone after identification', async () => {
  const { phone } = await fixture.createSignedInPhone();

  await phone.startScan();
  await waitUntil(() => phone.device.photoFiles.files.size === 0);

  expect(phone.scansToReview).toMatchObject([
    { stage: 'identified', photoUri: null },
  ]);
});

async function setUpTimedOutUpload() {
  const { phone, user } = await fixture.createSignedInPhone();
  const { uploadTimeoutMs } = phone.timing;
  phone.timing.uploadTimeoutMs = 5;
  phone.device.uploader.failure = 'timeout';
  const progress = await phone.waitForScanStage(
    await phone.startScan(),
    'failed',
  );
  phone.timing.uploadTimeoutMs = uploadTimeoutMs;
  phone.device.uploader.failure = null;
  return { phone, user, progress };
}

test('a timeout gets one try and three retries', async () => {
  const { phone, progress } = await setUpTimedOutUpload();

  expect(progress).toMatchObject({
    error: { code: 'timeout' },
    canRetry: true,
  });
  expect(phone.device.uploader.attemptedUris).toHaveLength(4);
});

test('Retry resumes the same scan', async () => {
  const { phone, user, progress } = await setUpTimedOutUpload();

  await phone.app.scans.retryScan(progress.id);
  await phone.waitForScanStage(progress.id, 'identified');

  expect((await user.getScan(progress.id)).status).toBe('identified');
});

test('a 413 is not retried, even after a restart', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.device.uploader.failure = 413;
  await phone.waitForScanStage(await phone.startScan(), 'failed');

  await phone.restartApp();
  await phone.app.runSyncTasks();

  expect(phone.scansToReview).toMatchObject([
    { error: { code: 'too_large' }, canRetry: false },
  ]);
  expect(phone.device.uploader.attemptedUris).toHaveLength(1);
});

test('a 401 returns to Sign-in, and the scan resumes afterwards', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  phone.device.uploader.failure = 401;
  const id = await phone.startScan();
  await waitUntil(() => phone.state.status === 'signedOut');

  phone.device.uploader.failure = null;
  await phone.signIn(user.email);
  await phone.waitForScanStage(id, 'identified');

  expect((await user.getScan(id)).status).toBe('identified');
});

test('uploads interrupted by an outage use no retries', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const { attemptedUris } = phone.device.uploader;
  let isInOutage = false;
  phone.proxy.setFaultSelector(request => {
    const wasInOutage = isInOutage;
    if (request === 'POST /images' && attemptedUris.length <= 5)
      isInOutage = true;
    if (request === 'GET /health') isInOutage = false;
    return isInOutage || wasInOutage ? { type: 'dropRequest' } : undefined;
  });

  await phone.waitForScanStage(await phone.startScan(), 'identified');

  expect(attemptedUris).toHaveLength(6);
});

test('discarding a stalled upload lets the next scan run', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const heldResponse = phone.proxy.holdResponse('POST /images');
  const stalledId = await phone.startScan();
  await heldResponse;

  await phone.app.scans.discardScan(stalledId);
  const { id } = await phone.waitForScanStage(
    await phone.startScan(),
    'identified',
  );

  expect(phone.scansToReview).toMatchObject([{ id }]);
  expect(phone.proxy.countRequests('POST /scans')).toBe(1);
});

test('with full storage a scan is rejected and leaves no file', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.device.storage.isFull = true;

  await expect(phone.startScan()).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(phone.device.photoFiles.files.size).toBe(0);
});

test('an offline scan survives a restart and uploads on reconnect', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.goOffline();
  const result = await phone.app.scans.startScan(toDataUri(await createJpeg()));
  await phone.restartApp();
  expect(result.status).toBe('queued');
  expect(phone.scansToReview).toMatchObject([
    { id: result.scanId, stage: 'offline' },
  ]);

  await phone.goOnline();

  await phone.waitForScanStage(result.scanId, 'identified');
});

test('a full scan queue on the server uses no retries', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const body = JSON.stringify({
    error: { code: 'rate_limited', message: 'Too many scans are waiting.' },
  });
  phone.proxy.injectFault(
    'POST /scans',
    { type: 'respond', status: 429, body },
    8,
  );

  await phone.waitForScanStage(await phone.startScan(), 'identified');

  expect(phone.device.uploader.attemptedUris).toHaveLength(1);
});

test('a scan discarded offline after its start was lost does not come back', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  const heldResponse = phone.proxy.holdResponse('POST /scans');
  const id = await phone.startScan();
  await heldResponse;
  phone.goOffline();
  await phone.restartApp();
  await phone.app.scans.discardScan(id);
  await phone.restartApp();

  await phone.goOnline();
  await phone.app.runSyncTasks();
  await phone.app.serverData.refetchAll();

  expect(phone.scansToReview).toEqual([]);
  expect((await user.requestOk('GET', '/scans')).scans).toEqual([]);
});

test('offline photos past the free limit are not promised', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  await user.setScanCount(4);
  await phone.app.serverData.refetchAll();
  phone.goOffline();

  const ids = [await phone.startScan(), await phone.startScan()];

  expect(
    ids.map(id => phone.scansToReview.find(scan => scan.id === id).stage),
  ).toEqual(['offline', 'limit']);
});
