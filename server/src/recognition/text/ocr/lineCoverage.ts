import { sumBy } from 'es-toolkit';
import {
  cropBox,
  getCoveredShare,
  isInMargin,
  isOverlapping,
  isStacked,
} from '../boxes';
import { isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import type { TextBox, TextLine } from '../types';
import {
  CERTAIN_CONFIDENCE,
  MIN_HEADLINE_HEIGHT,
  scoreReading,
} from './readLine';

/** The share of a box that each of two rows must cover for it to span them. */
const MIN_SPANNED_ROW_SHARE = 0.17;
const CONFIDENCE_TOLERANCE = 0.03;

/** Small print is not worth a second reading, however doubtful the first. */
function isFinalReading({ confidence, box, distributions }: TextLine): boolean {
  const isSmallPrint =
    box.height < MIN_HEADLINE_HEIGHT && distributions.length > 20;
  return confidence >= CERTAIN_CONFIDENCE || isSmallPrint;
}

export function isAlreadyRead(box: TextBox, lines: TextLine[]): boolean {
  // Passes disagree on a line's margins, so only its middle must be covered.
  const margin = Math.min(0.25, (0.3 * box.height) / box.width);
  const middle = cropBox(box, {
    left: margin,
    right: 1 - margin,
    top: 0.25,
    bottom: 0.75,
  });
  const coveredShare = sumBy(
    lines.filter(line => isFinalReading(line) && !isInMargin(box, line.box)),
    line => getCoveredShare(middle, line.box),
  );
  return coveredShare > 0.85;
}

export function isLegibleWord(line: TextLine): boolean {
  return isLegible(line) && line.distributions.length >= 4;
}

/** A box over several rows gives a mixture of their letters. */
export function spansRows(box: TextBox, lines: TextLine[]): boolean {
  const rows = lines
    .filter(line => isLegibleWord(line) && line.box.height < 0.7 * box.height)
    .map(line => line.box)
    .filter(row => getCoveredShare(box, row) >= MIN_SPANNED_ROW_SHARE);
  return rows.some(a => rows.some(b => isStacked(a, b)));
}

function containsLine(line: TextLine, part: TextLine): boolean {
  return (
    isOverlapping(line.box, part.box) &&
    toSearchKey(line.text).includes(toSearchKey(part.text))
  );
}

/** Keeps differing readings of one region, but none that a better one contains. */
export function mergeLine(lines: TextLine[], line: TextLine): TextLine[] {
  const isWorse = (a: TextLine, b: TextLine) =>
    containsLine(b, a) &&
    scoreReading(a) <= scoreReading(b) &&
    a.confidence <= b.confidence + CONFIDENCE_TOLERANCE;
  if (lines.some(other => isWorse(line, other))) return lines;
  return [...lines.filter(other => !isWorse(other, line)), line];
}
