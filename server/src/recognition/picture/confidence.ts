import { containsPoint, type Size } from '../sheet/quad';
import type { Quad } from '../types';
import type { Detection, PictureMatch } from './detection';
import { getVariantOdds, isSameSheet } from './variants';
import type { Appearance } from './verification/appearance';

const MAX_CONFIDENCE = 0.995;
export const FIRM_CONFIDENCE = 0.8;
/** The agreement at which a match is as likely right as wrong. */
const WHOLE_VIEW_AGREEMENT = 0.5;
/** Higher, because one word in a common typeface can pass for a close-up. */
const CLOSE_UP_AGREEMENT = 0.7;
const AGREEMENT_SLOPE = 18;
const MAX_CHANCE_AGREEMENT = 0.7;
/** The inlier count at which a match is as likely right as wrong. */
const CLEAN_INLIER_COUNT = 10;
/** Added for a busy scene, where some edges fit a simple design by chance. */
const CLUTTER_INLIER_COUNT = 25;
/** The spread of where people aim, as a share of the photo's width and height. */
const AIM_SIGMA = 0.15;
const AIM_GRID_SIDE = 32;
/** From this prominence on, a poster is clearly the subject of the photo. */
const SUBJECT_PROMINENCE = 0.2;
const CLOSE_UP_PROMINENCE = 0.6;
/** For a whole poster that lies far from the center. */
const OFF_CENTER_PROBABILITY = 0.6;
const FIT_EXPONENT = 6;
const PROMINENCE_EXPONENT = 3;

interface ScoredDetection {
  detection: Detection;
  prominence: number;
  /** The confidence that the detection would have if it were the only one. */
  probability: number;
}

/** The two extra cells keep a handful of compared cells from scoring high. */
function getAgreement({
  agreeingCellCount,
  comparedCellCount,
}: Appearance): number {
  return agreeingCellCount / (comparedCellCount + 2);
}

/** Nearly complete agreement makes up for a design with few features. */
function getEffectiveInlierCount({
  inlierCount,
  agreeingCellCount,
  comparedCellCount,
}: Detection): number {
  const surplusCellCount =
    agreeingCellCount - MAX_CHANCE_AGREEMENT * comparedCellCount;
  return inlierCount + Math.max(0, surplusCellCount);
}

/** The probability that the reference's artwork is somewhere in the photo. */
function getPresenceProbability(detection: Detection): number {
  const { visibleShare, clutterRatio } = detection;
  const breakEvenAgreement =
    visibleShare * WHOLE_VIEW_AGREEMENT +
    (1 - visibleShare) * CLOSE_UP_AGREEMENT;
  const otherArtworkOdds = Math.exp(
    AGREEMENT_SLOPE * (breakEvenAgreement - getAgreement(detection)),
  );
  const breakEvenInlierCount =
    CLEAN_INLIER_COUNT + CLUTTER_INLIER_COUNT * Math.min(1, clutterRatio) ** 2;
  const coincidenceOdds =
    (breakEvenInlierCount / getEffectiveInlierCount(detection)) ** 4;
  return MAX_CONFIDENCE / (1 + otherArtworkOdds) / (1 + coincidenceOdds);
}

/** The share of a Gaussian around the photo's center that `quad` covers. */
function getProminence(quad: Quad, { width, height }: Size): number {
  let coveredWeight = 0;
  for (let row = 0; row < AIM_GRID_SIDE; row++) {
    for (let column = 0; column < AIM_GRID_SIDE; column++) {
      const x = (column + 0.5) / AIM_GRID_SIDE;
      const y = (row + 0.5) / AIM_GRID_SIDE;
      if (!containsPoint(quad, { x: x * width, y: y * height })) continue;
      coveredWeight += Math.exp(
        -((x - 0.5) ** 2 + (y - 0.5) ** 2) / (2 * AIM_SIGMA ** 2),
      );
    }
  }
  return coveredWeight / (2 * Math.PI * (AIM_SIGMA * AIM_GRID_SIDE) ** 2);
}

/** A poster that the frame cuts off at its edge is a neighbor of the subject. */
function getSubjectProbability(
  { quad, visibleShare }: Detection,
  prominence: number,
  { width, height }: Size,
): number {
  const isCentered = containsPoint(quad, { x: width / 2, y: height / 2 });
  const byFraming =
    (isCentered ? 1 : OFF_CENTER_PROBABILITY) * visibleShare ** 2;
  const minProminence =
    visibleShare * SUBJECT_PROMINENCE +
    (1 - visibleShare) * CLOSE_UP_PROMINENCE;
  return Math.max(byFraming, Math.min(1, prominence / minProminence) ** 2);
}

function scoreDetection(
  detection: Detection,
  photoSize: Size,
): ScoredDetection {
  const prominence = getProminence(detection.quad, photoSize);
  const probability =
    getPresenceProbability(detection) *
    getSubjectProbability(detection, prominence, photoSize);
  return { detection, prominence, probability };
}

function getSameSheetOdds(own: Detection, rival: Detection): number {
  if (own.printCells && rival.printCells) {
    return getVariantOdds(own.printCells, rival.printCells);
  }
  const getFit = (detection: Detection) =>
    detection.inlierCount * getAgreement(detection);
  return (getFit(rival) / getFit(own)) ** FIT_EXPONENT;
}

/**
 * How many times likelier `rival` is than `own`. Two works on one sheet compete
 * on how well they fit it, and two sheets on how prominent they are.
 */
function getRivalOdds(own: ScoredDetection, rival: ScoredDetection): number {
  const preference = isSameSheet(own.detection.quad, rival.detection.quad)
    ? getSameSheetOdds(own.detection, rival.detection)
    : (rival.prominence / own.prominence) ** PROMINENCE_EXPONENT;
  return (preference * rival.probability) / own.probability;
}

/** True when neither another view nor the printed text needs to be tried. */
export function isFirmMatch(match: PictureMatch): boolean {
  return match.confidence >= FIRM_CONFIDENCE;
}

/** One match per work, best first. The confidences sum to less than 1. */
export function rankDetections(
  detections: Detection[],
  photoSize: Size,
): PictureMatch[] {
  const getWorkId = ({ detection }: ScoredDetection) =>
    detection.reference.workId;
  const bestPerWork = detections
    .map(detection => scoreDetection(detection, photoSize))
    .filter(
      ({ detection, prominence }) =>
        detection.agreeingCellCount > 0 && prominence > 0,
    )
    .sort((first, second) => second.probability - first.probability)
    .filter(
      (entry, _, sorted) =>
        entry === sorted.find(other => getWorkId(other) === getWorkId(entry)),
    );
  return bestPerWork
    .map(own => {
      const totalOdds = bestPerWork.reduce(
        (sum, rival) => sum + getRivalOdds(own, rival),
        0,
      );
      return { ...own.detection, confidence: own.probability / totalOdds };
    })
    .sort((first, second) => second.confidence - first.confidence);
}
