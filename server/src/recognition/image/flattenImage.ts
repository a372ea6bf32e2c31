import sharp, { type Sharp } from 'sharp';
import { getShare } from '../statistics';
import type { RgbImage } from '../types';
import { readPixels } from './pixels';

const MIN_OPAQUE_ALPHA = 128;
/** Ink beyond these levels does not show on white, or on black. */
const MIN_LIGHT_LEVEL = 200;
const MAX_DARK_LEVEL = 55;
const MIN_OUTLINE_SHARE = 0.1;

/** The gray level of each opaque pixel that is beside a transparent one. */
function listOutlineLevels(rgba: Uint8Array): number[] {
  const levels: number[] = [];
  for (let offset = 4; offset < rgba.length; offset += 4) {
    const isOpaque = rgba[offset + 3]! >= MIN_OPAQUE_ALPHA;
    const isPreviousOpaque = rgba[offset - 1]! >= MIN_OPAQUE_ALPHA;
    if (isOpaque === isPreviousOpaque) continue;
    const start = isOpaque ? offset : offset - 4;
    levels.push((rgba[start]! + 2 * rgba[start + 1]! + rgba[start + 2]!) / 4);
  }
  return levels;
}

function chooseBackground(rgba: Uint8Array): string {
  const levels = listOutlineLevels(rgba);
  const hasLightInk =
    getShare(levels, level => level >= MIN_LIGHT_LEVEL) >= MIN_OUTLINE_SHARE;
  const hasDarkInk =
    getShare(levels, level => level <= MAX_DARK_LEVEL) >= MIN_OUTLINE_SHARE;
  if (!hasLightInk) return 'white';
  return hasDarkInk ? 'gray' : 'black';
}

/**
 * Runs an sRGB pipeline. Transparent areas become white, unless lettering that
 * borders on them would vanish.
 */
export async function flattenImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  if (channels === 3) return { data, width, height };
  return readPixels(
    sharp(data, { raw: { width, height, channels } }).flatten({
      background: chooseBackground(data),
    }),
  );
}
