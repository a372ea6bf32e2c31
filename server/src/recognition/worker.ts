import { Console } from 'node:console';
import { constants, getPriority, setPriority } from 'node:os';
import type { MessagePort } from 'node:worker_threads';
import Piscina from 'piscina';
import { withAbortCheck, type AbortFlag } from './abortFlag';
import { readCloseUp } from './closeUp/readCloseUp';
import type { RecognitionContext } from './identifyPoster';
import { catchImageError } from './image';
import { warmUpNaming } from './naming';
import { extractReference } from './picture';
import { recognizePhoto } from './recognizePhoto';
import { createReferenceLoader } from './referenceChannel';
import { loadOcrModels, type OcrModels } from './text';
import { warmUpMatching } from './warmUp';

export { buildTextIndex } from './text';

/** Every worker starts this many threads for each network. */
const MAX_OCR_THREAD_COUNT = 4;
const { PRIORITY_BELOW_NORMAL } = constants.priority;

export interface WorkerSettings {
  /** The pool's size. One scan's OCR may use as many cores. */
  threadCount: number;
  /** Defaults to the weights that are installed with the server. */
  ocrModelDirectory?: string;
}

/** Both indexes are shared memory, so a task carries them without a copy. */
export type CatalogIndexes = Pick<
  RecognitionContext,
  'pictureIndex' | 'textIndex'
>;

export interface RecognitionTask extends CatalogIndexes {
  photo: Uint8Array;
  referencePort: MessagePort;
  abortFlag: AbortFlag;
}

// libheif reports a damaged file with console.log. Standard output is kept for
// the results of `identify` and the server's JSON log.
globalThis.console = new Console(process.stderr);

// Requests then take the CPU before scans. On Linux a priority belongs to one
// thread and to those that it starts. Elsewhere it would slow the whole process.
if (process.platform === 'linux' && getPriority() < PRIORITY_BELOW_NORMAL) {
  setPriority(PRIORITY_BELOW_NORMAL);
}

let ocrModels: Promise<OcrModels> | undefined;

/** Loads on first use, since a catalog import's threads never read text. */
function getOcrModels(): Promise<OcrModels> {
  const settings: WorkerSettings = Piscina.workerData;
  ocrModels ??= loadOcrModels(
    Math.min(settings.threadCount, MAX_OCR_THREAD_COUNT),
    settings.ocrModelDirectory,
  );
  return ocrModels;
}

export async function runWarmUp(): Promise<void> {
  await getOcrModels();
  await warmUpMatching();
  warmUpNaming();
}

export function runExtraction(bytes: Uint8Array) {
  return catchImageError(extractReference(bytes));
}

export async function runCloseUpReading(bytes: Uint8Array) {
  return catchImageError(readCloseUp(bytes, await getOcrModels()));
}

/** An abort takes effect at the next network call or request for references. */
export async function runRecognition({
  photo,
  referencePort,
  abortFlag,
  ...indexes
}: RecognitionTask) {
  const models = await getOcrModels();
  return catchImageError(
    withAbortCheck(recognizePhoto, abortFlag)(photo, {
      ...indexes,
      loadReferences: withAbortCheck(
        createReferenceLoader(referencePort),
        abortFlag,
      ),
      ocrModels: {
        ...models,
        detect: withAbortCheck(models.detect, abortFlag),
        recognize: withAbortCheck(models.recognize, abortFlag),
      },
    }),
  );
}
