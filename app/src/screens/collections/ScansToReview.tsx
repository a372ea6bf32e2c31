import { formatCount } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ListPanel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { ThumbnailRow } from '../../components/ThumbnailRow';
import { useThumbnailUri } from '../../hooks/useImages';
import { useScansToReview } from '../../hooks/useScans';
import type {
  ScanProgress,
  ScanStage,
} from '../../services/scans/scanProgress';

/** A longer list would push the collections off the screen. */
const COLLAPSED_ROW_COUNT = 3;

const STAGE_LABELS: Record<ScanStage, string> = {
  offline: 'Waiting for a connection',
  uploading: 'Uploading…',
  identifying: 'Identifying…',
  identified: 'Ready to review',
  limit: 'Waiting: no free scans left',
  failed: 'Needs another try',
};

function ScanRow({ scan }: { scan: ScanProgress }) {
  const navigation = useNavigation();
  const serverUri = useThumbnailUri(scan.imageKey);
  const isIdentified = scan.stage === 'identified';
  return (
    <ThumbnailRow
      uri={serverUri ?? scan.photoUri}
      title={scan.title ?? (isIdentified ? 'No match found' : 'New photo')}
      subtitle={STAGE_LABELS[scan.stage]}
      onPress={() =>
        navigation.navigate(isIdentified ? 'Result' : 'Processing', {
          scanId: scan.id,
        })
      }
    />
  );
}

export function ScansToReview() {
  const scans = useScansToReview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && scans.length === 0) setIsSheetOpen(false);
  if (scans.length === 0) return null;
  const offlineCount = scans.filter(scan => scan.stage === 'offline').length;
  return (
    <>
      {offlineCount > 0 && (
        <Banner
          icon="cloud-arrow-up"
          title="Will identify when online"
          message={`${formatCount(offlineCount, 'photo is', 'photos are')} safe on this phone.`}
        />
      )}
      <SectionTitle
        title="Scans to review"
        action={
          scans.length > COLLAPSED_ROW_COUNT && (
            <Pill
              label={`Show all ${scans.length}`}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <ListPanel>
        {scans.slice(0, COLLAPSED_ROW_COUNT).map(scan => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
      </ListPanel>
      {isSheetOpen && (
        <Sheet
          title="Scans to review"
          list={{
            data: scans,
            renderItem: ({ item }) => <ScanRow scan={item} />,
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
