import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PinnedBar, useScrollState } from '../../components/PinnedBar';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import {
  SCAN_BUTTON_CLEARANCE,
  ScanButton,
} from '../../components/scan/ScanButton';
import { StateMessage } from '../../components/StateMessage';
import { TopBar } from '../../components/TopBar';
import { useCollection } from '../../hooks/useCollections';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Resource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import type { CollectionView } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { CollectionSummary } from './CollectionSummary';
import { GridControls } from './GridControls';
import { MenuButton } from './MenuButton';
import { PosterTile } from './PosterTile';
import { SelectionBar } from './SelectionBar';
import { usePosterFilter } from './usePosterFilter';
import { useSelection } from './useSelection';

const COLUMN_GAP = space.md;

function PosterGrid({
  collection,
  resource,
}: {
  collection: CollectionView;
  resource: Resource<unknown>;
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const tileWidth =
    (useWindowDimensions().width - 2 * space.page - COLUMN_GAP) / 2;
  const { isScrolled, scrollProps } = useScrollState();
  const { selectedIds, toggleId, selectIds, endSelection } = useSelection(
    collection.posters,
  );
  const { posters, controlProps } = usePosterFilter(collection.posters);
  const openPoster = useCallback(
    (posterId: string) => navigation.navigate('PosterDetail', { posterId }),
    [navigation],
  );

  return (
    <View style={layout.screen}>
      <PinnedBar isScrolled={isScrolled}>
        {selectedIds ? (
          <TopBar
            exit="close"
            surface="gradient"
            title={`${selectedIds.size} selected`}
            onExit={endSelection}
          />
        ) : (
          <TopBar
            surface="gradient"
            title={collection.name}
            action={
              <MenuButton
                collection={collection}
                onStartSelection={() => selectIds([])}
              />
            }
          />
        )}
      </PinnedBar>
      <FlatList
        data={posters}
        numColumns={2}
        renderItem={({ item }) => (
          <PosterTile
            poster={item}
            width={tileWidth}
            isSelected={selectedIds?.has(item.id)}
            onPress={selectedIds ? toggleId : openPoster}
            onLongPress={toggleId}
          />
        )}
        ListHeaderComponent={
          <>
            <CollectionSummary collection={collection} />
            {!isOnline && (
              <View style={styles.banner}>
                <OfflineBanner />
              </View>
            )}
            {collection.posterCount > 0 && <GridControls {...controlProps} />}
          </>
        }
        ListEmptyComponent={
          <View style={layout.content}>
            <StateMessage
              icon="images"
              title="Scan or move posters here"
              message="Tap Scan to add one, or open a poster in another collection and choose Move."
            />
          </View>
        }
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        columnWrapperStyle={styles.gridRow}
        contentContainerStyle={{
          paddingBottom: insets.bottom + SCAN_BUTTON_CLEARANCE,
        }}
        refreshControl={<PullToRefresh resource={resource} />}
        {...scrollProps}
      />
      {selectedIds ? (
        <SelectionBar
          collectionId={collection.id}
          posterIds={[...selectedIds]}
          onSelectAll={() => selectIds(posters.map(({ id }) => id))}
          onDone={endSelection}
        />
      ) : (
        <ScanButton collectionId={collection.id} bottomInset={insets.bottom} />
      )}
    </View>
  );
}

export function CollectionDetailScreen({
  route,
}: ScreenProps<'CollectionDetail'>) {
  const collection = useCollection(route.params.collectionId);
  if (!collection.data)
    return <RecordUnavailable noun="collection" resource={collection} />;
  return (
    <PosterGrid
      key={collection.data.id}
      collection={collection.data}
      resource={collection}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: space.lg, paddingHorizontal: space.page },
  gridRow: { gap: COLUMN_GAP, paddingHorizontal: space.page },
});
