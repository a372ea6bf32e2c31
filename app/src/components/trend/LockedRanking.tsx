import { isSold, KIND_LABELS } from '@foldline/contract';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { sortPosters } from '../../utils/posterLists';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListPanel } from '../Panel';
import { PosterImage } from '../PosterImage';
import { SectionTitle } from '../SectionTitle';

/** The user's most valuable unsold posters, those with a trend first. */
export function usePreviewPosters(count: number) {
  const posters = useRecords().data?.posters;
  return useMemo(() => {
    const owned = sortPosters(posters ?? [], 'value').filter(
      poster => !isSold(poster),
    );
    return partition(owned, poster => poster.estimate?.method === 'comps')
      .flat()
      .slice(0, count);
  }, [posters, count]);
}

/** The user's own posters as Trends would list them. It holds no figure. */
export function LockedRanking({ rowCount }: { rowCount: number }) {
  const previewed = usePreviewPosters(rowCount);
  if (previewed.length === 0) return null;
  return (
    <>
      <SectionTitle title="Your posters" />
      <ListPanel>
        {previewed.map(poster => {
          const hasComps = poster.estimate?.method === 'comps';
          return (
            <View key={poster.id} accessible style={[layout.row, styles.row]}>
              <PosterImage
                imageKey={poster.displayImageKey}
                cover={poster}
                width={40}
              />
              <View style={layout.fill}>
                <AppText variant="strong" numberOfLines={2}>
                  {poster.title}
                </AppText>
                <AppText variant="caption" color="secondary">
                  {hasComps
                    ? joinDetails(KIND_LABELS[poster.kind], poster.year)
                    : 'Too few sales for a trend so far'}
                </AppText>
              </View>
              {hasComps && <Badge tone="info" icon="lock" label="Trend" />}
            </View>
          );
        })}
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
