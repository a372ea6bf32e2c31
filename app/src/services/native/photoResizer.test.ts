import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  createTemporaryFile,
  listDeviceFiles,
} from '../../../../test/native/blobUtilModule';
import { photoResizer } from './photoResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
}));

async function captureResizeArguments() {
  await photoResizer.resizePhoto(createTemporaryFile('pixels'));
  const [, width, height, format, , , , keepMetadata, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  return { width, height, format, keepMetadata, ...options };
}

test('requests a JPEG within 2048 px and never enlarges', async () => {
  expect(await captureResizeArguments()).toMatchObject({
    width: 2048,
    height: 2048,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('requests no metadata, which would include the location', async () => {
  expect(await captureResizeArguments()).toMatchObject({ keepMetadata: false });
});

test('deletes the source file', async () => {
  await photoResizer.resizePhoto(createTemporaryFile('pixels'));
  expect(listDeviceFiles()).toEqual([]);
});
