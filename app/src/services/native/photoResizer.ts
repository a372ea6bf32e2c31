import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_IMAGE_EDGE } from '@foldline/contract';
import type { PhotoResizer } from '../device';
import { deletePath, toFilePath } from './fileSystem';

const JPEG_QUALITY = 88;
// The library applies the EXIF orientation itself, then adds this rotation.
const ROTATION_DEGREES = 0;
// Null selects the cache directory.
const OUTPUT_DIRECTORY = null;
// Without it the JPEG is encoded from pixels alone, so it has no GPS tags.
const KEEP_METADATA = false;

export const photoResizer: PhotoResizer = {
  async resizePhoto(uri) {
    const resizedPhoto = await ImageResizer.createResizedImage(
      uri,
      MAX_IMAGE_EDGE,
      MAX_IMAGE_EDGE,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    // The source is the camera's or picker's temporary copy, with its metadata.
    await deletePath(toFilePath(uri));
    return resizedPhoto.uri;
  },
};
