import { meanBy } from 'es-toolkit';
import { applyBaseline, fitBaseline } from './baseline';
import { MIN_VARIANCE, type PricedPrinting, type Segment } from './segment';
import type { Baseline, PriorType } from './types';

export interface TrainingRow extends PricedPrinting {
  /** The part of `logPrice` that the baseline leaves to the regression. */
  target: number;
}

export interface TrainingSet extends Omit<Segment, 'printings'> {
  baseline: Baseline;
  /** One row per printing, so that an often sold one does not dominate the fit. */
  rows: TrainingRow[];
  /** Of `target` across `rows`. */
  totalVariance: number;
}

export function createTrainingSet(
  { printings, ...segment }: Segment,
  priorType: PriorType,
): TrainingSet {
  const baseline = fitBaseline(printings, priorType);
  const rows = printings.map(printing => ({
    ...printing,
    target: printing.logPrice - applyBaseline(baseline, printing.identity),
  }));
  const variance = meanBy(rows, row => row.target ** 2);
  return {
    ...segment,
    baseline,
    rows,
    totalVariance: Math.max(MIN_VARIANCE, variance),
  };
}
