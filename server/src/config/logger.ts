import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/**
 * Keeps only fields that are safe to log. A database error also carries its SQL
 * parameters and the failing row, which can hold a user's notes.
 */
function serializeError(
  error: Partial<NodeJS.ErrnoException> | undefined,
): object | undefined {
  if (!error) return undefined;
  const { name, code, message, stack, cause } = error;
  return {
    name,
    code,
    message,
    stack,
    cause: serializeError(cause as Error | undefined),
  };
}

/** Writes JSON lines, by default to standard output. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
