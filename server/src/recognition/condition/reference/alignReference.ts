import { convertToGray, type GrayImage } from '../../picture/grayImage';
import { interpolatePeak } from '../../statistics';
import type { Point, RgbImage } from '../../types';
import { createPlane, enlargePlane } from '../planes';
import { getPoint } from '../regions';

const GRID = { width: 7, height: 7 };
const SEARCH_RADIUS = 5;
const SAMPLE_STRIDE = 3;
const MIN_CORRELATION = 0.6;
/** In blocks: how far a block's shift carries over to blocks without detail. */
const SMOOTHING_SIGMA = 0.7;
/** The weight of a shift of zero, which holds where no block has detail. */
const PRIOR_WEIGHT = 1e-4;

interface AxisShift {
  offset: number;
  /** The curvature of the correlation peak. It is 0 along a straight edge. */
  weight: number;
}

type BlockShift = Record<keyof Point, AxisShift>;

/** The normalized correlation of `block` with the reference moved by `shift`. */
function correlateBlock(
  photo: GrayImage,
  reference: GrayImage,
  block: Point,
  shift: Point,
): number {
  const inset = SEARCH_RADIUS + 1;
  const blockWidth = Math.floor((photo.width - 2 * inset) / GRID.width);
  const blockHeight = Math.floor((photo.height - 2 * inset) / GRID.height);
  const offset = shift.y * photo.width + shift.x;
  let [count, sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0, 0];
  for (let row = 0; row < blockHeight; row++) {
    const first =
      (inset + block.y * blockHeight + row) * photo.width +
      inset +
      block.x * blockWidth;
    for (
      let index = first + (row % SAMPLE_STRIDE);
      index < first + blockWidth;
      index += SAMPLE_STRIDE
    ) {
      const a = photo.data[index]!;
      const b = reference.data[index + offset]!;
      count += 1;
      sumA += a;
      sumB += b;
      sumAA += a * a;
      sumBB += b * b;
      sumAB += a * b;
    }
  }
  const varianceProduct =
    (count * sumAA - sumA ** 2) * (count * sumBB - sumB ** 2);
  return varianceProduct > 1
    ? (count * sumAB - sumA * sumB) / Math.sqrt(varianceProduct)
    : 0;
}

/** Fits a parabola to the correlations around the peak at `position`. */
function refineShift(
  position: number,
  before: number,
  peak: number,
  after: number,
): AxisShift {
  return {
    offset: position + interpolatePeak(before, peak, after),
    weight: 2 * peak - before - after,
  };
}

/** Hill climbing from no shift. Null when it reaches no clear peak. */
function findBlockShift(
  photo: GrayImage,
  reference: GrayImage,
  block: Point,
): BlockShift | null {
  const correlate = (x: number, y: number) =>
    correlateBlock(photo, reference, block, { x, y });
  let [x, y] = [0, 0];
  for (let stepCount = 0; stepCount <= SEARCH_RADIUS; stepCount++) {
    const center = correlate(x, y);
    const [left, right] = [correlate(x - 1, y), correlate(x + 1, y)];
    const [above, below] = [correlate(x, y - 1), correlate(x, y + 1)];
    if (center >= Math.max(left, right, above, below)) {
      if (center < MIN_CORRELATION) return null;
      return {
        x: refineShift(x, left, center, right),
        y: refineShift(y, above, center, below),
      };
    }
    if (Math.max(left, right) > Math.max(above, below))
      x += Math.sign(right - left);
    else y += Math.sign(below - above);
  }
  return null;
}

function smoothShifts(
  shifts: (BlockShift | null)[],
  axis: keyof Point,
): GrayImage {
  return createPlane(GRID, index => {
    const block = getPoint(index, GRID);
    let offsetSum = 0;
    let weightSum = PRIOR_WEIGHT;
    shifts.forEach((shift, otherIndex) => {
      if (!shift) return;
      const other = getPoint(otherIndex, GRID);
      const squaredDistance =
        (other.x - block.x) ** 2 + (other.y - block.y) ** 2;
      const weight =
        shift[axis].weight *
        Math.exp(-squaredDistance / (2 * SMOOTHING_SIGMA ** 2));
      offsetSum += weight * shift[axis].offset;
      weightSum += weight;
    });
    return offsetSum / weightSum;
  });
}

/**
 * Bends `reference` onto `photo`, which has the same size. This removes the
 * few pixels of error that paper curl and lens distortion leave after a
 * homography.
 */
export function alignReference(
  reference: RgbImage,
  photo: GrayImage,
): RgbImage {
  const { width, height } = photo;
  const gray = convertToGray(reference);
  const shifts = Array.from({ length: GRID.width * GRID.height }, (_, index) =>
    findBlockShift(photo, gray, getPoint(index, GRID)),
  );
  const shiftX = enlargePlane(smoothShifts(shifts, 'x'), photo).data;
  const shiftY = enlargePlane(smoothShifts(shifts, 'y'), photo).data;
  const data = new Uint8Array(reference.data.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const x = Math.min(
        width - 1,
        Math.max(0, (column + shiftX[index]! + 0.5) | 0),
      );
      const y = Math.min(
        height - 1,
        Math.max(0, (row + shiftY[index]! + 0.5) | 0),
      );
      for (let channel = 0; channel < 3; channel++) {
        data[index * 3 + channel] =
          reference.data[(y * width + x) * 3 + channel]!;
      }
    }
  }
  return { data, width, height };
}
