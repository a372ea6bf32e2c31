import { isOpinionEstimate, type WantedPoster } from '@foldline/contract';
import { formatPrice, formatSize, joinDetails } from './labels';

/** "1952 re-release · Your limit $500". Empty for the default printing with no limit. */
export function describeWanted({
  printingLabel,
  limitCents,
}: WantedPoster): string {
  return joinDetails(
    printingLabel && formatSize(printingLabel),
    limitCents !== null && `Your limit ${formatPrice(limitCents)}`,
  );
}

/** Like an asking-price verdict, this needs a sale of the work. */
export function isWithinLimit({ estimate, limitCents }: WantedPoster): boolean {
  if (!estimate || limitCents === null) return false;
  return !isOpinionEstimate(estimate) && estimate.fairCents <= limitCents;
}
