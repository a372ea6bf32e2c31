import type { Poster } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Disclaimer } from '../../components/Disclaimer';
import { DividedList } from '../../components/Divider';
import { HeroScreen } from '../../components/HeroScreen';
import { Panel } from '../../components/Panel';
import { ThumbnailRow } from '../../components/ThumbnailRow';
import { useImageUri } from '../../hooks/useImages';
import { useRecords } from '../../hooks/useRecords';
import { formatValue } from '../../utils/labels';
import { sortPosters } from '../../utils/posterLists';
import { LockedPreview } from './LockedPreview';

const PREVIEW_ROW_COUNT = 3;

function LockedRow({ poster }: { poster: Poster }) {
  const navigation = useNavigation();
  const uri = useImageUri(poster.displayImageKey, 'thumbnail');
  return (
    <ThumbnailRow
      uri={uri}
      title={poster.title}
      subtitle={formatValue(poster.currentValueCents)}
      onPress={() => navigation.navigate('Paywall', { reason: 'trends' })}>
      <Badge icon="lock" label="Locked" />
    </ThumbnailRow>
  );
}

export function LockedTrends() {
  const posters = useRecords().data?.posters;
  const topPosters = useMemo(
    () => sortPosters(posters ?? [], 'value').slice(0, PREVIEW_ROW_COUNT),
    [posters],
  );
  return (
    <HeroScreen
      header={
        <>
          <AppText role="heading" variant="title">
            Trends
          </AppText>
          <AppText>Which of your posters are on the move?</AppText>
        </>
      }>
      <LockedPreview message="See every poster ranked by its price change over 30 and 90 days, with the sales behind it." />
      {topPosters.length > 0 && (
        <>
          <Panel isList>
            <DividedList>
              {topPosters.map(poster => (
                <LockedRow key={poster.id} poster={poster} />
              ))}
            </DividedList>
          </Panel>
          <Disclaimer />
        </>
      )}
    </HeroScreen>
  );
}
