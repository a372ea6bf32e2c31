import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@foldline/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { getDatabase } from '../../db/connection';
import { SignInCode } from '../../db/models/SignInCode';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { computeKeyedHash } from '../keyedHash';
import type { MailMessage } from '../mailer';

const MAX_ATTEMPT_COUNT = 5;
const WRONG_CODE_MESSAGE = "That code isn't right. Check the latest e-mail.";
const EXPIRED_CODE_MESSAGE = 'That code has expired. Ask for a new one.';
const EXHAUSTED_CODE_MESSAGE = 'Too many wrong tries. Ask for a new code.';

interface CodeRequest {
  email: string;
  clientAddress: string;
}

export interface CodeAttempt extends CodeRequest {
  code: string;
}

function hashCode(
  context: ServiceContext,
  email: string,
  code: string,
): string {
  return computeKeyedHash(context.appSecret, `${email}:${code}`);
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Foldline sign-in code',
    text: [
      `Your Foldline sign-in code is ${code}`,
      '',
      `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n'),
  };
}

export async function sendSignInCode(
  context: ServiceContext,
  { email, clientAddress }: CodeRequest,
): Promise<void> {
  const { rateLimiter, mailer, clock } = context;
  await rateLimiter.consume('LIMIT_CODES_PER_CLIENT', clientAddress);
  await rateLimiter.consume('LIMIT_CODES_PER_ADDRESS', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  try {
    await mailer.send(createCodeMessage(email, code));
  } catch (error) {
    await rateLimiter.refund('LIMIT_CODES_PER_ADDRESS', email);
    throw new ApiError(
      'unavailable',
      "We couldn't send the e-mail. Check the address and try again.",
      { cause: error },
    );
  }
  // Stored after sending, so that a failed resend leaves the last code valid.
  await SignInCode.upsert({
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_MINUTES),
  });
}

/**
 * Returns null and deletes the code when it matches, or else the reason for the
 * refusal. Throwing instead would roll back the attempt count.
 */
function checkCode(
  context: ServiceContext,
  email: string,
  code: string,
): Promise<string | null> {
  return getDatabase().transaction(async transaction => {
    const stored = await SignInCode.findByPk(email, {
      transaction,
      lock: true,
    });
    if (!stored || stored.expiresAt <= context.clock.now()) {
      return EXPIRED_CODE_MESSAGE;
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return EXHAUSTED_CODE_MESSAGE;
    if (stored.codeHash === hashCode(context, email, code)) {
      await stored.destroy({ transaction });
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    await stored.update({ attemptCount }, { transaction });
    return attemptCount < MAX_ATTEMPT_COUNT
      ? WRONG_CODE_MESSAGE
      : EXHAUSTED_CODE_MESSAGE;
  });
}

export async function redeemSignInCode(
  context: ServiceContext,
  { email, code, clientAddress }: CodeAttempt,
): Promise<void> {
  const { rateLimiter } = context;
  // Counted as a failure in advance, so parallel guesses cannot pass the limit.
  await rateLimiter.consume('LIMIT_FAILURES_PER_CLIENT', clientAddress);
  await rateLimiter.consume('LIMIT_FAILURES_PER_ADDRESS', email);

  const refusal = await checkCode(context, email, code);
  if (refusal) {
    throw new ApiError('invalid_code', refusal, { fields: { code: refusal } });
  }

  await rateLimiter.refund('LIMIT_FAILURES_PER_CLIENT', clientAddress);
  await rateLimiter.refund('LIMIT_FAILURES_PER_ADDRESS', email);
}
