import {
  listPhotos,
  MAX_PHOTOS_PER_POSTER,
  PHOTO_LIMIT_MESSAGE,
  type PhotoChange,
  type PhotoLabel,
  type Poster,
} from '@foldline/contract';
import { AppError } from '../errors';
import type { RecordsView } from '../records/recordsView';
import type { EditQueue } from './editQueue';
import { isPhotoEdit } from './types';

export function createPhotoActions(view: RecordsView, queue: EditQueue) {
  const { pendingPhotos } = queue;

  async function changePhoto({ id, title }: Poster, change: PhotoChange) {
    const earlierEdits = queue.store
      .getState()
      .items.filter(
        edit =>
          isPhotoEdit(edit) &&
          edit.change.imageKey === change.imageKey &&
          edit.targetId === id,
      );
    await queue.enqueueEdits([
      { type: 'changePhoto', targetId: id, targetName: title, change },
    ]);
    // A photo that is removed while it waits is never uploaded.
    if (change.action === 'remove') {
      await Promise.all(earlierEdits.map(edit => queue.dismissEdit(edit.id)));
    }
  }

  async function addPhoto(
    poster: Poster,
    sourceUri: string,
    label: PhotoLabel,
  ) {
    const current = view.getRecords()?.postersById.get(poster.id) ?? poster;
    if (listPhotos(current).length >= MAX_PHOTOS_PER_POSTER) {
      throw new AppError({
        code: 'quota_exceeded',
        message: PHOTO_LIMIT_MESSAGE,
      });
    }
    const imageKey = await pendingPhotos.savePhoto(sourceUri);
    try {
      await changePhoto(poster, { action: 'add', imageKey, label });
    } catch (error) {
      await pendingPhotos.deletePhoto(imageKey);
      throw error;
    }
  }

  return {
    changePhoto,

    /** Queues every photo that it can, then rejects with the first failure. */
    async addPhotos(poster: Poster, sourceUris: string[], label: PhotoLabel) {
      const errors: unknown[] = [];
      for (const uri of sourceUris) {
        await addPhoto(poster, uri, label).catch(error => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    },
  };
}
