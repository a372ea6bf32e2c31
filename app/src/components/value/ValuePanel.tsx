import type { Estimate, Valuation } from '@foldline/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatValue } from '../../utils/labels';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { Panel } from '../Panel';
import { TextLink } from '../TextLink';
import { SampleCaption, ThinDataLabels } from './EstimateLabels';
import { EvidenceLink } from './EvidenceLink';
import { PrintingSwitch } from './PrintingChoices';
import { PrintingSheet } from './PrintingSheet';
import { RangeBar } from './RangeBar';

interface ValuePanelProps {
  estimate: Estimate | null;
  /** The evidence. Undefined while it loads, and offline. */
  valuation?: Valuation;
  /** Defaults to the printing of `valuation`. */
  selectedPrintingId?: string;
  isOriginalAssumed?: boolean;
  onSelectPrinting: (printingId: string) => void;
  /** Shown below the printings. */
  children?: ReactNode;
}

export function ValuePanel({
  estimate,
  valuation,
  selectedPrintingId,
  isOriginalAssumed,
  onSelectPrinting,
  children,
}: ValuePanelProps) {
  const [isPrintingSheetOpen, setIsPrintingSheetOpen] = useState(false);
  return (
    <Panel style={styles.panel}>
      <View>
        <View style={[layout.row, styles.heading]}>
          <AppText variant="detail" color="secondary" style={layout.fill}>
            Fair market value
            {isOriginalAssumed && (
              <AppText variant="label" color="caution">
                , if original
              </AppText>
            )}
          </AppText>
          {valuation && (
            <TextLink
              variant="caption"
              label="How to tell"
              onPress={() => setIsPrintingSheetOpen(true)}
              style={styles.link}
            />
          )}
        </View>
        <View style={layout.splitRow}>
          <Figure>{formatValue(estimate?.fairCents ?? null)}</Figure>
          <SampleCaption estimate={estimate} />
        </View>
      </View>
      {estimate && (
        <RangeBar estimate={estimate} sales={valuation?.comps ?? []} />
      )}
      <ThinDataLabels estimate={estimate} basis={valuation?.basis} />
      {valuation && (
        <PrintingSwitch
          printings={valuation.printings}
          selectedId={selectedPrintingId ?? valuation.printingId}
          onSelect={onSelectPrinting}
        />
      )}
      {children}
      {valuation && <EvidenceLink valuation={valuation} />}
      {valuation && isPrintingSheetOpen && (
        <PrintingSheet
          valuation={valuation}
          initialId={selectedPrintingId ?? valuation.printingId}
          onSelect={onSelectPrinting}
          onClose={() => setIsPrintingSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  // The negative margin offsets the height of the link's touch target.
  link: { marginVertical: -space.md },
  heading: { zIndex: 1 },
});
