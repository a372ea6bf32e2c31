import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker } from '../device';

function getPhotoUri(response: ImagePickerResponse): string | null {
  if (response.didCancel) return null;

  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    const reason = response.errorMessage ?? response.errorCode;
    throw new Error(`The image picker returned no photo: ${reason}`);
  }
  return uri;
}

/** Uses the system picker, which needs no permission on either platform. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // "compatible" converts HEIC to JPEG, which on Android decodes it at full
      // size. The resizer subsamples it instead.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    return getPhotoUri(response);
  },

  // The system's camera has the zoom and close focus that small print needs.
  async takePhoto() {
    return getPhotoUri(await launchCamera({ mediaType: 'photo' }));
  },
};
