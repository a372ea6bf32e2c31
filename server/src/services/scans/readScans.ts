import {
  isUncertainMatch,
  MAX_RETRY_COUNT,
  type Estimate,
  type Scan as ScanReply,
  type ScanSummary,
} from '@foldline/contract';
import { Scan } from '../../db/models/Scan';
import { queryModels } from '../../db/queryModels';
import { toEpochDay } from '../../valuation/days';
import { estimateValue } from '../../valuation/estimate';
import type { Caller } from '../accounts/caller';
import { valueStoredCopy } from '../valuation';
import { loadMarkets, toCopy } from '../valuation/loadMarket';
import { findOwnScan } from './findOwnScan';
import { findSelection } from './selection';

function toScanSummary(scan: Scan, estimate: Estimate | null): ScanSummary {
  return {
    id: scan.id,
    userId: scan.userId,
    imageKey: scan.imageKey,
    displayImageKey: scan.displayImageKey,
    status: scan.status,
    errorCode: scan.errorCode,
    retriesLeft: MAX_RETRY_COUNT - scan.retryCount,
    identity: scan.identity,
    isMatchUncertain: isUncertainMatch(scan),
    isPrintingConfirmed: scan.isPrintingConfirmed,
    estimate,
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
    ...toScanSummary(scan, valuation?.estimate ?? null),
    candidates: scan.candidates.map(
      ({ printingEvidence, ...candidate }) => candidate,
    ),
    chosenIndex: scan.chosenIndex,
    isMatchConfirmed: scan.isMatchConfirmed,
    prefill: scan.prefill,
    photoProblem: scan.photoProblem,
    decade: scan.decade,
    printingEvidence: chosen?.printingEvidence ?? null,
    rarity: printing?.rarity ?? null,
    isRarityEstimated: printing?.isRarityEstimated ?? false,
    conditionGrade: scan.conditionGrade,
    gradeSource: scan.gradeSource,
    conditionFindings: scan.conditionFindings,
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
export async function listOpenScans(
  caller: Caller,
  now: Date,
): Promise<ScanSummary[]> {
  const scans = await queryModels(
    Scan,
    `WHERE user_id = $userId AND status IN ('identifying', 'identified', 'failed')
     ORDER BY created_at DESC, id`,
    { userId: caller.id },
  );
  if (scans.length === 0) return [];
  const { getMarket } = await loadMarkets(
    scans.flatMap(scan => scan.workId ?? []),
    [caller.id],
  );

  function estimateScan(scan: Scan): Estimate | null {
    const selection = findSelection(scan);
    if (!selection) return null;
    const market = getMarket(selection.workId, caller.id, toEpochDay(now));
    const estimate = estimateValue(toCopy(selection, market), market);
    return estimate && { ...estimate, computedAt: now.toISOString() };
  }
  return scans.map(scan => toScanSummary(scan, estimateScan(scan)));
}
