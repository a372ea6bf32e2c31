import { MIN_YEAR } from '@foldline/contract';
import { isLegible } from './layout';
import type { TextLine } from './types';

/** Not part of a longer number, a price, a telephone number or an address. */
const YEAR =
  /(?<![\d$#]|\d-)(?:18|19|20)\d\d(?!\d|\s*\w+\s(?:st|street|ave|avenue|blvd|road)\b)/gi;

/** Web addresses came to posters about when color processes stopped being billed. */
const ERA_BOUNDARY_YEAR = 1995;
const LATE_ERA_CUE = /www|\.com|\bimax|#[a-z]{4}/i;
const EARLY_ERA_CUE =
  /(techni|metro|eastman ?)colou?r|cinemascope|(pana|vista)vision|color ?by/i;

/** The years on the legible lines, in the order of `lines`. */
export function findYears(lines: TextLine[]): number[] {
  return lines
    .filter(isLegible)
    .flatMap(line => line.text.match(YEAR) ?? [])
    .map(Number)
    .filter(year => year >= MIN_YEAR);
}

export function isOtherEra(lines: TextLine[], year: number): boolean {
  const cue = year < ERA_BOUNDARY_YEAR ? LATE_ERA_CUE : EARLY_ERA_CUE;
  return lines.some(line => isLegible(line) && cue.test(line.text));
}
