import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker } from '../device';

function getPhotoUris(response: ImagePickerResponse): string[] {
  if (response.didCancel) return [];

  const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
  if (uris.length === 0) {
    const reason = response.errorMessage ?? response.errorCode;
    throw new Error(`The image picker returned no photo: ${reason}`);
  }
  return uris;
}

async function pickPhotos(maxCount: number): Promise<string[]> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // "compatible" converts HEIC to JPEG, which on Android decodes it at full
    // size. The resizer subsamples it instead.
    assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
  });
  return getPhotoUris(response);
}

/** Uses the system picker, which needs no permission on either platform. */
export const photoPicker: PhotoPicker = {
  pickPhotos,
  pickPhoto: async () => (await pickPhotos(1))[0] ?? null,

  // The system's camera has the zoom and close focus that small print needs.
  async takePhoto() {
    return getPhotoUris(await launchCamera({ mediaType: 'photo' }))[0] ?? null;
  },
};
