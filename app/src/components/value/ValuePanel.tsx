import {
  formatDollars,
  INSUFFICIENT_DATA_LABEL,
  isOpinionEstimate,
  PRINTING_CONDITIONS,
  type Estimate,
  type PrintingType,
  type Valuation,
} from '@foldline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ValuedRecord } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatMainFigure, formatRange } from '../../utils/labels';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { Panel } from '../Panel';
import { ModelEstimateNote, SampleCaption } from './EstimateLabels';
import { EvidenceLink } from './EvidenceLink';
import { RangeBar } from './RangeBar';

function Condition({ type }: { type: PrintingType }) {
  return (
    <AppText variant="label" color="caution">
      {PRINTING_CONDITIONS[type]}
    </AppText>
  );
}

/** The reproduction's value beside an assumed original's, and the reverse. */
function describeAlternative(assumedType: PrintingType, valuation?: Valuation) {
  const type = assumedType === 'reproduction' ? 'original' : 'reproduction';
  const estimate = valuation?.printings.find(
    printing => printing.type === type,
  )?.estimate;
  return estimate
    ? `, ${formatDollars(estimate.fairCents)} ${PRINTING_CONDITIONS[type]}`
    : '';
}

interface ValuePanelProps {
  record: ValuedRecord;
  estimate: Estimate | null;
  /** The evidence. Undefined while it loads, and offline. */
  valuation?: Valuation;
  /** The type of a printing that the user has not confirmed. */
  assumedType?: PrintingType | null;
  children?: ReactNode;
}

/** One figure with one line of evidence. The rest is behind the sale count. */
export function ValuePanel({
  record,
  estimate,
  valuation,
  assumedType,
  children,
}: ValuePanelProps) {
  const isFromComps = estimate?.method === 'comps';
  return (
    <Panel style={styles.panel}>
      <View>
        <View style={[layout.row, styles.heading]}>
          <AppText variant="detail" color="secondary" style={layout.fill}>
            {isFromComps ? 'Fair market value' : INSUFFICIENT_DATA_LABEL}
            {isFromComps && assumedType && (
              <>
                , <Condition type={assumedType} />
              </>
            )}
          </AppText>
          {valuation && <EvidenceLink record={record} valuation={valuation} />}
        </View>
        <View style={layout.splitRow}>
          <Figure>{formatMainFigure(estimate)}</Figure>
          <SampleCaption estimate={estimate} />
        </View>
        {isFromComps && (
          <RangeBar estimate={estimate} sales={valuation?.comps ?? []} />
        )}
        {estimate?.method === 'model' && (
          <AppText variant="detail" color="secondary">
            {isOpinionEstimate(estimate)
              ? `About ${formatDollars(estimate.fairCents)}`
              : `Likely ${formatRange(estimate)}`}
            {assumedType && (
              <>
                {' '}
                <Condition type={assumedType} />
                {describeAlternative(assumedType, valuation)}
              </>
            )}
          </AppText>
        )}
      </View>
      {estimate?.method === 'model' && (
        <ModelEstimateNote basis={valuation?.basis} />
      )}
      {valuation?.isUnsignedValue && estimate && (
        <AppText variant="caption" color="secondary">
          Valued as an unsigned copy, because too few signed ones have sold.
        </AppText>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  // Keeps the link's touch target above the figure, which it overlaps.
  heading: { zIndex: 1 },
});
