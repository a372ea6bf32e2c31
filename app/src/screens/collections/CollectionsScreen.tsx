import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';

import { DividedList } from '../../components/Divider';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowSkeletons } from '../../components/RowSkeletons';
import { SCAN_BUTTON_CLEARANCE, ScanButton } from '../../components/ScanButton';
import { SectionTitle } from '../../components/SectionTitle';
import { StateMessage } from '../../components/StateMessage';
import { useRecords } from '../../hooks/useRecords';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import type { Records } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { CollectionDialog } from './CollectionDialog';
import { CollectionMenu } from './CollectionMenu';
import { CollectionRow } from './CollectionRow';
import { CollectionsHeader } from './CollectionsHeader';
import { CostAndGain } from './CostAndGain';
import { ScansToReview } from './ScansToReview';
import { SetAsideEdits } from './SetAsideEdits';

function CollectionList({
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
        <Panel isList>
          <DividedList>
            {collections.map(collection => (
              <CollectionRow
                key={collection.id}
                collection={collection}
                onOpenMenu={() => setMenuCollectionId(collection.id)}
              />
            ))}
          </DividedList>
        </Panel>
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

export function CollectionsScreen() {
  const records = useRecords();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <HeroScreen
        header={
          <CollectionsHeader
            totals={records.data?.totals}
            isLoading={records.isLoading}
          />
        }
        refreshControl={<PullToRefresh resource={records} />}>
        {records.data && <OfflineBanner />}
        <SetAsideEdits />
        <ScansToReview />
        {records.isLoading && <RowSkeletons count={3} />}
        <LoadError resource={records} />
        {records.data && (
          <CollectionList
            records={records.data}
            onCreate={() => setIsCreating(true)}
          />
        )}
        <View style={{ height: SCAN_BUTTON_CLEARANCE }} />
      </HeroScreen>
      {/* The empty state has its own Scan button. */}
      {records.data?.collections.length !== 0 && <ScanButton />}
      {isCreating && <CollectionDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
