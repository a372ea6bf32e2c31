import type { PhotoProblem, Scan, ScanChanges } from '@foldline/contract';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { StateMessage } from '../../components/StateMessage';
import { ValuePanel } from '../../components/value/ValuePanel';
import { AskingPricePanel } from './AskingPricePanel';
import { ObservationsPanel } from './ObservationsPanel';
import { OtherMatches } from './OtherMatches';
import { isOriginalAssumed, isUncertainMatch } from './scanStatus';

const RETAKE_TIPS: Record<PhotoProblem, string> = {
  blurred:
    'The photo is blurred. For a surer result, hold still and take it again.',
  dark: 'The photo is dark. For a surer result, add light or use the flash.',
  glare:
    'Glare hides part of the poster. For a surer result, tilt the phone a little and take it again.',
};

interface ResultContentProps {
  scan: Scan;
  askingPrice: string;
  onChange: (changes: ScanChanges) => void;
  onChangeAskingPrice: (text: string) => void;
  onChangeGrade: () => void;
  onEnterManually: () => void;
}

function NoMatchMessage({ headline }: { headline?: string | null }) {
  const summary = headline
    ? `We read “${headline}” on it, but found nothing like it in our catalog.`
    : 'We found nothing like it in our catalog.';
  return (
    <StateMessage
      icon="pen"
      title="Tell us what it is"
      message={`${summary} Enter its title and year, and we will look for sales. This uses no further scan.`}
    />
  );
}

export function ResultContent({
  scan,
  askingPrice,
  onChange,
  onChangeAskingPrice,
  onChangeGrade,
  onEnterManually,
}: ResultContentProps) {
  const { valuation, estimate, photoProblem } = scan;
  return (
    <>
      {isUncertainMatch(scan) && (
        <Banner
          tone="caution"
          icon="circle-question"
          title="Uncertain match"
          message="Check the title before you trust the value."
          action={{ label: 'Enter it', onPress: onEnterManually }}
        />
      )}
      {valuation ? (
        <>
          <ValuePanel
            estimate={estimate}
            isOriginalAssumed={isOriginalAssumed(scan)}
            valuation={valuation}
            onSelectPrinting={printingId => onChange({ printingId })}>
            {scan.printingEvidence !== null && (
              <AppText variant="caption" color="secondary">
                {scan.printingEvidence}
              </AppText>
            )}
          </ValuePanel>
          {estimate && (
            <AskingPricePanel
              text={askingPrice}
              valuation={valuation}
              isPrintingConfirmed={scan.isPrintingConfirmed}
              onChangeText={onChangeAskingPrice}
            />
          )}
          <OtherMatches
            scan={scan}
            onChoose={chosenIndex => onChange({ chosenIndex })}
            onEnterManually={onEnterManually}
          />
          <ObservationsPanel scan={scan} onChangeGrade={onChangeGrade} />
        </>
      ) : (
        <NoMatchMessage headline={scan.prefill?.title} />
      )}
      {photoProblem && (
        <Banner icon="lightbulb" message={RETAKE_TIPS[photoProblem]} />
      )}
    </>
  );
}
