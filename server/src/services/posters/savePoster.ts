import type {
  NewPoster,
  Poster as PosterReply,
  SavePosterInput,
} from '@foldline/contract';
import type { CreationAttributes, Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { assertPosterQuota } from '../accounts/quotas';
import { withUserLock } from '../accounts/users';
import { resolveTargetCollectionId } from '../collections/readCollections';
import { storeEntry } from '../identity/resolveEntries';
import { markImageUsed } from '../images/images';
import { assertIdentified, findOwnScan } from '../scans/findOwnScan';
import { choosePrinting, getSelection } from '../scans/selection';
import { revaluePoster } from '../valuation';
import { applyPrintingId } from './changeIdentity';
import { getPoster } from './readPosters';
import { getTypedPosterFields } from './typedPoster';

type PosterFields = Omit<
  CreationAttributes<Poster>,
  'titleKey' | 'rarity' | 'isRarityEstimated' | 'createdAt' | 'updatedAt'
>;

/** The rarity is provisional: rating a poster needs its stored row. */
export function toNewPosterRow(
  fields: PosterFields,
  now: Date,
): CreationAttributes<Poster> {
  return {
    ...fields,
    titleKey: normalizeTitle(fields.title),
    rarity: 'common',
    isRarityEstimated: true,
    createdAt: now,
    updatedAt: now,
  };
}

async function storeNewPoster(
  poster: Poster,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  await poster.save({ transaction });
  const rarityRating = await revaluePoster(poster.get(), now, transaction);
  await poster.update(rarityRating, { transaction });
}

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
    const poster = Poster.build(
      toNewPosterRow(
        {
          ...selection,
          collectionId,
          scanId: scan.id,
          imageKey: scan.imageKey,
          displayImageKey: scan.displayImageKey,
          isPrintingConfirmed: scan.isPrintingConfirmed,
          previousLabels: scan.previousLabels,
          gradeSource: scan.gradeSource,
        },
        now,
      ),
    );
    await storeNewPoster(poster, now, transaction);
    await scan.set({ status: 'saved' }).save({ transaction });
    return getPoster(caller, poster.id, transaction);
  });
}

/** Adds a poster without a scan. A repeated `id` returns the poster that it made. */
export function addTypedPoster(
  caller: Caller,
  input: NewPoster,
  now: Date,
): Promise<PosterReply> {
  const { id, manual, conditionGrade, printingId, imageKey = null } = input;
  return withUserLock(caller.id, async transaction => {
    const collectionId = await resolveTargetCollectionId(
      caller,
      input.collectionId,
      transaction,
    );
    if (await Poster.findByPk(id, { transaction })) {
      return getPoster(caller, id, transaction);
    }

    await assertPosterQuota(caller.id, 1, transaction);
    if (imageKey) await markImageUsed(caller, imageKey, now, transaction);
    const identity = await storeEntry(manual, caller.id, transaction);
    const fields = {
      ...getTypedPosterFields({ ...manual, conditionGrade }, identity, now),
      id,
      userId: caller.id,
      collectionId,
      imageKey,
      displayImageKey: imageKey,
    };
    const poster = Poster.build(toNewPosterRow(fields, now));
    if (printingId) await applyPrintingId(poster, printingId, now, transaction);
    await storeNewPoster(poster, now, transaction);
    return getPoster(caller, id, transaction);
  });
}
