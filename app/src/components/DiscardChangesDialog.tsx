import { ConfirmDialog } from './Dialog';

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: {
  onDiscard: () => void;
  onCancel: () => void;
}) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They have not been saved."
      confirm={{
        label: 'Discard changes',
        variant: 'destructive',
        onPress: onDiscard,
      }}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    />
  );
}
