import { setImmediate } from 'node:timers/promises';
import { runAbortable, withAbortCheck } from './abortFlag';

test('starts no further step after an abort', async () => {
  const controller = new AbortController();
  const step = jest.fn(async () => controller.abort());

  await runAbortable(async abortFlag => {
    await withAbortCheck(step, abortFlag)();
    await withAbortCheck(step, abortFlag)();
  }, controller.signal).catch(() => setImmediate());

  expect(step).toHaveBeenCalledTimes(1);
});

test('rejects without waiting for the task', async () => {
  const controller = new AbortController();
  const result = runAbortable(() => new Promise(() => {}), controller.signal);

  controller.abort(new Error('Job expired'));

  await expect(result).rejects.toThrow('Job expired');
});
