import { createError, ignoreError, type Failure } from '../errors';
import type { UserContext } from '../session/userContext';
import { loadDurableList } from '../storage/durableList';

/** Persisted: a change to this type needs a migration in storage/format.ts. */
export interface PendingScan {
  id: string;
  createdAt: string;
  /** Null until the photo is uploaded. */
  imageKey: string | null;
  /** Why automatic processing stopped. Null while the scan is queued. */
  failure: Failure | null;
}

const getFileName = (scanId: string) => `${scanId}.jpg`;

/** The scans whose photo is still on the phone. */
export async function loadPendingScans({ services, storage }: UserContext) {
  const { photoFiles, photoResizer } = services;
  const scans = await loadDurableList<PendingScan>(storage, 'pendingScans');
  // Not persisted: the documents directory moves when iOS updates the app.
  const photoUris = new Map<string, string | null>();

  async function resolvePhotoUri(id: string) {
    photoUris.set(id, await photoFiles.getFileUri(getFileName(id)));
  }

  async function deletePhoto(id: string) {
    photoUris.delete(id);
    await photoFiles.deleteFile(getFileName(id)).catch(ignoreError);
  }

  await Promise.all(scans.getItems().map(({ id }) => resolvePhotoUri(id)));

  return {
    store: scans.store,
    getScans: scans.getItems,
    findScan: scans.findItem,
    updateScan: scans.updateItem,
    getPhotoUri: (id: string) => photoUris.get(id) ?? null,

    /** Resizes and stores the photo. Resolves with the id of the new scan. */
    async addScan(sourceUri: string): Promise<string> {
      const resizedUri = await photoResizer
        .resizePhoto(sourceUri)
        .catch(error => {
          throw createError('photo_unreadable', error);
        });
      const id = services.createId();
      const createdAt = new Date().toISOString();
      try {
        await photoFiles.saveFile(resizedUri, getFileName(id));
        await resolvePhotoUri(id);
        await scans.addItems([
          { id, createdAt, imageKey: null, failure: null },
        ]);
        return id;
      } catch (error) {
        await deletePhoto(id);
        throw createError('storage_full', error);
      }
    },

    async removeScan(id: string) {
      await scans.removeItem(id);
      await deletePhoto(id);
    },

    async deleteAllPhotos() {
      await Promise.all([...photoUris.keys()].map(deletePhoto));
    },
  };
}

export type PendingScans = Awaited<ReturnType<typeof loadPendingScans>>;
