import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../styles/tokens';
import { Gradient } from './Gradient';
import { TOP_BAR_HEIGHT } from './TopBar';

interface HeroHeaderProps {
  /** Leaves room for a `TopBar` pinned above the header. */
  hasTopBar?: boolean;
  background?: ReactNode;
  children: ReactNode;
}

export function HeroHeader({
  hasTopBar,
  background = <Gradient />,
  children,
}: HeroHeaderProps) {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + (hasTopBar ? TOP_BAR_HEIGHT : space.xl);
  return (
    <View style={[styles.header, { paddingTop }]}>
      {background}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingHorizontal: space.page,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.mint,
  },
});
