import { projectPoint, type Projection } from '../../sheet/quad';
import type { Correspondence } from '../search/consistency';
import { fitHomography } from './homography';

/** Three pairs give an affine map, which refitting turns into a homography. */
const SAMPLE_SIZE = 3;
const MAX_ITERATION_COUNT = 30;
const MISS_PROBABILITY = 0.01;
/** In pixels of the photo. Larger keypoints are located less precisely. */
const BASE_TOLERANCE = 2;
const TOLERANCE_PER_SCALE = 0.4;

export interface Alignment {
  /** Maps reference pixels to photo pixels. */
  homography: Projection;
  inliers: Correspondence[];
}

/** A Lehmer generator with a fixed seed, so one photo always gives one result. */
function createSampler(correspondences: Correspondence[]) {
  let state = 1;
  return (): Correspondence[] => {
    const sample = new Set<Correspondence>();
    while (sample.size < SAMPLE_SIZE) {
      state = (state * 48_271) % 0x7fffffff;
      sample.add(correspondences[state % correspondences.length]!);
    }
    return [...sample];
  };
}

function isInlier(
  homography: Projection,
  { reference, photo }: Correspondence,
): boolean {
  const { x, y } = projectPoint(homography, reference.x, reference.y);
  const tolerance = BASE_TOLERANCE + TOLERANCE_PER_SCALE * photo.scale;
  return (x - photo.x) ** 2 + (y - photo.y) ** 2 < tolerance ** 2;
}

/** Fits `sample`, then refits on the inliers for as long as they increase. */
function growAlignment(
  sample: Correspondence[],
  correspondences: Correspondence[],
): Alignment | null {
  const homography = fitHomography(sample);
  if (!homography) return null;
  const inliers = correspondences.filter(pair => isInlier(homography, pair));
  return inliers.length > sample.length
    ? growAlignment(inliers, correspondences)
    : { homography, inliers };
}

/** RANSAC with local optimization. */
export function findAlignment(
  correspondences: Correspondence[],
): Alignment | null {
  if (correspondences.length < SAMPLE_SIZE) return null;
  const drawSample = createSampler(correspondences);
  let best: Alignment | null = null;
  let bestCount = SAMPLE_SIZE - 1;
  for (let iteration = 1; iteration <= MAX_ITERATION_COUNT; iteration++) {
    const alignment = growAlignment(drawSample(), correspondences);
    if (alignment && alignment.inliers.length > bestCount) {
      best = alignment;
      bestCount = alignment.inliers.length;
    }
    const cleanSampleProbability =
      (bestCount / correspondences.length) ** SAMPLE_SIZE;
    if ((1 - cleanSampleProbability) ** iteration < MISS_PROBABILITY) break;
  }
  return best;
}
