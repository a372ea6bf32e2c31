import Piscina from 'piscina';
import { ImageError } from './image';
import type { ExtractedReference, ReferenceLoader } from './picture/reference';
import type { CatalogIndexes } from './recognizePhoto';
import { openReferenceChannel } from './referenceChannel';
import type { Recognition } from './types';
import type { ImageOutcome, RecognitionTask } from './worker';

export interface RecognitionPoolOptions {
  threadCount: number;
  /** Defaults to the weights that are installed with the server. */
  ocrModelDirectory?: string;
}

function unwrapOutcome<Value>(outcome: ImageOutcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  throw new ImageError(outcome.imageErrorReason);
}

/** The typed interface to the tasks of worker.ts. */
export class RecognitionPool {
  private readonly piscina: Piscina;

  constructor({ threadCount, ocrModelDirectory }: RecognitionPoolOptions) {
    this.piscina = new Piscina({
      filename: require.resolve('./worker'),
      name: 'runRecognition',
      minThreads: threadCount,
      maxThreads: threadCount,
      workerData: { ocrModelDirectory },
      // An idle thread must run its event loop to free sharp's buffers.
      atomics: 'disabled',
    });
  }

  async extractReference(bytes: Uint8Array): Promise<ExtractedReference> {
    return unwrapOutcome(
      await this.piscina.run(bytes, { name: 'runExtraction' }),
    );
  }

  async recognizePhoto(
    photo: Uint8Array,
    indexes: CatalogIndexes,
    loadReferences: ReferenceLoader,
  ): Promise<Recognition> {
    const { workerPort, close } = openReferenceChannel(loadReferences);
    const task: RecognitionTask = {
      ...indexes,
      photo,
      referencePort: workerPort,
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
  }

  /** Waits for running tasks. */
  close(): Promise<void> {
    return this.piscina.close();
  }
}
