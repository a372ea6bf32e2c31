import type { EpochDay } from '../days';
import type { TitleIndex } from './similarTitles';

/** The market's log price level by period, relative to the latest period. */
export interface PriceIndex {
  /** The day of the newest training sale. Periods count back from it. */
  lastDay: EpochDay;
  levels: number[];
}

/** Variances of log price that the features do not explain. */
export interface Variances {
  /** Between works. */
  work: number;
  /** Between the printings of one work. */
  printing: number;
  /** Between the sales of one printing. */
  sale: number;
}

export interface Regression {
  intercept: number;
  weights: Map<string, number>;
  /** Null when titles proved to say little about price. */
  titleIndex: TitleIndex | null;
}

/** All that is needed to predict a log price. */
export interface Predictor extends Regression {
  priceIndex: PriceIndex;
  variances: Variances;
}

export interface PriceModel extends Predictor {
  /** The distance from fair to low and to high, in standard deviations. */
  rangeFactors: { withOwnSales: number; withoutOwnSales: number };
  /** Distinct artists, or uncredited titles, by kind and decade. */
  peerCounts: Map<string, number>;
}

/** Null where there are too few sales to learn from. */
export interface ModelPair {
  genuine: PriceModel | null;
  reproduction: PriceModel | null;
}

/** Four models on disjoint sales, so that no estimate can mix them. */
export interface PriceModels {
  real: ModelPair;
  sample: ModelPair;
}
