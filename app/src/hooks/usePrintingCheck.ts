import type { PrintingCheckQuery, ScanChanges } from '@foldline/contract';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { createError } from '../services/errors';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useDataContext, useUserServices } from './contexts';
import { useResource } from './useResource';
import type { OwnRecord } from './useSales';
import { useUpdateScan } from './useScanResult';

/** The fields that a scan and a poster both accept. */
export type PrintingChanges = Pick<
  ScanChanges,
  | 'printingId'
  | 'newPrinting'
  | 'isPrintingConfirmed'
  | 'measuredSize'
  | 'copyNumber'
>;

/** Needs a connection. Keeps the previous answer while the next one loads. */
export function usePrintingCheck(record: OwnRecord, query: PrintingCheckQuery) {
  const { api } = useUserServices();
  const path =
    'scanId' in record
      ? `/scans/${record.scanId}`
      : `/posters/${record.posterId}`;
  const result = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'printingCheck', record, query],
    queryFn: () => api.checkPrinting(path, query),
    placeholderData: keepPreviousData,
    // The answer depends on the record's printing, which the key does not hold.
    gcTime: 0,
  });
  return { ...useResource(result), isOutdated: result.isPlaceholderData };
}

/** Takes or picks a close-up and has it read. Cancelling keeps the previous one. */
export function useCloseUp() {
  const { camera, photoPicker, photoResizer } = useDataContext().services;
  const reading = useMutation({ mutationFn: useUserServices().readCloseUp });
  const capture = useMutation({
    async mutationFn(source: 'camera' | 'library') {
      if (source === 'camera' && !(await camera.requestPermission())) {
        throw createError('camera_denied');
      }
      try {
        const uri = await (source === 'camera'
          ? photoPicker.takePhoto()
          : photoPicker.pickPhoto());
        return uri && (await photoResizer.resizePhoto(uri));
      } catch (error) {
        throw createError('photo_unreadable', error);
      }
    },
    onSuccess(uri) {
      if (uri) reading.mutate(uri);
    },
  });
  return {
    id: reading.data,
    photoUri: reading.variables,
    isReading: reading.isPending,
    captureError: capture.error,
    readingError: reading.error,
    addPhoto: capture.mutate,
    readPhoto: reading.mutate,
    openSettings: camera.openSettings,
  };
}

export type CloseUpState = ReturnType<typeof useCloseUp>;

/** A poster's change is queued, so it works offline. */
export function useChangePrinting(record: OwnRecord) {
  const { posters, recordsView } = useUserServices();
  const id = 'scanId' in record ? record.scanId : record.posterId;
  const updateScan = useUpdateScan(id);
  const editPoster = useMutation({
    async mutationFn(changes: PrintingChanges) {
      // Looked up now, because Undo must be compared with the switched poster.
      const poster = recordsView.getRecords()?.postersById.get(id);
      if (poster) await posters.editPoster(poster, changes);
    },
  });
  return 'scanId' in record ? updateScan : editPoster;
}
