import { minBy } from 'es-toolkit';
import {
  getDefaultSizeKey,
  isSameRelease,
  isUnissuedShopSize,
} from '../../catalog/printings';
import type { CatalogPrinting, Identity } from '../../catalog/types';
import { getOriginalYear } from '../../catalog/works';
import {
  getFormatFactor,
  getMaxRereleaseFactor,
  getTypicalCents,
  REPRODUCTION_CENTS,
  scalePrice,
} from './typicalPrices';

/** What a printing is thought to bring at grade C6, before any sale is seen. */
export interface Prior {
  cents: number;
  /** `none` has no guide price or year, so only its ratios mean anything. */
  source: 'guide' | 'typical' | 'none';
}

/** Gives the printings of an undated work their ratios to one another. */
const PLACEHOLDER_YEAR = 1975;
const ASSUMED_RERELEASE_GAP_YEARS = 20;

/** The share of its original's log premium that a re-release keeps. */
const KEPT_PREMIUM = { lasting: 0.15, fading: 0.35, fadeYears: 20 };

function findOriginalYear({ work, printing }: Identity): number | null {
  return getOriginalYear(work) ?? printing.year;
}

/** Between an ordinary poster of its own year and its original. */
function getRereleaseCents(identity: Identity, originalCents: number): number {
  const { kind } = identity.work;
  const originalYear = findOriginalYear(identity) ?? PLACEHOLDER_YEAR;
  const year =
    identity.printing.year ?? originalYear + ASSUMED_RERELEASE_GAP_YEARS;
  const { lasting, fading, fadeYears } = KEPT_PREMIUM;
  const share =
    lasting + fading * Math.exp(-Math.abs(year - originalYear) / fadeYears);
  return Math.min(
    getTypicalCents(kind, year) ** (1 - share) * originalCents ** share,
    scalePrice(originalCents, getMaxRereleaseFactor(kind)),
  );
}

/** The regular full-size original of an ordinary work of this kind and decade. */
export function getOrdinaryCents(identity: Identity): number {
  if (identity.printing.type === 'reproduction') return REPRODUCTION_CENTS;
  const year = findOriginalYear(identity) ?? PLACEHOLDER_YEAR;
  return getTypicalCents(identity.work.kind, year);
}

/** The prior by kind, decade, format and printing, whatever the catalog's guide. */
export function getTypicalPrior(identity: Identity): Prior {
  const { work, printing } = identity;
  const ordinaryCents = getOrdinaryCents(identity);
  if (printing.type === 'reproduction') {
    return { cents: ordinaryCents, source: 'typical' };
  }
  const releaseCents =
    printing.type === 'rerelease'
      ? getRereleaseCents(identity, ordinaryCents)
      : ordinaryCents;
  return {
    cents: scalePrice(releaseCents, getFormatFactor(work.kind, printing)),
    source: findOriginalYear(identity) === null ? 'none' : 'typical',
  };
}

/** The printing itself if it has a guide price, else the likest one that has. */
export function findGuidePrinting({
  work,
  printing,
}: Identity): CatalogPrinting | undefined {
  if (printing.guidePriceCents) return printing;
  if (printing.type === 'reproduction') return undefined;
  const candidates = work.printings.filter(
    ({ type, guidePriceCents }) => type !== 'reproduction' && guidePriceCents,
  );
  return minBy(candidates, candidate => {
    const sizeDistance = Number(candidate.sizeKey !== getDefaultSizeKey(work));
    if (isSameRelease(candidate, printing)) return sizeDistance;
    if (candidate.type === 'rerelease') return 6 + sizeDistance;
    return (candidate.variantKey === '' ? 2 : 4) + sizeDistance;
  });
}

/** Such a poster has none of the premium of the title's issued posters. */
function isShopPoster({ work, printing }: Identity): boolean {
  const { sizeKey, variantKey, guidePriceCents } = printing;
  return (
    isUnissuedShopSize(work, sizeKey) && variantKey === '' && !guidePriceCents
  );
}

/** The printing's guide price, else another printing's scaled, else the typical. */
export function getPrior(identity: Identity): Prior {
  const { work, printing } = identity;
  const guided = findGuidePrinting(identity);
  if (!guided?.guidePriceCents) return getTypicalPrior(identity);

  let cents = guided.guidePriceCents;
  if (guided.type === 'rerelease' && !isSameRelease(guided, printing)) {
    // A re-release gives only a lower bound for its original.
    cents /= getMaxRereleaseFactor(work.kind);
    if (cents < getOrdinaryCents(identity)) return getTypicalPrior(identity);
  }
  if (printing.type === 'rerelease' && !isSameRelease(guided, printing)) {
    cents = getRereleaseCents(identity, cents);
  }
  const factor =
    getFormatFactor(work.kind, printing) / getFormatFactor(work.kind, guided);
  const maxCents = isShopPoster(identity)
    ? getTypicalPrior(identity).cents
    : Infinity;
  return {
    cents: Math.min(scalePrice(cents, factor), maxCents),
    source: 'guide',
  };
}
