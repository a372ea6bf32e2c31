import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { Dialog, DialogActions } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import type { AppError } from '../../services/errors';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAccountFormProps {
  deletion: UseMutationResult<void, AppError, void>;
  onCancel: () => void;
}

function DeleteAccountForm({ deletion, onCancel }: DeleteAccountFormProps) {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <ActionError error={deletion.error} />
      <DialogActions
        confirm={{
          label: 'Delete account',
          variant: 'destructive',
          disabled: text.trim() !== CONFIRMATION_WORD,
          isBusy: deletion.isPending,
          onPress: deletion.mutate,
        }}
        onCancel={onCancel}
      />
    </>
  );
}

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }) {
  const deletion = useMutation({ mutationFn: useSession().deleteAccount });
  return (
    <Dialog
      title="Delete your account?"
      message="All of your collections, posters and photos are erased for good. This does not cancel a subscription: do that in the store."
      // A request that has been sent cannot be cancelled.
      onCancel={deletion.isPending ? noop : onCancel}>
      <DeleteAccountForm deletion={deletion} onCancel={onCancel} />
    </Dialog>
  );
}
