import type {
  PhotoPicker,
  PhotoResizer,
} from '../../../app/src/services/device';
import { encodeJpeg, fetchBlob } from './blobs';

function choosePhoto(attributes: { capture?: string }): Promise<string | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
      ...attributes,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? URL.createObjectURL(file) : null);
    };
    document.body.append(input);
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  pickPhoto: () => choosePhoto({}),
  takePhoto: () => choosePhoto({ capture: 'environment' }),
};

export const photoResizer: PhotoResizer = {
  resizePhoto: async uri => encodeJpeg(await fetchBlob(uri)),
};
