export interface Neighbor {
  /** Where the descriptor starts in the searched words. */
  offset: number;
  distance: number;
}

/** Each group of four bits holds the number of its set bits. */
function countBitsPerNibble(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  return (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
}

/** The number of differing bits between two descriptors of three words. */
export function getHammingDistance(
  first: Int32Array,
  firstOffset: number,
  second: Int32Array,
  secondOffset: number,
): number {
  // A nibble of the sum is at most 12, so the three words share the last steps.
  const nibbles =
    (countBitsPerNibble(first[firstOffset]! ^ second[secondOffset]!) +
      countBitsPerNibble(first[firstOffset + 1]! ^ second[secondOffset + 1]!) +
      countBitsPerNibble(first[firstOffset + 2]! ^ second[secondOffset + 2]!)) |
    0;
  const bytes = (nibbles & 0x0f0f0f0f) + ((nibbles >>> 4) & 0x0f0f0f0f);
  return Math.imul(bytes, 0x01010101) >>> 24;
}

/** Collects the descriptors nearest to `query` over any number of scans. */
export class NeighborCollector {
  /** Nearest first. */
  readonly neighbors: Neighbor[] = [];

  constructor(
    private readonly query: Int32Array,
    private readonly maxCount: number,
    private maxDistance: number,
  ) {}

  scanRange(
    words: Int32Array,
    start: number,
    end: number,
    stride: number,
  ): void {
    for (let offset = start; offset < end; offset += stride) {
      const distance = getHammingDistance(this.query, 0, words, offset);
      if (distance <= this.maxDistance) this.addNeighbor({ offset, distance });
    }
  }

  private addNeighbor(neighbor: Neighbor): void {
    const { neighbors, maxCount } = this;
    let rank = Math.min(neighbors.length, maxCount - 1);
    for (
      ;
      rank > 0 && neighbors[rank - 1]!.distance > neighbor.distance;
      rank--
    ) {
      neighbors[rank] = neighbors[rank - 1]!;
    }
    neighbors[rank] = neighbor;
    if (neighbors.length === maxCount)
      this.maxDistance = neighbors[maxCount - 1]!.distance - 1;
  }
}
