import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../device';

/** Uses the system picker, which needs no permission on either platform. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // "compatible" converts HEIC to JPEG, which on Android decodes it at full
      // size. The resizer subsamples it instead.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (response.didCancel) return null;

    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      const reason = response.errorMessage ?? response.errorCode;
      throw new Error(`launchImageLibrary returned no photo: ${reason}`);
    }
    return uri;
  },
};
