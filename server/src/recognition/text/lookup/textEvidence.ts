import { differenceBy, memoize, sumBy } from 'es-toolkit';
import { getSupport, scoreWords, SUBJECTS } from '../../naming/cues';
import { isOverlapping } from '../boxes';
import type { TextLine } from '../types';
import { compareEra, type EraEvidence } from './eraEvidence';
import { getLines, type Glyph } from './glyphs';
import { matchCredits, type CreditMatch } from './matchCredits';
import { matchTitle, type TitleMatch } from './matchTitle';
import { findPosterEvidence, type PosterEvidence } from './posterEvidence';
import type { IndexedWork, TextIndex } from './textIndex';
import { describeTitle, type TitleEvidence } from './titleEvidence';

export interface TextEvidence extends EraEvidence {
  work: IndexedWork;
  title: TitleEvidence;
  credits: CreditMatch[];
  /** The sum of the weights of `credits`. */
  creditCount: number;
  /** How many names were read that only other works credit. */
  otherNameCount: number;
  /** About the log odds that the poster's other words give for a film poster. */
  filmScore: number;
}

/** The glyphs that are not `matchedGlyphs`, with each region counted once. */
function findOtherGlyphs(
  poster: PosterEvidence,
  title: TitleMatch,
  matchedGlyphs: Set<Glyph>,
): Glyph[] {
  const titleLines = getLines(title.glyphs);
  const otherLines = poster.distinctLines.filter(
    line => !titleLines.some(({ box }) => isOverlapping(box, line.box)),
  );
  const lines = new Set([...titleLines, ...otherLines]);
  return poster.glyphs.filter(
    glyph => lines.has(glyph.line) && !matchedGlyphs.has(glyph),
  );
}

/** Words of a film's own title, as in "Grand Prix", say nothing against it. */
function getFilmScore(work: IndexedWork, { cues }: PosterEvidence): number {
  const titleScores = scoreWords(work.kind === 'movie' ? work.title : '');
  const otherScores = SUBJECTS.filter(subject => subject !== 'film').map(
    subject => getSupport(cues, subject) - titleScores[subject],
  );
  return cues.scores.film - Math.max(0, ...otherScores);
}

function getTextEvidence(
  work: IndexedWork,
  poster: PosterEvidence,
): TextEvidence {
  const title = matchTitle(work, poster);
  const credits = matchCredits(work.credits, title.glyphs, poster);
  const matchedGlyphs = new Set(
    [title, ...credits].flatMap(({ glyphs }) => glyphs),
  );
  const unnamedGlyphs = findOtherGlyphs(poster, title, matchedGlyphs).filter(
    glyph => !poster.nameGlyphs.has(glyph),
  );
  const otherNames = poster.names.filter(
    ({ glyphs }) => !glyphs.some(glyph => matchedGlyphs.has(glyph)),
  );
  return {
    work,
    title: describeTitle(title, unnamedGlyphs, poster),
    credits,
    creditCount: sumBy(credits, ({ weight }) => weight),
    // A name says nothing against a work whose credits are unknown.
    otherNameCount: work.credits.length > 0 ? otherNames.length : 0,
    ...compareEra(work, poster),
    filmScore: getFilmScore(work, poster),
  };
}

/** Compares `lines` with the works that resemble them, and with `extraWorks`. */
export type EvidenceFinder = (
  lines: TextLine[],
  extraWorks?: IndexedWork[],
) => TextEvidence[];

/** For one photo. The finder keeps its results for each `lines` array. */
export function createEvidenceFinder(index: TextIndex): EvidenceFinder {
  const parseLines = memoize((lines: TextLine[]) => {
    const poster = findPosterEvidence(index, lines);
    const texts = poster.candidates.map(work => getTextEvidence(work, poster));
    return { poster, texts };
  });
  return (lines, extraWorks = []) => {
    const { poster, texts } = parseLines(lines);
    const extraTexts = differenceBy(
      extraWorks,
      poster.candidates,
      work => work.id,
    ).map(work => getTextEvidence(work, poster));
    return [...texts, ...extraTexts];
  };
}
