import { delay } from 'es-toolkit';
import { createError } from './errors';
import { uploadImage } from './scans/photoUpload';
import type { UserContext } from './session/userContext';

/** Resolves with the close-up's id once the server has read it. */
export async function readCloseUp(
  context: UserContext,
  fileUri: string,
): Promise<string> {
  const { api, timing } = context;
  const imageKey = await uploadImage(context, fileUri);
  const deadline = Date.now() + timing.pollTimeoutMs;
  let closeUp = await api.startCloseUp(imageKey);
  while (closeUp.status === 'reading') {
    if (Date.now() >= deadline) throw createError('timeout');
    await delay(timing.fastPollIntervalMs);
    closeUp = await api.getCloseUp(closeUp.id);
  }
  if (closeUp.status === 'failed') throw createError('photo_unreadable');
  return closeUp.id;
}
