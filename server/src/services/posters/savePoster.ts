import type {
  Poster as PosterReply,
  SavePosterInput,
} from '@foldline/contract';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { assertPosterQuota } from '../accounts/quotas';
import { withUserLock } from '../accounts/users';
import { resolveTargetCollectionId } from '../collections/readCollections';
import { assertIdentified, findOwnScan } from '../scans/findOwnScan';
import { choosePrinting, getSelection } from '../scans/selection';
import { revaluePoster } from '../valuation';
import { getPoster } from './readPosters';

/** Saving a scan again returns the poster that it already made. */
export function savePoster(
  caller: Caller,
  input: SavePosterInput,
  now: Date,
): Promise<PosterReply> {
  return withUserLock(caller.id, async transaction => {
    const scan = await findOwnScan(caller, input.scanId, transaction);
    const collectionId = await resolveTargetCollectionId(
      caller,
      input.collectionId,
      transaction,
    );
    const savedPoster = await Poster.findOne({
      where: { scanId: scan.id },
      transaction,
    });
    if (savedPoster) return getPoster(caller, savedPoster.id, transaction);

    await assertPosterQuota(caller.id, 1, transaction);
    assertIdentified(scan);
    if (input.printingId) {
      await choosePrinting(scan, input.printingId, now, transaction);
    }
    const selection = getSelection(scan);
    const poster = await Poster.create(
      {
        ...selection,
        titleKey: normalizeTitle(selection.title),
        collectionId,
        scanId: scan.id,
        imageKey: scan.imageKey,
        displayImageKey: scan.displayImageKey,
        isPrintingConfirmed: scan.isPrintingConfirmed,
        previousLabels: scan.previousLabels,
        gradeSource: scan.gradeSource,
        // Replaced below: rating the poster needs its stored row.
        rarity: 'common',
        isRarityEstimated: true,
        createdAt: now,
        updatedAt: now,
      },
      { transaction },
    );
    const rarityRating = await revaluePoster(poster.get(), now, transaction);
    await poster.update(rarityRating, { transaction });
    await scan.set({ status: 'saved' }).save({ transaction });
    return getPoster(caller, poster.id, transaction);
  });
}
