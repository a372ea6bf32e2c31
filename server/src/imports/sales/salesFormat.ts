import { addDays, toUtcDate, type IsoDate } from '@foldline/contract';
import { quoteValue } from '../report';
import type { TableOptions } from '../table/openTable';
import type { Table } from '../table/Table';
import {
  createDateParser,
  DATE_ORDER_ADVICE,
  DATE_ORDERS,
  detectDateOrder,
  type DateOrder,
} from '../values/date';
import {
  detectDecimalMark,
  findCurrency,
  type DecimalMark,
} from '../values/price';
import type { SaleField } from './columns';
import type { Shop } from './shops';

export interface SalesFileOptions extends TableOptions {
  /** The source of rows that name none. */
  source?: string;
  /** The date of rows that have none. */
  soldAt?: IsoDate;
  /** The buyer's premium to add to rows that state none. */
  premiumPercent?: number;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Takes listings that give no sign of their printing as originals. */
  isVouched?: boolean;
  withdrawnShareKeys?: Set<string>;
  now?: Date;
}

/**
 * What the price's header says: a "realized" price has its premium and discount
 * in it, a "paid" one has those that its row states, and a "listed" one neither.
 */
type PriceBasis = 'realized' | 'paid' | 'listed';

/** What holds for a whole file, from its header, its rows and the options. */
export interface SalesFormat {
  shop: Shop | undefined;
  parseDate(text: string): IsoDate;
  decimalMark: DecimalMark;
  /** The currency in a header such as "Price (GBP)". */
  headerCurrency: string | null;
  priceBasis: PriceBasis;
  /** True when the price is that of one copy, whatever the quantity. */
  isUnitPrice: boolean;
  /** True for a header such as "Premium %". */
  isPremiumInPercent: boolean;
}

/** More rows are scanned only while the order of day and month is ambiguous. */
const SCANNED_ROW_COUNT = 5_000;

const CURRENCY_UNIT = /[£€¥]|\b[A-Z]{3}\b|(?<=_)[a-z]{3}$/g;
const WITH_PREMIUM =
  /(?:with|w\/|inc[a-z]*|plus|\+).*(?:premium|bp)|premium.?incl/i;
const WITHOUT_PREMIUM =
  /(?:without|w\/o|ex[a-z]*|before|less).*(?:premium|bp)/i;
const UNIT_PRICE_HEADER = /unit|each|per (?:item|copy)/i;

/** Maps each kind of date found to its first example. */
type DateExamples = Map<DateOrder | 'ambiguous', string>;

function isOrderAmbiguous(examples: DateExamples): boolean {
  return examples.has('ambiguous') && examples.size === 1;
}

async function scanRows(table: Table<SaleField>) {
  const dateExamples: DateExamples = new Map();
  const decimalMarkCounts = { point: 0, comma: 0 };
  let rowCount = 0;
  for await (const { line, values } of table.readRows()) {
    rowCount += 1;
    const dateOrder = detectDateOrder(values.sold_at);
    if (dateOrder && !dateExamples.has(dateOrder)) {
      dateExamples.set(
        dateOrder,
        `${quoteValue(values.sold_at)} on line ${line}`,
      );
    }
    const decimalMark = detectDecimalMark(values.sold_price);
    if (decimalMark) decimalMarkCounts[decimalMark] += 1;
    if (rowCount >= SCANNED_ROW_COUNT && !isOrderAmbiguous(dateExamples)) break;
  }
  const decimalMark: DecimalMark =
    decimalMarkCounts.comma > decimalMarkCounts.point ? 'comma' : 'point';
  return { dateExamples, decimalMark };
}

function inferDateOrder(
  examples: DateExamples,
  usualOrder?: DateOrder,
): DateOrder | undefined {
  if (examples.has('mdy') && examples.has('dmy')) {
    throw new Error(
      `sold_at mixes date orders: ${examples.get('mdy')} and ${examples.get('dmy')}. ${DATE_ORDER_ADVICE}`,
    );
  }
  if (isOrderAmbiguous(examples) && !usualOrder) {
    throw new Error(
      `sold_at ${examples.get('ambiguous')} is an ambiguous date. ${DATE_ORDER_ADVICE}`,
    );
  }
  return DATE_ORDERS.find(order => examples.has(order)) ?? usualOrder;
}

function isHammerPrice(priceHeader: string): boolean {
  return (
    WITHOUT_PREMIUM.test(priceHeader) ||
    (/hammer/i.test(priceHeader) && !WITH_PREMIUM.test(priceHeader))
  );
}

function getPriceBasis(priceHeader: string): PriceBasis {
  if (isHammerPrice(priceHeader)) return 'listed';
  if (WITH_PREMIUM.test(priceHeader) || /reali[sz]ed/i.test(priceHeader)) {
    return 'realized';
  }
  return /sold_price|paid|total/i.test(priceHeader) ? 'paid' : 'listed';
}

function assertPremiumKnown(
  table: Table<SaleField>,
  { premiumPercent }: SalesFileOptions,
): void {
  const priceHeader = table.getColumnName('sold_price') ?? '';
  if (
    isHammerPrice(priceHeader) &&
    premiumPercent === undefined &&
    !table.getColumnName('premium')
  ) {
    throw new Error(
      `The column "${priceHeader}" leaves out the buyer's premium. Pass --premium PERCENT, or --premium 0 if none was charged.`,
    );
  }
}

function assertCurrencyKnown(table: Table<SaleField>): void {
  const symbol = table.getHiddenCurrencySymbol();
  if (symbol && !table.getColumnName('currency')) {
    throw new Error(
      `The workbook formats some numbers as ${symbol}. Add a currency column, or save it as CSV, which keeps the symbols.`,
    );
  }
}

/** Throws when the file cannot be read without guessing. */
export async function detectSalesFormat(
  table: Table<SaleField>,
  shop: Shop | undefined,
  options: SalesFileOptions,
): Promise<SalesFormat> {
  const priceHeader = table.getColumnName('sold_price') ?? '';

  table.requireColumn('title');
  table.requireColumn('sold_price');
  if (!shop) table.requireColumn('source_item_id');
  if (!options.soldAt) table.requireColumn('sold_at', '--sold-at DATE');
  if (!options.source && !shop) {
    table.requireColumn('source', '--source NAME');
  }
  assertPremiumKnown(table, options);
  assertCurrencyKnown(table);

  const { dateExamples, decimalMark } = await scanRows(table);
  // In some time zones it is already the next day.
  const latestDate = addDays(toUtcDate(options.now ?? new Date()), 1);
  return {
    shop,
    priceBasis: getPriceBasis(priceHeader),
    isUnitPrice: shop !== undefined || UNIT_PRICE_HEADER.test(priceHeader),
    isPremiumInPercent: /%|percent|rate/i.test(
      table.getColumnName('premium') ?? '',
    ),
    parseDate: createDateParser(
      options.dateOrder ?? inferDateOrder(dateExamples, shop?.dateOrder),
      latestDate,
    ),
    decimalMark: options.decimalMark ?? decimalMark,
    headerCurrency:
      priceHeader.match(CURRENCY_UNIT)?.map(findCurrency).find(Boolean) ?? null,
  };
}
