import { EXCLUSION_LABELS, formatDate, type Sale } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { useRemoveSale } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { formatSoldPrice, joinDetails } from '../../utils/labels';
import { AppText } from '../AppText';
import { DividedList } from '../Divider';
import { Icon } from '../Icon';
import { ShareSaleButton } from '../sharing/ShareSaleButton';
import { showErrorToast } from '../Toast';
import { Touchable } from '../Touchable';

/** The sales that the user added, each of which can be shared or removed. */
export function OwnSaleList({ sales }: { sales: Sale[] }) {
  const removeSale = useRemoveSale();
  if (sales.length === 0) return null;
  return (
    <View style={styles.list}>
      <DividedList>
        {sales.map(sale => (
          <View key={sale.id} style={[layout.row, styles.row]}>
            <View style={layout.fill}>
              <AppText variant="strong">{formatSoldPrice(sale)}</AppText>
              <AppText variant="detail" color="secondary">
                {joinDetails(
                  sale.source,
                  formatDate(sale.soldAt),
                  sale.grade ?? 'no grade',
                )}
              </AppText>
              {sale.reason && (
                <AppText variant="caption" color="caution">
                  {`Left out: ${EXCLUSION_LABELS[sale.reason]}`}
                </AppText>
              )}
            </View>
            <ShareSaleButton sale={sale} />
            <Touchable
              aria-label={`Remove the ${formatSoldPrice(sale)} sale`}
              disabled={removeSale.isPending}
              onPress={() =>
                removeSale.mutate(sale.id, { onError: showErrorToast })
              }
              style={layout.centered}>
              <Icon name="trash-can" size={14} color="secondary" />
            </Touchable>
          </View>
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.pill,
  },
  row: { gap: 0, paddingVertical: space.sm },
});
