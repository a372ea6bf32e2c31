import { uniqBy } from 'es-toolkit';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

// Spaces are optional throughout, because OCR drops some of them.
const MONTH =
  '(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL = '(?:st|nd|rd|th)?';
const DAY = `(?<day>[0-3]?\\d)(?![\\d:]| ?[ap]\\.?m\\b)${ORDINAL}`;
const FURTHER_DAYS = `(?:(?: ?(?:[-–&+,]|and|to|thru) ?)(?<lastDay>[0-3]?\\d)(?![\\d:]| ?[ap]\\.?m\\b)${ORDINAL})*`;
const YEAR = `(?:[., ]*(?<year>(?:18|19|20)\\d\\d|['’]\\d\\d)(?!\\d))?`;
const DATE_PATTERNS = [
  `(?<![\\d:])${DAY}${FURTHER_DAYS}\\.? ?(?:of )?${MONTH}(?![a-z]|[. ]*\\d\\d?\\b)${YEAR}`,
  `(?:(?<![a-z])|(?<=day))${MONTH}[.,· ]*${DAY}${FURTHER_DAYS}${YEAR}`,
  // Month first, as on US posters.
  `(?<![\\d$.:/-])(?<month>[01]?\\d)(?<mark> ?[./:·•-] ?)(?<day>[0-3]?\\d)\\k<mark>(?<year>(?:19|20)?\\d\\d)(?![\\d/-])`,
].map(pattern => new RegExp(pattern, 'gi'));
const WEEKDAY_BEFORE_DATE =
  /(?<![a-z])(sun|mon|tue|wed|thu|fri|sat)(?:s|nes|rs?|ur)?(?:day)?(?: night| evening)?\W*$/i;

export interface EventDate {
  /** From 1 to 12. */
  month: number;
  day: number;
  /** The end of a run of several days in one month. */
  lastDay: number | null;
  year: number | null;
  /** From 0 for Sunday to 6, if it is printed right before the date. */
  weekday: number | null;
  /** The index of the text that holds the date. */
  rowIndex: number;
}

function parseMonth(text: string): number {
  const prefix = text.slice(0, 3).toLowerCase();
  return (
    Number(text) ||
    1 + MONTHS.findIndex(month => month.toLowerCase().startsWith(prefix))
  );
}

/** Two digits stand for the latest such year, up to next year's events. */
function parseYear(text: string, currentYear: number): number {
  const digits = text.replace(/\D/g, '');
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year <= currentYear + 1 ? year : year - 100;
}

/** True for a month's name, also when its end is cut off. */
export function isMonthName(text: string): boolean {
  return MONTHS.some(month =>
    month.toLowerCase().startsWith(text.toLowerCase()),
  );
}

export function hasDate(text: string): boolean {
  return DATE_PATTERNS.some(pattern => text.search(pattern) >= 0);
}

/** The distinct calendar dates in the `texts` of a poster's rows, in their order. */
export function findDates(texts: string[], currentYear: number): EventDate[] {
  const dates = texts.flatMap((text, rowIndex) =>
    DATE_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)]).map(
      ({ groups, index }) => {
        const { month = '', day, lastDay, year } = groups ?? {};
        const textBefore = text.slice(0, index) || (texts[rowIndex - 1] ?? '');
        const weekday = WEEKDAY_BEFORE_DATE.exec(textBefore)?.[1];
        return {
          month: parseMonth(month),
          day: Number(day),
          lastDay:
            Number(lastDay) > Number(day) && Number(lastDay) <= 31
              ? Number(lastDay)
              : null,
          year: year ? parseYear(year, currentYear) : null,
          weekday: weekday ? WEEKDAYS.indexOf(weekday.toLowerCase()) : null,
          rowIndex,
        };
      },
    ),
  );
  return uniqBy(
    dates.filter(
      ({ month, day }) => month >= 1 && month <= 12 && day >= 1 && day <= 31,
    ),
    ({ month, day }) => `${month}-${day}`,
  );
}

/** "May 24" or "May 24-25". */
export function formatDate({ month, day, lastDay }: EventDate): string {
  return `${MONTHS[month - 1]} ${day}${lastDay ? `-${lastDay}` : ''}`;
}
