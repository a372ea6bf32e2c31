import type { ScanChanges, Scan as ScanReply } from '@foldline/contract';
import { toMerged } from 'es-toolkit';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { createFieldError } from '../ApiError';
import { storeNewPrinting } from '../identity/storeNewPrinting';
import { moveOwnSales } from '../ownSales/moveOwnSales';
import { assertIdentified, findOwnScan } from './findOwnScan';
import { toScanReply } from './readScans';
import {
  applyManualEntry,
  chooseCandidate,
  choosePrinting,
  getSelection,
} from './selection';

export async function editScan(
  caller: Caller,
  scanId: string,
  changes: ScanChanges,
  now: Date,
): Promise<ScanReply> {
  const {
    chosenIndex,
    manual,
    conditionGrade,
    printingId,
    newPrinting,
    measuredSize,
    copyNumber,
    ...fields
  } = changes;
  if (manual && chosenIndex !== undefined) {
    throw createFieldError(
      'manual',
      'Choose a match or enter a title, not both',
    );
  }
  const editedScan = await withUserLock(caller.id, async transaction => {
    const scan = await findOwnScan(caller, scanId, transaction);
    // A typed title completes a failed scan, and uses none of the plan's scans.
    if (manual && scan.status === 'failed' && scan.errorCode !== 'scan_limit') {
      scan.set({ status: 'identified', errorCode: null });
    }
    assertIdentified(scan);
    const previousWorkId = scan.workId;
    if (chosenIndex !== undefined) {
      // Confirming the current match keeps a printing that was chosen for it.
      if (chosenIndex !== scan.chosenIndex) {
        await chooseCandidate(scan, chosenIndex, transaction);
      }
      scan.isMatchConfirmed = true;
    }
    if (manual) await applyManualEntry(scan, manual, now, transaction);
    if (conditionGrade) scan.set({ conditionGrade, gradeSource: 'user' });
    const targetId = newPrinting
      ? await storeNewPrinting(getSelection(scan), newPrinting, transaction)
      : printingId;
    if (targetId) await choosePrinting(scan, targetId, now, transaction);
    scan.copyDetails = toMerged(scan.copyDetails, { measuredSize, copyNumber });
    await moveOwnSales(scan, previousWorkId, now, transaction);
    return scan.set(fields).save({ transaction });
  });
  return toScanReply(editedScan, now);
}
