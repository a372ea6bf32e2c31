import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('resolves with the URI of the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  expect(await photoPicker.pickPhoto()).toBe('file:///a.jpg');
});

test('resolves with the URI of a photo from the system camera', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///b.jpg' }] });
  expect(await photoPicker.takePhoto()).toBe('file:///b.jpg');
});

test('only iOS converts a HEIC photo in the picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await photoPicker.pickPhoto();
  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe(
    { ios: 'compatible', android: 'current' }[Platform.OS],
  );
});

test('resolves with null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('rejects when the library resolves with an error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(photoPicker.pickPhoto()).rejects.toThrow(
    'Unsupported file type',
  );
});

test('pickPhotos resolves with every chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
  });
  expect(await photoPicker.pickPhotos(50)).toEqual([
    'file:///a.jpg',
    'file:///b.jpg',
  ]);
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(50);
});
