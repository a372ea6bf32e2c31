import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../test/valuation/fixtures';

const SAMPLE = { isSample: true };

test('marks an estimate from sample comps', () => {
  const sales = createSales([100, 200, 300], SAMPLE);
  expect(getValuation({ sales }).estimate).toMatchObject({
    method: 'comps',
    isSample: true,
  });
});

test('marks an estimate from a model fitted on samples', () => {
  const sales = [createSale(50, SAMPLE), ...createTrainingSales(200, SAMPLE)];
  expect(getValuation({ sales }).estimate).toMatchObject({
    method: 'model',
    isSample: true,
  });
});

test('does not price a work from the samples of other works', () => {
  const sales = createTrainingSales(200, SAMPLE);
  expect(getValuation({ sales }).estimate).toEqual(getValuation({}).estimate);
});

test('ignores the samples of a work that has a real sale', () => {
  const sales = [createSale(50), ...createSales([100, 200, 300], SAMPLE)];
  expect(getValuation({ sales })).toMatchObject({
    compCount: 1,
    estimate: { isSample: false },
  });
});

test('does not apply the sample model to a real sale', () => {
  const sales = [createSale(50), ...createTrainingSales(200, SAMPLE)];
  expect(getValuation({ sales }).estimate).toEqual(
    getValuation({ sales: sales.slice(0, 1) }).estimate,
  );
});

test('gives the same real estimate with and without samples of other titles', () => {
  const sales = createTrainingSales(200);
  const mixedSales = [...sales, ...createTrainingSales(9_000, SAMPLE)];
  const { estimate } = getValuation({ sales: mixedSales });
  expect(estimate).toEqual({
    ...getValuation({ sales }).estimate,
    isSample: false,
  });
});

test('does not mark a typical price as sample data', () => {
  const sales = createSales([100, 200, 300], SAMPLE);
  expect(
    getValuation({ sales }, { edition: 'Reproduction' }).estimate,
  ).toMatchObject({ source: 'typical', isSample: false });
});

test("lists as left out the samples that a user's own sale displaces", () => {
  const sales = [
    createSale(50, { isOwn: true }),
    ...createSales([100, 200, 300], SAMPLE),
  ];
  expect(getValuation({ sales })).toMatchObject({
    estimate: { compCount: 1, isSample: false },
    exclusions: [{ reason: 'sample', count: 3 }],
  });
});
