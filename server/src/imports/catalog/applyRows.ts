import { findNewCredits } from '../../catalog/credits';
import {
  parseDescription,
  type ParsedDescription,
} from '../../catalog/description';
import { getNameKey, getNameKeys } from '../../catalog/nameKeys';
import { isPlainOriginal } from '../../catalog/printings';
import { findPrintingTitle } from '../../catalog/printingTitles';
import { mergePrinting } from '../../catalog/resolveIdentity';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import type { PrintingRow } from './types';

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
export function applyNames(work: CatalogWork, row: PrintingRow): void {
  work.credits.push(...findNewCredits(row.credits, work.credits));
  for (const name of [row.title, ...row.aliases]) {
    if (name !== work.title && !getNameKeys(work).includes(getNameKey(name))) {
      work.aliases.push(name);
    }
    // An import that lists the name for the whole work overrides the starter data.
    const overridden = findPrintingTitle(work, name);
    work.printingTitles &&= work.printingTitles.filter(
      known => known !== overridden,
    );
  }
  if (row.printingTitles) work.printingTitles ??= row.printingTitles;
}

export function setOriginalYear(work: CatalogWork, year: number | null): void {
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
