import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `getValue` until its result is truthy, and returns that result. */
export async function waitUntil<Value>(
  getValue: () =>
    | Value
    | false
    | null
    | undefined
    | Promise<Value | false | null | undefined>,
  timeoutMs = 25_000,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
}
