import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@foldline/contract';

const MESSAGES = {
  unreadable_file: 'This file does not exist or cannot be read.',
  not_an_image: 'This file is not a JPEG, PNG, WebP or HEIC photo.',
  truncated: 'This photo is cut short or damaged.',
  too_many_bytes: `This photo is larger than ${MAX_IMAGE_BYTES / 1024 ** 2} MB.`,
  too_many_pixels: `This photo has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
};

export type ImageErrorReason = keyof typeof MESSAGES;

/** A file that cannot be decoded. The message is written for the app's user. */
export class ImageError extends Error {
  override readonly name = 'ImageError';

  constructor(
    readonly reason: ImageErrorReason,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}
