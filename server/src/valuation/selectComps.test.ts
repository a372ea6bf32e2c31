import {
  createSale,
  createSales,
  createWork,
  getValuation,
} from '../../../test/valuation/fixtures';

const SUBJECT = { sizeLabel: 'One sheet', credits: ['Mara Voss'] };

test.each([
  ['sold today', { daysAgo: 0 }],
  ['sold 365 days ago', { daysAgo: 365 }],
  ['with the title in another spelling', { title: 'HARBOR OF GLASS, THE' }],
  ['with the edition "Original"', { edition: 'Original' }],
  ['with no size or artist', {}],
  ['with the size in inches', { sizeLabel: '27" x 41"' }],
  ['with the surname first', { credits: ['Voss, Mara'] }],
])('uses a sale %s', (_name, fields) => {
  const valuation = getValuation({ sales: [createSale(100, fields)] }, SUBJECT);
  expect(valuation).toMatchObject({ compCount: 1, exclusions: [] });
});

test.each([
  ['too_old', { daysAgo: 366 }],
  ['not_us', { isUsSale: false }],
  ['lot', { isLot: true }],
  ['signed', { item: { isSigned: true } }],
  ['reproduction', { edition: 'Reprint' }],
  ['other_printing', { edition: 'Teaser' }],
  ['other_printing', { year: 1976 }],
  ['other_printing', { year: null }],
  ['other_printing', { kind: 'music' }],
  ['other_size', { sizeLabel: 'Insert' }],
  ['other_artist', { credits: ['Ilya Brandt'] }],
  ['unverified_original', { item: { editionKey: null } }],
])('excludes as %s a sale with %j', (reason, fields) => {
  const valuation = getValuation({ sales: [createSale(100, fields)] }, SUBJECT);
  expect(valuation).toMatchObject({
    compCount: 0,
    exclusions: [{ reason, count: 1 }],
  });
});

test('ignores a sale dated after today', () => {
  const valuation = getValuation({ sales: [createSale(100, { daysAgo: -1 })] });
  expect(valuation).toMatchObject({ compCount: 0, exclusions: [] });
});

test('matches a missing year only to a missing year', () => {
  const undated = createSale(100, { year: null });
  const valuation = getValuation(
    { sales: [undated, createSale(200)] },
    { year: null },
  );
  expect(valuation.comps).toEqual([undated]);
});

test('matches reproductions whatever their year', () => {
  const sales = [1990, 2005, null].map(year =>
    createSale(20, { year, edition: 'Reproduction' }),
  );
  expect(getValuation({ sales }, { edition: 'Reproduction' }).compCount).toBe(
    3,
  );
});

test('keeps the reproductions of a film and of its remake apart', () => {
  const works = [createWork(), createWork({ year: 2005 })];
  const sales = [
    createSale(20, { edition: 'Reproduction', workId: works[1].id }),
  ];
  const valuation = getValuation(
    { works, sales },
    { edition: 'Reproduction', workId: works[0].id },
  );
  expect(valuation.compCount).toBe(0);
});

test('values a signed copy only from signed sales', () => {
  const signed = createSale(900, { item: { isSigned: true } });
  const valuation = getValuation(
    { sales: [signed, createSale(100)] },
    { edition: 'Signed' },
  );
  expect(valuation.comps).toEqual([signed]);
});

test('uses a sale of the same catalog film that credits the artist instead of the cast', () => {
  const work = createWork({ credits: ['Mara Voss'] });
  const sales = [
    createSale(100, { workId: work.id, credits: ['Ilya Brandt'] }),
  ];
  expect(getValuation({ works: [work], sales }, SUBJECT).compCount).toBe(1);
});

test('follows a year that was corrected to that of the remake', () => {
  const works = [createWork(), createWork({ year: 2005 })];
  const sales = [createSale(40, { year: 2005, workId: works[1].id })];
  expect(
    getValuation({ works, sales }, { year: 2005, workId: works[0].id })
      .compCount,
  ).toBe(1);
});

test('lists as older sales only those excluded for their age, newest first', () => {
  const [oldest, old] = [800, 400].map(daysAgo => createSale(100, { daysAgo }));
  const sales = [
    oldest,
    old,
    createSale(100, { daysAgo: 500, isLot: true }),
    createSale(100),
  ];
  expect(getValuation({ sales }).olderSales).toEqual([old, oldest]);
});

test('values from every comp although it lists only 100', () => {
  const sales = [
    ...createSales(Array(100).fill(10)),
    ...createSales(Array(101).fill(30), { daysAgo: 200 }),
  ];
  const { estimate, comps } = getValuation({ sales });
  expect(estimate).toMatchObject({ compCount: 201, fairCents: 30_00 });
  expect(comps).toHaveLength(100);
});

test('keeps the sales of its catalog work after a change of kind', () => {
  const work = createWork();
  const sales = [createSale(100, { workId: work.id })];
  expect(
    getValuation({ works: [work], sales }, { kind: 'art', workId: work.id })
      .compCount,
  ).toBe(1);
});
