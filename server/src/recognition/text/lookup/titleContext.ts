import { getLetterSize, getReadingGap, isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextLine } from '../types';
import type { Glyph } from './glyphs';

/** Matches search keys, which have no spaces: "from the makers of". */
const CITATION_CUE =
  /(director|producer|creator|maker|writer|author|studio|team|star)s?(of|behind)|(brought|gave)you|fromthe(acclaimed|visionary)?(director|producer|creator|maker)/;
const SEQUEL_SUFFIX =
  /^((part|chapter|vol|volume|episode)\w{1,5}|(no)?[2-9]|[il1]{2,3}|iv|vi{0,3})$/;

/** True when the glyphs follow a cue such as "from the makers of". */
export function isCitedTitle([first]: Glyph[], lines: TextLine[]): boolean {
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
export function hasSequelSuffix(glyphs: Glyph[], lines: TextLine[]): boolean {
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

/**
 * The share of its text block that the title fills. Words of a tagline or of a
 * longer title leave the rest of their lines, and similar lines nearby, over.
 */
export function getBlockShare(
  titleGlyphs: Glyph[],
  otherGlyphs: Glyph[],
): number {
  const titleLines = [...new Set(titleGlyphs.map(({ line }) => line))];
  const isInBlock = (line: TextLine) =>
    titleLines.some(
      titleLine =>
        line === titleLine ||
        (isLegible(line) &&
          Math.abs(Math.log(getLetterSize(line) / getLetterSize(titleLine))) <
            0.35 &&
          Math.min(
            getReadingGap(line, titleLine),
            getReadingGap(titleLine, line),
          ) < 0.5),
    );
  const blockLines = new Set(
    [...new Set(otherGlyphs.map(({ line }) => line))].filter(isInBlock),
  );
  const otherCount = otherGlyphs.filter(({ line }) =>
    blockLines.has(line),
  ).length;
  return titleGlyphs.length / Math.max(1, titleGlyphs.length + otherCount);
}
