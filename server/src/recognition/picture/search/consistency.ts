import { getAngleBetween, getDirection } from '../angles';
import type { Keypoint } from '../features/extractFeatures';

/** A keypoint of the photo and the keypoint of a reference that resembles it. */
export interface Correspondence {
  photo: Keypoint;
  reference: Keypoint;
  /** The Hamming distance between their descriptors. */
  distance: number;
}

const MAX_SEED_COUNT = 24;
// Loose enough for the perspective of a poster seen from the side.
const MAX_ANGLE_ERROR = 0.45;
const MAX_SCALE_RATIO = 1.5;

function isSimilarScale(first: number, second: number): boolean {
  return first < second * MAX_SCALE_RATIO && second < first * MAX_SCALE_RATIO;
}

/** True when `other` fits the rotation, scale and shift that `seed` implies. */
function isConsistent(seed: Correspondence, other: Correspondence): boolean {
  const rotation = seed.photo.angle - seed.reference.angle;
  const scale = seed.photo.scale / seed.reference.scale;
  if (
    !isSimilarScale(scale, other.photo.scale / other.reference.scale) ||
    getAngleBetween(rotation, other.photo.angle - other.reference.angle) >
      MAX_ANGLE_ERROR
  ) {
    return false;
  }
  const photoX = other.photo.x - seed.photo.x;
  const photoY = other.photo.y - seed.photo.y;
  const referenceX = other.reference.x - seed.reference.x;
  const referenceY = other.reference.y - seed.reference.y;
  return (
    isSimilarScale(
      scale,
      Math.hypot(photoX, photoY) / Math.hypot(referenceX, referenceY),
    ) &&
    getAngleBetween(
      rotation,
      getDirection(photoX, photoY) - getDirection(referenceX, referenceY),
    ) <= MAX_ANGLE_ERROR
  );
}

/** The largest subset that agrees on one placement of the reference. */
export function findConsistentGroup(
  correspondences: Correspondence[],
): Correspondence[] {
  const seeds = correspondences
    .toSorted((first, second) => first.distance - second.distance)
    .slice(0, MAX_SEED_COUNT);
  let largest: Correspondence[] = [];
  for (const seed of seeds) {
    const group = correspondences.filter(
      other => other === seed || isConsistent(seed, other),
    );
    if (group.length > largest.length) largest = group;
  }
  return largest;
}
