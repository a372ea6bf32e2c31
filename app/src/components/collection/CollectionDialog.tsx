import type { CollectionFields } from '@foldline/contract';
import { useState } from 'react';
import {
  useCreateCollection,
  useRenameCollection,
} from '../../hooks/useCollections';
import { ErrorBanner } from '../Banner';
import { Dialog, DialogActions } from '../Dialog';
import { TextField } from '../TextField';

interface CollectionDialogProps {
  /** The collection to rename. Without one, the dialog creates a new one. */
  collection?: CollectionFields & { id: string };
  onClose: () => void;
}

function CollectionForm({ collection, onClose }: CollectionDialogProps) {
  const createCollection = useCreateCollection();
  const renameCollection = useRenameCollection();
  const [original] = useState(collection);
  const [name, setName] = useState(collection?.name ?? '');
  const [theme, setTheme] = useState(collection?.theme ?? '');
  const { error, isPending } = collection ? renameCollection : createCollection;

  function submitForm() {
    if (isPending) return;
    if (original)
      renameCollection.mutate(
        { original, values: { name, theme } },
        { onSuccess: onClose },
      );
    else createCollection.mutate({ name, theme }, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="words"
        value={name}
        error={error?.fields.name}
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      <TextField
        label="Theme"
        note="Optional"
        placeholder="For example, silent era"
        value={theme}
        error={error?.fields.theme}
        onChangeText={setTheme}
        onSubmitEditing={submitForm}
      />
      {error && Object.keys(error.fields).length === 0 && (
        <ErrorBanner message={error.message} />
      )}
      <DialogActions
        confirm={{
          label: collection ? 'Save' : 'Create collection',
          isBusy: isPending,
          onPress: submitForm,
        }}
        onCancel={onClose}
      />
    </>
  );
}

export function CollectionDialog(props: CollectionDialogProps) {
  return (
    <Dialog
      title={props.collection ? 'Rename collection' : 'New collection'}
      onCancel={props.onClose}>
      <CollectionForm {...props} />
    </Dialog>
  );
}
