import { sumBy } from 'es-toolkit';
import type { TextEvidence } from './textEvidence';
import { getFeatures } from './textFeatures';
import { TEXT_WEIGHTS } from './textWeights';

/** The odds that the poster is this work rather than one outside the catalog. */
export function getTextOdds(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): number {
  return Math.exp(
    sumBy(
      getFeatures(evidence, rivals),
      ([name, value]) => TEXT_WEIGHTS[name] * value,
    ),
  );
}
