import fc from 'fast-check';
import { decodePoints, encodePoints } from './pointRuns';

const VALUE = {
  lowCents: 100,
  fairCents: 200,
  highCents: 300,
  method: 'comps',
  cumulativeSaleCount: 3,
};

function createPoints(...days) {
  return days.map(day => ({ day, ...VALUE }));
}

test('stores equal points of consecutive days as one run', () => {
  expect(encodePoints(createPoints(1, 2, 3, 5))).toEqual([
    { firstDay: 1, lastDay: 3, ...VALUE },
    { firstDay: 5, lastDay: 5, ...VALUE },
  ]);
});

test('decodes only the days from oldestDay on', () => {
  const runs = encodePoints(createPoints(1, 3, 4, 5));
  expect(decodePoints(runs, 4)).toEqual(createPoints(4, 5));
});

test('a round trip keeps every point and gap', () => {
  const changeOrGap = fc.constantFrom(
    null,
    {},
    { lowCents: 101 },
    { fairCents: 201 },
    { highCents: 301 },
    { method: 'model' },
    { cumulativeSaleCount: 4 },
  );
  fc.assert(
    fc.property(fc.array(changeOrGap), changes => {
      const points = changes.flatMap((change, day) =>
        change ? { day, ...VALUE, ...change } : [],
      );
      expect(decodePoints(encodePoints(points), 0)).toEqual(points);
    }),
    { seed: 1 },
  );
});
