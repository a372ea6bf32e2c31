import { maxBy, sumBy } from 'es-toolkit';
import { cropBox } from '../boxes';
import { isLegible } from '../layout';
import type { TextBox } from '../types';
import { isLegibleWord } from './lineCoverage';
import type { BoxReading } from './LineRecognizer';
import { getPitch, scoreReading, type BoxReader } from './readLine';

/** In long edges of the sheet. */
const MIN_STACK_HEIGHT = 0.08;
/** In line heights. */
const MAX_STACK_WIDTH = 4;
/** Few typefaces are so condensed: such a reading more often mixes rows. */
const MIN_LINE_PITCH = 0.25;
/** Stacks are mostly set in wide type. */
const ROW_WIDTH_FACTOR = 0.8;

/** The detector takes tightly stacked words for one line. */
export function mayBeStack(box: TextBox, reading: BoxReading): boolean {
  const isOneLine =
    isLegible(reading) &&
    reading.positions.length >= 3 &&
    getPitch(reading) >= MIN_LINE_PITCH;
  return (
    !isOneLine &&
    box.height >= MIN_STACK_HEIGHT &&
    box.width < MAX_STACK_WIDTH * box.height
  );
}

/** The rows of the most legible division of `box`, or none. */
export async function readStack(
  readBox: BoxReader,
  box: TextBox,
): Promise<BoxReading[]> {
  // A stack that is taller than wide is detected as a vertical line.
  const isTall = Math.abs(box.angle) > Math.PI / 3;
  const stack = isTall
    ? {
        center: box.center,
        width: 1.2 * box.height,
        height: box.width,
        angle: 0,
      }
    : box;
  const layouts: BoxReading[][] = [];
  for (const rowCount of isTall ? [3, 4] : [2, 3]) {
    const rows = [];
    for (let row = 0; row < rowCount; row++) {
      const [top, bottom] = [(row - 0.1) / rowCount, (row + 1.1) / rowCount];
      rows.push(
        await readBox(cropBox(stack, { top, bottom }), ROW_WIDTH_FACTOR),
      );
    }
    if (rows.every(isLegibleWord)) return rows;
    if (rows.some(isLegibleWord)) layouts.push(rows);
  }
  return maxBy(layouts, rows => sumBy(rows, scoreReading)) ?? [];
}
