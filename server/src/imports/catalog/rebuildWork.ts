import { partition } from 'es-toolkit';
import { createPrinting } from '../../catalog/printings';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import {
  applyNames,
  applyRow,
  describeRow,
  isDatedOriginal,
  mergeCatalogPrinting,
  setOriginalYear,
} from './applyRows';
import type { CatalogEntry, ParsedRow } from './types';

function parseRows({ rows }: CatalogEntry): ParsedRow[] {
  return rows.map(row => ({ row, description: describeRow(row) }));
}

function resetPrinting(work: CatalogWork, printing: CatalogPrinting): void {
  printing.isCatalogued = false;
  printing.rarity = printing.howToTell = printing.guidePriceCents = null;
  // The id is a hash of the first keys, so it shows a size that was added later.
  if (createPrinting(work, { ...printing, sizeKey: null }).id === printing.id) {
    printing.sizeKey = printing.sizeLabel = null;
  }
}

/** The printings stay, because sales and users' records refer to their ids. */
function resetWork(work: CatalogWork, rows: ParsedRow[]): void {
  const descriptions = rows.map(({ description }) => description);
  const { title, titleKey } = descriptions[0] ?? work;
  const { year } = descriptions.find(isDatedOriginal) ?? work;
  Object.assign(work, { title, titleKey, year, aliases: [], credits: [] });
  work.usYear = work.mergedReleases = work.printingTitles = null;
  for (const printing of work.printings) resetPrinting(work, printing);
  setOriginalYear(work, year);
}

/** Makes a later sale or row with the merged kind and year resolve to `work`. */
function applyMergedEntry(work: CatalogWork, rows: ParsedRow[]): void {
  const descriptions = rows.map(({ description }) => description);
  const year = descriptions.find(isDatedOriginal)?.year ?? null;
  // Such a duplicate was a re-release, and its year must not mean the original.
  const isRereleaseYear = work.printings.some(
    printing =>
      printing.type === 'rerelease' &&
      printing.isCatalogued &&
      printing.year === year,
  );
  (work.mergedReleases ??= []).push({
    kind: descriptions[0]?.kind ?? work.kind,
    year: isRereleaseYear ? null : year,
  });
  for (const { row, description } of rows) {
    applyNames(work, row);
    mergeCatalogPrinting(work, description, row);
  }
}

/**
 * Replaces the catalog facts of `work` with those of `entries`. A later entry
 * overrides an earlier one, and a merged entry only fills in blanks.
 */
export function rebuildWork(work: CatalogWork, entries: CatalogEntry[]): void {
  const [mergedEntries, ownEntries] = partition(
    entries,
    entry => entry.isMerged === true,
  );
  const ownRows = ownEntries.flatMap(parseRows);
  resetWork(work, ownRows);
  for (const { row, description } of ownRows) applyRow(work, description, row);
  if (mergedEntries.length === 0) return;

  for (const entry of mergedEntries) applyMergedEntry(work, parseRows(entry));
  for (const { row, description } of ownRows) {
    mergeCatalogPrinting(work, description, row);
  }
}
