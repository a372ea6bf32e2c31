import type {
  Description,
  Scan,
  ScanChanges,
  Valuation,
} from '@foldline/contract';
import { Divider } from '../../components/Divider';
import { FirmValuePanel } from '../../components/sales/FirmValuePanel';
import { DecadePrompt } from '../../components/value/DecadePrompt';
import { DifferentFilmPanel } from '../../components/value/DifferentFilmPanel';
import { PrintingPanel } from '../../components/value/PrintingPanel';
import { ValuePanel } from '../../components/value/ValuePanel';
import { OwnedRow } from '../../components/work/OwnershipRows';
import { getSelectedPrinting, needsDecade } from '../../utils/printings';
import { getInitialEntry } from '../manualEntry/useManualEntryForm';
import { AskingPriceRow } from './AskingPriceRow';
import { ObservationsPanel } from './ObservationsPanel';
import { OtherMatches } from './OtherMatches';
import { RetakeTip } from './RetakeTip';
import { WantListLink, WantListOffer } from './WantListRows';

interface ResultContentProps {
  scan: Scan;
  description: Description;
  valuation: Valuation;
  askingPrice: string;
  onChange: (changes: ScanChanges) => void;
  onChangeAskingPrice: (text: string) => void;
  onChangeGrade: () => void;
  onEnterManually: () => void;
}

export function ResultContent({
  scan,
  description,
  valuation,
  askingPrice,
  onChange,
  onChangeAskingPrice,
  onChangeGrade,
  onEnterManually,
}: ResultContentProps) {
  const { isPrintingConfirmed, chosenIndex, decade } = scan;
  const record = { scanId: scan.id };
  const { title, kind } = description;
  const differentFilm = {
    ...getInitialEntry(scan),
    title,
    isDifferentWork: true,
  };
  // Once answered, it goes below the asking price, which must stay in view.
  const decadePrompt = needsDecade(description, valuation.estimate) && (
    <DecadePrompt
      decade={decade}
      onSelect={value => onChange({ decade: value })}
    />
  );

  // Without comps, finding sales comes first. The keys keep an open sheet open.
  const printingPanel = (
    <PrintingPanel
      key="printing"
      record={record}
      valuation={valuation}
      printingId={valuation.printingId}
      isConfirmed={isPrintingConfirmed}
      evidence={scan.printingEvidence}
    />
  );
  const salesPanel = (
    <FirmValuePanel
      key="sales"
      record={record}
      poster={description}
      valuation={valuation}
    />
  );
  return (
    <>
      <ValuePanel
        record={record}
        estimate={valuation.estimate}
        valuation={valuation}
        assumedType={
          isPrintingConfirmed ? null : getSelectedPrinting(valuation)?.type
        }>
        {decade === null && decadePrompt}
        <Divider />
        <AskingPriceRow
          text={askingPrice}
          valuation={valuation}
          isPrintingConfirmed={isPrintingConfirmed}
          onChangeText={onChangeAskingPrice}
        />
        {decade !== null && decadePrompt}
      </ValuePanel>
      <OwnedRow workId={valuation.workId} printingId={valuation.printingId} />
      <WantListLink valuation={valuation} />
      {chosenIndex === null && kind === 'movie' && !isPrintingConfirmed && (
        <DifferentFilmPanel
          valuation={valuation}
          onPress={() => onChange({ manual: differentFilm })}
        />
      )}
      {valuation.estimate?.method === 'comps'
        ? [printingPanel, salesPanel]
        : [salesPanel, printingPanel]}
      <WantListOffer title={title} valuation={valuation} />
      <OtherMatches
        scan={scan}
        onChoose={index => onChange({ chosenIndex: index })}
        onEnterManually={onEnterManually}
      />
      <ObservationsPanel scan={scan} onChangeGrade={onChangeGrade} />
      <RetakeTip problem={scan.photoProblem} />
    </>
  );
}
