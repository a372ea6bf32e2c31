import type { Kind } from '@foldline/contract';
import { groupBy } from '../groupBy';
import { getSum } from '../statistics';
import type { Identity } from '../../catalog/types';
import { getCreditKeys, getDecade } from './features';
import type { PriceModel } from './types';

/** Sales of fewer artists than this describe those artists, not their kind. */
const MIN_PEER_COUNT = 5;

function getEraKey(kind: Kind, year: number | null): string {
  return `${kind} ${year === null ? 'undated' : getDecade(year)}`;
}

export function countPeers(
  identities: readonly Identity[],
): PriceModel['peerCounts'] {
  const groups = [
    ...groupBy(identities, identity => identity.work.kind),
    ...groupBy(identities, ({ work, printing }) =>
      getEraKey(work.kind, printing.year),
    ),
  ];
  return new Map(
    groups.map(([key, group]) => [
      key,
      new Set(
        group.map(
          identity => getCreditKeys(identity)[0] ?? identity.work.titleKey,
        ),
      ).size,
    ]),
  );
}

/** True when the model has seen a range of posters of the identity's kind and era. */
export function hasPeers(
  { peerCounts }: PriceModel,
  { work: { kind }, printing: { year } }: Identity,
): boolean {
  if ((peerCounts.get(kind) ?? 0) < MIN_PEER_COUNT) return false;
  // An undated poster of the default kind could be anything.
  if (year === null) return kind !== 'other';
  const counts = [year - 10, year, year + 10, null].map(
    peerYear => peerCounts.get(getEraKey(kind, peerYear)) ?? 0,
  );
  return getSum(counts) >= MIN_PEER_COUNT;
}
