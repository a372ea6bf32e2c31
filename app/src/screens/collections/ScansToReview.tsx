import { formatCount } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { ListPanel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { ThumbnailRow } from '../../components/ThumbnailRow';
import { useImageUri } from '../../hooks/useImages';
import { useScansToReview } from '../../hooks/useScans';
import type {
  ScanProgress,
  ScanStage,
} from '../../services/scans/scanProgress';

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
  const serverUri = useImageUri(scan.imageKey, 'thumbnail');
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
      <SectionTitle title="Scans to review" />
      <ListPanel>
        {scans.map(scan => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
      </ListPanel>
    </>
  );
}
