import { formatCents } from '@foldline/contract';
import { useState } from 'react';
import { CheckboxRow } from '../../components/CheckboxRow';
import {
  CollectionPickerSheet,
  type CollectionPickerSheetProps,
} from '../../components/collection/CollectionPickerSheet';
import type { SaveScanInput } from '../../hooks/useScanResult';
import { toLocalDate } from '../../utils/localDate';

interface SaveScanSheetProps extends Pick<
  CollectionPickerSheetProps,
  'initialCollectionId' | 'action' | 'onClose'
> {
  askingPriceCents: number | null;
  onSave: (input: SaveScanInput) => void;
}

export function SaveScanSheet({
  askingPriceCents,
  onSave,
  ...pickerProps
}: SaveScanSheetProps) {
  const [isPurchased, setIsPurchased] = useState(false);

  function saveToCollection({ id }: { id: string }) {
    const purchase = {
      purchasePriceCents: askingPriceCents,
      purchaseDate: toLocalDate(new Date()),
    };
    onSave({ collectionId: id, purchase: isPurchased ? purchase : undefined });
  }

  return (
    <CollectionPickerSheet
      title="Save to a collection"
      verb="Save"
      onConfirm={saveToCollection}
      {...pickerProps}>
      {askingPriceCents !== null && (
        <CheckboxRow
          label={`I bought it today for ${formatCents(askingPriceCents)}`}
          isChecked={isPurchased}
          onChange={setIsPurchased}
        />
      )}
    </CollectionPickerSheet>
  );
}
