import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroScreen } from '../../components/HeroScreen';
import { ListPanel } from '../../components/Panel';
import { PosterRow } from '../../components/ThumbnailRow';
import { LockedPreview } from '../../components/trend/LockedPreview';
import { useRecords } from '../../hooks/useRecords';
import { formatValue } from '../../utils/labels';
import { sortPosters } from '../../utils/posterLists';

const PREVIEW_ROW_COUNT = 3;

export function LockedTrends() {
  const navigation = useNavigation();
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
          <ListPanel>
            {topPosters.map(poster => (
              <PosterRow
                key={poster.id}
                imageKey={poster.displayImageKey}
                title={poster.title}
                subtitle={formatValue(poster.currentValueCents)}
                onPress={() =>
                  navigation.navigate('Paywall', { reason: 'trends' })
                }>
                <Badge icon="lock" label="Locked" />
              </PosterRow>
            ))}
          </ListPanel>
          <Disclaimer />
        </>
      )}
    </HeroScreen>
  );
}
