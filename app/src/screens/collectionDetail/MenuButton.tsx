import { useState } from 'react';
import { CollectionMenu } from '../../components/collection/CollectionMenu';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { useGoBack } from '../../navigation/useGoBack';
import type { CollectionView } from '../../services/records/recordsView';

export function MenuButton({
  collection,
  onStartSelection,
}: {
  collection: CollectionView;
  onStartSelection: () => void;
}) {
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(false);
  if (collection.isUnsorted && collection.posterCount === 0) return null;

  function startSelection() {
    setIsOpen(false);
    onStartSelection();
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label="Collection options"
        surface="gradient"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CollectionMenu
          collection={collection}
          onClose={() => setIsOpen(false)}
          onDeleted={goBack}>
          {collection.posterCount > 0 && (
            <MenuRow
              icon="circle-check"
              label="Select posters"
              onPress={startSelection}
            />
          )}
        </CollectionMenu>
      )}
    </>
  );
}
