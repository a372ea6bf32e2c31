import { EPOCH_DATE } from '../../valuation/days';
import { WORK_COLUMNS } from '../catalog/catalogStore';

// Grouping sends what sales share once rather than once per sale.
const SALE_GROUPS_SQL = `
  SELECT printing_id AS "printingId", doubt, is_signed AS "isAutographed",
    is_lot AS "isLot", is_sample AS "isSample",
    country = 'US' AND currency = 'USD' AS "isUsSale",
    json_agg(json_build_array(
      sales.id, sold_at - DATE '${EPOCH_DATE}', sold_price_cents, grade
    )) AS sales
  FROM sales WHERE work_id = works.id
  GROUP BY printing_id, doubt, is_signed, is_lot, is_sample, "isUsSale"`;

/** Selects a `WorkSalesRow` for each work. The caller appends a WHERE clause. */
export const SELECT_WORK_SALES = `
  SELECT ${WORK_COLUMNS},
    to_json(ARRAY(SELECT sale_group FROM (${SALE_GROUPS_SQL}) AS sale_group))
      AS "saleGroups"
  FROM works`;
