import { ignoreError, ignoreNotFound } from '../errors';
import { getPhotoSource, type ImageCache } from '../images';
import { getShareQueryKey } from '../queryClient';
import type { ServerData } from '../records/serverData';
import { uploadImage } from '../scans/photoUpload';
import type { UserContext } from '../session/userContext';
import type { PendingPhotos } from '../storage/pendingPhotos';
import type { QueuedPhotoEdit } from './types';

/** Returns a function that sends one photo change and caches the response. */
export function createPhotoSender(
  context: UserContext,
  serverData: ServerData,
  images: ImageCache,
  pendingPhotos: PendingPhotos,
) {
  async function uploadPhoto(imageKey: string) {
    const uri = pendingPhotos.getPhotoUri(imageKey);
    // The file is missing when an earlier run has already sent this edit.
    if (uri) await uploadImage(context, uri, imageKey);
    // Keeps the photo visible when its pending file is deleted.
    await images
      .loadImage(getPhotoSource(imageKey, 'thumbnail'))
      .catch(ignoreError);
  }

  return async function sendPhotoEdit(edit: QueuedPhotoEdit): Promise<void> {
    const { id: editId, targetId, change } = edit;
    if (change.action === 'add') await uploadPhoto(change.imageKey);
    const request = context.api.changePhotos(targetId, { editId, change });
    const poster = await (change.action === 'remove'
      ? request.catch(ignoreNotFound)
      : request);
    if (poster) await serverData.storePoster(poster);
    else await serverData.reloadPoster(targetId);
    void context.queryClient.invalidateQueries({
      queryKey: getShareQueryKey(targetId),
    });
  };
}
