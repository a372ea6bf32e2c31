import { isScanReviewable, type Poster } from '@foldline/contract';
import { View } from 'react-native';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { ScanUnavailable } from '../../components/scan/ScanUnavailable';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { useScanResult } from '../../hooks/useScanResult';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/tokens';
import { NoMatchResult } from './NoMatchResult';
import { ScanResult } from './ScanResult';

function HeaderSkeleton() {
  return (
    <View style={layout.row}>
      <Skeleton width={104} height={156} />
      <View style={[layout.fill, layout.stack]}>
        <Skeleton height={28} />
        <Skeleton width="60%" height={18} />
      </View>
    </View>
  );
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { scanId, collectionId } = route.params;
  const result = useScanResult(scanId);
  const scan = result.data;

  function showSavedPoster(poster: Poster) {
    showToast('Poster saved');
    if (
      navigation.getState().routes.some(({ name }) => name === 'ScanReview')
    ) {
      navigation.popTo('ScanReview', { collectionId: poster.collectionId });
      return;
    }
    // Closes a screen that the user opened above this one during the request.
    navigation.popTo('Result', route.params);
    navigation.popTo('CollectionDetail', { collectionId: poster.collectionId });
  }

  function retakePhoto() {
    // `replace` acts on the top screen, and the user may have left this one.
    if (navigation.isFocused()) navigation.replace('Scan', { collectionId });
  }

  if (!scan) {
    return (
      <HeroScreen
        topBar={<TopBar exit="close" surface="gradient" title="Result" />}
        header={result.isLoading && <HeaderSkeleton />}>
        {result.isLoading && (
          <Skeleton height={250} borderRadius={radius.panel} />
        )}
        <LoadError resource={result} />
      </HeroScreen>
    );
  }
  if (!isScanReviewable(scan)) return <ScanUnavailable />;
  if (!scan.identity || !scan.valuation) {
    return <NoMatchResult scan={scan} onRetake={retakePhoto} />;
  }
  return (
    <ScanResult
      scan={scan}
      description={scan.identity}
      valuation={scan.valuation}
      initialCollectionId={collectionId}
      onSaved={showSavedPoster}
    />
  );
}
