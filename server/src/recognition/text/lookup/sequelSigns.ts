import { isOverlapping } from '../boxes';
import { getLetterSize, getReadingGap, isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextLine } from '../types';
import { getLines, type Glyph } from './glyphs';
import { parseSequelTitle } from './terms';

const SEQUEL_SUFFIX =
  /^((part|chapter|vol|volume|episode)([\dilvx]{1,4}|two|three|four)|(no)?[2-9]|[il1]{2,3}|iv|vi{1,3})$/;

const BILLING_OR_TAGLINE =
  /starring|\bwith\b|\bby\b|colou?r|pictur|film|produc|present|coming|theat|\d|[.!?]$/i;

/** True when a number that is not part of the title comes right after it. */
export function hasSequelSuffix(
  title: string,
  glyphs: Glyph[],
  lines: TextLine[],
): boolean {
  const { numerals } = parseSequelTitle(title);
  const isOtherNumber = (key: string) =>
    SEQUEL_SUFFIX.test(key) &&
    !numerals.includes(key.replace(/^(no|part)/, ''));
  const last = glyphs.at(-1);
  if (!last) return false;
  const lineKey = toSearchKey(last.line.text);
  const remainder = lineKey.slice(last.position + 1);
  if (remainder) return isOtherNumber(remainder);
  return lines.filter(isLegible).some(line => {
    const key = toSearchKey(line.text);
    // A wider crop of the same line may have gained the number.
    if (isOverlapping(line.box, last.line.box))
      return (
        key.startsWith(lineKey) && isOtherNumber(key.slice(lineKey.length))
      );
    return (
      getReadingGap(last.line, line) <= 0.6 &&
      getLetterSize(line) >= 0.4 * getLetterSize(last.line) &&
      isOtherNumber(key)
    );
  });
}

/** True when `title` has a sequel's number and the glyphs do not. */
export function hasUnreadNumber(title: string, glyphs: Glyph[]): boolean {
  const { numerals } = parseSequelTitle(title);
  const key = glyphs
    .map(({ line, position }) => toSearchKey(line.text)[position])
    .join('')
    .replace(/[l1]/g, 'i');
  const isRead = (numeral: string) =>
    key.endsWith(numeral) ||
    (numeral !== 'v' && title.includes(':') && key.includes(numeral));
  return numerals.length > 0 && !numerals.some(isRead);
}

/** True when a short line that may be a sequel's subtitle follows the title. */
export function hasSubtitle(
  titleGlyphs: Glyph[],
  otherGlyphs: Glyph[],
): boolean {
  const lastLine = titleGlyphs.at(-1)?.line;
  if (!lastLine) return false;
  return getLines(otherGlyphs).some(line => {
    const { length } = line.distributions;
    const sizeRatio = getLetterSize(line) / getLetterSize(lastLine);
    return (
      length >= 5 &&
      length <= 24 &&
      sizeRatio >= 0.45 &&
      isLegible(line) &&
      getReadingGap(lastLine, line) < 0.3 &&
      !BILLING_OR_TAGLINE.test(line.text) &&
      otherGlyphs.filter(glyph => glyph.line === line).length === length
    );
  });
}
