import {
  formatCount,
  isExpiryChange,
  type Poster,
  type TrendRow,
  type TrendWindow,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PosterRow } from '../../components/ThumbnailRow';
import { ChangeBadge } from '../../components/trend/ChangeBadge';
import { RowEstimate } from '../../components/value/RowEstimate';
import { getDirection } from '../../utils/priceDirection';
import { Sparkline } from './Sparkline';

/** Below this width, in unscaled text, the title needs the sparkline's room. */
const MIN_SPARKLINE_WIDTH = 410;

function describeSales(row: TrendRow, window: TrendWindow): string {
  if (row.percentChange === null) return 'Not enough history';
  if (isExpiryChange(row)) return 'No new sale; an old one left';
  const sales = formatCount(row.saleCount ?? 0, 'sale');
  return row.spanDays === window
    ? sales
    : `${sales} in ${formatCount(row.spanDays ?? 0, 'day')}`;
}

interface RankingRowProps {
  row: TrendRow;
  poster: Poster;
  window: TrendWindow;
}

export function RankingRow({ row, poster, window }: RankingRowProps) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { posterId, percentChange } = row;
  return (
    <PosterRow
      imageKey={poster.displayImageKey}
      cover={poster}
      title={poster.title}
      subtitle={describeSales(row, window)}
      onPress={() => navigation.navigate('PosterDetail', { posterId, window })}>
      {percentChange !== null && width / fontScale >= MIN_SPARKLINE_WIDTH && (
        <Sparkline
          values={row.sparklineCents}
          color={
            isExpiryChange(row) ? 'inactive' : getDirection(percentChange).color
          }
        />
      )}
      <View style={styles.value}>
        <RowEstimate estimate={poster.estimate}>
          <ChangeBadge change={row} />
        </RowEstimate>
      </View>
    </PosterRow>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end', minWidth: 78 },
});
