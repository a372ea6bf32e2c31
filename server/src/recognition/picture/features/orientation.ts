import { interpolatePeak } from '../../statistics';
import { FULL_TURN } from '../angles';
import type { Extremum } from './extrema';
import { createGradientSampler } from './gradientSampler';

/** A power of two, so that BIN_MASK wraps a bin index around the circle. */
const BIN_COUNT = 32;
const BIN_MASK = BIN_COUNT - 1;
const SAMPLES_PER_SIDE = 11;
const SPACING_IN_SIGMAS = 0.8;
const MIN_PEAK_RATIO = 0.85;

/** Falls from 1 at the center to 0 on the inscribed circle. */
const WINDOW = Float64Array.from(
  { length: SAMPLES_PER_SIDE ** 2 },
  (_, sample) => {
    const radius = SAMPLES_PER_SIDE / 2;
    const x = (sample % SAMPLES_PER_SIDE) + 0.5 - radius;
    const y = Math.floor(sample / SAMPLES_PER_SIDE) + 0.5 - radius;
    return Math.max(0, 1 - (x * x + y * y) / radius ** 2) ** 2;
  },
);

const sampleGradients = createGradientSampler(
  SAMPLES_PER_SIDE,
  SPACING_IN_SIGMAS,
);

// Reused between calls: allocating them would cost more than filling them.
const histogram = new Float64Array(BIN_COUNT);
const smoothed = new Float64Array(BIN_COUNT);

function fillHistogram(extremum: Extremum): void {
  const { magnitudes, directions } = sampleGradients(extremum, 0);
  histogram.fill(0);
  for (let sample = 0; sample < WINDOW.length; sample++) {
    const weight = WINDOW[sample]! * magnitudes[sample]!;
    const position = directions[sample]! * BIN_COUNT;
    const bin = position | 0;
    histogram[bin & BIN_MASK]! += weight * (1 - (position - bin));
    histogram[(bin + 1) & BIN_MASK]! += weight * (position - bin);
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
