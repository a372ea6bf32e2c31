import { openPixels, readPixels } from '../../image';
import {
  getQuadAngle,
  getQuadCenter,
  getQuadSize,
  mapQuad,
  type Size,
} from '../../sheet/quad';
import type { RgbImage } from '../../types';
import { getBoxQuad, getSag } from '../boxes';
import type { TextBox } from '../types';
import { extractBoxes } from './extractBoxes';
import type { OcrModels } from './models';

/** Both sides of the detector's input must be multiples of this. */
const DETECTOR_STRIDE = 32;

export interface DetectionScale {
  /** The length in pixels of one unit of the view. */
  longEdge: number;
  /** Below 1, this closes the gaps of widely spaced lettering. */
  widthFactor?: number;
}

export function getDetectionSize(
  view: Size,
  { longEdge, widthFactor = 1 }: DetectionScale,
): Size {
  const roundSide = (side: number) =>
    Math.max(1, Math.round((longEdge * side) / DETECTOR_STRIDE)) *
    DETECTOR_STRIDE;
  return {
    width: roundSide(view.width * widthFactor),
    height: roundSide(view.height),
  };
}

/** The boxes of what may be text in `image`, which shows `view` at any size. */
export async function detectBoxes(
  models: OcrModels,
  image: RgbImage,
  view: Size,
  scale: DetectionScale,
): Promise<TextBox[]> {
  const { width, height } = getDetectionSize(view, scale);
  const input = await readPixels(
    openPixels(image).resize(width, height, { fit: 'fill' }),
  );
  const values = await models.detect(input);
  return extractBoxes({ values, width }).map(box => {
    const quad = mapQuad(getBoxQuad(box), ({ x, y }) => ({
      x: (x / width) * view.width,
      y: (y / height) * view.height,
    }));
    const size = getQuadSize(quad);
    return {
      ...size,
      center: getQuadCenter(quad),
      angle: getQuadAngle(quad),
      curvature: (getSag(box) * size.height) / (size.width / 2) ** 2,
    };
  });
}
