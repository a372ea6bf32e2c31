import { estimateAspectRatio } from '../../sheet/aspectRatio';
import {
  cropQuad,
  getProjection,
  mapQuad,
  projectPoint,
} from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import { getBoxQuad, scaleBox } from '../boxes';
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

/** Finds the text in `view`, straightened to a long edge of `longEdge` pixels. */
export async function detectRegions(
  models: OcrModels,
  photo: RgbImage,
  view: Quad,
  longEdge: number,
): Promise<TextRegion[]> {
  const aspectRatio = estimateAspectRatio(view, photo);
  const viewWidth = longEdge * Math.min(1, aspectRatio);
  const viewHeight = longEdge / Math.max(1, aspectRatio);
  const width = Math.ceil(viewWidth / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const height = Math.ceil(viewHeight / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const paddedView = cropQuad(view, {
    right: width / viewWidth,
    bottom: height / viewHeight,
  });
  const image = await warpQuad(photo, paddedView, { width, height });
  const projection = getProjection(paddedView);
  return (await detectBoxes(models, image)).map(box => ({
    box: scaleBox(box, 1 / longEdge),
    quad: mapQuad(getBoxQuad(box), ({ x, y }) =>
      projectPoint(projection, x / width, y / height),
    ),
  }));
}
