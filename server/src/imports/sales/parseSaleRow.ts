import type { IsoDate } from '@foldline/contract';
import { normalizeText } from '../../catalog/normalizeTitle';
import type { SaleDescription } from '../listing/interpretSale';
import { CellError, RowError } from '../report';
import {
  isPlaceholder,
  parseIdentityFields,
  parseOptionalText,
  parseRequiredText,
} from '../values/fields';
import type { SaleValues } from './columns';
import { parseSalePrice } from './salePrice';
import type { SalesFileOptions, SalesFormat } from './salesFormat';

const MAX_LENGTH = {
  source: 100,
  itemId: 200,
  title: 500,
  country: 60,
  condition: 2000,
  url: 2000,
};

const US_NAMES = /^(?:u ?s(?: ?a)?|united states(?: of america)?)$/;
const INCOMPLETE_STATUS =
  /\b(?:unsold|not sold|no sale|pass(?:ed)?|bought in|withdrawn|cancell?ed|refunded|returned|unpaid|active|pending|upcoming|reserve not met)\b/i;
const BEST_OFFER_ACCEPTED = /best offer accepted/i;

export interface SaleRow extends SaleDescription {
  sourceItemId: string;
  soldPriceCents: number;
  soldAt: IsoDate;
  currency: string;
  country: string;
  url: string | null;
  isPremiumAdded: boolean;
  isCurrencyAssumed: boolean;
  isCountryAssumed: boolean;
  isUrlDropped: boolean;
}

function assertCompleted({ status, sold_price }: SaleValues): void {
  if (INCOMPLETE_STATUS.test(status)) {
    throw new CellError('status', status, 'is not a completed sale');
  }
  if (BEST_OFFER_ACCEPTED.test(`${status} ${sold_price}`)) {
    throw new RowError(
      '"Best offer accepted" shows the asking price, not the price paid',
    );
  }
}

/** Spreadsheets rewrite 1001 as "1001.0", and round long numbers. */
function parseItemId(text: string): string {
  if (/^\d\.\d+e\+\d+$/i.test(text)) {
    throw new CellError(
      'source_item_id',
      text,
      'was rounded by a spreadsheet; import the file as it was exported',
    );
  }
  return parseRequiredText(
    'source_item_id',
    text.replace(/^(\d+)\.0+$/, '$1'),
    MAX_LENGTH.itemId,
  );
}

function parseCountry(text: string): string | null {
  const country = parseOptionalText('country', text, MAX_LENGTH.country);
  if (country === null) return null;
  return US_NAMES.test(normalizeText(country)) ? 'US' : country.toUpperCase();
}

function parseWebUrl(text: string): string | null {
  const isWebUrl =
    text.length <= MAX_LENGTH.url &&
    /^https?:\/\//i.test(text) &&
    URL.canParse(text);
  return isWebUrl ? new URL(text).href : null;
}

export function parseSaleRow(
  values: SaleValues,
  format: SalesFormat,
  options: SalesFileOptions,
): SaleRow {
  assertCompleted(values);
  const title = parseRequiredText('title', values.title, MAX_LENGTH.title);
  const price = parseSalePrice(values, format, options.premiumPercent);
  const itemId = parseItemId(values.source_item_id);
  const orderId = parseOptionalText('order', values.order, MAX_LENGTH.itemId);
  const source = (values.source || options.source || '')
    .normalize('NFKC')
    .trim();
  const { credits, kind, year, edition, size } = parseIdentityFields(values);
  const country = parseCountry(values.country);
  const url = parseWebUrl(values.url);
  return {
    source: parseRequiredText('source', source, MAX_LENGTH.source),
    // One listing can sell in several orders on the same day.
    sourceItemId: orderId ? `${orderId}/${itemId}` : itemId,
    title,
    credits,
    statedFacts: {
      kind: kind ?? undefined,
      year: year ?? undefined,
      edition: edition ?? undefined,
      size: size ?? undefined,
      isLot: Number.parseInt(values.quantity, 10) > 1 || undefined,
      isVouched: options.isVouched || undefined,
    },
    soldPriceCents: price.cents,
    soldAt: format.parseDate(values.sold_at || options.soldAt || ''),
    currency: price.currency ?? 'USD',
    country: country ?? 'US',
    conditionText: parseOptionalText(
      'condition',
      values.condition,
      MAX_LENGTH.condition,
    ),
    url,
    isPremiumAdded: price.isPremiumAdded,
    isCurrencyAssumed: price.currency === null,
    isCountryAssumed: country === null,
    isUrlDropped: url === null && !isPlaceholder(values.url),
  };
}
