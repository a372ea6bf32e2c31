import { useCallback, useState } from 'react';

/** `selectedIds` is null outside selection mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const toggleId = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
