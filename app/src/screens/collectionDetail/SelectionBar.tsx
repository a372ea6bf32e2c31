import { formatCount, type Poster } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { MovePostersSheet } from '../../components/collection/MovePostersSheet';
import { ConfirmDialog } from '../../components/Dialog';
import { showErrorToast, showToast } from '../../components/Toast';
import { useDeletePosters } from '../../hooks/usePosters';
import { useBackButton } from '../../navigation/useBackButton';
import { layout } from '../../styles/layout';
import { TagPostersDialog } from './TagPostersDialog';

const ACTIONS = [
  { name: 'move', label: 'Move', variant: 'primary' },
  { name: 'tag', label: 'Tag', variant: 'secondary' },
  { name: 'delete', label: 'Delete', variant: 'secondary' },
] as const;
type ActionName = (typeof ACTIONS)[number]['name'];

interface SelectionBarProps {
  collectionId: string;
  posters: Poster[];
  onDone: () => void;
}

export function SelectionBar({
  collectionId,
  posters,
  onDone,
}: SelectionBarProps) {
  const deletePosters = useDeletePosters();
  const [openAction, setOpenAction] = useState<ActionName | null>(null);
  const posterIds = posters.map(poster => poster.id);
  const countText = formatCount(posters.length, 'poster');
  const closeAction = () => setOpenAction(null);
  useBackButton(onDone);

  function confirmDelete() {
    closeAction();
    deletePosters.mutate(posterIds, {
      onError: showErrorToast,
      onSuccess() {
        showToast(`Deleted ${countText}`);
        onDone();
      },
    });
  }

  return (
    <BottomBar>
      <View style={layout.wrapRow}>
        {ACTIONS.map(({ name, ...buttonProps }) => (
          <Button
            key={name}
            {...buttonProps}
            disabled={posters.length === 0}
            onPress={() => setOpenAction(name)}
            style={styles.button}
          />
        ))}
      </View>
      {openAction === 'move' && (
        <MovePostersSheet
          posterIds={posterIds}
          currentCollectionId={collectionId}
          onMoved={onDone}
          onClose={closeAction}
        />
      )}
      {openAction === 'tag' && (
        <TagPostersDialog
          posters={posters}
          onSaved={onDone}
          onCancel={closeAction}
        />
      )}
      {openAction === 'delete' && (
        <ConfirmDialog
          title={`Delete ${countText}?`}
          message="The photos, purchase details and notes are erased too. This cannot be undone."
          confirm={{
            label: `Delete ${countText}`,
            variant: 'destructive',
            onPress: confirmDelete,
          }}
          onCancel={closeAction}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 80 } });
