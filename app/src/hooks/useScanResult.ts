import type { SavePosterInput, ScanChanges } from '@foldline/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getScanQueryKey } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

/** An identified scan. Its data is already cached when Processing finishes. */
export function useScanResult(id: string) {
  const { results } = useUserServices();
  const query = useQuery({
    queryKey: getScanQueryKey(id),
    queryFn: () => results.loadScan(id),
  });
  return useResource(query);
}

/** Changes the match, printing or grade. Calls run in order, before a save. */
export function useUpdateScan(id: string) {
  const { results } = useUserServices();
  return useMutation({
    scope: { id },
    mutationFn: (changes: ScanChanges) => results.updateScan(id, changes),
  });
}

/** Resolves with the poster. Accepts a collection that was just created. */
export function useSaveScan(id: string) {
  const { results } = useUserServices();
  return useMutation({
    scope: { id },
    mutationFn: (input: Omit<SavePosterInput, 'scanId'>) =>
      results.saveScan({ ...input, scanId: id }),
  });
}
