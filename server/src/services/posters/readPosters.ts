import type { Estimate, Poster, PosterPage } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

const PAGE_SIZE = 500;

const SELECT_OWN_POSTERS = `
  SELECT p.id, p.title, p.kind, p.year, p.edition, p.rarity, p.seller, p.notes,
    to_json(p.credits) AS credits,
    to_json(p.tags) AS tags,
    p.user_id AS "userId",
    p.collection_id AS "collectionId",
    p.image_key AS "imageKey",
    p.display_image_key AS "displayImageKey",
    p.size_label AS "sizeLabel",
    p.is_rarity_estimated AS "isRarityEstimated",
    p.condition_grade AS "conditionGrade",
    p.purchase_price_cents AS "purchasePriceCents",
    p.purchase_date AS "purchaseDate",
    p.created_at AS "createdAt",
    p.updated_at AS "updatedAt",
    'USD' AS "purchaseCurrency",
    e.fair_cents AS "currentValueCents",
    e.computed_at AS "valueUpdatedAt",
    json_build_object(
      'lowCents', e.low_cents, 'fairCents', e.fair_cents, 'highCents', e.high_cents,
      'compCount', e.comp_count, 'method', e.method, 'isSample', e.is_sample
    ) AS estimate
  FROM posters p
  LEFT JOIN value_estimates e ON e.poster_id = p.id
  WHERE p.user_id = $userId`;

interface PosterRow extends Omit<
  Poster,
  'createdAt' | 'updatedAt' | 'valueUpdatedAt' | 'estimate'
> {
  createdAt: Date;
  updatedAt: Date;
  valueUpdatedAt: Date | null;
  /** Meaningful only when `valueUpdatedAt` is set. */
  estimate: Omit<Estimate, 'computedAt'>;
}

function toPoster(row: PosterRow): Poster {
  const computedAt = row.valueUpdatedAt?.toISOString() ?? null;
  return {
    ...row,
    estimate: computedAt ? { ...row.estimate, computedAt } : null,
    valueUpdatedAt: computedAt,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function getPoster(
  caller: Caller,
  posterId: string,
  transaction?: Transaction,
): Promise<Poster> {
  const [row] = await queryRows<PosterRow>(
    `${SELECT_OWN_POSTERS} AND p.id = $posterId`,
    { userId: caller.id, posterId },
    transaction,
  );
  if (!row) throw createNotFoundError('poster');
  return toPoster(row);
}

/** Pages by id, so that a write between two pages never skips a poster. */
export async function getPosterPage(
  caller: Caller,
  cursor: string | null = null,
): Promise<PosterPage> {
  const rows = await queryRows<PosterRow>(
    `${SELECT_OWN_POSTERS} AND ($cursor::uuid IS NULL OR p.id > $cursor)
     ORDER BY p.id LIMIT $rowLimit`,
    { userId: caller.id, cursor, rowLimit: PAGE_SIZE + 1 },
  );
  const posters = rows.slice(0, PAGE_SIZE).map(toPoster);
  const lastId = posters.at(-1)?.id ?? null;
  return { posters, nextCursor: rows.length > PAGE_SIZE ? lastId : null };
}

/** Ordered by title. Without `collectionId`, covers every collection. */
export async function listPosters(
  caller: Caller,
  collectionId: string | null,
  transaction: Transaction,
): Promise<Poster[]> {
  const rows = await queryRows<PosterRow>(
    `${SELECT_OWN_POSTERS} AND ($collectionId::uuid IS NULL OR p.collection_id = $collectionId)
     ORDER BY p.title_key, p.year, p.id`,
    { userId: caller.id, collectionId },
    transaction,
  );
  return rows.map(toPoster);
}
