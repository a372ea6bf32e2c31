import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Disclaimer } from '../../components/Disclaimer';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Pill } from '../../components/Pill';
import { PinnedBar, useScrollState } from '../../components/PinnedBar';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { RejectedEdits } from '../../components/RejectedEdits';
import { ShareCardButton } from '../../components/ShareCardButton';
import { ShareArtworkRow } from '../../components/sharing/ShareArtworkRow';
import { TopBar } from '../../components/TopBar';
import { TrendSection } from '../../components/trend/TrendSection';
import { usePoster } from '../../hooks/usePosters';
import { usePosterValuation } from '../../hooks/useValuation';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { describeIdentity, joinDetails } from '../../utils/labels';
import { CurrentValuePanel } from './CurrentValuePanel';
import { PosterHero } from './PosterHero';
import { PosterMenu } from './PosterMenu';
import { PosterRecords } from './PosterRecords';
import { RecentSales } from './RecentSales';

export function PosterDetailScreen({
  navigation,
  route,
}: ScreenProps<'PosterDetail'>) {
  const { posterId, window = 90 } = route.params;
  const resource = usePoster(posterId);
  const valuation = usePosterValuation(posterId);
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useScrollState();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const poster = resource.data;
  // A poster that another device added is fetched along with its valuation.
  if (!poster)
    return (
      <RecordUnavailable
        noun="poster"
        resource={valuation.isLoading ? valuation : resource}
      />
    );
  const surface = isScrolled ? 'page' : 'photo';

  return (
    <View style={layout.screen}>
      {!isScrolled && <LightStatusBar />}
      <PinnedBar isScrolled={isScrolled}>
        <TopBar
          surface={surface}
          title={isScrolled && poster.title}
          action={
            <View style={layout.wrapRow}>
              <ShareCardButton record={{ posterId }} surface={surface} />
              <IconButton
                icon="ellipsis"
                label="Poster options"
                surface={surface}
                onPress={() => setIsMenuOpen(true)}
              />
            </View>
          }
        />
      </PinnedBar>
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        {...scrollProps}>
        <PosterHero poster={poster} />
        <View style={layout.content}>
          <View style={layout.row}>
            <View style={layout.fill}>
              <AppText role="heading" variant="section">
                {poster.title}
              </AppText>
              <AppText variant="detail" color="secondary">
                {joinDetails(describeIdentity(poster), poster.conditionGrade)}
              </AppText>
            </View>
            <Pill
              label="Edit"
              onPress={() => navigation.navigate('EditPoster', { posterId })}
            />
          </View>
          {poster.isPending && (
            <Banner
              tone="caution"
              icon="clock"
              title="Pending"
              message={
                poster.isValueOutdated
                  ? 'The value below is from before your changes. It is updated once they have been sent.'
                  : 'Your changes are saved on this phone and will be sent by themselves.'
              }
            />
          )}
          <RejectedEdits targetId={posterId} />
          <CurrentValuePanel poster={poster} valuation={valuation.data} />
          <TrendSection
            record={{ posterId }}
            estimate={poster.estimate}
            initialWindow={window}
          />
          <Disclaimer />
          <RecentSales posterId={posterId} resource={valuation} />
          <PosterRecords poster={poster} />
          <ShareArtworkRow poster={poster} />
        </View>
      </ScrollView>
      {isMenuOpen && (
        <PosterMenu poster={poster} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}
