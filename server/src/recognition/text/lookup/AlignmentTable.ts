import { SYMBOL_COUNT, type Glyph } from './glyphs';

/** All scores and costs are natural logarithms of likelihood ratios. */
const UNREAD_SYMBOL_COST = 1.8;
const EXTRA_GLYPH_COST = 2.6;
const LINE_BREAK_COST = 0.4;
const WORD_EDGE_COST = 1;
/** Low, because OCR drops some of the spaces between words. */
const MID_WORD_EDGE_COST = 2;
/** Symbols of a longer key are ignored. */
export const MAX_ROW_COUNT = 256;

/** The last cell of a path through the table. */
export interface PathEnd {
  cell: number;
  score: number;
}

export const EMPTY_PATH: PathEnd = { cell: -1, score: 0 };

function getEdgeCost(isLineEdge: boolean, isWordEdge: boolean): number {
  if (isLineEdge) return 0;
  return isWordEdge ? WORD_EDGE_COST : MID_WORD_EDGE_COST;
}

/**
 * A weighted edit distance between a key and the graph of glyphs. Cell
 * (row, index) holds the best score of the key's first `row + 1` symbols on a
 * path that ends at glyph `index`. A path consists of runs of adjacent glyphs.
 */
export class AlignmentTable {
  private readonly scoresBySymbol: Float32Array[];
  private readonly startCosts: Float32Array;
  private readonly endCosts: Float32Array;
  /** The predecessors of glyph `i` are `links` from `linkOffsets[i]` on. */
  private readonly links: Int32Array;
  private readonly linkOffsets: Int32Array;
  private readonly linkCosts: Float32Array;
  private readonly scores: Float32Array;
  private readonly origins: Int32Array;
  private readonly isRunStart: Uint8Array;

  /** A run that starts in the smallest type costs `sizeCost` more than in the largest. */
  constructor(
    private readonly glyphs: Glyph[],
    sizeCost: number,
  ) {
    this.scoresBySymbol = Array.from(
      { length: SYMBOL_COUNT },
      (_, symbol) =>
        new Float32Array(glyphs.map(glyph => glyph.symbolScores[symbol]!)),
    );
    this.startCosts = Float32Array.from(
      glyphs,
      ({ position, isWordStart, prominence }) =>
        getEdgeCost(position === 0, isWordStart) + sizeCost * (1 - prominence),
    );
    this.endCosts = Float32Array.from(glyphs, ({ line, position, isWordEnd }) =>
      getEdgeCost(position === line.distributions.length - 1, isWordEnd),
    );
    this.links = Int32Array.from(glyphs.flatMap(glyph => glyph.predecessors));
    this.linkOffsets = new Int32Array(glyphs.length + 1);
    glyphs.forEach(({ predecessors }, index) => {
      this.linkOffsets[index + 1] =
        this.linkOffsets[index]! + predecessors.length;
    });
    this.linkCosts = Float32Array.from(glyphs, ({ position }) =>
      position === 0 ? LINE_BREAK_COST : 0,
    );
    this.scores = new Float32Array(MAX_ROW_COUNT * glyphs.length);
    this.origins = new Int32Array(this.scores.length);
    this.isRunStart = new Uint8Array(this.scores.length);
  }

  /**
   * Fills the rows of `symbols` from `firstRow` on. They continue the run of the
   * row above, or start a run after the path `entry`.
   */
  fillRows(symbols: string, firstRow: number, entry: PathEnd): PathEnd {
    for (let offset = 0; offset < symbols.length; offset++) {
      this.fillRow(
        this.scoresBySymbol[parseInt(symbols[offset]!, SYMBOL_COUNT)]!,
        firstRow + offset,
        entry.cell,
        entry.score - offset * UNREAD_SYMBOL_COST,
      );
    }
    const { scores, endCosts } = this;
    const rowStart = (firstRow + symbols.length - 1) * endCosts.length;
    const best = { cell: -1, score: -Infinity };
    for (let index = 0; index < endCosts.length; index++) {
      const score = scores[rowStart + index]! - endCosts[index]!;
      if (score <= best.score) continue;
      best.cell = rowStart + index;
      best.score = score;
    }
    return best;
  }

  /** The glyphs of each run of the path, in the order of the key. */
  traceRuns(end: PathEnd): Glyph[][] {
    const runs: Glyph[][] = [];
    let run: Glyph[] = [];
    for (let { cell } = end; cell >= 0; cell = this.origins[cell]!) {
      const glyph = this.glyphs[cell % this.glyphs.length]!;
      if (run.at(-1) !== glyph) run.push(glyph);
      if (!this.isRunStart[cell]) continue;
      runs.push(run.reverse());
      run = [];
    }
    return runs.reverse();
  }

  private fillRow(
    gains: Float32Array,
    row: number,
    entryCell: number,
    entryScore: number,
  ): void {
    const { scores, origins, isRunStart, startCosts } = this;
    const { links, linkOffsets, linkCosts } = this;
    const width = gains.length;
    const rowStart = row * width;
    for (let index = 0; index < width; index++) {
      const cell = rowStart + index;
      const startScore = entryScore - startCosts[index]! + gains[index]!;
      let best = startScore;
      let origin = entryCell;
      if (row > 0 && scores[cell - width]! - UNREAD_SYMBOL_COST > best) {
        best = scores[cell - width]! - UNREAD_SYMBOL_COST;
        origin = cell - width;
      }
      for (
        let link = linkOffsets[index]!;
        link < linkOffsets[index + 1]!;
        link++
      ) {
        const left = rowStart + links[link]!;
        const extraScore = scores[left]! - linkCosts[index]! - EXTRA_GLYPH_COST;
        if (extraScore > best) {
          best = extraScore;
          origin = left;
        }
        if (row === 0) continue;
        const matchScore =
          scores[left - width]! - linkCosts[index]! + gains[index]!;
        if (matchScore > best) {
          best = matchScore;
          origin = left - width;
        }
      }
      scores[cell] = best;
      origins[cell] = origin;
      isRunStart[cell] = best === startScore ? 1 : 0;
    }
  }
}
