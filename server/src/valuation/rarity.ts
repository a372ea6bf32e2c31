import {
  ASSUMED_GRADE,
  type Grade,
  type Printing,
  type Rarity,
} from '@foldline/contract';
import { median } from 'es-toolkit';
import { adjustPrice } from './compsRule';
import { getCalendarYear } from './days';
import type { Market } from './market';
import { getPrior } from './prior/priorPrice';
import { selectMatchingSales } from './selectComps';
import type { Copy } from './types';

// Each threshold that a printing reaches adds one point.
const AGE_THRESHOLDS_YEARS = [30, 50, 80];
const PRICE_THRESHOLDS_CENTS = [250_00, 1_000_00, 5_000_00, 20_000_00];

/** Formats printed in small numbers, or pasted up and destroyed. */
const SCARCE_SIZE_KEYS = new Set([
  'two sheet',
  'three sheet',
  'six sheet',
  '30x40',
  '40x60',
]);

const TIERS: { minPoints: number; rarity: Rarity }[] = [
  { minPoints: 6, rarity: 'very_rare' },
  { minPoints: 4, rarity: 'rare' },
  { minPoints: 2, rarity: 'uncommon' },
];

/** Fixed, so that a copy's condition never changes its printing's rarity. */
const REFERENCE_GRADE: Grade = 'C8';

function countReached(thresholds: readonly number[], value: number): number {
  return thresholds.filter(threshold => value >= threshold).length;
}

/** The median of the printing's sales, else its guide price, else 0. */
function getReferenceCents(copy: Copy, market: Market): number {
  const plainCopy = { ...copy, isAutographed: false };
  const prices = selectMatchingSales(plainCopy, market.sales).map(sale =>
    adjustPrice(sale, REFERENCE_GRADE),
  );
  if (prices.length > 0) return median(prices);
  const { cents, source } = getPrior({
    work: market.work,
    printing: copy.printing,
  });
  return source === 'guide'
    ? adjustPrice({ priceCents: cents, grade: ASSUMED_GRADE }, REFERENCE_GRADE)
    : 0;
}

/** Rates a printing by age, format and price. Missing facts add no points. */
function estimateRarity(copy: Copy, market: Market): Rarity {
  const { type, sizeKey } = copy.printing;
  if (type === 'reproduction') return 'common';
  const year = copy.printing.year ?? copy.approximateYear;
  const age = year === null ? 0 : getCalendarYear(market.today) - year;
  const points =
    countReached(AGE_THRESHOLDS_YEARS, age) +
    (SCARCE_SIZE_KEYS.has(sizeKey ?? '') ? 1 : 0) +
    countReached(PRICE_THRESHOLDS_CENTS, getReferenceCents(copy, market));
  return TIERS.find(tier => points >= tier.minPoints)?.rarity ?? 'common';
}

export type RarityRating = Pick<Printing, 'rarity' | 'isRarityEstimated'>;

/** The catalog's rarity for the copy's printing, else the estimated one. */
export function rateRarity(copy: Copy, market: Market): RarityRating {
  const { rarity } = copy.printing;
  return {
    rarity: rarity ?? estimateRarity(copy, market),
    isRarityEstimated: rarity === null,
  };
}
