import { ASSUMED_GRADE } from '@foldline/contract';
import { formatCount } from '@foldline/contract';
import type { InterpretedSale } from './insertSales';

interface SaleNote {
  text: string;
  appliesTo(sale: InterpretedSale): boolean;
}

/** What the import report tells the operator about the accepted rows. */
const SALE_NOTES = {
  assumedCountry: {
    text: 'no country given; assumed US',
    appliesTo: sale => sale.isCountryAssumed,
  },
  assumedCurrency: {
    text: 'no currency given; assumed USD',
    appliesTo: sale => sale.isCurrencyAssumed,
  },
  addedPremium: {
    text: "buyer's premium added to the price",
    appliesTo: sale => sale.isPremiumAdded,
  },
  droppedUrl: {
    text: 'link left out; not an http or https address',
    appliesTo: sale => sale.isUrlDropped,
  },
  linked: {
    text: 'linked to a catalog work',
    appliesTo: sale => sale.work !== null,
  },
  reproduction: {
    text: 'read as a reproduction',
    appliesTo: sale => sale.printing?.type === 'reproduction',
  },
  unreadCondition: {
    text: `condition is not a known grade; taken as ${ASSUMED_GRADE}`,
    appliesTo: sale => sale.conditionText !== null && sale.grade === null,
  },
  undated: {
    text: 'no year in the row or from the catalog; a comp only for posters without a year',
    appliesTo: ({ work, printing }) =>
      work?.kind === 'movie' &&
      printing?.year === null &&
      printing.type !== 'reproduction',
  },
  foreign: {
    text: 'not a US sale in USD; not used as a comp',
    appliesTo: sale => sale.country !== 'US' || sale.currency !== 'USD',
  },
  lot: {
    text: 'more than one copy; not used as a comp',
    appliesTo: sale => sale.isLot,
  },
  signed: {
    text: 'autographed; not used as a comp',
    appliesTo: sale => sale.isAutographed,
  },
  unclear: {
    text: 'not a poster, or no clear title; not used as a comp',
    appliesTo: sale => sale.work === null,
  },
  unverified: {
    text: 'no sign of being an original; not used as a comp (see --originals)',
    appliesTo: sale => sale.doubt === 'unverified_original',
  },
  unknownSize: {
    text: 'a film listing with no format; not used as a comp',
    appliesTo: sale => sale.doubt === 'unknown_size',
  },
} satisfies Record<string, SaleNote>;

type SaleNoteName = keyof typeof SALE_NOTES;
export type SaleNoteCounts = Partial<Record<SaleNoteName, number>>;

const NOTE_NAMES = Object.keys(SALE_NOTES) as SaleNoteName[];

/** Adds the notes of `sales` to `counts`. */
export function countSaleNotes(
  sales: InterpretedSale[],
  counts: SaleNoteCounts,
): void {
  for (const name of NOTE_NAMES) {
    const count = sales.filter(SALE_NOTES[name].appliesTo).length;
    if (count > 0) counts[name] = (counts[name] ?? 0) + count;
  }
}

export function formatSaleNotes(counts: SaleNoteCounts): string[] {
  return NOTE_NAMES.flatMap(name =>
    counts[name]
      ? `${formatCount(counts[name], 'row')}: ${SALE_NOTES[name].text}`
      : [],
  );
}
