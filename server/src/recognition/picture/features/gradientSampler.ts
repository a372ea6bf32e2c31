import { writePolarGradients, type PolarGradients } from '../angles';
import { samplePatch } from '../grayImage';
import type { Extremum } from './extrema';

/**
 * Returns a function that samples gradients on a rotated square grid around an
 * extremum. Each call of it overwrites the previous result.
 */
export function createGradientSampler(
  samplesPerSide: number,
  spacingInSigmas: number,
) {
  // One more sample on each side gives the outer samples a gradient.
  const side = samplesPerSide + 2;
  const patch = {
    data: new Float32Array(side ** 2),
    width: side,
    height: side,
  };
  const gradients = {
    magnitudes: new Float64Array(samplesPerSide ** 2),
    directions: new Float64Array(samplesPerSide ** 2),
  };
  return (extremum: Extremum, angle: number): PolarGradients => {
    const spacing = spacingInSigmas * extremum.sigma;
    const step = { x: Math.cos(angle) * spacing, y: Math.sin(angle) * spacing };
    samplePatch(extremum.image, extremum, step, patch);
    writePolarGradients(patch, gradients);
    return gradients;
  };
}
