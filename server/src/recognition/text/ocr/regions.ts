/** The detector's probability of text for each pixel, row by row. */
export interface ProbabilityMap {
  values: Float32Array;
  width: number;
}

/** The indexes of a connected set of pixels. */
export type Region = number[];

/**
 * Grows all `regions` at the same pace over the pixels that are set in
 * `isFree`, and clears those.
 */
function growRegions(regions: Region[], isFree: Uint8Array, width: number) {
  const queue = regions.flat();
  const owners = regions.flatMap(region => region.map(() => region));
  const claimPixel = (pixel: number, owner: Region) => {
    if (!isFree[pixel]) return;
    isFree[pixel] = 0;
    owner.push(pixel);
    queue.push(pixel);
    owners.push(owner);
  };
  for (const pixel of queue) isFree[pixel] = 0;
  for (let index = 0; index < queue.length; index++) {
    const [pixel, owner] = [queue[index]!, owners[index]!];
    if (pixel >= width) claimPixel(pixel - width, owner);
    if (pixel + width < isFree.length) claimPixel(pixel + width, owner);
    if (pixel % width > 0) claimPixel(pixel - 1, owner);
    if (pixel % width < width - 1) claimPixel(pixel + 1, owner);
  }
}

function createMask({ values }: ProbabilityMap, threshold: number): Uint8Array {
  const mask = new Uint8Array(values.length);
  for (let pixel = 0; pixel < values.length; pixel++)
    mask[pixel] = Number(values[pixel]! >= threshold);
  return mask;
}

/** The connected regions whose probability is at least `threshold`. */
export function findRegions(map: ProbabilityMap, threshold: number): Region[] {
  const isFree = createMask(map, threshold);
  const regions: Region[] = [];
  for (
    let seed = isFree.indexOf(1);
    seed >= 0;
    seed = isFree.indexOf(1, seed)
  ) {
    const region = [seed];
    growRegions([region], isFree, map.width);
    regions.push(region);
  }
  return regions;
}

/** Gives each pixel of `region` to the nearest of `cores`, which lie within it. */
export function divideRegion(
  { values, width }: ProbabilityMap,
  region: Region,
  cores: Region[],
): Region[] {
  const isFree = new Uint8Array(values.length);
  for (const pixel of region) isFree[pixel] = 1;
  const parts = cores.map(core => [...core]);
  growRegions(parts, isFree, width);
  return parts;
}
