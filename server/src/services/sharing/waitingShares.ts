import type { Grade, IsoDate } from '@foldline/contract';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { IS_ARTWORK_IMPORTED, IS_SALE_IMPORTED } from './shareStatus';

export interface WaitingShare extends Pick<
  CatalogWork,
  'title' | 'kind' | 'year' | 'credits'
> {
  /** An image's digest or a sale's id. Neither is derived from a user. */
  key: string;
}

export interface WaitingArtwork extends WaitingShare {
  imageKey: string;
}

export interface WaitingSale
  extends WaitingShare, Pick<CatalogPrinting, 'edition' | 'sizeLabel'> {
  isWorkPrivate: boolean;
  printingYear: number | null;
  isAutographed: boolean;
  source: string;
  soldPriceCents: number;
  soldAt: IsoDate;
  grade: Grade | null;
  url: string | null;
}

const WORK_FIELDS = 'works.title, works.kind, works.year, works.credits';

const SELECT_ARTWORKS = `
  SELECT encode(image_digest, 'hex') AS key, ${WORK_FIELDS},
    shared_artworks.image_key AS "imageKey"
  FROM shared_artworks
  JOIN posters ON posters.id = poster_id
  JOIN works ON works.id = work_id
  WHERE NOT ${IS_ARTWORK_IMPORTED}`;

const SELECT_SALES = `
  SELECT own_sale_id::text AS key, ${WORK_FIELDS},
    works.owner_id IS NOT NULL AS "isWorkPrivate",
    edition, size_label AS "sizeLabel", printings.year AS "printingYear",
    is_signed AS "isAutographed", own_sales.source, grade, url,
    sold_price_cents AS "soldPriceCents", sold_at AS "soldAt"
  FROM shared_sales
  JOIN own_sales ON own_sales.id = own_sale_id
  JOIN printings ON printings.id = printing_id
  JOIN works ON works.id = own_sales.work_id
  WHERE NOT ${IS_SALE_IMPORTED}`;

/** The order is by title and key, so it does not group one user's shares. */
function queryShares<Row extends WaitingShare>(
  sql: string,
  isNewOnly: boolean,
) {
  return queryRows<Row>(
    `SELECT * FROM (${sql}) AS share
     WHERE NOT ($isNewOnly AND key IN (SELECT key FROM exported_shares))
     ORDER BY title, key`,
    { isNewOnly },
  );
}

/** With `isNewOnly`, leaves out what an earlier export held. */
export async function loadWaitingShares(isNewOnly: boolean) {
  return {
    artworks: await queryShares<WaitingArtwork>(SELECT_ARTWORKS, isNewOnly),
    sales: await queryShares<WaitingSale>(SELECT_SALES, isNewOnly),
  };
}
