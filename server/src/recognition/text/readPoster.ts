import { xor } from 'es-toolkit';
import { estimateAspectRatio } from '../sheet/aspectRatio';
import { cropQuad, getImageQuad, rotateQuad } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { CERTAINTY } from './certainty';
import { locateSheet } from './locateSheet';
import { runMainPass } from './ocr/detectionPasses';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import {
  READING_STAGES,
  readDetectedLines,
  type ReadingContext,
} from './ocr/readingStages';
import { findQuarterTurnCount } from './ocr/textDirection';
import type { View } from './ocr/view';
import type { TextLine } from './types';

/** In pixel columns of the recognizer, for the direction and the first reading. */
const FIRST_COLUMN_BUDGET = 4000;
/** Border text lies outside the outline when paper and wall look alike. */
const SHEET_MARGIN = { left: -0.03, top: -0.03, right: 1.03, bottom: 1.05 };

export interface PosterReading {
  /** Upright. Null when the photo needs neither a crop nor a rotation. */
  sheet: Quad | null;
  /** Null unless the edges of the sheet were found. */
  aspectRatio: number | null;
  lines: TextLine[];
}

/** Gives a value of `CERTAINTY` for the lines that were read so far. */
export type CertaintyCheck = (lines: TextLine[]) => number;

async function readLines(
  context: ReadingContext,
  getCertainty: CertaintyCheck,
): Promise<TextLine[]> {
  let lines = await readDetectedLines(context);
  for (const stage of READING_STAGES) {
    if (getCertainty(lines) >= stage.skippedFrom) break;
    context.recognizer.addBudget(stage.columnBudget);
    const nextLines = await stage.readLines(context, lines);
    // The look-up is not repeated for the same array.
    if (xor(lines, nextLines).length > 0) lines = nextLines;
  }
  return lines;
}

/**
 * Finds the poster in `photo`, turns it upright and reads its text. The boxes of
 * the lines lie in the returned `view`.
 */
export async function readPoster(
  models: OcrModels,
  photo: RgbImage,
  getCertainty: CertaintyCheck = () => CERTAINTY.none,
): Promise<PosterReading & { view: View }> {
  const recognizer = new LineRecognizer(models, photo, FIRST_COLUMN_BUDGET);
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
    lines: await readLines({ ...mainPass, models, recognizer }, getCertainty),
  };
}
