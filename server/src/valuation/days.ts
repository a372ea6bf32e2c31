import {
  addDays,
  countDaysBetween,
  toUtcDate,
  type IsoDate,
} from '@foldline/contract';
import { memoize } from 'es-toolkit';

/** A UTC date as the number of days since `EPOCH_DATE`. */
export type EpochDay = number;

export const EPOCH_DATE = '1970-01-01';
export const DAYS_PER_YEAR = 365.25;

export function toEpochDay(instant: Date): EpochDay {
  return countDaysBetween(EPOCH_DATE, toUtcDate(instant));
}

/** Replies repeat the same few hundred days. */
export const toIsoDate = memoize((day: EpochDay): IsoDate =>
  addDays(EPOCH_DATE, day),
);

export function getCalendarYear(day: EpochDay): number {
  return Number(toIsoDate(day).slice(0, 4));
}
