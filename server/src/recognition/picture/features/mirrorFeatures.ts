import { DESCRIPTOR_BITS, mirrorCoefficients, packSigns } from './descriptor';
import type { ExtractedFeatures } from './extractFeatures';

/** The first `count` features of the image's mirror image, without extraction. */
export function mirrorFeatures(
  features: ExtractedFeatures,
  imageWidth: number,
  count: number,
): ExtractedFeatures {
  const coefficients = mirrorCoefficients(
    features.coefficients.subarray(0, count * DESCRIPTOR_BITS),
  );
  return {
    keypoints: features.keypoints
      .slice(0, count)
      .map(({ x, y, scale, angle }) => ({
        x: imageWidth - 1 - x,
        y,
        scale,
        angle: Math.PI - angle,
      })),
    descriptors: packSigns(coefficients),
    coefficients,
  };
}
