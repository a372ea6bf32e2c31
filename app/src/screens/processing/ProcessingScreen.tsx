import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { DiscardScanButton } from '../../components/scan/DiscardScanButton';
import { ScanUnavailable } from '../../components/scan/ScanUnavailable';
import { StateMessage } from '../../components/StateMessage';
import { TopBar } from '../../components/TopBar';
import { useScanProgress } from '../../hooks/useScans';
import type { ScreenProps } from '../../navigation/types';
import type { ScanProgress } from '../../services/scans/scanProgress';
import { layout } from '../../styles/layout';
import { ProgressSteps } from './ProgressSteps';
import { RecoveryButton } from './RecoveryButton';
import { ScanningPhoto } from './ScanningPhoto';

/** Null while the scan is making progress. */
function describeInterruption({ stage, error }: ScanProgress) {
  if (stage === 'offline')
    return {
      icon: 'wifi',
      title: 'Waiting for a connection',
      message: 'This photo goes up by itself when you are back online.',
    } as const;
  if (!error) return null;
  return stage === 'limit'
    ? ({
        icon: 'lock',
        title: 'Your photo is waiting',
        message: error.message,
      } as const)
    : ({
        icon: 'triangle-exclamation',
        title: 'Not identified yet',
        message: error.message,
      } as const);
}

export function ProcessingScreen({
  navigation,
  route,
}: ScreenProps<'Processing'>) {
  const { scanId, collectionId } = route.params;
  const progress = useScanProgress(scanId);
  const isFocused = useIsFocused();
  const stage = progress?.stage;
  const [initialStage] = useState(stage);
  const hasLostConnection = stage === 'offline' && initialStage !== 'offline';

  useEffect(() => {
    if (!isFocused) return;
    if (stage === 'identified') navigation.replace('Result', route.params);
    if (hasLostConnection) navigation.popTo('Tabs', { screen: 'Collections' });
  }, [isFocused, stage, hasLostConnection, navigation, route.params]);

  function retakePhoto() {
    // `replace` acts on the top screen, and the user may have left this one.
    if (navigation.isFocused()) navigation.replace('Scan', { collectionId });
  }

  if (!progress) return <ScanUnavailable />;
  const interruption = describeInterruption(progress);
  return (
    <View style={layout.screen}>
      <TopBar exit="close" title="Identifying" />
      <ScrollView contentContainerStyle={layout.content}>
        <ScanningPhoto uri={progress.photoUri} isScanning={!interruption} />
        {interruption ? (
          <StateMessage iconBackground="cautionTint" {...interruption} />
        ) : (
          <>
            <ProgressSteps
              isUploaded={stage !== 'uploading'}
              uploadFraction={progress.uploadFraction}
            />
            <AppText variant="caption" color="secondary" align="center">
              You can leave. The result will wait on Collections.
            </AppText>
          </>
        )}
      </ScrollView>
      {interruption && (
        <BottomBar>
          {progress.error && (
            <RecoveryButton scan={progress} onRetake={retakePhoto} />
          )}
          <DiscardScanButton scanId={scanId} />
        </BottomBar>
      )}
    </View>
  );
}
