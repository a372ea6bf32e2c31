import { maxBy, pick, sumBy } from 'es-toolkit';
import { getQuadSize } from '../../sheet/quad';
import { isOverlapping } from '../boxes';
import { isLegible } from '../layout';
import type { TextBox, TextLine } from '../types';
import {
  isAlreadyRead,
  isLegibleWord,
  mergeLine,
  spansRows,
} from './lineCoverage';
import type { BoxReading, LineRecognizer } from './LineRecognizer';
import {
  CERTAIN_CONFIDENCE,
  MIN_HEADLINE_HEIGHT,
  readLine,
  scoreReading,
  trimBox,
  type BoxReader,
} from './readLine';
import { splitBox } from './regroupBoxes';
import { getPhotoQuad, type View } from './view';

const MIN_PIXEL_HEIGHT = 9;
const MIN_LINE_CONFIDENCE = 0.55;
const UNRIVALED_CONFIDENCE = 0.97;
/** In long edges of the sheet. */
const MIN_STACK_HEIGHT = 0.09;
/** Of the tallest legible line's height. */
const MIN_HEADLINE_SHARE = 0.45;

function mergeReadings(lines: TextLine[], readings: BoxReading[]): TextLine[] {
  return readings
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
    .map(reading => ({
      ...pick(reading, ['text', 'confidence', 'distributions']),
      box: trimBox(reading),
    }))
    .reduce(mergeLine, lines);
}

function isHeadline(box: TextBox, lines: TextLine[]): boolean {
  const words = lines.filter(isLegibleWord);
  return (
    box.height >= MIN_HEADLINE_HEIGHT &&
    box.width < 10 * box.height &&
    words.every(word => box.height >= MIN_HEADLINE_SHARE * word.box.height)
  );
}

/** The detector takes tightly stacked words for one illegible line. */
function mayBeStack(box: TextBox, lines: TextLine[]): boolean {
  return (
    box.height >= MIN_STACK_HEIGHT &&
    box.width < 2.5 * box.height &&
    !lines.some(other => isLegible(other) && isOverlapping(other.box, box))
  );
}

async function readStack(
  readBox: BoxReader,
  stack: TextBox,
): Promise<BoxReading[]> {
  const layouts: BoxReading[][] = [];
  for (const rowCount of [2, 3]) {
    const rows: BoxReading[] = [];
    for (const box of splitBox(stack, rowCount)) rows.push(await readBox(box));
    if (rows.some(isLegibleWord)) layouts.push(rows);
  }
  return (
    maxBy(layouts, rows => sumBy(rows.filter(isLegible), scoreReading)) ?? []
  );
}

/** The best reading, and the second best too when the first is doubtful. */
function selectReadings(readings: BoxReading[]): BoxReading[] {
  const ranked = readings.toSorted((a, b) => scoreReading(b) - scoreReading(a));
  return ranked.slice(0, ranked[0]!.confidence >= UNRIVALED_CONFIDENCE ? 1 : 2);
}

/** Reads each of `boxes` once, with no second crop. */
export async function readBoxesOnce(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
): Promise<TextLine[]> {
  const readings = [];
  for (const box of boxes) {
    if (recognizer.hasBudget())
      readings.push(await recognizer.readBox(view, box));
  }
  return mergeReadings([], readings);
}

/**
 * Reads those of `boxes` that `previousLines` do not cover, in order, until the
 * recognizer's budget is spent. Returns the previous and the new lines.
 */
export async function readBoxes(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
  previousLines: TextLine[] = [],
): Promise<TextLine[]> {
  const readBox: BoxReader = (box, widthFactor) =>
    recognizer.readBox(view, box, widthFactor);
  let lines = previousLines;
  for (const box of boxes) {
    if (!recognizer.hasBudget()) break;
    const pixelHeight = getQuadSize(getPhotoQuad(view, box)).height;
    if (
      pixelHeight < MIN_PIXEL_HEIGHT ||
      isAlreadyRead(box, lines) ||
      spansRows(box, lines)
    )
      continue;
    const readings = await readLine(readBox, box, isHeadline(box, lines));
    lines = mergeReadings(lines, selectReadings(readings));
    if (mayBeStack(box, lines))
      lines = mergeReadings(lines, await readStack(readBox, box));
  }
  return lines.filter(
    line =>
      line.confidence >= CERTAIN_CONFIDENCE || !spansRows(line.box, lines),
  );
}
