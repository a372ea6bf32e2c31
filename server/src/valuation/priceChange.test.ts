import { encodePoints } from './pointRuns';
import {
  findMarketSpan,
  selectMarketRuns,
  sumDailyValues,
  toPriceChange,
} from './priceChange';

/** Each point is [day, fairCents, method, cumulativeSaleCount]. */
function createSpan(points, oldestDay = 0) {
  const runs = encodePoints(
    points.map(
      ([day, fairCents, method = 'comps', cumulativeSaleCount = 3]) => ({
        day,
        fairCents,
        method,
        cumulativeSaleCount,
      }),
    ),
  );
  return findMarketSpan(selectMarketRuns(runs), oldestDay);
}

test('compares the latest point with the earliest, over their real span', () => {
  const span = createSpan([
    [10, 200],
    [15, 900],
    [22, 225, 'comps', 5],
  ]);
  expect(toPriceChange(span)).toEqual({
    percentChange: 12.5,
    changeCents: 25,
    spanDays: 12,
    saleCount: 2,
  });
});

test('needs two points within the window', () => {
  expect(
    createSpan(
      [
        [1, 200],
        [2, 200],
      ],
      2,
    ),
  ).toBeNull();
});

test('skips earlier points from the model', () => {
  const span = createSpan([
    [1, 50, 'model'],
    [2, 200],
    [3, 100],
  ]);
  expect(toPriceChange(span).percentChange).toBe(-50);
});

test('gives no change while the model values the poster', () => {
  expect(
    createSpan([
      [1, 100],
      [2, 200],
      [3, 300, 'model'],
    ]),
  ).toBeNull();
});

test('gives no percentage from a value of zero', () => {
  expect(
    toPriceChange(
      createSpan([
        [1, 0],
        [2, 100],
      ]),
    ).percentChange,
  ).toBeNull();
});

test('a history that starts late or has a gap does not move the sum', () => {
  const spans = [
    createSpan([
      [1, 100],
      [2, 110],
      [3, 5, 'model'],
      [4, 110],
    ]),
    createSpan([
      [3, 1000],
      [4, 1001],
    ]),
  ];
  expect(sumDailyValues(spans).map(value => value.fairCents)).toEqual([
    1100, 1110, 1110, 1111,
  ]);
});
