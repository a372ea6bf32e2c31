import type { SavePosterInput, Valuation } from '@foldline/contract';
import { useState } from 'react';
import {
  CollectionPickerSheet,
  type CollectionPickerSheetProps,
} from '../../components/collection/CollectionPickerSheet';
import { Disclaimer } from '../../components/Disclaimer';
import { Field } from '../../components/Field';
import { PrintingList } from '../../components/value/PrintingChoices';

interface SaveScanSheetProps extends Pick<
  CollectionPickerSheetProps,
  'initialCollectionId' | 'action' | 'onClose'
> {
  valuation: Valuation;
  isPrintingConfirmed: boolean;
  onSave: (input: Omit<SavePosterInput, 'scanId'>) => void;
}

export function SaveScanSheet({
  valuation,
  isPrintingConfirmed,
  onSave,
  ...pickerProps
}: SaveScanSheetProps) {
  // Undefined leaves it to the scan, whose own change may still be in flight.
  const [printingId, setPrintingId] = useState<string>();
  return (
    <CollectionPickerSheet
      title="Save to a collection"
      verb="Save"
      onConfirm={({ id }) => onSave({ collectionId: id, printingId })}
      {...pickerProps}>
      {!isPrintingConfirmed && (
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
