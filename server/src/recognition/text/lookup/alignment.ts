import { SYMBOL_COUNT, type Glyph } from './glyphs';

/** All scores and costs are natural logarithms of likelihood ratios. */
export const PERFECT_SYMBOL_SCORE = Math.log(10);
const UNREAD_SYMBOL_COST = 1.8;
const EXTRA_GLYPH_COST = 2.6;
const LINE_BREAK_COST = 0.4;
const WORD_EDGE_COST = 1;
/** Low, because OCR drops some of the spaces between words. */
const MID_WORD_EDGE_COST = 2;

export interface Alignment {
  /** How much likelier the glyphs are given the key than given other text. */
  score: number;
  /** The glyphs that stand for the key's symbols, in reading order. */
  glyphs: Glyph[];
}

/** Gives the best occurrence of a search key on the poster. */
export type Aligner = (key: string) => Alignment;

function getEdgeCost(isLineEdge: boolean, isWordEdge: boolean): number {
  if (isLineEdge) return 0;
  return isWordEdge ? WORD_EDGE_COST : MID_WORD_EDGE_COST;
}

/** Of two equal occurrences, the one in larger type wins. */
function getSizeCost({ prominence }: Glyph): number {
  return 3 * (1 - prominence);
}

/** The glyphs as flat arrays, for the inner loop. */
function createGraph(glyphs: Glyph[]) {
  return {
    glyphs,
    scoresBySymbol: Array.from({ length: SYMBOL_COUNT }, (_, symbol) =>
      Float32Array.from(glyphs, glyph => glyph.symbolScores[symbol]!),
    ),
    startCosts: Float32Array.from(
      glyphs,
      glyph =>
        getEdgeCost(glyph.position === 0, glyph.isWordStart) +
        getSizeCost(glyph),
    ),
    endCosts: Float32Array.from(glyphs, ({ line, position, isWordEnd }) =>
      getEdgeCost(position === line.distributions.length - 1, isWordEnd),
    ),
  };
}
type Graph = ReturnType<typeof createGraph>;

/**
 * Cell (row, index) holds the best score of the key's first `row + 1` symbols
 * on a path that ends at glyph `index`, and the cell that it came from.
 */
function fillTable({ glyphs, scoresBySymbol, startCosts }: Graph, key: string) {
  const width = glyphs.length;
  const scores = new Float32Array(key.length * width).fill(-Infinity);
  const origins = new Int32Array(key.length * width);
  const relax = (cell: number, origin: number, score: number) => {
    if (score <= scores[cell]!) return;
    scores[cell] = score;
    origins[cell] = origin;
  };
  for (let row = 0; row < key.length; row++) {
    const symbolScores = scoresBySymbol[parseInt(key[row]!, 36)]!;
    for (let index = 0; index < width; index++) {
      const cell = row * width + index;
      const { predecessors, position } = glyphs[index]!;
      const gain = symbolScores[index]!;
      const stepCost = position === 0 ? LINE_BREAK_COST : 0;
      relax(cell, -1, gain - startCosts[index]! - row * UNREAD_SYMBOL_COST);
      for (const predecessor of predecessors) {
        const left = row * width + predecessor;
        relax(cell, left, scores[left]! - stepCost - EXTRA_GLYPH_COST);
        if (row > 0)
          relax(cell, left - width, scores[left - width]! - stepCost + gain);
      }
      if (row > 0)
        relax(cell, cell - width, scores[cell - width]! - UNREAD_SYMBOL_COST);
    }
  }
  return { scores, origins };
}

function alignKey(graph: Graph, key: string): Alignment {
  const width = graph.glyphs.length;
  if (width === 0 || key === '') return { score: 0, glyphs: [] };
  const { scores, origins } = fillTable(graph, key);
  const totals = scores
    .subarray(-width)
    .map((score, index) => score - graph.endCosts[index]!);
  const total = totals.reduce((a, b) => Math.max(a, b));
  const path = new Set<Glyph>();
  const lastCell = scores.length - width + totals.indexOf(total);
  for (let cell = lastCell; cell >= 0; cell = origins[cell]!) {
    path.add(graph.glyphs[cell % width]!);
  }
  const glyphs = [...path].reverse();
  return { score: total + getSizeCost(glyphs[0]!), glyphs };
}

export function createAligner(glyphs: Glyph[]): Aligner {
  const graph = createGraph(glyphs);
  const cache = new Map<string, Alignment>();
  return key => {
    const alignment = cache.get(key) ?? alignKey(graph, key);
    cache.set(key, alignment);
    return alignment;
  };
}
