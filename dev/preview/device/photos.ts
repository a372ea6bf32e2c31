import type {
  PhotoPicker,
  PhotoResizer,
} from '../../../app/src/services/device';
import { encodeJpeg, fetchBlob } from './blobs';
import { chooseFiles } from './filePicker';

async function choosePhotos(attributes: {
  capture?: string;
  multiple?: boolean;
}) {
  const files = await chooseFiles({ accept: 'image/*', ...attributes });
  return files.map(file => URL.createObjectURL(file));
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => (await choosePhotos({}))[0] ?? null,
  takePhoto: async () =>
    (await choosePhotos({ capture: 'environment' }))[0] ?? null,
  pickPhotos: () => choosePhotos({ multiple: true }),
};

export const photoResizer: PhotoResizer = {
  resizePhoto: async uri => encodeJpeg(await fetchBlob(uri)),
};
