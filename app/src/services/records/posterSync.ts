import { applyPosterSyncPage, type Poster } from '@foldline/contract';
import type { Api } from '../api/endpoints';
import type { SyncedPosters } from '../storage/caches';
import { shareById, upsertById } from './lists';

/** Loads what changed since `cursor`, and applies it to `posters`. */
export async function syncPosters(
  api: Api,
  { posters, cursor }: SyncedPosters = { posters: [] },
): Promise<SyncedPosters> {
  const page = await api.getPosterChanges(cursor);
  const synced = {
    posters: applyPosterSyncPage(posters, page),
    cursor: page.cursor,
  };
  return page.hasMore ? syncPosters(api, synced) : synced;
}

export function sharePosters(
  previous: SyncedPosters | undefined,
  next: SyncedPosters,
): SyncedPosters {
  const posters = shareById(previous?.posters, next.posters);
  const isUnchanged =
    posters === previous?.posters && next.cursor === previous.cursor;
  return isUnchanged ? previous : { ...next, posters };
}

function isOlder(poster: Poster, other: Poster): boolean {
  if (poster.updatedAt !== other.updatedAt)
    return poster.updatedAt < other.updatedAt;
  if (poster.photoVersion !== other.photoVersion)
    return poster.photoVersion < other.photoVersion;
  return (
    poster.valueUpdatedAt !== null &&
    other.valueUpdatedAt !== null &&
    poster.valueUpdatedAt < other.valueUpdatedAt
  );
}

/** A late response must not undo a change, because no sync sends it twice. */
export function upsertUnlessOlder(posters: Poster[], poster: Poster): Poster[] {
  const current = posters.find(({ id }) => id === poster.id);
  return current && isOlder(poster, current)
    ? posters
    : upsertById(posters, poster);
}
