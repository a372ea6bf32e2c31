import type { Poster, PosterPage } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryPreparedRows } from '../../db/preparedQuery';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

const PAGE_SIZE = 500;

/** SQL for what `Date.toISOString` gives. */
function toIsoTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const SELECT_POSTER_FIELDS = `
  SELECT p.id, p.title, p.kind, p.year, p.edition, p.rarity, p.seller, p.notes,
    p.credits, p.tags, p.decade, p.backing, p.restoration, p.frame,
    p.work_id AS "workId",
    p.printing_id AS "printingId",
    (SELECT type FROM printings WHERE id = p.printing_id) AS "printingType",
    p.is_printing_confirmed AS "isPrintingConfirmed",
    p.grade_source AS "gradeSource",
    p.is_signed AS "isSigned",
    p.signed_by AS "signedBy",
    p.copy_number AS "copyNumber",
    p.measured_size AS "measuredSize",
    p.user_id AS "userId",
    p.collection_id AS "collectionId",
    p.image_key AS "imageKey",
    p.display_image_key AS "displayImageKey",
    p.cover_label AS "coverLabel",
    p.other_photos AS "otherPhotos",
    p.photo_version AS "photoVersion",
    p.size_label AS "sizeLabel",
    p.is_rarity_estimated AS "isRarityEstimated",
    p.condition_grade AS "conditionGrade",
    p.purchase_price_cents AS "purchasePriceCents",
    p.purchase_date AS "purchaseDate",
    p.location,
    p.own_value_cents AS "ownValueCents",
    p.own_value_source AS "ownValueSource",
    p.own_value_date AS "ownValueDate",
    p.sold_price_cents AS "soldPriceCents",
    p.sold_date AS "soldDate",
    ${toIsoTimestampSql('p.created_at')} AS "createdAt",
    ${toIsoTimestampSql('p.updated_at')} AS "updatedAt",
    'USD' AS "purchaseCurrency",
    e.fair_cents AS "currentValueCents",
    ${toIsoTimestampSql('e.computed_at')} AS "valueUpdatedAt",
    CASE WHEN e.poster_id IS NOT NULL THEN json_build_object(
      'lowCents', e.low_cents, 'fairCents', e.fair_cents, 'highCents', e.high_cents,
      'compCount', e.comp_count, 'method', e.method, 'source', e.source,
      'ownCompCount', e.own_comp_count, 'isSample', e.is_sample,
      'computedAt', ${toIsoTimestampSql('e.computed_at')}
    ) END AS estimate`;

// Node parses one JSON value in half the time of two dozen columns.
const SELECT_OWN_POSTERS = `
  SELECT to_json(poster) AS poster
  FROM posters p
  LEFT JOIN value_estimates e ON e.poster_id = p.id
  CROSS JOIN LATERAL (${SELECT_POSTER_FIELDS}) AS poster
  WHERE p.user_id = $userId`;

async function queryPosters(
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Poster[]> {
  const rows = await queryPreparedRows<{ poster: Poster }>(
    sql,
    bind,
    transaction,
  );
  return rows.map(row => row.poster);
}

export async function getPoster(
  caller: Caller,
  posterId: string,
  transaction?: Transaction,
): Promise<Poster> {
  const [poster] = await queryPosters(
    `${SELECT_OWN_POSTERS} AND p.id = $posterId`,
    { userId: caller.id, posterId },
    transaction,
  );
  if (!poster) throw createNotFoundError('poster');
  return poster;
}

/** Leaves out the ids that are not the caller's posters. */
export function getPostersByIds(
  caller: Caller,
  posterIds: string[],
): Promise<Poster[]> {
  return queryPosters(`${SELECT_OWN_POSTERS} AND p.id = ANY($posterIds)`, {
    userId: caller.id,
    posterIds,
  });
}

/** Pages by id, so that a write between two pages never skips a poster. */
export async function getPosterPage(
  caller: Caller,
  cursor: string | null = null,
): Promise<PosterPage> {
  const rows = await queryPosters(
    `${SELECT_OWN_POSTERS} AND ($cursor::uuid IS NULL OR p.id > $cursor)
     ORDER BY p.id LIMIT $rowLimit`,
    { userId: caller.id, cursor, rowLimit: PAGE_SIZE + 1 },
  );
  const posters = rows.slice(0, PAGE_SIZE);
  const lastId = posters.at(-1)?.id ?? null;
  return { posters, nextCursor: rows.length > PAGE_SIZE ? lastId : null };
}

/** Ordered by title. Without `collectionId`, covers every collection. */
export async function listPosters(
  caller: Caller,
  collectionId: string | null,
  transaction: Transaction,
): Promise<Poster[]> {
  return queryPosters(
    `${SELECT_OWN_POSTERS} AND ($collectionId::uuid IS NULL OR p.collection_id = $collectionId)
     ORDER BY p.title_key, p.year, p.id`,
    { userId: caller.id, collectionId },
    transaction,
  );
}
