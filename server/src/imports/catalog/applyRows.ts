import { partition } from 'es-toolkit';
import { findNewCredits } from '../../catalog/credits';
import {
  parseDescription,
  type ParsedDescription,
} from '../../catalog/description';
import { getNameKey, getNameKeys } from '../../catalog/nameKeys';
import { isPlainOriginal } from '../../catalog/printings';
import { mergePrinting } from '../../catalog/resolveIdentity';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import type { CatalogEntry, PrintingRow } from './types';

type PrintingDetails = Pick<
  CatalogPrinting,
  'edition' | 'sizeLabel' | 'rarity' | 'howToTell' | 'guidePriceCents'
>;

export function describeRow(row: PrintingRow): ParsedDescription {
  return parseDescription({ ...row, definesWork: true });
}

export function isDatedOriginal({ type, variantKey, year }: ParsedDescription) {
  return (
    year !== null && variantKey === '' && (type ?? 'original') === 'original'
  );
}

/** A row that was joined or merged to `work` adds its title as an alias. */
function applyNames(work: CatalogWork, row: PrintingRow): void {
  work.credits.push(...findNewCredits(row.credits, work.credits));
  for (const name of [row.title, ...row.aliases]) {
    if (name !== work.title && !getNameKeys(work).includes(getNameKey(name))) {
      work.aliases.push(name);
    }
  }
}

function setOriginalYear(work: CatalogWork, year: number | null): void {
  for (const printing of work.printings.filter(isPlainOriginal)) {
    printing.year = year;
  }
}

/** Adds or updates a printing as a catalog states it. A blank changes nothing. */
export function mergeCatalogPrinting(
  work: CatalogWork,
  description: ParsedDescription,
  details: PrintingDetails,
): void {
  const printing = mergePrinting(work, description);
  if (!printing.isCatalogued && printing.type !== 'reproduction') {
    printing.edition &&= details.edition ?? printing.edition;
    printing.sizeLabel = details.sizeLabel ?? printing.sizeLabel;
  }
  printing.isCatalogued = true;
  printing.rarity = details.rarity ?? printing.rarity;
  printing.howToTell = details.howToTell ?? printing.howToTell;
  printing.guidePriceCents =
    details.guidePriceCents ?? printing.guidePriceCents;
}

/** Adds what `row`, parsed as `description`, states to `work`. */
export function applyRow(
  work: CatalogWork,
  description: ParsedDescription,
  row: PrintingRow,
): void {
  if (work.source === 'sale') {
    const { title, titleKey } = description;
    Object.assign(work, { title, titleKey });
  }
  // Until its original arrives, a work has the year of some other printing.
  if (isDatedOriginal(description) && !work.printings.some(isPlainOriginal)) {
    work.year = description.year;
  }
  applyNames(work, row);
  if (row.usYear !== null) {
    work.usYear = row.usYear;
    setOriginalYear(work, row.usYear);
  }
  mergeCatalogPrinting(work, description, row);
  work.source = 'catalog';
}

/** The printings stay, because sales and users' records refer to their ids. */
function resetWork(work: CatalogWork, descriptions: ParsedDescription[]): void {
  const original = descriptions.find(isDatedOriginal);
  const { title, titleKey } = original ?? descriptions[0] ?? work;
  const { year } = original ?? work;
  Object.assign(work, { title, titleKey, year, usYear: null, aliases: [] });
  if (work.source !== 'sale') work.credits = [];
  setOriginalYear(work, year);
  for (const printing of work.printings) {
    printing.isCatalogued = false;
    printing.rarity = printing.howToTell = printing.guidePriceCents = null;
  }
}

/**
 * Replaces the catalog facts of `work` with those of `entries`. A later entry
 * overrides an earlier one, and a merged entry only fills in blanks.
 */
export function rebuildWork(work: CatalogWork, entries: CatalogEntry[]): void {
  const [mergedRows = [], ownRows = []] = partition(
    entries,
    entry => entry.isMerged === true,
  ).map(group =>
    group
      .flatMap(entry => entry.rows)
      .map(row => ({ row, description: describeRow(row) })),
  );
  resetWork(
    work,
    ownRows.map(({ description }) => description),
  );
  for (const { row, description } of ownRows) applyRow(work, description, row);
  if (mergedRows.length === 0) return;

  for (const { row, description } of mergedRows) {
    applyNames(work, row);
    // A merged work's original is this work's original, whatever its year was.
    const year = isDatedOriginal(description) ? null : row.year;
    mergeCatalogPrinting(work, describeRow({ ...row, year }), row);
  }
  for (const { row, description } of ownRows) {
    mergeCatalogPrinting(work, description, row);
  }
}
