import { getLetterSize, getReadingGap, isLegible } from '../layout';
import { toSearchKey } from '../searchKey';
import { normalizeText } from '../../../catalog/normalizeTitle';
import type { TextLine } from '../types';

const MAX_READING_GAP = 1.2;
const MAX_PREDECESSOR_COUNT = 6;
export const SYMBOL_COUNT = 36;
/** The chance that two unrelated letters of running text are the same. */
const CHANCE_PROBABILITY = 0.1;
/** Characters that display type often draws alike. */
const LOOKALIKE_GROUPS = ['il1', 'o0dq', 's5', 'b8', 'uv', 'z2'];
const LOOKALIKE_SHARE = 0.25;

/** One letter or digit on the poster. Glyphs form a graph in reading order. */
export interface Glyph {
  line: TextLine;
  /** The position in the line's search key. */
  position: number;
  /** The letter size relative to the largest legible line, at most 1. */
  prominence: number;
  /** The log likelihood ratio of each symbol, indexed by its base-36 value. */
  symbolScores: Float32Array;
  /** Indexes of the glyphs that can come right before this one. All are lower. */
  predecessors: number[];
  isWordStart: boolean;
  isWordEnd: boolean;
}

function getSymbolScores(distribution: Record<string, number>): Float32Array {
  const confidence = Math.max(...Object.values(distribution));
  const probabilities = new Float32Array(SYMBOL_COUNT).fill(
    0.005 + 0.06 * (1 - confidence),
  );
  for (const [symbol, probability] of Object.entries(distribution)) {
    const group =
      LOOKALIKE_GROUPS.find(symbols => symbols.includes(symbol)) ?? symbol;
    for (const other of group) {
      probabilities[parseInt(other, 36)]! +=
        probability * (other === symbol ? 1 : LOOKALIKE_SHARE);
    }
  }
  return probabilities.map(probability =>
    Math.log(Math.min(1, probability) / CHANCE_PROBABILITY),
  );
}

function findPreviousLines(line: TextLine, lines: TextLine[]): TextLine[] {
  return lines
    .filter(previous => getReadingGap(previous, line) <= MAX_READING_GAP)
    .sort((a, b) => getReadingGap(a, line) - getReadingGap(b, line))
    .slice(0, MAX_PREDECESSOR_COUNT);
}

function findWordBoundaries(text: string): Set<number> {
  let position = 0;
  const wordEnds = normalizeText(text)
    .split(' ')
    .map(word => (position += toSearchKey(word).length));
  return new Set([0, ...wordEnds]);
}

/** Joins neighboring lines, so that a title or name can run across several. */
export function createGlyphs(lines: TextLine[]): Glyph[] {
  const largestSize = Math.max(
    0,
    ...lines
      .filter(line => isLegible(line) && line.distributions.length >= 3)
      .map(getLetterSize),
  );
  const glyphs: Glyph[] = [];
  const visitedLines = new Set<TextLine>();
  const lastGlyphIndexes = new Map<TextLine, number>();

  function appendLine(line: TextLine): void {
    if (visitedLines.has(line)) return;
    visitedLines.add(line);
    const previousLines = findPreviousLines(line, lines);
    previousLines.forEach(appendLine);
    const entries = previousLines.flatMap(
      previous => lastGlyphIndexes.get(previous) ?? [],
    );
    const boundaries = findWordBoundaries(line.text);
    line.distributions.forEach((distribution, position) => {
      glyphs.push({
        line,
        position,
        prominence: Math.min(1, getLetterSize(line) / largestSize),
        symbolScores: getSymbolScores(distribution),
        predecessors: position === 0 ? entries : [glyphs.length - 1],
        isWordStart: boundaries.has(position),
        isWordEnd: boundaries.has(position + 1),
      });
    });
    lastGlyphIndexes.set(line, glyphs.length - 1);
  }

  lines.forEach(appendLine);
  return glyphs;
}

export function getLines(glyphs: Glyph[]): TextLine[] {
  return [...new Set(glyphs.map(({ line }) => line))];
}
