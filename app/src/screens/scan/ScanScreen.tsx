import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { ScanLimitBanner } from '../../components/scan/ScanLimitBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import type { CameraHandle, CameraStatus } from '../../services/device';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { CameraUnavailable } from './CameraUnavailable';
import { FramingGuide } from './FramingGuide';
import { ReviewButton } from './ReviewButton';
import { ShutterButton } from './ShutterButton';
import { useCameraPermission } from './useCameraPermission';
import { useIsAppActive } from './useIsAppActive';
import { useSubmitPhotos } from './useSubmitPhotos';

const MODES = [
  { value: 'single', label: 'One poster' },
  { value: 'batch', label: 'Many' },
];

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const isBatch = route.params?.isBatch ?? false;
  const { camera } = useServices();
  const { isBusy, availableCount, takePhoto, pickPhotos, openReview } =
    useSubmitPhotos({ navigation, route });
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isSignedIn = useSession().status === 'signedIn';
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const isBatchFull = isBatch && availableCount === 0;

  if (permission === 'denied' || cameraStatus === 'failed') {
    return (
      <CameraUnavailable
        reason={permission === 'denied' ? 'denied' : 'failed'}
        isBusy={isBusy}
        onRetry={() => setCameraStatus('starting')}
        onPickPhoto={pickPhotos}
      />
    );
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <LightStatusBar />
      {permission === 'granted' && (
        <View style={StyleSheet.absoluteFill}>
          <ErrorBoundary
            fallback={null}
            onError={() => setCameraStatus('failed')}>
            <camera.Preview
              ref={cameraRef}
              isActive={isFocused && isAppActive && isSignedIn}
              isFlashOn={isFlashOn}
              onStatusChange={setCameraStatus}
            />
          </ErrorBoundary>
        </View>
      )}
      <TopBar
        exit="close"
        surface="photo"
        title={
          availableCount !== null && (
            <Badge
              tone="ink"
              label={`${availableCount} of ${FREE_SCANS_PER_MONTH} free scans left`}
            />
          )
        }
        action={
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            icon="bolt"
            label="Flash"
            surface={isFlashOn ? 'page' : 'photo'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        }
      />
      <FramingGuide isInterrupted={cameraStatus === 'interrupted'} />
      <View style={isBatchFull ? styles.limit : styles.modes}>
        {isBatchFull ? (
          <ScanLimitBanner title="That was your last free scan" />
        ) : (
          <SegmentedControl
            label="Posters to scan"
            segments={MODES}
            value={isBatch ? 'batch' : 'single'}
            onChange={mode =>
              navigation.setParams({ isBatch: mode === 'batch' })
            }
          />
        )}
      </View>
      <View style={styles.controls}>
        <View style={[layout.fill, layout.centered]}>
          <IconButton
            icon="images"
            label="Choose from library"
            surface="photo"
            disabled={isBusy || isBatchFull}
            onPress={pickPhotos}
          />
        </View>
        <ShutterButton
          isReady={cameraStatus === 'ready' && !isBatchFull}
          isBusy={isBusy}
          onPress={() => takePhoto(cameraRef.current)}
        />
        <View style={[layout.fill, layout.centered]}>
          {isBatch && <ReviewButton disabled={isBusy} onPress={openReview} />}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.lg,
  },
  modes: { alignSelf: 'center', minWidth: 200 },
  limit: { paddingHorizontal: space.lg },
});
