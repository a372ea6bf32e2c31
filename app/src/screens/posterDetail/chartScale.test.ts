import { computeTicks } from './chartScale';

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
