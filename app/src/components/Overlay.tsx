import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';
import { useBackButton } from '../navigation/useBackButton';
import { layout } from '../styles/layout';
import { KeyboardSafeView } from './KeyboardSafeView';

/** The last one is on top. */
const useOpenOverlays = create(() => ({ ids: [] as string[] }));

/** Draws overlays above its children, which it then hides from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlayCount = useOpenOverlays(({ ids }) => ids.length);
  return (
    <PortalProvider>
      <View
        aria-hidden={overlayCount > 0}
        collapsable={false}
        style={layout.fill}>
        {children}
      </View>
    </PortalProvider>
  );
}

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

function OverlayPortal({ label, onDismiss, children }: OverlayProps) {
  const id = useId();
  const isCovered = useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  useBackButton(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenOverlays.setState(({ ids }) => ({ ids: without(ids, id) }));
  }, [id]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        accessibilityViewIsModal={!isCovered}
        onAccessibilityEscape={onDismiss}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}>
        <KeyboardSafeView>{children}</KeyboardSafeView>
      </Animated.View>
    </Portal>
  );
}

/**
 * A modal layer, shown while its screen has the focus. It is not a native
 * `Modal`, because iOS cannot present one of those, or the share sheet, while
 * another is being dismissed.
 */
export function Overlay(props: OverlayProps) {
  return useIsFocused() ? <OverlayPortal {...props} /> : null;
}
