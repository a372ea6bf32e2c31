import { formatCents, formatCount } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PosterFrame, PosterImage } from '../../components/PosterImage';
import { Touchable } from '../../components/Touchable';
import type { CollectionView } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { sortPosters } from '../../utils/posterLists';
import { describeUnvalued } from '../../utils/totalsText';

const COVER_COUNT = 3;
const COVER_WIDTH = 42;
const COVER_OFFSET = 13;

function Covers({ posters }: Pick<CollectionView, 'posters'>) {
  const covers = useMemo(
    () => sortPosters(posters, 'value').slice(0, COVER_COUNT),
    [posters],
  );
  return (
    <View style={styles.covers}>
      {covers.length === 0 && <PosterFrame uri={null} width={COVER_WIDTH} />}
      {covers.map((poster, index) => (
        <PosterImage
          key={poster.id}
          imageKey={poster.displayImageKey}
          cover={poster}
          width={COVER_WIDTH}
          style={[
            styles.cover,
            {
              zIndex: COVER_COUNT - index,
              transform: [
                {
                  translateX: (index - (covers.length - 1) / 2) * COVER_OFFSET,
                },
                { rotate: `${index * 5 - 3}deg` },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

export const CollectionRow = memo(function CollectionRow({
  collection,
  onOpenMenu,
}: {
  collection: CollectionView;
  onOpenMenu: (collectionId: string) => void;
}) {
  const navigation = useNavigation();
  const { id, name, theme, posters, totals, isPending } = collection;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('CollectionDetail', { collectionId: id })
        }
        onLongPress={() => onOpenMenu(id)}
        style={[layout.fill, layout.row, styles.summary]}>
        <Covers posters={posters} />
        <View style={layout.fill}>
          <View style={layout.splitRow}>
            <AppText variant="strong" numberOfLines={2} style={layout.shrink}>
              {name}
            </AppText>
            <AppText variant="strong">{formatCents(totals.totalCents)}</AppText>
          </View>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails(
              isPending && 'Pending',
              formatCount(totals.posterCount, 'poster'),
              describeUnvalued(totals),
              theme,
            )}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Options for ${name}`}
        onPress={() => onOpenMenu(id)}
        style={layout.centered}>
        <Icon name="ellipsis-vertical" color="secondary" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -space.lg },
  summary: { paddingVertical: space.md },
  covers: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COVER_WIDTH + 2 * COVER_OFFSET + space.xs,
    height: 64,
  },
  cover: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: colors.white,
    borderRadius: 6,
    ...shadows.panel,
  },
});
