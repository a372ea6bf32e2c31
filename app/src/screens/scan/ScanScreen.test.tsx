import { useEffect, useImperativeHandle } from 'react';
import { press, renderScreen, screen } from '../../../../test/screens';

const PHOTO_URI = 'data:image/jpeg;base64,';

function renderScan({ status = 'ready', camera, isOnline } = {}) {
  function Preview({ ref, onStatusChange }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => PHOTO_URI }));
    useEffect(() => onStatusChange(status), [onStatusChange]);
    return null;
  }
  return renderScreen('Scan', {
    isOnline,
    services: {
      camera: { requestPermission: async () => true, Preview, ...camera },
      photoPicker: { pickPhoto: async () => PHOTO_URI },
    },
  });
}

test.each(['starting', 'interrupted'])(
  'the shutter is disabled while the camera is %s',
  async status => {
    await renderScan({ status });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  },
);

test.each([
  ['interrupted', 'The camera is busy.'],
  ['failed', 'The camera did not start'],
])('a camera that is %s shows "%s"', async (status, text) => {
  await renderScan({ status });

  expect(screen.getByText(text)).toBeVisible();
});

test('an exception in the camera library does not end the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  function Preview() {
    throw new Error('Accelerometer is not available');
  }

  await renderScan({ camera: { Preview } });
  consoleError.mockRestore();

  expect(screen.getByText('The camera did not start')).toBeVisible();
});

test('without camera access, a library photo is still identified', async () => {
  await renderScan({ camera: { requestPermission: async () => false } });
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await press('Choose from library');

  expect(
    await screen.findByRole('heading', { name: 'Harbor of Glass' }),
  ).toBeVisible();
});

test('a photo that waits offline uses one of the scans left', async () => {
  await renderScan({ isOnline: false });

  await press('Take photo');
  await press('Scan');

  expect(screen.getByText('4 of 5 free scans left')).toBeVisible();
});
