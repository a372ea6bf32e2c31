import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../styles/layout';
import { BottomBar } from './BottomBar';
import { KeyboardSafeView } from './KeyboardSafeView';

interface FormScreenProps {
  topBar: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  /** For a last, multiline field, which iOS does not scroll into view. */
  keepsEndInView?: boolean;
}

/** Scrolling fields between a top bar and a footer that stays above the keyboard. */
export function FormScreen({
  topBar,
  footer,
  children,
  keepsEndInView,
}: FormScreenProps) {
  const scrollRef = useRef<ScrollView>(null);
  function handleResize() {
    if (keepsEndInView) scrollRef.current?.scrollToEnd();
  }

  return (
    <KeyboardSafeView style={layout.screen}>
      {topBar}
      <ScrollView
        ref={scrollRef}
        onLayout={handleResize}
        onContentSizeChange={handleResize}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}>
        {children}
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </KeyboardSafeView>
  );
}
