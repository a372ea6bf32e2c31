import { groupBy, maxBy } from 'es-toolkit';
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
import { extendSlogan, isFragment } from './slogan';
import { isKnownWord } from '../words/vocabulary';

const ROLE_WEIGHTS: Record<RowRole, number> = {
  text: 1,
  venue: 0.5,
  cast: 0.25,
  detail: 0.2,
};
const MAX_COUNTED_LETTERS = 14;
const TAGLINE_WEIGHT = 0.6;
const FRAGMENT_WEIGHT = 0.4;
const MIN_INITIAL_SCALE = 1.3;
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

/** A large initial "A" is read apart from its word, and is then no article. */
function isInitial(row: Row, rows: Row[]): boolean {
  return (
    /^a$/i.test(row.text) &&
    rows.every(
      other =>
        other.distributions.length === 1 ||
        row.box.height >= MIN_INITIAL_SCALE * other.box.height,
    )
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

/** The other subjects' headlines are names, which are set as one block. */
export function hasSlogan(subject: Subject | null): boolean {
  return subject === 'public' || subject === null;
}

export function findHeadline(
  poster: PosterText,
  subject: Subject | null,
): Headline | null {
  const isFilm = subject === 'film';
  const rows = poster.rows.filter(
    row => !isNoise(row) && !isInitial(row, poster.rows),
  );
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
  const isPublic = subject === 'public';
  const options = blocks.map(block => {
    if (!hasSlogan(subject)) return block;
    const slogan = extendSlogan(block.rows, blocks, isPublic);
    const weight = isPublic && isFragment(slogan) ? FRAGMENT_WEIGHT : 1;
    return { ...block, rows: slogan, score: weight * block.score };
  });
  const best = maxBy(options, option => option.score);
  if (!best) return null;
  const rival = blocks.find(block => !best.rows.includes(block.rows[0]!));
  return {
    rows: best.rows,
    role: best.role,
    rivalShare: Math.min(1, (rival?.score ?? 0) / best.score),
  };
}
