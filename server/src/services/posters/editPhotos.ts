import {
  applyPhotoChange,
  listPhotos,
  MAX_PHOTOS_PER_POSTER,
  PHOTO_LIMIT_MESSAGE,
  type PhotoChange,
  type PhotoEdit,
  type Poster,
  type PosterPhoto,
} from '@foldline/contract';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import { findAppliedEdit, recordAppliedEdit } from '../appliedEdits';
import { markImageUsed } from '../images/images';
import { withdrawUnshareableArtwork } from '../sharing/artworkShares';
import { findOwnPoster } from './findOwnPoster';
import { getPoster } from './readPosters';

function assertApplicable(photos: PosterPhoto[], change: PhotoChange): void {
  if (photos.some(photo => photo.imageKey === change.imageKey)) return;
  if (change.action !== 'add') throw createNotFoundError('photo');
  if (photos.length >= MAX_PHOTOS_PER_POSTER) {
    throw new ApiError('quota_exceeded', PHOTO_LIMIT_MESSAGE);
  }
}

export function editPhotos(
  caller: Caller,
  posterId: string,
  { editId, change }: PhotoEdit,
  now: Date,
): Promise<Poster> {
  const editKey = { userId: caller.id, recordId: posterId, editId };
  return withUserLock(caller.id, async transaction => {
    const poster = await findOwnPoster(caller, posterId, transaction);
    if (!(await findAppliedEdit(editKey, transaction))) {
      assertApplicable(listPhotos(poster), change);
      await markImageUsed(caller, change.imageKey, now, transaction);
      await poster.update(applyPhotoChange(poster, change), { transaction });
      await withdrawUnshareableArtwork(poster, transaction);
      await recordAppliedEdit(editKey, now, transaction);
    }
    return getPoster(caller, posterId, transaction);
  });
}
