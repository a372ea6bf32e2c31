import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../test/valuation/fixtures';

const UNVOUCHED = { isUnvouched: true };
const CHEAP_LISTINGS = createSales([9, 11, 13, 15], UNVOUCHED);

function countUnverified(sales, copyFields) {
  const { exclusions } = getValuation({ sales }, copyFields);
  return (
    exclusions.find(({ reason }) => reason === 'unverified_original')?.count ??
    0
  );
}

test('cheap listings are no comps although they outnumber the real ones', () => {
  const sales = [
    ...CHEAP_LISTINGS,
    ...createSales([2_400, 2_900, 3_400], UNVOUCHED),
  ];
  expect(getValuation({ sales })).toMatchObject({
    estimate: { compCount: 3, fairCents: 2_900_00 },
    exclusions: [{ reason: 'unverified_original', count: 4 }],
  });
});

test.each([
  ['the guide price', [], { guideDollars: 2_000 }],
  ["another format's sale", [createSale(900, { sizeLabel: 'Insert' })], {}],
])('%s is evidence against a cheap listing', (_name, sales, copyFields) => {
  expect(countUnverified([...CHEAP_LISTINGS, ...sales], copyFields)).toBe(4);
});

test("the work's own reproductions set what a reproduction costs", () => {
  const sales = [
    createSale(150, UNVOUCHED),
    createSale(90, { edition: 'Reproduction' }),
  ];
  expect(countUnverified(sales, { guideDollars: 5_000 })).toBe(1);
});

test.each([
  ['a vouched source', createSales([9, 11]), { guideDollars: 2_000 }],
  ['a cheap title', CHEAP_LISTINGS, { guideDollars: 20 }],
  [
    'a price unlike a reproduction',
    [createSale(150, UNVOUCHED)],
    { guideDollars: 5_000 },
  ],
  [
    'only a typical price against it',
    createSales([15], { ...UNVOUCHED, year: 1925 }),
    { year: 1925 },
  ],
  [
    'one outlier against it',
    [...CHEAP_LISTINGS, createSale(900)],
    { guideDollars: 20 },
  ],
  [
    'a lobby card beside dear one sheets',
    [
      createSale(35, { ...UNVOUCHED, sizeLabel: 'Lobby card' }),
      createSale(700),
    ],
    {},
  ],
])('a listing keeps its printing with %s', (_name, sales, copyFields) => {
  expect(countUnverified(sales, copyFields)).toBe(0);
});

test('unverified originals teach the model nothing', () => {
  const sales = createTrainingSales(15, { ...UNVOUCHED, guideDollars: 3_000 });
  expect(getValuation({ sales }, { guideDollars: 3_000 }).estimate.source).toBe(
    'guide',
  );
});
