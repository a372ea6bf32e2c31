import type { ParsedDescription } from './description';
import { getSizeLabel } from './printingLabels';
import { FILM_SIZE_KEY, isPlainOriginal } from './printings';
import { resolvePrinting } from './resolvePrinting';
import { resolveWork } from './resolveWork';
import type { CatalogPrinting, CatalogWork, Identity } from './types';
import { createWork } from './works';

function addPrinting(work: CatalogWork, printing: CatalogPrinting): void {
  if (!work.printings.includes(printing)) work.printings.push(printing);
}

/**
 * Resolves what a user described. A work or printing that `namesakes` lacks is
 * created for that user alone. The printing is added to the work in memory.
 */
export function resolveUserIdentity(
  description: ParsedDescription,
  namesakes: readonly CatalogWork[],
  userId: string | null,
): Identity {
  let resolution = resolveWork(description, namesakes);
  if (resolution.status === 'ambiguous') {
    const ownWorks = namesakes.filter(({ source }) => source === 'user');
    resolution = resolveWork(description, ownWorks);
  }
  const work =
    resolution.status === 'found'
      ? resolution.work
      : createWork(description, 'user', userId);
  const printing = resolvePrinting(work, description, userId);
  addPrinting(work, printing);
  return { work, printing };
}

function fillSize({ work, printing }: Identity, sizeKey: string | null): void {
  if (printing.type === 'reproduction' || printing.sizeKey !== null) return;
  printing.sizeKey = sizeKey;
  printing.sizeLabel = getSizeLabel(printing, work.kind);
}

function fillKind(work: CatalogWork, { kind }: ParsedDescription): void {
  if (work.source !== 'sale' || work.kind !== 'other' || kind === null) return;
  work.kind = kind;
  if (kind !== 'movie') return;
  for (const printing of work.printings) {
    fillSize({ work, printing }, FILM_SIZE_KEY);
  }
}

function fillYear(work: CatalogWork, year: number | null): void {
  if (work.year !== null) return;
  work.year = year;
  for (const printing of work.printings) {
    if (printing.type === 'original') printing.year ??= year;
  }
}

/**
 * Resolves a catalog row's or a sale's printing and adds it to `work`. Unlike a
 * user's entry, it also fills in a kind, artist, year or size that was unknown.
 */
export function mergePrinting(
  work: CatalogWork,
  description: ParsedDescription,
): CatalogPrinting {
  fillKind(work, description);
  if (work.source === 'sale' && work.credits.length === 0) {
    work.credits = [...description.credits];
  }
  const printing = resolvePrinting(work, description);
  addPrinting(work, printing);
  fillSize({ work, printing }, description.sizeKey);
  if (isPlainOriginal(printing)) fillYear(work, description.year);
  return printing;
}
