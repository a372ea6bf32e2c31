import {
  isScanReviewable,
  type Poster,
  type PosterChanges,
  type SavePosterInput,
  type Scan,
  type ScanChanges,
} from '@foldline/contract';
import { useMutation, useQuery, type Mutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { AppError } from '../services/errors';
import { getScanQueryKey } from '../services/queryClient';
import { removeById } from '../services/records/lists';
import type { UserServices } from '../services/session/userServices';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

const LOST_CHANGE_MESSAGE =
  'Your last change did not go through, so nothing was saved. Check the result, then save again.';

const getUpdateMutationKey = (id: string) => ['updateScan', id];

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
  if (!isScanReviewable(scan)) await scans.storeScan(scan);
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
    mutationKey: getUpdateMutationKey(id),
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

export interface SaveScanInput {
  collectionId: string;
  purchase?: Pick<PosterChanges, 'purchasePriceCents' | 'purchaseDate'>;
}

/** Resolves with the poster. Accepts a collection that was just created. */
export function useSaveScan(id: string) {
  const user = useUserServices();
  const awaitedUpdatesRef = useRef<Mutation[]>([]);
  return useMutation({
    scope: { id },
    // Runs at once, whereas `mutationFn` waits for the scope's earlier calls.
    onMutate() {
      awaitedUpdatesRef.current = user.queryClient
        .getMutationCache()
        .findAll({ mutationKey: getUpdateMutationKey(id), status: 'pending' });
    },
    async mutationFn({ collectionId, purchase }: SaveScanInput) {
      if (awaitedUpdatesRef.current.some(update => update.state.error)) {
        throw new AppError({
          code: 'invalid_state',
          message: LOST_CHANGE_MESSAGE,
        });
      }
      const poster = await saveScan(user, { scanId: id, collectionId });
      if (purchase) await user.posters.editPoster(poster, purchase);
      return poster;
    },
    onError: () => refetchScan(user, id),
  });
}

/**
 * Takes the scan's id. Works in every stage, and cancels a running upload.
 * `onDiscardingChange` is called before the discard, and again if it fails.
 */
export function useDiscardScan(
  onDiscardingChange?: (isDiscarding: boolean) => void,
) {
  const user = useUserServices();
  return useMutation({
    mutationFn: user.scans.discardScan,
    onMutate: () => onDiscardingChange?.(true),
    onError(_error, id) {
      onDiscardingChange?.(false);
      return refetchScan(user, id);
    },
  });
}
