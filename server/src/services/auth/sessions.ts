import { createHash, randomBytes } from 'node:crypto';
import type { Session as SessionReply } from '@foldline/contract';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { Session } from '../../db/models/Session';
import { getAccount } from '../accounts/accounts';
import type { Caller } from '../accounts/caller';
import { getPlan } from '../accounts/entitlements';
import { createUnauthorizedError, findOrCreateUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { redeemSignInCode, type CodeAttempt } from './signInCodes';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_HOURS = 30 * 24;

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
  const session = await Session.findByPk(hashToken(token));
  if (!session || session.lastUsedAt <= getSessionCutoff(now))
    throw createUnauthorizedError();
  // At most one write a minute, so that reads stay reads.
  if (session.lastUsedAt < subMinutes(now, 1))
    await session.update({ lastUsedAt: now });
  return { id: session.userId, plan: await getPlan(session.userId, now) };
}

export async function deleteSession(token: string): Promise<void> {
  await Session.destroy({ where: { tokenHash: hashToken(token) } });
}
