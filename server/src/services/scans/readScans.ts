import {
  MAX_RETRY_COUNT,
  type Scan as ScanReply,
  type ScanSummary,
} from '@foldline/contract';
import { Scan } from '../../db/models/Scan';
import type { Caller } from '../accounts/caller';
import { findOwnScan } from './findOwnScan';
import { getSelection } from './selection';

function toScanSummary(scan: Scan): ScanSummary {
  return {
    id: scan.id,
    userId: scan.userId,
    imageKey: scan.imageKey,
    displayImageKey: scan.displayImageKey,
    status: scan.status,
    errorCode: scan.errorCode,
    retriesLeft: MAX_RETRY_COUNT - scan.retryCount,
    identity: scan.identity,
    createdAt: scan.createdAt.toISOString(),
  };
}

export async function toScanReply(scan: Scan, now: Date): Promise<ScanReply> {
  const selection = await getSelection(scan, now);
  const chosen =
    scan.chosenIndex === null ? null : scan.candidates[scan.chosenIndex];
  return {
    ...toScanSummary(scan),
    identity: selection?.identity ?? null,
    candidates: scan.candidates.map(
      ({ printingEvidence, ...candidate }) => candidate,
    ),
    chosenIndex: scan.chosenIndex,
    prefill: scan.prefill,
    photoProblem: scan.photoProblem,
    isPrintingConfirmed: scan.isPrintingConfirmed,
    printingEvidence: chosen?.printingEvidence ?? null,
    rarity: selection?.printing.rarity ?? null,
    isRarityEstimated: selection?.printing.isRarityEstimated ?? false,
    conditionGrade: scan.conditionGrade,
    gradeSource: scan.gradeSource,
    conditionFindings: scan.conditionFindings,
    estimate: selection?.valuation.estimate ?? null,
    valuation: selection?.valuation ?? null,
  };
}

export async function getScan(
  caller: Caller,
  scanId: string,
  now: Date,
): Promise<ScanReply> {
  return toScanReply(await findOwnScan(caller, scanId), now);
}

/** Lists the scans that are neither saved nor discarded, newest first. */
export async function listOpenScans(caller: Caller): Promise<ScanSummary[]> {
  const scans = await Scan.findAll({
    attributes: { exclude: ['candidates', 'conditionFindings'] },
    where: {
      userId: caller.id,
      status: ['identifying', 'identified', 'failed'],
    },
    order: [['createdAt', 'DESC'], 'id'],
  });
  return scans.map(toScanSummary);
}
