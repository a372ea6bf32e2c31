import { setTimeout } from 'node:timers/promises';
import { queryRows } from '../../db/connection';

async function getCatalogRevision(): Promise<number> {
  const [row] = await queryRows<{ revision: number }>(
    'SELECT revision FROM catalog_revision',
  );
  return row?.revision ?? 0;
}

/**
 * Calls `load` now, and again whenever an import has changed the catalog. Once
 * a reload has taken `reloadTimeoutMs`, callers get the previous value until it
 * finishes.
 */
export async function createCatalogCache<Value>(
  load: () => Promise<Value>,
  reloadTimeoutMs: number,
  getRevision: () => Promise<unknown> = getCatalogRevision,
) {
  // The revision is read first, so an import during a load causes another load.
  const loadSnapshot = async () => ({
    revision: await getRevision(),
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
    if ((await getRevision()) !== snapshot.revision) {
      pendingReload ??= Promise.race([
        reloadSnapshot(),
        setTimeout(reloadTimeoutMs, undefined, { ref: false }),
      ]);
      await pendingReload;
    }
    return snapshot.value;
  }

  return { getCurrent };
}
