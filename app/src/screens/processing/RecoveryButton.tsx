import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/Toast';
import { useDiscardScan } from '../../hooks/useScanResult';
import { useRetryScan } from '../../hooks/useScans';
import type { ScanProgress } from '../../services/scans/scanProgress';

/** The one action that gets a stopped scan moving again. */
export function RecoveryButton({
  scan,
  onRetake,
}: {
  scan: ScanProgress;
  onRetake: () => void;
}) {
  const navigation = useNavigation();
  const retryScan = useRetryScan();
  const discardScan = useDiscardScan();

  if (scan.stage === 'limit')
    return (
      <Button
        label="See Premium"
        onPress={() => navigation.navigate('Paywall', { reason: 'scan_limit' })}
      />
    );
  if (scan.canRetry)
    return (
      <Button
        label="Retry"
        isBusy={retryScan.isPending}
        onPress={() => retryScan.mutate(scan.id, { onError: showErrorToast })}
      />
    );
  return (
    <Button
      label="Take another photo"
      isBusy={discardScan.isPending}
      onPress={() =>
        discardScan.mutateAsync(scan.id).then(onRetake, showErrorToast)
      }
    />
  );
}
