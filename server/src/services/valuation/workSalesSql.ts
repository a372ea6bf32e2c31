import { EPOCH_DATE } from '../../valuation/days';
import { WORK_COLUMNS } from '../catalog/catalogStore';

// Grouping sends what sales share once rather than once per sale.
const SALE_GROUPS_SQL = `
  SELECT printing_id AS "printingId", doubt, is_signed AS "isAutographed",
    is_lot AS "isLot", is_sample AS "isSample", is_unvouched AS "isUnvouched",
    country = 'US' AND currency = 'USD' AS "isUsSale",
    json_agg(json_build_array(
      sales.id, sold_at - DATE '${EPOCH_DATE}', sold_price_cents, grade
    )) AS sales
  FROM sales WHERE work_id = works.id AND sold_price_cents > 0
  GROUP BY printing_id, doubt, is_signed, is_lot, is_sample, is_unvouched,
    "isUsSale"`;

const STARTER_GUIDES_SQL = `
  SELECT "guidePriceCents" FROM catalog_entries,
    json_to_recordset(printing_rows) AS printing ("guidePriceCents" bigint)
  WHERE work_id = works.id AND starter_key IS NOT NULL AND "guidePriceCents" > 0`;

/** Selects a `WorkSalesRow` for each work. The caller appends a WHERE clause. */
export const SELECT_WORK_SALES = `
  SELECT ${WORK_COLUMNS},
    to_json(ARRAY(${STARTER_GUIDES_SQL})) AS "starterGuideCents",
    to_json(ARRAY(SELECT sale_group FROM (${SALE_GROUPS_SQL}) AS sale_group))
      AS "saleGroups"
  FROM works`;

// East of Greenwich, a user's today can be after the day on which values are made.
/** Selects an `OwnSaleRow` for each own sale. The caller appends a WHERE clause. */
export const SELECT_OWN_SALES = `
  SELECT user_id AS "userId", work_id AS "workId", sale_id AS id,
    printing_id AS "printingId", is_signed AS "isAutographed",
    least(sold_at, (created_at AT TIME ZONE 'UTC')::date)
      - DATE '${EPOCH_DATE}' AS "soldDay",
    sold_price_cents AS "priceCents", grade,
    ARRAY(SELECT sales.id FROM sales WHERE source_item_id = own_sales.id::text)
      AS "importedIds"
  FROM own_sales`;
