import { projectPoint, type Projection } from '../../sheet/quad';
import { getAngleBetween, getDirection } from '../angles';
import { DESCRIPTOR_WORDS } from '../features/descriptor';
import type { Features, Keypoint } from '../features/extractFeatures';
import { getHammingDistance } from '../features/hamming';
import type { Correspondence } from '../search/consistency';

/** In pixels of the photo. A match is sought in 3 x 3 cells of this size. */
const CELL_SIZE = 16;
const MAX_DISTANCE = 28;
const MAX_ANGLE_ERROR = 0.4;
const MAX_SCALE_RATIO = 1.45;

/** A photo's features, with the indices of those in or beside each grid cell. */
export interface FeatureGrid extends Features {
  nearbyIndices: Map<number, number[]>;
}

function getCellKey(x: number, y: number): number {
  return (Math.floor(y / CELL_SIZE) << 12) + Math.floor(x / CELL_SIZE);
}

export function buildFeatureGrid({
  keypoints,
  descriptors,
}: Features): FeatureGrid {
  const nearbyIndices = new Map<number, number[]>();
  const shifts = [-CELL_SIZE, 0, CELL_SIZE];
  keypoints.forEach(({ x, y }, index) => {
    for (const shiftY of shifts) {
      for (const shiftX of shifts) {
        const key = getCellKey(x + shiftX, y + shiftY);
        const indices = nearbyIndices.get(key);
        if (indices) indices.push(index);
        else nearbyIndices.set(key, [index]);
      }
    }
  });
  return { keypoints, descriptors, nearbyIndices };
}

/** The scale is NaN where `homography` mirrors the image, so nothing matches. */
function projectKeypoint(homography: Projection, keypoint: Keypoint): Keypoint {
  const { a, b, d, e, g, h } = homography;
  const { x, y } = projectPoint(homography, keypoint.x, keypoint.y);
  const depth = g * keypoint.x + h * keypoint.y + 1;
  // The Jacobian at the keypoint.
  const xx = (a - g * x) / depth;
  const xy = (b - h * x) / depth;
  const yx = (d - g * y) / depth;
  const yy = (e - h * y) / depth;
  const cosine = Math.cos(keypoint.angle);
  const sine = Math.sin(keypoint.angle);
  return {
    x,
    y,
    scale: keypoint.scale * Math.sqrt(xx * yy - xy * yx),
    // A gradient direction maps by the inverse transpose.
    angle: getDirection(yy * cosine - yx * sine, xx * sine - xy * cosine),
  };
}

function hasSimilarPose(expected: Keypoint, actual: Keypoint): boolean {
  return (
    actual.scale < expected.scale * MAX_SCALE_RATIO &&
    expected.scale < actual.scale * MAX_SCALE_RATIO &&
    getAngleBetween(expected.angle, actual.angle) < MAX_ANGLE_ERROR
  );
}

/**
 * Pairs features near where `homography` expects them. This finds many pairs
 * that the index misses, since a looser descriptor distance is safe here.
 */
export function matchNearExpected(
  reference: Features,
  photo: FeatureGrid,
  homography: Projection,
): Correspondence[] {
  const byPhotoIndex = new Map<number, Correspondence>();
  reference.keypoints.forEach((keypoint, referenceIndex) => {
    const expected = projectKeypoint(homography, keypoint);
    for (const photoIndex of photo.nearbyIndices.get(
      getCellKey(expected.x, expected.y),
    ) ?? []) {
      const actual = photo.keypoints[photoIndex]!;
      if (!hasSimilarPose(expected, actual)) continue;
      const distance = getHammingDistance(
        reference.descriptors,
        referenceIndex * DESCRIPTOR_WORDS,
        photo.descriptors,
        photoIndex * DESCRIPTOR_WORDS,
      );
      if (
        distance <= (byPhotoIndex.get(photoIndex)?.distance ?? MAX_DISTANCE)
      ) {
        byPhotoIndex.set(photoIndex, {
          photo: actual,
          reference: keypoint,
          distance,
        });
      }
    }
  });
  return [...byPhotoIndex.values()];
}
