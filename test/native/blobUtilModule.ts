// Registers a stand-in for react-native-blob-util's native module, so that the
// library's own JavaScript runs on a temporary directory. Where iOS and Android
// differ, it has the stricter behavior. Import it before the code under test.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// The space makes a file URI differ from its path.
const deviceDirectory = fs.mkdtempSync(path.join(tmpdir(), 'foldline device-'));
const CacheDir = `${deviceDirectory}/cache`;
const DocumentDir = `${deviceDirectory}/documents`;

let handleRequest;

function startRequest(options, taskId, method, url, headers, form, callback) {
  function writeBody(body) {
    fs.mkdirSync(path.dirname(options.path), { recursive: true });
    fs.writeFileSync(options.path, body);
  }
  handleRequest({
    taskId,
    method,
    url,
    headers,
    form,
    writeBody,
    sendProgress: (written, total) =>
      DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
        taskId,
        written,
        total,
      }),
    sendError: message => callback(message),
    sendResponse(status, body, responseHeaders = {}) {
      const responseInfo = { status, headers: responseHeaders };
      if (!options.path) return callback(null, 'utf8', body, responseInfo);
      writeBody(body);
      callback(null, 'path', options.path, responseInfo);
    },
  });
}

function runWithCallback(callback, operation) {
  try {
    callback(null, operation());
  } catch (error) {
    callback(error.message);
  }
}

export const blobUtilModule = {
  getConstants: () => ({ CacheDir, DocumentDir }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  enableUploadProgressReport: jest.fn(),
  excludeFromBackupKey: jest.fn(),
  cancelRequest: jest.fn(),
  fetchBlob: startRequest,
  fetchBlobForm: jest.fn(startRequest),
  df: jest.fn(callback => callback(null, { free: 2 ** 30 })),
  ls: fs.promises.readdir,
  readFile: filePath => fs.promises.readFile(filePath, 'utf8'),
  stat: (filePath, callback) =>
    runWithCallback(callback, () => fs.statSync(filePath)),
  unlink: (filePath, callback) =>
    runWithCallback(callback, () => fs.rmSync(filePath, { recursive: true })),
  exists(filePath, callback) {
    const stats = fs.statSync(filePath, { throwIfNoEntry: false });
    callback(stats !== undefined, stats?.isDirectory() ?? false);
  },
  async mkdir(directory) {
    if (fs.existsSync(directory)) throw new Error(`${directory} exists`);
    fs.mkdirSync(directory, { recursive: true });
  },
  mv(sourcePath, targetPath, callback) {
    if (fs.existsSync(targetPath)) return callback(`${targetPath} exists`);
    runWithCallback(callback, () => fs.renameSync(sourcePath, targetPath));
  },
};

NativeModules.ReactNativeBlobUtil = blobUtilModule;

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(CacheDir, { recursive: true });
});

afterEach(() => fs.rmSync(deviceDirectory, { recursive: true }));

/** Passes every later HTTP request to `handler`, asynchronously. */
export function setRequestHandler(handler) {
  handleRequest = request => Promise.resolve(request).then(handler);
}

/** Starts `operation` and resolves with its HTTP request and pending result. */
export async function captureRequest(operation) {
  const nextRequest = new Promise(resolve => (handleRequest = resolve));
  const result = operation();
  return { request: await nextRequest, result };
}

/** Returns the URI of a new file in the cache directory. */
export function createTemporaryFile(content: string): string {
  const filePath = `${CacheDir}/temporary.jpg`;
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readFileAtUri(uri: string): string {
  return fs.readFileSync(new URL(uri), 'utf8');
}

export function listDeviceFiles(): string[] {
  return fs
    .readdirSync(deviceDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
