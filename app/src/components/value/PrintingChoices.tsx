import { formatCount, formatDollars, type Printing } from '@foldline/contract';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatSize, joinDetails } from '../../utils/labels';
import { RadioOption } from '../RadioOption';
import { SegmentedControl } from '../SegmentedControl';

interface PrintingChoiceProps {
  printings: readonly Printing[];
  selectedId: string;
  onSelect: (printingId: string) => void;
}

function formatPrintingValue({ estimate }: Printing): string {
  if (!estimate) return 'No value';
  const amount = formatDollars(estimate.fairCents);
  return estimate.method === 'model' ? `≈ ${amount}` : amount;
}

function describeEvidence({ estimate }: Printing): string {
  if (!estimate) return 'Too few sales';
  return estimate.method === 'model'
    ? 'AI estimate'
    : formatCount(estimate.compCount, 'sale');
}

/** The printings side by side with their values. */
export function PrintingSwitch({
  printings,
  selectedId,
  onSelect,
}: PrintingChoiceProps) {
  const segments = printings.map(printing => ({
    value: printing.id,
    label: formatSize(printing.label),
    detail: formatPrintingValue(printing),
  }));
  return (
    <SegmentedControl
      label="Printing"
      segments={segments}
      value={selectedId}
      onChange={onSelect}
    />
  );
}

/** The printings with how to tell them apart. */
export function PrintingList({
  printings,
  selectedId,
  onSelect,
}: PrintingChoiceProps) {
  return (
    <View role="radiogroup" aria-label="Printing" style={layout.stack}>
      {printings.map(printing => (
        <RadioOption
          key={printing.id}
          title={joinDetails(
            formatSize(printing.label),
            !printing.label.includes(`${printing.year}`) && printing.year,
          )}
          description={formatSize(printing.howToTell)}
          value={formatPrintingValue(printing)}
          valueNote={describeEvidence(printing)}
          isSelected={printing.id === selectedId}
          onPress={() => onSelect(printing.id)}
        />
      ))}
    </View>
  );
}
