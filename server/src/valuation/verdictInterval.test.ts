import { meanBy, range } from 'es-toolkit';
import { createRandom } from '../../../dev/samples/random';
import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../test/valuation/fixtures';
import { fitPriceModels } from './model/fitModels';

test.each([
  ['no sale', []],
  ['sales of other works', createTrainingSales(200)],
  [
    'sales of its reproduction',
    createSales([9, 9, 9], { edition: 'Reproduction' }),
  ],
])('an original has no interval from %s', (_name, sales) => {
  expect(getValuation({ sales }).verdictInterval).toBeNull();
});

test('three equal comps still give an interval of some width', () => {
  const { verdictInterval } = getValuation({
    sales: createSales([100, 100, 100]),
  });
  expect(verdictInterval.highCents / verdictInterval.lowCents).toBeGreaterThan(
    2,
  );
});

test('the interval contains the range of the comps', () => {
  const { estimate, verdictInterval } = getValuation({
    sales: createSales([400, 450, 42_500]),
  });
  expect(verdictInterval.highCents).toBeGreaterThanOrEqual(estimate.highCents);
});

describe('in a market with a wider spread than the default', () => {
  const random = createRandom('verdict');
  const drawDollars = () => 200 * Math.exp(random.getNumber(-1.2, 1.2));
  const drawSales = (count, fields = {}) =>
    range(count).map(index =>
      createSale(drawDollars(), { ...fields, daysAgo: 10 + 30 * index }),
    );
  const models = fitPriceModels(
    range(150).flatMap(index => drawSales(8, { title: `Film${index}` })),
  );

  test.each([1, 5])(
    '%d sales give an interval that holds about 80% of prices',
    saleCount => {
      const coverage = meanBy(range(100), () => {
        const { lowCents, highCents } = getValuation({
          sales: drawSales(saleCount),
          models,
        }).verdictInterval;
        const prices = range(30).map(() => drawDollars() * 100);
        return meanBy(prices, cents =>
          Number(cents >= lowCents && cents <= highCents),
        );
      });
      expect(coverage).toBeCloseTo(0.8, 1);
    },
  );
});
