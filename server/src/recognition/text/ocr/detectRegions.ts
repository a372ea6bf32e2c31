import { estimateAspectRatio } from '../../sheet/aspectRatio';
import {
  cropQuad,
  getProjection,
  getQuadAngle,
  getQuadCenter,
  getQuadSize,
  mapQuad,
  projectPoint,
} from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import { getBoxQuad } from '../boxes';
import type { TextBox } from '../types';
import { detectBoxes } from './detectBoxes';
import type { OcrModels } from './models';

const DETECTOR_STRIDE = 32;

export interface TextRegion {
  /** In the straightened view, whose long edge has length 1. */
  box: TextBox;
  /** The same box in pixels of the photo. */
  quad: Quad;
}

interface DetectionScale {
  /** The long edge of the straightened view in pixels. */
  longEdge: number;
  /** Below 1, this closes the gaps of widely spaced lettering. */
  widthFactor?: number;
}

export async function detectRegions(
  models: OcrModels,
  photo: RgbImage,
  view: Quad,
  { longEdge, widthFactor = 1 }: DetectionScale,
): Promise<TextRegion[]> {
  const aspectRatio = estimateAspectRatio(view, photo);
  const viewWidth = longEdge * Math.min(1, aspectRatio) * widthFactor;
  const viewHeight = longEdge / Math.max(1, aspectRatio);
  const width = Math.ceil(viewWidth / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const height = Math.ceil(viewHeight / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const paddedView = cropQuad(view, {
    right: width / viewWidth,
    bottom: height / viewHeight,
  });
  const image = await warpQuad(photo, paddedView, { width, height });
  const projection = getProjection(paddedView);
  return (await detectBoxes(models, image)).map(getBoxQuad).map(quad => {
    const viewQuad = mapQuad(quad, ({ x, y }) => ({
      x: x / longEdge / widthFactor,
      y: y / longEdge,
    }));
    return {
      box: {
        ...getQuadSize(viewQuad),
        center: getQuadCenter(viewQuad),
        angle: getQuadAngle(viewQuad),
      },
      quad: mapQuad(quad, ({ x, y }) =>
        projectPoint(projection, x / width, y / height),
      ),
    };
  });
}

/** Divides a region that may hold `rowCount` lines with no space between them. */
export function splitRegion(
  { box, quad }: TextRegion,
  rowCount: number,
): TextRegion[] {
  return Array.from({ length: rowCount }, (_, row) => {
    const band = {
      top: (row - 0.1) / rowCount,
      bottom: (row + 1.1) / rowCount,
    };
    const viewQuad = cropQuad(getBoxQuad(box), band);
    return {
      box: {
        ...box,
        ...getQuadSize(viewQuad),
        center: getQuadCenter(viewQuad),
      },
      quad: cropQuad(quad, band),
    };
  });
}
