export interface Neighbor {
  /** Where the descriptor starts in the searched words. */
  offset: number;
  distance: number;
}

function countSetBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** The number of differing bits between two descriptors of three words. */
export function getHammingDistance(
  first: Int32Array,
  firstOffset: number,
  second: Int32Array,
  secondOffset: number,
): number {
  return (
    countSetBits(first[firstOffset]! ^ second[secondOffset]!) +
    countSetBits(first[firstOffset + 1]! ^ second[secondOffset + 1]!) +
    countSetBits(first[firstOffset + 2]! ^ second[secondOffset + 2]!)
  );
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
