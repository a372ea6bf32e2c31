import type { TrendWindow } from '@foldline/contract';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedListFooter } from '../../components/PagedListFooter';
import { PanelRow } from '../../components/Panel';
import { PinnedBar, useScrollState } from '../../components/PinnedBar';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowSkeletons } from '../../components/RowSkeletons';
import { StateMessage } from '../../components/StateMessage';
import { WindowToggle } from '../../components/trend/WindowToggle';
import { useAccount } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { useResource } from '../../hooks/useResource';
import { useTrendRanking } from '../../hooks/useTrends';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { applyRecords } from './applyRecords';
import { CollectionFilter } from './CollectionFilter';
import { LockedTrends } from './LockedTrends';
import { RankingRow } from './RankingRow';
import { TotalPanel } from './TotalPanel';
import { TrendsHeader } from './TrendsHeader';

function Ranking() {
  const [window, setWindow] = useState<TrendWindow>(30);
  const [requestedId, setRequestedId] = useState<string>();
  const openScanner = useOpenScanner();
  const { isScrolled, scrollProps } = useScrollState();
  const { data: records, ...recordsResource } = useRecords();
  // Undefined for all collections, also when the requested one has been deleted.
  const collection = records?.collections.find(({ id }) => id === requestedId);
  const pages = useTrendRanking(window, collection?.id);
  const ranking = useMemo(
    () =>
      pages.data &&
      records &&
      applyRecords(pages.data, records.postersById, collection?.id),
    [pages.data, records, collection?.id],
  );
  const resource = useResource({
    data: ranking,
    error: pages.error ?? recordsResource.error,
    refetch: () => Promise.all([pages.refetch(), recordsResource.refetch()]),
  });
  const rows = ranking?.rows ?? [];
  const hasPosters = records !== undefined && records.totals.posterCount > 0;

  const header = (
    <>
      <TrendsHeader ranking={ranking} isLoading={resource.isLoading} />
      <View style={[layout.content, styles.aboveList]}>
        {ranking && <OfflineBanner />}
        <WindowToggle unit=" days" value={window} onChange={setWindow} />
        {hasPosters && (!resource.error || collection) && (
          <TotalPanel
            ranking={ranking}
            totals={(collection ?? records).totals}
            isLoading={resource.isLoading}
            filter={
              <CollectionFilter
                collections={records.collections}
                selected={collection}
                onSelect={setRequestedId}
              />
            }
          />
        )}
        {resource.isLoading && <RowSkeletons count={3} />}
        <LoadError resource={resource} />
        {ranking && !hasPosters && (
          <StateMessage
            icon="chart-line"
            title="No posters to track yet"
            message="Save a poster, and its last 90 days show here at once.">
            <Button icon="camera" label="Scan a poster" onPress={openScanner} />
          </StateMessage>
        )}
      </View>
    </>
  );

  return (
    <View style={layout.screen}>
      <PinnedBar isScrolled={isScrolled} />
      <FlatList
        data={rows}
        keyExtractor={({ poster }) => poster.id}
        renderItem={({ item, index }) => (
          <PanelRow index={index} rowCount={rows.length}>
            <RankingRow {...item} window={window} />
          </PanelRow>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          ranking && hasPosters ? <PagedListFooter resource={pages} /> : null
        }
        windowSize={5}
        onEndReached={pages.onEndReached}
        refreshControl={<PullToRefresh resource={resource} />}
        {...scrollProps}
      />
    </View>
  );
}

export function TrendsScreen() {
  return useAccount().isPremium ? <Ranking /> : <LockedTrends />;
}

const styles = StyleSheet.create({ aboveList: { paddingBottom: space.sm } });
