import { DAYS_PER_YEAR, type EpochDay } from '../days';
import type { Identity } from '../../catalog/types';
import { applyBaseline } from './baseline';
import { createDesignMatrix } from './designMatrix';
import { getFeatures, getVarianceShare, isWordGroup } from './features';
import { solveRidge } from './ridge';
import {
  createTitleIndex,
  refineTitleEffect,
  type TitleIndex,
} from './similarTitles';
import type { TrainingRow, TrainingSet } from './trainingSet';
import type { PriorType, Regression } from './types';

export type RegressionFitter = (options: {
  /** Whether titles may explain most of the difference between works. */
  trustsTitles: boolean;
  isIncluded: (row: TrainingRow) => boolean;
}) => Regression;

// Shares of the variance between printings.
const DISTRUSTED_WORD_SHARE = 0.05;
const PRINTING_VARIANCE_SHARE = 0.1;
const AGE_VARIANCE_SHARE_PER_YEAR = 0.03;

/**
 * The shares for trusted title words, and for the kernel around a similar title.
 * A guide price has already accounted for much of what a title says.
 */
const TITLE_SHARES: Record<PriorType, { word: number; kernel: number }> = {
  typical: { word: 0.85, kernel: 0.1 },
  guide: { word: 0.4, kernel: 0.5 },
};

/** Bounds the stored model, which every process keeps in memory. */
const MAX_INDEXED_TITLE_COUNT = 5_000;

function getLastSoldDay({ sales }: TrainingRow): EpochDay {
  return sales.at(-1)!.soldDay;
}

/** A printing counts for less when its sales are few or old. */
function getRowVariance(row: TrainingRow, trainingSet: TrainingSet): number {
  const { totalVariance, saleVariance, priceIndex } = trainingSet;
  const ageYears = (priceIndex.lastDay - getLastSoldDay(row)) / DAYS_PER_YEAR;
  const share =
    PRINTING_VARIANCE_SHARE + AGE_VARIANCE_SHARE_PER_YEAR * ageYears;
  return totalVariance * share + saleVariance / row.sales.length;
}

function getEffects(weights: Regression['weights'], identity: Identity) {
  const effects = { facts: 0, words: 0 };
  for (const { group, key, value } of getFeatures(identity)) {
    effects[isWordGroup(group) ? 'words' : 'facts'] +=
      value * (weights.get(key) ?? 0);
  }
  return effects;
}

function indexTitles(
  rows: readonly TrainingRow[],
  weights: Regression['weights'],
  { totalVariance, baseline }: TrainingSet,
): TitleIndex {
  const titles = rows
    .toSorted((a, b) => getLastSoldDay(b) - getLastSoldDay(a))
    .slice(0, MAX_INDEXED_TITLE_COUNT)
    .map(({ identity, target }) => ({
      identity,
      effect: target - getEffects(weights, identity).facts,
    }));
  const kernelVariance =
    totalVariance * TITLE_SHARES[baseline.priorType].kernel;
  return createTitleIndex(titles, totalVariance, kernelVariance);
}

/** Builds the design matrix once, for all cross-validation folds. */
export function createRegressionFitter(
  trainingSet: TrainingSet,
): RegressionFitter {
  const { rows, baseline, totalVariance } = trainingSet;
  const { matrix, features, workCount } = createDesignMatrix(rows);
  const targets = new Float64Array(rows.map(row => row.target));

  return ({ trustsTitles, isIncluded }) => {
    const wordShare = trustsTitles
      ? TITLE_SHARES[baseline.priorType].word
      : DISTRUSTED_WORD_SHARE;
    const varianceShares = features
      .map(({ group }) => getVarianceShare(group, wordShare))
      .concat(Array(workCount).fill(1 - wordShare));
    const solution = solveRidge({
      matrix,
      targets,
      precisions: new Float64Array(
        rows.map(row =>
          isIncluded(row) ? 1 / getRowVariance(row, trainingSet) : 0,
        ),
      ),
      penalties: new Float64Array(
        varianceShares.map(share => 1 / (share * totalVariance)),
      ),
    });
    const weights = new Map(
      features.map(({ key }, index) => [key, solution[index]!]),
    );
    return {
      baseline,
      weights,
      titleIndex: trustsTitles
        ? indexTitles(rows.filter(isIncluded), weights, trainingSet)
        : null,
    };
  };
}

/** The log price that the identity's description suggests, before its own sales. */
export function applyRegression(
  { baseline, weights, titleIndex }: Regression,
  identity: Identity,
): number {
  const { facts, words } = getEffects(weights, identity);
  return (
    applyBaseline(baseline, identity) +
    facts +
    (titleIndex ? refineTitleEffect(titleIndex, identity, words) : words)
  );
}
