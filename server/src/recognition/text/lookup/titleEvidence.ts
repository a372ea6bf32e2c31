import { getLetterSize, getReadingGap, isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextLine } from '../types';
import { getLines, type Glyph } from './glyphs';
import type { TitleMatch } from './matchTitle';
import { getMajorWords, getSequelNumerals } from './terms';

/** Matches search keys, which have no spaces: "from the makers of". */
const CITATION_CUE =
  /(director|producer|creator|maker|writer|author|studio|team|star)s?(of|behind)|(brought|gave)you|[fe]romthe(acclaimed|visionary)?(director|producer|creator|maker)/;
const SEQUEL_SUFFIX =
  /^((part|chapter|vol|volume|episode)([\dilvx]{1,4}|two|three|four)|(no)?[2-9]|[il1]{2,3}|iv|vi{0,3})$/;

export interface TitleEvidence extends TitleMatch {
  /** The search key of the title's major words. */
  key: string;
  /** The letter size relative to the largest on the poster. */
  prominence: number;
  /** The width of its widest line, in long edges of the sheet. */
  width: number;
  blockShare: number;
  /** Its share of the area of all lettering other than names. */
  areaShare: number;
  isCited: boolean;
  hasSequelSuffix: boolean;
  hasUnreadNumber: boolean;
  hasAdjoiningText: boolean;
}

/** True when the glyphs follow a cue such as "from the makers of". */
function isCitedTitle([first]: Glyph[], lines: TextLine[]): boolean {
  if (!first) return false;
  if (CITATION_CUE.test(toSearchKey(first.line.text).slice(0, first.position)))
    return true;
  return lines.some(
    line =>
      getReadingGap(line, first.line) <= 2 &&
      getLetterSize(first.line) < 2.2 * getLetterSize(line) &&
      CITATION_CUE.test(toSearchKey(line.text)),
  );
}

/** True when a number that is not part of the title comes right after it. */
function hasSequelSuffix(glyphs: Glyph[], lines: TextLine[]): boolean {
  const last = glyphs.at(-1);
  if (!last) return false;
  const remainder = toSearchKey(last.line.text).slice(last.position + 1);
  if (remainder) return SEQUEL_SUFFIX.test(remainder);
  return lines.some(
    line =>
      getReadingGap(last.line, line) <= 0.6 &&
      getLetterSize(line) >= 0.4 * getLetterSize(last.line) &&
      SEQUEL_SUFFIX.test(toSearchKey(line.text)),
  );
}

/** True when `title` ends in a sequel's number and the glyphs do not. */
function hasUnreadNumber(title: string, glyphs: Glyph[]): boolean {
  const numerals = getSequelNumerals(title);
  const ending = glyphs
    .slice(-4)
    .map(({ line, position }) => toSearchKey(line.text)[position])
    .join('')
    .replace(/[l1]/g, 'i');
  return (
    numerals.length > 0 && !numerals.some(numeral => ending.endsWith(numeral))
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

/** True when sizable text that may be a sequel's subtitle touches the title. */
function hasAdjoiningText(titleGlyphs: Glyph[], otherGlyphs: Glyph[]): boolean {
  const titleLines = getLines(titleGlyphs);
  const titleSize = Math.max(...titleLines.map(getLetterSize));
  return getLines(otherGlyphs).some(line => {
    const otherCount = otherGlyphs.filter(glyph => glyph.line === line).length;
    if (titleLines.includes(line)) return otherCount > 3 && otherCount < 20;
    return (
      otherCount === line.distributions.length &&
      getLetterSize(line) >= 0.35 * titleSize &&
      titleLines.some(titleLine => getReadingGap(titleLine, line) < 0.3)
    );
  });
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
  title: string,
  match: TitleMatch,
  otherGlyphs: Glyph[],
  lines: TextLine[],
): TitleEvidence {
  const { glyphs } = match;
  return {
    ...match,
    key: getMajorWords(title).join(''),
    prominence: glyphs.reduce(
      (sum, glyph) => sum + glyph.prominence / glyphs.length,
      0,
    ),
    width: Math.max(0, ...getLines(glyphs).map(({ box }) => box.width)),
    blockShare: getBlockShare(glyphs, otherGlyphs),
    areaShare: getAreaShare(glyphs, otherGlyphs),
    isCited: isCitedTitle(glyphs, lines),
    hasSequelSuffix: hasSequelSuffix(glyphs, lines),
    hasUnreadNumber: hasUnreadNumber(title, glyphs),
    hasAdjoiningText: hasAdjoiningText(glyphs, otherGlyphs),
  };
}
