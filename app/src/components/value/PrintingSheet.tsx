import type { Valuation } from '@foldline/contract';
import { useState } from 'react';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { Sheet } from '../Sheet';
import { SampleCaption } from './EstimateLabels';
import { PrintingList } from './PrintingChoices';

interface PrintingSheetProps {
  valuation: Valuation;
  initialId: string;
  onSelect: (printingId: string) => void;
  onClose: () => void;
}

export function PrintingSheet({
  valuation,
  initialId,
  onSelect,
  onClose,
}: PrintingSheetProps) {
  const [selectedId, setSelectedId] = useState(initialId);

  function confirmPrinting() {
    onSelect(selectedId);
    onClose();
  }

  return (
    <Sheet
      title="Which printing is yours?"
      description="Printings can share the same artwork, so a photo cannot settle this. Measure the sheet and read its bottom border."
      onClose={onClose}
      footer={
        <>
          <Button label="Use this printing" onPress={confirmPrinting} />
          <Disclaimer />
        </>
      }>
      <PrintingList
        printings={valuation.printings}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <SampleCaption estimate={valuation.estimate} />
    </Sheet>
  );
}
