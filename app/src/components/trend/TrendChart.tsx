import {
  addDays,
  countDaysBetween,
  formatCount,
  formatDollars,
  formatMonthDay,
  type Trend,
} from '@foldline/contract';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../AppText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { ChartCanvas } from './ChartCanvas';
import { createChartScale, type ChartPoint } from './chartScale';

const CHART_HEIGHT = 140;

function AxisLabel({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
      {children}
    </AppText>
  );
}

interface TrendChartProps {
  /** What the line is, for screen readers. */
  subject: string;
  /** At least two. */
  points: ChartPoint[];
  sales?: Trend['sales'];
  formatAmount?: (cents: number) => string;
}

/** A value by day, with its low-to-high band and its sales where it has them. */
export function TrendChart({
  subject,
  points,
  sales,
  formatAmount = formatDollars,
}: TrendChartProps) {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // A vertical drag still scrolls the screen.
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onBegin(event => setTouchX(event.x))
        .onUpdate(event => setTouchX(event.x))
        .onFinalize(() => setTouchX(null)),
    [],
  );

  const first = points[0]!;
  const last = points.at(-1)!;
  const middleDate = addDays(
    first.date,
    Math.floor(countDaysBetween(first.date, last.date) / 2),
  );
  const scale = createChartScale(points, sales ?? [], width, CHART_HEIGHT);
  const markedPoint = touchX === null ? last : scale.findNearestPoint(touchX);
  const { lowCents, highCents } = markedPoint;
  const describePoint = ({ fairCents, date }: ChartPoint) =>
    `${formatAmount(fairCents)} on ${formatMonthDay(date)}`;
  const salesText = sales ? `, with ${formatCount(sales.length, 'sale')}` : '';
  const summary = `${subject} went from ${describePoint(first)} to ${describePoint(last)}${salesText}.`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Price chart. ${summary}`}
      style={layout.stack}>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        <AppText
          variant={
            sales ? 'badge' : 'label'
          }>{`${formatMonthDay(markedPoint.date)}: ${formatAmount(markedPoint.fairCents)}`}</AppText>
        {lowCents !== undefined &&
          highCents !== undefined &&
          ` · Low ${formatAmount(lowCents)} · High ${formatAmount(highCents)}`}
      </AppText>
      <View style={styles.plotRow}>
        <View style={layout.fill}>
          <GestureDetector gesture={dragGesture} touchAction="pan-y">
            <View
              style={styles.plot}
              onLayout={event => setWidth(event.nativeEvent.layout.width)}>
              <ErrorBoundary
                fallback={<AppText color="secondary">{summary}</AppText>}>
                {width > 0 && (
                  <ChartCanvas
                    points={points}
                    scale={scale}
                    markedPoint={markedPoint}
                  />
                )}
              </ErrorBoundary>
            </View>
          </GestureDetector>
          <View style={layout.splitRow}>
            {[...new Set([first.date, middleDate, last.date])].map(date => (
              <AxisLabel key={date}>{formatMonthDay(date)}</AxisLabel>
            ))}
          </View>
        </View>
        <View style={styles.priceAxis}>
          {scale.ticks.map(cents => (
            <AxisLabel key={cents}>{formatDollars(cents)}</AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { flexDirection: 'row', gap: space.xs },
  plot: { height: CHART_HEIGHT },
  priceAxis: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
});
