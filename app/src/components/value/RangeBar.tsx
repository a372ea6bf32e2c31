import {
  formatCount,
  formatDollars,
  type Estimate,
  type Sale,
} from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';

/** The share of the track that stays empty at each end. */
const MARGIN_PERCENT = 4;
const MARKER_SIZE = 20;
const DOT_SIZE = 5;

function RangeLabel({ label, cents }: { label: string; cents: number }) {
  return (
    <AppText variant="detail" color="secondary">
      {label} <AppText variant="label">{formatDollars(cents)}</AppText>
    </AppText>
  );
}

/** The low-to-high range, the fair value, and a dot for each sale. */
export function RangeBar({
  estimate,
  sales,
}: {
  estimate: Estimate;
  sales: readonly Sale[];
}) {
  const { lowCents, fairCents, highCents } = estimate;
  const prices = [
    lowCents,
    highCents,
    ...sales.map(sale => sale.adjustedCents),
  ];
  const minCents = Math.min(...prices);
  const spanCents = Math.max(...prices) - minCents;
  const toPercent = (cents: number) =>
    spanCents === 0
      ? 50
      : MARGIN_PERCENT +
        ((cents - minCents) / spanCents) * (100 - 2 * MARGIN_PERCENT);
  const lowPercent = toPercent(lowCents);
  const highPercent = toPercent(highCents);

  return (
    <View
      accessible
      role="img"
      aria-label={`Low ${formatDollars(lowCents)}, fair ${formatDollars(fairCents)}, high ${formatDollars(highCents)}, with ${formatCount(sales.length, 'sale')} marked`}>
      <View style={styles.plot}>
        <View style={styles.track} />
        <View
          style={[
            styles.track,
            styles.range,
            { left: `${lowPercent}%`, width: `${highPercent - lowPercent}%` },
          ]}>
          <Gradient end={{ x: 1, y: 1 }} />
        </View>
        {sales.map(sale => (
          <View
            key={sale.id}
            style={[styles.dot, { left: `${toPercent(sale.adjustedCents)}%` }]}
          />
        ))}
        <View style={[styles.marker, { left: `${toPercent(fairCents)}%` }]} />
      </View>
      <View style={[layout.splitRow, styles.labels]}>
        <RangeLabel label="Low" cents={lowCents} />
        <RangeLabel label="High" cents={highCents} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 9, borderRadius: 5, backgroundColor: colors.pill },
  range: { position: 'absolute', overflow: 'hidden' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE,
    backgroundColor: colors.ink,
    opacity: 0.45,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.ink,
    ...shadows.panel,
  },
  labels: { marginTop: space.xs },
});
