import type { ImportColumn, IsoDate } from '@foldline/contract';
import { attempt, countBy, memoize } from 'es-toolkit';
import {
  createDateParser,
  detectDateOrder,
  type DateOrder,
} from '../values/date';
import { detectDecimalMark } from '../values/price';
import type { CellFormat, Sheet } from './types';

const DATE_FIELD = /^(?:year|createdAt)$|Date$/;
const PRICE_FIELD = /Cents$/;
const SHORT_YEAR_DATE = /^((?:(?:\d\d?|[a-z]+)[-/., ]+){2})'?(\d\d)$/i;

/** A collector's dates are all past, so "5/14/69" is in 1969. */
function expandShortYear(text: string, today: IsoDate): string {
  return text.replace(SHORT_YEAR_DATE, (_match, dayAndMonth, year) => {
    const century = `20${year}` <= today ? '20' : '19';
    return `${dayAndMonth}${century}${year}`;
  });
}

/**
 * Infers how the sheet writes dates and amounts. `assumedDateOrder` is null
 * when the dates themselves settle the order of day and month.
 */
export function detectCellFormat(
  { rows, isExport }: Sheet,
  columns: ImportColumn[],
  today: IsoDate,
  chosenOrder?: DateOrder,
): { format: CellFormat; assumedDateOrder: DateOrder | null } {
  const listCells = (fieldPattern: RegExp) =>
    columns.flatMap(({ field }, index) =>
      fieldPattern.test(field ?? '')
        ? rows.flatMap(row => row.cells[index] || [])
        : [],
    );
  const {
    mdy = 0,
    dmy = 0,
    ambiguous = 0,
  } = countBy(listCells(DATE_FIELD), text => detectDateOrder(text) ?? 'none');
  const { point = 0, comma = 0 } = countBy(
    listCells(PRICE_FIELD),
    text => detectDecimalMark(text) ?? 'none',
  );

  const dateOrder = chosenOrder ?? (dmy > mdy ? 'dmy' : 'mdy');
  const isOrderSettled = ambiguous === 0 || mdy > 0 !== dmy > 0;
  const parseDate = createDateParser(dateOrder, today);
  return {
    assumedDateOrder: isOrderSettled && !chosenOrder ? null : dateOrder,
    format: {
      today,
      isExport,
      decimalMark: comma > point ? 'comma' : 'point',
      findDate: memoize((text: string) => {
        const [, date] = attempt(() => parseDate(expandShortYear(text, today)));
        return date;
      }),
    },
  };
}
