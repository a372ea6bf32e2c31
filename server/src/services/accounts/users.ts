import { getCollectionNameKey, UNSORTED_NAME } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { getDatabase } from '../../db/connection';
import { Collection } from '../../db/models/Collection';
import { User } from '../../db/models/User';
import { ApiError } from '../ApiError';
import { toUtcMonth } from './scanAllowance';

// A stalled holder of a user's lock must not fill the pool with waiting writes.
const LOCK_TIMEOUTS_SQL = `
  SET LOCAL lock_timeout = '10s';
  SET LOCAL idle_in_transaction_session_timeout = '30s'`;

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Please sign in again.');
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'This account has been deleted.');
}

/** `email` must be normalized. A new user also gets an Unsorted collection. */
export function findOrCreateUser(email: string, now: Date): Promise<User> {
  return getDatabase().transaction(async transaction => {
    const authSubject = `email:${email}`;
    await User.bulkCreate(
      [{ authSubject, email, scanMonth: toUtcMonth(now), createdAt: now }],
      { ignoreDuplicates: true, transaction },
    );
    const user = await User.findOne({
      where: { authSubject },
      rejectOnEmpty: true,
      transaction,
    });
    await Collection.bulkCreate(
      [
        {
          userId: user.id,
          name: UNSORTED_NAME,
          nameKey: getCollectionNameKey(UNSORTED_NAME),
          isUnsorted: true,
          createdAt: now,
        },
      ],
      { ignoreDuplicates: true, transaction },
    );
    return user;
  });
}

/**
 * Runs `action` in a transaction that holds the user's row lock. Every write to
 * a user's records takes this lock first, so writes from several phones and
 * workers cannot interleave or deadlock.
 */
export function withUserLock<Result>(
  userId: string,
  action: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return getDatabase().transaction(async transaction => {
    await getDatabase().query(LOCK_TIMEOUTS_SQL, { transaction });
    const user = await User.findByPk(userId, {
      transaction,
      lock: transaction.LOCK.NO_KEY_UPDATE,
    });
    if (!user) throw createAccountDeletedError();
    return action(transaction, user);
  });
}
