import {
  NO_COPY_DETAILS,
  type CopyDetails,
  type PosterChanges,
} from '@foldline/contract';
import { pickBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { parseCopyDetails } from '../../catalog/copyDetails';
import { parseDescription } from '../../catalog/description';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import type { Identity } from '../../catalog/types';
import type { Poster } from '../../db/models/Poster';
import { loadWorksById, storeIdentities } from '../catalog/catalogStore';
import {
  getIdentityIds,
  isPrintingNamed,
  storeEntry,
} from '../identity/resolveEntries';
import { switchPrinting } from '../identity/switchPrinting';

const WORK_FIELDS = ['titleKey', 'kind', 'year'] as const;
const PRINTING_FIELDS = ['edition', 'sizeLabel'] as const;

async function loadIdentity(
  { id, userId, workId, printingId }: Poster,
  transaction: Transaction,
): Promise<Identity> {
  const [work] = await loadWorksById([workId], userId, transaction);
  const printing = work?.printings.find(stored => stored.id === printingId);
  if (!work || !printing) {
    throw new Error(`Poster ${id} refers to missing printing ${printingId}`);
  }
  return { work, printing };
}

/** Sets `printingId` and its text on `poster` without saving it. */
export async function applyPrintingId(
  poster: Poster,
  printingId: string,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const { labels, previousLabels } = await switchPrinting(
    poster,
    poster.get(),
    printingId,
    now,
    transaction,
  );
  poster.set({
    ...labels,
    previousLabels,
    printingId,
    isPrintingConfirmed: true,
  });
}

/** The details that a new `edition` states, or that only the previous one did. */
export function getEditionCopyChanges(
  poster: Poster,
  { edition, kind = poster.kind }: PosterChanges,
): Partial<CopyDetails> {
  if (edition === undefined || edition === poster.edition) return {};
  const previousDetails = parseCopyDetails(poster.edition, poster.kind);
  return {
    ...pickBy(
      NO_COPY_DETAILS,
      (_value, key) => previousDetails[key] === poster[key],
    ),
    ...parseCopyDetails(edition, kind),
  };
}

/** Keeps the work, which the printing's year alone may not identify. */
async function resolveEditedPrinting(
  poster: Poster,
  { work }: Identity,
  transaction: Transaction,
): Promise<Identity> {
  const description = parseDescription(poster.get());
  const printing = resolvePrinting(work, description, poster.userId);
  await storeIdentities([{ work, printing }], transaction);
  return { work, printing };
}

/** Resolves `poster` again if its unsaved changes describe it differently. */
export async function resolveChangedDescription(
  poster: Poster,
  isDifferentWork: boolean,
  transaction: Transaction,
): Promise<void> {
  const hasWorkChanged =
    isDifferentWork || WORK_FIELDS.some(field => poster.changed(field));
  if (
    !hasWorkChanged &&
    !PRINTING_FIELDS.some(field => poster.changed(field))
  ) {
    return;
  }
  const previous = await loadIdentity(poster, transaction);
  const isEditionTyped = poster.changed('edition');
  // "Re-release" was inferred from the previous year, so it goes with that year.
  const isEditionInferred =
    !poster.isPrintingConfirmed &&
    previous.printing.type === 'rerelease' &&
    poster.edition === previous.printing.edition;
  if (hasWorkChanged && isEditionInferred) poster.edition = null;

  const identity = hasWorkChanged
    ? await storeEntry(
        { ...poster.get(), credits: [], isDifferentWork },
        poster.userId,
        transaction,
      )
    : await resolveEditedPrinting(poster, previous, transaction);
  const isSameEdition =
    identity.work.id === previous.work.id &&
    identity.printing.type === previous.printing.type;
  poster.set({
    ...getIdentityIds(identity),
    credits: identity.work.credits,
    edition: poster.edition ?? identity.printing.edition,
    isPrintingConfirmed:
      (poster.isPrintingConfirmed && isSameEdition) ||
      ((poster.isPrintingConfirmed || isEditionTyped) &&
        isPrintingNamed(poster.edition, identity)),
  });
}
