import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Set on a filter, which is then announced as a checkbox. */
  isSelected?: boolean;
  isPrimary?: boolean;
}

/** A small button. Its touch target is taller than its visible shape. */
export function Pill({
  label,
  icon,
  isSelected,
  isPrimary,
  ...touchableProps
}: PillProps) {
  const isFilled = isSelected || isPrimary;
  const color = isFilled ? 'white' : 'ink';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}>
      <View style={[styles.pill, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={12} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.pill,
  },
  filled: { backgroundColor: colors.ink },
});
