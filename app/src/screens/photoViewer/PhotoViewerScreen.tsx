import type { ScreenProps } from '../../navigation/types';
import { PhotoView } from './PhotoView';

/** The one photo of a scan. */
export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { title, ...photo } = route.params;
  return <PhotoView title={title} photo={photo} />;
}
