import {
  getCollectionNameKey,
  NAME_TAKEN_MESSAGE,
  UNSORTED_NAME,
  type CollectionFields,
  type Collection as CollectionReply,
} from '@foldline/contract';
import { UniqueConstraintError, type Transaction } from 'sequelize';
import { Collection } from '../../db/models/Collection';
import { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { assertCollectionQuota } from '../accounts/quotas';
import { withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import { findAppliedEdit, recordAppliedEdit } from '../appliedEdits';
import { getCollection, getUnsortedId } from './readCollections';

function rethrowAsNameTaken(error: unknown): never {
  if (!(error instanceof UniqueConstraintError)) throw error;
  throw new ApiError('name_taken', NAME_TAKEN_MESSAGE, {
    fields: { name: NAME_TAKEN_MESSAGE },
  });
}

async function findEditableCollection(
  caller: Caller,
  collectionId: string,
  transaction: Transaction,
): Promise<Collection> {
  const collection = await Collection.findOne({
    where: { id: collectionId, userId: caller.id },
    rejectOnEmpty: createNotFoundError('collection'),
    transaction,
  });
  if (collection.isUnsorted) {
    throw new ApiError(
      'invalid_state',
      `${UNSORTED_NAME} can't be renamed or deleted.`,
    );
  }
  return collection;
}

/** A repeated `id` returns the collection that it created. */
export function createCollection(
  caller: Caller,
  { id, name, theme = null }: CollectionFields & { id: string },
  now: Date,
): Promise<CollectionReply> {
  return withUserLock(caller.id, async transaction => {
    if (!(await Collection.findByPk(id, { transaction }))) {
      await assertCollectionQuota(caller.id, transaction);
      const nameKey = getCollectionNameKey(name);
      await Collection.create(
        { id, userId: caller.id, name, nameKey, theme, createdAt: now },
        { transaction },
      ).catch(rethrowAsNameTaken);
    }
    return getCollection(caller, id, transaction);
  });
}

export function editCollection(
  caller: Caller,
  collectionId: string,
  { editId, changes }: { editId: string; changes: Partial<CollectionFields> },
  now: Date,
): Promise<CollectionReply> {
  const editKey = { userId: caller.id, recordId: collectionId, editId };
  return withUserLock(caller.id, async transaction => {
    const collection = await findEditableCollection(
      caller,
      collectionId,
      transaction,
    );
    if (!(await findAppliedEdit(editKey, transaction))) {
      const nameKey = getCollectionNameKey(changes.name ?? collection.name);
      await collection
        .update({ ...changes, nameKey }, { transaction })
        .catch(rethrowAsNameTaken);
      await recordAppliedEdit(editKey, now, transaction);
    }
    return getCollection(caller, collectionId, transaction);
  });
}

/** Moves the posters to Unsorted without changing their `updatedAt`. */
export function deleteCollection(
  caller: Caller,
  collectionId: string,
  editId: string | undefined,
  now: Date,
): Promise<void> {
  const editKey = { userId: caller.id, recordId: collectionId, editId };
  return withUserLock(caller.id, async transaction => {
    if (await findAppliedEdit(editKey, transaction)) return;
    const collection = await findEditableCollection(
      caller,
      collectionId,
      transaction,
    );
    await Poster.update(
      { collectionId: await getUnsortedId(caller, transaction) },
      { where: { collectionId }, transaction },
    );
    await collection.destroy({ transaction });
    await recordAppliedEdit(editKey, now, transaction);
  });
}
