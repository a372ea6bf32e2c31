import { Platform } from 'react-native';
import {
  blobUtilModule,
  createTemporaryFile,
  listDeviceFiles,
  readFileAtUri,
} from '../../../../test/native/blobUtilModule';
import { photoFiles } from './photoFiles';

test('a saved photo is readable at its URI', async () => {
  await photoFiles.saveFile(createTemporaryFile('pixels'), 'scan.jpg');
  expect(readFileAtUri(await photoFiles.getFileUri('scan.jpg'))).toBe('pixels');
});

test('a photo is saved in the documents directory', async () => {
  await photoFiles.saveFile(createTemporaryFile('pixels'), 'scan.jpg');
  expect(await photoFiles.getFileUri('scan.jpg')).toContain('/documents/');
});

test('saving under an existing name replaces the file', async () => {
  await photoFiles.saveFile(createTemporaryFile('first'), 'scan.jpg');
  await photoFiles.saveFile(createTemporaryFile('second'), 'scan.jpg');
  expect(readFileAtUri(await photoFiles.getFileUri('scan.jpg'))).toBe('second');
});

if (Platform.OS === 'ios') {
  test('photos are excluded from iCloud backups', async () => {
    await photoFiles.saveFile(createTemporaryFile('pixels'), 'scan.jpg');
    expect(blobUtilModule.excludeFromBackupKey).toHaveBeenCalledWith(
      expect.stringMatching(/pending-photos$/),
    );
  });
}

test('a missing photo has no URI', async () => {
  expect(await photoFiles.getFileUri('missing.jpg')).toBeNull();
});

test('deleting a photo leaves no copy', async () => {
  await photoFiles.saveFile(createTemporaryFile('pixels'), 'scan.jpg');
  await photoFiles.deleteFile('scan.jpg');
  expect(listDeviceFiles()).toEqual([]);
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
