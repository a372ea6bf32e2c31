import type { PhotoProblem } from '@foldline/contract';
import { convertToGray } from '../picture/grayImage';
import type { RgbImage } from '../types';
import { getQuantile } from '../statistics';
import { measureEdgeWidth, measureOutlineWidth } from './sharpness';
import type { SheetView } from './sheetView';

/** In pixels of the view. A perfectly sharp edge measures about 2.7. */
const MAX_EDGE_WIDTH = 4.7;
const MAX_OUTLINE_WIDTH = 3.5;
const MAX_DARK_LEVEL = 72;
const HIGHLIGHT_QUANTILE = 0.995;
const BACKGROUND_QUANTILE = 0.8;
const BRIGHTNESS_SAMPLE_COUNT = 10_007;
const MIN_GLARE_SHARE = 0.04;

/** Of the brightest channel, so that deep red or blue ink is not dark. */
function getBrightnessQuantile(
  { data, width, height }: RgbImage,
  share: number,
): number {
  const levels = new Float32Array(BRIGHTNESS_SAMPLE_COUNT).map((_, sample) => {
    const offset =
      3 * Math.floor((sample * width * height) / BRIGHTNESS_SAMPLE_COUNT);
    return Math.max(data[offset]!, data[offset + 1]!, data[offset + 2]!);
  });
  return getQuantile(levels, share);
}

/** Dark artwork in good light still has bright lettering or a bright wall. */
function isDark(photo: RgbImage, view: SheetView): boolean {
  return (
    getBrightnessQuantile(view.surround, HIGHLIGHT_QUANTILE) < MAX_DARK_LEVEL &&
    getBrightnessQuantile(photo, BACKGROUND_QUANTILE) < MAX_DARK_LEVEL
  );
}

/** Soft artwork in a sharp photo still has sharp lettering or a sharp outline. */
function isBlurred(view: SheetView): boolean {
  const surround = convertToGray(view.surround);
  return (
    measureEdgeWidth(surround) > MAX_EDGE_WIDTH &&
    measureOutlineWidth(surround) > MAX_OUTLINE_WIDTH
  );
}

/** Darkness comes first, since it also causes blur and light cures both. */
export function findPhotoProblem(
  photo: RgbImage,
  view: SheetView,
  glareShare: number,
): PhotoProblem | null {
  if (isDark(photo, view)) return 'dark';
  if (isBlurred(view)) return 'blurred';
  return glareShare >= MIN_GLARE_SHARE ? 'glare' : null;
}
