import { useState } from 'react';
import { useDiscardScan } from '../../hooks/useScanResult';
import { useGoBack } from '../../navigation/useGoBack';
import { Button } from '../Button';
import { ConfirmDialog } from '../Dialog';
import { showErrorToast } from '../Toast';

export function DiscardScanButton({
  scanId,
  onDiscardingChange,
}: {
  scanId: string;
  onDiscardingChange?: (isDiscarding: boolean) => void;
}) {
  const goBack = useGoBack();
  const discardScan = useDiscardScan(onDiscardingChange);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    discardScan.mutateAsync(scanId).then(goBack, showErrorToast);
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Discard"
        disabled={discardScan.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this scan?"
          message="Its photo will not be kept."
          confirm={{
            label: 'Discard scan',
            variant: 'destructive',
            onPress: confirmDiscard,
          }}
          cancelLabel="Keep it"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
