import type { Failure } from '../errors';
import type { UserContext } from '../session/userContext';
import { loadDurableList } from '../storage/durableList';
import { loadPendingPhotos } from '../storage/pendingPhotos';

/** Persisted: a change to this type needs a migration in storage/format.ts. */
export interface PendingScan {
  id: string;
  createdAt: string;
  /** Null until the photo is uploaded. */
  imageKey: string | null;
  /** Why automatic processing stopped. Null while the scan is queued. */
  failure: Failure | null;
}

/** The scans whose photo is still on the phone. */
export async function loadPendingScans(context: UserContext) {
  const scans = await loadDurableList<PendingScan>(
    context.storage,
    'pendingScans',
  );
  const photos = await loadPendingPhotos(
    context,
    scans.getItems().map(({ id }) => id),
  );

  return {
    store: scans.store,
    getScans: scans.getItems,
    findScan: scans.findItem,
    updateScan: scans.updateItem,
    getPhotoUri: photos.getPhotoUri,
    deleteAllPhotos: photos.deleteAllPhotos,

    /** Resizes and stores the photo. Resolves with the id of the new scan. */
    async addScan(sourceUri: string): Promise<string> {
      const id = await photos.savePhoto(sourceUri);
      const createdAt = new Date().toISOString();
      try {
        await scans.addItems([
          { id, createdAt, imageKey: null, failure: null },
        ]);
        return id;
      } catch (error) {
        await photos.deletePhoto(id);
        throw error;
      }
    },

    async removeScan(id: string) {
      await scans.removeItem(id);
      await photos.deletePhoto(id);
    },
  };
}

export type PendingScans = Awaited<ReturnType<typeof loadPendingScans>>;
