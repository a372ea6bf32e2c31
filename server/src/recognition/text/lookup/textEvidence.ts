import type { Kind, WorkSummary } from '@foldline/contract';
import { isOverlapping } from '../boxes';
import { findKind } from '../kind';
import { selectDistinctLines } from '../layout';
import type { TextLine } from '../types';
import { findYears, isOtherEra } from '../years';
import { createAligner, type Aligner } from './alignment';
import { findCandidates } from './findCandidates';
import { createGlyphs, getLines, type Glyph } from './glyphs';
import { matchCredits, type CreditMatch } from './matchCredits';
import { matchTitle, type TitleMatch } from './matchTitle';
import type { TextIndex } from './textIndex';
import { describeTitle, type TitleEvidence } from './titleEvidence';

/** The alignment score from which a name is taken to be on the poster. */
const CERTAIN_NAME_SCORE = 18;
const MEAN_NAME_LENGTH = 12;

interface PosterText {
  lines: TextLine[];
  /** Without repeated readings of one region. */
  distinctLines: TextLine[];
  glyphs: Glyph[];
  align: Aligner;
  /** The glyphs that spell a name credited anywhere in the catalog. */
  nameGlyphs: Set<Glyph>;
  years: number[];
  kind: Kind | null;
  isComprehensiveCatalog: boolean;
}

export interface TextEvidence {
  work: WorkSummary;
  title: TitleEvidence;
  credits: CreditMatch[];
  /** The sum of the weights of `credits`. */
  creditCount: number;
  /** About how many names were read that only other works credit. */
  otherNameCount: number;
  hasSameYear: boolean;
  hasOnlyOtherYears: boolean;
  isOtherEra: boolean;
  isOtherKind: boolean;
  isComprehensiveCatalog: boolean;
}

/** The glyphs that neither the title nor the credits account for. */
function findOtherGlyphs(
  poster: PosterText,
  title: TitleMatch,
  credits: CreditMatch[],
): Glyph[] {
  const matchedGlyphs = new Set(
    [title, ...credits].flatMap(({ glyphs }) => glyphs),
  );
  const titleLines = getLines(title.glyphs);
  const otherLines = poster.distinctLines.filter(
    line => !titleLines.some(({ box }) => isOverlapping(box, line.box)),
  );
  const lines = new Set([...titleLines, ...otherLines]);
  return poster.glyphs.filter(
    glyph => lines.has(glyph.line) && !matchedGlyphs.has(glyph),
  );
}

function compareYears(
  { title, kind, year }: WorkSummary,
  { lines, years }: PosterText,
) {
  if (year === null)
    return { hasSameYear: false, hasOnlyOtherYears: false, isOtherEra: false };
  // A film's copyright may date from the year before its release.
  const tolerance = kind === 'movie' ? 1 : 0;
  const isOtherYear = (printedYear: number) =>
    Math.abs(printedYear - year) > tolerance &&
    !title.includes(String(printedYear));
  return {
    hasSameYear: years.includes(year),
    hasOnlyOtherYears: years.length > 0 && years.every(isOtherYear),
    isOtherEra: isOtherEra(lines, year),
  };
}

function getTextEvidence(work: WorkSummary, poster: PosterText): TextEvidence {
  const { lines, align, nameGlyphs, kind } = poster;
  const title = matchTitle(work.title, align);
  const credits = matchCredits(work.credits, title.glyphs, align);
  const otherGlyphs = findOtherGlyphs(poster, title, credits);
  const unnamedGlyphs = otherGlyphs.filter(glyph => !nameGlyphs.has(glyph));
  // A name says nothing against a work whose credits are unknown.
  const otherNameLength =
    work.credits.length > 0 ? otherGlyphs.length - unnamedGlyphs.length : 0;
  return {
    work,
    title: describeTitle(work.title, title, unnamedGlyphs, lines),
    credits,
    creditCount: credits.reduce((sum, { weight }) => sum + weight, 0),
    otherNameCount: otherNameLength / MEAN_NAME_LENGTH,
    ...compareYears(work, poster),
    isOtherKind: kind !== null && kind !== work.kind,
    isComprehensiveCatalog: poster.isComprehensiveCatalog,
  };
}

/** Compares the poster's text with the works that resemble it and `extraWorks`. */
export function findTextEvidence(
  index: TextIndex,
  lines: TextLine[],
  extraWorks: WorkSummary[],
): TextEvidence[] {
  const glyphs = createGlyphs(lines);
  const align = createAligner(glyphs);
  const { works, names } = findCandidates(index, glyphs, align);
  const certainNames = names.filter(({ score }) => score >= CERTAIN_NAME_SCORE);
  const poster = {
    lines,
    distinctLines: selectDistinctLines(lines),
    glyphs,
    align,
    nameGlyphs: new Set(certainNames.flatMap(name => name.glyphs)),
    years: findYears(lines),
    kind: findKind(lines),
    isComprehensiveCatalog: index.isComprehensive,
  };
  const worksById = new Map(
    [...works, ...extraWorks].map(work => [work.id, work]),
  );
  return [...worksById.values()].map(work => getTextEvidence(work, poster));
}
