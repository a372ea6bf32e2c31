import { isSold } from '@foldline/contract';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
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
import { CurrentValuePanel } from './CurrentValuePanel';
import { PhotosSection } from './PhotosSection';
import { PosterHeading } from './PosterHeading';
import { PosterHero } from './PosterHero';
import { PosterMenu } from './PosterMenu';
import { CopySection, NotesSection } from './PosterRecords';
import { RecentSales } from './RecentSales';
import { SalePanel } from './SalePanel';
import { SaleSheet } from './SaleSheet';

export function PosterDetailScreen({ route }: ScreenProps<'PosterDetail'>) {
  const { posterId, window = 90 } = route.params;
  const resource = usePoster(posterId);
  const valuation = usePosterValuation(posterId);
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useScrollState();
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'sale' | null>(null);
  const poster = resource.data;
  const isOwned = !poster || !isSold(poster);
  const closeSheet = () => setOpenSheet(null);
  const openSaleSheet = () => setOpenSheet('sale');

  // A sale replaces the value at the top of the screen.
  useEffect(() => {
    if (!isOwned) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isOwned]);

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
              {isOwned && (
                <ShareCardButton record={{ posterId }} surface={surface} />
              )}
              <IconButton
                icon="ellipsis"
                label="Poster options"
                surface={surface}
                onPress={() => setOpenSheet('menu')}
              />
            </View>
          }
        />
      </PinnedBar>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        {...scrollProps}>
        <PosterHero poster={poster} />
        <View style={layout.content}>
          <PosterHeading poster={poster} />
          <RejectedEdits targetId={posterId} />
          {isOwned ? (
            <>
              <CurrentValuePanel poster={poster} valuation={valuation.data} />
              <TrendSection
                record={{ posterId }}
                estimate={poster.estimate}
                initialWindow={window}
              />
              <Disclaimer />
            </>
          ) : (
            <SalePanel poster={poster} onEdit={openSaleSheet} />
          )}
          <PhotosSection poster={poster} />
          <CopySection poster={poster} />
          <NotesSection poster={poster} />
          {isOwned && (
            <>
              <RecentSales posterId={posterId} resource={valuation} />
              <Button
                variant="secondary"
                icon="tag"
                label="Mark as sold"
                onPress={openSaleSheet}
              />
            </>
          )}
          <ShareArtworkRow poster={poster} />
        </View>
      </ScrollView>
      {openSheet === 'menu' && (
        <PosterMenu
          poster={poster}
          onMarkSold={openSaleSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sale' && (
        <SaleSheet poster={poster} onClose={closeSheet} />
      )}
    </View>
  );
}
