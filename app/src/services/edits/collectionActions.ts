import {
  collectionFieldsSchema,
  getCollectionNameKey,
  getFieldErrors,
  NAME_TAKEN_MESSAGE,
  type CollectionFields,
} from '@foldline/contract';
import { pickBy } from 'es-toolkit';
import { AppError } from '../errors';
import type { RecordsView } from '../records/recordsView';
import type { UserContext } from '../session/userContext';
import { createMutex } from '../tasks/scheduling';
import type { EditQueue } from './editQueue';

export function createCollectionActions(
  { services }: UserContext,
  view: RecordsView,
  { enqueueEdits }: EditQueue,
) {
  const getCollections = () => view.getRecords()?.collections ?? [];
  const getName = (id: string) =>
    getCollections().find(collection => collection.id === id)?.name;

  function validateFields(id: string, input: CollectionFields) {
    const result = collectionFieldsSchema.safeParse(input);
    if (!result.success) {
      const fields = getFieldErrors(result.error);
      const message = Object.values(fields).join('. ');
      throw new AppError({ code: 'invalid_input', message, fields });
    }
    const nameKey = getCollectionNameKey(result.data.name);
    const isNameTaken = getCollections().some(
      other => other.id !== id && getCollectionNameKey(other.name) === nameKey,
    );
    if (isNameTaken) {
      throw new AppError({
        code: 'name_taken',
        message: NAME_TAKEN_MESSAGE,
        fields: { name: NAME_TAKEN_MESSAGE },
      });
    }
    return result.data;
  }

  async function createCollection(input: CollectionFields): Promise<string> {
    const targetId = services.createId();
    const fields = validateFields(targetId, input);
    await enqueueEdits([
      {
        type: 'createCollection',
        targetId,
        targetName: fields.name,
        fields,
        createdAt: new Date().toISOString(),
      },
    ]);
    return targetId;
  }

  // The name check sees a new collection only once its edit is stored.
  const runExclusive = createMutex();

  return {
    /** Resolves with the id of the new collection. */
    createCollection: (input: CollectionFields) =>
      runExclusive(() => createCollection(input)),

    /** Queues only the fields of `input` that differ from `original`. */
    async renameCollection(
      original: CollectionFields & { id: string },
      input: CollectionFields,
    ) {
      const fields = pickBy(
        validateFields(original.id, input),
        (value, field) => value !== undefined && value !== original[field],
      );
      if (Object.keys(fields).length === 0) return;
      await enqueueEdits([
        {
          type: 'updateCollection',
          targetId: original.id,
          targetName: original.name,
          fields,
        },
      ]);
    },

    async deleteCollection(targetId: string) {
      const targetName = getName(targetId);
      if (!targetName) return;
      await enqueueEdits([{ type: 'deleteCollection', targetId, targetName }]);
    },
  };
}
