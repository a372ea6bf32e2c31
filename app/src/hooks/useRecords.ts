import { useStore } from 'zustand';
import type { Records } from '../services/records/recordsView';
import { useUserServices } from './contexts';
import { useResource, type Resource } from './useResource';

/** Re-renders only when the selected part changes. `select` must not allocate. */
export function useRecordsSelector<T>(
  select: (records: Records) => T,
): Resource<T> {
  const { recordsView, serverData } = useUserServices();
  const data = useStore(
    recordsView,
    ({ records }) => records && select(records),
  );
  const error = useStore(recordsView, state =>
    state.records ? null : state.error,
  );
  return useResource({ data, error, refetch: serverData.refetchAll });
}

/** All collections and posters with the grand totals, queued edits applied. */
export function useRecords(): Resource<Records> {
  return useRecordsSelector(records => records);
}
