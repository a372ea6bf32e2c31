import { formatCount } from '@foldline/contract';
import { countBy } from 'es-toolkit';
import type { ScanProgress, ScanStage } from '../services/scans/scanProgress';
import { joinDetails } from './labels';

/** Only a "ready" scan may be saved without being opened. */
export type ReviewStatus =
  Exclude<ScanStage, 'identified'> | 'ready' | 'uncertain' | 'unmatched';

export const REVIEW_LABELS: Record<ReviewStatus, string> = {
  offline: 'Waiting for a connection',
  uploading: 'Uploading…',
  identifying: 'Identifying…',
  ready: 'Ready to review',
  uncertain: 'Uncertain match',
  unmatched: 'Needs a title',
  limit: 'Waiting: no free scans left',
  failed: 'Needs another try',
};

export function getReviewStatus({
  stage,
  summary,
}: ScanProgress): ReviewStatus {
  if (stage !== 'identified') return stage;
  if (!summary?.identity) return 'unmatched';
  return summary.isMatchUncertain ? 'uncertain' : 'ready';
}

/** Whether the scan can be saved, is under way, or waits for the user. */
export function getReviewGroup(
  scan: ScanProgress,
): 'ready' | 'active' | 'blocked' {
  const status = getReviewStatus(scan);
  if (status === 'ready') return status;
  return ['offline', 'uploading', 'identifying'].includes(status)
    ? 'active'
    : 'blocked';
}

export function getScanTitle({ title, stage }: ScanProgress): string {
  return title ?? (stage === 'identified' ? 'No match found' : 'New photo');
}

/** "3 ready · 1 needs a look · 2 waiting". */
export function summarizeScans(scans: ScanProgress[]): string {
  const { ready, blocked, active } = countBy(scans, getReviewGroup);
  return joinDetails(
    ready && `${ready} ready`,
    blocked && `${formatCount(blocked, 'needs', 'need')} a look`,
    active && `${active} waiting`,
  );
}
