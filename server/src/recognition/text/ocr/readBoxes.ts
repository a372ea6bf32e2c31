import { pick } from 'es-toolkit';
import { getQuadSize } from '../../sheet/quad';
import { isOverlapping } from '../boxes';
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
  UNRIVALED_CONFIDENCE,
  type BoxReader,
} from './readLine';
import { mayBeStack, readStack } from './readStack';
import { getPhotoQuad, type View } from './view';

const MIN_PIXEL_HEIGHT = 9;
const MIN_LINE_CONFIDENCE = 0.55;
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

export function isHeadline(box: TextBox, lines: TextLine[]): boolean {
  const words = lines.filter(isLegibleWord);
  return (
    box.height >= MIN_HEADLINE_HEIGHT &&
    box.width < 10 * box.height &&
    words.every(word => box.height >= MIN_HEADLINE_SHARE * word.box.height)
  );
}

/** The best reading, and the second best too when the first is doubtful. */
function selectReadings(readings: BoxReading[]): BoxReading[] {
  const ranked = readings.toSorted((a, b) => scoreReading(b) - scoreReading(a));
  return ranked.slice(0, ranked[0]!.confidence >= UNRIVALED_CONFIDENCE ? 1 : 2);
}

/**
 * Reads each of `boxes` once, with no second crop. Returns the previous and the
 * new lines.
 */
export async function readBoxesOnce(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
  previousLines: TextLine[] = [],
  widthFactor?: number,
): Promise<TextLine[]> {
  const readings = [];
  for (const box of boxes) {
    if (recognizer.hasBudget())
      readings.push(await recognizer.readBox(view, box, widthFactor));
  }
  return mergeReadings(previousLines, readings);
}

async function addBox(
  recognizer: LineRecognizer,
  view: View,
  box: TextBox,
  lines: TextLine[],
): Promise<TextLine[]> {
  const readBox: BoxReader = (crop, widthFactor) =>
    recognizer.readBox(view, crop, widthFactor);
  const obstacles = lines
    .filter(line => line.confidence >= CERTAIN_CONFIDENCE)
    .map(line => line.box)
    .filter(other => !isOverlapping(other, box));
  const readings = await readLine(readBox, box, {
    isHeadline: isHeadline(box, lines),
    obstacles,
  });
  const selected = selectReadings(readings);
  const rows = mayBeStack(box, selected[0]!)
    ? await readStack(readBox, box)
    : [];
  return mergeReadings(lines, [...rows, ...selected]);
}

/** Improves the lines that `readBoxesOnce` gave for `boxes`, with other crops. */
export async function rereadBoxes(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
  previousLines: TextLine[],
): Promise<TextLine[]> {
  let lines = previousLines;
  for (const box of boxes) {
    if (recognizer.hasBudget())
      lines = await addBox(recognizer, view, box, lines);
  }
  return lines;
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
  let lines = previousLines;
  for (const box of boxes) {
    if (!recognizer.hasBudget()) break;
    const isWorthReading =
      getQuadSize(getPhotoQuad(view, box)).height >= MIN_PIXEL_HEIGHT &&
      !isAlreadyRead(box, lines) &&
      !spansRows(box, lines);
    if (isWorthReading) lines = await addBox(recognizer, view, box, lines);
  }
  return lines.filter(
    line =>
      line.confidence >= CERTAIN_CONFIDENCE || !spansRows(line.box, lines),
  );
}
