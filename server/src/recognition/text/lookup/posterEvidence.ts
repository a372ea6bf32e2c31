import { findCues, type Cues } from '../../naming/cues';
import { findDates } from '../../naming/dates';
import { findCueYears, type YearRange } from '../../naming/eraCues';
import { isLegible, selectDistinctLines } from '../layout';
import type { TextLine } from '../types';
import { findYears } from '../years';
import {
  createAligner,
  createPhraseAligner,
  getSimilarity,
  type Aligner,
  type PhraseAligner,
} from './alignment';
import { findCandidates, type TermMatch } from './findCandidates';
import { createGlyphs, type Glyph } from './glyphs';
import { findTrigrams } from './shortlist';
import type { IndexedWork, TextIndex } from './textIndex';

/** From these on, a name is taken to be on the poster. */
const CERTAIN_NAME = { minScore: 17, minSimilarity: 0.68 };
const HEADLINE_SIZE_COST = 18;
const MIN_COMMON_WORD_WORK_COUNT = 20;

/** What the poster's text says, whichever work it is compared with. */
export interface PosterEvidence {
  lines: TextLine[];
  /** Without repeated readings of one region. */
  distinctLines: TextLine[];
  glyphs: Glyph[];
  trigrams: Set<number>;
  align: Aligner;
  /** Prefers large type, even when it is misread. */
  alignHeadline: Aligner;
  alignPhrases: PhraseAligner;
  /** The works that resemble the text. */
  candidates: IndexedWork[];
  /** The names credited anywhere in the catalog that were read. */
  names: TermMatch[];
  nameGlyphs: Set<Glyph>;
  /** Of words that many descriptive titles share, such as a sponsor's name. */
  commonGlyphs: Set<Glyph>;
  years: number[];
  /** From the first to the last work of each of `names`. */
  careers: YearRange[];
  /** The years in which each studio, process and the like was printed. */
  cueYears: YearRange[];
  cues: Cues;
}

/** Of several names that fit the same glyphs, only the best. */
function selectCertainNames(names: TermMatch[]): TermMatch[] {
  const usedGlyphs = new Set<Glyph>();
  const selected = [];
  for (const name of names.toSorted((a, b) => b.score - a.score)) {
    const isCertain =
      name.score >= CERTAIN_NAME.minScore &&
      getSimilarity(name.score, name.key.length) >= CERTAIN_NAME.minSimilarity;
    if (!isCertain || name.glyphs.some(glyph => usedGlyphs.has(glyph)))
      continue;
    for (const glyph of name.glyphs) usedGlyphs.add(glyph);
    selected.push(name);
  }
  return selected;
}

function getCareers(index: TextIndex, names: TermMatch[]): YearRange[] {
  return names
    .map(({ workIndexes }) =>
      workIndexes
        .map(workIndex => index.years[workIndex]!)
        .filter(Boolean)
        .sort(),
    )
    .filter(years => years.length > 0)
    .map(years => [years[0]!, years.at(-1)!]);
}

export function findPosterEvidence(
  index: TextIndex,
  lines: TextLine[],
): PosterEvidence {
  const glyphs = createGlyphs(lines);
  const align = createAligner(glyphs);
  const candidates = findCandidates(index, glyphs, align);
  const names = selectCertainNames(candidates.names);
  const text = lines.map(line => line.text.toLowerCase()).join('\n');
  const dateYears = findDates(
    lines.filter(isLegible).map(line => line.text),
    new Date().getUTCFullYear(),
  ).flatMap(date => date.year ?? []);
  return {
    lines,
    distinctLines: selectDistinctLines(lines),
    glyphs,
    trigrams: findTrigrams(glyphs),
    align,
    alignHeadline: createAligner(glyphs, HEADLINE_SIZE_COST),
    alignPhrases: createPhraseAligner(glyphs),
    candidates: candidates.works,
    names,
    nameGlyphs: new Set(names.flatMap(name => name.glyphs)),
    commonGlyphs: new Set(
      candidates.words
        .filter(word => word.workIndexes.length >= MIN_COMMON_WORD_WORK_COUNT)
        .flatMap(word => word.glyphs),
    ),
    years: [...findYears(lines), ...dateYears],
    careers: getCareers(index, names),
    cueYears: findCueYears(text),
    cues: findCues(lines),
  };
}
