import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { showErrorToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../hooks/useAccount';
import { useScansToReview, useStartScan } from '../../hooks/useScans';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import type { CameraHandle, CameraStatus } from '../../services/device';
import { colors, sizes, space } from '../../styles/tokens';
import { CameraUnavailable } from './CameraUnavailable';
import { FramingGuide } from './FramingGuide';
import { ShutterButton } from './ShutterButton';
import { useCameraPermission } from './useCameraPermission';
import { useIsAppActive } from './useIsAppActive';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { camera, photoPicker } = useServices();
  const { scansLeft } = useAccount();
  const waitingCount = useScansToReview().filter(
    scan => scan.stage === 'offline',
  ).length;
  const startScan = useStartScan();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isSignedIn = useSession().status === 'signedIn';
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [isBusy, setIsBusy] = useState(false);

  async function submitPhoto(photoUri: string) {
    const result = await startScan.mutateAsync(photoUri);
    if (!navigation.isFocused()) return;
    if (result.status === 'limit')
      navigation.navigate('Paywall', { reason: 'scan_limit' });
    else if (result.status === 'queued')
      navigation.popTo('Tabs', { screen: 'Collections' });
    else
      navigation.replace('Processing', {
        ...route.params,
        scanId: result.scanId,
      });
  }

  async function scanPhoto(pendingUri: Promise<string | null> | undefined) {
    setIsBusy(true);
    try {
      const photoUri = await pendingUri;
      if (photoUri) await submitPhoto(photoUri);
    } catch (error) {
      showErrorToast(error);
    }
    setIsBusy(false);
  }

  const pickPhoto = () => scanPhoto(photoPicker.pickPhoto());

  if (permission === 'denied' || cameraStatus === 'failed') {
    return (
      <CameraUnavailable
        reason={permission === 'denied' ? 'denied' : 'failed'}
        isBusy={isBusy}
        onRetry={() => setCameraStatus('starting')}
        onPickPhoto={pickPhoto}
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
          scansLeft !== null && (
            <Badge
              tone="ink"
              label={`${Math.max(0, scansLeft - waitingCount)} of ${FREE_SCANS_PER_MONTH} free scans left`}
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
      <View style={styles.controls}>
        <IconButton
          icon="images"
          label="Choose from library"
          surface="photo"
          disabled={isBusy}
          onPress={pickPhoto}
        />
        <ShutterButton
          isReady={cameraStatus === 'ready'}
          isBusy={isBusy}
          onPress={() => scanPhoto(cameraRef.current?.capturePhoto())}
        />
        <View style={styles.spacer} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.lg,
  },
  spacer: { width: sizes.touchTarget },
});
