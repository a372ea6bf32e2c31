import { samplePixel, type GrayImage } from '../picture/grayImage';
import type { Size } from '../sheet/quad';
import type { Point, RgbImage } from '../types';

export type Color = [red: number, green: number, blue: number];
export type ColorPlanes = [red: GrayImage, green: GrayImage, blue: GrayImage];

/** Color is analyzed on square cells with a side of this many pixels. */
export const CELL_SIZE = 4;

/** For planes of cells. A call per element is too slow at full resolution. */
export function createPlane(
  { width, height }: Size,
  getValue: (index: number) => number,
): GrayImage {
  const data = new Float32Array(width * height);
  for (let index = 0; index < data.length; index++)
    data[index] = getValue(index);
  return { data, width, height };
}

export function mapChannels<Value>(
  getValue: (channel: 0 | 1 | 2) => Value,
): [Value, Value, Value] {
  return [getValue(0), getValue(1), getValue(2)];
}

/** The mean color of each cell. Both sides must be multiples of CELL_SIZE. */
export function reduceToCells(image: RgbImage): ColorPlanes {
  const width = image.width / CELL_SIZE;
  const height = image.height / CELL_SIZE;
  const [red, green, blue] = mapChannels(
    () => new Float32Array(width * height),
  );
  const pixels = image.data;
  const weight = 1 / (CELL_SIZE * CELL_SIZE);
  let offset = 0;
  for (let row = 0; row < image.height; row++) {
    const firstCell = Math.floor(row / CELL_SIZE) * width;
    for (let cell = firstCell; cell < firstCell + width; cell++) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let step = 0; step < CELL_SIZE; step++) {
        redSum += pixels[offset++]!;
        greenSum += pixels[offset++]!;
        blueSum += pixels[offset++]!;
      }
      red[cell]! += weight * redSum;
      green[cell]! += weight * greenSum;
      blue[cell]! += weight * blueSum;
    }
  }
  return [
    { data: red, width, height },
    { data: green, width, height },
    { data: blue, width, height },
  ];
}

/** Interpolates a plane of cells at `point`, which is in pixels. */
export function sampleCells(plane: GrayImage, { x, y }: Point): number {
  return samplePixel(plane, x / CELL_SIZE - 0.5, y / CELL_SIZE - 0.5);
}

export function getLuma([red, green, blue]: ColorPlanes): GrayImage {
  return createPlane(
    red,
    index =>
      0.3 * red.data[index]! +
      0.59 * green.data[index]! +
      0.11 * blue.data[index]!,
  );
}

function averageRowsAndTranspose(
  { data, width, height }: GrayImage,
  radius: number,
): GrayImage {
  const output = new Float32Array(data.length);
  const sums = new Float64Array(width + 1);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      sums[column + 1] = sums[column]! + data[row * width + column]!;
    }
    for (let column = 0; column < width; column++) {
      const start = Math.max(0, column - radius);
      const end = Math.min(width, column + radius + 1);
      output[column * height + row] =
        (sums[end]! - sums[start]!) / (end - start);
    }
  }
  return { data: output, width: height, height: width };
}

/** A box filter with a side of 2 · `radius` + 1. */
export function getLocalMean(plane: GrayImage, radius: number): GrayImage {
  return averageRowsAndTranspose(
    averageRowsAndTranspose(plane, radius),
    radius,
  );
}

export function multiplyPlanes(first: GrayImage, second: GrayImage): GrayImage {
  const data = new Float32Array(first.data.length);
  for (let index = 0; index < data.length; index++) {
    data[index] = first.data[index]! * second.data[index]!;
  }
  return { data, width: first.width, height: first.height };
}

function stretchRowsAndTranspose(
  { data, width, height }: GrayImage,
  length: number,
): GrayImage {
  const output = new Float32Array(length * height);
  for (let column = 0; column < length; column++) {
    const x = Math.max(0, ((column + 0.5) * width) / length - 0.5);
    const left = Math.floor(x);
    const right = Math.min(width - 1, left + 1);
    const weight = x - left;
    for (let row = 0; row < height; row++) {
      output[column * height + row] =
        data[row * width + left]! * (1 - weight) +
        data[row * width + right]! * weight;
    }
  }
  return { data: output, width: height, height: length };
}

/** Bilinear interpolation. */
export function enlargePlane(
  plane: GrayImage,
  { width, height }: Size,
): GrayImage {
  return stretchRowsAndTranspose(stretchRowsAndTranspose(plane, width), height);
}

/** The largest difference of a channel. */
export function getColorDistance(first: Color, second: Color): number {
  return Math.max(
    ...mapChannels(channel => Math.abs(first[channel] - second[channel])),
  );
}
