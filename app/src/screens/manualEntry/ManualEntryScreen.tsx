import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { TopBar } from '../../components/TopBar';
import { useScanResult, useUpdateScan } from '../../hooks/useScanResult';
import type { ScreenProps } from '../../navigation/types';
import { ManualEntryFields } from './ManualEntryFields';
import { getInitialEntry, useManualEntryForm } from './useManualEntryForm';

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>) {
  const { scanId } = route.params;
  const scan = useScanResult(scanId).data;
  const updateScan = useUpdateScan(scanId);
  const form = useManualEntryForm(getInitialEntry(scan), manual =>
    updateScan.mutate({ manual }),
  );

  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Which poster is it?" />}
      footer={
        <>
          <ActionError error={updateScan.error} />
          <Button
            label="Get its value"
            isBusy={updateScan.isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      <ManualEntryFields form={form} autoFocus />
      <AppText variant="caption" color="secondary">
        This uses no further scan.
      </AppText>
      <FormExitGuard isDirty={form.dirty} isSaved={updateScan.isSuccess} />
    </FormScreen>
  );
}
