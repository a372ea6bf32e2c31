import type { Candidate, Scan } from '@foldline/contract';

/** Undefined when nothing matched, and after manual entry. */
export function getChosenCandidate({
  candidates,
  chosenIndex,
}: Scan): Candidate | undefined {
  return chosenIndex === null ? undefined : candidates[chosenIndex];
}
