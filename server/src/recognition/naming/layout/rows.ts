import { getBoxOffset } from '../../text/boxes';
import { getLetterSize, isLegible } from '../../text/layout';
import { toSearchKey } from '../../text/searchKey';
import type { TextLine } from '../../text/types';
import { getWordGap, joinLines } from './joinLines';
import { selectReadings } from './readings';
import { repairSpelling } from '../words/repairSpelling';
import { isKnownWord, splitWords } from '../words/vocabulary';

/** A letter size, in long edges of the sheet. */
export const MAX_SMALL_PRINT_SIZE = 0.016;
/** In line heights. */
const MAX_WORD_GAP = 1;
/** Joined to a headline beside it, a time would make that a detail. */
const TIME_OF_DAY = /^\d\d?:\d\d ?[a-z]\.? ?m\.?$/i;

/** One printed row, read once. Its `text` has been repaired. */
export interface Row extends TextLine {
  /** The text as OCR gave it. */
  quote: string;
  letterSize: number;
  /** Lower case, without numbers. */
  words: string[];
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

/** An arched line is read in several boxes, which overlap too little to be merged. */
function isRepeatOf(row: Row, other: Row): boolean {
  const [key, otherKey] = [toSearchKey(row.text), toSearchKey(other.text)];
  const offset = getBoxOffset(row.box, other.box);
  return (
    (key === otherKey
      ? row.confidence < other.confidence
      : key.length >= 4 && otherKey.includes(key)) &&
    Math.abs(offset.x) < other.box.width / 2 &&
    Math.abs(offset.y) < 0.75 * Math.max(row.box.height, other.box.height)
  );
}

/** The readable rows of a poster, from top to bottom. */
export function findRows(lines: TextLine[]): Row[] {
  const rows: TextLine[] = [];
  const leftToRight = selectReadings(lines).sort(
    (a, b) => a.box.center.x - b.box.center.x,
  );
  for (const line of leftToRight) {
    const index = rows.findIndex(
      row =>
        ![row, line].some(({ text }) => TIME_OF_DAY.test(text)) &&
        isLegible(row) === isLegible(line) &&
        (getWordGap(row, line) ?? Infinity) <= MAX_WORD_GAP,
    );
    if (index < 0) rows.push(line);
    else rows[index] = joinLines(rows[index]!, line);
  }
  return rows
    .map(createRow)
    .filter(isReadable)
    .filter((row, _, others) => !others.some(other => isRepeatOf(row, other)))
    .sort((a, b) => a.box.center.y - b.box.center.y);
}
