import { stringify } from 'csv-stringify/sync';
import { compact, uniqBy } from 'es-toolkit';
import type { WaitingSale, WaitingShare } from './waitingShares';

const WORK_COLUMNS = ['title', 'kind', 'year', 'credits'];
const SALE_COLUMNS = [
  ...['source', 'source_item_id', ...WORK_COLUMNS, 'edition', 'size'],
  ...['sold_price', 'currency', 'sold_at', 'condition', 'url'],
];

function renderRows(columns: string[], rows: object[]): string {
  // Users typed this text, and the operator reviews it in a spreadsheet.
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
  });
}

function toWorkCells({ title, kind, year, credits }: WaitingShare) {
  return { title, kind, year, credits: credits.join('; ') };
}

/** `year` dates the work, so a later printing has its own year in the edition. */
function formatEdition(sale: WaitingSale): string {
  const { edition, printingYear, year, isAutographed } = sale;
  return compact([
    edition ?? 'Original',
    edition !== null && printingYear !== year && printingYear,
    isAutographed && 'autographed',
  ]).join(', ');
}

/** The query and credentials of a copied link can identify its user. */
function removeUrlDetails(text: string | null): string | null {
  const url = URL.parse(text ?? '');
  return url && url.origin + url.pathname;
}

/** Relative to the catalog file. */
export function getImagePath({ key }: WaitingShare): string {
  return `images/${key}.jpg`;
}

/** One row for each image, and one for each unlisted work that only has sales. */
export function renderCatalog(
  artworks: WaitingShare[],
  sales: WaitingSale[],
): string {
  const getWorkKey = (share: WaitingShare) =>
    JSON.stringify(toWorkCells(share));
  const artworkKeys = new Set(artworks.map(getWorkKey));
  const unlistedSales = sales.filter(
    sale => sale.isWorkPrivate && !artworkKeys.has(getWorkKey(sale)),
  );
  return renderRows(
    [...WORK_COLUMNS, 'image'],
    [
      ...artworks.map(artwork => ({
        ...toWorkCells(artwork),
        image: getImagePath(artwork),
      })),
      ...uniqBy(unlistedSales, getWorkKey).map(toWorkCells),
    ],
  );
}

export function renderSales(sales: WaitingSale[]): string {
  return renderRows(
    SALE_COLUMNS,
    sales.map(sale => ({
      ...toWorkCells(sale),
      source: sale.source,
      // Valuation finds the author's own copy of the sale by this id.
      source_item_id: sale.key,
      edition: formatEdition(sale),
      size: sale.sizeLabel,
      sold_price: (sale.soldPriceCents / 100).toFixed(2),
      currency: 'USD',
      sold_at: sale.soldAt,
      condition: sale.grade,
      url: removeUrlDetails(sale.url),
    })),
  );
}
