import { ASSUMED_GRADE, GRADES } from '@foldline/contract';
import { getDistance } from '../sheet/quad';
import type { ConditionAssessment } from '../types';
import { findMissingCorners } from './corners';
import type { Defect } from './defects';
import { listFindings } from './findings';
import { computeGrade } from './grade';
import { inspectLines } from './lines/inspectLines';
import { getMean } from '../statistics';
import type { Comparison } from './reference/compareWithReference';
import { findFading } from './reference/fading';
import { findStains } from './reference/stains';
import type { SheetView } from './sheetView';

/** Pinholes, tape and the back of the sheet decide the grades above. */
const HIGHEST_GRADE = 'C8';
const MIN_INSPECTED_SHARE = 0.8;
/** How long a missing corner's edge can be, as a multiple of its depth. */
const CORNER_EDGE_RATIO = 3;

/** The torn edge of a missing corner is also traced as a line. */
function isEdgeOfMissingCorner(line: Defect, defects: Defect[]): boolean {
  return (
    (line.type === 'tear' || line.type === 'crease') &&
    defects.some(
      ({ type, position, extent }) =>
        type === 'missing_corner' &&
        Math.max(getDistance(position, line.position), line.extent) <
          CORNER_EDGE_RATIO * extent,
    )
  );
}

export function assessCondition(
  view: SheetView,
  comparison: Comparison | null,
  glareShare: number,
): ConditionAssessment {
  const { defects, folds } = inspectLines(view, comparison);
  defects.push(...findMissingCorners(view, comparison));
  if (comparison) {
    defects.push(
      ...findStains(view, comparison),
      ...findFading(view.cells, comparison.referenceCells),
    );
  }
  const distinctDefects = defects.filter(
    defect => !isEdgeOfMissingCorner(defect, defects),
  );
  const grade = computeGrade(
    comparison ? HIGHEST_GRADE : ASSUMED_GRADE,
    distinctDefects,
  );
  // Without a reference, or on a part of the sheet, damage goes unseen. Such a
  // photo can prove a low grade, but not a high one.
  const isFullyInspected =
    comparison !== null &&
    getMean(view.visibility.data) - glareShare >= MIN_INSPECTED_SHARE;
  const isConclusive =
    isFullyInspected || GRADES.indexOf(grade) > GRADES.indexOf(ASSUMED_GRADE);
  return {
    grade: isConclusive ? grade : null,
    findings: listFindings(distinctDefects, folds),
  };
}
