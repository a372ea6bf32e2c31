import { useCallback, useState } from 'react';

/**
 * `selectedIds` is null outside selection mode. It omits the ids that have left
 * `items` since they were selected.
 */
export function useSelection(items: { id: string }[]) {
  const [requestedIds, setRequestedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const selectedIds =
    requestedIds &&
    new Set(items.map(({ id }) => id).filter(id => requestedIds.has(id)));
  const toggleId = useCallback((id: string) => {
    setRequestedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setRequestedIds(new Set(ids)),
    endSelection: () => setRequestedIds(null),
  };
}
