import {
  EXCLUSION_LABELS,
  COMP_WINDOW_DAYS,
  formatCount,
  formatDollars,
  MIN_COMP_COUNT,
  type Valuation,
} from '@foldline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatGrade } from '../../utils/labels';
import { AppText } from '../AppText';
import { DetailRow } from '../DetailRow';
import { Disclaimer } from '../Disclaimer';
import { DividedList } from '../Divider';
import { Sheet } from '../Sheet';
import { SampleCaption, ThinDataLabels } from './EstimateLabels';
import { RangeBar } from './RangeBar';
import { SaleList } from './SaleList';

function describeMethod({
  estimate,
  compCount,
  conditionGrade,
}: Valuation): string {
  const sales = `${formatCount(compCount, 'US sale')} of this printing in the last ${COMP_WINDOW_DAYS} days`;
  if (estimate?.method !== 'comps')
    return `We found ${sales}. A value from sales alone needs at least ${MIN_COMP_COUNT}.`;
  return `We took ${sales} and adjusted each to grade ${conditionGrade}. Fair value is the middle price. Low to high is the middle half of those sales, not a limit.`;
}

function EvidenceSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="navigation">
        {title}
      </AppText>
      <DividedList>{children}</DividedList>
    </View>
  );
}

interface EvidenceSheetProps {
  valuation: Valuation;
  onClose: () => void;
}

export function EvidenceSheet({ valuation, onClose }: EvidenceSheetProps) {
  const { estimate, comps, compCount, olderSales, exclusions, gradeValues } =
    valuation;
  const grade = valuation.conditionGrade;
  const excludedCount = exclusions.reduce((sum, { count }) => sum + count, 0);
  return (
    <Sheet
      title="How we got this"
      description={describeMethod(valuation)}
      onClose={onClose}
      footer={<Disclaimer />}>
      {estimate && (
        <>
          <View style={layout.splitRow}>
            <AppText variant="title">
              {formatDollars(estimate.fairCents)}
            </AppText>
            <SampleCaption estimate={estimate} />
          </View>
          <RangeBar estimate={estimate} sales={comps} />
        </>
      )}
      <ThinDataLabels estimate={estimate} basis={valuation.basis} />
      {comps.length > 0 && (
        <EvidenceSection
          title={
            comps.length < compCount
              ? `Newest ${comps.length} of the sales used`
              : 'Sales used'
          }>
          <SaleList sales={comps} grade={grade} />
        </EvidenceSection>
      )}
      {estimate?.method !== 'comps' && olderSales.length > 0 && (
        <EvidenceSection title="Older sales">
          <SaleList sales={olderSales} grade={grade} />
        </EvidenceSection>
      )}
      {excludedCount > 0 && (
        <EvidenceSection
          title={`${formatCount(excludedCount, 'sale')} left out`}>
          {exclusions.map(({ reason, count }) => (
            <DetailRow
              key={reason}
              label={EXCLUSION_LABELS[reason]}
              value={String(count)}
            />
          ))}
        </EvidenceSection>
      )}
      {gradeValues.length > 0 && (
        <EvidenceSection title="Value at other grades">
          {gradeValues.map(value => (
            <DetailRow
              key={value.grade}
              label={
                formatGrade(value.grade) +
                (value.grade === grade ? ' (this copy)' : '')
              }
              value={formatDollars(value.fairCents)}
            />
          ))}
        </EvidenceSection>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
