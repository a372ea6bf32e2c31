import { sortBy } from 'es-toolkit';
import { openPixels, readPixels } from './image';
import { containsPoint, cropQuad, getQuadSize } from './sheet/quad';
import type { OcrModels } from './text';
import { detectBoxes } from './text/ocr/detectBoxes';
import { getPhotoQuad, type View } from './text/ocr/view';
import type { TextBox } from './text/types';
import type { Point, RgbImage } from './types';

const DETECTION_SCALE = { longEdge: 640 };
/** In pixels of the reference, above and below each differing point. */
const BAND_MARGIN = 32;
/** A line of small print is lower than the cells that are compared. */
const LINE_ZONE = { top: -0.4, bottom: 1.4 };
const MIN_POINT_COUNT = 2;
/** In pixels. A taller line needs one differing point for each such height. */
const HEIGHT_PER_POINT = 8;
const MAX_LINE_COUNT = 4;

/** A range of pixel rows. */
interface Band {
  top: number;
  bottom: number;
}

function listBands(points: Point[], imageHeight: number): Band[] {
  const bands: Band[] = [];
  for (const { y } of sortBy(points, ['y'])) {
    const top = Math.max(0, Math.round(y) - BAND_MARGIN);
    const bottom = Math.min(imageHeight, Math.round(y) + BAND_MARGIN);
    const previous = bands.at(-1);
    if (previous && top <= previous.bottom) previous.bottom = bottom;
    else bands.push({ top, bottom });
  }
  return bands;
}

async function detectBandBoxes(
  models: OcrModels,
  reference: RgbImage,
  view: View,
  { top, bottom }: Band,
): Promise<TextBox[]> {
  const height = bottom - top;
  const image = await readPixels(
    openPixels(reference).extract({
      left: 0,
      top,
      width: reference.width,
      height,
    }),
  );
  const scale = view.height / reference.height;
  const size = { width: view.width, height: height * scale };
  const boxes = await detectBoxes(models, image, size, DETECTION_SCALE);
  return boxes.map(box => ({
    ...box,
    center: { x: box.center.x, y: box.center.y + top * scale },
  }));
}

/**
 * The text lines of `reference` that hold the most `points` for their length.
 * `view` spans the reference. Only the rows around `points` go to the detector.
 */
export async function findDifferingLines(
  models: OcrModels,
  reference: RgbImage,
  view: View,
  points: Point[],
): Promise<TextBox[]> {
  const boxes = [];
  for (const band of listBands(points, reference.height))
    boxes.push(...(await detectBandBoxes(models, reference, view, band)));
  return boxes
    .flatMap(box => {
      const quad = getPhotoQuad(view, box);
      const zone = cropQuad(quad, LINE_ZONE);
      const count = points.filter(point => containsPoint(zone, point)).length;
      const minCount = Math.max(
        MIN_POINT_COUNT,
        Math.floor(getQuadSize(quad).height / HEIGHT_PER_POINT),
      );
      return count >= minCount ? { box, density: count / box.width } : [];
    })
    .sort((a, b) => b.density - a.density)
    .slice(0, MAX_LINE_COUNT)
    .map(({ box }) => box);
}
