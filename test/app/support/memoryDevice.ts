import { randomUUID } from 'node:crypto';
import type { AppServices } from '../../../app/src/services/device';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import {
  MemoryImageLoader,
  MemoryPhotoFiles,
  MemorySharing,
  TestUploader,
} from './memoryFiles';
import { MemoryNetwork, MemoryStorage, MemoryTokenStore } from './memoryStores';

function createMemoryBilling() {
  const values = new Map<string, string>();
  return createLocalBilling(
    {
      getItem: key => values.get(key) ?? null,
      setItem: (key, value) => void values.set(key, value),
    },
    randomUUID,
  );
}

/** Device services that keep everything in memory and call the API at `apiUrl`. */
export function createMemoryDevice(apiUrl: string) {
  return {
    config: {
      apiUrl,
      termsUrl: 'https://foldline.example/terms',
      privacyUrl: 'https://foldline.example/privacy',
      version: '1.0.0',
    },
    camera: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      openSettings: async () => {},
      Preview: () => null,
    },
    photoPicker: {
      pickPhoto: async () => null,
      takePhoto: async () => null,
      pickPhotos: async () => [],
    },
    filePicker: {
      pickSpreadsheet: async () => null,
      releaseFile: async () => {},
    },
    photoResizer: { resizePhoto: async (uri: string) => uri },
    photoFiles: new MemoryPhotoFiles(),
    uploader: new TestUploader(),
    imageLoader: new MemoryImageLoader(),
    tokenStore: new MemoryTokenStore(),
    revocationStore: new MemoryTokenStore(),
    storage: new MemoryStorage(),
    network: new MemoryNetwork(),
    datePicker: { Picker: () => null },
    sharing: new MemorySharing(),
    createId: randomUUID,
    billing: createMemoryBilling(),
  } satisfies AppServices;
}
