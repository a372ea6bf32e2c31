import { partition } from 'es-toolkit';
import { estimateAspectRatio } from '../sheet/aspectRatio';
import {
  cropQuad,
  getImageQuad,
  getQuadAngle,
  orientQuad,
} from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { locateSheet } from './locateSheet';
import {
  isLongLine,
  runHeadlinePasses,
  runMainPass,
  type MainPass,
} from './ocr/detectionPasses';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { readBoxes, readBoxesOnce } from './ocr/readBoxes';
import { MIN_HEADLINE_HEIGHT } from './ocr/readLine';
import { findAdjacentRows } from './ocr/regroupBoxes';
import { findTextAngle } from './ocr/textAngle';
import type { View } from './ocr/view';
import type { TextLine } from './types';

/** In pixel columns of the recognizer. What a stage leaves passes to the next. */
const COLUMN_BUDGETS = { firstReading: 4000, headlines: 3000, longLines: 1000 };
/** The bottom margin starts at this share of the view's height. */
const BORDER_TOP = 0.92;
const MAX_BORDER_LINE_HEIGHT = 0.02;
/** Border text lies outside the outline when paper and wall look alike. */
const SHEET_MARGIN = { left: -0.03, top: -0.03, right: 1.03, bottom: 1.05 };

export interface PosterReading {
  /** Upright. Null when the photo needs neither a crop nor a rotation. */
  sheet: Quad | null;
  /** Null unless the edges of the sheet were found. */
  aspectRatio: number | null;
  lines: TextLine[];
}

/** True when `lines` identify the poster, so that reading can stop. */
export type ReadingCheck = (lines: TextLine[]) => boolean;

async function readLines(
  models: OcrModels,
  recognizer: LineRecognizer,
  mainPass: MainPass,
  isSufficient: ReadingCheck,
): Promise<TextLine[]> {
  const { view, boxes } = mainPass;
  const [largeBoxes, smallBoxes] = partition(
    boxes,
    box => box.height >= MIN_HEADLINE_HEIGHT,
  );
  const [longBoxes, shortBoxes] = partition(smallBoxes, isLongLine);
  const largeLines = await readBoxesOnce(recognizer, view, largeBoxes);
  let lines = await readBoxes(recognizer, view, shortBoxes);
  if (isSufficient([...largeLines, ...lines])) {
    // The border still has to tell the printing.
    const borderBoxes = longBoxes.filter(
      ({ center, height }) =>
        center.y > BORDER_TOP * view.height && height < MAX_BORDER_LINE_HEIGHT,
    );
    return readBoxes(recognizer, view, borderBoxes, [...largeLines, ...lines]);
  }

  recognizer.addBudget(COLUMN_BUDGETS.headlines);
  const headlines = await runHeadlinePasses(models, mainPass);
  lines = await readBoxes(
    recognizer,
    view,
    [...largeBoxes, ...headlines],
    lines,
  );
  lines = await readBoxes(recognizer, view, findAdjacentRows(lines), lines);
  recognizer.addBudget(COLUMN_BUDGETS.longLines);
  return readBoxes(recognizer, view, longBoxes, lines);
}

/**
 * Finds the poster in `photo`, turns it upright and reads its text. The boxes of
 * the lines lie in the returned `view`.
 */
export async function readPoster(
  models: OcrModels,
  photo: RgbImage,
  isSufficient: ReadingCheck = () => false,
): Promise<PosterReading & { view: View }> {
  const recognizer = new LineRecognizer(
    models,
    photo,
    COLUMN_BUDGETS.firstReading,
  );
  const outline = await locateSheet(models, photo);
  const detectText = (quad: Quad) =>
    runMainPass(models, photo, outline ? cropQuad(quad, SHEET_MARGIN) : quad);
  const frame = outline ?? getImageQuad(photo);
  const firstPass = await detectText(frame);
  const angle = await findTextAngle(
    recognizer,
    firstPass.view,
    firstPass.boxes,
  );
  const upright = orientQuad(frame, getQuadAngle(frame) + angle);
  const mainPass = upright === frame ? firstPass : await detectText(upright);
  return {
    sheet: outline || upright !== frame ? upright : null,
    aspectRatio: outline && estimateAspectRatio(upright, photo),
    view: mainPass.view,
    lines: await readLines(models, recognizer, mainPass, isSufficient),
  };
}
