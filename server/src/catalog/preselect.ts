import type { PrintingType } from '@foldline/contract';
import { getReproduction, isSameRelease, listPrintings } from './printings';
import { resolvePrinting } from './resolvePrinting';
import { getSizeInches } from './sizes';
import type { CatalogPrinting, CatalogWork } from './types';
import { FILM_YEAR_TOLERANCE, getOriginalYear } from './works';

/** What a photo shows about the printing. Null fields were not observed. */
export interface PrintingHints {
  /** Width divided by height of the whole sheet. */
  aspectRatio: number | null;
  type: PrintingType | null;
  /** A copyright or NSS year from the border. */
  year: number | null;
  /** The border text that `type` and `year` come from, such as "R79/120". */
  borderText: string | null;
}

export interface Preselection {
  printing: CatalogPrinting;
  /** What in the photo led to `printing`, in the user's words. */
  evidence: string | null;
}

/** Allows for perspective, trimming and the half inch that copies vary by. */
const MAX_LOG_ASPECT_ERROR = 0.07;

/** Whether `sizeKey` has this shape, or null when its shape is unknown. */
function hasAspectRatio(sizeKey: string | null, ratio: number): boolean | null {
  const inches = sizeKey === null ? null : getSizeInches(sizeKey);
  if (sizeKey === null || !inches) return null;
  const expected = Math.log(inches.width / inches.height);
  // A key such as "24x36" has its short edge first, whatever the orientation.
  const isNamedFormat = !/^\d/.test(sizeKey);
  const observed = isNamedFormat ? Math.log(ratio) : -Math.abs(Math.log(ratio));
  return Math.abs(observed - expected) <= MAX_LOG_ASPECT_ERROR;
}

/** The later printing that the border shows. A border never proves an original. */
function findLaterPrinting(
  work: CatalogWork,
  { type, year }: PrintingHints,
  userId: string | null,
): CatalogPrinting | null {
  if (type === 'reproduction') return getReproduction(work);
  const description = {
    type,
    printingYear: year,
    variantKey: '',
    sizeKey: null,
  };
  if (type === 'rerelease') return resolvePrinting(work, description, userId);

  const originalYear = getOriginalYear(work);
  if (year === null || originalYear === null) return null;
  if (year <= originalYear + FILM_YEAR_TOLERANCE) return null;
  // A later date that no known re-release has marks a reprint.
  const printing = resolvePrinting(work, description, userId);
  return work.printings.includes(printing) ? printing : getReproduction(work);
}

/** Another format of the release, if only that has the sheet's shape. */
function findByShape(
  work: CatalogWork,
  printing: CatalogPrinting,
  ratio: number | null,
): CatalogPrinting | undefined {
  if (ratio === null || hasAspectRatio(printing.sizeKey, ratio) !== false)
    return;
  return listPrintings(work).find(
    other =>
      isSameRelease(other, printing) && hasAspectRatio(other.sizeKey, ratio),
  );
}

/**
 * The later printing that the border shows, else the first US release, in the
 * default format unless the photo's shape fits only another.
 */
export function preselectPrinting(
  work: CatalogWork,
  hints: PrintingHints,
  userId: string | null,
): Preselection {
  const laterPrinting = findLaterPrinting(work, hints, userId);
  const release =
    laterPrinting ??
    resolvePrinting(work, {
      type: 'original',
      variantKey: '',
      printingYear: null,
      sizeKey: null,
    });
  const byShape = findByShape(work, release, hints.aspectRatio);

  const sentences = [];
  if (laterPrinting && hints.borderText) {
    sentences.push(`The border reads “${hints.borderText}”.`);
  }
  if (byShape) {
    sentences.push(`The sheet’s shape fits this size (${byShape.sizeLabel}).`);
  }
  return {
    printing: byShape ?? release,
    evidence: sentences.join(' ') || null,
  };
}
