import {
  createCopyAndMarket,
  createSale,
  createTrainingSales,
  getValuation,
} from '../../../test/valuation/fixtures';
import { rateRarity } from './rarity';

function getRating(marketFields, copyFields) {
  const { copy, market } = createCopyAndMarket(marketFields, copyFields);
  return rateRarity(copy, market);
}

test("takes the catalog's rarity", () => {
  expect(getRating({}, { printing: { rarity: 'very_rare' } })).toEqual({
    rarity: 'very_rare',
    isRarityEstimated: false,
  });
});

test('rates a reproduction of an old work as common', () => {
  expect(getRating({}, { edition: 'Reproduction' })).toEqual({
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
    const sales = [createSale(dollars, { year, sizeLabel })];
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
  expect(getRating({ sales }, { grade: 'C1' }).rarity).toBe('rare');
});

test('a guide price counts for a printing that has no sale', () => {
  const [original] = getValuation(
    {},
    { year: 1933, guideDollars: 50_000 },
  ).printings;
  expect(original).toMatchObject({
    rarity: 'very_rare',
    isRarityEstimated: true,
  });
});
