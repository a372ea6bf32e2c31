import { imageUploadSchema } from '@foldline/contract';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { parseBody } from '../api/responses';
import type { UserContext } from '../session/userContext';
import { sendUpload } from '../uploads';

interface UploadState {
  /** The scan whose photo is being uploaded, or was uploaded last. */
  scanId: string | null;
  fraction: number;
}

/** Uploads one photo at a time, with progress and a total deadline. */
export function createPhotoUpload(context: UserContext) {
  const store = createStore<UploadState>(() => ({ scanId: null, fraction: 0 }));
  let controller = new AbortController();
  context.lifecycle.addCleanup(() => controller.abort());

  return {
    store,

    /** Resolves with the image key. */
    async uploadPhoto(scanId: string, fileUri: string): Promise<string> {
      store.setState({ scanId, fraction: 0 });
      controller = new AbortController();
      const onProgress = (fraction: number) => store.setState({ fraction });
      const body = await sendUpload(
        context,
        '/images',
        { fieldName: 'image', fileUri, onProgress },
        controller,
      );
      return parseBody(imageUploadSchema, body).imageKey;
    },

    abortUpload(scanId: string) {
      if (store.getState().scanId === scanId) controller.abort();
    },
  };
}

/** Uploads a photo that belongs to no scan. Resolves with the image key. */
export async function uploadImage(
  context: UserContext,
  fileUri: string,
  imageKey?: string,
): Promise<string> {
  const path = imageKey ? `/images?imageKey=${imageKey}` : '/images';
  const body = await sendUpload(context, path, {
    fieldName: 'image',
    fileUri,
    onProgress: noop,
  });
  return parseBody(imageUploadSchema, body).imageKey;
}
