import { maxBy } from 'es-toolkit';
import type { PrintingDescription } from '../description';
import { normalizeText } from '../normalizeTitle';
import { resolvePrinting } from '../resolvePrinting';
import type { CatalogPrinting, CatalogWork } from '../types';
import { getOriginalYear } from '../works';
import {
  interpretCopyNumber,
  interpretPrintingNumber,
  interpretSeriesNumber,
} from './editionFindings';
import {
  interpretNssFraction,
  interpretNssNumber,
  interpretStyle,
} from './filmFindings';
import type { Finding, Interpretation, Mark } from './types';

/** A printing's year in the catalog may be the year before its copyright. */
const YEAR_TOLERANCE = 1;

function isTooEarly(printingYear: number | null, markYear: number): boolean {
  return printingYear !== null && printingYear + YEAR_TOLERANCE < markYear;
}

/** For a mark that cannot have been printed before `year`. */
function interpretDate(
  year: number,
  fact: string,
  work: CatalogWork,
): Interpretation {
  const originalYear = getOriginalYear(work);
  const conclusion = isTooEarly(originalYear, year)
    ? `, too late for an original of ${originalYear}.`
    : '. An original and a copy can both show it.';
  return {
    meaning: fact + conclusion,
    allowsPrinting: printing => !isTooEarly(printing.year, year),
  };
}

function interpretCopyright(year: number, work: CatalogWork): Interpretation {
  return {
    ...interpretDate(year, `This sheet dates from ${year} or later`, work),
    description: isTooEarly(getOriginalYear(work), year)
      ? { printingYear: year }
      : undefined,
  };
}

/** Null when the words are part of the work's own title or credits. */
function interpretReproductionMark(
  { text }: Mark,
  meaning: string,
  work: CatalogWork,
): Interpretation | null {
  const ownWords = normalizeText([work.title, ...work.credits].join(' '));
  return ownWords.includes(normalizeText(text))
    ? null
    : { meaning, allowsPrinting: () => false };
}

function interpretMark(mark: Mark, work: CatalogWork): Interpretation | null {
  const isFilm = work.kind === 'movie';
  switch (mark.type) {
    case 'reproduction_word':
      return interpretReproductionMark(
        mark,
        'The poster says that it is a copy.',
        work,
      );
    case 'publisher':
      return interpretReproductionMark(
        mark,
        'This publisher makes reprints for shops.',
        work,
      );
    case 'rerelease_word':
      if (!isFilm) return null;
      return {
        meaning:
          'Studios put this on posters for a later run of a film. A copy can show it too.',
        allowsPrinting: ({ type }) => type === 'rerelease',
        description: { type: 'rerelease', variantKey: '' },
      };
    case 'nss_number':
      return isFilm ? interpretNssNumber(mark, work) : null;
    case 'fraction':
      return isFilm
        ? interpretNssFraction(mark, work)
        : interpretCopyNumber(mark);
    case 'style':
      return interpretStyle(mark, work);
    case 'series_number':
      return isFilm ? null : interpretSeriesNumber(mark, work);
    case 'printing_number':
      return interpretPrintingNumber(mark.printingNumber);
    case 'copyright':
      return interpretCopyright(mark.year, work);
    case 'barcode':
      return isFilm
        ? interpretReproductionMark(
            mark,
            'A barcode marks a poster made for shops, unless it is on a sticker.',
            work,
          )
        : interpretDate(mark.year, `Barcodes came in ${mark.year}`, work);
    case 'web_address':
      return interpretDate(
        mark.year,
        `Web addresses came to posters in about ${mark.year}`,
        work,
      );
    case 'postal_code':
      return interpretDate(
        mark.year,
        `Postal codes like this came in ${mark.year}`,
        work,
      );
  }
}

/** What `marks` say about `work`. Of several copyright years, the latest counts. */
export function interpretMarks(
  marks: Mark[],
  work: CatalogWork,
  currentYear: number,
): Finding[] {
  const copyrights = marks.flatMap(mark =>
    mark.type === 'copyright' &&
    mark.year <= currentYear &&
    !work.title.includes(String(mark.year))
      ? [mark]
      : [],
  );
  const latestCopyright = maxBy(copyrights, ({ year }) => year);
  return marks
    .filter(mark => mark.type !== 'copyright' || mark === latestCopyright)
    .flatMap(mark => {
      const interpretation = interpretMark(mark, work);
      return interpretation ? [{ ...interpretation, text: mark.text }] : [];
    });
}

/** The first finding that rules `printing` out. A reproduction can show any mark. */
export function findConflict(
  findings: Finding[],
  printing: CatalogPrinting,
): Finding | undefined {
  if (printing.type === 'reproduction') return undefined;
  return findings.find(finding => finding.allowsPrinting?.(printing) === false);
}

/**
 * The printing that the findings name together, or null. It may be a re-release
 * that the work lacks, but a later date alone never adds one.
 */
export function findMarkedPrinting(
  work: CatalogWork,
  findings: Finding[],
  userId: string | null,
): CatalogPrinting | null {
  if (!findings.some(finding => finding.description)) return null;
  const description = findings.reduceRight<PrintingDescription>(
    (merged, finding) => ({ ...merged, ...finding.description }),
    { type: null, variantKey: '', printingYear: null, sizeKey: null },
  );
  const printing = resolvePrinting(work, description, userId);
  const isCredible =
    description.type === 'rerelease' || work.printings.includes(printing);
  return isCredible && !findConflict(findings, printing) ? printing : null;
}
