import { ERROR_STATUS, type ErrorCode } from '@foldline/contract';
import type { HttpReply } from './HttpClient';

export function expectError(
  { status, body }: HttpReply<unknown>,
  code: ErrorCode,
): void {
  expect({ status, body }).toMatchObject({
    status: ERROR_STATUS[code],
    body: { error: { code } },
  });
}
