import type { TextBox } from '../types';

/** In line heights. */
const MAX_FRAGMENT_WIDTH = 2.8;
const MAX_LETTER_GAP = 3;
/** Leaves room for a first or last letter that was not detected. */
const ROW_MARGIN = 1.5;

function continuesRow(previous: TextBox, next: TextBox): boolean {
  const height = Math.max(previous.height, next.height);
  const gap =
    next.center.x - previous.center.x - (previous.width + next.width) / 2;
  return (
    Math.abs(next.center.y - previous.center.y) < height / 4 &&
    Math.min(previous.height, next.height) > height / 2.5 &&
    gap < MAX_LETTER_GAP * height
  );
}

function joinRow(row: TextBox[]): TextBox {
  const left = Math.min(...row.map(box => box.center.x - box.width / 2));
  const right = Math.max(...row.map(box => box.center.x + box.width / 2));
  const { height, center } = row.reduce((a, b) =>
    b.height > a.height ? b : a,
  );
  return {
    center: { x: (left + right) / 2, y: center.y },
    width: right - left + 2 * ROW_MARGIN * height,
    height,
    angle: 0,
  };
}

/** A box around each row of letters that were detected one or two at a time. */
export function joinSpacedLetters(boxes: TextBox[]): TextBox[] {
  const fragments = boxes
    .filter(box => box.width <= MAX_FRAGMENT_WIDTH * box.height)
    .sort((a, b) => a.center.x - b.center.x);
  const rows: TextBox[][] = [];
  for (const fragment of fragments) {
    const row = rows.find(members => continuesRow(members.at(-1)!, fragment));
    if (row) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows.filter(row => row.length > 1).map(joinRow);
}
