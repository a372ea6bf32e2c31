import {
  formatCount,
  type AppliedImport,
  type UndoneImport,
} from '@foldline/contract';
import { ActionError } from '../../components/ActionError';
import { Dialog, DialogActions } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { useUndoImport } from '../../hooks/usePosterImports';
import { joinDetails } from '../../utils/labels';

interface UndoImportDialogProps {
  appliedImport: AppliedImport;
  onUndone: () => void;
  onCancel: () => void;
}

export function UndoImportDialog({
  appliedImport,
  onUndone,
  onCancel,
}: UndoImportDialogProps) {
  const undoImport = useUndoImport();

  function reportUndo({ removedCount, keptCount }: UndoneImport) {
    showToast(
      joinDetails(
        `${formatCount(removedCount, 'poster')} removed`,
        keptCount > 0 && `${keptCount} kept`,
      ),
    );
    onUndone();
  }

  return (
    <Dialog
      title="Undo this import?"
      message={`This removes the posters that came from ${appliedImport.fileName}. Any that you have changed since then stay.`}
      onCancel={onCancel}>
      <ActionError error={undoImport.error} />
      <DialogActions
        confirm={{
          label: 'Remove posters',
          variant: 'destructive',
          isBusy: undoImport.isPending,
          onPress: () =>
            undoImport.mutate(appliedImport.id, { onSuccess: reportUndo }),
        }}
        cancelLabel="Keep them"
        onCancel={onCancel}
      />
    </Dialog>
  );
}
