import {
  createSale,
  createSales,
  createWork,
  getValuation,
} from '../../../../test/valuation/fixtures';
import { applyPrinting } from './options';

const RERELEASE = { year: 1979, edition: 'Re-release' };
const WORK = createWork({
  printings: [
    RERELEASE,
    { sizeLabel: 'One sheet', howToTell: 'Has a union stamp.' },
  ],
});

function getLabels(marketFields, subjectFields) {
  return getValuation(marketFields, subjectFields).printings.map(
    printing => printing.label,
  );
}

test('offers Reproduction for a typed title, even with no value for it', () => {
  expect(
    getValuation({ sales: createSales([100, 200, 300]) }).printings,
  ).toMatchObject([
    { label: 'Original', estimate: { fairCents: 200_00 } },
    { label: 'Reproduction', estimate: null },
  ]);
});

test('lists originals, then re-releases, then Reproduction', () => {
  expect(getLabels({ works: [WORK] })).toEqual([
    'Original',
    '1979 re-release',
    'Reproduction',
  ]);
});

test('adds a printing that only sales show', () => {
  const sales = [createSale(100, { edition: 'Teaser' })];
  expect(getLabels({ works: [WORK], sales })).toContain('Teaser');
});

test('adds a printing that only the poster shows', () => {
  expect(getLabels({ works: [WORK] }, { edition: 'style b' })).toContain(
    'Style B',
  );
});

test.each([
  ['a remake', { year: 2005 }],
  ['a lot', { edition: 'Teaser', isLot: true }],
  ['an unverified listing', { year: 1976, item: { editionKey: null } }],
  ['a sale of a catalog printing that states no size', {}],
])('adds no printing for %s', (_name, fields) => {
  expect(
    getLabels({ works: [WORK], sales: [createSale(100, fields)] }),
  ).toHaveLength(3);
});

test("uses the catalog's reproduction instead of adding another", () => {
  const works = [
    createWork({ printings: [{}, { year: 1994, edition: 'Reprint' }] }),
  ];
  expect(getLabels({ works })).toEqual(['Original', 'Reproduction']);
});

test('adds sizes to labels that would otherwise be equal', () => {
  const sales = [createSale(100, { sizeLabel: 'Insert' })];
  expect(getLabels({ works: [WORK], sales }, { sizeLabel: '27x41' })).toEqual([
    'Original · Insert',
    'Original · One sheet',
    '1979 re-release',
    'Reproduction',
  ]);
});

test("gives the catalog's advice, else advice for the printing's type", () => {
  expect(
    getValuation({ works: [WORK] }).printings.map(
      printing => printing.howToTell,
    ),
  ).toEqual([
    'Has a union stamp.',
    expect.stringContaining('R79'),
    expect.stringContaining('later copy'),
  ]);
});

test('values the printing with the given id and leaves the list unchanged', () => {
  const market = { works: [WORK], sales: createSales([30, 40, 50], RERELEASE) };
  const printingId = WORK.printings[0].id;
  expect(getValuation(market, {}, printingId)).toMatchObject({
    printingId,
    estimate: { fairCents: 40_00 },
    printings: getValuation(market).printings,
  });
});

describe.each([
  ['a typed title', [], { year: 1968, edition: null, sizeLabel: 'Insert' }],
  ['a typed edition', [], { year: 1968, edition: 'Teaser', sizeLabel: null }],
  [
    'a typed later printing',
    [],
    { year: 1968, edition: 'Second printing', sizeLabel: null },
  ],
  [
    'a catalog printing',
    [WORK],
    { year: 1975, edition: null, sizeLabel: 'One sheet' },
  ],
  [
    'a size that the catalog lacks',
    [WORK],
    { year: 1975, edition: null, sizeLabel: 'Insert' },
  ],
  [
    'a year that the catalog lacks',
    [WORK],
    { year: 1976, edition: null, sizeLabel: null },
  ],
  [
    'a re-release that the catalog lacks',
    [WORK],
    { year: 1985, edition: 'Re-release', sizeLabel: null },
  ],
])(
  'changing a saved poster with %s to Reproduction',
  (_name, works, fields) => {
    const subject = { ...fields, workId: works[0]?.id ?? null };
    const before = getValuation({ works }, subject);
    const reproduction = before.printings.at(-1);
    const after = getValuation({ works }, applyPrinting(subject, reproduction));

    test('selects Reproduction', () => {
      expect(after.printingId).toBe('reproduction');
    });

    test('keeps every printing, with its id and position', () => {
      expect(after.printings).toEqual(before.printings);
    });
  },
);

test.each([1831, 2027])(
  'values a catalog printing of %d without giving a year that the form would refuse',
  year => {
    const work = createWork({ year });
    const sales = createSales([100, 200, 300], { year, workId: work.id });
    expect(
      getValuation({ works: [work], sales }, { year: null }).printings,
    ).toMatchObject([
      { id: work.printings[0].id, year: null, estimate: { compCount: 3 } },
      { id: 'reproduction', year: null },
    ]);
  },
);

test('keeps the year on the Reproduction of an unlinked poster, to tell it from a remake', () => {
  const works = [createWork(), createWork({ year: 2005 })];
  expect(getValuation({ works }).printings.at(-1)).toMatchObject({
    id: 'reproduction',
    year: 1975,
  });
});

test('takes an undated poster as its catalog printing', () => {
  const work = createWork({ printings: [{ rarity: 'rare' }] });
  expect(
    getValuation({ works: [work] }, { year: null }).printings,
  ).toMatchObject([
    { id: work.printings[0].id, rarity: 'rare' },
    { id: 'reproduction' },
  ]);
});

test('adds no printing for undated sales that may be of a remake', () => {
  const works = [createWork(), createWork({ year: 2005 })];
  const sales = createSales([10, 20, 30], { year: null });
  expect(getValuation({ works, sales }).printings).toMatchObject([
    { year: 1975 },
    { id: 'reproduction' },
  ]);
});
