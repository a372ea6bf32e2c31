import {
  type Description,
  type Estimate,
  type Printing,
  type Valuation,
} from '@foldline/contract';
import { lowerFirst } from 'es-toolkit';
import { formatEstimatedValue, formatSize, joinDetails } from './labels';

export function getSelectedPrinting({
  printings,
  printingId,
}: Valuation): Printing | undefined {
  return printings.find(({ id }) => id === printingId);
}

/** "Original · One sheet 27×41". */
export function describeSelectedPrinting(valuation: Valuation): string {
  const printing = getSelectedPrinting(valuation);
  return formatSize(joinDetails(printing?.name, printing?.sizeLabel));
}

/** "original" or "a 1963 re-release", to follow the word "if". */
export function formatPrintingCondition(name: string): string {
  const noun = lowerFirst(name);
  if (noun === 'original') return noun;
  return `${/^(?:[aeiou]|18\d\d)/.test(noun) ? 'an' : 'a'} ${noun}`;
}

export function formatPrintingValue({ estimate }: Printing): string {
  return estimate
    ? formatEstimatedValue(estimate.fairCents, estimate)
    : 'No value';
}

/** True when the value is missing, or rests on a typical price, for lack of a year. */
export function needsDecade(
  { year }: Description,
  estimate: Estimate | null,
): boolean {
  return year === null && (estimate === null || estimate.source === 'typical');
}
