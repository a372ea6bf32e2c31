import {
  COMP_WINDOW_DAYS,
  EXCLUSION_LABELS,
  formatCount,
  MIN_COMP_COUNT,
  type ExclusionReason,
  type Valuation,
} from '@foldline/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ValuedRecord } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import {
  formatEstimatedValue,
  formatGrade,
  formatMainFigure,
} from '../../utils/labels';
import { AppText } from '../AppText';
import { DetailRow } from '../DetailRow';
import { Disclaimer } from '../Disclaimer';
import { DividedList } from '../Divider';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { ModelEstimateNote, SampleCaption } from './EstimateLabels';
import { RangeBar } from './RangeBar';
import { RelatedSalesSheet } from './RelatedSalesSheet';
import { SaleList, SaleRow } from './SaleList';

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

export interface EvidenceProps {
  record: ValuedRecord;
  valuation: Valuation;
}

export function EvidenceSheet({
  record,
  valuation,
  onClose,
}: EvidenceProps & { onClose: () => void }) {
  const [openReason, setOpenReason] = useState<ExclusionReason | null>(null);
  const { estimate, comps, compCount, olderSales, exclusions, gradeValues } =
    valuation;
  const grade = valuation.conditionGrade;
  const excludedCount = exclusions.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <Sheet
        title="How we got this"
        description={describeMethod(valuation)}
        onClose={onClose}
        footer={<Disclaimer />}>
        {estimate && (
          <>
            <View style={layout.splitRow}>
              <AppText variant="title">{formatMainFigure(estimate)}</AppText>
              <SampleCaption estimate={estimate} />
            </View>
            <RangeBar estimate={estimate} sales={comps} />
          </>
        )}
        {estimate?.method === 'model' && (
          <ModelEstimateNote basis={valuation.basis} />
        )}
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
              <Touchable
                key={reason}
                aria-label={`${EXCLUSION_LABELS[reason]}: ${formatCount(count, 'sale')}`}
                onPress={() => setOpenReason(reason)}
                style={layout.row}>
                <AppText variant="detail" color="secondary" style={layout.fill}>
                  {EXCLUSION_LABELS[reason]}
                </AppText>
                <AppText variant="label">{count}</AppText>
                <Icon name="chevron-right" size={11} color="secondary" />
              </Touchable>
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
                value={formatEstimatedValue(value.fairCents, estimate)}
              />
            ))}
          </EvidenceSection>
        )}
      </Sheet>
      {openReason && (
        <RelatedSalesSheet
          title="Sales left out"
          description={EXCLUSION_LABELS[openReason]}
          record={record}
          filter={openReason}
          renderSale={sale => <SaleRow sale={sale} grade={grade} />}
          onClose={() => setOpenReason(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
