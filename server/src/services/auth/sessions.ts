import { createHash, randomBytes } from 'node:crypto';
import type { Session as SessionReply } from '@foldline/contract';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { queryPreparedRows } from '../../db/preparedQuery';
import { Session } from '../../db/models/Session';
import { getAccount } from '../accounts/accounts';
import type { Caller } from '../accounts/caller';
import { isInForce, type EntitlementState } from '../accounts/entitlements';
import {
  createAccountDeletedError,
  createUnauthorizedError,
  findOrCreateUser,
} from '../accounts/users';
import type { ServiceContext } from '../context';
import { isDeletedAccountToken } from './deletedAccountTokens';
import { redeemSignInCode, type CodeAttempt } from './signInCodes';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_HOURS = 30 * 24;

type SessionRow = Pick<Session, 'userId' | 'lastUsedAt'> & EntitlementState;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A session last used at or before this instant has ended. */
export function getSessionCutoff(now: Date): Date {
  return subHours(now, IDLE_TIMEOUT_HOURS);
}

export async function createSession(
  context: ServiceContext,
  attempt: CodeAttempt,
): Promise<SessionReply> {
  await redeemSignInCode(context, attempt);
  const now = context.clock.now();
  const user = await findOrCreateUser(attempt.email, now);
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await Session.create({
    tokenHash: hashToken(token),
    userId: user.id,
    lastUsedAt: now,
  });
  return { token, account: await getAccount(user.id, now) };
}

export async function authenticateToken(
  token: string,
  now: Date,
): Promise<Caller> {
  const tokenHash = hashToken(token);
  // One query for the session and the plan, because every request needs both.
  const rows = await queryPreparedRows<SessionRow>(
    `SELECT user_id AS "userId", last_used_at AS "lastUsedAt",
       status, expires_at AS "expiresAt"
     FROM sessions LEFT JOIN entitlements USING (user_id)
     WHERE token_hash = $tokenHash AND last_used_at > $cutoff`,
    { tokenHash, cutoff: getSessionCutoff(now) },
  );
  const [session] = rows;
  if (!session) {
    throw (await isDeletedAccountToken(tokenHash))
      ? createAccountDeletedError()
      : createUnauthorizedError();
  }
  // Limits the writes to one a minute per session.
  if (session.lastUsedAt < subMinutes(now, 1)) {
    await Session.update({ lastUsedAt: now }, { where: { tokenHash } });
  }
  const isPremium = rows.some(row => isInForce(row, now));
  return { id: session.userId, plan: isPremium ? 'premium' : 'free' };
}

export async function deleteSession(token: string): Promise<void> {
  await Session.destroy({ where: { tokenHash: hashToken(token) } });
}
