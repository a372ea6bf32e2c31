import { withTimeout } from 'es-toolkit';
import type { UploadRequest } from './device';
import type { UserContext } from './session/userContext';

type Upload = Omit<UploadRequest, 'url' | 'headers' | 'signal'>;

/** POSTs a file with a total deadline, and resolves with the response's body. */
export function sendUpload(
  { http, services, timing }: UserContext,
  path: string,
  upload: Upload,
  controller = new AbortController(),
): Promise<string> {
  const { signal } = controller;
  return http.sendWithTransport(path, async request => {
    const uploadFile = () =>
      services.uploader.uploadFile({ ...request, ...upload, signal });
    try {
      return await withTimeout(uploadFile, timing.uploadTimeoutMs);
    } catch (error) {
      controller.abort();
      throw error;
    }
  });
}
