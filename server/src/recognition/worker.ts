import type { MessagePort } from 'node:worker_threads';
import { ImageError, type ImageErrorReason } from './image';
import { extractReference } from './picture/reference';
import { recognizePhoto, type CatalogIndexes } from './recognizePhoto';
import { createReferenceLoader } from './referenceChannel';

/** An ImageError would lose its class and reason at the thread boundary. */
export type ImageOutcome<Value> =
  { value: Value } | { imageErrorReason: ImageErrorReason };

export interface RecognitionTask extends CatalogIndexes {
  photo: Uint8Array;
  referencePort: MessagePort;
}

async function catchImageError<Value>(
  result: Promise<Value>,
): Promise<ImageOutcome<Value>> {
  try {
    return { value: await result };
  } catch (error) {
    if (error instanceof ImageError) return { imageErrorReason: error.reason };
    throw error;
  }
}

export function runExtraction(bytes: Uint8Array) {
  return catchImageError(extractReference(bytes));
}

export function runRecognition({
  photo,
  referencePort,
  ...indexes
}: RecognitionTask) {
  const loadReferences = createReferenceLoader(referencePort);
  return catchImageError(recognizePhoto(photo, { ...indexes, loadReferences }));
}
