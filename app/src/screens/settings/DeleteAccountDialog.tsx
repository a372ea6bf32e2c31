import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Dialog, DialogActions } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm({ onCancel }: { onCancel: () => void }) {
  const deletion = useMutation({ mutationFn: useSession().deleteAccount });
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
      {deletion.error && <ErrorBanner message={deletion.error.message} />}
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
  return (
    <Dialog
      title="Delete your account?"
      message="All of your collections, posters and photos are erased for good. This does not cancel a subscription: do that in the store."
      onCancel={onCancel}>
      <DeleteAccountForm onCancel={onCancel} />
    </Dialog>
  );
}
