import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  value,
  isDestructive,
  isBusy,
  disabled,
  onPress,
}: MenuRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}>
      <View style={styles.icon}>
        <Icon name={icon} color={isDestructive ? 'down' : 'secondary'} />
      </View>
      <View style={[layout.fill, layout.splitRow]}>
        <AppText color={isDestructive ? 'down' : 'ink'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="detail" color="secondary">
            {value}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <Icon name="chevron-right" size={12} color="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.lg },
  icon: { width: 20, alignItems: 'center' },
});
