import sharp, { type Sharp } from 'sharp';

export function createSolidImage(width = 40, height = 60): Sharp {
  return sharp({
    create: { width, height, channels: 3, background: '#3b6ea5' },
  });
}

export function createJpeg(width?: number, height?: number): Promise<Buffer> {
  return createSolidImage(width, height).jpeg().toBuffer();
}

export function createImageForm(
  bytes: Uint8Array,
  fieldName = 'image',
): FormData {
  const form = new FormData();
  form.append(
    fieldName,
    new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}
