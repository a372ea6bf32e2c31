import { uniqBy } from 'es-toolkit';
import { findPostalCodes, findWebAddresses } from './addressMarks';
import {
  findBarcodes,
  findCopyrights,
  findFractions,
  findNssNumbers,
  findSeriesNumbers,
} from './numberMarks';
import type { Mark } from './types';
import {
  findPrintingNumbers,
  findPublishers,
  findReproductionWords,
  findRereleaseWords,
  findStyles,
} from './wordMarks';

/** The most specific marks come first. */
const MARK_FINDERS = [
  findReproductionWords,
  findPublishers,
  findNssNumbers,
  findSeriesNumbers,
  findPrintingNumbers,
  findFractions,
  findRereleaseWords,
  findBarcodes,
  findWebAddresses,
  findPostalCodes,
  findStyles,
  findCopyrights,
];

/** A year or another number in which OCR may have read 0 as O, or 1 as I or l. */
const NUMBER_WITH_LOOKALIKES =
  /\d[\dOoIl/]{2,}(?![A-Za-z\d])|(?<!\d)(?:[1Il]9|2[0Oo])[\dOoIil]{2}/g;

function repairDigits(text: string): string {
  return text.replace(NUMBER_WITH_LOOKALIKES, number =>
    number.replace(/[Oo]/g, '0').replace(/[Iil]/g, '1'),
  );
}

/**
 * The marks in a poster's small print, whatever the work. Each of `paragraphs`
 * holds adjacent lines, separated by newlines.
 */
export function parseMarks(paragraphs: string[]): Mark[] {
  const text = repairDigits(paragraphs.join('\n\n'));
  return uniqBy(
    MARK_FINDERS.flatMap(findMarks => findMarks(text)),
    mark => `${mark.type} ${mark.text.toLowerCase().replace(/\W/g, '')}`,
  );
}

/** An NSS number is read as a fraction when its R is missed. */
function getMarkFamily({ type }: Mark): string {
  return type === 'nss_number' ? 'fraction' : type;
}

/** A close-up is read more reliably, so its marks replace the scan's like ones. */
export function mergeMarks(closeUpMarks: Mark[], scanMarks: Mark[]): Mark[] {
  const families = new Set(closeUpMarks.map(getMarkFamily));
  // A reprint shows the original's copyright line as well as its own.
  families.delete('copyright');
  return [
    ...closeUpMarks,
    ...scanMarks.filter(mark => !families.has(getMarkFamily(mark))),
  ];
}
