import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createError, ignoreError } from '../errors';
import type { UserContext } from '../session/userContext';

const getFileName = (id: string) => `${id}.jpg`;

/** The photos that await upload in the documents directory, each under an id. */
export async function loadPendingPhotos(
  { services }: UserContext,
  ids: string[],
) {
  const { photoFiles, photoResizer } = services;
  // Not persisted: the documents directory moves when iOS updates the app.
  const store = createStore<Record<string, string | null>>(() => ({}));

  async function resolveUri(id: string) {
    const uri = await photoFiles.getFileUri(getFileName(id));
    store.setState({ [id]: uri });
  }

  async function deletePhoto(id: string) {
    store.setState(uris => omit(uris, [id]), true);
    await photoFiles.deleteFile(getFileName(id)).catch(ignoreError);
  }

  await Promise.all(ids.map(resolveUri));

  return {
    store,
    deletePhoto,
    getPhotoUri: (id: string) => store.getState()[id] ?? null,

    /** Resizes and stores the photo. Resolves with its new id. */
    async savePhoto(sourceUri: string): Promise<string> {
      const resizedUri = await photoResizer
        .resizePhoto(sourceUri)
        .catch(error => {
          throw createError('photo_unreadable', error);
        });
      const id = services.createId();
      try {
        await photoFiles.saveFile(resizedUri, getFileName(id));
        await resolveUri(id);
        return id;
      } catch (error) {
        await deletePhoto(id);
        throw createError('storage_full', error);
      }
    },

    async deleteAllPhotos() {
      await Promise.all(Object.keys(store.getState()).map(deletePhoto));
    },
  };
}

export type PendingPhotos = Awaited<ReturnType<typeof loadPendingPhotos>>;
