export { decodeImage } from './decodeImage';
export { ImageError, type ImageErrorReason } from './ImageError';
export { encodeJpeg, limitLongEdge, openPixels, readPixels } from './pixels';
export { readImageFile } from './readImageFile';
export {
  catchImageError,
  unwrapOutcome,
  type ImageOutcome,
} from './imageOutcome';
