import type { Request } from 'express';
import type { Credentials } from '../routes/defineRoute';
import { createUnauthorizedError } from '../services/accounts/users';
import { authenticateToken } from '../services/auth/sessions';

export async function authenticateRequest(
  request: Request,
  now: Date,
): Promise<Credentials> {
  const token = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? '',
  )?.[1];
  if (!token) throw createUnauthorizedError();
  return { token, caller: await authenticateToken(token, now) };
}
