import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../navigation/useGoBack';
import { layout } from '../styles/layout';
import { sizes, space } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton, type Surface } from './IconButton';

/** Without the top safe-area inset. */
export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * space.sm;

const EXITS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'xmark', label: 'Close' },
} as const;

interface TopBarProps {
  /** A heading, or an element to center in its place. */
  title?: ReactNode;
  exit?: keyof typeof EXITS;
  /** Defaults to going back. */
  onExit?: () => void;
  surface?: Surface;
  action?: ReactNode;
}

export function TopBar({
  title,
  exit = 'back',
  onExit,
  surface,
  action,
}: TopBarProps) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
      <IconButton
        {...EXITS[exit]}
        surface={surface}
        onPress={onExit ?? goBack}
      />
      <View style={[layout.fill, layout.centered]}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="navigation"
            color={surface === 'photo' ? 'white' : 'ink'}
            numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  action: { minWidth: sizes.touchTarget },
});
