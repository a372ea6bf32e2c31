import { formatCount } from '@foldline/contract';
import { useState } from 'react';
import { showErrorToast, showToast } from '../../components/Toast';
import { useAvailableScanCount, useStartScans } from '../../hooks/useScanBatch';
import { useStartScan } from '../../hooks/useScans';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import type { CameraHandle } from '../../services/device';

const MAX_PICKED_PHOTO_COUNT = 50;

/** Starts scans from the camera or library. A batch stays on the camera between photos. */
export function useSubmitPhotos({ navigation, route }: ScreenProps<'Scan'>) {
  const { collectionId, isBatch } = route.params ?? {};
  const { photoPicker } = useServices();
  const availableCount = useAvailableScanCount();
  const startScan = useStartScan();
  const startScans = useStartScans();
  const [isBusy, setIsBusy] = useState(false);

  function openReview(skippedCount = 0) {
    if (navigation.isFocused())
      navigation.popTo('ScanReview', { collectionId, skippedCount });
  }

  async function submitPhoto(photoUri?: string | null) {
    if (!photoUri) return;
    const result = await startScan.mutateAsync(photoUri);
    if (!navigation.isFocused()) return;
    if (result.status === 'limit') {
      navigation.navigate('Paywall', { reason: 'scan_limit' });
      return;
    }
    if (isBatch) return;
    if (result.status === 'queued')
      navigation.popTo('Tabs', { screen: 'Collections' });
    else
      navigation.replace('Processing', { collectionId, scanId: result.scanId });
  }

  async function submitPhotos(photoUris: string[]) {
    if (photoUris.length === 0) return;
    const { startedCount, unreadableCount } = await startScans.mutateAsync(
      photoUris.slice(0, availableCount ?? photoUris.length),
    );
    if (unreadableCount > 0) {
      showToast(
        `${formatCount(unreadableCount, 'photo')} could not be opened.`,
        'notice',
      );
    }
    if (unreadableCount < photoUris.length) {
      openReview(photoUris.length - startedCount - unreadableCount);
    }
  }

  async function runAction(action: () => Promise<void>) {
    setIsBusy(true);
    await action().catch(showErrorToast);
    setIsBusy(false);
  }

  return {
    isBusy,
    availableCount,
    openReview: () => openReview(),
    takePhoto: (camera: CameraHandle | null) =>
      runAction(async () => submitPhoto(await camera?.capturePhoto())),
    pickPhotos: () =>
      runAction(async () =>
        isBatch
          ? submitPhotos(await photoPicker.pickPhotos(MAX_PICKED_PHOTO_COUNT))
          : submitPhoto(await photoPicker.pickPhoto()),
      ),
  };
}
