import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  onCancel: () => void;
  /** Drawn through a portal, so a text input must keep its state inside. */
  children: ReactNode;
}

/** A centered dialog that is open for as long as it is mounted. */
export function Dialog({ title, message, onCancel, children }: DialogProps) {
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <SafeAreaView style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}>
          <View style={styles.dialog}>
            <View style={layout.stack}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondary">{message}</AppText>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

interface DialogActionsProps {
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

export function DialogActions({
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogActionsProps) {
  return (
    <View style={layout.stack}>
      <Button {...confirm} />
      <Button
        variant="secondary"
        label={cancelLabel}
        disabled={confirm.isBusy}
        onPress={onCancel}
      />
    </View>
  );
}

export function ConfirmDialog({
  title,
  message,
  ...actions
}: Omit<DialogProps, 'children'> & DialogActionsProps) {
  return (
    <Dialog title={title} message={message} onCancel={actions.onCancel}>
      <DialogActions {...actions} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: space.page },
  dialog: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
});
