import { groupBy } from 'es-toolkit';
import { toSearchKey } from '../text/searchKey';
import {
  countLetters,
  findBlocks,
  getBlockSize,
  getBlockText,
  type Block,
} from './blocks';
import type { Subject } from './cues';
import type { PosterText } from './posterText';
import { getRowRole, type RowRole } from './rowRoles';
import type { Row } from './rows';
import { isConnective } from './words/letterCase';
import { isKnownWord } from './words/vocabulary';

const ROLE_WEIGHTS: Record<RowRole, number> = {
  text: 1,
  venue: 0.5,
  cast: 0.25,
  detail: 0.2,
};
const MAX_COUNTED_LETTERS = 14;
const MAX_TITLE_WORD_COUNT = 6;
const MAX_SLOGAN_WORD_COUNT = 10;
/** Of the headline's letter size. A single word or a trailing "for" is open. */
const MIN_CONTINUATION_RATIOS = { open: 0.3, complete: 0.75 };
const TAGLINE_WEIGHT = 0.6;
const REPEATED_TITLE_WEIGHT = 1.5;

export interface Headline {
  rows: Row[];
  role: RowRole;
  /** The score of the next best block relative to this one's, from 0 to 1. */
  rivalShare: number;
}

interface ScoredBlock {
  rows: Block;
  role: RowRole;
  score: number;
}

export function getKnownShare(block: Block): number {
  const words = getWords(block);
  return (
    words.filter(isKnownWord).join('').length /
    Math.max(1, words.join('').length)
  );
}

/** Artwork is often read as a few letters that spell nothing. */
function isNoise(row: Row): boolean {
  const isShort = row.distributions.length <= 3;
  const isDoubtful = row.confidence < 0.92;
  if (row.words.length === 0) return isDoubtful;
  if (row.distributions.length === 1)
    return isDoubtful || !isKnownWord(row.words[0]!);
  return isShort && isDoubtful && !row.words.every(isKnownWord);
}

function isTagline(block: Block): boolean {
  const wordCount = getWords(block).length;
  return (
    wordCount > MAX_TITLE_WORD_COUNT ||
    (wordCount > 2 && /[.!?]\W*$/.test(getBlockText(block)))
  );
}

/** A film's billing block and bottom border repeat its title. */
function isRepeated(block: Block, rows: Row[]): boolean {
  const key = toSearchKey(getBlockText(block));
  return (
    key.length >= 5 &&
    rows.some(
      row => !block.includes(row) && toSearchKey(row.text).includes(key),
    )
  );
}

function scoreBlock(block: Block, rows: Row[], isFilm: boolean): number {
  const score =
    getBlockSize(block) *
    Math.min(countLetters(block), MAX_COUNTED_LETTERS) ** 0.4 *
    (0.7 + 0.3 * getKnownShare(block));
  if (!isFilm) return score;
  return (
    score *
    (isTagline(block) ? TAGLINE_WEIGHT : 1) *
    (isRepeated(block, rows) ? REPEATED_TITLE_WEIGHT : 1)
  );
}

function getWords(block: Block): string[] {
  return block.flatMap(row => row.words);
}

function continuesHeadline(
  { rows, role }: ScoredBlock,
  headline: Block,
  isPublic: boolean,
): boolean {
  const words = getWords(headline);
  const isOpen =
    isConnective(words.at(-1) ?? '') ||
    (isPublic && (words.length === 1 || countLetters(headline) < 8));
  return (
    role === 'text' &&
    getKnownShare(rows) === 1 &&
    words.length + getWords(rows).length <= MAX_SLOGAN_WORD_COUNT &&
    (isPublic || !isTagline(rows)) &&
    getBlockText(rows) !== getBlockText(headline) &&
    getBlockSize(rows) >=
      (isOpen
        ? MIN_CONTINUATION_RATIOS.open
        : MIN_CONTINUATION_RATIOS.complete) *
        getBlockSize(headline)
  );
}

/** A slogan may run on past the picture, or in smaller type. */
function extendHeadline(
  lead: Block,
  blocks: ScoredBlock[],
  isPublic: boolean,
): Block {
  const ordered = blocks
    .filter(
      ({ rows }) =>
        getBlockSize(rows) >= MIN_CONTINUATION_RATIOS.open * getBlockSize(lead),
    )
    .sort((a, b) => a.rows[0]!.box.center.y - b.rows[0]!.box.center.y);
  const index = ordered.findIndex(({ rows }) => rows === lead);
  const headline = [...lead];
  for (const block of ordered.slice(0, index).reverse()) {
    if (!continuesHeadline(block, headline, isPublic)) break;
    headline.unshift(...block.rows);
  }
  for (const block of ordered.slice(index + 1)) {
    if (!continuesHeadline(block, headline, isPublic)) break;
    headline.push(...block.rows);
  }
  return headline;
}

export function findHeadline(
  poster: PosterText,
  subject: Subject | null,
): Headline | null {
  const isFilm = subject === 'film';
  const rows = poster.rows.filter(row => !isNoise(row));
  const rowsByRole = groupBy(rows, row => getRowRole(row, poster, isFilm));
  const blocks = (Object.keys(rowsByRole) as RowRole[])
    .flatMap(role =>
      findBlocks(rowsByRole[role]).map(block => ({
        rows: block,
        role,
        score: ROLE_WEIGHTS[role] * scoreBlock(block, rows, isFilm),
      })),
    )
    .sort((a, b) => b.score - a.score);
  const [best] = blocks;
  if (!best) return null;
  const isSlogan = subject === null || subject === 'public';
  const headline = isSlogan
    ? extendHeadline(best.rows, blocks, subject === 'public')
    : best.rows;
  const rival = blocks.find(block => !headline.includes(block.rows[0]!));
  return {
    rows: headline,
    role: best.role,
    rivalShare: (rival?.score ?? 0) / best.score,
  };
}
