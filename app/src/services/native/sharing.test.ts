import Share from 'react-native-share';
import {
  blobUtilModule,
  captureRequest,
  listDeviceFiles,
} from '../../../../test/native/blobUtilModule';
import { imageLoader } from './imageLoader';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => {}) }));

async function shareExport({
  fileName = 'posters.csv',
  status = 200,
  body = 'title',
  headers = {},
} = {}) {
  const { request, result } = await captureRequest(() =>
    sharing.shareDownload({
      url: 'https://api.example.com/exports/posters.csv',
      headers: {},
      fileName,
      mimeType: 'text/csv',
    }),
  );
  request.sendResponse(status, body, headers);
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

test('a failure of the share sheet has its own error', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));
  await expect(shareExport()).rejects.toMatchObject({ code: 'share_failed' });
});

test.each([{ free: 0 }, { internal_free: '0' }])(
  'a truncated download with the free space %j reports full storage',
  async space => {
    blobUtilModule.df.mockImplementationOnce(callback => callback(null, space));
    await expect(
      shareExport({ headers: { 'Content-Length': '900' } }),
    ).rejects.toMatchObject({ code: 'storage_full' });
  },
);
