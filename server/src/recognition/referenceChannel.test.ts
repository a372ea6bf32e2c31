import {
  createReferenceLoader,
  openReferenceChannel,
} from './referenceChannel';

test('rejects in the worker when the main thread cannot load references', async () => {
  const { workerPort, close } = openReferenceChannel(() =>
    Promise.reject(new Error('connection lost')),
  );

  await expect(
    createReferenceLoader(workerPort)([7]).finally(close),
  ).rejects.toThrow('connection lost');
});
