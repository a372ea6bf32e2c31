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
import { Divider } from '../../components/Divider';
import { FeatureRow } from '../../components/FeatureRow';
import { LoadError } from '../../components/LoadError';
import { ListPanel, Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import type { EvidenceProps } from '../../components/value/EvidenceSheet';
import { SaleRow } from '../../components/value/SaleList';
import { useRelatedSales } from '../../hooks/useSales';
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

function AllSalesSheet({
  record,
  valuation,
  onClose,
}: EvidenceProps & { onClose: () => void }) {
  const sales = useRelatedSales(record, 'all');
  return (
    <Sheet
      title="Related sales"
      description={`Newest first, compared with: ${describeSelectedPrinting(valuation)}.`}
      onClose={onClose}
      list={{
        data: sales.data ?? [],
        onEndReached: sales.onEndReached,
        renderItem: ({ item }) => (
          <>
            <RelatedSaleRow sale={item} grade={valuation.conditionGrade} />
            <Divider />
          </>
        ),
      }}>
      {sales.isLoading && <Skeleton height={160} />}
      <LoadError resource={sales} />
    </Sheet>
  );
}

export function RelatedSales(props: EvidenceProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    comps,
    olderSales,
    excludedSales,
    compCount,
    exclusions,
    conditionGrade,
  } = props.valuation;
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
      {isSheetOpen && (
        <AllSalesSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -space.sm, marginBottom: space.md },
});
