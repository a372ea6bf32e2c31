import type { ErrorCode, ScanErrorCode } from '@foldline/contract';

const MESSAGES = {
  offline: 'This needs a connection. Try again when you are online.',
  interrupted: 'The connection was interrupted. Try again.',
  timeout: 'This is taking too long. Try again.',
  unavailable: 'Foldline is not available right now. Try again in a moment.',
  unauthorized: 'You have been signed out. Sign in again.',
  too_large: 'This photo is too large. Choose one under 12 MB.',
  storage_full:
    'This could not be saved on your phone. Free up some space and try again.',
  camera_denied: 'Allow the camera in Settings, or choose from your library.',
  photo_unreadable: 'This photo could not be opened. Take or choose another.',
  file_unreadable: 'This file could not be opened. Choose another.',
  share_failed: 'Your phone could not share this file. Try again.',
  store_unavailable: 'The store could not be reached. Try again in a moment.',
  scan_limit: 'You have used all of your free scans this month.',
  blurred: 'This photo is too blurred to read. Hold still and take it again.',
  dark: 'This photo is too dark to read. Add light or turn on the flash.',
  recognition_failed: 'We could not finish identifying this poster.',
  unexpected: 'Something went wrong. Try again.',
};

type LocalErrorCode = keyof typeof MESSAGES;
export type AppErrorCode = ErrorCode | ScanErrorCode | LocalErrorCode;

/** The serializable part of an AppError. */
export interface Failure {
  code: AppErrorCode;
  /** Written for the app's user. */
  message: string;
}

interface ErrorDetails extends Failure {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** The error type with which every service and hook rejects. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** A message for each invalid input field. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds?: number;
  readonly cause?: unknown;

  constructor(details: ErrorDetails) {
    super(details.message);
    this.name = 'AppError';
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.cause = details.cause;
  }
}

export function createFailure(code: LocalErrorCode): Failure {
  return { code, message: MESSAGES[code] };
}

export function createError(code: LocalErrorCode, cause?: unknown): AppError {
  return new AppError({ ...createFailure(code), cause });
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : createError('unexpected', error);
}

export function toFailure(error: unknown): Failure {
  const { code, message } = toAppError(error);
  return { code, message };
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]) {
  return error instanceof AppError && codes.includes(error.code);
}

/** True when the error is about the network, server or session, not the request. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'offline',
    'interrupted',
    'timeout',
    'unavailable',
    'internal',
    'rate_limited',
    'unauthorized',
    'account_deleted',
  );
}

/** A rejection handler for best-effort work. */
export function ignoreError(): void {}

/** A rejection handler that maps a 404 to null and rethrows anything else. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
