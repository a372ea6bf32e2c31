import { imageUploadSchema } from '@foldline/contract';
import { withTimeout } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { parseBody } from '../api/responses';
import type { AuthorizedRequest } from '../device';
import type { UserContext } from '../session/userContext';

interface UploadState {
  /** The scan whose photo is being uploaded, or was uploaded last. */
  scanId: string | null;
  fraction: number;
}

/** Uploads one photo at a time, with progress and a total deadline. */
export function createPhotoUpload({
  http,
  services,
  timing,
  lifecycle,
}: UserContext) {
  const store = createStore<UploadState>(() => ({ scanId: null, fraction: 0 }));
  let controller = new AbortController();
  lifecycle.addCleanup(() => controller.abort());

  async function sendFile(request: AuthorizedRequest, fileUri: string) {
    controller = new AbortController();
    const uploadFile = () =>
      services.uploader.uploadFile({
        ...request,
        fieldName: 'image',
        fileUri,
        signal: controller.signal,
        onProgress: fraction => store.setState({ fraction }),
      });
    try {
      return await withTimeout(uploadFile, timing.uploadTimeoutMs);
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  return {
    store,

    /** Resolves with the image key. */
    async uploadPhoto(scanId: string, fileUri: string): Promise<string> {
      store.setState({ scanId, fraction: 0 });
      const body = await http.sendWithTransport('/images', request =>
        sendFile(request, fileUri),
      );
      return parseBody(imageUploadSchema, body).imageKey;
    },

    abortUpload(scanId: string) {
      if (store.getState().scanId === scanId) controller.abort();
    },
  };
}
