import { FULL_TURN, getDirection } from '../angles';
import { interpolatePeak, type Extremum } from './extrema';

/** A power of two, so that BIN_MASK wraps a bin index around the circle. */
const BIN_COUNT = 32;
const BIN_MASK = BIN_COUNT - 1;
const WINDOW_RADIUS_IN_SIGMAS = 4;
const MIN_PEAK_RATIO = 0.85;

// Reused between calls: allocating them would cost more than filling them.
const histogram = new Float64Array(BIN_COUNT);
const smoothed = new Float64Array(BIN_COUNT);

function fillHistogram({ x, y, sigma, image }: Extremum): void {
  const { data, width, height } = image;
  const radius = WINDOW_RADIUS_IN_SIGMAS * sigma;
  const top = Math.max(1, Math.ceil(y - radius)) | 0;
  const bottom = Math.min(height - 2, y + radius) | 0;
  const left = Math.max(1, Math.ceil(x - radius)) | 0;
  const right = Math.min(width - 2, x + radius) | 0;
  histogram.fill(0);
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const falloff = 1 - ((column - x) ** 2 + (row - y) ** 2) / radius ** 2;
      if (falloff <= 0) continue;
      const offset = row * width + column;
      const dx = data[offset + 1]! - data[offset - 1]!;
      const dy = data[offset + width]! - data[offset - width]!;
      const weight = falloff * falloff * Math.sqrt(dx * dx + dy * dy);
      const position = getDirection(dx, dy) * (BIN_COUNT / FULL_TURN);
      const bin = position | 0;
      histogram[bin & BIN_MASK]! += weight * (1 - (position - bin));
      histogram[(bin + 1) & BIN_MASK]! += weight * (position - bin);
    }
  }
}

/** Returns the highest smoothed value. */
function smoothHistogram(): number {
  let highest = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    smoothed[bin] =
      3 * histogram[bin]! +
      2 *
        (histogram[(bin - 1) & BIN_MASK]! + histogram[(bin + 1) & BIN_MASK]!) +
      (histogram[(bin - 2) & BIN_MASK]! + histogram[(bin + 2) & BIN_MASK]!);
    highest = Math.max(highest, smoothed[bin]!);
  }
  return highest;
}

/** The dominant gradient directions around `extremum`, in radians. */
export function findOrientations(extremum: Extremum): number[] {
  fillHistogram(extremum);
  const minPeak = MIN_PEAK_RATIO * smoothHistogram();
  const angles: number[] = [];
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const before = smoothed[(bin - 1) & BIN_MASK]!;
    const value = smoothed[bin]!;
    const after = smoothed[(bin + 1) & BIN_MASK]!;
    if (value >= minPeak && value > before && value >= after) {
      const position = bin + interpolatePeak(before, value, after);
      angles.push((position / BIN_COUNT) * FULL_TURN);
    }
  }
  return angles;
}
