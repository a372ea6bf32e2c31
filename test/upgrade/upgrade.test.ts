import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  posterSchema,
  scanSchema,
  valuationSchema,
  type Poster,
  type PosterPage,
  type Trend,
} from '@foldline/contract';
import { omit, pick } from 'es-toolkit';
import { Image } from '../../server/src/db/models/Image';
import { Sale } from '../../server/src/db/models/Sale';
import { getMediaPath } from '../../server/src/services/images/mediaStore';
import { createRecognizer } from '../../server/src/services/recognition';
import { runNightlyValuation } from '../../server/src/services/valuation';
import { getJobStates } from '../server/jobs';
import { startServerOn, type TestServer } from '../server/testServer';
import { TestUser } from '../server/TestUser';
import { waitUntil } from '../server/waitUntil';
import stored from './1.0/replies.json';
import { restoreRelease } from './restoreRelease';

/** What the user entered or photographed. Values and rarity may be recomputed. */
const RECORD_FIELDS = [
  'id',
  'collectionId',
  'imageKey',
  'displayImageKey',
  'title',
  'kind',
  'year',
  'edition',
  'sizeLabel',
  'conditionGrade',
  'purchasePriceCents',
  'purchaseDate',
  'seller',
  'tags',
  'notes',
  'createdAt',
  'updatedAt',
] as const;

const clock = { now: () => new Date(stored.writtenAt) };
const [collector, buyer] = stored.users;
const posterCases = stored.users.flatMap(owner =>
  owner.posters.map(poster => ({ owner, poster })),
);
const scanCases = stored.users.flatMap(owner =>
  owner.scans.map(scan => ({ owner, scan })),
);
/** Their sales are unambiguous, so every release gives the same value. */
const stablePosters = collector.posters.filter(
  ({ title, year }) =>
    /^(The Saucers|The Byrds|Harbor)/.test(title) ||
    (title === 'Jaws' && year === 1979),
);

let release: Awaited<ReturnType<typeof restoreRelease>>;
let server: TestServer;

/** A client with the session token that 1.0 issued. */
function createClient({ token, account }): TestUser {
  return new TestUser(server.url, { token, account });
}

async function expectStoredImages(): Promise<void> {
  for (const owner of stored.users) {
    const records = [
      ...owner.posters,
      ...owner.scans.filter(scan => scan.status !== 'discarded'),
    ];
    const keys = records.flatMap(row => [row.imageKey, row.displayImageKey]);
    for (const key of new Set(keys)) {
      for (const size of ['full', 'thumbnail']) {
        const directory = path.join(__dirname, '1.0/media');
        const expected = await readFile(
          getMediaPath(directory, `${key}.${size}.jpg`),
        );
        const served = await createClient(owner).requestOk<Buffer>(
          'GET',
          `/images/${key}?size=${size}`,
        );
        expect(served.equals(expected)).toBe(true);
      }
    }
  }
}

beforeAll(async () => {
  release = await restoreRelease('1.0', clock.now());
  server = await startServerOn(release.databaseUrl, {
    mediaStore: release.mediaStore,
    recognizer: undefined,
    clock,
  });
});

afterAll(async () => {
  await server.close();
  await release.remove();
});

describe('after migrating the data of release 1.0', () => {
  test.each(stored.users)(
    '$account.email stays signed in with the same plan and scan count',
    async owner => {
      expect(await createClient(owner).getAccount()).toMatchObject(
        owner.account,
      );
    },
  );

  test.each(stored.users)(
    '$account.email keeps the collections',
    async owner => {
      expect(await createClient(owner).listCollections()).toMatchObject(
        owner.collections.map(collection => omit(collection, ['totalCents'])),
      );
    },
  );

  test.each(stored.users)('$account.email lists every poster', async owner => {
    const page = await createClient(owner).requestOk<PosterPage>(
      'GET',
      '/posters',
    );

    expect(page.posters.map(poster => poster.id)).toEqual(
      owner.posters.map(poster => poster.id).sort(),
    );
  });

  test.each(posterCases)(
    '$poster.title ($poster.edition, $poster.sizeLabel) keeps its record',
    async ({ owner, poster }) => {
      const migrated = await createClient(owner).getPoster(poster.id);

      expect(posterSchema.parse(migrated)).toMatchObject(
        pick(poster, RECORD_FIELDS),
      );
    },
  );

  test.each(posterCases)(
    '$poster.title ($poster.edition, $poster.sizeLabel) has a selected printing',
    async ({ owner, poster }) => {
      const { printings, printingId } = valuationSchema.parse(
        await createClient(owner).requestOk(
          'GET',
          `/posters/${poster.id}/valuation`,
        ),
      );

      expect(printings.map(printing => printing.id)).toContain(printingId);
    },
  );

  test.each(scanCases)(
    'a scan that is $scan.status ($scan.errorCode) keeps its result',
    async ({ owner, scan }) => {
      const migrated = await createClient(owner).getScan(scan.id);

      expect(scanSchema.parse(migrated)).toMatchObject({
        ...pick(scan, [
          'status',
          'errorCode',
          'retriesLeft',
          'imageKey',
          'chosenIndex',
          'isPrintingConfirmed',
          'conditionGrade',
          'gradeSource',
        ]),
        identity: scan.identity && pick(scan.identity, ['title', 'kind']),
        candidates: scan.candidates.map(candidate =>
          pick(candidate, ['workId', 'title', 'confidence']),
        ),
      });
    },
  );

  test.each(scanCases.filter(({ scan }) => scan.isPrintingConfirmed))(
    'a scan keeps its chosen printing ($scan.identity.edition, $scan.identity.sizeLabel)',
    async ({ owner, scan }) => {
      const migrated = await createClient(owner).getScan(scan.id);

      expect(migrated.identity).toMatchObject(
        pick(scan.identity, ['year', 'edition', 'sizeLabel']),
      );
    },
  );

  test('a lot that was stored at $0 is a sale of no work', async () => {
    const sales = await Sale.findAll({ where: { soldPriceCents: 0 } });

    expect(new Set(sales.map(sale => sale.workId))).toEqual(new Set([null]));
  });

  test.each([
    ['100004', { doubt: 'unverified_original', isUnvouched: true }],
    ['100016', { isSigned: true }],
    ['100025', { workId: null }],
  ])(
    'the stored listing %s is read again as %j',
    async (sourceItemId, expected) => {
      expect(
        await Sale.findOne({ where: { sourceItemId }, raw: true }),
      ).toMatchObject(expected);
    },
  );

  test('a lot that three sources reported counts once', async () => {
    const sales = await Sale.findAll({ where: { sourceItemId: '86123' } });

    expect(sales.filter(sale => sale.printingId)).toHaveLength(1);
  });

  test('every photo and thumbnail is served unchanged', expectStoredImages);

  test('the CSV export holds every title', async () => {
    const csv = await createClient(collector).requestOk<Buffer>(
      'GET',
      '/exports/posters.csv',
    );

    for (const { title } of collector.posters) {
      expect(csv.toString()).toContain(title);
    }
  });

  test('an edit that 1.0 applied can be repeated without a conflict', async () => {
    const { posterId, edit, updatedAt } = stored.appliedEdit;

    const poster = await createClient(collector).requestOk<Poster>(
      'PATCH',
      `/posters/${posterId}`,
      edit,
    );

    expect(poster.updatedAt).toBe(updatedAt);
  });

  test('an edit that a phone queued under 1.0 is applied', async () => {
    const edited = await createClient(buyer).editPoster(buyer.posters[0], {
      notes: 'Written offline',
    });

    expect(edited.notes).toBe('Written offline');
  });

  test.each(
    scanCases.filter(
      ({ scan }) => scan.status === 'identified' && scan.identity,
    ),
  )(
    'the open scan of $scan.identity.title can be saved',
    async ({ owner, scan }) => {
      const poster = await createClient(owner).saveScan(scan.id);

      expect(poster.title).toBe(scan.identity.title);
    },
  );
});

describe('after the first nightly valuation', () => {
  beforeAll(() => runNightlyValuation(clock.now()));

  test.each(stablePosters)(
    '$title ($edition) keeps its value',
    async poster => {
      const { estimate } = await createClient(collector).getPoster(poster.id);

      expect(estimate).toMatchObject(omit(poster.estimate, ['computedAt']));
    },
  );

  test.each(stablePosters)(
    '$title ($edition) keeps its trend',
    async poster => {
      const { points, percentChange } = await createClient(
        collector,
      ).requestOk<Trend>('GET', `/posters/${poster.id}/trend?window=90`);

      expect({ pointCount: points.length, percentChange }).toEqual(
        collector.trends[poster.id],
      );
    },
  );
});

describe('after a worker starts', () => {
  let recognizer: Awaited<ReturnType<typeof createRecognizer>>;
  let worker: TestServer;

  beforeAll(async () => {
    recognizer = await createRecognizer({ threadCount: 1 });
    worker = await startServerOn(release.databaseUrl, {
      mediaStore: release.mediaStore,
      isApiEnabled: false,
      recognizer,
      clock,
    });
  }, 90_000);

  afterAll(async () => {
    await worker.close();
    await recognizer.close();
  });

  test('the queued scan matches the reference features that 1.0 stored', async () => {
    const queued = collector.scans.find(scan => scan.status === 'identifying');

    const scan = await createClient(collector).waitForScan(queued.id);

    expect(scan.candidates[0]).toMatchObject({
      title: 'The Saucers of Planet Vesper',
      evidence: { isArtworkMatch: true },
    });
  });

  test('the clean-up job keeps every photo in use', async () => {
    await waitUntil(async () =>
      (await getJobStates('clean-up')).every(state => state === 'completed'),
    );

    await expectStoredImages();
  });

  test('the clean-up job measures the photos for the storage quota', async () => {
    await waitUntil(
      async () => (await Image.count({ where: { byteCount: null } })) === 0,
    );

    expect(await Image.min('byteCount')).toBeGreaterThan(0);
  });
});
