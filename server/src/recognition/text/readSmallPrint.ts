import { inRange, maxBy, sortBy } from 'es-toolkit';
import { getQuadSize } from '../sheet/quad';
import { cropBox } from './boxes';
import { isLongLine } from './ocr/detectionPasses';
import type { LineRecognizer } from './ocr/LineRecognizer';
import { scoreReading } from './ocr/readLine';
import { getPhotoQuad, type View } from './ocr/view';
import type { TextBox, TextLine } from './types';

const MIN_PIXEL_HEIGHT = 9;
/** The probabilities at which a character is neither certain nor ruled out. */
const DOUBT_RANGE = { min: 0.1, max: 0.9 };
const RETRY_CROP = { top: 0.08, bottom: 0.92 };
/** Narrow digits and slashes merge unless the line is stretched. */
const RETRY_WIDTH_FACTOR = 1.3;

/** A long line is worth a second reading only for the sake of a digit. */
function needsRetry({ text, box, distributions }: TextLine): boolean {
  const doubtfulSymbols = distributions
    .flatMap(distribution => Object.entries(distribution))
    .filter(([, probability]) =>
      inRange(probability, DOUBT_RANGE.min, DOUBT_RANGE.max),
    )
    .map(([symbol]) => symbol)
    .join('');
  return (
    doubtfulSymbols !== '' &&
    /\d/.test(isLongLine(box) ? doubtfulSymbols : text)
  );
}

/**
 * Reads short lines first, then long ones from the bottom up, until the budget
 * is spent. A doubtful line with digits is read a second time.
 */
export async function readSmallPrint(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
): Promise<TextLine[]> {
  const orderedBoxes = sortBy(
    boxes.filter(
      box => getQuadSize(getPhotoQuad(view, box)).height >= MIN_PIXEL_HEIGHT,
    ),
    [box => Number(isLongLine(box)), box => -box.center.y],
  );
  const lines: TextLine[] = [];
  for (const box of orderedBoxes) {
    if (recognizer.hasBudget()) lines.push(await recognizer.readBox(view, box));
  }
  for (const [index, line] of lines.entries()) {
    if (!recognizer.hasBudget() || !needsRetry(line)) continue;
    const retry = await recognizer.readBox(
      view,
      cropBox(line.box, RETRY_CROP),
      RETRY_WIDTH_FACTOR,
    );
    lines[index] = maxBy([line, { ...retry, box: line.box }], scoreReading);
  }
  return lines;
}
