import type { Verification } from './verification/verifyCandidate';

function getLogistic(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

/** The probability that the reference's artwork is in the photo. */
export function getPresenceProbability(verification: Verification): number {
  const { inlierCount, agreeingCellCount, comparedCellCount } = verification;
  const agreement = agreeingCellCount / (comparedCellCount + 2);
  return (
    0.995 *
    getLogistic(14 * (agreement - 0.5)) *
    getLogistic(4 * Math.log(inlierCount / 6))
  );
}
