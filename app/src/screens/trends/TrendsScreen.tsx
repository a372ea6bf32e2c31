import type { TrendWindow } from '@foldline/contract';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Panel } from '../../components/Panel';
import { PinnedBar, useScrollState } from '../../components/PinnedBar';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowSkeletons } from '../../components/RowSkeletons';
import { StateMessage } from '../../components/StateMessage';
import { WindowToggle } from '../../components/trend/WindowToggle';
import { useAccount } from '../../hooks/useAccount';
import { useTrendRanking } from '../../hooks/useTrends';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { LockedTrends } from './LockedTrends';
import { RankingRow } from './RankingRow';
import { TrendsHeader } from './TrendsHeader';

function Ranking() {
  const [window, setWindow] = useState<TrendWindow>(30);
  const ranking = useTrendRanking(window);
  const openScanner = useOpenScanner();
  const { isScrolled, scrollProps } = useScrollState();

  const header = (
    <>
      <TrendsHeader
        window={window}
        total={ranking.data?.total}
        isLoading={ranking.isLoading}
      />
      <View style={layout.content}>
        {ranking.data && <OfflineBanner />}
        <WindowToggle unit=" days" value={window} onChange={setWindow} />
        {ranking.isLoading && <RowSkeletons count={5} />}
        <LoadError resource={ranking} />
        {ranking.data?.rows.length === 0 && (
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
        data={ranking.data?.rows}
        keyExtractor={row => row.posterId}
        renderItem={({ item }) => (
          <Panel isList style={styles.row}>
            <RankingRow row={item} window={window} />
          </Panel>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={layout.content}>
            {ranking.hasLoadMoreFailed ? (
              <Button
                variant="secondary"
                label="Load more"
                isBusy={ranking.isLoadingMore}
                onPress={ranking.loadMore}
              />
            ) : (
              ranking.isLoadingMore && <RowSkeletons count={1} />
            )}
            {ranking.data && <Disclaimer />}
          </View>
        }
        windowSize={5}
        // The footer's resizing would otherwise repeat a failing request.
        onEndReached={ranking.hasLoadMoreFailed ? undefined : ranking.loadMore}
        refreshControl={<PullToRefresh resource={ranking} />}
        {...scrollProps}
      />
    </View>
  );
}

export function TrendsScreen() {
  return useAccount().isPremium ? <Ranking /> : <LockedTrends />;
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.page,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
  },
});
