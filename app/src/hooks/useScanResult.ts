import type {
  Poster,
  SavePosterInput,
  Scan,
  ScanChanges,
} from '@foldline/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getScanQueryKey } from '../services/queryClient';
import { removeById } from '../services/records/lists';
import type { UserServices } from '../services/session/userServices';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

/** After an error: the response may be lost, or the scan closed elsewhere. */
function refetchScan({ queryClient }: UserServices, id: string) {
  void queryClient.invalidateQueries({ queryKey: getScanQueryKey(id) });
}

/** Also updates the review list, and the posters when the scan is saved. */
export async function loadScan(
  { api, scans, serverData }: UserServices,
  id: string,
): Promise<Scan> {
  const scan = await api.getScan(id);
  if (scan.status !== 'identified') await scans.storeScan(scan);
  if (scan.status === 'saved') void serverData.refetchAll();
  return scan;
}

/** An identified scan. Its data is already cached when Processing finishes. */
export function useScanResult(id: string) {
  const user = useUserServices();
  const query = useQuery({
    queryKey: getScanQueryKey(id),
    queryFn: () => loadScan(user, id),
  });
  return useResource(query);
}

/** Changes the match, printing or grade. Calls run in order, before a save. */
export function useUpdateScan(id: string) {
  const user = useUserServices();
  return useMutation({
    scope: { id },
    mutationFn: (changes: ScanChanges) => user.api.updateScan(id, changes),
    async onSuccess(scan) {
      await user.queryClient.cancelQueries({ queryKey: getScanQueryKey(id) });
      await user.scans.storeScan(scan);
    },
    onError: () => refetchScan(user, id),
  });
}

export async function saveScan(
  { api, editQueue, serverData }: UserServices,
  input: SavePosterInput,
): Promise<Poster> {
  // The server would put a poster for an unknown collection in Unsorted.
  await editQueue.waitForCollection(input.collectionId);
  const poster = await api.savePoster(input);
  await Promise.all([
    serverData.storePoster(poster),
    serverData.scans.updateData(items => removeById(items, input.scanId)),
  ]);
  return poster;
}

/** Resolves with the poster. Accepts a collection that was just created. */
export function useSaveScan(id: string) {
  const user = useUserServices();
  return useMutation({
    scope: { id },
    mutationFn: (input: Omit<SavePosterInput, 'scanId'>) =>
      saveScan(user, { ...input, scanId: id }),
    onError: () => refetchScan(user, id),
  });
}

/** Takes the scan's id. Works in every stage, and cancels a running upload. */
export function useDiscardScan() {
  const user = useUserServices();
  return useMutation({
    mutationFn: user.scans.discardScan,
    onError: (_error, id) => refetchScan(user, id),
  });
}
