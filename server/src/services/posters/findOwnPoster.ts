import type { Transaction } from 'sequelize';
import { Poster } from '../../db/models/Poster';
import { queryModels } from '../../db/queryModels';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

/** With `transaction`, the row stays locked until the transaction ends. */
export async function findOwnPoster(
  caller: Caller,
  posterId: string,
  transaction?: Transaction,
): Promise<Poster> {
  const [poster] = await queryModels(
    Poster,
    `WHERE id = $posterId AND user_id = $userId ${transaction ? 'FOR UPDATE' : ''}`,
    { posterId, userId: caller.id },
    transaction,
  );
  if (!poster) throw createNotFoundError('poster');
  return poster;
}
