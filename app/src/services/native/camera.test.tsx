import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import '../../../../test/native/blobUtilModule';
import { camera } from './camera';

const mockDevice = { hasFlash: true };
const mockCapturePhotoToFile = jest.fn(async () => ({
  filePath: '/cache/photo.jpg',
}));

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  Camera({ ref }) {
    ref.current = { controller: { device: mockDevice } };
    return null;
  },
}));

function capturePhoto({ isFlashOn }) {
  const ref = createRef();
  render(
    <camera.Preview
      ref={ref}
      isActive
      isFlashOn={isFlashOn}
      onError={jest.fn()}
    />,
  );
  return ref.current.capturePhoto();
}

test('resolves with the file URI of the captured photo', async () => {
  expect(await capturePhoto({ isFlashOn: false })).toBe(
    'file:///cache/photo.jpg',
  );
});

test.each([
  { isFlashOn: true, hasFlash: true, flashMode: 'on' },
  { isFlashOn: true, hasFlash: false, flashMode: 'off' },
  { isFlashOn: false, hasFlash: true, flashMode: 'off' },
])(
  'flashMode is $flashMode for isFlashOn=$isFlashOn and hasFlash=$hasFlash',
  async ({ isFlashOn, hasFlash, flashMode }) => {
    mockDevice.hasFlash = hasFlash;
    await capturePhoto({ isFlashOn });
    expect(mockCapturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {});
  },
);

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('hasPermission for the status "%s" is %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await camera.hasPermission()).toBe(expected);
});
