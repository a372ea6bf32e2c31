import { z } from 'zod';
import { MIN_YEAR } from './limits';

/** A calendar date as YYYY-MM-DD, with no time or time zone. */
export const isoDateSchema = z.iso.date('Enter a valid date');
export type IsoDate = string;

export function createPastDateSchema(today: IsoDate) {
  return isoDateSchema
    .refine(date => date <= today, 'Use today or an earlier date')
    .refine(date => date >= `${MIN_YEAR}`, `Use ${MIN_YEAR} or later`);
}

export const timestampSchema = z.iso.datetime();

const MS_PER_DAY = 86_400_000;

export function toUtcDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, 10);
}

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

/** The latest date that is "today" in any time zone. */
export function getLatestToday(now: Date): IsoDate {
  return toUtcDate(new Date(now.getTime() + MAX_UTC_OFFSET_MS));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(new Date(Date.parse(date) + dayCount * MS_PER_DAY));
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

const MONTH_AND_DAY = {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
} as const;
const monthDayFormat = new Intl.DateTimeFormat('en-US', MONTH_AND_DAY);
const dateFormat = new Intl.DateTimeFormat('en-US', {
  ...MONTH_AND_DAY,
  year: 'numeric',
});

/** "Mar 23, 2024" in every time zone. */
export function formatDate(date: IsoDate): string {
  return dateFormat.format(new Date(date));
}

/** "Mar 23" in every time zone. */
export function formatMonthDay(date: IsoDate): string {
  return monthDayFormat.format(new Date(date));
}
