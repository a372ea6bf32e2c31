import { formatCount } from '@foldline/contract';
import { useMovePosters } from '../../hooks/usePosters';
import { showToast } from '../Toast';
import { CollectionPickerSheet } from './CollectionPickerSheet';

interface MovePostersSheetProps {
  posterIds: string[];
  currentCollectionId: string;
  onMoved: () => void;
  onClose: () => void;
}

export function MovePostersSheet({
  posterIds,
  currentCollectionId,
  onMoved,
  onClose,
}: MovePostersSheetProps) {
  const movePosters = useMovePosters();

  function moveToCollection({ id, name }: { id: string; name: string }) {
    movePosters.mutate(
      { posterIds, collectionId: id },
      {
        onSuccess() {
          showToast(`Moved to ${name}`);
          onMoved();
        },
      },
    );
  }

  return (
    <CollectionPickerSheet
      title={`Move ${formatCount(posterIds.length, 'poster')}`}
      verb="Move"
      excludedCollectionId={currentCollectionId}
      action={movePosters}
      onConfirm={moveToCollection}
      onClose={onClose}
    />
  );
}
