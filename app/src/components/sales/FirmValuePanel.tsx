import {
  formatCount,
  MIN_COMP_COUNT,
  type SoldPriceSubject,
  type Valuation,
} from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnRecord } from '../../hooks/useSales';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { getSelectedPrinting } from '../../utils/printings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Panel } from '../Panel';
import { AddSaleSheet } from './AddSaleSheet';
import { FindSoldPricesButton } from './FindSoldPricesButton';

function describeMissingSales(compCount: number): string {
  const missingCount = MIN_COMP_COUNT - compCount;
  if (missingCount <= 0) return 'A sale that you add counts for you alone.';
  if (compCount === 0) return 'Three sales from the past year are enough.';
  return `It takes ${formatCount(missingCount, 'more sale')} from the past year.`;
}

interface FirmValuePanelProps {
  record: OwnRecord;
  poster: SoldPriceSubject;
  valuation: Valuation;
}

export function FirmValuePanel({
  record,
  poster,
  valuation,
}: FirmValuePanelProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { compCount } = valuation;
  const printingType = getSelectedPrinting(valuation)?.type;
  return (
    <Panel style={styles.panel}>
      <View>
        <AppText role="heading" variant="strong">
          {compCount < MIN_COMP_COUNT
            ? 'Get a firm value'
            : 'Seen another sale?'}
        </AppText>
        <AppText variant="detail" color="secondary">
          {describeMissingSales(compCount)}
        </AppText>
      </View>
      <View style={layout.wrapRow}>
        <FindSoldPricesButton
          poster={{ ...poster, printingType }}
          style={styles.button}
        />
        <Button
          variant="secondary"
          isCompact
          icon="plus"
          label="Add a sale"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      </View>
      {isSheetOpen && (
        <AddSaleSheet
          record={record}
          poster={poster}
          valuation={valuation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  button: { flexGrow: 1 },
});
