import { meanBy } from 'es-toolkit';
import { isStacked } from '../boxes';
import type { TextBox } from '../types';
import { fitBox } from './fitBox';
import {
  divideRegion,
  findRegions,
  type ProbabilityMap,
  type Region,
} from './regions';

/** Far below PaddleOCR's defaults: recognition discards what is not text. */
const MIN_PIXEL_PROBABILITY = 0.03;
const MIN_BOX_PROBABILITY = 0.15;
/** At this probability, rows that touch at the lower one come apart. */
const CORE_PROBABILITY = 0.6;
const MIN_PIXEL_COUNT = 20;

function fitRegion({ width }: ProbabilityMap, region: Region): TextBox {
  return fitBox(
    region.map(pixel => ({
      x: (pixel % width) + 0.5,
      y: Math.floor(pixel / width) + 0.5,
    })),
  );
}

/** A box for each line of text in `map`, in its pixels. */
export function extractBoxes(map: ProbabilityMap): TextBox[] {
  const findLargeRegions = (threshold: number) =>
    findRegions(map, threshold).filter(
      ({ length }) => length >= MIN_PIXEL_COUNT,
    );
  const coresBySeed = new Map(
    findLargeRegions(CORE_PROBABILITY).map(core => [core[0]!, core]),
  );
  return findLargeRegions(MIN_PIXEL_PROBABILITY)
    .filter(
      region =>
        meanBy(region, pixel => map.values[pixel]!) >= MIN_BOX_PROBABILITY,
    )
    .flatMap(region => {
      const cores = region
        .filter(pixel => coresBySeed.has(pixel))
        .map(seed => coresBySeed.get(seed)!);
      if (cores.length < 2) return [region];
      const boxes = cores.map(core => fitRegion(map, core));
      const hasRows = boxes.some(a => boxes.some(b => isStacked(a, b)));
      return hasRows ? divideRegion(map, region, cores) : [region];
    })
    .map(region => fitRegion(map, region));
}
