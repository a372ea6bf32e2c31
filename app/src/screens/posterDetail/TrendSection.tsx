import {
  formatCount,
  formatDollars,
  type Poster,
  type TrendWindow,
} from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { ChangeBadge } from '../../components/trend/ChangeBadge';
import { LockedPreview } from '../../components/trend/LockedPreview';
import { WindowToggle } from '../../components/trend/WindowToggle';
import { useAccount } from '../../hooks/useAccount';
import { usePosterTrend } from '../../hooks/useTrends';
import { layout } from '../../styles/layout';
import { InlineLoadError } from './InlineLoadError';
import { TrendChart } from './TrendChart';

interface TrendSectionProps {
  poster: Poster;
  initialWindow: TrendWindow;
}

function TrendPanel({ poster, initialWindow }: TrendSectionProps) {
  const [window, setWindow] = useState(initialWindow);
  const resource = usePosterTrend(poster.id, window);
  const trend = resource.data;

  return (
    <Panel style={layout.stack}>
      <View style={layout.splitRow}>
        <View style={layout.wrapRow}>
          <AppText role="heading" variant="strong">
            Price trend
          </AppText>
          {trend && trend.percentChange !== null && (
            <ChangeBadge percent={trend.percentChange} />
          )}
        </View>
        <WindowToggle unit="d" value={window} onChange={setWindow} />
      </View>
      {resource.isLoading && <Skeleton height={204} />}
      <InlineLoadError subject="price trend" resource={resource} />
      {trend?.percentChange === null && (
        <Banner
          tone="neutral"
          icon="chart-line"
          title="Not enough history"
          message="A trend needs at least two days with three comparable sales behind them."
        />
      )}
      {trend && trend.percentChange !== null && (
        <>
          {/* Model points are left out, so that a refit never looks like a market move. */}
          <TrendChart
            points={trend.points.filter(point => point.method === 'comps')}
            sales={trend.sales}
          />
          <AppText variant="caption" color="secondary">
            {`${formatCount(trend.saleCount ?? 0, 'sale')} in ${formatCount(trend.spanDays ?? 0, 'day')}. Drag to read a day.`}
          </AppText>
        </>
      )}
    </Panel>
  );
}

export function TrendSection(props: TrendSectionProps) {
  const { isPremium } = useAccount();
  if (isPremium) return <TrendPanel {...props} />;
  const { currentValueCents } = props.poster;
  const latestValue =
    currentValueCents === null ? '' : `, ${formatDollars(currentValueCents)}`;
  return (
    <LockedPreview
      message={`The free plan shows only the latest value${latestValue}. Premium charts it over 30 and 90 days.`}
    />
  );
}
