import type { Printing, Valuation } from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSize, joinDetails } from '../../utils/labels';
import {
  formatPrintingCondition,
  formatPrintingValue,
} from '../../utils/printings';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Panel } from '../Panel';
import { Pill } from '../Pill';
import { PrintingSheet } from './PrintingSheet';

function describePrinting({ name, type, sizeLabel }: Printing): string {
  return joinDetails(
    name,
    type !== 'reproduction' && formatSize(sizeLabel ?? 'size unknown'),
  );
}

/** One printing of each other type, in the same size where there is one. */
function listAlternatives(selected: Printing, printings: Printing[]) {
  const others = printings.filter(({ type }) => type !== selected.type);
  const ofSize = others.filter(
    ({ sizeLabel }) => sizeLabel === selected.sizeLabel,
  );
  const alternatives = uniqBy([...ofSize, ...others], ({ type }) => type);
  return others.filter(printing => alternatives.includes(printing));
}

interface PrintingPanelProps {
  valuation: Valuation;
  /** Differs from the valuation's while an edit is queued. */
  printingId: string;
  isConfirmed: boolean;
  /** Why the printing was preselected. */
  evidence?: string | null;
  onSelect: (printingId: string) => void;
}

/** The poster's printing, and what it would be worth as another. */
export function PrintingPanel({
  valuation,
  printingId,
  isConfirmed,
  evidence,
  onSelect,
}: PrintingPanelProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selected = valuation.printings.find(({ id }) => id === printingId);
  if (!selected) return null;
  return (
    <Panel style={styles.panel}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{describePrinting(selected)}</AppText>
          <AppText variant="detail" color="secondary">
            {isConfirmed
              ? 'Printing confirmed by you'
              : 'Printing not confirmed'}
          </AppText>
        </View>
        <Pill
          label={isConfirmed ? 'Change' : 'Check'}
          aria-label={
            isConfirmed ? 'Change the printing' : 'Check the printing'
          }
          isPrimary={!isConfirmed}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {!isConfirmed && (
        <>
          {evidence ? (
            <AppText variant="caption" color="secondary">
              {formatSize(evidence)}
            </AppText>
          ) : null}
          <Divider />
          {listAlternatives(selected, valuation.printings).map(printing => (
            <View accessible key={printing.id} style={layout.splitRow}>
              <AppText variant="detail" color="secondary" style={layout.shrink}>
                {`If ${formatPrintingCondition(printing.name)}`}
              </AppText>
              <AppText variant="label">{formatPrintingValue(printing)}</AppText>
            </View>
          ))}
        </>
      )}
      {isSheetOpen && (
        <PrintingSheet
          valuation={valuation}
          initialId={printingId}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm } });
