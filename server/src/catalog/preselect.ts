import {
  findConflict,
  findMarkedPrinting,
  interpretMarks,
} from './marks/interpretMarks';
import type { Mark } from './marks/types';
import { getReproduction, isSameRelease, listPrintings } from './printings';
import { findPrintingTitle } from './printingTitles';
import { resolvePrinting } from './resolvePrinting';
import { getSizeInches } from './sizes';
import type { CatalogPrinting, CatalogWork } from './types';

/** What a photo shows about the printing. */
export interface PrintingHints {
  /** Width divided by height, or null unless the whole sheet was seen. */
  aspectRatio: number | null;
  marks: Mark[];
  /** The alias that the poster shows in place of its work's title. */
  printedTitle?: string;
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
 * The first US release, unless the title or a mark rules it out. It is in the
 * default format unless the photo's shape fits only another.
 */
export function preselectPrinting(
  work: CatalogWork,
  hints: PrintingHints,
  userId: string | null,
  currentYear: number,
): Preselection {
  const findings = interpretMarks(hints.marks, work, currentYear);
  const original = resolvePrinting(
    work,
    {
      type: 'original',
      variantKey: '',
      printingYear: null,
      sizeKey: null,
      title: hints.printedTitle,
    },
    userId,
  );
  const conflict = findConflict(findings, original);
  const release = conflict
    ? (findMarkedPrinting(work, findings, userId) ?? getReproduction(work))
    : original;
  const byShape = findByShape(work, release, hints.aspectRatio);

  const sentences = [];
  if (findPrintingTitle(work, hints.printedTitle)) {
    sentences.push(`The title reads “${hints.printedTitle}”.`);
  }
  if (conflict) sentences.push(`The border reads “${conflict.text}”.`);
  if (byShape) {
    sentences.push(`The sheet’s shape fits this size (${byShape.sizeLabel}).`);
  }
  return {
    printing: byShape ?? release,
    evidence: sentences.join(' ') || null,
  };
}
