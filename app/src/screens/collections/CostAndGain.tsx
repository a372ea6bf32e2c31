import { formatCents, formatCount, type Totals } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { layout } from '../../styles/layout';
import { space, type ColorName } from '../../styles/tokens';
import { getDirection } from '../../utils/priceDirection';
import { describeGain } from '../../utils/totalsText';

interface AmountTileProps {
  icon: IconName;
  background: ColorName;
  label: string;
  value: string;
  color?: ColorName;
  note: string;
}

function AmountTile({
  icon,
  background,
  label,
  value,
  color,
  note,
}: AmountTileProps) {
  return (
    <Panel accessible style={styles.tile}>
      <View style={[layout.wrapRow, styles.label]}>
        <IconCircle icon={icon} background={background} size={28} />
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
      </View>
      <AppText variant="section" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondary">
        {note}
      </AppText>
    </Panel>
  );
}

export function CostAndGain({ totals }: { totals: Totals }) {
  const { icon, color } = getDirection(totals.gainCents);
  return (
    <View style={styles.tiles}>
      <AmountTile
        icon="receipt"
        background="lavender"
        label="Cost"
        value={formatCents(totals.costCents)}
        note={formatCount(totals.purchaseCount, 'purchase')}
      />
      <AmountTile
        icon={icon}
        background={totals.gainCents < 0 ? 'downTint' : 'mint'}
        color={color}
        {...describeGain(totals)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  label: { marginBottom: space.sm },
  tile: { flexGrow: 1, minWidth: '47%' },
});
