import {
  blobUtilModule,
  captureRequest,
} from '../../../../test/native/blobUtilModule';
import { uploader } from './uploader';

function uploadFile(overrides = {}) {
  return uploader.uploadFile({
    url: 'https://api.example.com/images',
    headers: { Authorization: 'Bearer token' },
    fieldName: 'image',
    fileUri: 'file:///my%20documents/scan.jpg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

test('posts the file by path as an authorized multipart request', async () => {
  const { request } = await captureRequest(uploadFile);
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.example.com/images',
    headers: { Authorization: 'Bearer token' },
    form: [
      {
        name: 'image',
        type: 'image/jpeg',
        data: 'ReactNativeBlobUtil-file:///my documents/scan.jpg',
      },
    ],
  });
});

test.each([201, 401, 413])(
  'resolves with status %i and its body',
  async status => {
    const { request, result } = await captureRequest(uploadFile);
    request.sendResponse(status, '{}');
    expect(await result).toEqual({ status, body: '{}' });
  },
);

test('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  const { request } = await captureRequest(() => uploadFile({ onProgress }));
  request.sendProgress(250, 1000);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('rejects on a network failure', async () => {
  const { request, result } = await captureRequest(uploadFile);
  request.sendError('Connection reset');
  await expect(result).rejects.toThrow('Connection reset');
});

test('an abort cancels the native request', async () => {
  const controller = new AbortController();
  const { result } = await captureRequest(() =>
    uploadFile({ signal: controller.signal }),
  );
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
  expect(blobUtilModule.cancelRequest).toHaveBeenCalledTimes(1);
});

test('sends nothing when the signal is already aborted', async () => {
  await expect(uploadFile({ signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(blobUtilModule.fetchBlobForm).not.toHaveBeenCalled();
});
