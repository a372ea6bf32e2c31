import { cropQuad, getImageQuad } from '../sheet/quad';
import { warpQuad } from '../sheet/warp';
import type { RgbImage } from '../types';
import { locateSheet, type SheetLocation } from './locateSheet';
import { detectBoxes, getDetectionSize } from './ocr/detectBoxes';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { readBoxes } from './ocr/readBoxes';
import { joinSpacedLetters } from './ocr/regroupBoxes';
import { createView, type View } from './ocr/view';
import type { TextBox, TextLine } from './types';

const MAIN_SCALE = { longEdge: 864 };
const MIN_SPACED_HEIGHT = 0.022;
/** These find the spaced and the very large lettering that the main pass misses. */
const HEADLINE_SCALES = [
  { longEdge: 640, widthFactor: 0.5, minHeight: MIN_SPACED_HEIGHT },
  { longEdge: 224, minHeight: 0.06 },
];
const COLUMN_BUDGET = 7500;
/** Border text lies outside the outline when paper and wall look alike. */
const SHEET_MARGIN = { left: -0.03, top: -0.03, right: 1.03, bottom: 1.05 };

export interface PosterReading extends SheetLocation {
  lines: TextLine[];
}

function getPriority(box: TextBox): number {
  return box.height ** 2 / Math.sqrt(box.width);
}

function isLongLine(box: TextBox): boolean {
  return box.width > 12 * box.height;
}

/** Large, short lines come first: they tell the most for the time they take. */
async function detectAllBoxes(
  models: OcrModels,
  photo: RgbImage,
  view: View,
): Promise<TextBox[]> {
  const image = await warpQuad(
    photo,
    view.quad,
    getDetectionSize(view, MAIN_SCALE),
  );
  const mainBoxes = await detectBoxes(models, image, view, MAIN_SCALE);
  mainBoxes.sort((a, b) => getPriority(b) - getPriority(a));
  const headlines = joinSpacedLetters(mainBoxes).filter(
    box => box.height >= MIN_SPACED_HEIGHT,
  );
  for (const scale of HEADLINE_SCALES) {
    const boxes = await detectBoxes(models, image, view, scale);
    headlines.push(...boxes.filter(box => box.height >= scale.minHeight));
  }
  return [
    ...[...mainBoxes, ...headlines].filter(box => !isLongLine(box)),
    ...mainBoxes.filter(isLongLine),
  ];
}

/** Finds the poster in `photo`, turns it upright and reads its text. */
export async function readPoster(
  models: OcrModels,
  photo: RgbImage,
): Promise<PosterReading> {
  const recognizer = new LineRecognizer(models, photo, COLUMN_BUDGET);
  const location = await locateSheet(models, recognizer, photo);
  const view = createView(
    location.sheet
      ? cropQuad(location.sheet, SHEET_MARGIN)
      : getImageQuad(photo),
    photo,
  );
  const boxes = await detectAllBoxes(models, photo, view);
  return { ...location, lines: await readBoxes(recognizer, view, boxes) };
}
