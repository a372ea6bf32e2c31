import type {
  Poster,
  SavePosterInput,
  Scan,
  ScanChanges,
} from '@foldline/contract';
import type { EditQueue } from '../edits/editQueue';
import { getScanQueryKey } from '../queryClient';
import { removeById } from '../records/lists';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import type { ScanService } from './scanService';

/** The requests of the Result screen, which keep its cached scan current. */
export function createResultActions(
  { api, queryClient }: UserContext,
  serverData: ServerData,
  scans: ScanService,
  editQueue: EditQueue,
) {
  /** The response may have been lost, or another device may have closed the scan. */
  async function refetchOnError<T>(id: string, request: Promise<T>) {
    try {
      return await request;
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey: getScanQueryKey(id) });
      throw error;
    }
  }

  return {
    /** Also updates the review list, and the posters when the scan is saved. */
    async loadScan(id: string): Promise<Scan> {
      const scan = await api.getScan(id);
      if (scan.status !== 'identified') await scans.storeScan(scan);
      if (scan.status === 'saved') void serverData.refetchAll();
      return scan;
    },

    async updateScan(id: string, changes: ScanChanges): Promise<Scan> {
      const scan = await refetchOnError(id, api.updateScan(id, changes));
      await queryClient.cancelQueries({ queryKey: getScanQueryKey(id) });
      await scans.storeScan(scan);
      return scan;
    },

    discardScan: (id: string) => refetchOnError(id, scans.discardScan(id)),

    async saveScan(input: SavePosterInput): Promise<Poster> {
      // The server would put a poster for an unknown collection in Unsorted.
      await editQueue.waitForCollection(input.collectionId);
      const poster = await refetchOnError(input.scanId, api.savePoster(input));
      await Promise.all([
        serverData.storePoster(poster),
        serverData.scans.updateData(items => removeById(items, input.scanId)),
      ]);
      return poster;
    },
  };
}
