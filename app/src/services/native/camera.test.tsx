import { mockCamera } from '../../../../test/native/visionCamera';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import '../../../../test/native/blobUtilModule';
import { camera } from './camera';

function capturePhoto({ isFlashOn }) {
  const ref = createRef();
  render(
    <camera.Preview
      ref={ref}
      isActive
      isFlashOn={isFlashOn}
      onStatusChange={jest.fn()}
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
    mockCamera.device.hasFlash = hasFlash;
    await capturePhoto({ isFlashOn });
    expect(mockCamera.capturePhotoToFile).toHaveBeenLastCalledWith(
      { flashMode },
      {},
    );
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

function emitEvents(eventNames) {
  const onStatusChange = jest.fn();
  render(<camera.Preview isActive onStatusChange={onStatusChange} />);
  eventNames.forEach(name => act(() => mockCamera.props[name]()));
  return onStatusChange;
}

test.each([
  [[], 'starting'],
  [['onStarted'], 'ready'],
  [['onStarted', 'onStopped'], 'starting'],
  [['onStarted', 'onInterruptionStarted'], 'interrupted'],
  [['onInterruptionStarted', 'onStarted', 'onInterruptionEnded'], 'ready'],
  [['onError'], 'failed'],
])('after the events %j the status is "%s"', (eventNames, expected) => {
  expect(emitEvents(eventNames)).toHaveBeenLastCalledWith(expected);
});

test.each([
  [[], 'interface'],
  [['onStarted'], 'device'],
])(
  'after the events %j the orientation source is "%s"',
  (eventNames, expected) => {
    emitEvents(eventNames);
    expect(mockCamera.props.orientationSource).toBe(expected);
  },
);
