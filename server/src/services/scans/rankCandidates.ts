import {
  MAX_ALTERNATIVE_COUNT,
  MIN_CONFIDENCE,
  type Candidate,
} from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import type { CatalogWork } from '../../catalog/types';
import type {
  PosterName,
  Recognition,
  WorkMatch,
} from '../../recognition/types';
import { loadWorksById } from '../catalog/catalogStore';
import {
  resolveEntries,
  toAcceptedYear,
  type UserEntry,
} from '../identity/resolveEntries';

export interface RankedWork extends Pick<
  Candidate,
  'workId' | 'confidence' | 'evidence'
> {
  work: CatalogWork;
  decade: number | null;
  printedTitle?: string;
}

/** A play is not the film of its name, and a remake is not that film's re-release. */
export function toReadEntry(entry: UserEntry): UserEntry {
  return { ...entry, isDifferentWork: true };
}

async function loadMatches(
  matches: WorkMatch[],
  userId: string | null,
): Promise<RankedWork[]> {
  const works = await loadWorksById(
    matches.map(match => match.workId),
    userId,
  );
  return matches.flatMap(match => {
    // An operator may have removed the work since the recognizer loaded it.
    const work = works.find(({ id }) => id === match.workId);
    return work ? { ...match, work, decade: null } : [];
  });
}

/** The name may be that of a work that only sales or an earlier scan have made. */
async function resolveName(
  { confidence, evidence, decade, ...description }: PosterName,
  userId: string | null,
  now: Date,
): Promise<RankedWork[]> {
  const year = toAcceptedYear(description.year, now);
  const identities = await resolveEntries(
    [toReadEntry({ ...description, year })],
    userId,
  );
  return identities.map(({ work }) => ({
    work,
    workId: work.source === 'user' ? null : work.id,
    confidence,
    evidence,
    decade: work.year === null ? decade : null,
  }));
}

/**
 * The catalog's matches and the poster's own name, likeliest first. Empty when
 * even that is below MIN_CONFIDENCE, and for an unreadable photo.
 */
export async function rankCandidates(
  { matches, name, isUnreadable }: Recognition,
  userId: string | null,
  now: Date,
): Promise<RankedWork[]> {
  if (isUnreadable) return [];
  const candidates = await Promise.all([
    loadMatches(matches, userId),
    name ? resolveName(name, userId, now) : [],
  ]);
  const ranked = uniqBy(
    candidates.flat().sort((a, b) => b.confidence - a.confidence),
    ({ work }) => work.id,
  );
  const isShown = ranked.some(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return isShown ? ranked.slice(0, 1 + MAX_ALTERNATIVE_COUNT) : [];
}
