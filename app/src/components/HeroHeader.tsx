import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../styles/tokens';
import { Gradient } from './Gradient';

interface HeroHeaderProps {
  /** A `TopBar`, which brings its own safe-area padding. */
  topBar?: ReactNode;
  children?: ReactNode;
}

export function HeroHeader({ topBar, children }: HeroHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.header}>
      <Gradient />
      {topBar ?? <View style={{ height: insets.top + space.xl }} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.mint,
  },
  content: { paddingHorizontal: space.page, paddingBottom: space.xl },
});
