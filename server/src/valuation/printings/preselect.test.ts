import {
  createSales,
  createSubject,
  createTestMarket,
  createTrainingSales,
  createWork,
  NOW,
} from '../../../../test/valuation/fixtures';
import { choosePrinting } from './preselect';

const ONE_SHEET = { sizeLabel: 'One sheet' };
const RERELEASE = { year: 1979, edition: 'Re-release', ...ONE_SHEET };
const REPRODUCTION = { edition: 'Reproduction' };
const WORK = createWork({
  printings: [ONE_SHEET, { sizeLabel: 'Insert' }, RERELEASE],
});
const ORIGINAL_SALES = createSales([900, 900, 900], ONE_SHEET);
const NO_HINTS = {
  aspectRatio: null,
  type: null,
  year: null,
  borderText: null,
};

function getPreselection(sales, hints = {}) {
  const subject = createSubject({ workId: WORK.id });
  const market = createTestMarket(subject, { works: [WORK], sales });
  const { printing, evidence } = choosePrinting(
    subject,
    { ...NO_HINTS, ...hints },
    market,
    NOW,
  );
  return { label: printing.label, evidence };
}

describe('without evidence in the photo', () => {
  test('chooses the printing that sells most often', () => {
    const sales = [
      ...ORIGINAL_SALES,
      ...createSales([9, 9, 9, 9], REPRODUCTION),
    ];
    expect(getPreselection(sales)).toEqual({
      label: 'Reproduction',
      evidence: null,
    });
  });

  test('chooses the cheaper printing on a tie', () => {
    const sales = [...ORIGINAL_SALES, ...createSales([80, 80, 80], RERELEASE)];
    expect(getPreselection(sales).label).toBe('1979 re-release');
  });

  test('chooses the cheaper printing on a tie of too few sales for a value', () => {
    const sales = [
      ...createSales([900], ONE_SHEET),
      ...createSales([80], RERELEASE),
    ];
    expect(getPreselection(sales).label).toBe('1979 re-release');
  });

  test('chooses the original one sheet of a work that never sold', () => {
    const sales = [
      ...createTrainingSales(200),
      ...createTrainingSales(9, REPRODUCTION),
    ];
    expect(getPreselection(sales).label).toBe('Original · One sheet');
  });
});

test('chooses the re-release that the border names, and quotes the border', () => {
  expect(
    getPreselection(ORIGINAL_SALES, {
      type: 'rerelease',
      year: 1979,
      borderText: 'R79/120',
    }),
  ).toEqual({
    label: '1979 re-release',
    evidence: 'The border reads “R79/120”.',
  });
});

test.each([
  ['1983 re-release', { type: 'rerelease', year: 1983 }],
  ['Reproduction', { type: 'reproduction', year: 1975 }],
  ['1979 re-release', { year: 1979 }],
  ['Reproduction', { year: 2004 }],
  ['Original · One sheet', { year: 1974 }],
  ['Original · One sheet', { year: 2090 }],
])('chooses %s for a border with %j', (label, hints) => {
  expect(getPreselection(ORIGINAL_SALES, hints).label).toBe(label);
});

test("chooses the size that fits the sheet's shape", () => {
  expect(getPreselection(ORIGINAL_SALES, { aspectRatio: 0.4 })).toEqual({
    label: 'Original · Insert',
    evidence: 'The sheet’s shape fits this size (Insert).',
  });
});

test('ignores a shape that fits no printing', () => {
  expect(getPreselection(ORIGINAL_SALES, { aspectRatio: 1 })).toEqual({
    label: 'Original · One sheet',
    evidence: null,
  });
});

test("does not rule out a reproduction by the original's border, which it copies", () => {
  const sales = [...ORIGINAL_SALES, ...createSales([9, 9, 9, 9], REPRODUCTION)];
  expect(
    getPreselection(sales, {
      type: 'original',
      year: 1975,
      borderText: '75/155',
    }),
  ).toEqual({
    label: 'Reproduction',
    evidence: null,
  });
});
