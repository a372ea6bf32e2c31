import {
  ASSUMED_GRADE,
  formatDate,
  formatDollars,
  OWN_SALE_LABEL,
  type Grade,
  type Sale,
} from '@foldline/contract';
import { Linking, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSoldPrice, joinDetails } from '../../utils/labels';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { DividedList } from '../Divider';
import { Icon } from '../Icon';
import { showErrorToast } from '../Toast';
import { Touchable } from '../Touchable';

function describeCondition({ conditionText, grade }: Sale): string {
  if (grade === null) return `No grade, taken as ${ASSUMED_GRADE}`;
  return conditionText && conditionText !== grade
    ? `${conditionText} (${grade})`
    : grade;
}

/** A sale that was left out shows its listing title in place of its adjusted price. */
export function SaleRow({ sale, grade }: { sale: Sale; grade: Grade }) {
  const { url, reason } = sale;
  const isSamePrinting = reason === null || reason === 'too_old';
  const row = (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <View style={styles.source}>
          <AppText variant="label" numberOfLines={1} style={layout.shrink}>
            {sale.source}
          </AppText>
          {url !== null && (
            <Icon
              name="arrow-up-right-from-square"
              size={10}
              color="secondary"
            />
          )}
          {sale.isOwn && <Badge tone="info" label={OWN_SALE_LABEL} />}
        </View>
        {!isSamePrinting && <AppText variant="detail">{sale.title}</AppText>}
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails(formatDate(sale.soldAt), describeCondition(sale))}
        </AppText>
      </View>
      <View style={layout.alignEnd}>
        <AppText variant="label">{formatSoldPrice(sale)}</AppText>
        {isSamePrinting && (
          <AppText
            variant="caption"
            color="secondary">{`${formatDollars(sale.adjustedCents)} at ${grade}`}</AppText>
        )}
      </View>
    </View>
  );
  if (url === null) return row;
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the sale in your browser"
      onPress={() => Linking.openURL(url).catch(showErrorToast)}>
      {row}
    </Touchable>
  );
}

/** Each sale with its sold price and its price at the poster's `grade`. */
export function SaleList({
  sales,
  grade,
}: {
  sales: readonly Sale[];
  grade: Grade;
}) {
  return (
    <DividedList>
      {sales.map(sale => (
        <SaleRow key={sale.id} sale={sale} grade={grade} />
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
