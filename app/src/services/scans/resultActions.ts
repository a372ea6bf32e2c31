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

/** What the user can do with an identified scan. Both need a connection. */
export function createResultActions(
  { api, queryClient }: UserContext,
  serverData: ServerData,
  scans: ScanService,
  editQueue: EditQueue,
) {
  return {
    async updateScan(id: string, changes: ScanChanges): Promise<Scan> {
      const queryKey = getScanQueryKey(id);
      try {
        const scan = await api.updateScan(id, changes);
        await queryClient.cancelQueries({ queryKey });
        await scans.storeScan(scan);
        return scan;
      } catch (error) {
        // If only the response was lost, saving would record the new state.
        void queryClient.invalidateQueries({ queryKey });
        throw error;
      }
    },

    async saveScan(input: SavePosterInput): Promise<Poster> {
      // The server would put a poster for an unknown collection in Unsorted.
      await editQueue.waitForCollection(input.collectionId);
      const poster = await api.savePoster(input);
      await Promise.all([
        serverData.storePoster(poster),
        serverData.scans.updateData(items => removeById(items, input.scanId)),
      ]);
      return poster;
    },
  };
}
