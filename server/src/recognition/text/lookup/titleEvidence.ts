import { sumBy, union } from 'es-toolkit';
import { getShare } from '../../statistics';
import { getLetterSize, getReadingGap, isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextLine } from '../types';
import { getLines, type Glyph } from './glyphs';
import type { TitleMatch } from './matchTitle';
import type { PosterEvidence } from './posterEvidence';
import { hasSubtitle, hasSequelSuffix, hasUnreadNumber } from './sequelSigns';
import { getMajorWords } from './terms';

/** Matches search keys, which have no spaces: "from the makers of". */
const CITATION_CUE =
  /(director|producer|creator|maker|writer|author|studio|team|star)s?(of|behind)|(brought|gave)you|[fe]romthe(acclaimed|visionary)?(director|producer|creator|maker)/;
/** A line needs this many unexplained letters to count as another headline. */
const MIN_HEADLINE_LENGTH = 4;

export interface TitleEvidence extends TitleMatch {
  /** The search key of the title's major words. */
  key: string;
  /** The letter size relative to the largest lettering that is not a name. */
  prominence: number;
  /** Of its widest line or any wider legible one, in long edges of the sheet. */
  width: number;
  blockShare: number;
  /** Its share of the area of all lettering other than names. */
  areaShare: number;
  /** The share of its glyphs that spell a credited name. */
  nameShare: number;
  /** The share of its glyphs that spell words of many other titles. */
  commonShare: number;
  isCited: boolean;
  hasSequelSuffix: boolean;
  hasUnreadNumber: boolean;
  hasSubtitle: boolean;
  /** True when another line is just the title, as in a billing block. */
  isRepeated: boolean;
}

/** True when the glyphs follow a cue such as "from the makers of". */
function isCitedTitle(
  { text, glyphs: [first] }: TitleMatch,
  lines: TextLine[],
): boolean {
  if (!first) return false;
  // "Star of India" holds a cue, and "The Producers" is part of one.
  const end = CITATION_CUE.test(toSearchKey(text)) ? first.position : undefined;
  if (CITATION_CUE.test(toSearchKey(first.line.text).slice(0, end)))
    return true;
  return lines.some(
    line =>
      getReadingGap(line, first.line) <= 2 &&
      getLetterSize(first.line) < 2.2 * getLetterSize(line) &&
      CITATION_CUE.test(toSearchKey(line.text)),
  );
}

function getGap(a: TextLine, b: TextLine): number {
  return Math.min(getReadingGap(a, b), getReadingGap(b, a));
}

/**
 * The share of its text block that the title fills. Words of a tagline or of a
 * longer title have other words beside them, or similar lines above and below.
 */
function getBlockShare(titleGlyphs: Glyph[], otherGlyphs: Glyph[]): number {
  const titleLines = getLines(titleGlyphs);
  const isSameBlock = (a: TextLine, b: TextLine) =>
    isLegible(a) &&
    Math.abs(Math.log(getLetterSize(a) / getLetterSize(b))) < 0.35 &&
    getGap(a, b) < 0.5;
  const blockLines = getLines(otherGlyphs).filter(line =>
    titleLines.some(
      titleLine => line === titleLine || isSameBlock(line, titleLine),
    ),
  );
  const otherCount = otherGlyphs.filter(({ line }) =>
    blockLines.includes(line),
  ).length;
  return titleGlyphs.length / Math.max(1, titleGlyphs.length + otherCount);
}

function getProminence(titleGlyphs: Glyph[], otherGlyphs: Glyph[]): number {
  if (titleGlyphs.length === 0) return 0;
  const otherSizes = getLines(otherGlyphs)
    .filter(
      line =>
        isLegible(line) &&
        otherGlyphs.filter(glyph => glyph.line === line).length >=
          MIN_HEADLINE_LENGTH,
    )
    .map(getLetterSize);
  // Weighted by size, so that a small subtitle does not hide a large title.
  const size =
    sumBy(titleGlyphs, ({ line }) => getLetterSize(line) ** 2) /
    sumBy(titleGlyphs, ({ line }) => getLetterSize(line));
  return size / Math.max(size, ...otherSizes);
}

function getAreaShare(titleGlyphs: Glyph[], otherGlyphs: Glyph[]): number {
  if (titleGlyphs.length === 0) return 0;
  const getArea = (glyphs: Glyph[]) =>
    glyphs.reduce((sum, glyph) => sum + glyph.prominence ** 2, 0);
  const otherArea = getArea(otherGlyphs.filter(({ line }) => isLegible(line)));
  return getArea(titleGlyphs) / (getArea(titleGlyphs) + otherArea);
}

/** How `match` sits in the layout. `otherGlyphs` leaves out all names. */
export function describeTitle(
  match: TitleMatch,
  otherGlyphs: Glyph[],
  { lines, nameGlyphs, commonGlyphs }: PosterEvidence,
): TitleEvidence {
  const { glyphs, text } = match;
  return {
    ...match,
    key: getMajorWords(text).join('') || toSearchKey(text),
    prominence: getProminence(glyphs, otherGlyphs),
    width: Math.max(
      0,
      ...union(getLines(glyphs), lines.filter(isLegible)).map(
        ({ box }) => box.width,
      ),
    ),
    blockShare: getBlockShare(glyphs, otherGlyphs),
    areaShare: getAreaShare(glyphs, otherGlyphs),
    nameShare: getShare(glyphs, glyph => nameGlyphs.has(glyph)),
    commonShare: getShare(glyphs, glyph => commonGlyphs.has(glyph)),
    isCited: isCitedTitle(match, lines),
    hasSequelSuffix: hasSequelSuffix(text, glyphs, lines),
    hasUnreadNumber: hasUnreadNumber(text, glyphs),
    hasSubtitle: hasSubtitle(glyphs, otherGlyphs),
    isRepeated: getLines(otherGlyphs).some(
      line => toSearchKey(line.text) === toSearchKey(text),
    ),
  };
}
