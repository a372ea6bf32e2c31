import Share from 'react-native-share';
import {
  captureRequest,
  listDeviceFiles,
} from '../../../../test/native/blobUtilModule';
import { imageLoader } from './imageLoader';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function shareExport({
  fileName = 'posters.csv',
  status = 200,
  body = 'title',
} = {}) {
  const { request, result } = await captureRequest(() =>
    sharing.shareDownload({
      url: 'https://api.example.com/exports/posters.csv',
      headers: {},
      fileName,
      mimeType: 'text/csv',
    }),
  );
  request.sendResponse(status, body);
  return result;
}

test('shares the download under its file name from the cache directory', async () => {
  await shareExport({ fileName: 'Affiches été #1.csv' });
  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringMatching(
      /^file:.*\/cache\/.*\/Affiches%20%C3%A9t%C3%A9%20%231\.csv$/,
    ),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('resolves with an error response instead of sharing it', async () => {
  const response = { status: 401, body: '{"message":"You’re signed out"}' };
  expect(await shareExport(response)).toEqual(response);
  expect(Share.open).not.toHaveBeenCalled();
});

test('keeps only the most recent export', async () => {
  await shareExport({ fileName: 'first.csv' });
  await shareExport({ fileName: 'second.csv' });
  expect(listDeviceFiles()).toEqual(['second.csv']);
});

test("the export is deleted with the user's images", async () => {
  await shareExport();
  await imageLoader.deleteAllImages('alice');
  expect(listDeviceFiles()).toEqual([]);
});
