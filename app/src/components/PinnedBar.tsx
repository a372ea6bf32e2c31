import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../styles/shadows';
import { colors, space } from '../styles/tokens';

/** Spread `scrollProps` on the list that scrolls beneath a `PinnedBar`. */
export function useScrollState() {
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll: event =>
      setIsScrolled(event.nativeEvent.contentOffset.y > space.sm),
  } satisfies ScrollViewProps;
  return { isScrolled, scrollProps };
}

/** Keeps scrolled content clear of the status bar and of an optional `TopBar`. */
export function PinnedBar({
  isScrolled,
  children,
}: {
  isScrolled: boolean;
  children?: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { minHeight: insets.top },
        isScrolled && styles.opaque,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: { backgroundColor: colors.page, ...shadows.panel },
});
