import type { PosterSyncPage } from '@foldline/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { difference } from 'es-toolkit';
import { queryRows } from '../../db/connection';
import { queryPreparedRows } from '../../db/preparedQuery';
import type { Caller } from '../accounts/caller';
import type { ServiceContext } from '../context';
import { getPosterPage, getPostersByIds } from '../posters/readPosters';
import {
  decodeCursor,
  encodeCursor,
  type Checkpoint,
  type SyncCursor,
} from './syncCursor';

const PAGE_SIZE = 500;
const MAX_CURSOR_AGE_DAYS = 60;
/** Longer than a cursor lasts, because changed_at is its transaction's start. */
const CHANGE_RETENTION_DAYS = MAX_CURSOR_AGE_DAYS + 1;

interface SyncState {
  snapshot: string;
  epoch: string;
  valuedAt: Date | null;
}

interface ChangePage extends Pick<PosterSyncPage, 'posters' | 'deletedIds'> {
  /** Null on the last page. */
  lastId: string | null;
}

// A restore or failover can reuse transaction ids, and a migration can change
// every poster's fields. Each of them changes the epoch.
const STATE_SQL = `
  SELECT pg_current_snapshot()::text AS snapshot,
    concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()),
      'poster_changes'::regclass::oid, (SELECT count(*) FROM migrations)) AS epoch,
    (SELECT min(computed_at) FROM value_estimates
     JOIN posters ON posters.id = poster_id WHERE posters.user_id = $userId) AS "valuedAt"`;

// Unlike a counter or a time, a snapshot also tells apart a transaction that
// began before it and committed after it.
const CHANGED_IDS_SQL = `
  SELECT poster_id AS id FROM poster_changes
  WHERE user_id = $userId
    AND transaction_id >= pg_snapshot_xmin($since)
    AND NOT pg_visible_in_snapshot(transaction_id, $since)
    AND pg_visible_in_snapshot(transaction_id, $until)
    AND ($lastId::uuid IS NULL OR poster_id > $lastId)
  ORDER BY poster_id LIMIT ${PAGE_SIZE}`;

async function readFullPage(
  caller: Caller,
  lastId: string | null,
): Promise<ChangePage> {
  const { posters, nextCursor } = await getPosterPage(caller, lastId);
  return { posters, deletedIds: [], lastId: nextCursor };
}

async function readChangePage(
  caller: Caller,
  lastId: string | null,
  since: Checkpoint,
  until: Checkpoint,
): Promise<ChangePage> {
  const rows = await queryPreparedRows<{ id: string }>(CHANGED_IDS_SQL, {
    userId: caller.id,
    since: since.snapshot,
    until: until.snapshot,
    lastId,
  });
  const ids = rows.map(({ id }) => id);
  const posters = ids.length > 0 ? await getPostersByIds(caller, ids) : [];
  const existingIds = posters.map(({ id }) => id);
  return {
    posters,
    deletedIds: difference(ids, existingIds),
    lastId: ids[PAGE_SIZE - 1] ?? null,
  };
}

function isExpired({ since }: SyncCursor, now: Date): boolean {
  const ageMs = since ? now.getTime() - since.timeMs : 0;
  return ageMs > MAX_CURSOR_AGE_DAYS * millisecondsInDay;
}

/**
 * Returns what changed since `cursorText` was issued. A change that commits
 * between two pages is sent by the next sync.
 */
export async function getPosterSyncPage(
  { appSecret, clock }: ServiceContext,
  caller: Caller,
  cursorText = '',
): Promise<PosterSyncPage> {
  const now = clock.now();
  const [state] = await queryPreparedRows<SyncState>(STATE_SQL, {
    userId: caller.id,
  });
  if (!state) throw new Error('STATE_SQL returned no row');
  const signingKey = [appSecret, state.epoch, caller.id].join(' ');
  const decoded = decodeCursor(cursorText, signingKey);
  const cursor = decoded && !isExpired(decoded, now) ? decoded : null;

  const since = cursor?.since ?? null;
  const { until, lastId: previousId } = cursor?.progress ?? {
    until: { snapshot: state.snapshot, timeMs: now.getTime() },
    lastId: null,
  };
  const { lastId, ...changes } = since
    ? await readChangePage(caller, previousId, since, until)
    : await readFullPage(caller, previousId);
  const nextCursor: SyncCursor = lastId
    ? { since, progress: { until, lastId } }
    : { since: until, progress: null };
  return {
    ...changes,
    isReset: cursor === null,
    valuedAt: state.valuedAt?.toISOString() ?? null,
    cursor: encodeCursor(nextCursor, signingKey),
    hasMore: lastId !== null,
  };
}

/** Removes the changes that no valid cursor can ask for. */
export async function removeOldPosterChanges(): Promise<void> {
  await queryRows(
    `DELETE FROM poster_changes
     WHERE changed_at < now() - interval '${CHANGE_RETENTION_DAYS} days'`,
  );
}
