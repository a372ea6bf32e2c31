import { formatCount, UNSORTED_NAME } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDeleteCollection } from '../../hooks/useCollections';
import type { CollectionView } from '../../services/records/recordsView';
import { ConfirmDialog } from '../Dialog';
import { DividedList } from '../Divider';
import { ExportRows } from '../ExportRows';
import { MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import { showErrorToast } from '../Toast';
import { CollectionDialog } from './CollectionDialog';

interface CollectionMenuProps {
  collection: CollectionView;
  onClose: () => void;
  onDeleted?: () => void;
  /** A further row, shown first. */
  children?: ReactNode;
}

export function CollectionMenu({
  collection,
  onClose,
  onDeleted,
  children,
}: CollectionMenuProps) {
  const navigation = useNavigation();
  const deleteCollection = useDeleteCollection();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const { id, name, posterCount, isUnsorted } = collection;

  function openReport() {
    onClose();
    navigation.navigate('InsuranceReport', { collectionId: id });
  }

  function confirmDelete() {
    onClose();
    deleteCollection.mutateAsync(id).then(onDeleted, showErrorToast);
  }

  if (action === 'rename')
    return <CollectionDialog collection={collection} onClose={onClose} />;
  if (action === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${name}”?`}
        message={
          posterCount === 0
            ? 'It holds no posters.'
            : `Its ${formatCount(posterCount, 'poster')} will move to ${UNSORTED_NAME}.`
        }
        confirm={{
          label: 'Delete collection',
          variant: 'destructive',
          onPress: confirmDelete,
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <DividedList>
        {children}
        {!isUnsorted && (
          <MenuRow
            icon="pen"
            label="Rename"
            onPress={() => setAction('rename')}
          />
        )}
        {posterCount > 0 && (
          <ExportRows collectionId={id} onOpenReport={openReport} />
        )}
        {!isUnsorted && (
          <MenuRow
            icon="trash"
            label="Delete"
            isDestructive
            onPress={() => setAction('delete')}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
