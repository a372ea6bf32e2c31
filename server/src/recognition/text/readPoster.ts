import { partition } from 'es-toolkit';
import { estimateAspectRatio } from '../sheet/aspectRatio';
import { cropQuad, getImageQuad, rotateQuad } from '../sheet/quad';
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
import { readAdjacentRows } from './ocr/readAdjacentRows';
import { readBoxes, readBoxesOnce, rereadBoxes } from './ocr/readBoxes';
import { MIN_HEADLINE_HEIGHT } from './ocr/readLine';
import { findQuarterTurnCount } from './ocr/textDirection';
import type { View } from './ocr/view';
import type { TextLine } from './types';

/** In pixel columns of the recognizer. What a stage leaves passes to the next. */
const COLUMN_BUDGETS = { firstReading: 4000, headlines: 3000, longLines: 1000 };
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
  let lines = [
    ...(await readBoxesOnce(recognizer, view, largeBoxes)),
    ...(await readBoxes(recognizer, view, shortBoxes)),
  ];
  if (isSufficient(lines)) return lines;

  recognizer.addBudget(COLUMN_BUDGETS.headlines);
  const headlines = await runHeadlinePasses(models, mainPass);
  lines = await rereadBoxes(recognizer, view, largeBoxes, lines);
  lines = await readBoxes(recognizer, view, headlines, lines);
  lines.push(...(await readAdjacentRows(recognizer, view, lines)));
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
  const upright = rotateQuad(
    frame,
    await findQuarterTurnCount(recognizer, firstPass.view, firstPass.boxes),
  );
  const mainPass = upright === frame ? firstPass : await detectText(upright);
  return {
    sheet: outline || upright !== frame ? upright : null,
    aspectRatio: outline && estimateAspectRatio(upright, photo),
    view: mainPass.view,
    lines: await readLines(models, recognizer, mainPass, isSufficient),
  };
}
