import { useState } from 'react';
import { View } from 'react-native';
import { CollectionDialog } from '../../components/collection/CollectionDialog';
import { CollectionMenu } from '../../components/collection/CollectionMenu';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PanelRow } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RejectedEdits } from '../../components/RejectedEdits';
import { RowSkeletons } from '../../components/RowSkeletons';
import {
  SCAN_BUTTON_CLEARANCE,
  ScanButton,
} from '../../components/scan/ScanButton';
import { SectionTitle } from '../../components/SectionTitle';
import { PostersToCheck } from '../../components/value/PostersToCheck';
import { useRecords } from '../../hooks/useRecords';
import { space } from '../../styles/tokens';
import { AddActions } from './AddActions';
import { CollectionRow } from './CollectionRow';
import { CollectionsHeader } from './CollectionsHeader';
import { CostAndGain } from './CostAndGain';
import { NoCollections } from './NoCollections';
import { ScansToReview } from './ScansToReview';
import { SoldRow } from './SoldRow';

export function CollectionsScreen() {
  const records = useRecords();
  const [isCreating, setIsCreating] = useState(false);
  const [menuCollectionId, setMenuCollectionId] = useState<string | null>(null);
  const { collections = [], totals } = records.data ?? {};
  const isEmpty = records.data?.collections.length === 0;
  const menuCollection = collections.find(({ id }) => id === menuCollectionId);
  const startCreating = () => setIsCreating(true);

  return (
    <>
      <HeroScreen
        header={
          <CollectionsHeader totals={totals} isLoading={records.isLoading} />
        }
        refreshControl={<PullToRefresh resource={records} />}
        list={{
          data: collections,
          renderItem: ({ item, index }) => (
            <PanelRow index={index} rowCount={collections.length}>
              <CollectionRow
                collection={item}
                onOpenMenu={setMenuCollectionId}
              />
            </PanelRow>
          ),
          ListFooterComponent: (
            <View style={{ paddingBottom: SCAN_BUTTON_CLEARANCE + space.lg }}>
              <SoldRow />
            </View>
          ),
        }}>
        {records.data && <OfflineBanner />}
        <RejectedEdits />
        <AddActions />
        <ScansToReview />
        <PostersToCheck />
        {records.isLoading && <RowSkeletons count={3} />}
        <LoadError resource={records} />
        {isEmpty && <NoCollections onCreate={startCreating} />}
        {totals && totals.posterCount > 0 && <CostAndGain totals={totals} />}
        {collections.length > 0 && (
          <SectionTitle
            title="Your collections"
            action={<Pill icon="plus" label="Create" onPress={startCreating} />}
          />
        )}
      </HeroScreen>
      {/* The empty state has its own Scan button. */}
      {!isEmpty && <ScanButton />}
      {menuCollection && (
        <CollectionMenu
          collection={menuCollection}
          onClose={() => setMenuCollectionId(null)}
        />
      )}
      {isCreating && <CollectionDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
