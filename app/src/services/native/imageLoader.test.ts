import {
  captureRequest,
  listDeviceFiles,
  readFileAtUri,
} from '../../../../test/native/blobUtilModule';
import { imageLoader } from './imageLoader';

function startDownload(userId = 'alice') {
  return captureRequest(() =>
    imageLoader.downloadImage({
      url: 'https://api.example.com/images/key',
      headers: { Authorization: 'Bearer token' },
      userId,
      fileName: 'poster.jpg',
    }),
  );
}

async function completeDownload(userId) {
  const { request, result } = await startDownload(userId);
  request.sendResponse(200, 'pixels', { 'Content-Length': '6' });
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('sends the Authorization header', async () => {
  const { request } = await startDownload();
  expect(request.headers).toEqual({ Authorization: 'Bearer token' });
});

test('a downloaded image is readable at its URI', async () => {
  await completeDownload('alice');
  expect(readFileAtUri(imageLoader.getImageUri('alice', 'poster.jpg'))).toBe(
    'pixels',
  );
});

test('lists an image only for the user who downloaded it', async () => {
  await completeDownload('alice');
  expect(await imageLoader.listImages('alice')).toEqual(['poster.jpg']);
  expect(await imageLoader.listImages('bob')).toEqual([]);
});

test('deletes one image', async () => {
  await completeDownload('alice');
  await imageLoader.deleteImage('alice', 'poster.jpg');
  expect(listDeviceFiles()).toEqual([]);
});

test("deleting one user's images keeps another user's", async () => {
  await completeDownload('alice');
  await completeDownload('bob');
  await imageLoader.deleteAllImages('alice');
  expect(await imageLoader.listImages('alice')).toEqual([]);
  expect(await imageLoader.listImages('bob')).toEqual(['poster.jpg']);
});

describe('rejects and leaves no file', () => {
  async function expectFailure(result, expectedMessage) {
    await expect(result).rejects.toThrow(expectedMessage);
    expect(listDeviceFiles()).toEqual([]);
  }

  test('on an error status', async () => {
    const { request, result } = await startDownload();
    request.sendResponse(404, '{}');
    await expectFailure(result, '404');
  });

  test('on a dropped connection', async () => {
    const { request, result } = await startDownload();
    request.writeBody('pix');
    request.sendError('Download interrupted.');
    await expectFailure(result, 'interrupted');
  });

  test('on a timeout', async () => {
    const { request, result } = await startDownload();
    request.writeBody('pix');
    jest.advanceTimersByTime(60_000);
    await expectFailure(result, 'timed out');
  });

  test('on a file shorter than Content-Length', async () => {
    const { request, result } = await startDownload();
    request.sendResponse(200, 'pix', { 'content-length': '6' });
    await expectFailure(result, '3 of 6 bytes');
  });

  test('when all images are deleted during the download', async () => {
    const { request, result } = await startDownload('alice');
    await imageLoader.deleteAllImages('alice');
    request.sendResponse(200, 'pixels');
    await expectFailure(result, 'ENOENT');
  });
});
