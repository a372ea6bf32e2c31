import { computePriceChange, NO_PRICE_CHANGE } from './priceChange';

function createPoint(
  day,
  fairCents,
  method = 'comps',
  cumulativeSaleCount = 3,
) {
  return {
    day,
    lowCents: fairCents,
    fairCents,
    highCents: fairCents,
    method,
    cumulativeSaleCount,
  };
}

test('compares the latest point with the earliest, over their real span', () => {
  const points = [
    createPoint(10, 200),
    createPoint(15, 900),
    createPoint(22, 225, 'comps', 5),
  ];
  expect(computePriceChange(points)).toEqual({
    percentChange: 12.5,
    changeCents: 25,
    spanDays: 12,
    saleCount: 2,
  });
});

test('needs two points', () => {
  expect(computePriceChange([createPoint(1, 200)])).toEqual(NO_PRICE_CHANGE);
});

test('skips earlier points from the model', () => {
  const points = [
    createPoint(1, 50, 'model'),
    createPoint(2, 200),
    createPoint(3, 100),
  ];
  expect(computePriceChange(points).percentChange).toBe(-50);
});

test('gives no change while the model values the poster', () => {
  const points = [
    createPoint(1, 100),
    createPoint(2, 200),
    createPoint(3, 300, 'model'),
  ];
  expect(computePriceChange(points)).toEqual(NO_PRICE_CHANGE);
});

test('gives no percentage from a value of zero', () => {
  expect(
    computePriceChange([createPoint(1, 0), createPoint(2, 100)]).percentChange,
  ).toBeNull();
});
