import { App } from '../../app/App';
import { version } from '../../app/package.json';
import type { AppServices } from '../../app/src/services/device';
import { billing } from './device/billing';
import { camera } from './device/camera';
import { datePicker } from './device/datePicker';
import { filePicker } from './device/filePicker';
import { imageLoader, photoFiles } from './device/files';
import { network } from './device/network';
import { photoPicker, photoResizer } from './device/photos';
import { revocationStore, storage, tokenStore } from './device/storage';
import { sharing, uploader } from './device/transfers';

const services: AppServices = {
  config: {
    apiUrl: `${location.origin}/api`,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    version,
  },
  camera,
  photoPicker,
  filePicker,
  photoResizer,
  photoFiles,
  uploader,
  imageLoader,
  tokenStore,
  revocationStore,
  storage,
  network,
  datePicker,
  sharing,
  createId: () => crypto.randomUUID(),
  billing,
};

export function PreviewApp() {
  return <App services={services} />;
}
