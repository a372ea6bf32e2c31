import {
  formatCents,
  formatCount,
  formatSignedCents,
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

/** The two amounts can overlap. Empty when the whole total is firm. */
export function describeUncertainty(totals: Totals): string {
  return joinDetails(
    totals.opinionCount > 0 &&
      `${formatCents(totals.opinionCents)} from guide or typical prices`,
    totals.unconfirmedCount > 0 &&
      `${formatCents(totals.unconfirmedCents)} in unconfirmed printings`,
  );
}

type Gain = Pick<Totals, 'gainCents' | 'gainCount' | 'posterCount'>;

export function describeGain({ gainCents, gainCount, posterCount }: Gain) {
  return {
    label: gainCents < 0 ? 'Loss' : 'Gain',
    value: formatSignedCents(gainCents),
    note: `on ${gainCount.toLocaleString('en-US')} of ${formatCount(posterCount, 'poster')}`,
  };
}

export function describeRealizedGain(gain: Gain) {
  return {
    ...describeGain(gain),
    label: gain.gainCents < 0 ? 'Realized loss' : 'Realized gain',
  };
}
