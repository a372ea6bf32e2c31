import path from 'node:path';
import {
  formatDollars,
  MAX_LENGTH,
  MAX_PURCHASE_PRICE_CENTS,
  type Kind,
} from '@foldline/contract';
import { attempt } from 'es-toolkit';
import {
  assertNotWithdrawn,
  CellError,
  RowError,
  type ImportReport,
} from '../report';
import { openTable, type TableOptions } from '../table/openTable';
import {
  IDENTITY_ALIASES,
  isPlaceholder,
  parseIdentityFields,
  parseOptionalText,
  parseRarity,
  parseRequiredText,
  parseTextList,
  parseYear,
} from '../values/fields';
import { detectDecimalMark, parsePrice } from '../values/price';
import type { CatalogRow, PrintingRow } from './types';

const MAX_HOW_TO_TELL_LENGTH = 500;
/** An import holds its rows and the whole catalog in memory. */
const MAX_ROW_COUNT = 100_000;

export const CATALOG_ALIASES = {
  title: ['title', 'poster title', 'film title', 'movie title', 'name', 'work'],
  ...IDENTITY_ALIASES,
  kind: [...IDENTITY_ALIASES.kind, 'type', 'category'],
  size: [...IDENTITY_ALIASES.size, 'format'],
  us_year: ['us_year', 'us release year'],
  aliases: ['aliases', 'alias', 'aka', 'also known as', 'other titles'],
  guide_price: ['guide_price', 'guide', 'guide value', 'guide price usd'],
  rarity: ['rarity', 'rarity tier'],
  how_to_tell: ['how_to_tell'],
  image: ['image', 'image path', 'image file', 'reference image'],
};

export interface CatalogFileOptions extends TableOptions {
  /** The kind of rows that name none. */
  kind?: Kind;
  withdrawnShareKeys?: Set<string>;
}

function resolveImagePath(
  text: string,
  filePath: string,
  { withdrawnShareKeys }: CatalogFileOptions,
): string | null {
  if (isPlaceholder(text)) return null;
  if (/^https?:/i.test(text)) {
    throw new CellError(
      'image',
      text,
      'is a web address; download it and give its path',
    );
  }
  const relativePath = text.replaceAll('\\', '/');
  assertNotWithdrawn(path.parse(relativePath).name, withdrawnShareKeys);
  return path.resolve(path.dirname(filePath), relativePath);
}

function parseGuidePrice(text: string): number | null {
  if (isPlaceholder(text)) return null;
  // parsePrice's own messages name options that only sales:import has.
  const [, price] = attempt(() =>
    parsePrice(text, detectDecimalMark(text) ?? 'point'),
  );
  if (price && (price.currency ?? 'USD') === 'USD') return price.cents || null;
  throw new CellError(
    'guide_price',
    text,
    `is not a dollar amount such as 1,250.00, up to ${formatDollars(MAX_PURCHASE_PRICE_CENTS)}`,
  );
}

export function parsePrintingRow(
  values: Record<keyof typeof CATALOG_ALIASES, string>,
  defaultKind?: Kind,
): PrintingRow {
  const title = parseRequiredText('title', values.title, MAX_LENGTH.title);
  const fields = parseIdentityFields(values);
  const kind = fields.kind ?? defaultKind;
  if (!kind) throw new RowError('kind is blank; fill it in or pass --kind');
  return {
    title,
    aliases: parseTextList(
      'a title in aliases',
      values.aliases,
      MAX_LENGTH.title,
    ),
    kind,
    year: fields.year,
    credits: fields.credits,
    usYear: parseYear('us_year', values.us_year),
    edition: fields.edition,
    sizeLabel: fields.size,
    guidePriceCents: parseGuidePrice(values.guide_price),
    rarity: parseRarity(values.rarity),
    howToTell: parseOptionalText(
      'how_to_tell',
      values.how_to_tell,
      MAX_HOW_TO_TELL_LENGTH,
    ),
  };
}

/** Returns the valid rows and records the others in `report`. */
export async function readCatalogFile(
  filePath: string,
  options: CatalogFileOptions,
  report: ImportReport & { unreadColumnNames?: string[] },
): Promise<CatalogRow[]> {
  const table = await openTable(filePath, CATALOG_ALIASES, {
    ...options,
    maxRowCount: MAX_ROW_COUNT,
  });
  table.requireColumn('title');
  if (!options.kind) table.requireColumn('kind', '--kind KIND');
  const currencySymbol = table.getHiddenCurrencySymbol();
  if (currencySymbol && table.getColumnName('guide_price')) {
    throw new Error(
      `The workbook shows amounts in ${currencySymbol}, but guide_price must be in dollars.`,
    );
  }
  report.unreadColumnNames = table.getUnreadColumnNames();
  const parsedRows = table.parseRows(
    ({ line, values }) => ({
      ...parsePrintingRow(values, options.kind),
      line,
      imagePath: resolveImagePath(values.image, filePath, options),
    }),
    report,
  );
  const rows: CatalogRow[] = [];
  for await (const row of parsedRows) rows.push(row);
  return rows;
}
