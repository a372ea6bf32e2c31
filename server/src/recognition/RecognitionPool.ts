import Piscina from 'piscina';
import type { Mark } from '../catalog/marks/types';
import { runAbortable } from './abortFlag';
import { unwrapOutcome } from './image';
import type { ExtractedReference, ReferenceLoader } from './picture';
import { openReferenceChannel } from './referenceChannel';
import type { buildTextIndex, TextIndex } from './text';
import type { Recognition } from './types';
import type { CatalogIndexes, RecognitionTask, WorkerSettings } from './worker';

/** The typed interface to the tasks of worker.ts. */
export class RecognitionPool {
  private readonly piscina: Piscina;

  constructor({ threadCount, ocrModelDirectory }: WorkerSettings) {
    // Set here because a worker thread's process.env is a copy, which the
    // native code of onnxruntime never sees.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.piscina = new Piscina({
      filename: require.resolve('./worker'),
      name: 'runRecognition',
      minThreads: threadCount,
      maxThreads: threadCount,
      workerData: { threadCount, ocrModelDirectory },
      // An idle thread must run its event loop to free sharp's buffers.
      atomics: 'disabled',
    });
  }

  /** Concurrent tasks go to different threads, so each thread gets one. */
  async warmUpThreads(): Promise<void> {
    await Promise.all(
      Array.from({ length: this.piscina.maxThreads }, () =>
        this.piscina.run(null, { name: 'runWarmUp' }),
      ),
    );
  }

  buildTextIndex(
    works: Parameters<typeof buildTextIndex>[0],
  ): Promise<TextIndex> {
    return this.piscina.run(works, { name: 'buildTextIndex' });
  }

  async extractReference(bytes: Uint8Array): Promise<ExtractedReference> {
    return unwrapOutcome(
      await this.piscina.run(bytes, { name: 'runExtraction' }),
    );
  }

  async readCloseUp(bytes: Uint8Array): Promise<Mark[]> {
    return unwrapOutcome(
      await this.piscina.run(bytes, { name: 'runCloseUpReading' }),
    );
  }

  recognizePhoto(
    photo: Uint8Array,
    indexes: CatalogIndexes,
    loadReferences: ReferenceLoader,
    signal?: AbortSignal,
  ): Promise<Recognition> {
    return runAbortable(async abortFlag => {
      // The channel outlives an abort, since the thread may be awaiting a reply.
      const { workerPort, close } = openReferenceChannel(loadReferences);
      const task: RecognitionTask = {
        ...indexes,
        photo,
        referencePort: workerPort,
        abortFlag,
      };
      try {
        return unwrapOutcome(
          await this.piscina.run(task, {
            name: 'runRecognition',
            transferList: [workerPort],
          }),
        );
      } finally {
        close();
      }
    }, signal);
  }

  /** Waits for running tasks. */
  close(): Promise<void> {
    return this.piscina.close();
  }
}
