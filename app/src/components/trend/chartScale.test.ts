import { computeTicks, createChartScale } from './chartScale';

test.each([
  [105000, 148000, [100000, 125000, 150000]],
  [25000, 25000, [25000, 25100, 25200]],
  [1450, 2210, [1400, 1900, 2400]],
])(
  'the ticks for %i to %i cents enclose the range in whole dollars',
  (minCents, maxCents, expected) => {
    expect(computeTicks(minCents, maxCents)).toEqual(expected);
  },
);

test('sales of one day and price get a dot each', () => {
  const points = ['2024-03-01', '2024-03-31'].map(date => ({
    date,
    fairCents: 100_00,
  }));
  const sales = Array(3).fill({ soldAt: '2024-03-20', adjustedCents: 120_00 });
  const { saleDots } = createChartScale(points, sales, 300, 140);
  expect(new Set(saleDots.map(({ x }) => x)).size).toBe(3);
});
