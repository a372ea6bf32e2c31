import { EPOCH_DATE } from '../../valuation/days';

/**
 * Selects `SaleGroupRow`s from `source`, a relation with the columns of `sales`.
 * Grouping sends and normalizes each identity once rather than once per sale.
 */
export function getSaleGroupsSql(source: string): string {
  return `
    SELECT title_key AS "titleKey", work_id AS "workId", kind, year,
      edition_key AS "editionKey", size_key AS "sizeKey", credits,
      is_signed AS "isSigned", is_lot AS "isLot", is_sample AS "isSample",
      country = 'US' AND currency = 'USD' AS "isUsSale",
      json_agg(json_build_array(
        id, sold_at - DATE '${EPOCH_DATE}', sold_price_cents, grade
      )) AS sales
    FROM ${source}
    GROUP BY title_key, work_id, kind, year, edition_key, size_key, credits,
      is_signed, is_lot, is_sample, "isUsSale"`;
}
