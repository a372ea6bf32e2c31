import { formatDollars, type Scan, type Valuation } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import {
  SampleCaption,
  ThinDataLabels,
} from '../../components/value/EstimateLabels';
import { EvidenceLink } from '../../components/value/EvidenceLink';
import { PrintingSwitch } from '../../components/value/PrintingChoices';
import { PrintingSheet } from '../../components/value/PrintingSheet';
import { RangeBar } from '../../components/value/RangeBar';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { isOriginalAssumed } from './scanStatus';

interface ValuePanelProps {
  scan: Scan;
  valuation: Valuation;
  onSelectPrinting: (printingId: string) => void;
}

export function ValuePanel({
  scan,
  valuation,
  onSelectPrinting,
}: ValuePanelProps) {
  const [isPrintingSheetOpen, setIsPrintingSheetOpen] = useState(false);
  const { estimate } = valuation;
  return (
    <Panel style={styles.panel}>
      <View>
        <View style={[layout.splitRow, styles.heading]}>
          <AppText variant="detail" color="secondary">
            Fair market value
            {isOriginalAssumed(scan) && (
              <AppText variant="label" color="caution">
                , if original
              </AppText>
            )}
          </AppText>
          <TextLink
            variant="caption"
            label="How to tell"
            onPress={() => setIsPrintingSheetOpen(true)}
          />
        </View>
        <View style={layout.splitRow}>
          <Figure>
            {estimate ? formatDollars(estimate.fairCents) : 'No value yet'}
          </Figure>
          <SampleCaption estimate={estimate} />
        </View>
      </View>
      {estimate && <RangeBar estimate={estimate} sales={valuation.comps} />}
      <ThinDataLabels estimate={estimate} basis={valuation.basis} />
      <PrintingSwitch
        printings={valuation.printings}
        selectedId={valuation.printingId}
        onSelect={onSelectPrinting}
      />
      {scan.printingEvidence !== null && (
        <AppText variant="caption" color="secondary">
          {scan.printingEvidence}
        </AppText>
      )}
      <EvidenceLink valuation={valuation} grade={scan.conditionGrade} />
      {isPrintingSheetOpen && (
        <PrintingSheet
          valuation={valuation}
          onSelect={onSelectPrinting}
          onClose={() => setIsPrintingSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  // Offsets the height of the link's touch target.
  heading: { marginVertical: -space.md },
});
