import type { SheetSize } from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import { getReproduction, isSameRelease, listPrintings } from '../printings';
import { resolvePrinting } from '../resolvePrinting';
import type { CatalogPrinting, CatalogWork, Identity } from '../types';
import { findConflict, findMarkedPrinting } from './interpretMarks';
import { fitsSize, getSizeKey, isFilmFormat } from './sizeCheck';
import type { Finding } from './types';

export interface Observations {
  findings: Finding[];
  size: SheetSize | null;
}

interface PrintingComparison {
  /** Printings that the observations reveal and the work lacks. Not stored. */
  newPrintings: CatalogPrinting[];
  /** The current printing while it fits, else the likeliest that does. */
  suggestion: CatalogPrinting;
}

/** Why `printing` does not fit, in the user's words, or null when it fits. */
export function describeConflict(
  printing: CatalogPrinting,
  { findings, size }: Observations,
): string | null {
  const finding = findConflict(findings, printing);
  if (finding) return `Would not show ${finding.text}`;
  return size && !fitsSize(printing, size) ? 'Another size' : null;
}

/** The release of `printing` in `size`, if films had such a format. */
function findFilmFormat(
  work: CatalogWork,
  { type, variantKey, year }: CatalogPrinting,
  size: SheetSize,
  userId: string | null,
): CatalogPrinting | null {
  const sizeKey = getSizeKey(size);
  if (work.kind !== 'movie' || !sizeKey || !isFilmFormat(sizeKey)) return null;
  return resolvePrinting(
    work,
    { type, variantKey, printingYear: year, sizeKey },
    userId,
  );
}

/** Compares what was measured and read on a copy with the printings of its work. */
export function comparePrintings(
  { work, printing: current }: Identity,
  observations: Observations,
  userId: string | null,
): PrintingComparison {
  const { findings, size } = observations;
  const isFitting = (printing: CatalogPrinting) =>
    describeConflict(printing, observations) === null;
  const listed = listPrintings(work);
  const release = findMarkedPrinting(work, findings, userId) ?? listed[0]!;
  const likeliest =
    size && !fitsSize(release, size)
      ? findFilmFormat(work, release, size, userId)
      : release;
  const fitting = uniqBy(
    [...listed, ...(likeliest ? [likeliest] : [])],
    ({ id }) => id,
  ).filter(isFitting);
  return {
    newPrintings: fitting.filter(printing => !listed.includes(printing)),
    suggestion:
      fitting.find(({ id }) => id === current.id) ??
      fitting.find(printing => isSameRelease(printing, release)) ??
      fitting.find(({ type }) => type === 'original') ??
      getReproduction(work),
  };
}
