import type {
  HttpResponse,
  ImageLoader,
  ImageRequest,
  PhotoFiles,
  ShareRequest,
  Sharing,
  Uploader,
  UploadRequest,
} from '../../../app/src/services/device';

// A file is represented by its data URI.

export function toDataUri(jpeg: Buffer): string {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

export class MemoryPhotoFiles implements PhotoFiles {
  readonly files = new Map<string, string>();

  async saveFile(sourceUri: string, fileName: string) {
    this.files.set(fileName, sourceUri);
  }

  async getFileUri(fileName: string) {
    return this.files.get(fileName) ?? null;
  }

  async deleteFile(fileName: string) {
    this.files.delete(fileName);
  }
}

/** Uploads over HTTP, unless `failure` makes it time out or answer a status. */
export class TestUploader implements Uploader {
  failure: 'timeout' | 401 | 413 | null = null;
  readonly attemptedUris: string[] = [];

  async uploadFile(request: UploadRequest): Promise<HttpResponse> {
    const { url, headers, fieldName, fileUri, signal, onProgress } = request;
    this.attemptedUris.push(fileUri);
    onProgress(0.5);
    if (this.failure === 'timeout') {
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    }
    if (this.failure) return { status: this.failure, body: '' };

    const body = new FormData();
    body.append(fieldName, await (await fetch(fileUri)).blob(), 'photo.jpg');
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
    });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }
}

export class MemoryImageLoader implements ImageLoader {
  readonly imagesByUser = new Map<string, Map<string, string>>();

  async listImages(userId: string) {
    return [...(this.imagesByUser.get(userId)?.keys() ?? [])];
  }

  getImageUri(userId: string, fileName: string) {
    return this.imagesByUser.get(userId).get(fileName);
  }

  async downloadImage({ url, headers, userId, fileName }: ImageRequest) {
    const response = await fetch(url, { headers });
    const uri = toDataUri(Buffer.from(await response.arrayBuffer()));
    if (!response.ok)
      throw new Error(`Image download got status ${response.status}`);
    const images = this.imagesByUser.get(userId) ?? new Map<string, string>();
    this.imagesByUser.set(userId, images.set(fileName, uri));
    return uri;
  }

  async deleteImage(userId: string, fileName: string) {
    this.imagesByUser.get(userId)?.delete(fileName);
  }

  async deleteAllImages(userId: string) {
    this.imagesByUser.delete(userId);
  }
}

export class MemorySharing implements Sharing {
  readonly sharedFiles: {
    fileName: string;
    mimeType: string;
    content: string;
  }[] = [];

  async shareDownload({ url, headers, fileName, mimeType }: ShareRequest) {
    const response = await fetch(url, { headers });
    const content = await response.text();
    if (!response.ok) return { status: response.status, body: content };
    this.sharedFiles.push({ fileName, mimeType, content });
    return { status: response.status, body: '' };
  }
}
