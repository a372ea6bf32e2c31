/*
 * An AbortSignal cannot cross a thread boundary, so a task carries a flag in
 * shared memory. Piscina's own `signal` option would terminate the thread in
 * the middle of native code, and its replacement would load the networks again.
 */

export type AbortFlag = Int32Array;

/** Main thread: rejects with `signal.reason` as soon as `signal` aborts. */
export async function runAbortable<Value>(
  runTask: (abortFlag: AbortFlag) => Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  signal?.throwIfAborted();
  const abortFlag = new Int32Array(
    new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
  );
  return new Promise((resolve, reject) => {
    const abortTask = () => {
      Atomics.store(abortFlag, 0, 1);
      reject(signal?.reason);
    };
    signal?.addEventListener('abort', abortTask);
    runTask(abortFlag)
      .finally(() => signal?.removeEventListener('abort', abortTask))
      .then(resolve, reject);
  });
}

/** Worker thread: `step`, which throws instead of starting after an abort. */
export function withAbortCheck<Arguments extends unknown[], Result>(
  step: (...stepArguments: Arguments) => Result,
  abortFlag: AbortFlag,
): (...stepArguments: Arguments) => Result {
  return (...stepArguments) => {
    if (Atomics.load(abortFlag, 0) === 1) throw new Error('Task aborted');
    return step(...stepArguments);
  };
}
