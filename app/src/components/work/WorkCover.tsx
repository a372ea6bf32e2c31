import type { ValuedWork } from '@foldline/contract';
import type { ViewProps } from 'react-native';
import { useCatalogThumbnailUri } from '../../hooks/useImages';
import { PosterFrame } from '../PosterImage';

interface WorkCoverProps extends Pick<ViewProps, 'style'> {
  work: ValuedWork;
  width: number;
}

/** The work's reference image, or else its typographic cover. */
export function WorkCover({ work, ...frameProps }: WorkCoverProps) {
  const uri = useCatalogThumbnailUri(work.hasThumbnail ? work.id : null);
  return <PosterFrame uri={uri} cover={work} {...frameProps} />;
}
