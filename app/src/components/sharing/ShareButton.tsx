import { useState, type ReactNode } from 'react';
import type { ShareControl } from '../../hooks/useShares';
import { ActionError } from '../ActionError';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Dialog, DialogActions } from '../Dialog';
import { Pill } from '../Pill';
import { showErrorToast, showToast } from '../Toast';

interface ShareButtonProps {
  control: ShareControl;
  /** Such as "this artwork" or "the $95 sale". */
  subject: string;
  /** The consent dialog's account of exactly what is shared. */
  children: ReactNode;
}

/** Shares a record after a consent dialog, or withdraws it with one tap. */
export function ShareButton({ control, subject, children }: ShareButtonProps) {
  const { resource, mutation } = control;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const status = resource.data?.status;
  const closeDialog = () => setIsDialogOpen(false);

  function openDialog() {
    mutation.reset();
    setIsDialogOpen(true);
  }

  function finishSharing() {
    closeDialog();
    showToast('Shared for review');
  }

  function withdrawShare() {
    mutation.mutate(false, {
      onSuccess: () => showToast('Private again'),
      onError: showErrorToast,
    });
  }

  return (
    <>
      {status === 'private' && (
        <Pill
          label="Share"
          aria-label={`Share ${subject}`}
          onPress={openDialog}
        />
      )}
      {status === 'waiting' && (
        <Pill
          label="Unshare"
          aria-label={`Unshare ${subject}`}
          disabled={mutation.isPending}
          onPress={withdrawShare}
        />
      )}
      {status === 'imported' && <Badge tone="up" label="Shared" />}
      {isDialogOpen && (
        <Dialog title={`Share ${subject}?`} onCancel={closeDialog}>
          {children}
          <AppText variant="detail" color="secondary">
            We review it first, and until then you can take it back. Once added,
            it stays, even if you delete your account.
          </AppText>
          <ActionError error={mutation.error} />
          <DialogActions
            confirm={{
              label: 'Share with everyone',
              isBusy: mutation.isPending,
              onPress: () =>
                mutation.mutate(true, { onSuccess: finishSharing }),
            }}
            cancelLabel="Keep private"
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
