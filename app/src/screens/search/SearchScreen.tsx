import { formatCount, isSold, type Poster } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { BottomBar } from '../../components/BottomBar';
import { Disclaimer } from '../../components/Disclaimer';
import { Divider } from '../../components/Divider';
import { KeyboardSafeView } from '../../components/KeyboardSafeView';
import { StateMessage } from '../../components/StateMessage';
import { TextField } from '../../components/TextField';
import { PosterRow } from '../../components/ThumbnailRow';
import { TopBar } from '../../components/TopBar';
import { RowEstimate } from '../../components/value/RowEstimate';
import { useRecords } from '../../hooks/useRecords';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSize, joinDetails } from '../../utils/labels';
import { sortPosters } from '../../utils/posterLists';
import { createPosterSearch } from '../../utils/posterSearch';

function ResultRow({ poster }: { poster: Poster }) {
  const navigation = useNavigation();
  return (
    <PosterRow
      imageKey={poster.displayImageKey}
      cover={poster}
      title={poster.title}
      subtitle={joinDetails(
        poster.year,
        poster.conditionGrade,
        poster.sizeLabel && formatSize(poster.sizeLabel),
        poster.location,
        poster.tags.join(', '),
      )}
      onPress={() =>
        navigation.navigate('PosterDetail', { posterId: poster.id })
      }>
      {isSold(poster) ? (
        <Badge label="Sold" />
      ) : (
        <RowEstimate estimate={poster.estimate} />
      )}
    </PosterRow>
  );
}

export function SearchScreen() {
  const posters = useRecords().data?.posters;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchPosters = useMemo(
    () => createPosterSearch(sortPosters(posters ?? [], 'dateAdded')),
    [posters],
  );
  const results = useMemo(
    () => searchPosters(deferredQuery),
    [searchPosters, deferredQuery],
  );

  return (
    <KeyboardSafeView style={layout.screen}>
      <TopBar title="Search" />
      <View style={styles.inset}>
        <TextField
          label="Search your posters"
          note={formatCount(results.length, 'poster')}
          placeholder="Title, year, name, format or place"
          autoFocus
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={results}
        renderItem={({ item }) => <ResultRow poster={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateMessage
            icon="magnifying-glass"
            title="No posters found"
            message="Try fewer words, or check the spelling."
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      />
      <BottomBar>
        <Disclaimer />
      </BottomBar>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.page, paddingVertical: space.xs },
});
