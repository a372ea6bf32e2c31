import { GRADES, type Grade } from '@foldline/contract';
import type { Defect } from './defects';

/** Lower grades depend on brittleness, which a photo does not show. */
const LOWEST_GRADE: Grade = 'C3';
/** Deductions beyond this many grades count half. */
const FULL_DEDUCTION_LIMIT = 2;

/** In grades. A defect is major from an extent of `majorExtent`. */
const DEDUCTIONS = {
  crease: { minor: 0.5, major: 1, majorExtent: 0.2 },
  tear: { minor: 1, major: 2, majorExtent: 0.15 },
  stain: { minor: 1, major: 2, majorExtent: 0.2 },
  missing_corner: { minor: 1, major: 2, majorExtent: 0.05 },
  fading: { minor: 2, major: 2, majorExtent: 1 },
};

export function isMajorDefect({ type, extent }: Defect): boolean {
  return extent >= DEDUCTIONS[type].majorExtent;
}

export function getDeduction(defect: Defect): number {
  return DEDUCTIONS[defect.type][isMajorDefect(defect) ? 'major' : 'minor'];
}

/** Neither a further defect nor a larger one can raise the result. */
export function computeGrade(highestGrade: Grade, defects: Defect[]): Grade {
  const total = defects.reduce((sum, defect) => sum + getDeduction(defect), 0);
  const stepCount = Math.floor(
    Math.min(total, (total + FULL_DEDUCTION_LIMIT) / 2),
  );
  return GRADES[
    Math.min(
      GRADES.indexOf(highestGrade) + stepCount,
      GRADES.indexOf(LOWEST_GRADE),
    )
  ]!;
}
