// The marks of concert posters and limited editions.
import type { CatalogWork } from '../types';
import { findSeriesNumbers } from './numberMarks';
import type { Interpretation, MarkOfType } from './types';

/** "6/14" or "6/1969". */
const DATE = /^(?:0?\d|1[0-2])\/(?:[0-2]?\d|3[01]|19\d\d|20(?!00)\d\d)$/;

export function interpretPrintingNumber(
  printingNumber: number,
): Interpretation {
  if (printingNumber <= 1) {
    return {
      meaning:
        'The first printing shows this, and so do some later printings and copies.',
    };
  }
  const variantKey = `printing ${printingNumber}`;
  return {
    meaning: `It marks printing number ${printingNumber}, so this is not the first. A copy can show the same mark.`,
    allowsPrinting: printing => printing.variantKey === variantKey,
    description: { type: 'rerelease', variantKey },
  };
}

export function interpretSeriesNumber(
  { code, printingNumber }: MarkOfType<'series_number'>,
  work: CatalogWork,
): Interpretation {
  const [workMark] = findSeriesNumbers(
    [work.title, ...work.aliases].join('\n'),
  );
  if (workMark && workMark.code !== code) {
    return {
      meaning: `This title is ${workMark.code} in its series, so yours may be another poster. Check the title.`,
    };
  }
  return printingNumber === null
    ? {
        meaning:
          'It is the poster’s number in its series. Later printings and copies show it too.',
      }
    : interpretPrintingNumber(printingNumber);
}

/** Null when `mark` cannot be a copy number, or may be a date. */
export function interpretCopyNumber({
  text,
  numerator,
  denominator,
}: MarkOfType<'fraction'>): Interpretation | null {
  const isPairOfDays = denominator <= 31 && denominator === numerator + 1;
  if (isPairOfDays || DATE.test(text)) return null;
  if (numerator === 0 || numerator > denominator) return null;
  return {
    meaning: `This is copy ${numerator} of an edition of ${denominator}. Check that it is written by hand, not printed.`,
    copyNumber: text,
  };
}
