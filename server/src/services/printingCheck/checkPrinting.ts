import type {
  PrintingCheck,
  PrintingCheckQuery,
  SheetSize,
} from '@foldline/contract';
import {
  comparePrintings,
  describeConflict,
} from '../../catalog/marks/comparePrintings';
import { interpretMarks } from '../../catalog/marks/interpretMarks';
import { mergeMarks } from '../../catalog/marks/parseMarks';
import { describeSize, listSizeOptions } from '../../catalog/marks/sizeCheck';
import type { Mark } from '../../catalog/marks/types';
import { listPrintings } from '../../catalog/printings';
import { Scan } from '../../db/models/Scan';
import { computeValuation } from '../../valuation/computeValuation';
import type { Caller } from '../accounts/caller';
import { createFieldError } from '../ApiError';
import { findOwnPoster } from '../posters/findOwnPoster';
import { findOwnScan } from '../scans/findOwnScan';
import { getSelection } from '../scans/selection';
import { loadCopy, type StoredCopy } from '../valuation/loadMarket';
import { findOwnCloseUp } from './closeUps';

function getSize({
  width,
  height,
  unit = 'in',
}: PrintingCheckQuery): SheetSize | null {
  if (width && height) return { width, height, unit };
  if (!width && !height) return null;
  throw createFieldError(
    width ? 'height' : 'width',
    'Enter both the width and the height',
  );
}

async function checkPrinting(
  caller: Caller,
  stored: StoredCopy,
  scanMarks: Mark[],
  query: PrintingCheckQuery,
  now: Date,
): Promise<PrintingCheck> {
  const size = getSize(query);
  const [{ copy, market }, closeUp] = await Promise.all([
    loadCopy(stored, now),
    query.closeUpId ? findOwnCloseUp(caller, query.closeUpId) : null,
  ]);
  const { work } = market;
  const marks = mergeMarks(closeUp?.marks ?? [], scanMarks);
  const findings = interpretMarks(marks, work, now.getUTCFullYear());
  const observations = { findings, size };
  const { newPrintings, suggestion } = comparePrintings(
    { work, printing: copy.printing },
    observations,
    caller.id,
  );
  const extendedWork = {
    ...work,
    printings: [...work.printings, ...newPrintings],
  };
  const conflictsById = new Map(
    listPrintings(extendedWork).map(printing => [
      printing.id,
      describeConflict(printing, observations),
    ]),
  );
  const { printings } = computeValuation(
    copy,
    { ...market, work: extendedWork },
    now,
  );
  const copyNumber = findings.find(finding => finding.copyNumber)?.copyNumber;
  return {
    sizeOptions: listSizeOptions(work),
    sizeNote: size && describeSize(size, extendedWork),
    marks: findings.map(({ text, meaning }) => ({ text, meaning })),
    copyNumber: stored.copyNumber === null ? (copyNumber ?? null) : null,
    printings: printings.map(printing => ({
      ...printing,
      conflict: conflictsById.get(printing.id) ?? null,
      isNew: newPrintings.some(({ id }) => id === printing.id),
    })),
    suggestedId: suggestion.id,
  };
}

/** Stores nothing. */
export async function checkScanPrinting(
  caller: Caller,
  scanId: string,
  query: PrintingCheckQuery,
  now: Date,
): Promise<PrintingCheck> {
  const scan = await findOwnScan(caller, scanId);
  return checkPrinting(caller, getSelection(scan), scan.marks, query, now);
}

/** Stores nothing. */
export async function checkPosterPrinting(
  caller: Caller,
  posterId: string,
  query: PrintingCheckQuery,
  now: Date,
): Promise<PrintingCheck> {
  const poster = await findOwnPoster(caller, posterId);
  const scan = poster.scanId
    ? await Scan.findByPk(poster.scanId, { attributes: ['marks'] })
    : null;
  return checkPrinting(caller, poster.get(), scan?.marks ?? [], query, now);
}
