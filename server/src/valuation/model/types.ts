import type { EpochDay } from '../days';
import type { TitleIndex } from './similarTitles';

/** The market's log price level by period, relative to the latest period. */
export interface PriceIndex {
  /** The day of the newest training sale. Periods count back from it. */
  lastDay: EpochDay;
  levels: number[];
}

/** Variances of log price around a prediction. */
export interface Variances {
  /** Between works. */
  work: number;
  /** Between the printings of one work. */
  printing: number;
}

/** Which prior a regression starts from. */
export type PriorType = 'guide' | 'typical';

/** The line from the prior's log price level to that of sales. */
export interface Baseline {
  priorType: PriorType;
  intercept: number;
  /** 1 takes the prior's differences between works at face value, 0 ignores them. */
  slope: number;
  /** Of the sold works. Null when all of them are undated. */
  levels: { min: number; mean: number; max: number } | null;
}

export interface Regression {
  baseline: Baseline;
  weights: Map<string, number>;
  /** Null when titles proved to say little about price. */
  titleIndex: TitleIndex | null;
}

/** A half-width for low to high, and one for the asking-price verdict. */
export interface Widths {
  range: number;
  verdict: number;
}

/** In standard deviations, by whether the printing itself has sold. */
export interface WidthFactors {
  sold: Widths;
  unsold: Widths;
}

/** What sales of other works taught about one type of prior. */
export interface PriorFit extends Regression {
  variances: Variances;
  widthFactors: WidthFactors;
  /** Distinct artists by decade, and distinct works by artist. */
  peerCounts: Map<string, number>;
}

/** The model of one segment: a kind's genuine printings, or its reproductions. */
export interface PriceModel {
  priceIndex: PriceIndex;
  /** Of log price between the sales of one printing. */
  saleVariance: number;
  compsVerdictFactor: number;
  /** Null where there are too few sales to learn from. */
  fits: Record<PriorType, PriorFit | null>;
}

export type SegmentModels = Map<string, PriceModel>;

/** Models on disjoint sales, so that no estimate can mix them. */
export interface PriceModels {
  real: SegmentModels;
  sample: SegmentModels;
}
