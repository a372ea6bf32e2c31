import type { Share } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';
import { assertWithdrawable, IS_SALE_IMPORTED } from './shareStatus';

const SELECT_SHARE = `
  SELECT CASE WHEN own_sale_id IS NULL THEN 'private'
    WHEN ${IS_SALE_IMPORTED} THEN 'imported' ELSE 'waiting' END AS status
  FROM own_sales LEFT JOIN shared_sales ON own_sale_id = own_sales.id
  WHERE own_sales.id = $saleId AND user_id = $userId`;

// The lock makes a concurrent deletion give 404 and not a constraint violation.
const INSERT_SHARE = `
  INSERT INTO shared_sales
  SELECT id FROM own_sales WHERE id = $saleId AND user_id = $userId FOR KEY SHARE
  ON CONFLICT DO NOTHING`;

export async function getSaleShare(
  caller: Caller,
  saleId: string,
): Promise<Share> {
  const [share] = await queryRows<Share>(SELECT_SHARE, {
    saleId,
    userId: caller.id,
  });
  if (!share) throw createNotFoundError('sale');
  return share;
}

/** Offers one of the caller's own sales for the operator's review. Safe to repeat. */
export async function shareSale(
  caller: Caller,
  saleId: string,
): Promise<Share> {
  await queryRows(INSERT_SHARE, { saleId, userId: caller.id });
  return getSaleShare(caller, saleId);
}

export async function withdrawSale(
  caller: Caller,
  saleId: string,
): Promise<void> {
  assertWithdrawable(await getSaleShare(caller, saleId));
  await queryRows('DELETE FROM shared_sales WHERE own_sale_id = $saleId', {
    saleId,
  });
}
