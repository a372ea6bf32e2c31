import { parseMarks } from '../../server/src/catalog/marks/parseMarks';
import type { Mark } from '../../server/src/catalog/marks/types';
import type {
  PosterName,
  Recognition,
  Recognizer,
  WorkMatch,
} from '../../server/src/recognition/types';
import { Gate } from './Gate';

const NO_MATCH: Recognition = {
  matches: [],
  name: null,
  prefill: null,
  printingHints: { aspectRatio: null, marks: [] },
  condition: { grade: 'C8', findings: [] },
  photoProblem: null,
  isUnreadable: false,
  straightenedJpeg: null,
};

/** Omitted fields mean a readable C8 photo that matches nothing. */
export type ScriptedResult = Partial<Recognition> | Error;

export function createMatch(
  work: { id: string },
  confidence = 0.94,
): WorkMatch {
  return {
    workId: work.id,
    confidence,
    evidence: { isArtworkMatch: true, matchedText: [] },
  };
}

/** A name that was read from a poster in no catalog. */
export function createPosterName(fields: Partial<PosterName> = {}): PosterName {
  const { title = 'Pale Antenna' } = fields;
  return {
    title,
    kind: 'music',
    year: 1981,
    decade: null,
    credits: [],
    confidence: 0.42,
    evidence: { isArtworkMatch: false, matchedText: [title.toUpperCase()] },
    ...fields,
  };
}

export class ScriptedRecognizer extends Gate implements Recognizer {
  /** Used once each, in order, before `defaultResult`. */
  readonly queuedResults: ScriptedResult[] = [];
  defaultResult: ScriptedResult = {};
  /** The small print of every close-up. */
  closeUpText: string | Error = '';
  callCount = 0;
  lastSignal: AbortSignal | undefined;

  async recognize(
    _photo: Uint8Array,
    signal?: AbortSignal,
  ): Promise<Recognition> {
    this.callCount += 1;
    this.lastSignal = signal;
    const result = this.queuedResults.shift() ?? this.defaultResult;
    await this.waitForRelease();
    signal?.throwIfAborted();
    if (result instanceof Error) throw result;
    return { ...NO_MATCH, ...result };
  }

  async readCloseUp(): Promise<Mark[]> {
    await this.waitForRelease();
    if (this.closeUpText instanceof Error) throw this.closeUpText;
    return parseMarks([this.closeUpText]);
  }

  async close(): Promise<void> {
    this.release();
  }
}
