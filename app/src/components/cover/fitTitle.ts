import { clamp, sum, sumBy } from 'es-toolkit';

const MIN_FONT_SIZE = 9;
const LINE_HEIGHT_RATIO = 1.12;
/** The share of a text box that wrapped lines fill. */
const FILL_RATIO = 0.62;

/** An upper bound in ems, for capitals of Commissioner Bold. */
function getCharacterWidth(character: string): number {
  if (/[I.,:!'’]/.test(character)) return 0.36;
  return /[MW]/.test(character) || character > '\u2e7f' ? 1.02 : 0.72;
}

/** The largest text style at which upper-case `title` wraps between words. */
export function fitTitle(title: string, width: number, height: number) {
  const wordWidths = title
    .split(/\s+/)
    .map(word => sumBy(Array.from(word), getCharacterWidth));
  const totalWidth = sum(wordWidths) + 0.3 * wordWidths.length;
  const fontSize = clamp(
    Math.min(
      width / Math.max(...wordWidths),
      Math.sqrt((width * height * FILL_RATIO) / totalWidth / LINE_HEIGHT_RATIO),
    ),
    Math.max(MIN_FONT_SIZE, width / 14),
    Math.min(width / 2, height / 1.6),
  );
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return { fontSize, lineHeight, lineCount: Math.floor(height / lineHeight) };
}

/** "KK" for "King Kong", "GO" for "The Godfather". */
export function getMonogram(title: string): string {
  const words =
    title.toUpperCase().match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [];
  const mainWords = words.filter(
    word => !/^(THE|AN?|OF|AND|IN|ON|TO|VS)$/.test(word),
  );
  const [first = [], second = []] = (
    mainWords.length > 0 ? mainWords : words
  ).map(word => Array.from(word));
  return [first[0], second[0] ?? first[1]].join('');
}
