import type { CoverSubject } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { PosterFrame } from '../../components/PosterImage';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

/** Each finds works in the starter catalog. */
const QUERIES = [
  'King Kong 1933',
  'Hitchcock',
  'Grateful Dead',
  'Mucha',
  'Ali Frazier',
];

const COVERS: CoverSubject[] = [
  { title: 'Grateful Dead', kind: 'music', year: 1966 },
  { title: 'King Kong', kind: 'movie', year: 1933 },
  { title: 'Ali vs. Frazier', kind: 'sports', year: 1975 },
];

export function SearchExamples({
  onSearch,
}: {
  onSearch: (text: string) => void;
}) {
  return (
    <Panel style={layout.stack}>
      <View style={[layout.wrapRow, styles.covers]}>
        {COVERS.map(cover => (
          <PosterFrame key={cover.title} uri={null} cover={cover} width={72} />
        ))}
      </View>
      <AppText role="heading" variant="section" align="center">
        No photo needed
      </AppText>
      <AppText variant="detail" color="secondary" align="center">
        Check a price by title, artist, star or band. It uses none of your
        scans.
      </AppText>
      <View style={[layout.wrapRow, styles.queries]}>
        {QUERIES.map(query => (
          <Pill key={query} label={query} onPress={() => onSearch(query)} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  covers: { justifyContent: 'center', paddingVertical: space.xs },
  queries: { justifyContent: 'center', rowGap: 0 },
});
