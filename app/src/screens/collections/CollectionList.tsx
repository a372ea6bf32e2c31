import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CollectionMenu } from '../../components/collection/CollectionMenu';
import { ListPanel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { StateMessage } from '../../components/StateMessage';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import type { Records } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { CollectionRow } from './CollectionRow';
import { CostAndGain } from './CostAndGain';

export function CollectionList({
  records,
  onCreate,
}: {
  records: Records;
  onCreate: () => void;
}) {
  const openScanner = useOpenScanner();
  const [menuCollectionId, setMenuCollectionId] = useState<string | null>(null);
  const { collections, totals } = records;
  const menuCollection = collections.find(({ id }) => id === menuCollectionId);

  if (collections.length === 0) {
    return (
      <StateMessage
        icon="layer-group"
        title="No collections yet"
        message="Photograph a poster to learn what it is worth, then keep it in a collection.">
        <View style={layout.row}>
          <Button
            variant="secondary"
            icon="plus"
            label="Create"
            onPress={onCreate}
            style={layout.fill}
          />
          <Button
            icon="camera"
            label="Scan"
            onPress={openScanner}
            style={layout.fill}
          />
        </View>
      </StateMessage>
    );
  }
  return (
    <>
      {totals.posterCount > 0 && <CostAndGain totals={totals} />}
      <View style={layout.stack}>
        <SectionTitle
          title="Your collections"
          action={<Pill icon="plus" label="Create" onPress={onCreate} />}
        />
        <ListPanel>
          {collections.map(collection => (
            <CollectionRow
              key={collection.id}
              collection={collection}
              onOpenMenu={setMenuCollectionId}
            />
          ))}
        </ListPanel>
      </View>
      {menuCollection && (
        <CollectionMenu
          collection={menuCollection}
          onClose={() => setMenuCollectionId(null)}
        />
      )}
    </>
  );
}
