import { formatCount } from '@foldline/contract';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCreateCollection } from '../../hooks/useCollections';
import { useRecords } from '../../hooks/useRecords';
import type { AppError } from '../../services/errors';
import { space } from '../../styles/tokens';
import { ActionError } from '../ActionError';
import { Button } from '../Button';
import { Field } from '../Field';
import { LoadError } from '../LoadError';
import { RadioOption } from '../RadioOption';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

const NEW_COLLECTION_ID = 'new';

export interface CollectionPickerSheetProps {
  title: string;
  /** The button reads "Save to Art Nouveau" for the verb "Save". */
  verb: string;
  initialCollectionId?: string;
  /** The collection that the posters are already in. */
  excludedCollectionId?: string;
  /** The state of the action that `onConfirm` starts. */
  action: { isPending: boolean; error: AppError | null };
  onConfirm: (collection: { id: string; name: string }) => void;
  onClose: () => void;
  /** Further questions, asked before the collection. */
  children?: ReactNode;
}

export function CollectionPickerSheet({
  title,
  verb,
  initialCollectionId,
  excludedCollectionId,
  action,
  onConfirm,
  onClose,
  children,
}: CollectionPickerSheetProps) {
  const records = useRecords();
  const createCollection = useCreateCollection();
  const [requestedId, setRequestedId] = useState(initialCollectionId);
  const newNameRef = useRef('');

  const collections = [
    ...new Set(
      records.data && [...records.data.collections, records.data.unsorted],
    ),
  ].filter(({ id }) => id !== excludedCollectionId);
  // Undefined selects "New collection". The requested one may have been deleted.
  const selected =
    requestedId === NEW_COLLECTION_ID
      ? undefined
      : (collections.find(({ id }) => id === requestedId) ??
        collections.find(({ isUnsorted }) => !isUnsorted));
  const nameError =
    createCollection.error?.fields.name ?? createCollection.error?.message;

  const isBusy = action.isPending || createCollection.isPending;

  function confirmCollection() {
    // Unlike the button, the keyboard's return key is never disabled.
    if (isBusy) return;
    if (selected) return onConfirm(selected);
    const name = newNameRef.current.trim();
    createCollection.mutate(
      { name },
      {
        onSuccess(id) {
          setRequestedId(id);
          onConfirm({ id, name });
        },
      },
    );
  }

  // In the footer, the name stays in view above the keyboard.
  const footer = (
    <>
      {!selected && (
        <TextField
          label="Collection name"
          placeholder="For example, Vintage Movie"
          autoCapitalize="words"
          returnKeyType="done"
          defaultValue={newNameRef.current}
          error={nameError}
          onChangeText={name => (newNameRef.current = name)}
          onSubmitEditing={confirmCollection}
        />
      )}
      <ActionError error={action.error} />
      <Button
        label={`${verb} to ${selected?.name ?? 'new collection'}`}
        isBusy={isBusy}
        disabled={!records.data}
        onPress={confirmCollection}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={onClose}
      list={{
        data: collections,
        renderItem: ({ item }) => (
          <View style={styles.option}>
            <RadioOption
              title={item.name}
              valueNote={formatCount(item.posterCount, 'poster')}
              isSelected={item.id === selected?.id}
              onPress={() => setRequestedId(item.id)}
            />
          </View>
        ),
      }}>
      {children}
      <LoadError resource={records} />
      <Field label="Collection">
        <RadioOption
          title="New collection"
          isSelected={!selected}
          onPress={() => setRequestedId(NEW_COLLECTION_ID)}
        />
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { paddingTop: space.sm } });
