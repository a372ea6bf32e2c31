import type { IsoDate } from '@foldline/contract';
import { formatISO } from 'date-fns/formatISO';

/** The calendar date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}
