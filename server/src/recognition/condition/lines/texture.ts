import type { GrayImage } from '../../picture/grayImage';
import { CELL_SIZE, getLocalMean } from '../planes';

/** In cells. */
const TEXTURE_RADIUS = 2;
const TEXTURE_WEIGHT = 10;

/** For each cell, the mean ridge evidence around it. */
function measureDensity({ data, width, height }: GrayImage): GrayImage {
  const cellsPerPixel = 1 / CELL_SIZE;
  const grid = { width: width / CELL_SIZE, height: height / CELL_SIZE };
  const means = new Float32Array(grid.width * grid.height);
  for (let row = 0; row < height; row++) {
    const firstCell = Math.floor(row * cellsPerPixel) * grid.width;
    for (let column = 0; column < width; column++) {
      const evidence = data[row * width + column]!;
      if (evidence === 0) continue;
      means[firstCell + ((column * cellsPerPixel) | 0)]! +=
        evidence * cellsPerPixel * cellsPerPixel;
    }
  }
  return getLocalMean({ data: means, ...grid }, TEXTURE_RADIUS);
}

function attenuateRidges(
  { data, width, height }: GrayImage,
  density: GrayImage,
): void {
  const cellsPerPixel = 1 / CELL_SIZE;
  for (let row = 0; row < height; row++) {
    const firstCell = Math.floor(row * cellsPerPixel) * density.width;
    for (let column = 0; column < width; column++) {
      if (data[row * width + column] === 0) continue;
      const cell = firstCell + ((column * cellsPerPixel) | 0);
      data[row * width + column]! /= 1 + TEXTURE_WEIGHT * density.data[cell]!;
    }
  }
}

/**
 * Lettering and hatching have ridges in both directions, and damage has one.
 * Changes `ridgeMaps`, which holds pairs of perpendicular orientations.
 */
export function suppressTexture(ridgeMaps: GrayImage[]): void {
  const densities = ridgeMaps.map(measureDensity);
  ridgeMaps.forEach((ridges, index) =>
    attenuateRidges(
      ridges,
      densities[index % 2 === 0 ? index + 1 : index - 1]!,
    ),
  );
}
