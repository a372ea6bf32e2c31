import { areKindsCompatible } from '../../catalog/compatibility';
import { getEditionLabel, getSizeLabel } from '../../catalog/printingKeys';
import { findCatalogYear } from '../../catalog/workYears';
import { groupBy } from '../groupBy';
import { areCreditsCompatible, isReproduction } from '../items';
import { isYearAllowed, type Market } from '../market';
import { isYearPlausible } from '../resolveWork';
import type { Item } from '../types';
import {
  createOption,
  findOption,
  getCatalogOptions,
  isSameRelease,
  type PrintingOption,
} from './options';

/** Keeps the list readable when listings spell editions in many ways. */
const MAX_SOLD_OPTION_COUNT = 8;

function isOfWork(sold: Item, item: Item, { work }: Market): boolean {
  if (work && sold.workId !== null) return sold.workId === work.id;
  // An undated sale that the import left unlinked may be of a namesake.
  const hasCatalogYear =
    work !== null &&
    findCatalogYear(work, sold.editionKey ?? 'original', sold.sizeKey) !== null;
  if (sold.year === null && hasCatalogYear) return false;
  return (
    areKindsCompatible(item.kind, sold.kind) &&
    areCreditsCompatible(item.creditKeys, sold.creditKeys) &&
    isYearPlausible(sold, work?.year ?? null)
  );
}

/** The genuine printings that single US sales show, most sold first. */
function getSoldOptions(item: Item, market: Market): PrintingOption[] {
  const soldItems = market.sales
    .filter(sale => sale.isUsSale && !sale.isLot)
    .map(sale => sale.item)
    .filter(sold => !sold.isSigned && !isReproduction(sold))
    .filter(sold => isOfWork(sold, item, market));
  const groups = groupBy(
    soldItems,
    sold => `${sold.year}|${sold.editionKey}|${sold.sizeKey}`,
  );
  return [...groups.values()]
    .sort((a, b) => b.length - a.length)
    .flatMap(([{ year, editionKey, sizeKey }]) =>
      editionKey === null
        ? []
        : createOption({
            year,
            edition: getEditionLabel(editionKey),
            sizeLabel: sizeKey && getSizeLabel(sizeKey),
          }),
    );
}

/** True when another option already has the same sales as comps. */
function isRedundant(
  option: PrintingOption,
  soldOptions: readonly PrintingOption[],
  catalogOptions: readonly PrintingOption[],
): boolean {
  const soldSizeCount = soldOptions.filter(
    other => isSameRelease(other, option) && other.sizeKey !== null,
  ).length;
  if (option.sizeKey === null) {
    return (
      soldSizeCount > 0 ||
      catalogOptions.some(other => isSameRelease(other, option))
    );
  }
  const catalogOption = findOption(catalogOptions, option);
  if (!catalogOption) return false;
  return catalogOption.sizeKey !== null || soldSizeCount === 1;
}

/**
 * The printings of `item`'s work that the catalog or the sales show. The
 * result does not depend on the year, edition or size of `item`.
 */
export function getKnownOptions(item: Item, market: Market): PrintingOption[] {
  const catalogOptions = getCatalogOptions(market);
  const soldOptions = getSoldOptions(item, market);
  const options = [
    ...catalogOptions,
    ...soldOptions
      .filter(option => isYearAllowed(option.year, market))
      .filter(option => !isRedundant(option, soldOptions, catalogOptions))
      .slice(0, MAX_SOLD_OPTION_COUNT),
  ];
  if (market.work && options.every(option => option.type === 'reproduction')) {
    const year = isYearAllowed(market.work.year, market)
      ? market.work.year
      : null;
    options.push(createOption({ year, edition: null, sizeLabel: null }));
  }
  return options;
}
