import { hash } from 'node:crypto';
import { printingTypeSchema, type PrintingType } from '@foldline/contract';
import { areCompatible } from '../../catalog/compatibility';
import {
  getPrintingType,
  normalizeEdition,
  normalizeSize,
} from '../../catalog/printingKeys';
import type { CatalogPrinting } from '../../catalog/types';
import { isReproduction } from '../items';
import { isYearAllowed, type Market } from '../market';
import type { PrintingFields } from '../types';

/** A printing that the user can choose, before it is labelled and valued. */
export interface PrintingOption extends CatalogPrinting {
  type: PrintingType;
}

/** The id of every reproduction that the catalog does not list. */
const REPRODUCTION_ID = 'reproduction';

/** An option outside the catalog. Equal keys always give the same id. */
export function createOption(fields: PrintingFields): PrintingOption {
  const { year, edition, sizeLabel } = fields;
  const editionKey = normalizeEdition(edition);
  const sizeKey = normalizeSize(sizeLabel);
  return {
    id: isReproduction({ editionKey })
      ? REPRODUCTION_ID
      : hash('sha1', JSON.stringify([year, editionKey, sizeKey])),
    type: getPrintingType(editionKey),
    year,
    edition,
    editionKey,
    sizeLabel,
    sizeKey,
    rarity: null,
    howToTell: null,
  };
}

export function getCatalogOptions(market: Market): PrintingOption[] {
  return (market.work?.printings ?? []).map(printing => ({
    ...printing,
    year: isYearAllowed(printing.year, market) ? printing.year : null,
    type: getPrintingType(printing.editionKey),
  }));
}

/** True when both are of one edition and year, in any size. */
export function isSameRelease(
  first: PrintingOption,
  second: PrintingOption,
): boolean {
  return (
    first.editionKey === second.editionKey &&
    (first.type === 'reproduction' || first.year === second.year)
  );
}

/**
 * The option that describes the same printing as `target`: one with equal
 * keys, else the only one of its release when either side states no size.
 */
export function findOption(
  options: readonly PrintingOption[],
  target: PrintingOption,
): PrintingOption | undefined {
  const ofRelease = options.filter(option => isSameRelease(option, target));
  const ofSize = ofRelease.filter(option => option.sizeKey === target.sizeKey);
  if (ofSize.length > 0) {
    return ofSize.find(option => option.year === target.year) ?? ofSize[0];
  }
  return ofRelease.length === 1
    ? ofRelease.find(option => areCompatible(option.sizeKey, target.sizeKey))
    : undefined;
}

/** Returns `identity` with the year, edition and size of `printing`. */
export function applyPrinting<Fields extends PrintingFields>(
  identity: Fields,
  { year, edition, sizeLabel }: PrintingFields,
): Fields {
  return { ...identity, year, edition, sizeLabel };
}

function getSortKey(option: PrintingOption): string {
  return [
    printingTypeSchema.options.indexOf(option.type),
    option.editionKey === 'original' ? 0 : 1,
    option.year ?? 9999,
    option.editionKey,
    option.sizeKey,
  ].join('\t');
}

/** Originals, re-releases, reproductions; then by year, plain edition first. */
export function compareOptions(a: PrintingOption, b: PrintingOption): number {
  return getSortKey(a) < getSortKey(b) ? -1 : 1;
}
