import { getBoxOffset, isOverlapping } from './boxes';
import type { TextLine, Transcript } from './types';

/** Lines below this confidence are often artwork that was mistaken for text. */
const LEGIBLE_CONFIDENCE = 0.8;

/** The side of a square with the area of one letter, so condensed type is small. */
export function getLetterSize({ box, distributions }: TextLine): number {
  return Math.min(
    box.height,
    Math.sqrt((box.width * box.height) / distributions.length),
  );
}

export function isLegible(line: TextLine): boolean {
  return line.confidence >= LEGIBLE_CONFIDENCE;
}

/**
 * The gap from `line` to `next` in line heights, or Infinity when `next` is
 * neither to its right nor below it.
 */
export function getReadingGap(
  { box: a }: TextLine,
  { box: b }: TextLine,
): number {
  if (isOverlapping(a, b)) return Infinity;
  const offset = getBoxOffset(a, b);
  const height = Math.max(a.height, b.height);
  const gapX = (Math.abs(offset.x) - (a.width + b.width) / 2) / height;
  const gapY = (offset.y - (a.height + b.height) / 2) / height;
  const isSameRow = Math.abs(offset.y) < height / 2 && gapX > -1;
  // Word spaces are wider than the gaps between rows.
  if (isSameRow) return offset.x > 0 ? Math.max(gapX, 0) / 2 : Infinity;
  return offset.y > 0 ? Math.max(gapY, gapX / 2, 0) : Infinity;
}

/** About the number of correct characters: doubtful ones count for little. */
export function scoreTranscript({ distributions }: Transcript): number {
  return distributions.reduce(
    (sum, distribution) => sum + Math.max(...Object.values(distribution)) ** 4,
    0,
  );
}

/** Keeps only the best of several readings of one region. */
export function selectDistinctLines(lines: TextLine[]): TextLine[] {
  // A clean reading beats one that gained a doubtful letter from the artwork.
  const getScore = (line: TextLine) =>
    scoreTranscript(line) * line.confidence ** 4;
  const ranked = lines.toSorted((a, b) => getScore(b) - getScore(a));
  const distinct: TextLine[] = [];
  for (const line of ranked) {
    const isRepeat = distinct.some(
      other =>
        isOverlapping(other.box, line.box) &&
        line.box.height < 2.5 * other.box.height,
    );
    if (!isRepeat) distinct.push(line);
  }
  return distinct;
}
