import type { Transaction } from 'sequelize';
import { Poster } from '../../db/models/Poster';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

/** With `transaction`, the row stays locked until the transaction ends. */
export function findOwnPoster(
  caller: Caller,
  posterId: string,
  transaction?: Transaction,
): Promise<Poster> {
  return Poster.findOne({
    where: { id: posterId, userId: caller.id },
    transaction,
    lock: transaction?.LOCK.UPDATE,
    rejectOnEmpty: createNotFoundError('poster'),
  });
}
