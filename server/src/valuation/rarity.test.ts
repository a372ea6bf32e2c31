import {
  createSale,
  createSubject,
  createTestMarket,
  createTrainingSales,
  createWork,
} from '../../../test/valuation/fixtures';
import { rateRarity } from './rarity';

function getRating(marketFields, subjectFields) {
  const subject = createSubject(subjectFields);
  return rateRarity(subject, createTestMarket(subject, marketFields));
}

test("takes the catalog's rarity", () => {
  const works = [createWork({ printings: [{ rarity: 'very_rare' }] })];
  expect(getRating({ works })).toEqual({
    rarity: 'very_rare',
    isRarityEstimated: false,
  });
});

test("does not give a reproduction its original's rarity", () => {
  const works = [createWork({ printings: [{ rarity: 'very_rare' }] })];
  expect(getRating({ works }, { edition: 'Reproduction' })).toEqual({
    rarity: 'common',
    isRarityEstimated: true,
  });
});

test.each([
  [2015, 'One sheet', 30, 'common'],
  [1985, 'One sheet', 30, 'common'],
  [1985, 'Three sheet', 30, 'uncommon'],
  [2015, 'One sheet', 1_200, 'uncommon'],
  [1975, 'One sheet', 1_200, 'rare'],
  [1933, 'One sheet', 6_000, 'very_rare'],
])(
  'estimates a %d %s that sold for $%d as %s',
  (year, sizeLabel, dollars, rarity) => {
    const sales = [createSale(dollars, { year })];
    expect(getRating({ sales }, { year, sizeLabel })).toEqual({
      rarity,
      isRarityEstimated: true,
    });
  },
);

test('does not take a lack of sales as evidence of rarity', () => {
  const sales = createTrainingSales(30_000, { year: 2015 });
  expect(getRating({ sales }, { year: 2015 }).rarity).toBe('common');
});

test("does not depend on the copy's grade", () => {
  const sales = [createSale(1_200)];
  expect(getRating({ sales }, { conditionGrade: 'C1' }).rarity).toBe('rare');
});
