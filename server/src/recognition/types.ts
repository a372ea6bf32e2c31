import type {
  ConditionFinding,
  Grade,
  Kind,
  MatchEvidence,
  PhotoProblem,
  Prefill,
} from '@foldline/contract';
import type { Mark } from '../catalog/marks/types';
import type { PrintingHints } from '../catalog/preselect';

export interface Point {
  x: number;
  y: number;
}

/** The upright poster's top left, top right, bottom right and bottom left. */
export type Quad = [Point, Point, Point, Point];

/** Interleaved 8-bit sRGB, three bytes per pixel. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface WorkMatch {
  workId: string;
  /** The calibrated probability that the photo shows this work. */
  confidence: number;
  evidence: MatchEvidence;
  /** The alias that the poster prints in place of the work's title. */
  printedTitle?: string;
}

/** What a poster calls itself, for when the catalog lacks it. */
export interface PosterName extends Pick<WorkMatch, 'confidence' | 'evidence'> {
  title: string;
  kind: Kind;
  year: number | null;
  /** The first year of the decade that its words imply, if it prints no year. */
  decade: number | null;
  credits: string[];
}

export interface ConditionAssessment {
  /** Null when the photo does not show the condition. */
  grade: Grade | null;
  findings: ConditionFinding[];
}

export interface Recognition {
  /** Distinct works, best first, at most four. */
  matches: WorkMatch[];
  /** A further candidate. Null beside a firm match, and without a legible name. */
  name: PosterName | null;
  prefill: Prefill | null;
  printingHints: PrintingHints;
  condition: ConditionAssessment;
  photoProblem: PhotoProblem | null;
  /** True when blur or darkness left nothing to match or read. */
  isUnreadable: boolean;
  /** The straightened poster as JPEG, or null when no sheet was found. */
  straightenedJpeg: Uint8Array | null;
}

export interface Recognizer {
  /**
   * `photo` holds the bytes of an encoded image. When `signal` aborts, the call
   * rejects with its reason and the work stops.
   */
  recognize(photo: Uint8Array, signal?: AbortSignal): Promise<Recognition>;
  /** The marks in a photo of a poster's border or small print. */
  readCloseUp(photo: Uint8Array): Promise<Mark[]>;
  close(): Promise<void>;
}
