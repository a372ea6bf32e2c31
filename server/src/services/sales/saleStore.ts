import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { SaleImport } from '../../db/models/SaleImport';
import type { SaleLink } from '../../imports/listing/SaleLinker';
import type { StatedSale } from '../../imports/sales/parseSaleRow';

/** The columns that hold a `StatedSale`. */
export const STATED_COLUMNS = `source, source_item_id, sold_at, title, credits,
  stated_facts, sold_price_cents, currency, country, condition_text, url`;

const LINK_COLUMNS = `work_id, printing_id, doubt, is_lot, is_signed,
  is_unvouched, grade`;

export const SELECT_STATED_FIELDS = `
  sales.source, source_item_id AS "sourceItemId", sold_at AS "soldAt",
  sales.title, sales.credits, stated_facts AS "statedFacts",
  sold_price_cents AS "soldPriceCents", currency, country,
  condition_text AS "conditionText", url`;

/** Rows whose JSON keys are the names of the table's columns. */
const ROWS_SQL = 'json_populate_recordset(NULL::sales, $rows) AS row';

/** "a, b" becomes "row.a, row.b". */
export function qualifyColumns(columns: string, table: string): string {
  return columns.replace(/\w+/g, `${table}.$&`);
}

export function toLinkColumns(link: SaleLink) {
  return {
    work_id: link.work?.id ?? null,
    printing_id: link.printing?.id ?? null,
    doubt: link.doubt,
    is_lot: link.facts.isLot,
    is_signed: link.facts.isAutographed,
    is_unvouched: link.facts.isUnvouched,
    grade: link.facts.grade,
  };
}

export type LinkColumns = ReturnType<typeof toLinkColumns>;

export function toSaleColumns(sale: StatedSale, link: SaleLink) {
  return {
    source: sale.source,
    source_item_id: sale.sourceItemId,
    sold_at: sale.soldAt,
    title: sale.title,
    credits: sale.credits,
    stated_facts: sale.statedFacts,
    sold_price_cents: sale.soldPriceCents,
    currency: sale.currency,
    country: sale.country,
    condition_text: sale.conditionText,
    url: sale.url,
    ...toLinkColumns(link),
  };
}

export type SaleColumns = ReturnType<typeof toSaleColumns>;

export async function insertSales(
  rows: SaleColumns[],
  { id: importId, isSample }: SaleImport,
  transaction: Transaction,
): Promise<void> {
  const columns = `${STATED_COLUMNS}, ${LINK_COLUMNS}`;
  await queryRows(
    `INSERT INTO sales (import_id, is_sample, ${columns})
     SELECT $importId, $isSample, ${columns} FROM ${ROWS_SQL}`,
    { importId, isSample, rows: JSON.stringify(rows) },
    transaction,
  );
}

async function updateColumns(
  columns: string,
  rows: { id: number }[],
  transaction: Transaction,
): Promise<void> {
  if (rows.length === 0) return;
  await queryRows(
    `UPDATE sales SET (${columns}) = (${qualifyColumns(columns, 'row')})
     FROM ${ROWS_SQL} WHERE sales.id = row.id`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}

export function updateSales(
  rows: (SaleColumns & { id: number })[],
  transaction: Transaction,
): Promise<void> {
  return updateColumns(`${STATED_COLUMNS}, ${LINK_COLUMNS}`, rows, transaction);
}

export function updateLinks(
  rows: (LinkColumns & { id: number })[],
  transaction: Transaction,
): Promise<void> {
  return updateColumns(LINK_COLUMNS, rows, transaction);
}

export interface LinkedSale extends StatedSale, LinkColumns {
  id: number;
  isExcluded: boolean;
  isOfCataloguedFilm: boolean;
}

/** Streams the sales that meet `conditionSql`, in batches. */
export async function* readLinkedSales(
  conditionSql: string,
  transaction: Transaction,
): AsyncGenerator<LinkedSale[]> {
  const runQuery = (sql: string) =>
    queryRows<LinkedSale>(sql, undefined, transaction);
  // A cursor does not see the updates that are made while it is open.
  await runQuery(`
    DECLARE linked_sales NO SCROLL CURSOR FOR SELECT * FROM (
      SELECT sales.id, import_id, is_excluded AS "isExcluded", ${SELECT_STATED_FIELDS},
        ${LINK_COLUMNS}, films.id IS NOT NULL AS "isOfCataloguedFilm"
      FROM sales LEFT JOIN works AS films ON films.id = work_id
        AND films.source = 'catalog' AND kind = 'movie' AND year IS NOT NULL
    ) AS sale WHERE ${conditionSql}`);
  for (;;) {
    const sales = await runQuery('FETCH 5000 FROM linked_sales');
    if (sales.length === 0) break;
    yield sales;
  }
  await runQuery('CLOSE linked_sales');
}
