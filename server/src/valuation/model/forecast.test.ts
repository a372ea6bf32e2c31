import { range } from 'es-toolkit';
import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../../test/valuation/fixtures';

const C6 = { grade: 'C6' };

function getFairDollars(sales, copyFields = {}) {
  return (
    getValuation({ sales }, { ...C6, ...copyFields }).estimate.fairCents / 100
  );
}

function expectWithinRatio(value, expected, ratio) {
  expect(value).toBeGreaterThan(expected / ratio);
  expect(value).toBeLessThan(expected * ratio);
}

describe('with too few sales to fit a model', () => {
  test('one sale moves the guide price most of the way, and a second further', () => {
    const [fromOne, fromTwo] = [[300], [300, 300]].map(prices =>
      getFairDollars(createSales(prices, C6), { guideDollars: 100 }),
    );
    expect([200, fromOne, fromTwo, 300]).toEqual(
      [200, fromOne, fromTwo, 300].toSorted((a, b) => a - b),
    );
  });

  test('one high sale outweighs a typical price', () => {
    expectWithinRatio(getFairDollars([createSale(5_000, C6)]), 5_000, 1.25);
  });

  test('one sale values an undated poster', () => {
    const undated = { ...C6, year: null };
    expectWithinRatio(
      getFairDollars([createSale(900, undated)], undated),
      900,
      1.02,
    );
  });

  test("an insert's sale lifts the one sheet", () => {
    const sales = [createSale(550, { ...C6, sizeLabel: 'Insert' })];
    expectWithinRatio(getFairDollars(sales), 1_000, 1.6);
  });

  test("a re-release's sales lift its original above them", () => {
    const sales = createSales([500, 500, 500], {
      ...C6,
      edition: 'Re-release',
      year: 1981,
    });
    expect(getFairDollars(sales)).toBeGreaterThan(500);
  });

  test("foreign variants do not outvote the one sheet's sales for an insert", () => {
    const insert = { sizeLabel: 'Insert' };
    const sales = createSales([2_900, 2_900]);
    const foreignSales = ['Egyptian', 'Indian', 'Spanish'].map(edition =>
      createSale(100, { edition }),
    );
    expect(getFairDollars([...sales, ...foreignSales], insert)).toBe(
      getFairDollars(sales, insert),
    );
  });

  test("a cheap re-release's sale does not sink a famous original", () => {
    const sales = [createSale(10, { edition: 'Re-release', year: 2005 })];
    expect(getFairDollars(sales, { guideDollars: 50_000 })).toBeGreaterThan(
      20_000,
    );
  });
});

describe('a guide is judged by the sales of other works', () => {
  const getTrueDollars = index => 20 * 1.1 ** index;
  const createGuidedSales = getGuideDollars =>
    range(50).map(index =>
      createSale(getTrueDollars(index), {
        ...C6,
        title: `Film${index}`,
        guideDollars: getGuideDollars(index),
      }),
    );

  test('one that is three times too high is corrected', () => {
    const sales = createGuidedSales(index => 3 * getTrueDollars(index));
    expectWithinRatio(getFairDollars(sales, { guideDollars: 900 }), 300, 1.1);
  });

  test('a shuffled one is ignored', () => {
    const sales = createGuidedSales(index => getTrueDollars((index * 19) % 50));
    expectWithinRatio(
      getFairDollars(sales, { guideDollars: 1_500 }),
      getFairDollars(sales, { guideDollars: 30 }),
      2,
    );
  });

  test('an estimate that they moved has the source "sales"', () => {
    const sales = createGuidedSales(getTrueDollars);
    expect(getValuation({ sales }, { guideDollars: 900 }).estimate.source).toBe(
      'sales',
    );
  });
});

test("one kind's market index does not move another kind's old sales", () => {
  const art = { kind: 'art' };
  const films = [
    ...createTrainingSales(200),
    ...createSales([500, 500], { daysAgo: 3_000 }),
  ];
  const risingArt = [
    ...createTrainingSales(100, { ...art, daysAgo: 3_000 }),
    ...createTrainingSales(900, { ...art, daysAgo: 30 }),
  ];
  expect(getFairDollars([...films, ...risingArt])).toBe(getFairDollars(films));
});

test.each([
  ['originals, for a reproduction', {}, { edition: 'Reproduction' }],
  ['reproductions, for an original', { edition: 'Reproduction' }, {}],
  ['another kind', { kind: 'art' }, {}],
  [
    'another kind with guide prices',
    { kind: 'art', guideDollars: 10 },
    { guideDollars: 80 },
  ],
  ['another era', {}, { year: 2020 }],
  [
    'one unrelated artist',
    { kind: 'art', credits: ['Mara Voss'] },
    { kind: 'art' },
  ],
  ['other undated works', { year: null }, { year: null }],
  ['lots', { isLot: true }, {}],
  ['other countries', { isUsSale: false }, {}],
  ['unverified listings', { doubt: 'unverified_original' }, {}],
])('the prior is not moved by sales of %s', (_name, saleFields, copyFields) => {
  const sales = createTrainingSales(9_000, saleFields);
  expect(getValuation({ sales }, copyFields).estimate).toEqual(
    getValuation({}, copyFields).estimate,
  );
});
