import { memoize } from 'es-toolkit';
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

const blobsByName = new Map<string, Blob>();
const getObjectUrl = memoize((blob: Blob) => URL.createObjectURL(blob));

export const imageLoader: ImageLoader = {
  async listImages(userId) {
    const files = await entries<string, Blob>(getImageStore(userId));
    files.forEach(([fileName, blob]) => blobsByName.set(fileName, blob));
    return files.map(([fileName]) => fileName);
  },
  getImageUri: (_userId, fileName) => getObjectUrl(blobsByName.get(fileName)!),
  async downloadImage({ url, headers, userId, fileName }) {
    const blob = await fetchBlob(url, headers);
    await set(fileName, blob, getImageStore(userId));
    blobsByName.set(fileName, blob);
    return getObjectUrl(blob);
  },
  deleteImage: (userId, fileName) => del(fileName, getImageStore(userId)),
  deleteAllImages: userId => clear(getImageStore(userId)),
};
