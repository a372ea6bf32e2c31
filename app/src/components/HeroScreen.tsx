import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { layout } from '../styles/layout';
import { BottomBar } from './BottomBar';
import { HeroHeader } from './HeroHeader';
import { KeyboardSafeView } from './KeyboardSafeView';
import { PinnedBar, useScrollState } from './PinnedBar';

interface HeroScreenProps {
  topBar?: ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A scrolling screen that starts with the gradient header. */
export function HeroScreen({
  topBar,
  header,
  footer,
  refreshControl,
  children,
}: HeroScreenProps) {
  const { isScrolled, scrollProps } = useScrollState();
  return (
    <KeyboardSafeView style={layout.screen}>
      <PinnedBar isScrolled={isScrolled}>{topBar}</PinnedBar>
      <ScrollView
        // A tap closes the keyboard first: on Android, a screen that mounts
        // under an open keyboard gets no padding for it.
        keyboardShouldPersistTaps="never"
        refreshControl={refreshControl}
        {...scrollProps}>
        <HeroHeader hasTopBar={topBar !== undefined}>{header}</HeroHeader>
        <View style={layout.content}>{children}</View>
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardSafeView>
  );
}
