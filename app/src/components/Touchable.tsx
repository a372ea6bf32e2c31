import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../styles/tokens';
import { acceptPress } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a role, a thumb-sized target and press feedback.
 * A double tap presses once, even when its second tap lands on another control.
 */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={event => {
        if (acceptPress(event)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
