import { useMutation } from '@tanstack/react-query';
import { useDataContext, useUserServices } from './contexts';
import { getRecordRequest, type OwnRecord } from './useSales';

/** Downloads the record's image card and opens the share sheet. */
export function useShareCard(record: OwnRecord) {
  const { editQueue, http } = useUserServices();
  const { sharing } = useDataContext().services;
  return useMutation({
    // The server draws the card, so pending changes go first.
    scope: 'scanId' in record ? { id: record.scanId } : undefined,
    async mutationFn() {
      if ('posterId' in record) await editQueue.flushEdits();
      const { path } = getRecordRequest(record);
      await http.sendWithTransport(`${path}/card.jpg`, request =>
        sharing.shareDownload({
          ...request,
          fileName: 'foldline-poster.jpg',
          mimeType: 'image/jpeg',
        }),
      );
    },
  });
}
