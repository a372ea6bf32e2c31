import { selectDistinctLines } from '../layout';
import type { TextBox, TextLine } from '../types';
import type { LineRecognizer } from './LineRecognizer';
import { isHeadline, readBoxesOnce } from './readBoxes';
import { UNRIVALED_CONFIDENCE } from './readLine';
import type { View } from './view';

const MAX_LINE_COUNT = 2;
/** Condensed letters merge unless the line is stretched. */
const WIDTH_FACTOR = 1.55;
const BILLING_LINE = { minLength: 15, maxConfidence: 0.85 };

function selectTallestBoxes(
  lines: TextLine[],
  isDoubtful: (line: TextLine) => boolean,
): TextBox[] {
  return selectDistinctLines(lines)
    .filter(isDoubtful)
    .map(line => line.box)
    .sort((a, b) => b.height - a.height)
    .slice(0, MAX_LINE_COUNT);
}

/** With wider margins, which take in swashes and large initials. */
export function findDoubtfulHeadlines(lines: TextLine[]): TextBox[] {
  return selectTallestBoxes(
    lines,
    ({ confidence, box }) =>
      confidence < UNRIVALED_CONFIDENCE && isHeadline(box, lines),
  ).map(box => ({
    ...box,
    width: box.width + box.height,
    height: 1.2 * box.height,
  }));
}

/** With narrower margins, since the rows of a billing block nearly touch. */
export function findDoubtfulBillingLines(lines: TextLine[]): TextBox[] {
  return selectTallestBoxes(
    lines,
    ({ confidence, distributions }) =>
      confidence < BILLING_LINE.maxConfidence &&
      distributions.length >= BILLING_LINE.minLength,
  ).map(box => ({ ...box, height: 0.85 * box.height }));
}

/** Adds a stretched reading of each of `boxes` to `lines`, within the budget. */
export function readStretched(
  recognizer: LineRecognizer,
  view: View,
  boxes: TextBox[],
  lines: TextLine[],
): Promise<TextLine[]> {
  return readBoxesOnce(recognizer, view, boxes, lines, WIDTH_FACTOR);
}
