import {
  EXCLUSION_LABELS,
  type ExclusionReason,
  type Grade,
} from '@foldline/contract';
import { useRelatedSales, type ValuedRecord } from '../../hooks/useSales';
import { Divider } from '../Divider';
import { LoadError } from '../LoadError';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { SaleRow } from './SaleList';

interface LeftOutSalesSheetProps {
  record: ValuedRecord;
  reason: ExclusionReason;
  grade: Grade;
  onClose: () => void;
}

export function LeftOutSalesSheet({
  record,
  reason,
  grade,
  onClose,
}: LeftOutSalesSheetProps) {
  const sales = useRelatedSales(record, reason);
  return (
    <Sheet
      title="Sales left out"
      description={EXCLUSION_LABELS[reason]}
      onClose={onClose}
      list={{
        data: sales.data ?? [],
        onEndReached: sales.onEndReached,
        renderItem: ({ item }) => (
          <>
            <SaleRow sale={item} grade={grade} />
            <Divider />
          </>
        ),
      }}>
      {sales.isLoading && <Skeleton height={160} />}
      <LoadError resource={sales} />
    </Sheet>
  );
}
