import { groupBy, sumBy } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { getCreditKeys, getDecade } from './features';
import type { PriorFit, PriorType } from './types';

/** Sales of fewer artists than this describe those artists, not their kind. */
const MIN_PEER_COUNT = 5;

/** How many peers one sold work by the same artist is worth. */
const ARTIST_WORK_WEIGHT = 20;

/**
 * How many peers the unfitted prior is worth. Sales files favor valuable works,
 * which biases a typical price more than the correction of a guide price.
 */
const PRIOR_WEIGHTS: Record<PriorType, number> = { guide: 2, typical: 5 };

function getEraKey(year: number | null): string {
  return `era:${year === null ? 'undated' : getDecade(year)}`;
}

/** A film's credits are its cast, who set its price far less than an artist does. */
function getArtistKey(identity: Identity): string | null {
  const [creditKey] = getCreditKeys(identity);
  return identity.work.kind === 'movie' || !creditKey
    ? null
    : `artist:${creditKey}`;
}

function countDistinct(
  identities: readonly Identity[],
  getGroupKey: (identity: Identity) => string,
  getValue: (identity: Identity) => string,
): [string, number][] {
  return Object.entries(groupBy(identities, getGroupKey)).map(
    ([key, group]) => [key, new Set(group.map(getValue)).size],
  );
}

export function countPeers(
  identities: readonly Identity[],
): PriorFit['peerCounts'] {
  return new Map([
    ...countDistinct(
      identities,
      ({ printing }) => getEraKey(printing.year),
      identity => getArtistKey(identity) ?? identity.work.id,
    ),
    ...countDistinct(
      identities,
      identity => getArtistKey(identity) ?? 'uncredited',
      ({ work }) => work.id,
    ),
  ]);
}

export function countArtistWorks(fit: PriorFit, identity: Identity): number {
  const artistKey = getArtistKey(identity);
  return artistKey === null ? 0 : (fit.peerCounts.get(artistKey) ?? 0);
}

/** From 0 to 1: how far the fit's sales speak for a work of this artist and era. */
export function getFitRelevance(fit: PriorFit, identity: Identity): number {
  const { year } = identity.printing;
  const peerCount = sumBy(
    year === null ? [null] : [year - 10, year, year + 10],
    peerYear => fit.peerCounts.get(getEraKey(peerYear)) ?? 0,
  );
  const weight =
    (peerCount < MIN_PEER_COUNT ? 0 : peerCount) +
    ARTIST_WORK_WEIGHT * countArtistWorks(fit, identity);
  return weight / (weight + PRIOR_WEIGHTS[fit.baseline.priorType]);
}
