import { groupBy } from '../groupBy';
import { getSum } from '../statistics';
import type { Item } from '../types';
import { getDecade } from './features';
import type { PriceModel } from './types';

/** Sales of fewer artists than this describe those artists, not their kind. */
const MIN_PEER_COUNT = 5;

function getEraKey(kind: Item['kind'], year: number | null): string {
  return `${kind} ${year === null ? 'undated' : getDecade(year)}`;
}

export function countPeers(items: readonly Item[]): PriceModel['peerCounts'] {
  const groups = [
    ...groupBy(items, item => String(item.kind)),
    ...groupBy(items, item => getEraKey(item.kind, item.year)),
  ];
  return new Map(
    groups.map(([key, group]) => [
      key,
      new Set(group.map(item => item.creditKeys[0] ?? item.titleKey)).size,
    ]),
  );
}

/** True when the model has seen a range of posters of the item's kind and era. */
export function hasPeers(
  { peerCounts }: PriceModel,
  { kind, year }: Item,
): boolean {
  if (kind === null || (peerCounts.get(kind) ?? 0) < MIN_PEER_COUNT)
    return false;
  // An undated poster of the default kind could be anything.
  if (year === null) return kind !== 'other';
  const counts = [year - 10, year, year + 10, null].map(
    peerYear => peerCounts.get(getEraKey(kind, peerYear)) ?? 0,
  );
  return getSum(counts) >= MIN_PEER_COUNT;
}
