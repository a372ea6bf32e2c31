import { ASSUMED_GRADE, NO_COPY_DETAILS, type Grade } from '@foldline/contract';
import { parseCopyDetails } from '../../catalog/copyDetails';
import type { Identity } from '../../catalog/types';
import {
  describeIdentity,
  getIdentityIds,
  isPrintingNamed,
  type UserEntry,
} from '../identity/resolveEntries';

/** The columns of a poster whose typed `entry` resolved to `identity`. */
export function getTypedPosterFields(
  entry: UserEntry & { conditionGrade?: Grade },
  identity: Identity,
  now: Date,
) {
  const { edition = null, conditionGrade } = entry;
  return {
    ...describeIdentity(identity, now, entry),
    ...getIdentityIds(identity),
    ...NO_COPY_DETAILS,
    ...parseCopyDetails(edition, identity.work.kind),
    isPrintingConfirmed: isPrintingNamed(edition, identity),
    conditionGrade: conditionGrade ?? ASSUMED_GRADE,
    gradeSource: conditionGrade ? ('user' as const) : ('assumed' as const),
  };
}
