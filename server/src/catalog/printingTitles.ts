import { COUNTRY_NAME } from './editionVocabulary';
import { getNameKey } from './nameKeys';
import type { PrintingDescription } from './description';
import { isForeignFormat } from './sizes';
import type { CatalogWork, PrintingTitle } from './types';
import { isInFirstRun } from './works';

export function findPrintingTitle(
  { printingTitles }: CatalogWork,
  title: string | undefined,
): PrintingTitle | undefined {
  if (!title || !printingTitles?.length) return undefined;
  const nameKey = getNameKey(title);
  return printingTitles.find(known => getNameKey(known.title) === nameKey);
}

/** Adds what the title states: "Revenge of the Jedi" is only on a teaser. */
export function applyPrintingTitle(
  work: CatalogWork,
  description: PrintingDescription,
): PrintingDescription {
  const release = findPrintingTitle(work, description.title);
  if (!release) return description;
  const { variantKey, sizeKey, printingYear: year } = description;
  const isCountryStated =
    COUNTRY_NAME.test(variantKey) || isForeignFormat(sizeKey);
  const isWorkYear = year === null || isInFirstRun(work, year);
  return {
    ...description,
    type: release.type === 'rerelease' ? 'rerelease' : description.type,
    variantKey: isCountryStated ? variantKey : release.variantKey || variantKey,
    printingYear: isWorkYear ? (release.year ?? year) : year,
  };
}
