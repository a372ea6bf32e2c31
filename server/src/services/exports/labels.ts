import {
  formatCount,
  INSUFFICIENT_DATA_LABEL,
  MODEL_ESTIMATE_LABEL,
  RARITY_LABELS,
  SAMPLE_DATA_LABEL,
  type Poster,
} from '@foldline/contract';
import { PRINTING_TYPE_LABELS } from '../../catalog/printingLabels';

const MODEL_SOURCE_LABELS = {
  sales: 'From related sales',
  guide: 'Guide price, not from sales',
  typical: 'Typical price, not from sales',
};

export function getRarityLabel({ rarity, isRarityEstimated }: Poster): string {
  return `${RARITY_LABELS[rarity]}${isRarityEstimated ? ' (estimated)' : ''}`;
}

export function getPrintingLabel({ edition, printingType }: Poster): string {
  return edition ?? PRINTING_TYPE_LABELS[printingType ?? 'original'];
}

/** What the poster's value rests on, as short phrases. */
export function getBasisLabels({ estimate }: Poster): string[] {
  if (!estimate) return [INSUFFICIENT_DATA_LABEL];
  const labels =
    estimate.method === 'comps'
      ? [formatCount(estimate.compCount, 'comparable sale')]
      : [
          INSUFFICIENT_DATA_LABEL,
          MODEL_ESTIMATE_LABEL,
          MODEL_SOURCE_LABELS[estimate.source],
        ];
  if (estimate.ownCompCount > 0) {
    labels.push(
      `${formatCount(estimate.ownCompCount, 'sale')} added by the owner`,
    );
  }
  return estimate.isSample ? [...labels, SAMPLE_DATA_LABEL] : labels;
}
