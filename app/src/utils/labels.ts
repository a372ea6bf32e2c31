import {
  GRADE_DESCRIPTIONS,
  KIND_LABELS,
  type Grade,
  type Identity,
} from '@foldline/contract';
import { format } from 'date-fns/format';

/** Joins the parts that are present: "Movie · 1929". */
export function joinDetails(
  ...parts: (string | number | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "One sheet 27x41" becomes "One sheet 27×41". */
export function formatSize(sizeLabel: string): string {
  return sizeLabel.replace(/(\d) ?x ?(\d)/gi, '$1×$2');
}

export function describeIdentity({
  kind,
  year,
  edition,
  sizeLabel,
}: Identity): string {
  return joinDetails(
    KIND_LABELS[kind],
    year,
    edition,
    sizeLabel && formatSize(sizeLabel),
  );
}

/** "C7 Fine". */
export function formatGrade(grade: Grade): string {
  return `${grade} ${GRADE_DESCRIPTIONS[grade].name}`;
}

/** Rounds down, so that 0.499 never reads as the 50% of a firm match. */
export function formatConfidence(confidence: number): string {
  return `${Math.floor(Number((confidence * 100).toPrecision(12)))}%`;
}

/** "Jan 31, 4:00 PM" in the phone's time zone. */
export function formatResetTime(timestamp: string): string {
  return format(timestamp, 'MMM d, h:mm a');
}
