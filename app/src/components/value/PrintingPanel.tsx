import type { Printing, Valuation } from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useChangePrinting,
  type PrintingChanges,
} from '../../hooks/usePrintingCheck';
import type { OwnRecord } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSize, joinDetails } from '../../utils/labels';
import {
  formatPrintingCondition,
  formatPrintingValue,
  getSelectedPrinting,
} from '../../utils/printings';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Panel } from '../Panel';
import { Pill } from '../Pill';
import { showErrorToast, showUndoToast } from '../Toast';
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

/** Null when `changes` leave the printing and its confirmation as they are. */
function describeChange(
  previous: PrintingChanges,
  changes: PrintingChanges,
): string | null {
  if (changes.printingId && changes.printingId !== previous.printingId)
    return 'Printing changed';
  if (changes.isPrintingConfirmed === previous.isPrintingConfirmed) return null;
  return changes.isPrintingConfirmed
    ? 'Printing confirmed'
    : 'Marked as not sure';
}

interface PrintingPanelProps {
  record: OwnRecord;
  valuation: Valuation;
  /** Differs from the valuation's while an edit is queued. */
  printingId: string;
  isConfirmed: boolean;
  /** Why the printing was preselected. */
  evidence?: string | null;
}

/** The poster's printing, and what it would be worth as another. */
export function PrintingPanel({
  record,
  valuation,
  printingId,
  isConfirmed,
  evidence,
}: PrintingPanelProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changePrinting = useChangePrinting(record);
  // The valuation lacks a new printing until the queued edit has been sent.
  const selected =
    valuation.printings.find(({ id }) => id === printingId) ??
    getSelectedPrinting(valuation);
  if (!selected) return null;

  async function submitChanges(changes: PrintingChanges) {
    const previous = { printingId, isPrintingConfirmed: isConfirmed };
    const message = describeChange(previous, changes);
    if (message || changes.measuredSize || changes.copyNumber) {
      await changePrinting.mutateAsync(changes);
    }
    setIsSheetOpen(false);
    if (!message) return;
    showUndoToast(message, () =>
      changePrinting.mutateAsync(previous).catch(showErrorToast),
    );
  }

  const status = isConfirmed
    ? 'Printing confirmed by you'
    : 'Printing not confirmed';
  return (
    <Panel style={styles.panel}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{describePrinting(selected)}</AppText>
          <AppText variant="detail" color="secondary">
            {selected.id === printingId ? status : 'Changing the printing…'}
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
          record={record}
          currentId={selected.id}
          isSubmitting={changePrinting.isPending}
          onSubmit={changes => submitChanges(changes).catch(showErrorToast)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm } });
