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
  now?: Date;
}

/** What holds for a whole file, from its header, its rows and the options. */
export interface SalesFormat {
  isEbayReport: boolean;
  parseDate(text: string): IsoDate;
  decimalMark: DecimalMark;
  /** The currency in a header such as "Price (GBP)". */
  headerCurrency: string | null;
  /** True when the price header says that the premium is included. */
  isPremiumIncluded: boolean;
  /** True for a header such as "Premium %". */
  isPremiumInPercent: boolean;
}

/** More rows are scanned only while the order of day and month is ambiguous. */
const SCANNED_ROW_COUNT = 5_000;

const CURRENCY_UNIT = /[£€¥]|\b[A-Z]{3}\b|(?<=_)[a-z]{3}$/g;
const HAMMER_PRICE_HEADER = /hammer/i;
const INCLUSIVE_PRICE_HEADER = /sold_price|reali[sz]ed|premium/i;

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

function inferDateOrder(examples: DateExamples): DateOrder | undefined {
  if (examples.has('mdy') && examples.has('dmy')) {
    throw new Error(
      `sold_at mixes date orders: ${examples.get('mdy')} and ${examples.get('dmy')}. ${DATE_ORDER_ADVICE}`,
    );
  }
  if (isOrderAmbiguous(examples)) {
    throw new Error(
      `sold_at ${examples.get('ambiguous')} is an ambiguous date. ${DATE_ORDER_ADVICE}`,
    );
  }
  return DATE_ORDERS.find(order => examples.has(order));
}

function assertPremiumKnown(
  table: Table<SaleField>,
  { premiumPercent }: SalesFileOptions,
): void {
  const priceHeader = table.getColumnName('sold_price') ?? '';
  if (
    HAMMER_PRICE_HEADER.test(priceHeader) &&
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
  options: SalesFileOptions,
): Promise<SalesFormat> {
  const priceHeader = table.getColumnName('sold_price') ?? '';
  const isEbayReport =
    /^\s*sold for\s*$/i.test(priceHeader) &&
    table.getColumnName('order') !== undefined;
  const isPremiumIncluded = INCLUSIVE_PRICE_HEADER.test(priceHeader);

  table.requireColumn('title');
  table.requireColumn('sold_price');
  table.requireColumn('source_item_id');
  if (!options.soldAt) table.requireColumn('sold_at', '--sold-at DATE');
  if (!options.source && !isEbayReport) {
    table.requireColumn('source', '--source NAME');
  }
  if (!isPremiumIncluded) assertPremiumKnown(table, options);
  assertCurrencyKnown(table);

  const { dateExamples, decimalMark } = await scanRows(table);
  // In some time zones it is already the next day.
  const latestDate = addDays(toUtcDate(options.now ?? new Date()), 1);
  return {
    isEbayReport,
    isPremiumIncluded,
    isPremiumInPercent: /%|percent|rate/i.test(
      table.getColumnName('premium') ?? '',
    ),
    parseDate: createDateParser(
      options.dateOrder ?? inferDateOrder(dateExamples),
      latestDate,
    ),
    decimalMark: options.decimalMark ?? decimalMark,
    headerCurrency:
      priceHeader.match(CURRENCY_UNIT)?.map(findCurrency).find(Boolean) ?? null,
  };
}
