import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../services/errors';
import { getScanQueryKey } from '../services/queryClient';
import { getReviewGroup } from '../utils/scanReview';
import { useUserServices } from './contexts';
import { useAccount } from './useAccount';
import { saveScan } from './useScanResult';
import { useScansToReview } from './useScans';

/** The free scans that no waiting photo needs. Null means unlimited. */
export function useAvailableScanCount(): number | null {
  const { scansLeft } = useAccount();
  const activeCount = useScansToReview().filter(
    scan => getReviewGroup(scan) === 'active',
  ).length;
  return scansLeft === null ? null : Math.max(0, scansLeft - activeCount);
}

/** Reloads the review list, whose values an added sale may have changed. */
export function useRefetchScans(): () => Promise<void> {
  return useUserServices().serverData.scans.refetchData;
}

/** Starts a scan for each photo. An unreadable photo stops no other. */
export function useStartScans() {
  const { scans } = useUserServices();
  return useMutation({
    async mutationFn(photoUris: string[]) {
      let startedCount = 0;
      let unreadableCount = 0;
      for (const photoUri of photoUris) {
        try {
          if ((await scans.startScan(photoUri)).status === 'limit') break;
          startedCount += 1;
        } catch (error) {
          if (!hasErrorCode(error, 'photo_unreadable')) throw error;
          unreadableCount += 1;
        }
      }
      return { startedCount, unreadableCount };
    },
  });
}

/**
 * Saves scans in order and resolves with their posters. After a failure, the
 * scans that were not reached stay in the review list.
 */
export function useSaveScans() {
  const user = useUserServices();
  return useMutation({
    async mutationFn({
      scanIds,
      collectionId,
    }: {
      scanIds: string[];
      collectionId: string;
    }) {
      const posters = [];
      for (const scanId of scanIds) {
        posters.push(await saveScan(user, { scanId, collectionId }));
        void user.queryClient.invalidateQueries({
          queryKey: getScanQueryKey(scanId),
        });
      }
      return posters;
    },
    // The response may be lost, or a scan closed on another device.
    onError: () => void user.serverData.refetchAll(),
  });
}
