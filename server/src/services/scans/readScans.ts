import {
  MAX_RETRY_COUNT,
  type Scan as ScanReply,
  type ScanSummary,
} from '@foldline/contract';
import type { Scan } from '../../db/models/Scan';
import { queryPreparedRows } from '../../db/preparedQuery';
import type { Caller } from '../accounts/caller';
import { valueStoredCopy } from '../valuation';
import { findOwnScan } from './findOwnScan';
import { findSelection } from './selection';

type SummaryRow = Pick<
  Scan,
  Exclude<keyof ScanSummary, 'retriesLeft'> | 'retryCount'
>;

function toScanSummary(scan: SummaryRow): ScanSummary {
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
  const selection = findSelection(scan);
  const valuation = selection && (await valueStoredCopy(selection, now));
  const printing = valuation?.printings.find(
    ({ id }) => id === scan.printingId,
  );
  const chosen =
    scan.chosenIndex === null ? null : scan.candidates[scan.chosenIndex];
  return {
    ...toScanSummary(scan),
    candidates: scan.candidates.map(
      ({ printingEvidence, ...candidate }) => candidate,
    ),
    chosenIndex: scan.chosenIndex,
    isMatchConfirmed: scan.isMatchConfirmed,
    prefill: scan.prefill,
    photoProblem: scan.photoProblem,
    decade: scan.decade,
    isPrintingConfirmed: scan.isPrintingConfirmed,
    printingEvidence: chosen?.printingEvidence ?? null,
    rarity: printing?.rarity ?? null,
    isRarityEstimated: printing?.isRarityEstimated ?? false,
    conditionGrade: scan.conditionGrade,
    gradeSource: scan.gradeSource,
    conditionFindings: scan.conditionFindings,
    estimate: valuation?.estimate ?? null,
    valuation,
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
  const scans = await queryPreparedRows<SummaryRow>(
    `SELECT id, user_id AS "userId", image_key AS "imageKey",
       display_image_key AS "displayImageKey", status, error_code AS "errorCode",
       retry_count AS "retryCount", identity, created_at AS "createdAt"
     FROM scans
     WHERE user_id = $userId AND status IN ('identifying', 'identified', 'failed')
     ORDER BY created_at DESC, id`,
    { userId: caller.id },
  );
  return scans.map(toScanSummary);
}
