import { ImageError, type ImageErrorReason } from './ImageError';

/** An ImageError thrown across a thread boundary loses its class and reason. */
export type ImageOutcome<Value> =
  { value: Value } | { imageErrorReason: ImageErrorReason };

/** For the worker thread's side. */
export async function catchImageError<Value>(
  result: Promise<Value>,
): Promise<ImageOutcome<Value>> {
  try {
    return { value: await result };
  } catch (error) {
    if (error instanceof ImageError) return { imageErrorReason: error.reason };
    throw error;
  }
}

/** For the main thread's side. */
export function unwrapOutcome<Value>(outcome: ImageOutcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  throw new ImageError(outcome.imageErrorReason);
}
