import { meanBy } from 'es-toolkit';
import { getBoxOffset } from '../../text/boxes';
import { getLetterSize } from '../../text/layout';
import { toSearchKey } from '../../text/searchKey';
import type { TextBox, TextLine, Transcript } from '../../text/types';

const MIN_SIZE_RATIO = 0.6;
const MAX_ANGLE_DIFFERENCE = 0.25;
const MIN_SHARED_CHARACTER_COUNT = 5;

export function getConfidence(
  distributions: Transcript['distributions'],
): number {
  return meanBy(distributions, symbols => Math.max(...Object.values(symbols)));
}

/** The gap in line heights, or null unless `next` continues `line` to the right. */
export function getWordGap(line: TextLine, next: TextLine): number | null {
  const [a, b] = [line.box, next.box];
  const offset = getBoxOffset(a, b);
  const sizes = [line, next].map(getLetterSize);
  const isSameRow =
    offset.x > 0 &&
    Math.abs(offset.y) < 0.4 * Math.min(a.height, b.height) &&
    Math.abs(a.angle - b.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.min(...sizes) >= MIN_SIZE_RATIO * Math.max(...sizes);
  const gap = offset.x - (a.width + b.width) / 2;
  return isSameRow ? gap / Math.min(a.height, b.height) : null;
}

function joinBoxes(a: TextBox, b: TextBox): TextBox {
  const distance = getBoxOffset(a, b).x;
  const width = distance + (a.width + b.width) / 2;
  const share = (width - a.width) / 2 / distance;
  return {
    center: {
      x: a.center.x + share * (b.center.x - a.center.x),
      y: a.center.y + share * (b.center.y - a.center.y),
    },
    width,
    height: (a.height + b.height) / 2,
    angle: (a.width > b.width ? a : b).angle,
  };
}

/** How many characters at the start of `next` repeat the end of `text`. */
function countRepeatedCharacters(text: string, next: string): number {
  for (let count = next.length; count > 0; count--) {
    const key = toSearchKey(next.slice(0, count));
    if (toSearchKey(text).endsWith(key)) return count;
  }
  return 0;
}

export function joinLines(line: TextLine, next: TextLine): TextLine {
  const repeatedCount = countRepeatedCharacters(line.text, next.text);
  // Boxes that overlap by a letter's width both hold that letter.
  const isOverlap =
    getWordGap(line, next)! <
    (next.text.slice(0, repeatedCount).includes(' ') ? 0 : -0.4);
  const skipped = next.text.slice(0, isOverlap ? repeatedCount : 0);
  const separator = /\p{L}$/u.test(skipped) ? '' : ' ';
  const distributions = [
    ...line.distributions,
    ...next.distributions.slice(toSearchKey(skipped).length),
  ];
  return {
    text: line.text + separator + next.text.slice(skipped.length),
    confidence: getConfidence(distributions),
    distributions,
    box: joinBoxes(line.box, next.box),
  };
}

/** Two readings of one row that each lack one of its ends give a third. */
export function stitchReadings(lines: TextLine[]): TextLine[] {
  const isStitchable = (line: TextLine, next: TextLine) =>
    (getWordGap(line, next) ?? 0) < -1 &&
    !next.text.includes(line.text) &&
    !line.text.includes(next.text) &&
    countRepeatedCharacters(line.text, next.text) >= MIN_SHARED_CHARACTER_COUNT;
  return lines.flatMap(line =>
    lines
      .filter(next => isStitchable(line, next))
      .map(next => joinLines(line, next)),
  );
}
