import { maxBy, uniq } from 'es-toolkit';
import { getSimilarity, PHRASE_COST, type Alignment } from './alignment';
import type { Glyph } from './glyphs';
import type { PosterEvidence } from './posterEvidence';
import {
  getMajorWords,
  getQuotedParts,
  getSpellings,
  getTitleParts,
  isMinorWord,
  splitWords,
} from './terms';
import { getTitles, type IndexedWork } from './textIndex';

const MIN_SIMILARITY = 0.6;
/** A longer title is slow to align, and seldom printed in one piece. */
const MAX_UNBROKEN_WORD_COUNT = 12;
export const FULLY_READ_SIMILARITY = 0.8;
export const HALF_READ_SIMILARITY = 0.45;

/** How much of the title was looked for, and whether in one piece. */
type TitleForm = 'whole' | 'majorWords' | 'part' | 'phrases';

export interface TitleMatch extends Alignment {
  /** The work's title or one of its aliases. */
  text: string;
  form: TitleForm;
  /** `glyphs`, divided where they are not adjacent on the poster. */
  phrases: Glyph[][];
  similarity: number;
}

/** A stylized title is often repeated, more legibly, in the small print. */
function alignTitle(key: string, poster: PosterEvidence): Alignment {
  const best = poster.align(key);
  if (getSimilarity(best.score, key.length) < MIN_SIMILARITY) return best;
  const { score, glyphs } = poster.alignHeadline(key);
  return getSimilarity(score, key.length) >= HALF_READ_SIMILARITY
    ? { score: best.score, glyphs }
    : best;
}

/** A word that a title repeats counts twice only when it is printed twice. */
function alignDistinctPhrases(words: string[], poster: PosterEvidence) {
  const { score, phrases } = poster.alignPhrases(words);
  const glyphs = phrases.flat();
  const distinctShare = uniq(glyphs).length / Math.max(1, glyphs.length);
  return { score: score * distinctShare, phrases };
}

function matchForms(
  text: string,
  isFilm: boolean,
  poster: PosterEvidence,
): TitleMatch[] {
  const matchWords = (form: TitleForm, words: string[]) =>
    getSpellings(words).map(key => {
      const { score, glyphs } = alignTitle(key, poster);
      const similarity = getSimilarity(score, key.length);
      return { text, form, score, glyphs, phrases: [glyphs], similarity };
    });
  const words = splitWords(text);
  const { score, phrases } = alignDistinctPhrases(words, poster);
  const parts = isFilm ? getTitleParts(text) : getQuotedParts(text);
  return [
    ...(words.length > MAX_UNBROKEN_WORD_COUNT
      ? []
      : [
          ...matchWords('whole', words),
          ...matchWords('majorWords', getMajorWords(text)),
        ]),
    // A subtitle may stand above the title.
    ...(isFilm && parts.length > 0
      ? matchWords('whole', parts.toReversed().flat())
      : []),
    ...parts.flatMap(part => [
      ...matchWords('part', part),
      ...matchWords(
        'part',
        part.filter(word => !isMinorWord(word)),
      ),
    ]),
    {
      text,
      form: 'phrases',
      score,
      glyphs: uniq(phrases.flat()),
      phrases,
      similarity: getSimilarity(
        score + phrases.length * PHRASE_COST,
        words.join('').length,
      ),
    },
  ];
}

/** The best occurrence of the work's title or of one of its aliases. */
export function matchTitle(
  work: IndexedWork,
  poster: PosterEvidence,
): TitleMatch {
  const matches = getTitles(work).flatMap(text =>
    matchForms(text, work.kind === 'movie', poster),
  );
  return maxBy(matches, ({ score }) => score)!;
}

export function isTitleRead({ similarity }: TitleMatch): boolean {
  return similarity >= MIN_SIMILARITY;
}
