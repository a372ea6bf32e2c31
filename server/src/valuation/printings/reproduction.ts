import { countCharacters, MAX_LENGTH } from '@foldline/contract';
import type { CatalogWork } from '../../catalog/types';
import { isInReleaseSpan } from '../resolveWork';
import { createOption, type PrintingOption } from './options';

const EDITION = 'Reproduction';
const EDITION_WITH_SOURCE = /^Reproduction \((.+)\)$/;

/**
 * Creates the Reproduction option. A printing that only the poster describes
 * is passed as `source`, and the option keeps its year, size and edition
 * ("Reproduction (Teaser)"), so that `getSourceOption` can restore it.
 */
export function createReproductionOption(
  source: PrintingOption | null,
): PrintingOption {
  const editionWithSource = `${EDITION} (${source?.edition})`;
  const namesSource =
    source !== null &&
    source.editionKey !== 'original' &&
    countCharacters(editionWithSource) <= MAX_LENGTH.edition;
  return createOption({
    year: source?.year ?? null,
    edition: namesSource ? editionWithSource : EDITION,
    sizeLabel: source?.sizeLabel ?? null,
  });
}

/** The printing that `reproduction` copies, or null if its fields name none. */
export function getSourceOption(
  reproduction: PrintingOption,
  work: CatalogWork | null,
): PrintingOption | null {
  const edition =
    EDITION_WITH_SOURCE.exec(reproduction.edition ?? '')?.[1] ?? null;
  // A later year is the reproduction's own, not that of the printing it copies.
  const hasSourceYear =
    work === null || isInReleaseSpan(reproduction.year, work.year);
  return edition !== null || hasSourceYear
    ? createOption({ ...reproduction, edition })
    : null;
}
