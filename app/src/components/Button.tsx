import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, sizes, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { text: 'white', background: 'ink', border: 'ink' },
  secondary: { text: 'ink', background: 'white', border: 'divider' },
  destructive: { text: 'white', background: 'down', border: 'down' },
} as const;

export interface ButtonProps extends Pick<
  TouchableProps,
  'disabled' | 'style'
> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  /** For buttons that share a row inside a panel. */
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isCompact = false,
  disabled,
  style,
}: ButtonProps) {
  const { text, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isCompact ? 13 : undefined} color={text} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={text}
        align="center"
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
});
