// Runs the app on its real adapters. Only the libraries' native sides stand in.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { act, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  createTemporaryFile,
  listDeviceFiles,
  readFileAtUri,
  setRequestHandler,
} from '../../../../test/native/blobUtilModule';
import '../../../../test/native/datePickerModules';
import '../../../../test/native/documentPickerModule';
import '../../../../test/native/keychain';
import { mockCamera } from '../../../../test/native/visionCamera';
import {
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';
import { createNativeServices } from '.';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));

/** Returns the list that receives the content of each uploaded file. */
function serveFileTransfers(imageKey) {
  const uploads = [];
  setRequestHandler(({ method, form, sendResponse }) => {
    if (method === 'GET') return sendResponse(200, 'image');
    uploads.push(readFileSync(form[0].data.split('file://')[1], 'utf8'));
    sendResponse(201, JSON.stringify({ imageKey }));
  });
  return uploads;
}

test('a photo is taken, resized, uploaded and saved to a new collection', async () => {
  const { config: _config, ...services } = createNativeServices({
    billing: null,
  });
  const uploads = serveFileTransfers(services.createId());
  mockCamera.capturePhotoToFile.mockResolvedValue({
    filePath: fileURLToPath(createTemporaryFile('pixels')),
  });
  ImageResizer.createResizedImage.mockImplementation(async sourceUri => {
    const uri = `${sourceUri}.resized`;
    writeFileSync(fileURLToPath(uri), `resized ${readFileAtUri(sourceUri)}`);
    return { uri };
  });
  await renderScreen('Scan', { services });
  act(() => mockCamera.props.onStarted());

  await press('Take photo');
  await press('Save to a collection');
  await fillField('Collection name', 'Vintage Movie');
  await press('Save to new collection');

  expect(
    await screen.findByRole('heading', { name: 'Vintage Movie' }),
  ).toBeVisible();
  expect(uploads).toEqual(['resized pixels']);
  await waitFor(() =>
    expect(
      listDeviceFiles().filter(name => !/-(full|thumbnail)\.jpg$/.test(name)),
    ).toEqual([]),
  );
});
