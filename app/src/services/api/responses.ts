import { ERROR_STATUS, errorBodySchema } from '@foldline/contract';
import type { z } from 'zod';
import type { HttpResponse } from '../device';
import { AppError, createError } from '../errors';

export interface ApiResponse extends HttpResponse {
  retryAfterSeconds?: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A Wi-Fi login page also has status 200, but its body is HTML. */
export function isSuccess({ status, body }: HttpResponse): boolean {
  return status >= 200 && status < 300 && (body === '' || body.startsWith('{'));
}

export function parseBody<T>(schema: z.ZodType<T>, body: string): T {
  const result = schema.safeParse(parseJson(body));
  if (!result.success) throw createError('unavailable', result.error);
  return result.data;
}

export function parseError(response: ApiResponse): AppError {
  const { status, body, retryAfterSeconds } = response;
  const { data } = errorBodySchema.safeParse(parseJson(body));
  if (data) return new AppError({ ...data.error, retryAfterSeconds });

  // The body is not the API's, so a proxy answered. Its 404 or 400 says nothing
  // about the user's data and must not count as a refusal.
  if (status === ERROR_STATUS.unauthorized) return createError('unauthorized');
  if (status === ERROR_STATUS.too_large) return createError('too_large');
  return createError('unavailable');
}
