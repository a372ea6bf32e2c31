import { isTransientError } from '../errors';
import { removeById } from '../records/lists';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { loadDurableList } from '../storage/durableList';
import { createSyncTask } from '../tasks/syncTask';

/**
 * Discarded scans that the server may have, because the request that starts
 * them got no response. Each stays hidden until the server has discarded it.
 */
export async function loadDiscards(
  context: UserContext,
  serverData: ServerData,
) {
  const { api, storage } = context;
  const outbox = await loadDurableList<{ id: string }>(
    storage,
    'discardedScans',
  );

  const sendDiscards = createSyncTask(context, async () => {
    for (const { id } of outbox.getItems()) {
      await api.discardScan(id).catch(error => {
        if (isTransientError(error)) throw error;
      });
      await serverData.scans.updateData(scans => removeById(scans, id));
      await outbox.removeItem(id);
    }
  });

  return {
    store: outbox.store,
    sendDiscards,

    async addDiscard(id: string) {
      await outbox.forceAddItem({ id });
      void sendDiscards();
    },
  };
}

export type Discards = Awaited<ReturnType<typeof loadDiscards>>;
