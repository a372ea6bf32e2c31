import { setTimeout } from 'node:timers/promises';
import { queryRows } from '../../db/connection';

/** How long a scan waits for a reload before it uses the previous catalog. */
const RELOAD_TIMEOUT_MS = 20_000;

async function getCatalogRevision(): Promise<number> {
  const [row] = await queryRows<{ revision: number }>(
    'SELECT revision FROM catalog_revision',
  );
  return row?.revision ?? 0;
}

/** Calls `load` now, and again whenever an import has changed the catalog. */
export async function createCatalogCache<Value>(load: () => Promise<Value>) {
  // The revision is read first, so an import during a load causes another load.
  const loadSnapshot = async () => ({
    revision: await getCatalogRevision(),
    value: await load(),
  });
  let snapshot = await loadSnapshot();
  let pendingReload: Promise<void> | null = null;

  async function reloadSnapshot(): Promise<void> {
    try {
      snapshot = await loadSnapshot();
    } finally {
      pendingReload = null;
    }
  }

  async function getCurrent(): Promise<Value> {
    if ((await getCatalogRevision()) !== snapshot.revision) {
      pendingReload ??= Promise.race([
        reloadSnapshot(),
        setTimeout(RELOAD_TIMEOUT_MS, undefined, { ref: false }),
      ]);
      await pendingReload;
    }
    return snapshot.value;
  }

  return { getCurrent };
}
