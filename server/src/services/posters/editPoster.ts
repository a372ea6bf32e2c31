import type {
  DeletePosterQuery,
  PosterChanges,
  PosterEdit,
  Poster as PosterReply,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError } from '../ApiError';
import { findAppliedEdit, recordAppliedEdit } from '../appliedEdits';
import { resolveTargetCollectionId } from '../collections/readCollections';
import { storeNewPrinting } from '../identity/storeNewPrinting';
import { moveOwnSales } from '../ownSales/moveOwnSales';
import { resetPosterValue } from '../valuation';
import {
  applyPrintingId,
  getEditionCopyChanges,
  resolveChangedDescription,
} from './changeIdentity';
import { findOwnPoster } from './findOwnPoster';
import { getPoster } from './readPosters';
import { resolveSale } from './resolveSale';

const VALUE_FIELDS = [
  'printingId',
  'year',
  'decade',
  'conditionGrade',
  'isSigned',
  'signedBy',
  'copyNumber',
] as const;

function assertCurrentBase(
  poster: Poster,
  baseUpdatedAt: string,
  basePhotoVersion = poster.photoVersion,
): void {
  if (
    Date.parse(baseUpdatedAt) !== poster.updatedAt.getTime() ||
    basePhotoVersion < poster.photoVersion
  ) {
    throw new ApiError(
      'edit_conflict',
      'This poster was changed on another device.',
    );
  }
}

/** Increases even within one millisecond, or when server clocks disagree. */
function getNextUpdatedAt(poster: Poster, now: Date): Date {
  return new Date(Math.max(now.getTime(), poster.updatedAt.getTime() + 1));
}

async function applyChanges(
  caller: Caller,
  poster: Poster,
  changes: PosterChanges,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const {
    printingId,
    newPrinting,
    isPrintingConfirmed,
    isDifferentWork,
    ...fields
  } = changes;
  poster.set({
    ...getEditionCopyChanges(poster, changes),
    ...fields,
    ...resolveSale(poster, changes),
    titleKey: normalizeTitle(changes.title ?? poster.title),
    updatedAt: getNextUpdatedAt(poster, now),
  });
  if (changes.isSigned === false) poster.signedBy = null;
  if (poster.signedBy !== null) poster.isSigned = true;
  if (changes.conditionGrade) poster.gradeSource = 'user';
  if (changes.collectionId) {
    poster.collectionId = await resolveTargetCollectionId(
      caller,
      changes.collectionId,
      transaction,
    );
  }
  await resolveChangedDescription(
    poster,
    isDifferentWork ?? false,
    transaction,
  );
  const targetId = newPrinting
    ? await storeNewPrinting(poster, newPrinting, transaction)
    : printingId;
  if (targetId) await applyPrintingId(poster, targetId, now, transaction);
  if (isPrintingConfirmed !== undefined) poster.set({ isPrintingConfirmed });
  if (VALUE_FIELDS.some(field => poster.changed(field))) {
    poster.set(await resetPosterValue(poster.get(), now, transaction));
  }
  await poster.save({ transaction });
}

export function editPoster(
  caller: Caller,
  posterId: string,
  { editId, baseUpdatedAt, changes }: PosterEdit,
  now: Date,
): Promise<PosterReply> {
  const editKey = { userId: caller.id, recordId: posterId, editId };
  return withUserLock(caller.id, async transaction => {
    const poster = await findOwnPoster(caller, posterId, transaction);
    const appliedEdit = await findAppliedEdit(editKey, transaction);
    if (appliedEdit) {
      // The phone bases its next edit on this reply. With the current updatedAt,
      // that edit would overwrite whatever another phone changed in between.
      return {
        ...(await getPoster(caller, posterId, transaction)),
        updatedAt: appliedEdit.appliedAt.toISOString(),
      };
    }
    assertCurrentBase(poster, baseUpdatedAt);
    const previousWorkId = poster.workId;
    await applyChanges(caller, poster, changes, now, transaction);
    await moveOwnSales(poster, previousWorkId, now, transaction);
    await recordAppliedEdit(editKey, poster.updatedAt, transaction);
    return getPoster(caller, posterId, transaction);
  });
}

export function deletePoster(
  caller: Caller,
  posterId: string,
  { editId, baseUpdatedAt, basePhotoVersion }: DeletePosterQuery,
  now: Date,
): Promise<void> {
  const editKey = { userId: caller.id, recordId: posterId, editId };
  return withUserLock(caller.id, async transaction => {
    if (await findAppliedEdit(editKey, transaction)) return;
    const poster = await findOwnPoster(caller, posterId, transaction);
    if (baseUpdatedAt)
      assertCurrentBase(poster, baseUpdatedAt, basePhotoVersion);
    await poster.destroy({ transaction });
    await recordAppliedEdit(editKey, now, transaction);
  });
}
