import type { PrintingCheckQuery, ScanChanges } from '@foldline/contract';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useCapturePhoto } from './useCapturePhoto';
import { useResource } from './useResource';
import { getRecordRequest, type OwnRecord } from './useSales';
import { useUpdateScan } from './useScanResult';
import { useServices } from './useServices';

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
  const { path } = getRecordRequest(record);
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
  const { camera } = useServices();
  const reading = useMutation({ mutationFn: useUserServices().readCloseUp });
  const capture = useCapturePhoto(reading.mutate);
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
