import { useState } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { MovePostersSheet } from '../../components/collection/MovePostersSheet';
import { useBackButton } from '../../navigation/useBackButton';
import { layout } from '../../styles/layout';

interface SelectionBarProps {
  collectionId: string;
  posterIds: string[];
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({
  collectionId,
  posterIds,
  onSelectAll,
  onDone,
}: SelectionBarProps) {
  const [isMoving, setIsMoving] = useState(false);
  useBackButton(onDone);
  return (
    <BottomBar>
      <View style={layout.row}>
        <Button variant="secondary" label="Select all" onPress={onSelectAll} />
        <Button
          label="Move"
          disabled={posterIds.length === 0}
          onPress={() => setIsMoving(true)}
          style={layout.fill}
        />
      </View>
      {isMoving && (
        <MovePostersSheet
          posterIds={posterIds}
          currentCollectionId={collectionId}
          onMoved={onDone}
          onClose={() => setIsMoving(false)}
        />
      )}
    </BottomBar>
  );
}
