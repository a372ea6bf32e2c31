import {
  formatCount,
  formatSignedDollars,
  SAMPLE_DATA_LABEL,
  type Totals,
} from '@foldline/contract';
import { joinDetails } from './labels';

export function describeUnvalued({ unvaluedCount }: Totals): string | false {
  return (
    unvaluedCount > 0 && formatCount(unvaluedCount, 'unvalued', 'unvalued')
  );
}

/** What qualifies a total: "1 unvalued · 2 AI estimates · Sample data". */
export function describeCaveats(totals: Totals): string {
  return joinDetails(
    describeUnvalued(totals),
    totals.modelEstimateCount > 0 &&
      formatCount(totals.modelEstimateCount, 'AI estimate'),
    totals.isSample && SAMPLE_DATA_LABEL,
  );
}

export function describeGain({ gainCents, gainCount, posterCount }: Totals) {
  return {
    label: gainCents < 0 ? 'Loss' : 'Gain',
    value: formatSignedDollars(gainCents),
    note: `on ${gainCount.toLocaleString('en-US')} of ${formatCount(posterCount, 'poster')}`,
  };
}
