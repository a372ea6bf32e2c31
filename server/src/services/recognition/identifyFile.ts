import {
  candidateSchema,
  type Candidate,
  type Estimate,
  type PhotoProblem,
} from '@foldline/contract';
import { ImageError, readImageFile } from '../../recognition/image';
import type { Recognizer } from '../../recognition/types';
import { describeRecognition } from '../scans/describeRecognition';

export interface FileIdentification {
  /** What a scan would show, best first. */
  candidates: Candidate[];
  estimate: Estimate | null;
  ms: number;
  photoProblem?: PhotoProblem;
  /** Why the file could not be decoded. */
  error?: string;
}

/** Identifies and values a photo as a scan does, and stores nothing. */
export async function identifyFile(
  recognizer: Recognizer,
  filePath: string,
  now: Date,
): Promise<FileIdentification> {
  const startTime = performance.now();
  const getElapsedMs = () => Math.round(performance.now() - startTime);
  try {
    const recognition = await recognizer.recognize(
      await readImageFile(filePath),
    );
    const { candidates, estimate } = await describeRecognition(
      recognition,
      null,
      now,
    );
    return {
      // Parsing drops the fields that only a stored scan needs.
      candidates: candidateSchema.array().parse(candidates),
      estimate,
      ms: getElapsedMs(),
      photoProblem: recognition.photoProblem ?? undefined,
    };
  } catch (error) {
    if (!(error instanceof ImageError)) throw error;
    return {
      candidates: [],
      estimate: null,
      ms: getElapsedMs(),
      error: error.message,
    };
  }
}
