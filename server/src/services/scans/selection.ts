import type { Identity, Printing, Valuation } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import type { Scan } from '../../db/models/Scan';
import { ApiError, createFieldError } from '../ApiError';
import { applyPrinting, getSelectedPrinting, valueSubject } from '../valuation';

/** What saving a scan would record. */
interface Selection {
  identity: Identity;
  printing: Printing;
  valuation: Valuation;
}

/** Replaces what `scan` is taken to show, without saving it. */
export function setSubject(
  scan: Scan,
  identity: Identity,
  workId: string | null,
): void {
  scan.set({ baseIdentity: identity, identity, workId, printingId: null });
}

/** Returns null while no match is chosen and no title is typed. */
export async function getSelection(
  scan: Scan,
  now: Date,
  transaction?: Transaction,
): Promise<Selection | null> {
  const { baseIdentity, workId, conditionGrade, printingId } = scan;
  if (!baseIdentity) return null;
  const valuation = await valueSubject(
    { ...baseIdentity, workId, conditionGrade },
    now,
    { printingId, transaction },
  );
  const printing = getSelectedPrinting(valuation);
  return {
    identity: applyPrinting(baseIdentity, printing),
    printing,
    valuation,
  };
}

/**
 * Sets `printingId` on `scan` without saving it. An undefined `printingId`
 * keeps the scan's printing.
 */
export async function selectPrinting(
  scan: Scan,
  printingId: string | undefined,
  now: Date,
  transaction: Transaction,
): Promise<Selection> {
  if (printingId) scan.set({ printingId, isPrintingConfirmed: true });
  const selection = await getSelection(scan, now, transaction);
  if (!selection) {
    throw new ApiError('invalid_state', "Enter the poster's title first.");
  }
  if (printingId && selection.printing.id !== printingId) {
    throw createFieldError('printingId', 'Choose one of the printings shown');
  }
  scan.identity = selection.identity;
  return selection;
}
