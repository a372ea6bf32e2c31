import type { ErrorCode } from '@foldline/contract';

interface ApiErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

/** An expected failure. `message` is shown to the app's user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Also used for another user's record, so that ids cannot be probed. */
export function createNotFoundError(recordName: string): ApiError {
  return new ApiError('not_found', `We couldn't find this ${recordName}.`);
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_input', message, {
    fields: { [field]: message },
  });
}
