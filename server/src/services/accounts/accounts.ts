import type { Account, AccountChanges } from '@foldline/contract';
import { Poster } from '../../db/models/Poster';
import { Scan } from '../../db/models/Scan';
import { SignInCode } from '../../db/models/SignInCode';
import { User } from '../../db/models/User';
import { queryModels } from '../../db/queryModels';
import { storeDeletedAccountTokens } from '../auth/deletedAccountTokens';
import type { ServiceContext } from '../context';
import type { Caller } from './caller';
import { getSubscription } from './entitlements';
import {
  countScansThisMonth,
  getNextMonthStart,
  toUtcMonth,
} from './scanAllowance';
import { createAccountDeletedError, withUserLock } from './users';

export async function getAccount(userId: string, now: Date): Promise<Account> {
  const [user] = await queryModels(User, 'WHERE id = $userId', { userId });
  if (!user) throw createAccountDeletedError();
  return {
    id: user.id,
    email: user.email,
    ownerName: user.ownerName,
    ownerAddress: user.ownerAddress,
    createdAt: user.createdAt.toISOString(),
    scansThisMonth: countScansThisMonth(user, now),
    scanMonth: toUtcMonth(now),
    scansResetAt: getNextMonthStart(now).toISOString(),
    ...(await getSubscription(userId, now)),
  };
}

export async function editAccount(
  caller: Caller,
  changes: AccountChanges,
  now: Date,
): Promise<Account> {
  await User.update(changes, { where: { id: caller.id } });
  return getAccount(caller.id, now);
}

/** Deletes the rows at once, and queues the job that removes the images. */
export function deleteAccount(
  { jobQueue, clock }: ServiceContext,
  caller: Caller,
): Promise<void> {
  return withUserLock(caller.id, async (transaction, user) => {
    const where = { userId: user.id };
    const scans = await Scan.findAll({
      attributes: ['jobId'],
      where,
      transaction,
    });
    await jobQueue.remove(
      'identify-scan',
      scans.map(scan => scan.jobId),
      transaction,
    );
    await SignInCode.destroy({ where: { email: user.email }, transaction });
    await storeDeletedAccountTokens(user.id, clock.now(), transaction);
    // Before the cascade, because a collection with posters cannot be deleted.
    await Poster.destroy({ where, transaction });
    await user.destroy({ transaction });
    await jobQueue.enqueue('clean-up', {}, transaction);
  });
}
