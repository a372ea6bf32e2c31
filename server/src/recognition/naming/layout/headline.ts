import { groupBy } from 'es-toolkit';
import { toSearchKey } from '../../text/searchKey';
import {
  countLetters,
  findBlocks,
  getBlockSize,
  getBlockText,
  getKnownShare,
  isTagline,
  type Block,
} from './blocks';
import type { Subject } from '../cues';
import type { PosterText } from '../posterText';
import { getRowRole, type RowRole } from './rowRoles';
import type { Row } from './rows';
import { extendSlogan } from './slogan';
import { isKnownWord } from '../words/vocabulary';

const ROLE_WEIGHTS: Record<RowRole, number> = {
  text: 1,
  venue: 0.5,
  cast: 0.25,
  detail: 0.2,
};
const MAX_COUNTED_LETTERS = 14;
const TAGLINE_WEIGHT = 0.6;
const REPEATED_TITLE_WEIGHT = 1.5;

export interface Headline {
  rows: Row[];
  role: RowRole;
  /** The score of the next best block relative to this one's, from 0 to 1. */
  rivalShare: number;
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
    Math.sqrt(
      getBlockSize(block) * Math.max(...block.map(row => row.letterSize)),
    ) *
    Math.min(countLetters(block), MAX_COUNTED_LETTERS) ** 0.4 *
    (0.7 + 0.3 * getKnownShare(block));
  if (!isFilm) return score;
  return (
    score *
    (isTagline(block) ? TAGLINE_WEIGHT : 1) *
    (isRepeated(block, rows) ? REPEATED_TITLE_WEIGHT : 1)
  );
}

export function findHeadline(
  poster: PosterText,
  subject: Subject | null,
): Headline | null {
  const isFilm = subject === 'film';
  const rows = poster.rows.filter(row => !isNoise(row));
  const rowsByRole = groupBy(rows, row => getRowRole(row, poster, subject));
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
    ? extendSlogan(best.rows, blocks, subject === 'public')
    : best.rows;
  const rival = blocks.find(block => !headline.includes(block.rows[0]!));
  return {
    rows: headline,
    role: best.role,
    rivalShare: (rival?.score ?? 0) / best.score,
  };
}
