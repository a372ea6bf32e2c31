import { titleSchema, type Prefill } from '@foldline/contract';
import { findKind, hasEventDate } from './kind';
import {
  getLetterSize,
  getReadingGap,
  isLegible,
  selectDistinctLines,
} from './layout';
import { isMinorWord } from './lookup/terms';
import type { TextLine } from './types';
import { findYears } from './years';

const MAX_HEADLINE_LINE_COUNT = 6;
const MAX_HEADLINE_GAP = 0.4;
const MIN_HEADLINE_SIZE_RATIO = 0.6;
const MIN_JUSTIFIED_SIZE_RATIO = 0.48;

function isHeadlinePart(line: TextLine, largest: TextLine): boolean {
  if (hasEventDate(line)) return false;
  const words = line.text.toLowerCase().match(/\p{L}+/gu) ?? [];
  // Designers set the lines of one title to one width, whatever their sizes.
  const isJustified = Math.abs(line.box.width / largest.box.width - 1) < 0.1;
  const minRatio = isJustified
    ? MIN_JUSTIFIED_SIZE_RATIO
    : MIN_HEADLINE_SIZE_RATIO;
  return (
    getLetterSize(line) >= minRatio * getLetterSize(largest) ||
    (words.length > 0 && words.every(isMinorWord))
  );
}

/** The largest line with its neighbors of similar size, in reading order. */
function findHeadline(lines: TextLine[]): TextLine[] {
  const [largest] = lines
    .filter(({ text }) => /\p{L}{3}/u.test(text))
    .sort((a, b) => getLetterSize(b) - getLetterSize(a));
  if (!largest) return [];
  const headline = [largest];
  const findNearest = (getGap: (line: TextLine) => number) =>
    lines
      .filter(
        line =>
          !headline.includes(line) &&
          isHeadlinePart(line, largest) &&
          getGap(line) <= MAX_HEADLINE_GAP,
      )
      .sort((a, b) => getGap(a) - getGap(b))
      .at(0);
  while (headline.length < MAX_HEADLINE_LINE_COUNT) {
    const previous = findNearest(line => getReadingGap(line, headline[0]!));
    const next = findNearest(line => getReadingGap(headline.at(-1)!, line));
    if (previous) headline.unshift(previous);
    else if (next) headline.push(next);
    else break;
  }
  return headline;
}

function formatWord(word: string, index: number, words: string[]): string {
  const lowerCase = word.toLowerCase();
  const isInnerWord = index > 0 && index < words.length - 1;
  if (isInnerWord && isMinorWord(lowerCase.replace('.', ''))) return lowerCase;
  const isRomanNumeral = /^[IVX]+$/.test(word);
  const isMixedCaseName = /^(\p{Lu}\p{Ll}+){2}$/u.test(word);
  if (isRomanNumeral || isMixedCaseName) return word;
  return lowerCase.replace(/(?<![\p{L}\d'’])\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

function formatHeadline(headline: TextLine[]): string {
  const words = headline.flatMap(({ text }) => text.split(/[\s"·]+/));
  return words
    .filter(Boolean)
    .map(formatWord)
    .join(' ')
    .replace(/[,:;-]+$/, '');
}

/** Initial values for manual entry, or null when nothing useful was read. */
export function getPrefill(
  lines: TextLine[],
  currentYear: number,
): Prefill | null {
  const legibleLines = selectDistinctLines(lines.filter(isLegible)).sort(
    (a, b) => getLetterSize(b) - getLetterSize(a),
  );
  const prefill = {
    title:
      titleSchema.safeParse(formatHeadline(findHeadline(legibleLines))).data ??
      null,
    year: findYears(legibleLines).find(year => year <= currentYear) ?? null,
    kind: findKind(lines),
  };
  return Object.values(prefill).some(value => value !== null) ? prefill : null;
}
