import type { GrayImage } from '../picture/grayImage';
import { createPlane, getLocalMean } from './planes';
import { getQuantile } from '../statistics';
import type { Comparison } from './reference/compareWithReference';
import { findRegions, listOutlineCrossings } from './regions';
import type { SheetView } from './sheetView';

/** In gray levels. */
const MIN_EXCESS_LIGHT = 45;
const MIN_CLIPPED_LEVEL = 235;
const MIN_HALO_DROP = 12;
const MIN_CELL_COUNT = 40;
/** The halo is sampled this many cells outside the clipped area. */
const NEAR_DISTANCE = 2;
const FAR_DISTANCE = 5;
/** At a printed edge, nearly all of the drop occurs within NEAR_DISTANCE. */
const MAX_NEAR_DROP_SHARE = 0.6;
/** A halo hides about this many times the area that is clipped. */
const HALO_AREA_FACTOR = 3;

function countCells(regions: Set<number>[]): number {
  return regions.reduce((sum, { size }) => sum + size, 0);
}

/** True when brightness falls off gradually on most sides of `region`. */
function hasHalo(region: Set<number>, whiteness: GrayImage): boolean {
  const listDrops = (distance: number) =>
    listOutlineCrossings(region, whiteness, distance).map(
      ({ outer }) => MIN_CLIPPED_LEVEL - whiteness.data[outer]!,
    );
  const [nearDrops, farDrops] = [
    listDrops(NEAR_DISTANCE),
    listDrops(FAR_DISTANCE),
  ];
  return (
    getQuantile(farDrops, 0.15) >= MIN_HALO_DROP &&
    [0.5, 0.9].every(
      share =>
        getQuantile(nearDrops, share) <=
        MAX_NEAR_DROP_SHARE * getQuantile(farDrops, share),
    )
  );
}

/** White paper also clips, but it ends at a sharp edge and has no halo. */
function countClippedCells({
  cells: [red, green, blue],
  visibility,
}: SheetView): number {
  const whiteness = createPlane(
    red,
    index =>
      visibility.data[index]! *
      Math.min(red.data[index]!, green.data[index]!, blue.data[index]!),
  );
  return countCells(
    findRegions(
      whiteness,
      index => whiteness.data[index]! >= MIN_CLIPPED_LEVEL,
    ).filter(
      region => region.size >= MIN_CELL_COUNT && hasHalo(region, whiteness),
    ),
  );
}

function countVeiledCells(
  { visibility }: SheetView,
  { excessLight }: Comparison,
): number {
  // The mean keeps thin lines, such as tears, below the threshold.
  const { data } = getLocalMean(excessLight, 2);
  return data.filter(
    (excess, index) =>
      excess >= MIN_EXCESS_LIGHT && visibility.data[index] === 1,
  ).length;
}

/** The share of the sheet that reflections hide. */
export function measureGlareShare(
  view: SheetView,
  comparison: Comparison | null,
): number {
  const cellCount = comparison
    ? countVeiledCells(view, comparison)
    : HALO_AREA_FACTOR * countClippedCells(view);
  return cellCount / view.visibility.data.length;
}
