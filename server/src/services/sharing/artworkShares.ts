import { createHash } from 'node:crypto';
import { listShareablePhotos, type ArtworkShare } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServiceContext } from '../context';
import { readImage } from '../images/images';
import { findOwnPoster } from '../posters/findOwnPoster';
import { assertWithdrawable, IS_ARTWORK_IMPORTED } from './shareStatus';

// A scan in which no sheet was found has its whole photo as the display image.
const SELECT_SHARE = `
  SELECT images.key AS "imageKey",
    CASE WHEN shared_artworks.poster_id IS NULL THEN 'private'
      WHEN ${IS_ARTWORK_IMPORTED} THEN 'imported' ELSE 'waiting' END AS status
  FROM posters
  LEFT JOIN shared_artworks ON poster_id = posters.id
  LEFT JOIN scans ON scans.id = scan_id
    AND scans.display_image_key <> scans.image_key
  LEFT JOIN images ON key = scans.display_image_key AND images.user_id = $userId
    AND key = ANY($shareableKeys)
  WHERE posters.id = $posterId AND posters.user_id = $userId`;

function listShareableKeys(poster: Poster): string[] {
  return listShareablePhotos(poster).map(photo => photo.displayImageKey);
}

export async function getArtworkShare(
  caller: Caller,
  posterId: string,
): Promise<ArtworkShare> {
  const [share] = await queryRows<ArtworkShare>(SELECT_SHARE, {
    posterId,
    userId: caller.id,
    shareableKeys: listShareableKeys(await findOwnPoster(caller, posterId)),
  });
  if (!share) throw createNotFoundError('poster');
  return share;
}

/** Offers the straightened artwork for the operator's review. Safe to repeat. */
export async function shareArtwork(
  context: ServiceContext,
  caller: Caller,
  posterId: string,
): Promise<ArtworkShare> {
  const share = await getArtworkShare(caller, posterId);
  const { status, imageKey } = share;
  if (status !== 'private') return share;
  if (imageKey === null) {
    throw new ApiError(
      'invalid_state',
      'Only a scan that shows the whole poster can be shared.',
    );
  }
  const bytes = await readImage(context, caller, imageKey, 'full');
  await withUserLock(caller.id, async transaction => {
    const poster = await findOwnPoster(caller, posterId, transaction);
    // The photo may have been relabelled or removed while it was read.
    if (!listShareableKeys(poster).includes(imageKey)) {
      throw createNotFoundError('photo');
    }
    if (!poster.isPrintingConfirmed) {
      throw new ApiError('invalid_state', 'Confirm the printing first.');
    }
    await queryRows(
      `INSERT INTO shared_artworks VALUES ($posterId, $imageKey, $digest)
       ON CONFLICT DO NOTHING`,
      {
        posterId,
        imageKey,
        digest: createHash('sha256').update(bytes).digest(),
      },
      transaction,
    );
  });
  return getArtworkShare(caller, posterId);
}

export async function withdrawArtwork(
  caller: Caller,
  posterId: string,
): Promise<void> {
  assertWithdrawable(await getArtworkShare(caller, posterId));
  await queryRows('DELETE FROM shared_artworks WHERE poster_id = $posterId', {
    posterId,
  });
}

/** Withdraws a waiting share whose photo was removed or is no longer shareable. */
export async function withdrawUnshareableArtwork(
  poster: Poster,
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    `DELETE FROM shared_artworks WHERE poster_id = $posterId
       AND image_key <> ALL($shareableKeys) AND NOT ${IS_ARTWORK_IMPORTED}`,
    { posterId: poster.id, shareableKeys: listShareableKeys(poster) },
    transaction,
  );
}
