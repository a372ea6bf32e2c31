import { useEffect, useImperativeHandle } from 'react';
import { press, renderScreen, screen } from '../../../../test/screens';

const PHOTO_URI = 'data:image/jpeg;base64,';

function renderScan({ status = 'ready', camera, pickedUris, ...options } = {}) {
  function Preview({ ref, onStatusChange }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => PHOTO_URI }));
    useEffect(() => onStatusChange(status), [onStatusChange]);
    return null;
  }
  return renderScreen('Scan', {
    ...options,
    services: {
      camera: { requestPermission: async () => true, Preview, ...camera },
      photoPicker: {
        pickPhoto: async () => PHOTO_URI,
        pickPhotos: async () => pickedUris,
      },
      photoResizer: {
        resizePhoto: async uri =>
          uri === PHOTO_URI ? uri : Promise.reject(new Error('Not an image')),
      },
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

describe('scanning many', () => {
  const params = { isBatch: true };

  test('keeps the camera open until the review', async () => {
    await renderScan();
    await press('Many', 'radio');

    await press('Take photo');
    await press('Take photo');
    await press('Review 2 scans');

    expect(await screen.findByText('2 ready')).toBeVisible();
  });

  test('stops at the last free scan and says why', async () => {
    await renderScan({
      params,
      account: { scansThisMonth: 4 },
      isOnline: false,
    });

    await press('Take photo');

    expect(screen.getByText('That was your last free scan')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('uploads no library photo past the free limit', async () => {
    const { api } = await renderScan({
      params,
      account: { scansThisMonth: 3 },
      pickedUris: Array(5).fill(PHOTO_URI),
    });

    await press('Choose from library');
    await screen.findByText('2 ready');

    expect(screen.getByText('3 photos were not scanned')).toBeVisible();
    expect(api.listRequests('POST /images')).toHaveLength(2);
  });

  test('continues after an unreadable photo', async () => {
    await renderScan({
      params,
      pickedUris: ['file:///damaged.jpg', PHOTO_URI],
    });

    await press('Choose from library');

    expect(screen.getByText('1 photo could not be opened.')).toBeVisible();
    expect(await screen.findByText('1 ready')).toBeVisible();
  });
});
