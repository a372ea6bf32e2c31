import { mergeHistory } from './mergeHistory';

const TODAY = 100;
const VALUE = {
  lowCents: 100,
  fairCents: 200,
  highCents: 300,
  cumulativeSaleCount: 3,
};

function createRun(firstDay, lastDay, method = 'comps') {
  return { firstDay, lastDay, method, ...VALUE };
}

function createUpdate(stalePoints, days = [TODAY]) {
  const points = days.map(day => ({ day, method: 'comps', ...VALUE }));
  return { stalePoints, points, state: { lastDay: TODAY } };
}

test('a new day extends the history and expires its oldest day', () => {
  expect(mergeHistory([createRun(9, 99)], createUpdate('none'))).toEqual([
    createRun(10, 100),
  ]);
});

test('a point replaces the stored point of its day', () => {
  expect(
    mergeHistory(
      [createRun(50, 99, 'model')],
      createUpdate('none', [60, TODAY]),
    ),
  ).toEqual([
    createRun(50, 59, 'model'),
    createRun(60, 60),
    createRun(61, 99, 'model'),
    createRun(100, 100),
  ]);
});

test('stale comps points leave the model points in place', () => {
  const storedRuns = [createRun(50, 59, 'model'), createRun(60, 99)];
  expect(mergeHistory(storedRuns, createUpdate('comps'))).toEqual([
    createRun(50, 59, 'model'),
    createRun(100, 100),
  ]);
});

test('a rebuild of all points drops the model points too', () => {
  expect(
    mergeHistory([createRun(50, 99, 'model')], createUpdate('all')),
  ).toEqual([createRun(100, 100)]);
});

test("a poster that became unvalued loses today's point", () => {
  expect(
    mergeHistory([createRun(50, TODAY)], createUpdate('none', [])),
  ).toEqual([createRun(50, 99)]);
});
