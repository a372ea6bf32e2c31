import {
  createCopyAndMarket,
  createSale,
  createSales,
  createTrainingSales,
  TODAY,
} from '../../../test/valuation/fixtures';
import { computeHistoryUpdate } from './history';

function getUpdate(marketFields, state = null) {
  const { copy, market } = createCopyAndMarket(marketFields);
  return computeHistoryUpdate(copy, market, state);
}

function getDaysAgo(update) {
  return update.points.map(point => TODAY - point.day);
}

const OLD_COMPS = createSales([100, 200, 300], { daysAgo: 120 });

test('fills in today and the 90 days before it', () => {
  expect(getUpdate({ sales: OLD_COMPS }).points).toHaveLength(91);
});

test('starts on the day of the third comp', () => {
  const sales = [60, 30, 2].map(daysAgo => createSale(100, { daysAgo }));
  expect(getDaysAgo(getUpdate({ sales }))).toEqual([2, 1, 0]);
});

test('fills in no day after the comps expire', () => {
  const sales = createSales([100, 200, 300], { daysAgo: 365 + 89 });
  expect(getDaysAgo(getUpdate({ sales }))).toEqual([90, 89, 0]);
});

test('does not fill in past days from the model', () => {
  const update = getUpdate({ sales: createTrainingSales(200) });
  expect(update.points).toMatchObject([{ day: TODAY, method: 'model' }]);
});

test.each([
  ['comps', OLD_COMPS],
  ['the model', createTrainingSales(200)],
])('adds the missed days of a poster valued by %s', (_name, sales) => {
  const { state } = getUpdate({ sales, today: TODAY - 3 });
  expect(getDaysAgo(getUpdate({ sales }, state))).toEqual([2, 1, 0]);
});

test('rebuilds from the date of an added sale', () => {
  const { state } = getUpdate({ sales: OLD_COMPS });
  const sales = [...OLD_COMPS, createSale(50, { daysAgo: 3 })];
  expect(getDaysAgo(getUpdate({ sales }, state))).toEqual([3, 2, 1, 0]);
});

describe('stale points', () => {
  const { state } = getUpdate({ sales: OLD_COMPS, today: TODAY - 1 });

  test('are those from comps after a sale is removed', () => {
    expect(getUpdate({ sales: OLD_COMPS.slice(1) }, state).stalePoints).toBe(
      'comps',
    );
  });

  test('are all points once real sales replace the samples', () => {
    const sampleState = { ...state, isSample: true };
    expect(getUpdate({ sales: OLD_COMPS }, sampleState).stalePoints).toBe(
      'all',
    );
  });
});
