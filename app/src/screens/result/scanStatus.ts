import {
  MATCH_CONFIDENCE,
  type Candidate,
  type Scan,
} from '@foldline/contract';

/** Undefined when nothing matched, and after manual entry. */
export function getChosenCandidate({
  candidates,
  chosenIndex,
}: Scan): Candidate | undefined {
  return chosenIndex === null ? undefined : candidates[chosenIndex];
}

export function isUncertainMatch(scan: Scan): boolean {
  const candidate = getChosenCandidate(scan);
  return (
    !scan.isMatchConfirmed &&
    candidate !== undefined &&
    candidate.confidence < MATCH_CONFIDENCE
  );
}
