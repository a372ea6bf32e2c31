import type { Attributes, Transaction, WhereOptions } from 'sequelize';
import { Poster } from '../../db/models/Poster';

/** Locks in id order, as the nightly job does, so the two cannot deadlock. */
export async function lockPosters(
  where: WhereOptions<Attributes<Poster>>,
  transaction: Transaction,
): Promise<void> {
  await Poster.findAll({
    attributes: ['id'],
    where,
    order: ['id'],
    lock: true,
    raw: true,
    transaction,
  });
}
