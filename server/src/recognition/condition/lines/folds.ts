import type { RidgeMap } from './ridges';

/** Where a sheet is creased when it is folded in four, three or two. */
const FOLD_PATTERNS = [[1 / 4, 1 / 2, 3 / 4], [1 / 3, 2 / 3], [1 / 2]];
const POSITION_TOLERANCE = 0.025;
/** In pixels from one end of a fold to the other. */
const SKEWS = [-6, -4, -2, 0, 2, 4, 6];
const SEGMENT_COUNT = 24;
const MIN_SEGMENT_EVIDENCE = 0.35;
const MIN_COVERAGE = 0.35;
/** Lines at this distance in pixels give the coverage that texture alone has. */
const BASELINE_DISTANCE = 8;
const FOLD_HALF_WIDTH = 4;

interface Fold {
  /** The row of a horizontal fold or the column of a vertical one. */
  position: number;
  skew: number;
}

/** Lets one algorithm walk the horizontal and the vertical ridge map. */
function getAxes({ width, height, along }: RidgeMap) {
  return along.y === 0
    ? { length: width, breadth: height, alongStride: 1, acrossStride: width }
    : { length: height, breadth: width, alongStride: width, acrossStride: 1 };
}

/** The share of the fold's length along which a line shows. */
function measureCoverage(ridges: RidgeMap, { position, skew }: Fold): number {
  const { length, alongStride, acrossStride } = getAxes(ridges);
  const segmentLength = length / SEGMENT_COUNT;
  let coveredCount = 0;
  for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
    const first =
      Math.round(position + skew * ((segment + 0.5) / SEGMENT_COUNT - 0.5)) *
      acrossStride;
    let evidence = 0;
    for (
      let step = Math.ceil(segment * segmentLength);
      step < (segment + 1) * segmentLength;
      step++
    ) {
      evidence += Math.min(1, ridges.data[first + step * alongStride] ?? 0);
    }
    if (evidence >= MIN_SEGMENT_EVIDENCE * segmentLength) coveredCount += 1;
  }
  return coveredCount / SEGMENT_COUNT;
}

function findFoldNear(ridges: RidgeMap, share: number): Fold[] {
  const { breadth } = getAxes(ridges);
  const last = (share + POSITION_TOLERANCE) * breadth;
  let best = { position: 0, skew: 0, coverage: -1 };
  for (
    let position = Math.floor((share - POSITION_TOLERANCE) * breadth);
    position <= last;
    position++
  ) {
    for (const skew of SKEWS) {
      const coverage = measureCoverage(ridges, { position, skew });
      if (coverage > best.coverage) best = { position, skew, coverage };
    }
  }
  const baseline = Math.max(
    measureCoverage(ridges, {
      position: best.position - BASELINE_DISTANCE,
      skew: best.skew,
    }),
    measureCoverage(ridges, {
      position: best.position + BASELINE_DISTANCE,
      skew: best.skew,
    }),
  );
  return best.coverage - baseline >= MIN_COVERAGE ? [best] : [];
}

/** The folds of the horizontal or the vertical ridge map. */
export function findFolds(ridges: RidgeMap): Fold[] {
  for (const pattern of FOLD_PATTERNS) {
    const folds = pattern.flatMap(share => findFoldNear(ridges, share));
    if (folds.length > pattern.length / 2) return folds;
  }
  return [];
}

/** The indexes of the pixels that `fold` of `ridges` covers. */
export function listFoldPixels(
  ridges: RidgeMap,
  { position, skew }: Fold,
): number[] {
  const { length, alongStride, acrossStride } = getAxes(ridges);
  const indexes: number[] = [];
  for (let step = 0; step < length; step++) {
    const center = Math.round(position + skew * (step / length - 0.5));
    for (
      let across = center - FOLD_HALF_WIDTH;
      across <= center + FOLD_HALF_WIDTH;
      across++
    ) {
      indexes.push(across * acrossStride + step * alongStride);
    }
  }
  return indexes;
}
