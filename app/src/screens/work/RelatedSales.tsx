import {
  EXCLUSION_LABELS,
  formatCount,
  type Grade,
  type Sale,
} from '@foldline/contract';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FeatureRow } from '../../components/FeatureRow';
import { ListPanel, Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { OwnSaleList } from '../../components/sales/OwnSaleList';
import { SectionTitle } from '../../components/SectionTitle';
import type { EvidenceProps } from '../../components/value/EvidenceSheet';
import { RelatedSalesSheet } from '../../components/value/RelatedSalesSheet';
import { SaleRow } from '../../components/value/SaleList';
import { space } from '../../styles/tokens';
import { describeSelectedPrinting } from '../../utils/printings';

const SHOWN_SALE_COUNT = 3;

function RelatedSaleRow({ sale, grade }: { sale: Sale; grade: Grade }) {
  return (
    <View>
      <SaleRow sale={sale} grade={grade} />
      {sale.reason && (
        <AppText variant="caption" color="caution" style={styles.reason}>
          {`Left out: ${EXCLUSION_LABELS[sale.reason]}`}
        </AppText>
      )}
    </View>
  );
}

export function RelatedSales({ record, valuation }: EvidenceProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    comps,
    olderSales,
    excludedSales,
    ownSales,
    compCount,
    exclusions,
    conditionGrade,
  } = valuation;
  const saleCount = compCount + sumBy(exclusions, ({ count }) => count);
  const sales = [...comps, ...olderSales, ...excludedSales].slice(
    0,
    SHOWN_SALE_COUNT,
  );
  return (
    <>
      <SectionTitle
        title="Sales"
        action={
          saleCount > sales.length && (
            <Pill
              label={`All ${formatCount(saleCount, 'sale')}`}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {sales.length === 0 ? (
        <Panel>
          <FeatureRow
            icon="gavel"
            background="pill"
            title="No sales on record"
            description="“Find sold prices” searches marketplaces and auction archives."
          />
        </Panel>
      ) : (
        <ListPanel>
          {sales.map(sale => (
            <RelatedSaleRow key={sale.id} sale={sale} grade={conditionGrade} />
          ))}
        </ListPanel>
      )}
      {/* An own sale outlives its scan or poster, so it is removable here too. */}
      {ownSales.length > 0 && <SectionTitle title="Sales you added" />}
      <OwnSaleList sales={ownSales} />
      {isSheetOpen && (
        <RelatedSalesSheet
          title="Related sales"
          description={`Newest first, compared with: ${describeSelectedPrinting(valuation)}.`}
          record={record}
          filter="all"
          renderSale={sale => (
            <RelatedSaleRow sale={sale} grade={conditionGrade} />
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -space.sm, marginBottom: space.md },
});
