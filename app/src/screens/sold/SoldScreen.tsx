import {
  computeSoldTotals,
  formatCents,
  formatCount,
  formatDate,
  formatSignedCents,
  getRealizedGainCents,
  type Poster,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Figure, FigureSkeleton } from '../../components/Figure';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PanelRow } from '../../components/Panel';
import { PullToRefresh } from '../../components/PullToRefresh';
import { StateMessage } from '../../components/StateMessage';
import { PosterRow } from '../../components/ThumbnailRow';
import { TopBar } from '../../components/TopBar';
import { useSoldPosters } from '../../hooks/usePosters';
import type { PosterView } from '../../services/edits/applyEdits';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/labels';
import { getDirection } from '../../utils/priceDirection';
import { describeRealizedGain } from '../../utils/totalsText';

function SoldSummary({ posters }: { posters: Poster[] }) {
  const totals = computeSoldTotals(posters);
  const gain = describeRealizedGain(totals);
  return (
    <>
      <AppText variant="label">{gain.label}</AppText>
      <Figure>{gain.value}</Figure>
      {totals.gainCount < totals.posterCount && (
        <AppText variant="detail">{gain.note}</AppText>
      )}
      <AppText variant="detail">
        {`${formatCount(totals.posterCount, 'poster')} sold for ${formatCents(totals.proceedsCents)}`}
      </AppText>
    </>
  );
}

function SoldPosterRow({ poster }: { poster: PosterView }) {
  const navigation = useNavigation();
  const { soldDate, soldPriceCents, purchasePriceCents } = poster;
  const gainCents = getRealizedGainCents(poster);
  return (
    <PosterRow
      imageKey={poster.displayImageKey}
      cover={poster}
      title={poster.title}
      subtitle={joinDetails(
        poster.isPending && 'Pending',
        soldDate && formatDate(soldDate),
        purchasePriceCents !== null &&
          `Paid\u00a0${formatCents(purchasePriceCents)}`,
      )}
      onPress={() =>
        navigation.navigate('PosterDetail', { posterId: poster.id })
      }>
      <View style={layout.alignEnd}>
        <AppText variant="label">{formatCents(soldPriceCents ?? 0)}</AppText>
        {gainCents !== null && (
          <AppText variant="badge" color={getDirection(gainCents).color}>
            {formatSignedCents(gainCents)}
          </AppText>
        )}
      </View>
    </PosterRow>
  );
}

export function SoldScreen() {
  const resource = useSoldPosters();
  const insets = useSafeAreaInsets();
  const posters = resource.data ?? [];
  return (
    <HeroScreen
      topBar={<TopBar surface="gradient" title="Sold" />}
      header={
        resource.data ? <SoldSummary posters={posters} /> : <FigureSkeleton />
      }
      refreshControl={<PullToRefresh resource={resource} />}
      list={{
        data: posters,
        renderItem: ({ item, index }) => (
          <PanelRow index={index} rowCount={posters.length}>
            <SoldPosterRow poster={item} />
          </PanelRow>
        ),
        ListFooterComponent: <View style={{ height: insets.bottom }} />,
      }}>
      {resource.data && <OfflineBanner />}
      <LoadError resource={resource} />
      {resource.data?.length === 0 && (
        <StateMessage
          icon="tag"
          title="Nothing sold"
          message="When you sell a poster, open it and choose Mark as sold. Its record is kept here."
        />
      )}
    </HeroScreen>
  );
}
