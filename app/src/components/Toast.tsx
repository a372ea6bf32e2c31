import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { toAppError } from '../services/errors';
import { layout } from '../styles/layout';
import { shadows } from '../styles/shadows';
import { colors, radius, sizes, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { TOP_BAR_HEIGHT } from './TopBar';

const TOAST_TYPES = {
  success: { icon: 'circle-check', durationMs: 3000 },
  notice: { icon: 'circle-exclamation', durationMs: 6000 },
  undoable: { icon: 'circle-check', durationMs: 10_000 },
} as const;

interface Toast {
  message: string;
  type: keyof typeof TOAST_TYPES;
  onUndo?: () => void;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function setToast(toast: Toast | null) {
  useToastStore.setState({ toast });
  if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(
  message: string,
  type: 'success' | 'notice' = 'success',
) {
  setToast({ message, type });
}

export function showUndoToast(message: string, undoChange: () => void) {
  function onUndo() {
    setToast(null);
    undoChange();
  }
  setToast({ message, type: 'undoable', onUndo });
}

export function showErrorToast(error: unknown) {
  showToast(toAppError(error).message, 'notice');
}

export function ToastHost() {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      TOAST_TYPES[toast.type].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // Near the top, where the keyboard cannot cover it.
  return (
    <View
      role="status"
      style={[
        layout.row,
        styles.toast,
        styles[toast.type],
        { marginTop: insets.top },
      ]}>
      <Icon name={TOAST_TYPES[toast.type].icon} color="accentOnInk" />
      <AppText variant="label" color="white" style={layout.fill}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <TextLink
          label="Undo"
          variant="label"
          color="accentOnInk"
          onPress={toast.onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    ...shadows.raised,
    pointerEvents: 'none',
  },
  // A short confirmation fits between the top bar's buttons.
  success: { top: space.sm, marginHorizontal: sizes.touchTarget + space.sm },
  notice: { top: TOP_BAR_HEIGHT },
  undoable: {
    top: TOP_BAR_HEIGHT,
    paddingVertical: space.xs,
    pointerEvents: 'auto',
  },
});
