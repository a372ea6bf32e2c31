import type { CheckedPrinting, Valuation } from '@foldline/contract';
import { lowerFirst, pick } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TIMING } from '../../config/timing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  useCloseUp,
  usePrintingCheck,
  type PrintingChanges,
} from '../../hooks/usePrintingCheck';
import type { OwnRecord } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { Sheet } from '../Sheet';
import { BorderQuestion } from './BorderQuestion';
import { SampleCaption } from './EstimateLabels';
import { PrintingChoices } from './PrintingChoices';
import { SizeQuestion, type SizeAnswer } from './SizeQuestion';

/** Below this window width, "It’s the 1982 re-release" needs smaller type. */
const MIN_REGULAR_WIDTH = 360;
const OFFLINE_MESSAGE =
  'Checking needs a connection, so every printing is listed.';

interface PrintingSheetProps {
  record: OwnRecord;
  valuation: Valuation;
  currentId: string;
  isSubmitting: boolean;
  onSubmit: (changes: PrintingChanges) => void;
  onClose: () => void;
}

function formatAnswer({ type, name }: CheckedPrinting): string {
  return `It’s ${type === 'reproduction' ? 'a' : 'the'} ${lowerFirst(name)}`;
}

/** A chip is a nominal size, so only a typed one counts as measured. */
function formatMeasuredSize({ size, isTyped }: SizeAnswer): string | undefined {
  return size && isTyped
    ? `${size.width} x ${size.height} ${size.unit}`
    : undefined;
}

/** The Printing check. Nothing changes until one of its two buttons is pressed. */
export function PrintingSheet({
  record,
  valuation,
  currentId,
  isSubmitting,
  onSubmit,
  onClose,
}: PrintingSheetProps) {
  const [sizeAnswer, setSizeAnswer] = useState<SizeAnswer>({
    size: null,
    isTyped: false,
  });
  const size = useDebouncedValue(
    sizeAnswer.size,
    sizeAnswer.isTyped ? TIMING.suggestionDelayMs : 0,
  );
  const closeUp = useCloseUp();
  const check = usePrintingCheck(record, { ...size, closeUpId: closeUp.id });
  const printings =
    check.data?.printings ??
    valuation.printings.map(printing => ({
      ...printing,
      conflict: null,
      isNew: false,
    }));
  const suggestedId = check.data?.suggestedId ?? currentId;
  const [tapped, setTapped] = useState<CheckedPrinting>();
  // A tapped printing gives way to the suggestion when a later answer rules it out.
  const selected =
    printings.find(
      ({ id, conflict }) => id === tapped?.id && (!conflict || tapped.conflict),
    ) ?? printings.find(({ id }) => id === suggestedId);
  const marks = check.data?.marks;

  const copyDetails = {
    measuredSize: formatMeasuredSize(sizeAnswer),
    copyNumber: check.data?.copyNumber ?? undefined,
  };

  function confirmPrinting(printing: CheckedPrinting) {
    onSubmit({
      ...copyDetails,
      printingId: printing.id,
      newPrinting: printing.isNew
        ? pick(printing, ['year', 'edition', 'sizeLabel'])
        : undefined,
      isPrintingConfirmed: true,
    });
  }

  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const footer = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label="Not sure"
        isCompact={isCompact}
        disabled={isSubmitting}
        onPress={() => onSubmit({ ...copyDetails, isPrintingConfirmed: false })}
      />
      {selected && (
        <Button
          label={formatAnswer(selected)}
          isCompact={isCompact}
          isBusy={isSubmitting}
          onPress={() => confirmPrinting(selected)}
          style={layout.fill}
        />
      )}
    </View>
  );

  return (
    <Sheet title="Which printing is it?" onClose={onClose} footer={footer}>
      <SizeQuestion
        options={check.data?.sizeOptions ?? []}
        isLoading={check.isLoading}
        answer={sizeAnswer}
        note={check.data?.sizeNote}
        onAnswer={setSizeAnswer}
      />
      <BorderQuestion
        closeUp={closeUp}
        marks={check.isOutdated && !marks?.length ? undefined : marks}
      />
      {check.error && (
        <Banner
          icon="circle-exclamation"
          message={
            check.error.code === 'offline'
              ? OFFLINE_MESSAGE
              : check.error.message
          }
          action={{ label: 'Retry', onPress: check.refetch }}
        />
      )}
      <PrintingChoices
        printings={printings}
        suggestedId={suggestedId}
        selectedId={selected?.id ?? suggestedId}
        showsAdvice={tapped !== undefined || !marks?.length}
        onSelect={printingId =>
          setTapped(printings.find(({ id }) => id === printingId))
        }
      />
      <SampleCaption estimate={valuation.estimate} />
      <Disclaimer />
    </Sheet>
  );
}
