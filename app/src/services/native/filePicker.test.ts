import { Platform } from 'react-native';
import {
  createTemporaryFile,
  listDeviceFiles,
} from '../../../../test/native/blobUtilModule';
import { documentPickerModule } from '../../../../test/native/documentPickerModule';
import { filePicker } from './filePicker';

const FILE = {
  uri: 'content://drive/1',
  name: 'Posters.csv',
  size: 12,
  type: 'text/csv',
};

beforeEach(() => {
  documentPickerModule.pick.mockResolvedValue([FILE]);
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/spreadsheet' },
  ]);
});

test('resolves with a local copy under the original name', async () => {
  expect(await filePicker.pickSpreadsheet()).toEqual({
    uri: 'file:///cache/spreadsheet',
    name: 'Posters.csv',
    byteCount: 12,
  });
});

test("asks for CSV files by the platform's own type", async () => {
  await filePicker.pickSpreadsheet();
  expect(documentPickerModule.pick.mock.lastCall[0].type).toContain(
    {
      ios: 'public.comma-separated-values-text',
      android: 'text/comma-separated-values',
    }[Platform.OS],
  );
});

test('converts a virtual file to a workbook', async () => {
  documentPickerModule.pick.mockResolvedValue([{ ...FILE, isVirtual: true }]);
  await filePicker.pickSpreadsheet();
  expect(
    documentPickerModule.keepLocalCopy.mock.lastCall[0].files,
  ).toMatchObject([
    { convertVirtualFileToType: expect.stringContaining('spreadsheetml') },
  ]);
});

test('resolves with null when the user cancels', async () => {
  documentPickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

test('rejects when the copy fails', async () => {
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space' },
  ]);
  await expect(filePicker.pickSpreadsheet()).rejects.toThrow('No space');
});

test('releaseFile deletes the copy', async () => {
  await filePicker.releaseFile(createTemporaryFile('Title'));
  expect(listDeviceFiles()).toEqual([]);
});
