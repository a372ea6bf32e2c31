import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import {
  listScanProgress,
  type ScanProgress,
} from '../services/scans/scanProgress';
import { useUserServices } from './contexts';
import { useAccount } from './useAccount';
import { useFullPhoto } from './useImages';
import { useIsOnline } from './useIsOnline';

/**
 * Returns an async check to run before opening the camera: false means Paywall.
 * It asks the server only when the cached count says that no scan is left.
 */
export function useCanStartScan(): () => Promise<boolean> {
  return useUserServices().scans.canStartScan;
}

/**
 * Takes the URI from the camera or picker, and resolves once the photo is
 * stored. The scan continues when the screen unmounts.
 */
export function useStartScan() {
  const { scans } = useUserServices();
  return useMutation({ mutationFn: scans.startScan });
}

/** Every scan that is neither saved nor discarded, newest first. */
export function useScansToReview(): ScanProgress[] {
  const { scans, serverData } = useUserServices();
  const serverScans = useQuery(serverData.scans.options).data;
  const pendingScans = useStore(scans.pendingStore).items;
  const pollFailures = useStore(scans.failureStore);
  const discardedScans = useStore(scans.discardStore).items;
  const { scansLeft } = useAccount();
  const isOnline = useIsOnline();
  return useMemo(
    () =>
      listScanProgress({
        pendingScans,
        serverScans: serverScans ?? [],
        pollFailures,
        discardedScans,
        scansLeft,
        isOnline,
        getPhotoUri: scans.getPhotoUri,
      }),
    [
      pendingScans,
      serverScans,
      pollFailures,
      discardedScans,
      scansLeft,
      isOnline,
      scans,
    ],
  );
}

/**
 * Null once the scan is saved or discarded. Here `photoUri` falls back to the
 * server's image, and `uploadFraction` runs from 0 to 1.
 */
export function useScanProgress(id: string) {
  const { scans } = useUserServices();
  const progress = useScansToReview().find(scan => scan.id === id);
  const fraction = useStore(scans.uploadStore, upload =>
    upload.scanId === id ? upload.fraction : 0,
  );
  const serverUri = useFullPhoto(
    progress?.photoUri ? null : progress?.imageKey,
  ).data;

  // Stays on screen between the file's deletion and the image's download.
  const [initialUri] = useState(progress?.photoUri ?? null);

  // Covers a scan that was opened from the review list.
  const isIdentifying = progress?.stage === 'identifying';
  useEffect(() => {
    if (isIdentifying) void scans.pollScan(id);
  }, [scans, id, isIdentifying]);

  if (!progress) return null;
  return {
    ...progress,
    photoUri: progress.photoUri ?? serverUri ?? initialUri,
    uploadFraction: progress.imageKey ? 1 : fraction,
  };
}

/** Takes the scan's id, and resumes it from the step that failed. */
export function useRetryScan() {
  const { scans } = useUserServices();
  return useMutation({ mutationFn: scans.retryScan });
}
