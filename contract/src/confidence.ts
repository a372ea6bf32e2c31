/** Rounds down, so that 0.499 never reads as the 50% of a firm match. */
export function formatConfidence(confidence: number): string {
  if (confidence < 0.01) return '<1%';
  return `${Math.floor(Number((confidence * 100).toPrecision(12)))}%`;
}
