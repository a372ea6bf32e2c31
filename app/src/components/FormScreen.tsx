import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../styles/layout';
import { BottomBar } from './BottomBar';
import { KeyboardSafeView } from './KeyboardSafeView';

interface FormScreenProps {
  topBar: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolling fields between a top bar and a footer that stays above the keyboard. */
export function FormScreen({
  topBar,
  footer,
  children,
  scrollRef,
}: FormScreenProps) {
  return (
    <KeyboardSafeView style={layout.screen}>
      {topBar}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}>
        {children}
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </KeyboardSafeView>
  );
}
