import type { WorkSummary } from '@foldline/contract';
import { isOverlapping } from '../boxes';
import { isLegible, selectDistinctLines } from '../layout';
import type { TextLine } from '../types';
import { findYears } from '../years';
import { createAligner, type Aligner } from './alignment';
import { findCandidates } from './findCandidates';
import { createGlyphs, type Glyph } from './glyphs';
import { matchCredits } from './matchCredits';
import { matchTitle } from './matchTitle';
import type { TextIndex } from './textIndex';
import { getBlockShare, hasSequelSuffix, isCitedTitle } from './titleContext';

const CERTAIN_NAME_SCORE = 18;

interface PosterText {
  lines: TextLine[];
  distinctLines: TextLine[];
  glyphs: Glyph[];
  align: Aligner;
  /** Glyphs that spell a name credited anywhere in the catalog. */
  nameGlyphs: Set<Glyph>;
  years: number[];
}

export type TextEvidence = ReturnType<typeof getTextEvidence>;

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function getTextEvidence(work: WorkSummary, poster: PosterText) {
  const title = matchTitle(work.title, poster.align);
  const credits = matchCredits(work.credits, title.glyphs, poster.align);
  const matchedGlyphs = new Set(
    [title, ...credits].flatMap(({ glyphs }) => glyphs),
  );
  const titleLines = [...new Set(title.glyphs.map(({ line }) => line))];
  const otherLines = new Set([
    ...titleLines,
    ...poster.distinctLines.filter(
      line => !titleLines.some(({ box }) => isOverlapping(box, line.box)),
    ),
  ]);
  const otherGlyphs = poster.glyphs.filter(
    glyph => otherLines.has(glyph.line) && !matchedGlyphs.has(glyph),
  );
  const area = (glyphs: Glyph[]) =>
    sumBy(glyphs, glyph => glyph.prominence ** 2);
  const unknown = otherGlyphs.filter(glyph => !poster.nameGlyphs.has(glyph));
  const isName =
    title.glyphs.length > 0 &&
    title.glyphs.every(glyph => poster.nameGlyphs.has(glyph));
  return {
    work,
    titleScore: Math.max(0, title.score),
    titleSimilarity: title.similarity,
    titleProminence:
      sumBy(title.glyphs, glyph => glyph.prominence) /
      Math.max(1, title.glyphs.length),
    titleBlockShare: getBlockShare(
      title.glyphs,
      isName ? otherGlyphs : unknown,
    ),
    areaShare:
      area(title.glyphs) /
      (0.01 +
        area(title.glyphs) +
        area(unknown.filter(glyph => isLegible(glyph.line)))),
    isName,
    isCited: isCitedTitle(title.glyphs, poster.lines),
    hasSequelSuffix: hasSequelSuffix(title.glyphs, poster.lines),
    credits,
    creditCount: sumBy(credits, ({ weight }) => weight),
    otherNameCount:
      otherGlyphs.filter(glyph => poster.nameGlyphs.has(glyph)).length / 12,
    hasYear: poster.years.some(year => year === work.year),
    hasOtherYear:
      work.year !== null &&
      poster.years.length > 0 &&
      poster.years.every(year => Math.abs(year - work.year!) > 1),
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
  const nameGlyphs = new Set(
    names
      .filter(({ score }) => score >= CERTAIN_NAME_SCORE)
      .flatMap(name => name.glyphs),
  );
  const poster = {
    lines,
    distinctLines: selectDistinctLines(lines),
    glyphs,
    align,
    nameGlyphs,
    years: findYears(lines),
  };
  const worksById = new Map(
    [...works, ...extraWorks].map(work => [work.id, work]),
  );
  return [...worksById.values()].map(work => getTextEvidence(work, poster));
}
