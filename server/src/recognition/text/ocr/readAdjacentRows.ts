import { cropBox, getCoveredShare } from '../boxes';
import { getLetterSize, isLegible, selectDistinctLines } from '../layout';
import type { TextBox, TextLine } from '../types';
import type { LineRecognizer } from './LineRecognizer';
import { readBoxesOnce } from './readBoxes';
import type { View } from './view';

const MAX_PROBED_LINE_COUNT = 2;
/** In line heights. */
const MAX_PROBED_LINE_WIDTH = 8;
/** Rows overlap, since each box has a margin around its letters. */
const ADJACENT_ROWS = [
  { left: -0.06, right: 1.06, top: -0.8, bottom: 0.2 },
  { left: -0.06, right: 1.06, top: 0.8, bottom: 1.8 },
];
const MAX_COVERED_SHARE = 0.4;

function isUnread(row: TextBox, lines: TextLine[]): boolean {
  return lines.every(
    ({ box }) =>
      Math.max(getCoveredShare(row, box), getCoveredShare(box, row)) <=
      MAX_COVERED_SHARE,
  );
}

/**
 * Reads the space above and below the largest of `lines`. The detector often
 * marks only one row of a title that is set on several. Returns all the lines.
 */
export async function readAdjacentRows(
  recognizer: LineRecognizer,
  view: View,
  lines: TextLine[],
): Promise<TextLine[]> {
  const legibleLines = selectDistinctLines(lines.filter(isLegible));
  const boxes = legibleLines
    .filter(line => line.distributions.length >= 3)
    .sort((a, b) => getLetterSize(b) - getLetterSize(a))
    .slice(0, MAX_PROBED_LINE_COUNT)
    .filter(({ box }) => box.width < MAX_PROBED_LINE_WIDTH * box.height)
    .flatMap(({ box }) => ADJACENT_ROWS.map(row => cropBox(box, row)))
    .filter(row => isUnread(row, legibleLines));
  const rows = await readBoxesOnce(recognizer, view, boxes);
  return lines.concat(
    rows.filter(row => isLegible(row) && row.distributions.length > 1),
  );
}
