import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../styles/tokens';

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, space.md) },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.page,
    borderTopWidth: 1,
    borderTopColor: colors.pill,
    backgroundColor: colors.white,
  },
});
