import { cropQuad, getImageQuad } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { locateSheet, type SheetLocation } from './locateSheet';
import { detectRegions, type TextRegion } from './ocr/detectRegions';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { readRegions } from './ocr/readRegions';
import type { TextLine } from './types';

const MAIN_SCALE = { longEdge: 896 };
/** These find the spaced and the very large lettering that the main pass misses. */
const HEADLINE_SCALES = [
  { longEdge: 768, widthFactor: 0.5, minHeight: 0.022 },
  { longEdge: 224, minHeight: 0.06 },
];
const COLUMN_BUDGET = 8000;
/** Border text lies outside the outline when paper and wall look alike. */
const SHEET_MARGIN = { left: -0.03, top: -0.03, right: 1.03, bottom: 1.05 };

export interface PosterReading extends SheetLocation {
  lines: TextLine[];
}

/** Large, short lines come first: they tell the most for the time they take. */
function getPriority({ box }: TextRegion): number {
  return box.height ** 2 / Math.sqrt(box.width);
}

async function detectAllRegions(
  models: OcrModels,
  photo: RgbImage,
  view: Quad,
): Promise<TextRegion[]> {
  const queue = (await detectRegions(models, photo, view, MAIN_SCALE)).sort(
    (a, b) => getPriority(b) - getPriority(a),
  );
  const headlines: TextRegion[] = [];
  for (const scale of HEADLINE_SCALES) {
    const regions = await detectRegions(models, photo, view, scale);
    headlines.push(
      ...regions.filter(({ box }) => box.height >= scale.minHeight),
    );
  }
  const isLong = ({ box }: TextRegion) => box.width > 12 * box.height;
  return [
    ...[...queue, ...headlines].filter(region => !isLong(region)),
    ...queue.filter(isLong),
  ];
}

/** Finds the poster in `photo`, turns it upright and reads its text. */
export async function readPoster(
  models: OcrModels,
  photo: RgbImage,
): Promise<PosterReading> {
  const recognizer = new LineRecognizer(models, photo, COLUMN_BUDGET);
  const location = await locateSheet(models, recognizer, photo);
  const view = location.sheet
    ? cropQuad(location.sheet, SHEET_MARGIN)
    : getImageQuad(photo);
  const regions = await detectAllRegions(models, photo, view);
  return { ...location, lines: await readRegions(recognizer, regions) };
}
