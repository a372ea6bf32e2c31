import type { Poster, Scan, Valuation } from '@foldline/contract';
import { useState } from 'react';
import { CollectionPickerSheet } from '../../components/collection/CollectionPickerSheet';
import { Disclaimer } from '../../components/Disclaimer';
import { Field } from '../../components/Field';
import { PrintingList } from '../../components/value/PrintingChoices';
import { useSaveScan } from '../../hooks/useScanResult';

interface SaveScanSheetProps {
  scan: Scan;
  valuation: Valuation;
  initialCollectionId?: string;
  onSaved: (poster: Poster) => void;
  onClose: () => void;
}

export function SaveScanSheet({
  scan,
  valuation,
  initialCollectionId,
  onSaved,
  onClose,
}: SaveScanSheetProps) {
  const saveScan = useSaveScan(scan.id);
  // Undefined leaves it to the scan, whose own change may still be in flight.
  const [printingId, setPrintingId] = useState<string>();
  return (
    <CollectionPickerSheet
      title="Save to a collection"
      verb="Save"
      initialCollectionId={initialCollectionId}
      action={saveScan}
      onConfirm={({ id }) =>
        saveScan.mutate(
          { collectionId: id, printingId },
          { onSuccess: onSaved },
        )
      }
      onClose={onClose}>
      {!scan.isPrintingConfirmed && (
        <Field label="Which printing is yours?">
          <PrintingList
            printings={valuation.printings}
            selectedId={printingId ?? valuation.printingId}
            onSelect={setPrintingId}
          />
          <Disclaimer align="left" />
        </Field>
      )}
    </CollectionPickerSheet>
  );
}
