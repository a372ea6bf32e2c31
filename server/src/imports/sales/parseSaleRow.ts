import { COUNTRY_ADJECTIVES } from '../../catalog/countries';
import { normalizeText } from '../../catalog/normalizeTitle';
import { findSize } from '../../catalog/sizes';
import type { SaleDescription } from '../listing/readSale';
import { assertNotWithdrawn } from '../report';
import {
  isPlaceholder,
  parseIdentityFields,
  parseOptionalText,
  parseRequiredText,
} from '../values/fields';
import { stripHtml } from '../values/html';
import type { SaleValues } from './columns';
import { parseRowKey, type RowKey, type SaleKey } from './saleKey';
import { parseSalePrice, type SalePrice } from './salePrice';
import type { SalesFileOptions, SalesFormat } from './salesFormat';
import { assertSold } from './status';

const MAX_LENGTH = { title: 500, country: 60, condition: 2000, url: 2000 };

const US_NAMES =
  /^(?:u ?s(?: ?a)?|united states(?: of america)?|american?|domestic)$/;
/** On a marketplace, "Format" is how the item was offered. */
const SELLING_FORMAT =
  /auction|fixed|buy.?it.?now|^bin$|offer|^(?:poster|print)s?$/i;
const SIZE_VARIATION = /\b(?:sizes?|dimensions|format) ?: ?([^,;\]]{1,60})/i;

/** What is stored of a row, apart from its link to the catalog. */
export interface StatedSale extends SaleKey, SaleDescription {
  soldPriceCents: number;
  currency: string;
  country: string;
  url: string | null;
}

export interface SaleRow extends StatedSale {
  key: RowKey;
  price: SalePrice;
  isCountryAssumed: boolean;
  isUrlDropped: boolean;
}

function parseCountry(text: string): string | null {
  const country = parseOptionalText('country', text, MAX_LENGTH.country);
  if (country === null) return null;
  return US_NAMES.test(normalizeText(country)) ? 'US' : country.toUpperCase();
}

function parseOrigin(text: string): string | undefined {
  if (isPlaceholder(text)) return undefined;
  const name = normalizeText(text);
  if (US_NAMES.test(name)) return undefined;
  return Object.hasOwn(COUNTRY_ADJECTIVES, name)
    ? COUNTRY_ADJECTIVES[name]
    : 'foreign';
}

function parseWebUrl(text: string): string | null {
  const isWebUrl = text.length <= MAX_LENGTH.url && /^https?:\/\//i.test(text);
  return (isWebUrl && URL.parse(text)?.href) || null;
}

/** A format's name says more than dimensions: a quad and a 30x40 measure alike. */
function selectSizeText({ size, format, variations }: SaleValues): string {
  if (format && !SELLING_FORMAT.test(format) && (!size || findSize(format))) {
    return format;
  }
  return size || (SIZE_VARIATION.exec(stripHtml(variations))?.[1] ?? '');
}

/** `orderLines` are the lines of the row's order, with the row itself. */
export function parseSaleRow(
  values: SaleValues,
  orderLines: SaleValues[],
  format: SalesFormat,
  options: SalesFileOptions,
): SaleRow {
  assertSold(values);
  const title = parseRequiredText(
    'title',
    stripHtml(values.title),
    MAX_LENGTH.title,
  );
  const price = parseSalePrice(
    values,
    orderLines,
    format,
    options.premiumPercent,
  );
  const key = parseRowKey(values, format, options);
  assertNotWithdrawn(key.sourceItemId, options.withdrawnShareKeys);
  const { credits, kind, year, edition, size } = parseIdentityFields({
    kind: values.kind,
    year: values.year,
    edition: stripHtml(values.edition),
    size: stripHtml(selectSizeText(values)),
    credits: stripHtml(values.credits),
  });
  const country = parseCountry(values.country);
  const url = parseWebUrl(values.url);
  return {
    source: key.source,
    sourceItemId: key.sourceItemId,
    soldAt: key.soldAt,
    title,
    credits,
    statedFacts: {
      kind: kind ?? undefined,
      year: year ?? undefined,
      edition: edition ?? undefined,
      size: size ?? undefined,
      origin: parseOrigin(values.origin),
      isLot: price.isLot || undefined,
      isVouched: options.isVouched || undefined,
    },
    soldPriceCents: price.cents,
    currency: price.currency ?? 'USD',
    country: country ?? 'US',
    conditionText: parseOptionalText(
      'condition',
      values.condition,
      MAX_LENGTH.condition,
    ),
    url,
    key,
    price,
    isCountryAssumed: country === null,
    isUrlDropped: url === null && !isPlaceholder(values.url),
  };
}
