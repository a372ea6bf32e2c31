import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Records } from '../services/records/recordsView';
import { useUserServices } from './contexts';
import { useResource, type Resource } from './useResource';

/** A part of the records. It keeps its reference while it is unchanged. */
export function useRecordsSelector<T>(
  select: (records: Records) => T,
): Resource<T> {
  const { editQueue, recordsView, serverData } = useUserServices();
  const collections = useQuery(serverData.collections.options);
  const posters = useQuery(serverData.posters.options);
  // Re-renders when an edit is queued or confirmed.
  useStore(editQueue.store);
  const records = collections.data && posters.data && recordsView.getRecords();
  return useResource({
    data: records && select(records),
    error: collections.error ?? posters.error,
    refetch: serverData.refetchAll,
  });
}

/** All collections and posters with the grand totals, queued edits applied. */
export function useRecords(): Resource<Records> {
  return useRecordsSelector(records => records);
}
