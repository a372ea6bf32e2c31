import type { Sale, SalePageQuery } from '@foldline/contract';
import type { ReactNode } from 'react';
import { useRelatedSales, type ValuedRecord } from '../../hooks/useSales';
import { Divider } from '../Divider';
import { LoadError } from '../LoadError';
import { LoadMoreButton } from '../LoadMoreButton';
import { Sheet, type SheetProps } from '../Sheet';
import { Skeleton } from '../Skeleton';

interface RelatedSalesSheetProps extends Pick<
  SheetProps<Sale>,
  'title' | 'description' | 'onClose'
> {
  record: ValuedRecord;
  filter: SalePageQuery['filter'];
  renderSale: (sale: Sale) => ReactNode;
}

export function RelatedSalesSheet({
  record,
  filter,
  renderSale,
  ...sheetProps
}: RelatedSalesSheetProps) {
  const sales = useRelatedSales(record, filter);
  return (
    <Sheet
      {...sheetProps}
      list={{
        data: sales.data ?? [],
        onEndReached: sales.onEndReached,
        renderItem: ({ item }) => (
          <>
            {renderSale(item)}
            <Divider />
          </>
        ),
        ListFooterComponent: <LoadMoreButton resource={sales} />,
      }}>
      {sales.isLoading && <Skeleton height={160} />}
      <LoadError resource={sales} />
    </Sheet>
  );
}
