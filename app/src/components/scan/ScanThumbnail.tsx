import type { ViewProps } from 'react-native';
import { useThumbnailUri } from '../../hooks/useImages';
import type { ScanProgress } from '../../services/scans/scanProgress';
import { PosterFrame } from '../PosterImage';

interface ScanThumbnailProps extends Pick<ViewProps, 'style'> {
  scan: ScanProgress;
  width: number;
}

export function ScanThumbnail({ scan, ...frameProps }: ScanThumbnailProps) {
  return (
    <PosterFrame
      uri={useThumbnailUri(scan.imageKey) ?? scan.photoUri}
      {...frameProps}
    />
  );
}
