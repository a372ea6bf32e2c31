import {
  formatCount,
  MAX_OWN_SALES_PER_USER,
  MAX_OWN_SALES_PER_WORK,
  type AddedSale,
  type OwnSaleInput,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { OwnSale } from '../../db/models/OwnSale';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import { findOwnPoster } from '../posters/findOwnPoster';
import { findOwnScan } from '../scans/findOwnScan';
import { getSelection } from '../scans/selection';
import { revalueUserPosters, valueStoredCopy } from '../valuation';
import { loadCopy, type StoredCopy } from '../valuation/loadMarket';

async function findRecord(
  caller: Caller,
  { scanId, posterId }: OwnSaleInput,
  transaction: Transaction,
): Promise<StoredCopy & { id: string }> {
  if (posterId) {
    return (await findOwnPoster(caller, posterId, transaction)).get();
  }
  if (!scanId) throw new Error('An own sale needs scanId or posterId');
  const scan = await findOwnScan(caller, scanId, transaction);
  return { ...getSelection(scan), id: scan.id };
}

async function assertSaleQuota(
  { userId, workId }: StoredCopy,
  transaction: Transaction,
): Promise<void> {
  const quotas = [
    {
      where: { userId, workId },
      limit: MAX_OWN_SALES_PER_WORK,
      scope: 'title',
    },
    { where: { userId }, limit: MAX_OWN_SALES_PER_USER, scope: 'account' },
  ];
  for (const { where, limit, scope } of quotas) {
    if ((await OwnSale.count({ where, transaction })) >= limit) {
      throw new ApiError(
        'quota_exceeded',
        `You can add up to ${formatCount(limit, 'sale')} to one ${scope}. Remove one to add another.`,
      );
    }
  }
}

/** Stores a comp for the caller alone. A repeated id changes nothing. */
export async function addOwnSale(
  caller: Caller,
  input: OwnSaleInput,
  now: Date,
): Promise<AddedSale> {
  const { id, source, soldPriceCents, soldAt, conditionGrade, url } = input;
  const record = await withUserLock(caller.id, async transaction => {
    const stored = await findRecord(caller, input, transaction);
    const earlierSale = await OwnSale.findByPk(id, { transaction });
    if (earlierSale?.userId === caller.id) return stored;
    if (earlierSale) throw createNotFoundError('sale');

    await assertSaleQuota(stored, transaction);
    const { copy } = await loadCopy(stored, now, transaction);
    await OwnSale.create(
      {
        id,
        userId: caller.id,
        recordId: stored.id,
        workId: stored.workId,
        printingId: stored.printingId,
        isSigned: copy.isAutographed,
        source,
        soldPriceCents,
        soldAt,
        grade: conditionGrade,
        url,
        createdAt: now,
      },
      { transaction },
    );
    await revalueUserPosters(caller.id, [stored.workId], now, transaction);
    return stored;
  });
  return { id, valuation: await valueStoredCopy(record, now) };
}

export function deleteOwnSale(
  caller: Caller,
  saleId: string,
  now: Date,
): Promise<void> {
  return withUserLock(caller.id, async transaction => {
    const sale = await OwnSale.findOne({
      where: { id: saleId, userId: caller.id },
      rejectOnEmpty: createNotFoundError('sale'),
      transaction,
    });
    await sale.destroy({ transaction });
    await revalueUserPosters(caller.id, [sale.workId], now, transaction);
  });
}
