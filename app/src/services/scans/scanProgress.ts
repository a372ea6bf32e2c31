import { isScanReviewable, type ScanSummary } from '@foldline/contract';
import { differenceBy, uniq } from 'es-toolkit';
import { createFailure, type AppErrorCode, type Failure } from '../errors';
import { compareNewestFirst, indexById } from '../records/lists';
import type { PendingScan } from './pendingScans';

/**
 * "offline" resumes by itself on reconnect, and "limit" as soon as the plan
 * allows another scan. "uploading" includes waiting behind another scan.
 */
export type ScanStage =
  'offline' | 'uploading' | 'identifying' | 'identified' | 'limit' | 'failed';

export interface ScanProgress {
  id: string;
  createdAt: string;
  stage: ScanStage;
  /** The photo on the phone. Null once only the server has it. */
  photoUri: string | null;
  /** The image on the server. Null until identification has started. */
  imageKey: string | null;
  /** Null until a match is found or typed. */
  title: string | null;
  /** Null until the server has the scan. */
  summary: ScanSummary | null;
  /** Set in the "failed" and "limit" stages. */
  error: Failure | null;
  /** False when only another photo can help. */
  canRetry: boolean;
}

type ScanState = Pick<ScanProgress, 'stage' | 'error' | 'canRetry'>;

const PHOTO_ERROR_CODES: AppErrorCode[] = [
  'too_large',
  'invalid_image',
  'photo_unreadable',
  'blurred',
  'dark',
];

const PAST_LIMIT_FAILURE: Failure = {
  code: 'scan_limit',
  message: 'Your earlier photos need the rest of your free scans this month.',
};

function createActiveState(stage: ScanStage): ScanState {
  return { stage, error: null, canRetry: false };
}

function createFailedState(error: Failure, hasRetriesLeft = true): ScanState {
  if (error.code === 'scan_limit')
    return { stage: 'limit', error, canRetry: true };
  const canRetry = hasRetriesLeft && !PHOTO_ERROR_CODES.includes(error.code);
  return { stage: 'failed', error, canRetry };
}

interface ScanSources {
  pendingScans: PendingScan[];
  serverScans: ScanSummary[];
  pollFailures: Record<string, Failure | undefined>;
  discardedScans: { id: string }[];
  /** Null means unlimited. */
  scansLeft: number | null;
  isOnline: boolean;
  getPhotoUri(id: string): string | null;
}

function getServerState(scan: ScanSummary, sources: ScanSources): ScanState {
  if (isScanReviewable(scan)) return createActiveState('identified');
  if (scan.status === 'failed' && scan.errorCode !== 'no_match') {
    const error = createFailure(scan.errorCode ?? 'recognition_failed');
    return createFailedState(error, scan.retriesLeft > 0);
  }
  const pollFailure = sources.pollFailures[scan.id];
  if (pollFailure) return createFailedState(pollFailure);
  return createActiveState(sources.isOnline ? 'identifying' : 'offline');
}

/** True when the scans that are sent before `scan` need all that are left. */
function isPastLimit(scan: PendingScan, sources: ScanSources): boolean {
  const { pendingScans, serverScans, scansLeft } = sources;
  const uncountedIds = uniq(
    [
      ...serverScans.filter(({ status }) => status === 'identifying'),
      ...pendingScans.filter(({ failure }) => !failure),
    ].map(({ id }) => id),
  );
  return scansLeft !== null && uncountedIds.indexOf(scan.id) >= scansLeft;
}

function getPendingState(scan: PendingScan, sources: ScanSources): ScanState {
  if (scan.failure) return createFailedState(scan.failure);
  if (sources.isOnline) return createActiveState('uploading');
  return isPastLimit(scan, sources)
    ? createFailedState(PAST_LIMIT_FAILURE)
    : createActiveState('offline');
}

/** Merges the phone's scans with the server's, newest first. */
export function listScanProgress(sources: ScanSources): ScanProgress[] {
  const pendingById = indexById(sources.pendingScans);
  const serverById = indexById(sources.serverScans);
  const localProgress = sources.pendingScans
    .filter(scan => !serverById.has(scan.id))
    .map(scan => ({
      id: scan.id,
      createdAt: scan.createdAt,
      photoUri: sources.getPhotoUri(scan.id),
      imageKey: null,
      title: null,
      summary: null,
      ...getPendingState(scan, sources),
    }));
  const serverProgress = differenceBy(
    sources.serverScans,
    sources.discardedScans,
    ({ id }) => id,
  ).map(scan => ({
    id: scan.id,
    createdAt: scan.createdAt,
    photoUri: pendingById.has(scan.id) ? sources.getPhotoUri(scan.id) : null,
    imageKey: scan.displayImageKey,
    title: scan.identity?.title ?? null,
    summary: scan,
    ...getServerState(scan, sources),
  }));
  return [...localProgress, ...serverProgress].sort(compareNewestFirst);
}
