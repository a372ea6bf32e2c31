import {
  createSale,
  createSales,
  getValuation,
} from '../../../test/valuation/fixtures';

test.each([
  ['sold today', { daysAgo: 0 }],
  ['sold 365 days ago', { daysAgo: 365 }],
  ['with the title in another spelling', { title: 'HARBOR OF GLASS, THE' }],
  ['with the edition "Original"', { edition: 'Original' }],
  ['with no size', {}],
  ['with the size in inches', { sizeLabel: '27" x 41"' }],
])('uses a sale %s', (_name, fields) => {
  const valuation = getValuation({ sales: [createSale(100, fields)] });
  expect(valuation).toMatchObject({ compCount: 1, exclusions: [] });
});

test.each([
  ['too_old', { daysAgo: 366 }],
  ['not_us', { isUsSale: false }],
  ['lot', { isLot: true }],
  ['signed', { isAutographed: true }],
  ['reproduction', { edition: 'Reprint' }],
  ['other_printing', { edition: 'Teaser' }],
  ['other_size', { sizeLabel: 'Insert' }],
  ['duplicate', { doubt: 'duplicate', isLot: true }],
  ['unknown_size', { doubt: 'unknown_size' }],
  ['unverified_original', { doubt: 'unverified_original' }],
])('excludes as %s a sale with %j', (reason, fields) => {
  const valuation = getValuation({ sales: [createSale(100, fields)] });
  expect(valuation).toMatchObject({
    compCount: 0,
    exclusions: [{ reason, count: 1 }],
  });
});

test('ignores a sale dated after today', () => {
  const valuation = getValuation({ sales: [createSale(100, { daysAgo: -1 })] });
  expect(valuation).toMatchObject({ compCount: 0, exclusions: [] });
});

test('matches reproductions whatever their year', () => {
  const sales = [1975, 1990, 2005].map(year =>
    createSale(20, { year, edition: 'Reproduction' }),
  );
  expect(getValuation({ sales }, { edition: 'Reproduction' }).compCount).toBe(
    3,
  );
});

describe('an autographed copy', () => {
  const AUTOGRAPHED = { isAutographed: true };
  const unsignedSales = createSales([100, 200, 300]);

  test('is valued from three autographed comps', () => {
    const sales = [
      ...unsignedSales,
      ...createSales([800, 900, 950], AUTOGRAPHED),
    ];
    expect(getValuation({ sales }, AUTOGRAPHED)).toMatchObject({
      estimate: { fairCents: 900_00 },
      isUnsignedValue: false,
    });
  });

  test('with fewer takes the unsigned value and says so', () => {
    const sales = [...unsignedSales, createSale(900, AUTOGRAPHED)];
    expect(getValuation({ sales }, AUTOGRAPHED)).toMatchObject({
      estimate: { fairCents: 200_00 },
      isUnsignedValue: true,
    });
  });
});

test('lists as older sales only those excluded for their age, newest first', () => {
  const [oldest, old] = [800, 400].map(daysAgo => createSale(100, { daysAgo }));
  const sales = [
    oldest,
    old,
    createSale(100, { daysAgo: 500, isLot: true }),
    createSale(100),
  ];
  const { olderSales } = getValuation({ sales }).saleLists;
  expect(olderSales.map(({ sale }) => sale)).toEqual([old, oldest]);
});

test('values from every comp although it lists only 100', () => {
  const sales = [
    ...createSales(Array(100).fill(10)),
    ...createSales(Array(101).fill(30), { daysAgo: 200 }),
  ];
  const { estimate, saleLists } = getValuation({ sales });
  expect(estimate).toMatchObject({ compCount: 201, fairCents: 30_00 });
  expect(saleLists.comps).toHaveLength(100);
});
