import { MIN_YEAR } from '@foldline/contract';
import { isLegible } from './layout';
import type { TextLine } from './types';

/** Not part of a longer number, a price, a telephone number or an address. */
const YEAR =
  /(?<![\d$#]|\d-)(?:18|19|20)\d\d(?!\d|\s*\w+\s(?:st|street|ave|avenue|blvd|road)\b)/gi;

/** The years on the legible lines, in the order of `lines`. */
export function findYears(lines: TextLine[]): number[] {
  return lines
    .filter(isLegible)
    .flatMap(line => line.text.match(YEAR) ?? [])
    .map(Number)
    .filter(year => year >= MIN_YEAR);
}
