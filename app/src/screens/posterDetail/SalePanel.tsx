import {
  computeSoldTotals,
  formatCents,
  formatDate,
  type Poster,
} from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { getDirection } from '../../utils/priceDirection';
import { describeRealizedGain } from '../../utils/totalsText';
import { useChangeSale } from './useChangeSale';

export function SalePanel({
  poster,
  onEdit,
}: {
  poster: Poster;
  onEdit: () => void;
}) {
  const { changeSale, error } = useChangeSale(poster);
  const totals = computeSoldTotals([poster]);
  const gain = describeRealizedGain(totals);
  return (
    <Panel style={styles.panel}>
      <View accessible>
        <AppText variant="detail" color="secondary">
          {poster.soldDate ? `Sold on ${formatDate(poster.soldDate)}` : 'Sold'}
        </AppText>
        <Figure>{formatCents(totals.proceedsCents)}</Figure>
        {totals.gainCount > 0 ? (
          <AppText variant="label" color={getDirection(totals.gainCents).color}>
            {`${gain.label} ${gain.value}`}
          </AppText>
        ) : (
          <AppText variant="detail" color="secondary">
            Add what you paid to see the gain.
          </AppText>
        )}
      </View>
      <ActionError error={error} />
      <View style={layout.wrapRow}>
        <Button
          variant="secondary"
          isCompact
          icon="pen"
          label="Edit sale"
          onPress={onEdit}
          style={styles.button}
        />
        <Button
          variant="secondary"
          isCompact
          icon="rotate-left"
          label="Undo sale"
          onPress={() => changeSale({ soldPriceCents: null, soldDate: null })}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  button: { flexGrow: 1 },
});
