import {
  clear,
  createStore,
  del,
  entries,
  get,
  set,
  type UseStore,
} from 'idb-keyval';
import type { ImageLoader, PhotoFiles } from '../../../app/src/services/device';
import { fetchBlob } from './blobs';

const photoStore = createStore('foldline-photos', 'files');

export const photoFiles: PhotoFiles = {
  saveFile: async (sourceUri, fileName) =>
    set(fileName, await fetchBlob(sourceUri), photoStore),
  async getFileUri(fileName) {
    const blob = await get<Blob>(fileName, photoStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deleteFile: fileName => del(fileName, photoStore),
};

const imageStores: Record<string, UseStore> = {};

function getImageStore(userId: string): UseStore {
  return (imageStores[userId] ??= createStore(
    `foldline-images-${userId}`,
    'files',
  ));
}

export const imageLoader: ImageLoader = {
  async listImages(userId) {
    const files = await entries<string, Blob>(getImageStore(userId));
    return Object.fromEntries(
      files.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
    );
  },
  async downloadImage({ url, headers, userId, fileName }) {
    const blob = await fetchBlob(url, headers);
    await set(fileName, blob, getImageStore(userId));
    return URL.createObjectURL(blob);
  },
  deleteImage: (userId, fileName) => del(fileName, getImageStore(userId)),
  deleteAllImages: userId => clear(getImageStore(userId)),
};
