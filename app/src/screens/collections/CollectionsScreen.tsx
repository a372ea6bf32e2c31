import { useState } from 'react';
import { View } from 'react-native';
import { CollectionDialog } from '../../components/collection/CollectionDialog';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RejectedEdits } from '../../components/RejectedEdits';
import { RowSkeletons } from '../../components/RowSkeletons';
import {
  SCAN_BUTTON_CLEARANCE,
  ScanButton,
} from '../../components/scan/ScanButton';
import { useRecords } from '../../hooks/useRecords';
import { CollectionList } from './CollectionList';
import { CollectionsHeader } from './CollectionsHeader';
import { ScansToReview } from './ScansToReview';

export function CollectionsScreen() {
  const records = useRecords();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <HeroScreen
        header={
          <CollectionsHeader
            totals={records.data?.totals}
            isLoading={records.isLoading}
          />
        }
        refreshControl={<PullToRefresh resource={records} />}>
        {records.data && <OfflineBanner />}
        <RejectedEdits />
        <ScansToReview />
        {records.isLoading && <RowSkeletons count={3} />}
        <LoadError resource={records} />
        {records.data && (
          <CollectionList
            records={records.data}
            onCreate={() => setIsCreating(true)}
          />
        )}
        <View style={{ height: SCAN_BUTTON_CLEARANCE }} />
      </HeroScreen>
      {/* The empty state has its own Scan button. */}
      {records.data?.collections.length !== 0 && <ScanButton />}
      {isCreating && <CollectionDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
