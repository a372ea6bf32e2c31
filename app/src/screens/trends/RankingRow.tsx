import {
  formatCount,
  type TrendRow,
  type TrendWindow,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PosterRow } from '../../components/ThumbnailRow';
import { ChangeBadge } from '../../components/trend/ChangeBadge';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatValue } from '../../utils/labels';
import { getDirection } from '../../utils/priceDirection';
import { Sparkline } from './Sparkline';

/** Below this width, in unscaled text, the sparkline goes above the value. */
const MIN_INLINE_WIDTH = 375;

function describeSales(
  { percentChange, saleCount, spanDays }: TrendRow,
  window: TrendWindow,
): string {
  if (percentChange === null) return 'Not enough history';
  const sales = formatCount(saleCount ?? 0, 'sale');
  return spanDays === window
    ? sales
    : `${sales} in ${formatCount(spanDays ?? 0, 'day')}`;
}

export function RankingRow({
  row,
  window,
}: {
  row: TrendRow;
  window: TrendWindow;
}) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { posterId, percentChange } = row;
  return (
    <PosterRow
      imageKey={row.displayImageKey}
      title={row.title}
      subtitle={describeSales(row, window)}
      onPress={() => navigation.navigate('PosterDetail', { posterId, window })}>
      <View
        style={
          width / fontScale < MIN_INLINE_WIDTH
            ? layout.alignEnd
            : layout.wrapRow
        }>
        {percentChange !== null && (
          <Sparkline
            values={row.sparklineCents}
            color={getDirection(percentChange).color}
          />
        )}
        <View style={styles.value}>
          <AppText variant="label">{formatValue(row.fairCents)}</AppText>
          {percentChange !== null && <ChangeBadge percent={percentChange} />}
        </View>
      </View>
    </PosterRow>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end', gap: space.xs, minWidth: 74 },
});
