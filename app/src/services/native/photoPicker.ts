import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../device';

/** Uses the system picker, which needs no permission on either platform. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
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
