import { formatCount, type Printing } from '@foldline/contract';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatSize, joinDetails } from '../../utils/labels';
import { formatPrintingValue } from '../../utils/printings';
import { RadioOption } from '../RadioOption';

interface PrintingChoiceProps {
  printings: readonly Printing[];
  selectedId: string;
  onSelect: (printingId: string) => void;
}

function describeEvidence({ estimate }: Printing): string {
  if (!estimate) return 'Too few sales';
  return estimate.method === 'model'
    ? 'AI estimate'
    : formatCount(estimate.compCount, 'sale');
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
