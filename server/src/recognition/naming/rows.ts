import { meanBy } from 'es-toolkit';
import { getBoxOffset } from '../text/boxes';
import { getLetterSize, isLegible, selectDistinctLines } from '../text/layout';
import { toSearchKey } from '../text/searchKey';
import type { TextBox, TextLine } from '../text/types';
import { repairSpelling } from './words/repairSpelling';
import { isKnownWord, splitWords } from './words/vocabulary';

/** Below this confidence a line is dropped even if it spells English words. */
const MIN_ROW_CONFIDENCE = 0.7;
/** In line heights. */
const MAX_WORD_GAP = 1;
const MIN_SIZE_RATIO = 0.6;
const MAX_ANGLE_DIFFERENCE = 0.25;

/** One printed row, read once. Its `text` has been repaired. */
export interface Row extends TextLine {
  /** The text as OCR gave it. */
  quote: string;
  letterSize: number;
  /** Lower case, without numbers. */
  words: string[];
}

/** The gap in line heights, or null unless `next` continues `line` to the right. */
function getWordGap(line: TextLine, next: TextLine): number | null {
  const [a, b] = [line.box, next.box];
  const offset = getBoxOffset(a, b);
  const sizes = [line, next].map(getLetterSize);
  const isSameRow =
    offset.x > 0 &&
    Math.abs(offset.y) < 0.4 * Math.min(a.height, b.height) &&
    Math.abs(a.angle - b.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.min(...sizes) >= MIN_SIZE_RATIO * Math.max(...sizes);
  const gap = offset.x - (a.width + b.width) / 2;
  return isSameRow ? gap / Math.min(a.height, b.height) : null;
}

function joinBoxes(a: TextBox, b: TextBox): TextBox {
  const distance = getBoxOffset(a, b).x;
  const width = distance + (a.width + b.width) / 2;
  const share = (width - a.width) / 2 / distance;
  return {
    center: {
      x: a.center.x + share * (b.center.x - a.center.x),
      y: a.center.y + share * (b.center.y - a.center.y),
    },
    width,
    height: (a.height + b.height) / 2,
    angle: (a.width > b.width ? a : b).angle,
  };
}

/** How many characters at the start of `next` repeat the end of `text`. */
function countRepeatedCharacters(text: string, next: string): number {
  for (let count = next.length; count > 0; count--) {
    const key = toSearchKey(next.slice(0, count));
    if (toSearchKey(text).endsWith(key)) return count;
  }
  return 0;
}

function joinLines(line: TextLine, next: TextLine): TextLine {
  const repeatedCount = countRepeatedCharacters(line.text, next.text);
  // Boxes that overlap by a letter's width both hold that letter.
  const isOverlap =
    getWordGap(line, next)! <
    (next.text.slice(0, repeatedCount).includes(' ') ? 0 : -0.4);
  const skipped = next.text.slice(0, isOverlap ? repeatedCount : 0);
  const separator = /\p{L}$/u.test(skipped) ? '' : ' ';
  const distributions = [
    ...line.distributions,
    ...next.distributions.slice(toSearchKey(skipped).length),
  ];
  return {
    text: line.text + separator + next.text.slice(skipped.length),
    confidence: meanBy(distributions, symbols =>
      Math.max(...Object.values(symbols)),
    ),
    distributions,
    box: joinBoxes(line.box, next.box),
  };
}

function createRow(line: TextLine): Row {
  const text = repairSpelling(line);
  return {
    ...line,
    text,
    quote: line.text,
    letterSize: getLetterSize(line),
    words: splitWords(text),
  };
}

function isReadable(row: Row): boolean {
  return (
    isLegible(row) ||
    (row.words.every(isKnownWord) && row.words.some(word => word.length >= 3))
  );
}

/** The readable rows of a poster, from top to bottom. */
export function findRows(lines: TextLine[]): Row[] {
  const rows: TextLine[] = [];
  const leftToRight = selectDistinctLines(
    lines.filter(line => line.confidence >= MIN_ROW_CONFIDENCE),
  ).sort((a, b) => a.box.center.x - b.box.center.x);
  for (const line of leftToRight) {
    const index = rows.findIndex(
      row =>
        isLegible(row) === isLegible(line) &&
        (getWordGap(row, line) ?? Infinity) <= MAX_WORD_GAP,
    );
    if (index < 0) rows.push(line);
    else rows[index] = joinLines(rows[index]!, line);
  }
  return rows
    .map(createRow)
    .filter(isReadable)
    .sort((a, b) => a.box.center.y - b.box.center.y);
}
