import { getReadingGap } from '../../text/layout';
import { isCommonWord } from '../words/vocabulary';
import {
  countLetters,
  getBlockSize,
  getBlockText,
  getKnownShare,
  getWords,
  type Block,
} from './blocks';
import type { RowRole } from './rowRoles';
import type { Row } from './rows';
import { isConnective } from '../words/letterCase';

const MAX_SLOGAN_WORD_COUNT = 9;
/** In line heights. */
const MAX_PHRASE_GAP = 0.5;
const MIN_EDGE_ROW_CONFIDENCE = 0.88;
const MIN_COMPLETE_LETTER_COUNT = 8;
/** The least letter size of a continuation, relative to the lead's. */
const MIN_SIZE_RATIOS = {
  unfinished: 0.25,
  short: 0.4,
  oneWord: 0.5,
  complete: 0.75,
  title: 0.85,
};

export interface RoleBlock {
  rows: Block;
  role: RowRole;
}

/** True for too few letters to tell one poster from another. */
export function isFragment(block: Block): boolean {
  return countLetters(block) < MIN_COMPLETE_LETTER_COUNT;
}

/** A slogan reads better one row short than with a guess at its start or end. */
function trimDoubtfulRows(block: Block): Block {
  const isClear = (row: Row) => row.confidence >= MIN_EDGE_ROW_CONFIDENCE;
  const clearRows = block.slice(
    block.findIndex(isClear),
    block.findLastIndex(isClear) + 1,
  );
  return isFragment(clearRows) ? block : clearRows;
}

/** A long block has run on into the text below, which is in smaller type. */
function trimBodyText(block: Block): Block {
  if (getWords(block).length <= MAX_SLOGAN_WORD_COUNT) return block;
  const largestSize = Math.max(...block.map(row => row.letterSize));
  const end = block.findLastIndex(
    row => row.letterSize >= MIN_SIZE_RATIOS.complete * largestSize,
  );
  return block.slice(0, end + 1);
}

function getMinSizeRatio(
  slogan: Block,
  [first, second]: [Block, Block],
  isPublic: boolean,
): number {
  const lastWord = getWords(first).at(-1) ?? '';
  const isConnected =
    isConnective(lastWord) ||
    /^(is|are|be|your|our)$/.test(lastWord) ||
    /^(for|of|and|or|to)$/.test(getWords(second)[0] ?? '');
  if (isFragment(slogan)) {
    // Small type above one word may be a film's tagline.
    const mayBeTagline = !isPublic && !isConnected && second === slogan;
    return mayBeTagline ? MIN_SIZE_RATIOS.short : MIN_SIZE_RATIOS.unfinished;
  }
  if (isConnected)
    return isPublic ? MIN_SIZE_RATIOS.unfinished : MIN_SIZE_RATIOS.oneWord;
  // Without a sign of a public poster, one word may be a film's whole title.
  if (!isPublic) return MIN_SIZE_RATIOS.title;
  return getWords(slogan).length === 1
    ? MIN_SIZE_RATIOS.oneWord
    : MIN_SIZE_RATIOS.complete;
}

/** "ASK" right above "the nurse" starts a second sentence. */
function opensPhrase(block: Block, next: RoleBlock | undefined): boolean {
  return (
    next?.role === 'text' &&
    isConnective(getWords(next.rows)[0] ?? '') &&
    getReadingGap(block.at(-1)!, next.rows[0]!) < MAX_PHRASE_GAP
  );
}

/** True when words between the two blocks would be left out of their phrase. */
function skipsWords([upper, lower]: [Block, Block], blocks: RoleBlock[]) {
  const [top, bottom] = [upper.at(-1)!.box.center.y, lower[0]!.box.center.y];
  return blocks
    .flatMap(block => block.rows)
    .some(
      row =>
        !upper.includes(row) &&
        !lower.includes(row) &&
        row.box.center.y > top &&
        row.box.center.y < bottom &&
        row.words.some(word => word.length > 2 && isCommonWord(word)),
    );
}

/** Beside a title, a whole sentence is a tagline. */
function endsSentence(block: Block): boolean {
  return (
    getWords(block).length > 2 && /^\p{Lu}.*[.!?]$/u.test(getBlockText(block))
  );
}

/** A tall word comes before the smaller rows that stand beside it. */
function getTop([row]: Block): number {
  return row!.box.center.y - row!.box.height / 2;
}

/** A slogan may run on past the picture, or in smaller type. */
export function extendSlogan(
  lead: Block,
  blocks: RoleBlock[],
  isPublic: boolean,
): Block {
  const getSizeRatio = (block: Block) =>
    getBlockSize(block) / getBlockSize(lead);
  const ordered = blocks
    .filter(({ rows }) => getSizeRatio(rows) >= MIN_SIZE_RATIOS.unfinished)
    .sort((a, b) => getTop(a.rows) - getTop(b.rows));
  const leadIndex = ordered.findIndex(({ rows }) => rows === lead);

  let slogan = lead;
  for (const step of [-1, 1]) {
    for (
      let index = leadIndex + step;
      ordered[index]?.role === 'text';
      index += step
    ) {
      const { rows } = ordered[index]!;
      const pair: [Block, Block] = step < 0 ? [rows, slogan] : [slogan, rows];
      const isContinuation =
        !(step > 0 && opensPhrase(rows, ordered[index + 1])) &&
        getKnownShare(rows) === 1 &&
        (isFragment(slogan) || !skipsWords(pair, blocks)) &&
        (isPublic || !endsSentence(rows)) &&
        getWords(pair.flat()).length <= MAX_SLOGAN_WORD_COUNT &&
        getBlockText(rows) !== getBlockText(slogan) &&
        getSizeRatio(rows) >= getMinSizeRatio(slogan, pair, isPublic);
      if (!isContinuation) break;
      slogan = pair.flat();
    }
  }
  return trimDoubtfulRows(trimBodyText(slogan));
}
