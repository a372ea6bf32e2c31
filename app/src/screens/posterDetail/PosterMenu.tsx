import { isSold, type Poster } from '@foldline/contract';
import { useState } from 'react';
import { MovePostersSheet } from '../../components/collection/MovePostersSheet';
import { ConfirmDialog } from '../../components/Dialog';
import { DividedList } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/Toast';
import { useCollection } from '../../hooks/useCollections';
import { useDeletePosters } from '../../hooks/usePosters';
import { useGoBack } from '../../navigation/useGoBack';

export function PosterMenu({
  poster,
  onMarkSold,
  onClose,
}: {
  poster: Poster;
  onMarkSold: () => void;
  onClose: () => void;
}) {
  const goBack = useGoBack();
  const deletePosters = useDeletePosters();
  const collection = useCollection(poster.collectionId).data;
  const [action, setAction] = useState<'move' | 'delete' | null>(null);

  function confirmDelete() {
    onClose();
    deletePosters.mutateAsync([poster.id]).then(goBack, showErrorToast);
  }

  if (action === 'move')
    return (
      <MovePostersSheet
        posterIds={[poster.id]}
        currentCollectionId={poster.collectionId}
        onMoved={onClose}
        onClose={onClose}
      />
    );
  if (action === 'delete') {
    return (
      <ConfirmDialog
        title="Delete this poster?"
        message="Its photos, purchase details and notes are erased. This cannot be undone."
        confirm={{
          label: 'Delete poster',
          variant: 'destructive',
          onPress: confirmDelete,
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      title={poster.title}
      description={collection ? `Collection: ${collection.name}` : undefined}
      onClose={onClose}>
      <DividedList>
        <MenuRow
          icon="layer-group"
          label="Move to another collection"
          onPress={() => setAction('move')}
        />
        {!isSold(poster) && (
          <MenuRow icon="tag" label="Mark as sold" onPress={onMarkSold} />
        )}
        <MenuRow
          icon="trash"
          label="Delete"
          isDestructive
          onPress={() => setAction('delete')}
        />
      </DividedList>
    </Sheet>
  );
}
