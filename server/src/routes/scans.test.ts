import { randomUUID } from 'node:crypto';
import { scanListSchema, scanSchema, type Scan } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { createJpeg } from '../../../test/server/photos';
import { runInParallel } from '../../../test/server/runInParallel';
import {
  createMatch,
  type ScriptedResult,
} from '../../../test/server/ScriptedRecognizer';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import type { TestUser } from '../../../test/server/TestUser';
import { waitUntil } from '../../../test/server/waitUntil';
import { waitForScanJobs } from '../../../test/server/jobs';
import type { Work } from '../db/models/Work';

const server = setUpTestServer({ scanConcurrency: 10 });

let harbor: Work;
let orchard: Work;
beforeAll(async () => {
  harbor = await insertWork({
    title: 'Harbor of Glass',
    credits: ['Ines Calvera'],
    printings: [
      { sizeLabel: 'One sheet', rarity: 'rare' },
      { year: 1979, edition: 'Re-release' },
    ],
  });
  orchard = await insertWork({ title: 'Night Orchard', year: 1933 });
  await insertWork({
    title: 'Night Orchard',
    year: 1976,
    credits: ['Rex Halloran'],
  });
  await insertSales(harbor, FOUR_SALES);
});

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
  server.recognizer.defaultResult = {
    matches: [createMatch(harbor, 0.9), createMatch(orchard, 0.05)],
  };
});

function runScriptedScan(result: ScriptedResult) {
  server.recognizer.queuedResults.push(result);
  return user.runScan();
}

const getScanCount = async () => (await user.getAccount()).scansThisMonth;
const postRetry = (scan: Scan) =>
  user.request('POST', `/scans/${scan.id}/retry`);
const getPrintingId = (scan: Scan, type: string) =>
  scan.valuation?.printings.find(printing => printing.type === type)?.id;

describe('a result', () => {
  test('has the best match with its printing, grade and value', async () => {
    expect(scanSchema.parse(await user.runScan())).toMatchObject({
      status: 'identified',
      chosenIndex: 0,
      candidates: [
        { title: 'Harbor of Glass', confidence: 0.9 },
        { title: 'Night Orchard' },
      ],
      identity: {
        title: 'Harbor of Glass',
        year: 1975,
        sizeLabel: 'One sheet',
      },
      isPrintingConfirmed: false,
      rarity: 'rare',
      conditionGrade: 'C8',
      gradeSource: 'suggested',
      estimate: {
        lowCents: 17_500,
        fairCents: 25_000,
        highCents: 32_500,
        compCount: 4,
      },
    });
  });

  test.each([
    [0.2, 1],
    [0.1999, 0],
  ])(
    'at confidence %d has %d candidates',
    async (confidence, candidateCount) => {
      const scan = await runScriptedScan({
        matches: [createMatch(harbor, confidence)],
      });
      expect(scan.candidates).toHaveLength(candidateCount);
    },
  );

  test('assumes C6 when the photo does not show the condition', async () => {
    const scan = await runScriptedScan({
      condition: { grade: null, findings: [] },
    });
    expect(scan).toMatchObject({
      conditionGrade: 'C6',
      gradeSource: 'assumed',
    });
  });

  test('does not prefill a year that the form would refuse', async () => {
    const scan = await runScriptedScan({
      prefill: { title: 'Tide', year: 2999, kind: null },
    });
    expect(scan.prefill).toEqual({ title: 'Tide', year: null, kind: null });
  });

  test.each([1885, 2099])(
    'saves a printing of %i without a year, and with its comps',
    async year => {
      const work = await insertWork({ title: `Circus ${year}`, year });
      await insertSales(work, FOUR_SALES);
      const scan = await runScriptedScan({ matches: [createMatch(work)] });
      expect(await user.saveScan(scan.id)).toMatchObject({
        year: null,
        currentValueCents: 25_000,
      });
    },
  );

  test('stores the straightened poster beside the photo', async () => {
    const scan = await runScriptedScan({
      straightenedJpeg: await createJpeg(),
    });
    expect(scan.displayImageKey).not.toBe(scan.imageKey);
    expect(
      (await user.request('GET', `/images/${scan.displayImageKey}`)).status,
    ).toBe(200);
  });

  test('falls back to the photo when the disk is full', async () => {
    const [id, imageKey] = [randomUUID(), await user.uploadImage()];
    server.recognizer.queuedResults.push({
      ...server.recognizer.defaultResult,
      straightenedJpeg: await createJpeg(),
    });
    server.mediaStore.failure = new Error('ENOSPC');
    await user.requestOk('POST', '/scans', { id, imageKey });
    expect(await user.waitForScan(id)).toMatchObject({
      status: 'identified',
      displayImageKey: imageKey,
    });
  });
});

describe('the monthly count', () => {
  test('includes a repeated request once, even at the limit', async () => {
    await user.setScanCount(4);
    const body = { id: randomUUID(), imageKey: await user.uploadImage() };
    await runInParallel(3, () => user.requestOk('POST', '/scans', body));
    await user.waitForScan(body.id);
    expect(await user.requestOk('POST', '/scans', body)).toMatchObject({
      status: 'identified',
    });
    expect(await getScanCount()).toBe(5);
  });

  test('leaves out a scan that matched nothing', async () => {
    expect(await runScriptedScan({})).toMatchObject({
      status: 'failed',
      errorCode: 'no_match',
      identity: null,
    });
    expect(await getScanCount()).toBe(0);
  });

  test('leaves out such a scan after it is typed and saved', async () => {
    const { id } = await runScriptedScan({});
    await user.editScan(id, { manual: { title: 'Blue Heron' } });
    await user.saveScan(id);
    expect(await getScanCount()).toBe(0);
  });

  test.each(['blurred', 'dark'] as const)(
    'excludes a %s photo',
    async photoProblem => {
      expect(
        await runScriptedScan({ isUnreadable: true, photoProblem }),
      ).toMatchObject({ status: 'failed', errorCode: photoProblem });
      expect(await getScanCount()).toBe(0);
    },
  );

  test('excludes a scan that was discarded while it ran', async () => {
    server.recognizer.hold();
    const scan = await user.startScan();
    await waitUntil(() => server.recognizer.suspendedCount === 1);
    await user.requestOk('DELETE', `/scans/${scan.id}`);
    server.recognizer.release();
    await waitForScanJobs();
    expect(await user.getScan(scan.id)).toMatchObject({
      status: 'discarded',
      candidates: [],
    });
    expect(await getScanCount()).toBe(0);
  });

  test('stops a sixth free scan at the start', async () => {
    await user.setScanCount(5);
    expectError(
      await user.request('POST', '/scans', {
        id: randomUUID(),
        imageKey: await user.uploadImage(),
      }),
      'scan_limit',
    );
  });

  test('restarts in a new month', async () => {
    await user.setScanCount(5, '2020-01');
    await user.runScan();
    expect(await getScanCount()).toBe(1);
  });

  test('lets one of ten parallel scans through at 4 of 5, when Premium ends meanwhile', async () => {
    await user.setEntitlement();
    await user.setScanCount(4);
    server.recognizer.hold();
    const startedScans = await runInParallel(10, () => user.startScan());
    await waitUntil(() => server.recognizer.suspendedCount === 10);
    await user.setEntitlement({ status: 'expired' });
    server.recognizer.release();
    const scans = await Promise.all(
      startedScans.map(scan => user.waitForScan(scan.id)),
    );

    const refusal = {
      errorCode: 'scan_limit',
      candidates: [],
      identity: null,
      prefill: null,
      estimate: null,
    };
    expect(scans.filter(scan => scan.status !== 'identified')).toMatchObject(
      Array(9).fill(refusal),
    );
    expect(await getScanCount()).toBe(5);
  });
});

describe('a retry', () => {
  test('resumes the same scan once, also when repeated', async () => {
    const scan = await runScriptedScan(new Error('Out of memory'));
    expect(scan).toMatchObject({
      status: 'failed',
      errorCode: 'recognition_failed',
      retriesLeft: 3,
    });
    await runInParallel(3, () => postRetry(scan));
    expect(await user.waitForScan(scan.id)).toMatchObject({
      status: 'identified',
      errorCode: null,
      retriesLeft: 2,
    });
    expect(await getScanCount()).toBe(1);
  });

  test('is refused after three', async () => {
    server.recognizer.defaultResult = new Error('Out of memory');
    const scan = await user.runScan();
    for (let retryCount = 0; retryCount < 3; retryCount += 1) {
      expect((await postRetry(scan)).status).toBe(200);
      await user.waitForScan(scan.id);
    }
    expectError(await postRetry(scan), 'invalid_state');
  });

  test('of a scan over the limit works after subscribing', async () => {
    server.recognizer.hold();
    const scan = await user.startScan();
    await user.setScanCount(5);
    server.recognizer.release();
    await user.waitForScan(scan.id);
    expectError(await postRetry(scan), 'scan_limit');

    await user.setEntitlement();
    await postRetry(scan);
    expect(await user.waitForScan(scan.id)).toMatchObject({
      status: 'identified',
      retriesLeft: 3,
    });
  });
});

describe('a correction', () => {
  test('chooses an alternative', async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      chosenIndex: 1,
    });
    expect(scan).toMatchObject({
      chosenIndex: 1,
      identity: { title: 'Night Orchard', year: 1933 },
      estimate: { source: 'typical' },
    });
  });

  test('of the grade changes the value', async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      conditionGrade: 'C10',
    });
    expect(scan).toMatchObject({
      gradeSource: 'user',
      estimate: { fairCents: 30_822 },
    });
  });

  test("of the printing confirms it and takes the printing's year", async () => {
    const scan = await user.runScan();
    await user.editScan(scan.id, {
      printingId: getPrintingId(scan, 'rerelease'),
    });
    expect(await user.getScan(scan.id)).toMatchObject({
      isPrintingConfirmed: true,
      identity: { year: 1979 },
      estimate: { method: 'model' },
    });
  });

  test('to Reproduction and back restores a typed identity', async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      manual: { title: 'Salt Flats Tour', year: 1988, edition: 'Teaser' },
    });
    await user.editScan(scan.id, {
      printingId: getPrintingId(scan, 'reproduction'),
    });
    expect(
      (await user.editScan(scan.id, { printingId: scan.valuation?.printingId }))
        .identity,
    ).toEqual(scan.identity);
  });

  test.each([
    ['chosenIndex', { chosenIndex: 3 }],
    ['printingId', { conditionGrade: 'C1', printingId: 'unknown' }],
    ['year', { manual: { title: 'Tide', year: 1850 } }],
  ])('with an invalid %s changes nothing', async (field, changes) => {
    const scan = await user.runScan();
    const reply = await user.request('PATCH', `/scans/${scan.id}`, changes);
    expect(reply.body.error.fields).toHaveProperty(field);
    expect(await user.getScan(scan.id)).toMatchObject({
      identity: scan.identity,
      conditionGrade: 'C8',
    });
  });
});

describe('manual entry', () => {
  test('clears the rejected match and costs no scan', async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      manual: { title: 'County Fair' },
    });
    expect(scan).toMatchObject({
      chosenIndex: null,
      estimate: null,
      identity: {
        title: 'County Fair',
        kind: 'other',
        year: null,
        edition: null,
        sizeLabel: null,
        credits: [],
      },
    });
    expect(await getScanCount()).toBe(1);
  });

  test.each([
    [
      { title: 'harbor of glass' },
      { kind: 'movie', year: 1975, credits: ['Ines Calvera'] },
    ],
    [
      { title: 'Harbor of Glass', year: 1979 },
      { year: 1979, credits: ['Ines Calvera'] },
    ],
    [
      { title: 'Harbor of Glass', year: 2004 },
      { year: 2004, edition: 'Re-release' },
    ],
    [
      { title: 'Harbor of Glass', year: 2004, isDifferentWork: true },
      { year: 2004, edition: null, credits: [] },
    ],
    [
      { title: 'Harbor of Glass', kind: 'music' },
      { kind: 'music', credits: [] },
    ],
    [{ title: 'Harbor of Glass', edition: 'Re-release' }, { year: 1979 }],
    [{ title: 'Harbor of Glass', edition: 'R82' }, { year: 1982 }],
    [{ title: 'Night Orchard' }, { kind: 'other', year: null }],
    [{ title: 'Night Orchard', year: 1976 }, { credits: ['Rex Halloran'] }],
  ] as const)('of %j gives %j', async (manual, identity) => {
    expect(
      await user.editScan((await user.runScan()).id, { manual }),
    ).toMatchObject({ identity });
  });

  test('uses the suggestion that was picked for an ambiguous title', async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      manual: { title: 'Night Orchard', workId: orchard.id },
    });
    expect(scan.identity).toMatchObject({ kind: 'movie', year: 1933 });
  });
});

describe('saving', () => {
  test('makes one poster from parallel requests', async () => {
    const scan = await user.runScan();
    const posters = await runInParallel(4, () => user.saveScan(scan.id));
    expect(new Set(posters.map(poster => poster.id)).size).toBe(1);
    expect(posters[0]).toMatchObject({
      ...scan.identity,
      rarity: 'rare',
      currentValueCents: 25_000,
    });
  });

  test('takes the printing chosen in the picker', async () => {
    const scan = await user.runScan();
    const poster = await user.requestOk('POST', '/posters', {
      scanId: scan.id,
      collectionId: randomUUID(),
      printingId: getPrintingId(scan, 'reproduction'),
    });
    expect(poster).toMatchObject({
      edition: 'Reproduction',
      currentValueCents: 20_00,
    });
  });

  test('needs a title when nothing matched', async () => {
    const scan = await runScriptedScan({});
    await expect(user.saveScan(scan.id)).rejects.toThrow('invalid_state');
  });

  test('does not bring back a deleted poster', async () => {
    const scan = await user.runScan();
    await user.requestOk(
      'DELETE',
      `/posters/${(await user.saveScan(scan.id)).id}`,
    );
    await expect(user.saveScan(scan.id)).rejects.toThrow('invalid_state');
  });
});

test('GET /scans lists the scans to review, newest first', async () => {
  const [savedScan, discardedScan, olderScan] = await runInParallel(3, () =>
    user.runScan(),
  );
  const newerScan = await runScriptedScan(new Error('Out of memory'));
  await user.saveScan(savedScan.id);
  await runInParallel(2, () =>
    user.requestOk('DELETE', `/scans/${discardedScan.id}`),
  );
  const { scans } = scanListSchema.parse(await user.requestOk('GET', '/scans'));
  expect(scans.map(scan => scan.id)).toEqual([newerScan.id, olderScan.id]);
});
