import type { GrayImage } from '../picture/grayImage';
import type { Point } from '../types';
import { SURROUND_WIDTH } from './sheetView';
import { getMedian, getQuantile } from '../statistics';

const TILE_SIZE = 24;
/** An edge's contrast is measured this many steps to each side of it. */
const EDGE_RADIUS = 5;
/** Tiles with less than this share of the typical high contrast hold noise. */
const MIN_CONTRAST_SHARE = 0.4;
const MIN_CONTRAST = 10;
const SHARPEST_TILE_SHARE = 0.15;
const OUTLINE_SAMPLE_SHARES = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
/** Across a weaker outline, noise would pass for a sharp edge. */
const MIN_OUTLINE_CONTRAST = 30;
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

function measureTile(
  { data, width }: GrayImage,
  start: number,
  stride: number,
) {
  const reach = EDGE_RADIUS * stride;
  let contrast = 0;
  let slope = 0;
  for (let row = 0; row < TILE_SIZE; row += 2) {
    const first = start + row * width;
    for (let index = first; index < first + TILE_SIZE; index++) {
      const wideStep = Math.abs(data[index + reach]! - data[index - reach]!);
      const narrowStep =
        Math.abs(data[index + stride]! - data[index - stride]!) / 2;
      if (wideStep > contrast) contrast = wideStep;
      if (narrowStep > slope) slope = narrowStep;
    }
  }
  return { contrast, slope };
}

function measureEdgeWidthAlong(image: GrayImage, { x, y }: Point): number {
  const { width, height } = image;
  const tiles = [];
  for (
    let top = EDGE_RADIUS;
    top + TILE_SIZE + EDGE_RADIUS <= height;
    top += TILE_SIZE
  ) {
    for (
      let left = EDGE_RADIUS;
      left + TILE_SIZE + EDGE_RADIUS <= width;
      left += TILE_SIZE
    ) {
      tiles.push(measureTile(image, top * width + left, y * width + x));
    }
  }
  const highContrast = getQuantile(
    tiles.map(({ contrast }) => contrast),
    0.95,
  );
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_SHARE * highContrast);
  const edgeWidths = tiles
    .filter(({ contrast }) => contrast >= minContrast)
    .map(({ contrast, slope }) => (Math.hypot(x, y) * contrast) / slope);
  return edgeWidths.length > 0
    ? getQuantile(edgeWidths, SHARPEST_TILE_SHARE)
    : 0;
}

/**
 * The width in pixels of the sharpest edges, in the direction where it is
 * largest, since camera shake blurs only one. It does not depend on contrast,
 * and is 0 when the image has no edge.
 */
export function measureEdgeWidth(image: GrayImage): number {
  return Math.max(
    ...DIRECTIONS.map(direction => measureEdgeWidthAlong(image, direction)),
  );
}

/**
 * The same width for the sheet's outline in a view's `surround`, taken from the
 * sharper of each two opposite sides. Infinity when the outline does not show.
 */
export function measureOutlineWidth(surround: GrayImage): number {
  const { data, width, height } = surround;
  const measureCrossing = (first: number, stride: number) => {
    const levels = Array.from(
      { length: 2 * SURROUND_WIDTH },
      (_, step) => data[first + step * stride]!,
    );
    const getLargestStep = (span: number) =>
      Math.max(
        ...levels
          .slice(span)
          .map((level, step) => Math.abs(level - levels[step]!)),
      );
    const contrast = getLargestStep(2 * EDGE_RADIUS);
    return contrast < MIN_OUTLINE_CONTRAST
      ? Infinity
      : contrast / (getLargestStep(2) / 2);
  };
  const measureSide = (getFirst: (share: number) => number, stride: number) =>
    getMedian(
      OUTLINE_SAMPLE_SHARES.map(share =>
        measureCrossing(getFirst(share), stride),
      ),
    );
  const leftAndRight = [0, width - 2 * SURROUND_WIDTH].map(column =>
    measureSide(share => Math.floor(share * height) * width + column, 1),
  );
  const topAndBottom = [0, height - 2 * SURROUND_WIDTH].map(row =>
    measureSide(share => row * width + Math.floor(share * width), width),
  );
  return Math.max(Math.min(...leftAndRight), Math.min(...topAndBottom));
}
