import { minBy, sumBy, uniq } from 'es-toolkit';
import { getBoxOffset } from '../../text/boxes';
import { getReadingGap } from '../../text/layout';
import type { Row } from './rows';
import { isConnective } from '../words/letterCase';
import { isCommonWord, isKnownWord } from '../words/vocabulary';

const MAX_TITLE_WORD_COUNT = 6;
const MIN_CLEAR_CONFIDENCE = 0.95;
const MAX_BLOCK_ROW_COUNT = 7;
/** In line heights. */
const MAX_ROW_GAP = 0.75;
const SIZE_CHANGE_GAP = 1;
const MIN_SIZE_RATIO = 0.58;
/** Designers set the rows of one title to one width, whatever their sizes. */
const MIN_JUSTIFIED_SIZE_RATIO = 0.45;
/** A whole sentence in smaller type is a tagline. */
const MIN_SENTENCE_SIZE_RATIO = 0.8;
const MIN_CONNECTIVE_SIZE_RATIO = 0.2;

/** Rows that read as one phrase, in reading order. */
export type Block = Row[];

/** The mean size of the block's letters. */
export function getBlockSize(block: Block): number {
  return (
    sumBy(block, row => row.letterSize * row.distributions.length) /
    countLetters(block)
  );
}

export function countLetters(block: Block): number {
  return sumBy(block, row => row.distributions.length);
}

/** Closes up a word that a hyphen breaks across two rows. */
export function getBlockText(block: Block): string {
  return block
    .map(row => row.text)
    .join('\n')
    .replace(/(\p{L}+)-\n(\p{L}+)/gu, (_, start: string, end: string) => {
      const isCompound =
        !isKnownWord((start + end).toLowerCase()) &&
        [start, end].every(part => isKnownWord(part.toLowerCase()));
      return isCompound ? `${start}-${end}` : start + end;
    })
    .replaceAll('\n', ' ');
}

export function getWords(block: Block): string[] {
  return block.flatMap(row => row.words);
}

export function getKnownShare(block: Block): number {
  const words = getWords(block).filter(word => word.length > 1);
  return (
    words.filter(isKnownWord).join('').length /
    Math.max(1, words.join('').length)
  );
}

/** True when the letters can be trusted without the word list. */
export function isClearlyRead(block: Block): boolean {
  return block.every(row => row.confidence >= MIN_CLEAR_CONFIDENCE);
}

export function isTagline(block: Block): boolean {
  const wordCount = getWords(block).length;
  return (
    wordCount > MAX_TITLE_WORD_COUNT ||
    (wordCount > 2 && /[.!?]\W*$/.test(getBlockText(block)))
  );
}

function isConnectiveRow({ words, text }: Row): boolean {
  return words.length > 0 && words.every(isConnective) && !/\d/.test(text);
}

function isJustified(row: Row, other: Row): boolean {
  return Math.abs(row.box.width / other.box.width - 1) < 0.1;
}

function matchesType(row: Row, largest: Row): boolean {
  const ratio = row.letterSize / largest.letterSize;
  if (isConnectiveRow(row)) return ratio >= MIN_CONNECTIVE_SIZE_RATIO;
  if (isTagline([row]) && largest.words.length > 1)
    return ratio >= MIN_SENTENCE_SIZE_RATIO;
  return (
    ratio >=
    (isJustified(row, largest) ? MIN_JUSTIFIED_SIZE_RATIO : MIN_SIZE_RATIO)
  );
}

/** "with" under a film's title leads on to the cast, and "in" over it comes from it. */
function trimConnectives(block: Block): Block {
  const isArticle = (row: Row) => /^(the|an?|l[ae])$/.test(row.words.join(' '));
  const end = block.findLastIndex(row => !isConnectiveRow(row)) + 1;
  const start = block.findIndex(
    row =>
      !isConnectiveRow(row) ||
      isArticle(row) ||
      row.letterSize >= MIN_SIZE_RATIO * getBlockSize(block),
  );
  return block.slice(start, end);
}

/** Small words between two large ones, as in "DUEL before DAWN". */
function insertRowsBetween(block: Block, rows: Row[]): Block {
  const isBelow = (upper: Row, lower: Row) =>
    getBoxOffset(upper.box, lower.box).y >
    Math.min(upper.box.height, lower.box.height) / 2;
  return uniq(
    block.flatMap((row, index) => {
      const next = block[index + 1];
      const between = rows.filter(
        other =>
          next &&
          !block.includes(other) &&
          isBelow(row, other) &&
          isBelow(other, next) &&
          Math.abs(getBoxOffset(row.box, other.box).x) <
            Math.max(row.box.width, next.box.width) &&
          other.letterSize >= MIN_CONNECTIVE_SIZE_RATIO * getBlockSize(block) &&
          other.words.length > 0 &&
          other.words.length <= 2 &&
          other.words.every(isCommonWord),
      );
      return between.length === 1 ? [row, ...between] : [row];
    }),
  );
}

/** A change of type widens the gap, and after a full stop it ends the phrase. */
function getGapWithinPhrase(row: Row, next: Row): number {
  const sizeChange = Math.abs(Math.log(row.letterSize / next.letterSize));
  const gap = getReadingGap(row, next);
  if (sizeChange < 0.15 || isConnectiveRow(row) || isConnectiveRow(next))
    return gap;
  if (/\p{L}{3}[.!?]$/u.test(row.text)) return Infinity;
  return isJustified(row, next) ? gap : gap + SIZE_CHANGE_GAP * sizeChange;
}

function growBlock(largest: Row, rows: Row[]): Block {
  const block = [largest];
  const findNearest = (getGap: (row: Row) => number) =>
    minBy(
      rows.filter(
        row =>
          !block.includes(row) &&
          matchesType(row, largest) &&
          getGap(row) <= MAX_ROW_GAP,
      ),
      getGap,
    );
  while (block.length < MAX_BLOCK_ROW_COUNT) {
    const previous = findNearest(row => getGapWithinPhrase(row, block[0]!));
    const next = findNearest(row => getGapWithinPhrase(block.at(-1)!, row));
    if (previous) block.unshift(previous);
    else if (next) block.push(next);
    else break;
  }
  return insertRowsBetween(trimConnectives(block), rows);
}

/** Groups `rows` into blocks of neighbors in similar type, the largest type first. */
export function findBlocks(rows: Row[]): Block[] {
  const blocks: Block[] = [];
  let remaining = rows;
  for (const row of rows.toSorted((a, b) => b.letterSize - a.letterSize)) {
    if (
      !remaining.includes(row) ||
      isConnectiveRow(row) ||
      !/\p{L}{2}/u.test(row.text)
    )
      continue;
    const block = growBlock(row, remaining);
    blocks.push(block);
    remaining = remaining.filter(other => !block.includes(other));
  }
  return blocks;
}
