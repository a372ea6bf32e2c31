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
  return candidate !== undefined && candidate.confidence < MATCH_CONFIDENCE;
}

/** True while the value assumes an original that the user has not confirmed. */
export function isOriginalAssumed({
  valuation,
  isPrintingConfirmed,
}: Scan): boolean {
  const printing = valuation?.printings.find(
    ({ id }) => id === valuation.printingId,
  );
  return !isPrintingConfirmed && printing?.type === 'original';
}
