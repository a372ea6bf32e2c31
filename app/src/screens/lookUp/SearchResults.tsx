import { ASSUMED_GRADE } from '@foldline/contract';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LoadError } from '../../components/LoadError';
import { PagedListFooter } from '../../components/PagedListFooter';
import { PanelRow } from '../../components/Panel';
import { RowSkeletons } from '../../components/RowSkeletons';
import { FindSoldPricesButton } from '../../components/sales/FindSoldPricesButton';
import { StateMessage } from '../../components/StateMessage';
import { RowEstimate } from '../../components/value/RowEstimate';
import { useWorkSearch } from '../../hooks/useWorks';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { layout } from '../../styles/layout';
import { describeWork } from '../../utils/labels';
import { WorkRow } from './WorkRow';

function NoResults({ query }: { query: string }) {
  const openScanner = useOpenScanner();
  return (
    <StateMessage
      icon="magnifying-glass"
      title="Not in the catalog"
      message="Try fewer words or the artist’s name. A scan can still value a poster that is not listed.">
      <Button icon="camera" label="Scan a poster" onPress={openScanner} />
      <FindSoldPricesButton
        poster={{ title: query, kind: 'other', year: null }}
      />
    </StateMessage>
  );
}

export function SearchResults({ text }: { text: string }) {
  const search = useWorkSearch(text);
  const works = search.data ?? [];
  return (
    <FlatList
      // Each search starts at the top.
      key={search.query}
      data={works}
      renderItem={({ item, index }) => (
        <PanelRow index={index} rowCount={works.length}>
          <WorkRow work={item} subtitle={describeWork(item)}>
            <RowEstimate estimate={item.estimate} />
          </WorkRow>
        </PanelRow>
      )}
      ListHeaderComponent={
        <View style={[layout.content, works.length > 0 && styles.aboveList]}>
          {search.isLoading && <RowSkeletons count={4} />}
          <LoadError resource={search} />
          {search.data?.length === 0 && <NoResults query={search.query} />}
          {works.length > 0 && (
            <AppText variant="caption" color="secondary">
              {`Values are for an original in usual condition (${ASSUMED_GRADE}).`}
            </AppText>
          )}
        </View>
      }
      ListFooterComponent={
        works.length > 0 ? <PagedListFooter resource={search} /> : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      onEndReachedThreshold={0.2}
      onEndReached={search.onEndReached}
    />
  );
}

const styles = StyleSheet.create({ aboveList: { paddingBottom: 0 } });
