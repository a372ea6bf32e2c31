import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE,
  MAX_IMAGE_PIXELS,
} from '@foldline/contract';
import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from '../types';
import { flattenImage } from './flattenImage';
import { ImageError } from './ImageError';
import { limitLongEdge } from './pixels';

/**
 * Matched against the first 12 bytes, so that an upload never reaches the other
 * loaders of libvips (SVG, TIFF).
 */
const SHARP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s;

/**
 * Decodes a JPEG, PNG, WebP or HEIC file to upright, opaque sRGB, with a long
 * edge of at most `maxEdge` pixels. Rejects only with an ImageError.
 */
export async function decodeImage(
  bytes: Uint8Array,
  maxEdge = MAX_IMAGE_EDGE,
): Promise<RgbImage> {
  if (bytes.length > MAX_IMAGE_BYTES) throw new ImageError('too_many_bytes');
  try {
    const source = await openImage(bytes);
    return await flattenImage(
      limitLongEdge(source, maxEdge).toColourspace('srgb'),
    );
  } catch (error) {
    if (error instanceof ImageError) throw error;
    throw new ImageError('truncated', { cause: error });
  }
}

function openImage(bytes: Uint8Array): Promise<Sharp> {
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  if (SHARP_SIGNATURE.test(signature)) return openWithSharp(bytes);
  if (HEIC_SIGNATURE.test(signature)) return openHeic(bytes);
  throw new ImageError('not_an_image');
}

async function openWithSharp(bytes: Uint8Array): Promise<Sharp> {
  const source = sharp(bytes, {
    autoOrient: true,
    // The default also rejects the harmless warnings of some phones' JPEGs.
    failOn: 'error',
    // Checked below, from the header alone, to give a typed error.
    limitInputPixels: false,
  });
  checkPixelCount(await source.metadata());
  return source;
}

/** The prebuilt sharp has no HEVC decoder. libheif applies the rotation. */
async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  // Loaded on first use, since it compiles a WebAssembly module.
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new ImageError('truncated');
    checkPixelCount(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

function checkPixelCount(size: { width: number; height: number }): void {
  if (size.width * size.height > MAX_IMAGE_PIXELS) {
    throw new ImageError('too_many_pixels');
  }
}
