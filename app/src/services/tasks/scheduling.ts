import { Mutex } from 'es-toolkit';
import type { Timing } from '../../config/timing';
import { toAppError } from '../errors';

/** Exponential backoff, unless `error` carries a Retry-After value. */
export function getRetryDelayMs(
  timing: Timing,
  retryIndex: number,
  error: unknown,
): number {
  const { retryAfterSeconds } = toAppError(error);
  const delayMs = retryAfterSeconds
    ? retryAfterSeconds * 1000
    : timing.retryDelayMs * 2 ** retryIndex;
  return Math.min(delayMs, timing.maxRetryDelayMs);
}

/** Returns a function that runs operations one at a time, in call order. */
export function createMutex() {
  const mutex = new Mutex();
  return async function runExclusive<T>(operation: () => Promise<T>) {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}

/**
 * Returns a function that schedules `operation`. Runs never overlap, and all
 * calls made during one run share the next run.
 */
export function coalesceCalls(operation: () => Promise<void>) {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return function scheduleRun(): Promise<void> {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return operation();
    });
    return nextRun;
  };
}
