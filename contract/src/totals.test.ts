import { computeTotals } from './totals';

const UNSOLD = { ownValueCents: null, soldDate: null, soldPriceCents: null };
const POSTERS = [
  {
    currentValueCents: 12000,
    purchasePriceCents: 5000,
    estimate: { method: 'comps' },
  },
  {
    currentValueCents: 8000,
    purchasePriceCents: null,
    estimate: { method: 'model' },
  },
  {
    currentValueCents: 1000,
    purchasePriceCents: 0,
    estimate: { method: 'comps', isSample: true },
  },
  { currentValueCents: null, purchasePriceCents: 3000, estimate: null },
].map(poster => ({ ...UNSOLD, ...poster }));
const totals = computeTotals(POSTERS);

test('the total counts an unvalued poster as zero', () => {
  expect(totals).toMatchObject({
    totalCents: 21000,
    unvaluedCount: 1,
    modelEstimateCount: 1,
  });
});

test('the cost covers every price', () => {
  expect(totals).toMatchObject({ costCents: 8000, purchaseCount: 3 });
});

test('the gain covers only posters with both a value and a price', () => {
  expect(totals).toMatchObject({ gainCents: 8000, gainCount: 2 });
});

test('one sample estimate marks the totals as sample data', () => {
  expect(totals.isSample).toBe(true);
});

test('the totals say how much rests on guide or typical prices', () => {
  const posters = ['guide', 'typical', 'sales'].map(source => ({
    currentValueCents: 8000,
    estimate: { method: 'model', source },
  }));
  expect(
    computeTotals(posters.map(poster => ({ ...UNSOLD, ...poster }))),
  ).toMatchObject({
    opinionCents: 16000,
    opinionCount: 2,
  });
});

test('the totals say how much rests on unconfirmed printings', () => {
  const posters = [
    { currentValueCents: 8000, isPrintingConfirmed: false },
    { currentValueCents: 500, isPrintingConfirmed: true },
    { currentValueCents: null, isPrintingConfirmed: false },
  ];
  expect(
    computeTotals(posters.map(poster => ({ ...UNSOLD, ...poster }))),
  ).toMatchObject({
    unconfirmedCents: 8000,
    unconfirmedCount: 1,
  });
});

test('a sold poster changes no total', () => {
  const sold = { ...POSTERS[0], soldDate: '2026-05-04', soldPriceCents: 15000 };
  expect(computeTotals([...POSTERS, sold])).toEqual(totals);
});

test("an owner's own value changes only the insured total", () => {
  expect(
    computeTotals([{ ...POSTERS[0], ownValueCents: 20000 }, POSTERS[1]]),
  ).toMatchObject({ totalCents: 20000, insuredCents: 28000 });
});
