import {
  identitySchema,
  type ManualEntry,
  type ScanChanges,
  type Scan as ScanReply,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import {
  findEditionYear,
  normalizeEdition,
  normalizeSize,
} from '../../catalog/printingKeys';
import type { CatalogWork } from '../../catalog/types';
import { findCatalogYear } from '../../catalog/workYears';
import type { Scan } from '../../db/models/Scan';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { createFieldError } from '../ApiError';
import { findMatchingWork } from '../posters/findMatchingWork';
import { toAcceptedYear } from './describeRecognition';
import { assertIdentified, findOwnScan } from './findOwnScan';
import { toScanReply } from './readScans';
import { selectPrinting, setSubject } from './selection';

/** Sets the candidate's identity on `scan` without saving it. */
export function chooseCandidate(scan: Scan, chosenIndex: number): void {
  const candidate = scan.candidates[chosenIndex];
  if (!candidate) {
    throw createFieldError('chosenIndex', 'Choose one of the matches shown');
  }
  setSubject(scan, identitySchema.parse(candidate), candidate.workId);
  scan.set({ chosenIndex, isPrintingConfirmed: false });
}

/** The year that an undated sale of the same printing is given. */
function inferYear(
  { edition = null, sizeLabel = null }: ManualEntry,
  work: CatalogWork | null,
): number | null {
  return (
    findEditionYear(edition) ??
    (work &&
      findCatalogYear(
        work,
        normalizeEdition(edition),
        normalizeSize(sizeLabel),
      ))
  );
}

async function applyManualEntry(
  scan: Scan,
  entry: ManualEntry,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const work = await findMatchingWork(entry, transaction);
  const identity = {
    title: work?.title ?? entry.title,
    kind: work?.kind ?? entry.kind ?? 'other',
    year: entry.year ?? toAcceptedYear(inferYear(entry, work), now),
    edition: entry.edition ?? null,
    sizeLabel: entry.sizeLabel ?? null,
    credits: work?.credits ?? [],
  };
  setSubject(scan, identity, work?.id ?? null);
  scan.set({
    chosenIndex: null,
    isPrintingConfirmed: identity.edition !== null,
  });
}

export async function editScan(
  caller: Caller,
  scanId: string,
  changes: ScanChanges,
  now: Date,
): Promise<ScanReply> {
  const { chosenIndex, manual, conditionGrade, printingId } = changes;
  if (manual && chosenIndex !== undefined) {
    throw createFieldError(
      'manual',
      'Choose a match or enter a title, not both',
    );
  }
  const editedScan = await withUserLock(caller.id, async transaction => {
    const scan = await findOwnScan(caller, scanId, transaction);
    assertIdentified(scan);
    if (chosenIndex !== undefined) chooseCandidate(scan, chosenIndex);
    if (manual) await applyManualEntry(scan, manual, now, transaction);
    if (conditionGrade) scan.set({ conditionGrade, gradeSource: 'user' });
    if (printingId) await selectPrinting(scan, printingId, now, transaction);
    return scan.save({ transaction });
  });
  return toScanReply(editedScan, now);
}
