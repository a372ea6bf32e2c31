import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import type { Reference, ReferenceLoader } from './picture/reference';

/*
 * Only the index is held in memory. A worker thread has no database connection,
 * so it asks the main thread for the few references that it verifies.
 */

type Reply = { references: Reference[] } | { errorMessage: string };

/** Main thread: answers the requests that arrive from `workerPort`. */
export function openReferenceChannel(loadReferences: ReferenceLoader) {
  const { port1: mainPort, port2: workerPort } = new MessageChannel();
  const sendReply = (reply: Reply) => mainPort.postMessage(reply);
  mainPort.on('message', (ids: number[]) => {
    loadReferences(ids).then(
      references => sendReply({ references }),
      (error: unknown) => sendReply({ errorMessage: String(error) }),
    );
  });
  return { workerPort, close: () => mainPort.close() };
}

/** Worker thread: a loader that allows one request at a time. */
export function createReferenceLoader(
  workerPort: MessagePort,
): ReferenceLoader {
  return async ids => {
    workerPort.postMessage(ids);
    const [reply] = (await once(workerPort, 'message')) as [Reply];
    if ('errorMessage' in reply) {
      throw new Error(`Cannot load references ${ids}: ${reply.errorMessage}`);
    }
    return reply.references;
  };
}
