import type { Size } from '../../sheet/quad';
import type { Defect } from '../defects';
import {
  measureLineProfile,
  type LineContext,
  type LineProfile,
} from './lineProfile';
import { getEdgeDistance, measureLineShape, type LineShape } from './lineShape';
import type { Line } from './traceLines';

// Lengths and distances are in pixels of the view, and angles in radians.
const TEAR = {
  minScore: 50,
  minScorePerPixel: 0.5,
  maxEdgeDistance: 14,
  minRoughness: 0.55,
};
/** Nearer to an axis, a straight line is a fold or a printed rule. */
const CREASE = { minScore: 60, minLength: 60, minAxisAngle: 0.05 };
const FRAME_ZONE_WIDTH = 36;
const MAX_FRAME_ANGLE = 0.2;
const WITH_REFERENCE = {
  maxPrintedShare: 0.7,
  maxNeighborEvidence: 0.07,
  maxNeighborGlare: 35,
  maxHalo: 0.15,
  maxNearMismatch: 0.65,
};
const WITHOUT_REFERENCE = {
  maxSaturation: 0.28,
  maxNeighborEvidence: 0.06,
  minHalo: -0.3,
  maxHalo: 0.1,
  maxNearMismatch: 0.44,
  maxFarMismatch: 0.35,
  minAxisAngle: 0.08,
  maxTearEdgeDistance: 8,
  minTearScorePerPixel: 0.75,
  minCreaseScore: 100,
  minCreaseLength: 100,
  minBackgroundRange: 20,
};

type LineType = 'tear' | 'crease';

/** Such a line is the edge of a frame, a mat or a sleeve. */
function followsOutline(
  { start, end, length, axisAngle }: LineShape,
  size: Size,
): boolean {
  const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return (
    axisAngle < MAX_FRAME_ANGLE &&
    getEdgeDistance(middle, size) < FRAME_ZONE_WIDTH &&
    getEdgeDistance(end, size) - getEdgeDistance(start, size) < length / 2
  );
}

function getLineType({ score }: Line, shape: LineShape): LineType | null {
  if (
    score >= Math.max(TEAR.minScore, TEAR.minScorePerPixel * shape.length) &&
    shape.edgeDistance <= TEAR.maxEdgeDistance &&
    shape.roughness >= TEAR.minRoughness
  )
    return 'tear';
  return score >= CREASE.minScore &&
    shape.length >= CREASE.minLength &&
    shape.axisAngle >= CREASE.minAxisAngle
    ? 'crease'
    : null;
}

/** With a reference, what remains to rule out is mostly reflections. */
function isDamageAgainstReference(profile: LineProfile): boolean {
  const limits = WITH_REFERENCE;
  return (
    profile.printedShare < limits.maxPrintedShare &&
    profile.neighborEvidence < limits.maxNeighborEvidence &&
    profile.neighborGlare < limits.maxNeighborGlare &&
    profile.halo < limits.maxHalo &&
    profile.nearMismatch < limits.maxNearMismatch
  );
}

/** Without one, it must be a lone white line that the artwork continues past. */
function isBarePaper(profile: LineProfile): boolean {
  const limits = WITHOUT_REFERENCE;
  return (
    profile.saturation < limits.maxSaturation &&
    profile.neighborEvidence < limits.maxNeighborEvidence &&
    profile.halo > limits.minHalo &&
    profile.halo < limits.maxHalo &&
    profile.nearMismatch < limits.maxNearMismatch &&
    profile.farMismatch < limits.maxFarMismatch
  );
}

/** A tear is unbroken up to the edge, and a crease runs through several shapes. */
function hasDistinctShape(
  type: LineType,
  { score }: Line,
  shape: LineShape,
  profile: LineProfile,
): boolean {
  const limits = WITHOUT_REFERENCE;
  if (shape.axisAngle < limits.minAxisAngle) return false;
  return type === 'tear'
    ? (shape.edgeDistance <= limits.maxTearEdgeDistance ||
        profile.startsAtMargin) &&
        score >= limits.minTearScorePerPixel * shape.length
    : score >= limits.minCreaseScore &&
        shape.length >= limits.minCreaseLength &&
        shape.roughness < TEAR.minRoughness &&
        profile.backgroundRange >= limits.minBackgroundRange;
}

/** Null when `line` is more likely print, a frame or a reflection. */
export function classifyLine(line: Line, context: LineContext): Defect | null {
  const size = context.view.gray;
  const { points } = line;
  const shape = measureLineShape(points, size);
  const type = getLineType(line, shape);
  if (!type || followsOutline(shape, size)) return null;
  const profile = measureLineProfile(points, shape.start, context);
  const isDamage = context.comparison
    ? isDamageAgainstReference(profile)
    : isBarePaper(profile) && hasDistinctShape(type, line, shape, profile);
  if (!isDamage) return null;
  const { x, y } =
    type === 'tear' ? shape.start : points[Math.floor(points.length / 2)]!;
  return {
    type,
    position: { x: x / size.width, y: y / size.height },
    extent: shape.length / Math.max(size.width, size.height),
  };
}
