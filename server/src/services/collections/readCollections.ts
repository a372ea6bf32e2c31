import type { Collection as CollectionReply } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryPreparedRows } from '../../db/preparedQuery';
import { Collection } from '../../db/models/Collection';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

type CollectionRow = Omit<CollectionReply, 'createdAt'> & { createdAt: Date };

async function queryCollections(
  caller: Caller,
  collectionId: string | null,
  transaction?: Transaction,
): Promise<CollectionReply[]> {
  // A poster has at most one estimate, so the joins cannot multiply a total.
  const rows = await queryPreparedRows<CollectionRow>(
    `SELECT c.id, c.name, c.theme,
       c.is_unsorted AS "isUnsorted",
       c.created_at AS "createdAt",
       count(p.id) AS "posterCount",
       coalesce(sum(e.fair_cents), 0)::bigint AS "totalCents"
     FROM collections c
     LEFT JOIN posters p ON p.collection_id = c.id
       AND p.sold_date IS NULL AND p.sold_price_cents IS NULL
     LEFT JOIN value_estimates e ON e.poster_id = p.id
     WHERE c.user_id = $userId AND ($collectionId::uuid IS NULL OR c.id = $collectionId)
     GROUP BY c.id
     ORDER BY c.is_unsorted, c.created_at, c.name_key`,
    { userId: caller.id, collectionId },
    transaction,
  );
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Oldest first, then Unsorted. The phone hides Unsorted while it is empty. */
export function listCollections(
  caller: Caller,
  transaction?: Transaction,
): Promise<CollectionReply[]> {
  return queryCollections(caller, null, transaction);
}

export async function getCollection(
  caller: Caller,
  collectionId: string,
  transaction?: Transaction,
): Promise<CollectionReply> {
  const [collection] = await queryCollections(
    caller,
    collectionId,
    transaction,
  );
  if (!collection) throw createNotFoundError('collection');
  return collection;
}

export async function getUnsortedId(
  caller: Caller,
  transaction: Transaction,
): Promise<string> {
  const unsorted = await Collection.findOne({
    where: { userId: caller.id, isUnsorted: true },
    rejectOnEmpty: true,
    transaction,
  });
  return unsorted.id;
}

/**
 * Returns the id of the collection that a save or move lands in: Unsorted when
 * `collectionId` no longer exists. `transaction` must hold the user's lock.
 */
export async function resolveTargetCollectionId(
  caller: Caller,
  collectionId: string,
  transaction: Transaction,
): Promise<string> {
  const collection = await Collection.findByPk(collectionId, { transaction });
  if (!collection) return getUnsortedId(caller, transaction);
  if (collection.userId !== caller.id) throw createNotFoundError('collection');
  return collection.id;
}
