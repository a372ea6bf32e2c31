import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { space } from '../styles/tokens';

/**
 * Fills the space above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized.
 */
export function KeyboardSafeView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  // The keyboard may cover the padding that is meant for the home indicator.
  const overlap = Math.max(0, useSafeAreaInsets().bottom - space.md);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-overlap}
      style={[layout.fill, style]}>
      <View style={layout.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}
