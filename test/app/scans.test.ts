import { loadScan, saveScan } from '../../app/src/hooks/useScanResult';
import { waitUntil } from '../server/waitUntil';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

async function startScans(phone, count) {
  const ids = [];
  while (ids.length < count) ids.push(await phone.startScan());
  return ids;
}

function waitForStages(phone, ids, stage) {
  return Promise.all(ids.map(id => phone.waitForScanStage(id, stage)));
}

describe('the scan limit', () => {
  test('a sixth scan is refused without an upload', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    await user.setScanCount(5);
    await phone.app.serverData.refetchAll();

    expect(await phone.app.scans.startScan('file:///photo.jpg')).toEqual({
      status: 'limit',
    });
    expect(phone.device.uploader.attemptedUris).toEqual([]);
  });

  test('a stale cached count does not block a scan', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    await user.setScanCount(5);
    await phone.app.serverData.refetchAll();
    await user.setScanCount(5, '2020-01');

    expect(await phone.app.scans.canStartScan()).toBe(true);
  });

  async function setUpEightScansWithTwoLeft() {
    const { phone, user } = await fixture.createSignedInPhone();
    await user.setScanCount(3);
    phone.goOffline();
    const ids = await startScans(phone, 8);
    await phone.goOnline();
    await waitForStages(phone, ids.slice(0, 2), 'identified');
    await waitForStages(phone, ids.slice(2), 'limit');
    return { phone, user, ids };
  }

  test('of eight pending scans with two left, six keep their photo and are not uploaded', async () => {
    const { phone } = await setUpEightScansWithTwoLeft();

    expect(phone.device.uploader.attemptedUris).toHaveLength(2);
    expect(phone.device.photoFiles.files.size).toBe(6);
  });

  test('scans held by the limit resume after a purchase', async () => {
    const { phone, user, ids } = await setUpEightScansWithTwoLeft();

    await phone.app.purchases.subscribeToPlan('premium.monthly');
    await waitForStages(phone, ids, 'identified');

    expect((await user.getAccount()).scansThisMonth).toBe(3 + 8);
  });

  test('a scan that the server refused after its upload resumes after a purchase', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    fixture.server.recognizer.hold();
    const { id } = await phone.waitForScanStage(
      await phone.startScan(),
      'identifying',
    );
    await user.setScanCount(5);
    fixture.server.recognizer.release();
    await phone.waitForScanStage(id, 'limit');

    await phone.app.purchases.subscribeToPlan('premium.monthly');
    await phone.waitForScanStage(id, 'identified');

    expect(phone.device.uploader.attemptedUris).toHaveLength(1);
  });
});

describe('identification', () => {
  test.each(['POST /images', 'POST /scans', 'GET /scans/'])(
    'a lost response to %s makes one scan',
    async request => {
      const { phone, user } = await fixture.createSignedInPhone();
      await user.setScanCount(4);
      phone.proxy.injectFault(request, { type: 'dropResponse' }, 1);

      await phone.waitForScanStage(await phone.startScan(), 'identified');

      expect((await user.requestOk('GET', '/scans')).scans).toHaveLength(1);
    },
  );

  async function setUpPollTimeout() {
    const { phone } = await fixture.createSignedInPhone();
    const { pollTimeoutMs } = phone.timing;
    phone.timing.pollTimeoutMs = 0;
    fixture.server.recognizer.hold();
    const progress = await phone.waitForScanStage(
      await phone.startScan(),
      'failed',
    );
    phone.timing.pollTimeoutMs = pollTimeoutMs;
    return { phone, progress };
  }

  test('Retry after a polling timeout resumes without a second upload', async () => {
    const { phone, progress } = await setUpPollTimeout();
    expect(progress).toMatchObject({
      error: { code: 'timeout' },
      canRetry: true,
    });

    await phone.app.scans.retryScan(progress.id);
    fixture.server.recognizer.release();
    await phone.waitForScanStage(progress.id, 'identified');

    expect(phone.device.uploader.attemptedUris).toHaveLength(1);
  });

  test('a result that arrives after the timeout reaches the review list', async () => {
    const { phone, progress } = await setUpPollTimeout();

    fixture.server.recognizer.release();

    expect(
      await phone.waitForScanStage(progress.id, 'identified'),
    ).toMatchObject({ error: null });
  });

  test('a failed identification can be retried three times', async () => {
    const { phone } = await fixture.createSignedInPhone();
    fixture.server.recognizer.defaultResult = new Error('Recognizer crashed');
    const id = await phone.startScan();
    let retryCount = 0;

    while ((await phone.waitForScanStage(id, 'failed')).canRetry) {
      await phone.app.scans.retryScan(id);
      retryCount += 1;
    }

    expect(retryCount).toBe(3);
  });

  test('a blurred photo gets a retake tip instead of Retry', async () => {
    const { phone } = await fixture.createSignedInPhone();
    fixture.server.recognizer.defaultResult = {
      photoProblem: 'blurred',
      isUnreadable: true,
    };

    const progress = await phone.waitForScanStage(
      await phone.startScan(),
      'failed',
    );

    expect(progress).toMatchObject({
      error: { message: expect.stringContaining('Hold still') },
      canRetry: false,
    });
  });
});

describe('the result', () => {
  async function setUpResult() {
    const { phone, user } = await fixture.createSignedInPhone();
    const { id: scanId } = await phone.waitForScanStage(
      await phone.startScan(),
      'identified',
    );
    await user.editScan(scanId, {
      manual: { title: 'Night Ferry' },
    });
    return { phone, user, scanId };
  }

  test('saving waits for the creation of its collection', async () => {
    const { phone, scanId } = await setUpResult();
    phone.proxy.injectFault('POST /collections', { type: 'dropRequest' }, 1);
    const collectionId = await phone.app.collections.createCollection({
      name: 'Vintage Movie',
    });

    await saveScan(phone.app, { scanId, collectionId });

    expect(phone.records.collections).toMatchObject([
      { name: 'Vintage Movie', posters: [{ title: 'Night Ferry' }] },
    ]);
    expect(phone.scansToReview).toEqual([]);
  });

  test('opening a scan that another device discarded removes it from the review list', async () => {
    const { phone, user, scanId } = await setUpResult();
    await user.requestOk('DELETE', `/scans/${scanId}`);

    await loadScan(phone.app, scanId);

    expect(phone.scansToReview).toEqual([]);
  });

  test('opening a scan that another device saved loads its poster', async () => {
    const { phone, user, scanId } = await setUpResult();
    const { id } = await user.saveScan(scanId);

    await loadScan(phone.app, scanId);

    expect(
      await waitUntil(() => phone.records.postersById.get(id)),
    ).toMatchObject({ title: 'Night Ferry' });
  });

  test('saving offline says that it needs a connection', async () => {
    const { phone, scanId } = await setUpResult();
    phone.goOffline();

    const save = saveScan(phone.app, {
      scanId,
      collectionId: phone.records.unsorted.id,
    });

    await expect(save).rejects.toThrow('This needs a connection');
  });

  test('saving again after a lost response makes one poster', async () => {
    const { phone, scanId } = await setUpResult();
    const input = { scanId, collectionId: phone.records.unsorted.id };
    phone.proxy.injectFault('POST /posters', { type: 'dropResponse' }, 1);
    await expect(saveScan(phone.app, input)).rejects.toThrow();

    await saveScan(phone.app, input);
    await phone.app.serverData.refetchAll();

    expect(phone.records.posters).toHaveLength(1);
  });

  test('discarding again after a lost response succeeds', async () => {
    const { phone, scanId } = await setUpResult();
    phone.proxy.injectFault('DELETE /scans', { type: 'dropResponse' }, 1);
    await expect(phone.app.scans.discardScan(scanId)).rejects.toThrow();

    await phone.app.scans.discardScan(scanId);

    expect(phone.scansToReview).toEqual([]);
  });
});
