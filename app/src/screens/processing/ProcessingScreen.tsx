import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { showErrorToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import {
  useDiscardScan,
  useRetryScan,
  useScanProgress,
} from '../../hooks/useScans';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { DiscardScanButton } from '../result/DiscardScanButton';
import { ProgressSteps } from './ProgressSteps';
import { ScanningPhoto } from './ScanningPhoto';

export function ProcessingScreen({
  navigation,
  route,
}: ScreenProps<'Processing'>) {
  const { scanId, collectionId } = route.params;
  const progress = useScanProgress(scanId);
  const retryScan = useRetryScan();
  const discardScan = useDiscardScan();
  const isFocused = useIsFocused();
  const stage = progress?.stage;

  useEffect(() => {
    if (!isFocused) return;
    if (stage === 'identified') navigation.replace('Result', route.params);
    if (stage === 'offline')
      navigation.popTo('Tabs', { screen: 'Collections' });
  }, [isFocused, stage, navigation, route.params]);

  function renderRecoveryButton() {
    if (stage === 'limit') {
      return (
        <Button
          label="See Premium"
          onPress={() =>
            navigation.navigate('Paywall', { reason: 'scan_limit' })
          }
        />
      );
    }
    if (progress?.canRetry) {
      return (
        <Button
          label="Retry"
          isBusy={retryScan.isPending}
          onPress={() => retryScan.mutate(scanId, { onError: showErrorToast })}
        />
      );
    }
    const openCamera = () => navigation.replace('Scan', { collectionId });
    return (
      <Button
        label="Take another photo"
        isBusy={discardScan.isPending}
        onPress={() =>
          discardScan.mutate(scanId, {
            onSuccess: openCamera,
            onError: showErrorToast,
          })
        }
      />
    );
  }

  return (
    <View style={layout.screen}>
      <TopBar exit="close" title="Identifying" />
      {progress && (
        <ScrollView contentContainerStyle={layout.content}>
          <ScanningPhoto uri={progress.photoUri} isScanning={!progress.error} />
          {progress.error ? (
            <StateMessage
              icon={stage === 'limit' ? 'lock' : 'triangle-exclamation'}
              iconBackground="cautionTint"
              title={
                stage === 'limit'
                  ? 'Your photo is waiting'
                  : 'Not identified yet'
              }
              message={progress.error.message}
            />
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
      )}
      {progress?.error && (
        <BottomBar>
          {renderRecoveryButton()}
          <DiscardScanButton scanId={scanId} />
        </BottomBar>
      )}
    </View>
  );
}
