import {
  formatCount,
  formatDollars,
  isExpiryChange,
  type Estimate,
  type Trend,
  type TrendWindow,
} from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useTrend, type TrendRecord } from '../../hooks/useTrends';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { InlineLoadError } from '../InlineLoadError';
import { Panel } from '../Panel';
import { Skeleton } from '../Skeleton';
import { ChangeBadge } from './ChangeBadge';
import { LockedPreview } from './LockedPreview';
import { NoHistoryBanner } from './NoHistoryBanner';
import { TrendChart } from './TrendChart';
import { WindowToggle } from './WindowToggle';

interface TrendPanelProps {
  record: TrendRecord;
  initialWindow: TrendWindow;
}

function describeSales(trend: Trend): string {
  const span = formatCount(trend.spanDays ?? 0, 'day');
  if (isExpiryChange(trend)) {
    return `No new sale in ${span}. The value moved because an old sale left the past year.`;
  }
  const saleCount = trend.saleCount ?? 0;
  const drawnSales =
    trend.sales.length < saleCount
      ? `, the newest ${trend.sales.length} drawn`
      : '';
  return `${formatCount(saleCount, 'sale')} in ${span}${drawnSales}.`;
}

function TrendPanel({ record, initialWindow }: TrendPanelProps) {
  const [window, setWindow] = useState(initialWindow);
  const resource = useTrend(record, window);
  const trend = resource.data;

  return (
    <Panel style={layout.stack}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrapRow]}>
          <AppText role="heading" variant="strong">
            Price trend
          </AppText>
          {trend && <ChangeBadge change={trend} />}
        </View>
        <WindowToggle unit="d" value={window} onChange={setWindow} />
      </View>
      {resource.isLoading && <Skeleton height={204} />}
      <InlineLoadError subject="price trend" resource={resource} />
      {trend?.percentChange === null && <NoHistoryBanner />}
      {trend && trend.percentChange !== null && (
        <>
          {/* Model points are left out, so that a refit never looks like a market move. */}
          <TrendChart
            subject="Fair value"
            points={trend.points.filter(point => point.method === 'comps')}
            sales={trend.sales}
          />
          <AppText variant="caption" color="secondary">
            {`${describeSales(trend)} Drag to read a day.`}
          </AppText>
        </>
      )}
    </Panel>
  );
}

export function TrendSection({
  estimate,
  ...panelProps
}: TrendPanelProps & { estimate: Estimate | null }) {
  const { isPremium } = useAccount();
  if (isPremium) return <TrendPanel {...panelProps} />;
  return (
    <LockedPreview
      message={
        estimate?.method === 'comps'
          ? `The free plan shows only the latest value, ${formatDollars(estimate.fairCents)}. Premium charts it over 30 and 90 days.`
          : 'Premium charts values over 30 and 90 days. This poster has too few sales for a chart so far.'
      }
    />
  );
}
