import { formatCount, type CheckedPrinting } from '@foldline/contract';
import { partition, uniq, uniqBy } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatSize } from '../../utils/labels';
import { formatPrintingValue } from '../../utils/printings';
import { AppText } from '../AppText';
import { RadioOption } from '../RadioOption';
import { TextLink } from '../TextLink';

const MAX_UNCOLLAPSED_COUNT = 4;

interface PrintingChoicesProps {
  printings: CheckedPrinting[];
  suggestedId: string;
  selectedId: string;
  /** Adds how to recognize the selected printing. */
  showsAdvice: boolean;
  onSelect: (printingId: string) => void;
}

/** Of a long list, the first printing of each type and those of `keptIds`. */
function collapsePrintings(printings: CheckedPrinting[], keptIds: string[]) {
  if (printings.length <= MAX_UNCOLLAPSED_COUNT) return printings;
  const firstOfTypes = uniqBy(printings, ({ type }) => type);
  return printings.filter(
    printing =>
      firstOfTypes.includes(printing) || keptIds.includes(printing.id),
  );
}

function formatRuledOutLabel(count: number): string {
  return `Show ${formatCount(count, 'printing')} that ${count === 1 ? 'doesn’t' : 'don’t'} fit`;
}

/** The printings that fit, with the others a tap away. */
export function PrintingChoices({
  printings,
  suggestedId,
  selectedId,
  showsAdvice,
  onSelect,
}: PrintingChoicesProps) {
  const [showsAllFitting, setShowsAllFitting] = useState(false);
  const [showsRuledOut, setShowsRuledOut] = useState(false);
  const [fitting, ruledOut] = partition(
    printings,
    ({ conflict }) => conflict === null,
  );
  const shownFitting = showsAllFitting
    ? fitting
    : collapsePrintings(fitting, [suggestedId, selectedId]);
  const hiddenCount = fitting.length - shownFitting.length;
  const hasOneSize =
    uniq(fitting.flatMap(({ sizeLabel }) => sizeLabel ?? [])).length <= 1;

  function renderOption(printing: CheckedPrinting) {
    const { id, name, sizeLabel, conflict, howToTell } = printing;
    const isSelected = id === selectedId;
    const details = [(conflict || !hasOneSize) && sizeLabel, conflict].filter(
      Boolean,
    );
    return (
      <Fragment key={id}>
        <RadioOption
          title={name}
          description={formatSize(details.join('\n')) || undefined}
          value={formatPrintingValue(printing)}
          isSelected={isSelected}
          onPress={() => onSelect(id)}
        />
        {isSelected && showsAdvice && (
          <AppText variant="caption" color="secondary">
            {formatSize(howToTell)}
          </AppText>
        )}
      </Fragment>
    );
  }

  return (
    <View>
      <View
        role="radiogroup"
        aria-label="Printings that fit"
        style={layout.stack}>
        {shownFitting.map(renderOption)}
      </View>
      {hiddenCount > 0 && (
        <TextLink
          label={`Show ${hiddenCount} more that could fit`}
          onPress={() => setShowsAllFitting(true)}
        />
      )}
      {ruledOut.length > 0 && (
        <TextLink
          label={
            showsRuledOut
              ? 'Hide printings that don’t fit'
              : formatRuledOutLabel(ruledOut.length)
          }
          onPress={() => setShowsRuledOut(!showsRuledOut)}
        />
      )}
      {showsRuledOut && ruledOut.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Printings that don’t fit"
          style={layout.stack}>
          {ruledOut.map(renderOption)}
        </View>
      )}
    </View>
  );
}
