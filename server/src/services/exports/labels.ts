import {
  formatCount,
  INSUFFICIENT_DATA_LABEL,
  MODEL_ESTIMATE_LABEL,
  RARITY_LABELS,
  SAMPLE_DATA_LABEL,
  type Poster,
} from '@foldline/contract';

export function getRarityLabel({ rarity, isRarityEstimated }: Poster): string {
  return `${RARITY_LABELS[rarity]}${isRarityEstimated ? ' (estimated)' : ''}`;
}

export function getPrintingLabel({ edition }: Poster): string {
  return edition ?? 'Original';
}

/** What the poster's value rests on, as short phrases. */
export function getBasisLabels({ estimate }: Poster): string[] {
  if (!estimate) return [INSUFFICIENT_DATA_LABEL];
  const labels =
    estimate.method === 'comps'
      ? [formatCount(estimate.compCount, 'comparable sale')]
      : [INSUFFICIENT_DATA_LABEL, MODEL_ESTIMATE_LABEL];
  return estimate.isSample ? [...labels, SAMPLE_DATA_LABEL] : labels;
}
