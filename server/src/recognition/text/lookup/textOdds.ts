import type { TextEvidence } from './textEvidence';

/** The odds that the poster is this work rather than one outside the catalog. */
export function getTextOdds(evidence: TextEvidence): number {
  const placement =
    2.75 * evidence.titleProminence +
    1.9 * evidence.titleBlockShare +
    2 * evidence.areaShare -
    1.4 * Number(evidence.isName) -
    3 * Number(evidence.isCited) -
    3.7 * Number(evidence.hasSequelSuffix);
  return Math.exp(
    -10.5 +
      2.3 * Math.log1p(evidence.titleScore / 5) +
      evidence.titleSimilarity * (1.8 * evidence.titleSimilarity + placement) +
      5.5 * Math.log1p(evidence.creditCount) -
      1.8 * Math.log1p(evidence.otherNameCount) -
      2 * Number(evidence.hasOtherYear),
  );
}

export function isCorroborated(evidence: TextEvidence): boolean {
  return (
    evidence.titleSimilarity >= 0.6 &&
    (evidence.creditCount >= 0.5 || evidence.hasYear)
  );
}
