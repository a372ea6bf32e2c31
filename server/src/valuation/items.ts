import type { Identity, PrintingType } from '@foldline/contract';
import { areKindsCompatible } from '../catalog/compatibility';
import { normalizeCredit } from '../catalog/credits';
import { normalizeTitle } from '../catalog/normalizeTitle';
import {
  getPrintingType,
  normalizeEdition,
  normalizeSize,
} from '../catalog/printingKeys';
import type { Item } from './types';

/** A sale's identity as it is stored. */
export type ItemColumns = Omit<Item, 'creditKeys'> & { credits: string[] };

const SIGNATURE = /\b(?:hand )?(?:signed|autographed)\b/;

/** Moves a signature out of the edition, so "Signed" is a signed original. */
export function createItem(columns: ItemColumns): Item {
  const { titleKey, workId, kind, year, editionKey, sizeKey } = columns;
  const isSignedEdition = editionKey !== null && SIGNATURE.test(editionKey);
  return {
    titleKey,
    workId,
    kind,
    year,
    editionKey: isSignedEdition
      ? normalizeEdition(editionKey.replace(SIGNATURE, ''))
      : editionKey,
    sizeKey,
    creditKeys: [...new Set(columns.credits.map(normalizeCredit))],
    isSigned: columns.isSigned || isSignedEdition,
  };
}

export function createSubjectItem(
  identity: Identity,
  workId: string | null,
): Item {
  return createItem({
    titleKey: normalizeTitle(identity.title),
    workId,
    kind: identity.kind,
    year: identity.year,
    editionKey: normalizeEdition(identity.edition),
    sizeKey: normalizeSize(identity.sizeLabel),
    credits: identity.credits,
    isSigned: false,
  });
}

export function getItemType(item: Item): PrintingType | null {
  return item.editionKey === null ? null : getPrintingType(item.editionKey);
}

export function isReproduction(item: Pick<Item, 'editionKey'>): boolean {
  return item.editionKey === 'reproduction';
}

/** True unless both lists have names and share none. */
export function areCreditsCompatible(
  firstKeys: readonly string[],
  secondKeys: readonly string[],
): boolean {
  return (
    firstKeys.length === 0 ||
    secondKeys.length === 0 ||
    firstKeys.some(key => secondKeys.includes(key))
  );
}

/**
 * A film's credits may name its cast on one side and its poster's artist on the
 * other, so a link to the same catalog film settles the question.
 */
export function hasOtherArtist(item: Item, sold: Item): boolean {
  const isSameFilm =
    item.kind === 'movie' &&
    item.workId !== null &&
    item.workId === sold.workId;
  return !isSameFilm && !areCreditsCompatible(item.creditKeys, sold.creditKeys);
}

/** True for a namesake, such as a remake or the tour of a film's album. */
export function isOtherWork(item: Item, sold: Item): boolean {
  return item.workId !== null && sold.workId !== null
    ? item.workId !== sold.workId
    : !areKindsCompatible(item.kind, sold.kind);
}
