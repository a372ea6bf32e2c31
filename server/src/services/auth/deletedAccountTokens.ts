import { subDays } from 'date-fns/subDays';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';

/** A phone that stays offline for longer gets a plain `unauthorized`. */
const RETENTION_DAYS = 730;

/** Keeps the hashes of the user's tokens, with nothing that names the user. */
export async function storeDeletedAccountTokens(
  userId: string,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    `INSERT INTO deleted_account_tokens
     SELECT token_hash, $now FROM sessions WHERE user_id = $userId`,
    { userId, now },
    transaction,
  );
}

export async function isDeletedAccountToken(
  tokenHash: string,
): Promise<boolean> {
  const rows = await queryRows(
    'SELECT 1 FROM deleted_account_tokens WHERE token_hash = $tokenHash',
    { tokenHash },
  );
  return rows.length > 0;
}

export async function removeOldDeletedAccountTokens(now: Date): Promise<void> {
  await queryRows(
    'DELETE FROM deleted_account_tokens WHERE deleted_at <= $cutoff',
    {
      cutoff: subDays(now, RETENTION_DAYS),
    },
  );
}
