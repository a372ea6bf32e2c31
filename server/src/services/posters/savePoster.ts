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
import { selectPrinting } from '../scans/selection';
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
    const { identity, printing } = await selectPrinting(
      scan,
      input.printingId,
      now,
      transaction,
    );
    const poster = await Poster.create(
      {
        ...identity,
        titleKey: normalizeTitle(identity.title),
        userId: caller.id,
        collectionId,
        scanId: scan.id,
        imageKey: scan.imageKey,
        displayImageKey: scan.displayImageKey,
        workId: scan.workId,
        conditionGrade: scan.conditionGrade,
        rarity: printing.rarity,
        isRarityEstimated: printing.isRarityEstimated,
        createdAt: now,
        updatedAt: now,
      },
      { transaction },
    );
    await revaluePoster(poster.get(), now, transaction);
    await scan.set({ status: 'saved' }).save({ transaction });
    return getPoster(caller, poster.id, transaction);
  });
}
