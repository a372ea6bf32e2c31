import type { Size } from '../sheet/quad';
import type { Point } from '../types';

const NEIGHBOR_STEPS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

/** The indexes of two cells on opposite sides of a region's outline. */
export interface OutlineCrossing {
  inner: number;
  outer: number;
}

export function getPoint(index: number, { width }: Size): Point {
  return { x: index % width, y: Math.floor(index / width) };
}

/** The index `stepCount` steps from `index`, or null outside the plane. */
function moveIndex(
  index: number,
  step: Point,
  stepCount: number,
  { width, height }: Size,
): number | null {
  const x = (index % width) + step.x * stepCount;
  const y = Math.floor(index / width) + step.y * stepCount;
  return x >= 0 && y >= 0 && x < width && y < height ? y * width + x : null;
}

/** The 4-connected components of the indexes for which `isMember` holds. */
export function findRegions(
  size: Size,
  isMember: (index: number) => boolean,
): Set<number>[] {
  const isVisited = new Uint8Array(size.width * size.height);
  const regions: Set<number>[] = [];
  for (let seed = 0; seed < isVisited.length; seed++) {
    if (isVisited[seed] || !isMember(seed)) continue;
    const region = new Set([seed]);
    // Iterating a set also visits the entries that are added meanwhile.
    for (const index of region) {
      isVisited[index] = 1;
      for (const step of NEIGHBOR_STEPS) {
        const neighbor = moveIndex(index, step, 1, size);
        if (neighbor !== null && !isVisited[neighbor] && isMember(neighbor))
          region.add(neighbor);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** The pairs of cells that lie `distance` inside and outside the outline. */
export function listOutlineCrossings(
  region: Set<number>,
  size: Size,
  distance: number,
): OutlineCrossing[] {
  const crossings: OutlineCrossing[] = [];
  for (const index of region) {
    for (const step of NEIGHBOR_STEPS) {
      const neighbor = moveIndex(index, step, 1, size);
      if (neighbor === null || region.has(neighbor)) continue;
      const inner = moveIndex(index, step, 1 - distance, size) ?? index;
      const outer = moveIndex(index, step, distance, size);
      if (outer === null || region.has(outer)) continue;
      crossings.push({ inner: region.has(inner) ? inner : index, outer });
    }
  }
  return crossings;
}

/** The centroid as shares of the plane's width and height. */
export function getRegionCenter(region: Set<number>, size: Size): Point {
  const center = { x: 0, y: 0 };
  for (const index of region) {
    const { x, y } = getPoint(index, size);
    center.x += (x + 0.5) / size.width / region.size;
    center.y += (y + 0.5) / size.height / region.size;
  }
  return center;
}
