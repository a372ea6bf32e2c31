import type { Point } from '../types';

/** A rectangle whose width runs in the direction of `angle`, in radians. */
export interface TextBox {
  center: Point;
  width: number;
  height: number;
  angle: number;
  /** Of an arched line: at `u` from the center it lies `curvature * u²` lower. */
  curvature?: number;
}

export interface Transcript {
  text: string;
  /** The mean probability of the letters and digits, from 0 to 1. */
  confidence: number;
  /**
   * For each letter or digit of `text`, the probability of each plausible
   * character, lower-cased and without accents.
   */
  distributions: Record<string, number>[];
}

/** `box` lies on the upright, straightened sheet, whose long edge is 1. */
export interface TextLine extends Transcript {
  box: TextBox;
}
