import { ASSUMED_GRADE, formatCount } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { SaleRow } from '../../imports/sales/parseSaleRow';

/** What the import summary says about how the accepted rows were read. */
const ROW_NOTES = {
  assumedCountry: {
    text: 'no country given; assumed US',
    appliesTo: sale => sale.isCountryAssumed,
  },
  assumedCurrency: {
    text: 'no currency given; assumed USD',
    appliesTo: sale => sale.price.currency === null,
  },
  addedPremium: {
    text: "buyer's premium added to the price",
    appliesTo: sale => sale.price.isPremiumAdded,
  },
  ignoredPremium: {
    text: "the price has the buyer's premium in it; --premium was not added",
    appliesTo: sale => sale.price.isPremiumIgnored,
  },
  discounted: {
    text: 'discount taken off the price',
    appliesTo: sale => sale.price.isDiscounted,
  },
  droppedUrl: {
    text: 'link left out; not an http or https address',
    appliesTo: sale => sale.isUrlDropped,
  },
} satisfies Record<string, { text: string; appliesTo(sale: SaleRow): boolean }>;

/** What it says about their links, which are final only once all are stored. */
const LINK_NOTES = {
  linked: { text: 'linked to a catalog work', sql: "works.source = 'catalog'" },
  createdWork: {
    text: 'linked to a work that only sales describe',
    sql: "works.source = 'sale'",
  },
  reproduction: {
    text: 'read as a reproduction',
    sql: "type = 'reproduction'",
  },
  unreadCondition: {
    text: `condition is not a known grade; taken as ${ASSUMED_GRADE}`,
    sql: 'condition_text IS NOT NULL AND grade IS NULL',
  },
  undated: {
    text: 'no year in the row or from the catalog; a comp only for posters without a year',
    sql: "kind = 'movie' AND printings.year IS NULL AND type <> 'reproduction'",
  },
  foreign: {
    text: 'not a US sale in USD; not used as a comp',
    sql: "country <> 'US' OR currency <> 'USD'",
  },
  lot: { text: 'more than one copy; not used as a comp', sql: 'is_lot' },
  signed: {
    text: 'autographed; a comp only for autographed copies',
    sql: 'is_signed',
  },
  unclear: {
    text: 'not a poster, or no clear title; not used as a comp',
    sql: 'sales.work_id IS NULL',
  },
  unverified: {
    text: 'no sure sign of being an original; not used as a comp (see --originals)',
    sql: "doubt = 'unverified_original'",
  },
  unknownSize: {
    text: 'a film listing with no format; not used as a comp',
    sql: "doubt = 'unknown_size'",
  },
  duplicate: {
    text: 'the same lot as a row of another source; counted once',
    sql: "doubt = 'duplicate'",
  },
  excluded: {
    text: 'excluded earlier; not used as a comp',
    sql: 'is_excluded',
  },
};

const NOTES = { ...ROW_NOTES, ...LINK_NOTES };
const ROW_NOTE_NAMES = Object.keys(ROW_NOTES) as (keyof typeof ROW_NOTES)[];

export type SaleNoteCounts = Partial<Record<keyof typeof NOTES, number>>;

/** Adds the notes of `sale` to `counts`. */
export function countRowNotes(sale: SaleRow, counts: SaleNoteCounts): void {
  for (const name of ROW_NOTE_NAMES) {
    if (ROW_NOTES[name].appliesTo(sale)) counts[name] = (counts[name] ?? 0) + 1;
  }
}

export async function countLinkNotes(
  importId: number,
  transaction: Transaction,
): Promise<SaleNoteCounts> {
  const counts = Object.entries(LINK_NOTES).map(
    ([name, { sql }]) => `count(*) FILTER (WHERE ${sql}) AS "${name}"`,
  );
  const [row] = await queryRows<SaleNoteCounts>(
    `SELECT ${counts.join(', ')} FROM sales
     LEFT JOIN works ON works.id = sales.work_id
     LEFT JOIN printings ON printings.id = printing_id
     WHERE sales.import_id = $importId`,
    { importId },
    transaction,
  );
  return row ?? {};
}

export function formatSaleNotes(counts: SaleNoteCounts): string[] {
  return (Object.keys(NOTES) as (keyof typeof NOTES)[]).flatMap(name =>
    counts[name]
      ? `${formatCount(counts[name], 'row')}: ${NOTES[name].text}`
      : [],
  );
}
