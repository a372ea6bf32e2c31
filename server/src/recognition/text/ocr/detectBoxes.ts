import {
  cropQuad,
  getQuadAngle,
  getQuadCenter,
  getQuadSize,
  mapQuad,
} from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { RgbImage } from '../../types';
import { getBoxQuad } from '../boxes';
import type { TextBox } from '../types';
import { extractBoxes } from './extractBoxes';
import type { OcrModels } from './models';
import type { View } from './view';

/** Both sides of the detector's input must be multiples of this. */
const DETECTOR_STRIDE = 32;

interface DetectionScale {
  /** The length in pixels of one unit of the view. */
  longEdge: number;
  /** Below 1, this closes the gaps of widely spaced lettering. */
  widthFactor?: number;
}

/** The boxes of what may be text, in the coordinates of `view`. */
export async function detectBoxes(
  models: OcrModels,
  photo: RgbImage,
  view: View,
  { longEdge, widthFactor = 1 }: DetectionScale,
): Promise<TextBox[]> {
  const viewWidth = longEdge * view.width * widthFactor;
  const viewHeight = longEdge * view.height;
  const width = Math.ceil(viewWidth / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const height = Math.ceil(viewHeight / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const paddedQuad = cropQuad(view.quad, {
    right: width / viewWidth,
    bottom: height / viewHeight,
  });
  const map = await models.detect(
    await warpQuad(photo, paddedQuad, { width, height }),
  );
  return extractBoxes(map, width).map(box => {
    const quad = mapQuad(getBoxQuad(box), ({ x, y }) => ({
      x: x / longEdge / widthFactor,
      y: y / longEdge,
    }));
    return {
      ...getQuadSize(quad),
      center: getQuadCenter(quad),
      angle: getQuadAngle(quad),
    };
  });
}
