import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Pill } from '../../components/Pill';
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
import { usePreferences } from '../../hooks/usePreferences';
import type { Resource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import type { PosterView } from '../../services/edits/applyEdits';
import type { CollectionView } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { CollectionSummary } from './CollectionSummary';
import { ListControls } from './ListControls';
import { MenuButton } from './MenuButton';
import { PosterListRow, PosterTile } from './PosterItems';
import { SelectionBar } from './SelectionBar';
import { usePosterFilter } from './usePosterFilter';
import { useSelection } from './useSelection';

const COLUMN_GAP = space.md;

function PosterList({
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
  const isGrid = usePreferences().preferences.posterLayout === 'grid';
  const { posters, controlProps } = usePosterFilter(collection.posters);
  // Of the filtered posters, so that no action applies to a hidden one.
  const { selectedIds, toggleId, selectIds, endSelection } =
    useSelection(posters);
  // Not `numColumns`, which cannot change without losing the scroll position.
  const rows = useMemo(() => chunk(posters, isGrid ? 2 : 1), [posters, isGrid]);
  const openPoster = useCallback(
    (posterId: string) => navigation.navigate('PosterDetail', { posterId }),
    [navigation],
  );

  function renderPoster(poster: PosterView) {
    const itemProps = {
      poster,
      isSelected: selectedIds?.has(poster.id),
      onPress: selectedIds ? toggleId : openPoster,
      onLongPress: toggleId,
    };
    return isGrid ? (
      <PosterTile key={poster.id} width={tileWidth} {...itemProps} />
    ) : (
      <PosterListRow key={poster.id} {...itemProps} />
    );
  }

  return (
    <View style={layout.screen}>
      <PinnedBar isScrolled={isScrolled}>
        {selectedIds ? (
          <TopBar
            exit="close"
            surface="gradient"
            title={`${selectedIds.size} selected`}
            onExit={endSelection}
            action={
              <Pill
                label="Select all"
                onPress={() => selectIds(posters.map(({ id }) => id))}
              />
            }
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
        data={rows}
        keyExtractor={row => row.map(({ id }) => id).join()}
        renderItem={({ item: row }) => (
          <View style={isGrid && styles.gridRow}>{row.map(renderPoster)}</View>
        )}
        ListHeaderComponent={
          <>
            <CollectionSummary collection={collection} />
            {!isOnline && (
              <View style={styles.banner}>
                <OfflineBanner />
              </View>
            )}
            {collection.posterCount > 0 && <ListControls {...controlProps} />}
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
        initialNumToRender={isGrid ? 3 : 10}
        maxToRenderPerBatch={isGrid ? 4 : 10}
        windowSize={5}
        contentContainerStyle={{
          paddingBottom: insets.bottom + SCAN_BUTTON_CLEARANCE,
        }}
        refreshControl={<PullToRefresh resource={resource} />}
        {...scrollProps}
      />
      {selectedIds ? (
        <SelectionBar
          collectionId={collection.id}
          posters={posters.filter(({ id }) => selectedIds.has(id))}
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
    <PosterList
      key={collection.data.id}
      collection={collection.data}
      resource={collection}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: space.lg, paddingHorizontal: space.page },
  gridRow: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: space.page,
  },
});
