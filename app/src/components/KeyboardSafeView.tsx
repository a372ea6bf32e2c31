import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { layout } from '../styles/layout';

/**
 * Fills the space above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized.
 */
export function KeyboardSafeView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, style]}>
      <View style={layout.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}
