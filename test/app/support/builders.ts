// Invented records. Each builder takes the fields that a test cares about.
import { randomUUID } from 'node:crypto';
import {
  accountSchema,
  candidateSchema,
  collectionSchema,
  estimateSchema,
  posterSchema,
  saleSchema,
  scanSchema,
  trendRankingSchema,
  trendSchema,
  valuationSchema,
  valuedWorkSchema,
  wantedPosterSchema,
} from '@foldline/contract';
import { completeRecord, CREATED_AT } from './completeRecord';

const USER_ID = randomUUID();
const IDENTITY = { title: 'Harbor of Glass', kind: 'movie', year: 1975 };

export function createAccount(fields = {}) {
  return completeRecord(accountSchema, {
    id: USER_ID,
    email: 'ada@example.com',
    plan: 'free',
    scanMonth: '2999-01',
    scansResetAt: '2999-02-01T00:00:00.000Z',
    entitlement: { productId: null, status: 'none', expiresAt: null },
    ...fields,
  });
}

export function createCollection(fields = {}) {
  return completeRecord(collectionSchema, { name: 'Film Noir', ...fields });
}

export const UNSORTED = createCollection({
  name: 'Unsorted',
  isUnsorted: true,
});

/** $250, from $175 to $325, on four comps. */
export function createEstimate(fields = {}) {
  return completeRecord(estimateSchema, {
    lowCents: 175_00,
    fairCents: 250_00,
    highCents: 325_00,
    compCount: 4,
    method: 'comps',
    source: 'sales',
    ...fields,
  });
}

/** Unvalued and in Unsorted. An `estimate` also sets the current value. */
export function createPoster(fields = {}) {
  const imageKey = randomUUID();
  return completeRecord(posterSchema, {
    ...IDENTITY,
    userId: USER_ID,
    collectionId: UNSORTED.id,
    imageKey,
    displayImageKey: imageKey,
    conditionGrade: 'C8',
    purchaseCurrency: 'USD',
    currentValueCents: fields.estimate?.fairCents ?? null,
    valueUpdatedAt: fields.estimate ? CREATED_AT : null,
    ...fields,
  });
}

export function createSale(fields = {}) {
  return completeRecord(saleSchema, {
    id: randomUUID(),
    source: 'Lantern Row Auctions',
    title: IDENTITY.title,
    soldAt: '2024-03-01',
    soldPriceCents: 250_00,
    adjustedCents: 250_00,
    grade: 'C8',
    ...fields,
  });
}

export function createPrinting(fields = {}) {
  return completeRecord(valuationSchema.shape.printings.element, {
    id: randomUUID(),
    type: 'original',
    label: 'Original',
    year: IDENTITY.year,
    estimate: createEstimate(),
    ...fields,
  });
}

/** The first of `printings` is the valued one. */
export function createValuation({
  printings = [
    createPrinting(),
    createPrinting({
      type: 'reproduction',
      label: 'Reproduction',
      estimate: null,
    }),
  ],
  ...fields
} = {}) {
  return completeRecord(valuationSchema, {
    estimate: printings[0].estimate,
    conditionGrade: 'C8',
    compCount: 4,
    comps: Array.from({ length: 4 }, () => createSale()),
    printings,
    printingId: printings[0].id,
    ...fields,
  });
}

export function createCandidate(fields = {}) {
  return completeRecord(candidateSchema, {
    ...IDENTITY,
    workId: randomUUID(),
    confidence: 0.94,
    evidence: completeRecord(candidateSchema.shape.evidence, {
      isArtworkMatch: true,
    }),
    ...fields,
  });
}

/** Identified and valued. */
export function createScan(fields = {}) {
  const imageKey = randomUUID();
  return completeRecord(scanSchema, {
    userId: USER_ID,
    imageKey,
    displayImageKey: imageKey,
    status: 'identified',
    retriesLeft: 3,
    identity: completeRecord(scanSchema.shape.identity.unwrap(), IDENTITY),
    candidates: [createCandidate()],
    chosenIndex: 0,
    isMatchUncertain: false,
    rarity: 'common',
    conditionGrade: 'C8',
    estimate: createEstimate(),
    valuation: createValuation(),
    ...fields,
  });
}

export function createWork(fields = {}) {
  return completeRecord(valuedWorkSchema, {
    ...IDENTITY,
    estimate: createEstimate(),
    ...fields,
  });
}

export function createWantedPoster(fields = {}) {
  return completeRecord(wantedPosterSchema, {
    work: createWork(),
    printingId: randomUUID(),
    estimate: createEstimate(),
    ...fields,
  });
}

const PRICE_CHANGE = {
  percentChange: 25,
  changeCents: 50_00,
  spanDays: 30,
  saleCount: 2,
};

/** A rise from $200 to $250 in 30 days. */
export function createTrend(fields = {}) {
  return completeRecord(trendSchema, {
    ...PRICE_CHANGE,
    points: [
      { ...createEstimate({ fairCents: 200_00 }), date: '2024-02-22' },
      { ...createEstimate(), date: '2024-03-23' },
    ],
    ...fields,
  });
}

/** One row for each of `posters`, with the change of `createTrend`. */
export function createTrendRanking(posters) {
  const { total, rows } = trendRankingSchema.shape;
  return completeRecord(trendRankingSchema, {
    total: completeRecord(total, {
      ...PRICE_CHANGE,
      startCents: posters.length * 200_00,
      changeCents: posters.length * 50_00,
      posterCount: posters.length,
    }),
    points: createTrend().points.map(({ date, fairCents }) => ({
      date,
      fairCents: posters.length * fairCents,
    })),
    rows: posters.map(poster =>
      completeRecord(rows.element, {
        ...poster,
        ...PRICE_CHANGE,
        posterId: poster.id,
        fairCents: 250_00,
        sparklineCents: [200_00, 250_00],
      }),
    ),
  });
}
