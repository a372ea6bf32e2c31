import type { Scan } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { Pill } from '../../components/Pill';
import { DiscardScanButton } from '../../components/scan/DiscardScanButton';
import { showErrorToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { useDiscardScan, useUpdateScan } from '../../hooks/useScanResult';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { ManualEntryFields } from '../manualEntry/ManualEntryFields';
import {
  getInitialEntry,
  useManualEntryForm,
} from '../manualEntry/useManualEntryForm';
import { RetakeTip } from './RetakeTip';
import { ScanPhoto } from './ScanPhoto';

/** The photo, Retake and the form, for a scan that has no candidate. */
export function NoMatchResult({
  scan,
  onRetake,
}: {
  scan: Scan;
  onRetake: () => void;
}) {
  const updateScan = useUpdateScan(scan.id);
  const form = useManualEntryForm(getInitialEntry(scan), manual =>
    updateScan.mutate({ manual }),
  );
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);
  // Discarding the scan also gives up its form, so the exit guard must not ask.
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardScan = useDiscardScan(setIsDiscarding);

  function retakePhoto() {
    setIsConfirmingRetake(false);
    discardScan.mutateAsync(scan.id).then(onRetake, showErrorToast);
  }

  const footer = (
    <>
      <ActionError error={updateScan.error} />
      <View style={layout.row}>
        <DiscardScanButton
          scanId={scan.id}
          onDiscardingChange={setIsDiscarding}
        />
        <Button
          label="Get its value"
          isBusy={updateScan.isPending}
          onPress={form.submitForm}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <FormScreen topBar={<TopBar exit="close" title="Result" />} footer={footer}>
      <View style={styles.header}>
        <ScanPhoto scan={scan} />
        <View style={styles.details}>
          <AppText role="heading" variant="section">
            No match found
          </AppText>
          <AppText variant="detail" color="secondary">
            Tell us what it is, or try another photo.
            {scan.errorCode === 'no_match' && ' This one used no scan.'}
          </AppText>
          <Pill
            icon="camera"
            label="Retake"
            disabled={discardScan.isPending}
            onPress={
              form.dirty ? () => setIsConfirmingRetake(true) : retakePhoto
            }
          />
        </View>
      </View>
      <RetakeTip problem={scan.photoProblem} />
      <ManualEntryFields form={form} />
      <FormExitGuard isDirty={form.dirty && !isDiscarding} isSaved={false} />
      {isConfirmingRetake && (
        <DiscardChangesDialog
          onDiscard={retakePhoto}
          onCancel={() => setIsConfirmingRetake(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
