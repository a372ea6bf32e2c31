import { delay } from 'es-toolkit';
import { createError } from './errors';
import { createPhotoUpload } from './scans/photoUpload';
import type { UserContext } from './session/userContext';

export function createCloseUpReader(context: UserContext) {
  const { api, services, timing } = context;
  const { uploadPhoto } = createPhotoUpload(context);

  /** Resolves with the close-up's id once the server has read it. */
  return async function readCloseUp(fileUri: string): Promise<string> {
    const imageKey = await uploadPhoto(services.createId(), fileUri);
    const deadline = Date.now() + timing.pollTimeoutMs;
    let closeUp = await api.startCloseUp(imageKey);
    while (closeUp.status === 'reading') {
      if (Date.now() >= deadline) throw createError('timeout');
      await delay(timing.fastPollIntervalMs);
      closeUp = await api.getCloseUp(closeUp.id);
    }
    if (closeUp.status === 'failed') throw createError('photo_unreadable');
    return closeUp.id;
  };
}
