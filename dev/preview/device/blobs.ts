import { MAX_IMAGE_EDGE } from '@foldline/contract';

export async function fetchBlob(
  url: string,
  headers?: Record<string, string>,
): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}

/** Returns the object URL of an upright, bounded JPEG without metadata. */
export async function encodeJpeg(source: ImageBitmapSource): Promise<string> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(
    1,
    MAX_IMAGE_EDGE / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 }),
  );
}
