import type { ValuedWork } from '@foldline/contract';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { RowEstimate } from '../../components/value/RowEstimate';
import { WorkCover } from '../../components/work/WorkCover';
import { space } from '../../styles/tokens';
import { useOpenWork } from './WorkRow';

const TILE_WIDTH = 104;

export function RecentWorks({
  works,
  onClear,
}: {
  works: ValuedWork[];
  onClear: () => void;
}) {
  const openWork = useOpenWork();
  return (
    <View>
      <SectionTitle
        title="Recently viewed"
        action={
          <Pill
            label="Clear"
            aria-label="Clear recently viewed"
            onPress={onClear}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}>
        {works.map(work => (
          <Touchable
            key={work.id}
            onPress={() => openWork(work)}
            style={styles.tile}>
            <WorkCover work={work} width={TILE_WIDTH} style={styles.cover} />
            <AppText variant="label" numberOfLines={1}>
              {work.title}
            </AppText>
            <RowEstimate estimate={work.estimate} align="flex-start" />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.page, marginTop: space.xs },
  tiles: { gap: space.md, paddingHorizontal: space.page },
  tile: { width: TILE_WIDTH, justifyContent: 'flex-start' },
  cover: { marginBottom: space.xs },
});
