import { MIN_YEAR } from '@foldline/contract';
import { range } from 'es-toolkit';
import { getQuantile } from '../statistics';
import { findYears } from '../text/years';
import type { EventDate } from './dates';
import { findCueYears, WPA_YEARS, type YearRange } from './eraCues';
import type { Cast } from './names/findCast';
import type { PosterText } from './posterText';
import { MAX_SMALL_PRINT_SIZE, type Row } from './layout/rows';

/** Years that date something else: a founding, or an artist's life or works. */
const HISTORICAL_YEARS =
  /(?:since|founded|established|est\.?|born|circa) ?(?:in )?\d{4}|\d{4} ?[-–] ?\d{4}/gi;
/** National Screen Service numbers: "65/100", and from 1977 "820106". */
const NSS_NUMBER =
  /(?<![\dR/])(?:([4-7]\d)\/\d{1,3}|(7[7-9]|8\d)0\d{3})(?![\d/])/;
const BORDER_TOP = 0.9;
const MIN_CAST_FILM_COUNT = 5;
/** Evidence that allows more years than this gives no decade. */
const MAX_YEAR_SPAN = 35;

export interface Era {
  year: number | null;
  /** The first year of the likeliest decade. Null when `year` is known. */
  decade: number | null;
}

function findNssYears(rows: Row[]): number[] {
  return rows
    .filter(
      row =>
        row.box.center.y > BORDER_TOP && row.letterSize <= MAX_SMALL_PRINT_SIZE,
    )
    .flatMap(row => {
      const match = NSS_NUMBER.exec(row.text);
      return match ? 1900 + Number(match[1] ?? match[2]) : [];
    });
}

function findPrintedYears(
  { rows, dates }: PosterText,
  isFilm: boolean,
): number[] {
  // A year in a film's title or tagline is when its story is set.
  const datedRows = rows
    .filter(row => !isFilm || row.letterSize <= MAX_SMALL_PRINT_SIZE)
    .sort((a, b) => b.letterSize - a.letterSize)
    .map(row => ({ ...row, text: row.text.replace(HISTORICAL_YEARS, '') }));
  return [
    ...dates.flatMap(date => date.year ?? []),
    ...(isFilm ? findNssYears(rows) : []),
    ...findYears(datedRows),
  ];
}

function findCueRanges({ rows, hasWpaImprint }: PosterText): YearRange[] {
  const text = rows.map(row => row.text.toLowerCase()).join('\n');
  const ranges = findCueYears(text);
  return hasWpaImprint ? [WPA_YEARS, ...ranges] : ranges;
}

/** The middle half of the years of the cast's other films. */
function findCastRanges({ members }: Cast): YearRange[] {
  const years = Float32Array.from(members.flatMap(member => member.filmYears));
  if (years.length < MIN_CAST_FILM_COUNT) return [];
  return [[getQuantile(years, 0.25), getQuantile(years, 0.75)]];
}

function fitsWeekday(
  year: number,
  { month, day, weekday }: EventDate,
): boolean {
  return (
    weekday === null ||
    new Date(Date.UTC(year, month - 1, day)).getUTCDay() === weekday
  );
}

/** A condition that no year meets was misread, and is ignored. */
function narrowYears(
  years: number[],
  isPossible: (year: number) => boolean,
): number[] {
  return years.some(isPossible) ? years.filter(isPossible) : years;
}

function narrowToRange(years: number[], [first, last]: YearRange): number[] {
  return narrowYears(years, year => year >= first && year <= last);
}

/** The printed year if the form accepts it, else the decade that the words imply. */
export function findEra(
  poster: PosterText,
  isFilm: boolean,
  currentYear: number,
): Era {
  const printedYears = findPrintedYears(poster, isFilm);
  const year = printedYears.find(
    printed => printed >= MIN_YEAR && printed <= currentYear,
  );
  if (year) return { year, decade: null };

  const ranges = [
    ...findCueRanges(poster),
    ...(isFilm ? findCastRanges(poster.cast) : []),
  ];
  // A poster for next year's event was printed this year.
  if (printedYears.includes(currentYear + 1))
    ranges.unshift([currentYear, currentYear]);
  const years = narrowYears(
    ranges.reduce(narrowToRange, range(MIN_YEAR, currentYear + 1)),
    possible => poster.dates.every(date => fitsWeekday(possible, date)),
  );
  if (years.at(-1)! - years[0]! > MAX_YEAR_SPAN)
    return { year: null, decade: null };
  const middleYear = years[(years.length - 1) >> 1]!;
  return { year: null, decade: middleYear - (middleYear % 10) };
}
