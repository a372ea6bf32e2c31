import {
  REFRESH_INTERVAL_HOURS,
  type Plan,
  type Poster,
} from '@foldline/contract';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getDatabase } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { ApiError } from '../ApiError';
import { findOwnPoster } from '../posters/findOwnPoster';
import { getPoster } from '../posters/readPosters';
import { revaluePoster } from './revaluePosters';

function assertRefreshAllowed(
  refreshedAt: Date | null,
  plan: Plan,
  now: Date,
): void {
  if (refreshedAt === null) return;
  const allowedAt = addHours(refreshedAt, REFRESH_INTERVAL_HOURS[plan]);
  if (now >= allowedAt) return;
  const rounding = { roundingMethod: 'ceil' } as const;
  throw new ApiError(
    'rate_limited',
    `You can refresh this value again in ${formatDistanceStrict(allowedAt, now, rounding)}.`,
    { retryAfterSeconds: differenceInSeconds(allowedAt, now, rounding) },
  );
}

/**
 * Revalues a poster within the plan's limit. The row lock makes the claim
 * atomic, and a failure rolls back the claim together with the value.
 */
export async function refreshValue(
  caller: Caller,
  posterId: string,
  now: Date,
): Promise<Poster> {
  await getDatabase().transaction(async transaction => {
    const poster = await findOwnPoster(caller, posterId, transaction);
    assertRefreshAllowed(poster.refreshedAt, caller.plan, now);
    const rarityRating = await revaluePoster(poster.get(), now, transaction);
    await poster.update({ ...rarityRating, refreshedAt: now }, { transaction });
  });
  return getPoster(caller, posterId);
}
