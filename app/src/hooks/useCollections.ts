import type { CollectionFields } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { findCollection } from '../services/records/recordsView';
import { useUserServices } from './contexts';
import { useRecordsSelector } from './useRecords';

/** `data` is null when the collection no longer exists. */
export function useCollection(id: string) {
  return useRecordsSelector(records => findCollection(records, id) ?? null);
}

/**
 * Works offline, and resolves with the new id. An invalid or duplicate name
 * rejects at once with `error.fields.name`.
 */
export function useCreateCollection() {
  const { collections } = useUserServices();
  return useMutation({ mutationFn: collections.createCollection });
}

interface RenameCollectionInput {
  /** The collection as it was when the form opened. */
  original: CollectionFields & { id: string };
  values: CollectionFields;
}

/** Works offline, and validates as `useCreateCollection` does. */
export function useRenameCollection() {
  const { collections } = useUserServices();
  return useMutation({
    mutationFn: ({ original, values }: RenameCollectionInput) =>
      collections.renameCollection(original, values),
  });
}

/** Takes the id. Works offline. The posters move to Unsorted. */
export function useDeleteCollection() {
  const { collections } = useUserServices();
  return useMutation({ mutationFn: collections.deleteCollection });
}
