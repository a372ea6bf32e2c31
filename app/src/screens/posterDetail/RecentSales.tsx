import type { Valuation } from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { InlineLoadError } from '../../components/InlineLoadError';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { EvidenceSheet } from '../../components/value/EvidenceSheet';
import { SaleList } from '../../components/value/SaleList';
import type { Resource } from '../../hooks/useResource';

const SHOWN_SALE_COUNT = 3;

export function RecentSales({
  posterId,
  resource,
}: {
  posterId: string;
  resource: Resource<Valuation>;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valuation = resource.data;
  if (resource.error)
    return <InlineLoadError subject="recent sales" resource={resource} />;
  if (!valuation) return <Skeleton height={160} />;

  const sales = [...valuation.comps, ...valuation.olderSales].slice(
    0,
    SHOWN_SALE_COUNT,
  );
  if (sales.length === 0) return null;
  return (
    <View>
      <SectionTitle
        title="Recent sales"
        action={<Pill label="View all" onPress={() => setIsSheetOpen(true)} />}
      />
      <SaleList sales={sales} grade={valuation.conditionGrade} />
      {isSheetOpen && (
        <EvidenceSheet
          record={{ posterId }}
          valuation={valuation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
