import { GRADES } from '@foldline/contract';
import fc from 'fast-check';
import {
  createCopyAndMarket,
  createSale,
  createTrainingSales,
  getValuation,
  TODAY,
} from '../../../test/valuation/fixtures';
import { computeHistoryUpdate, HISTORY_DAYS } from './history';
import { fitPriceModels } from './model/fitModels';

fc.configureGlobal({ seed: 1975, numRuns: 100 });

const trainingSales = createTrainingSales(200);
const models = fitPriceModels(trainingSales);

const gradeArbitrary = fc.constantFrom(...GRADES);
const saleArbitrary = fc
  .record({
    cents: fc.integer({ min: 0, max: 10_000_000_00 }),
    daysAgo: fc.integer({ min: 0, max: 500 }),
    grade: fc.option(gradeArbitrary),
    edition: fc.constantFrom(null, null, null, 'Teaser', 'Reproduction'),
  })
  .map(({ cents, ...fields }) => createSale(cents / 100, fields));
const salesArbitrary = fc.array(saleArbitrary, { maxLength: 14, size: 'max' });

function getUpdate(marketFields, state, copyFields = {}) {
  const { copy, market } = createCopyAndMarket(
    { models, ...marketFields },
    copyFields,
  );
  return computeHistoryUpdate(copy, market, state);
}

test('low ≤ fair ≤ high, in whole cents', () => {
  fc.assert(
    fc.property(salesArbitrary, gradeArbitrary, (sales, grade) => {
      const { lowCents, fairCents, highCents } = getValuation(
        { sales, models },
        { grade },
      ).estimate;
      const range = [0, lowCents, fairCents, highCents];
      expect(range.filter(Number.isSafeInteger).sort((a, b) => a - b)).toEqual(
        range,
      );
    }),
  );
});

test('the order of import changes neither the fit nor the estimate', () => {
  const ordersArbitrary = salesArbitrary.chain(ownSales => {
    const sales = [...ownSales, ...trainingSales];
    return fc.tuple(
      fc.constant(sales),
      fc.shuffledSubarray(sales, { minLength: sales.length }),
    );
  });
  fc.assert(
    fc.property(ordersArbitrary, ([sales, shuffled]) => {
      const reimported = shuffled.map((sale, id) => ({ ...sale, id }));
      expect(getValuation({ sales: reimported }).estimate).toEqual(
        getValuation({ sales }).estimate,
      );
    }),
    { numRuns: 25 },
  );
});

test('a better grade never lowers the value', () => {
  fc.assert(
    fc.property(salesArbitrary, sales => {
      const values = getValuation({ sales, models }).gradeValues.map(
        value => value.fairCents,
      );
      expect(values).toHaveLength(GRADES.length);
      expect(values).toEqual(values.toSorted((a, b) => b - a));
    }),
  );
});

test('the value listed for a grade is the value of a copy in that grade', () => {
  fc.assert(
    fc.property(salesArbitrary, gradeArbitrary, (sales, grade) => {
      const { fairCents } = getValuation({ sales, models }, { grade }).estimate;
      expect(getValuation({ sales, models }).gradeValues).toContainEqual({
        grade,
        fairCents,
      });
    }),
    { numRuns: 30 },
  );
});

test('a filled-in day with 3 comps equals what the nightly job would have stored', () => {
  const isFromComps = point => point.method === 'comps';
  fc.assert(
    fc.property(salesArbitrary, gradeArbitrary, (sales, grade) => {
      const nightlyPoints = [];
      let state = null;
      for (let today = TODAY - HISTORY_DAYS; today <= TODAY; today += 1) {
        const heldSales = sales.filter(sale => sale.soldDay <= today);
        const update = getUpdate({ sales: heldSales, today }, state, { grade });
        nightlyPoints.push(update.points.at(-1));
        state = update.state;
      }

      const { points } = getUpdate({ sales }, null, { grade });
      expect(points.filter(isFromComps)).toEqual(
        nightlyPoints.filter(isFromComps),
      );
    }),
    { numRuns: 25 },
  );
});

test('updating a history after an import gives the same points as a new save', () => {
  const indexByDay = points => new Map(points.map(point => [point.day, point]));
  fc.assert(
    fc.property(salesArbitrary, salesArbitrary, (heldSales, addedSales) => {
      const sales = [...heldSales, ...addedSales];
      const stored = getUpdate({ sales: heldSales }, null);
      const updatedPoints = [
        ...stored.points,
        ...getUpdate({ sales }, stored.state).points,
      ];
      expect(indexByDay(updatedPoints)).toEqual(
        indexByDay(getUpdate({ sales }, null).points),
      );
    }),
    { numRuns: 50 },
  );
});
