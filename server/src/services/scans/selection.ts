import {
  descriptionSchema,
  NO_COPY_DETAILS,
  type Description,
  type ManualEntry,
} from '@foldline/contract';
import { pick } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { parseCopyDetails } from '../../catalog/copyDetails';
import { parseDescription } from '../../catalog/description';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import type { Identity } from '../../catalog/types';
import type { Scan, StoredCandidate } from '../../db/models/Scan';
import { ApiError, createFieldError } from '../ApiError';
import { loadWorksById, storeIdentities } from '../catalog/catalogStore';
import {
  describeIdentity,
  getIdentityIds,
  isPrintingNamed,
  storeEntry,
} from '../identity/resolveEntries';
import { switchPrinting } from '../identity/switchPrinting';
import type { StoredCopy } from '../valuation/loadMarket';
import { toReadEntry } from './rankCandidates';

// The functions here set what a scan shows, and leave saving it to the caller.

/** What saving `scan` would record, or null until a match is chosen or typed. */
export function findSelection(scan: Scan): (Description & StoredCopy) | null {
  const { identity, userId, workId, printingId, decade, conditionGrade } = scan;
  if (!identity || !workId || !printingId) return null;
  return {
    ...identity,
    ...NO_COPY_DETAILS,
    ...scan.copyDetails,
    userId,
    workId,
    printingId,
    decade,
    conditionGrade,
  };
}

export function getSelection(scan: Scan): Description & StoredCopy {
  const selection = findSelection(scan);
  if (!selection) {
    throw new ApiError('invalid_state', "Enter the poster's title first.");
  }
  return selection;
}

async function storeCandidate(
  candidate: StoredCandidate,
  userId: string,
  transaction: Transaction,
): Promise<Identity> {
  const description = descriptionSchema.parse(candidate);
  const workIds = candidate.workId ? [candidate.workId] : [];
  const [work] = await loadWorksById(workIds, userId, transaction);
  if (!work) return storeEntry(toReadEntry(description), userId, transaction);
  const printing = resolvePrinting(work, parseDescription(description), userId);
  await storeIdentities([{ work, printing }], transaction);
  return { work, printing };
}

export async function chooseCandidate(
  scan: Scan,
  chosenIndex: number,
  transaction: Transaction,
): Promise<void> {
  const candidate = scan.candidates[chosenIndex];
  if (!candidate) {
    throw createFieldError('chosenIndex', 'Choose one of the matches shown');
  }
  const identity = await storeCandidate(candidate, scan.userId, transaction);
  scan.set({
    ...getIdentityIds(identity),
    identity: descriptionSchema.parse(candidate),
    chosenIndex,
    isPrintingConfirmed: false,
    decade: candidate.decade ?? null,
    copyDetails: pick(scan.copyDetails, ['measuredSize']),
    previousLabels: {},
  });
}

/** True when `entry` only repeats what `description` says. */
function isRepeatedEntry(
  entry: ManualEntry,
  description: Description,
): boolean {
  const fields = ['year', 'kind', 'edition', 'sizeLabel'] as const;
  return (
    !entry.isDifferentWork &&
    normalizeTitle(entry.title) === normalizeTitle(description.title) &&
    fields.every(
      field =>
        entry[field] === undefined || entry[field] === description[field],
    )
  );
}

export async function applyManualEntry(
  scan: Scan,
  entry: ManualEntry,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const isChoiceRepeated =
    scan.isPrintingConfirmed &&
    scan.identity !== null &&
    (entry.workId ?? scan.workId) === scan.workId &&
    isRepeatedEntry(entry, scan.identity);
  if (isChoiceRepeated) return;

  // A rejected match is no hint, but the work of an earlier entry is.
  const typedWorkId = scan.chosenIndex === null ? scan.workId : null;
  const identity = await storeEntry(
    { ...entry, workId: entry.workId ?? typedWorkId ?? undefined },
    scan.userId,
    transaction,
  );
  const edition = entry.edition ?? null;
  scan.set({
    ...getIdentityIds(identity),
    identity: describeIdentity(identity, now, entry),
    chosenIndex: null,
    isPrintingConfirmed: isPrintingNamed(edition, identity),
    copyDetails: {
      ...pick(scan.copyDetails, ['measuredSize']),
      ...parseCopyDetails(edition, identity.work.kind),
    },
    previousLabels: {},
  });
}

export async function choosePrinting(
  scan: Scan,
  printingId: string,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const selection = getSelection(scan);
  const { labels, previousLabels } = await switchPrinting(
    { ...selection, previousLabels: scan.previousLabels },
    selection,
    printingId,
    now,
    transaction,
  );
  scan.set({
    identity: { ...descriptionSchema.parse(selection), ...labels },
    printingId,
    previousLabels,
    isPrintingConfirmed: true,
  });
}
