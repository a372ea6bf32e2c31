import { formatCents, formatCount, type Totals } from '@foldline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { NoHistoryBanner } from '../../components/trend/NoHistoryBanner';
import { TrendChart } from '../../components/trend/TrendChart';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import type { RankingView } from './applyRecords';

function describeChart({ modelEstimateCount }: Totals): string {
  const method =
    'The posters you own today, at each day’s prices, so buying or selling is never a move.';
  return modelEstimateCount > 0
    ? `${method} Includes ${formatCount(modelEstimateCount, 'AI estimate')}, held flat.`
    : method;
}

interface TotalPanelProps {
  ranking?: RankingView;
  totals: Totals;
  isLoading: boolean;
  filter: ReactNode;
}

export function TotalPanel({
  ranking,
  totals,
  isLoading,
  filter,
}: TotalPanelProps) {
  return (
    <Panel style={layout.stack}>
      <View style={[layout.row, styles.heading]}>
        <AppText role="heading" variant="strong">
          Total value
        </AppText>
        {filter}
      </View>
      {isLoading && <Skeleton height={204} />}
      {ranking?.points.length === 0 && <NoHistoryBanner />}
      {ranking && ranking.points.length > 0 && (
        <>
          <TrendChart
            subject="The total"
            points={ranking.points}
            formatAmount={formatCents}
          />
          <AppText variant="caption" color="secondary">
            {describeChart(totals)}
          </AppText>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the height of the filter's touch target.
  heading: { justifyContent: 'space-between', marginVertical: -space.xs },
});
