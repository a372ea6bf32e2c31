import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../device';
import { camera } from './camera';
import { createId } from './createId';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { imageLoader } from './imageLoader';
import { network } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { photoResizer } from './photoResizer';
import { sharing } from './sharing';
import { revocationStore, tokenStore } from './tokenStore';
import { uploader } from './uploader';

export function createNativeServices({
  config,
  billing,
}: Pick<AppServices, 'config' | 'billing'>): AppServices {
  return {
    config,
    camera,
    photoPicker,
    filePicker,
    photoResizer,
    photoFiles,
    uploader,
    imageLoader,
    tokenStore,
    revocationStore,
    storage: createAsyncStorage('foldline'),
    network,
    datePicker,
    sharing,
    createId,
    billing,
  };
}
