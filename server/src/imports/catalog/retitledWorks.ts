import { groupBy, uniq, uniqBy } from 'es-toolkit';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { compareCredits } from '../../catalog/credits';
import type { ParsedDescription } from '../../catalog/description';
import { getNameKey, getNames, getShortNames } from '../../catalog/nameKeys';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { assessWork, resolveWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import { isReleaseYear } from '../../catalog/works';
import type { CatalogRow, ParsedRow, PrintingRow } from './types';

/** "Che: Part Two" is one of several films that share a year and a main title. */
const INSTALLMENT = /\b(?:part|pt|vol(?:ume)?|chapter)\b/i;
/** "Walt Disney's Bambi" and "Bambi (1942)". */
const DECORATIONS = /^(?:\p{Lu}[\p{L}.]+ )+\p{Lu}\p{L}+['’]s | \([^()]+\)$/gu;
/** A shorter subtitle, such as "Covenant", is often another film's title. */
const MIN_SUBTITLE_WORD_COUNT = 3;

function getShortKeys(title: string): string[] {
  const plainTitle = title.replace(DECORATIONS, '');
  const shortNames = getShortNames(plainTitle).filter(
    (name, index) =>
      index === 0 ||
      normalizeTitle(name).split(' ').length >= MIN_SUBTITLE_WORD_COUNT,
  );
  return [plainTitle, ...shortNames]
    .filter(name => name !== title)
    .filter(name => INSTALLMENT.test(name) === INSTALLMENT.test(title))
    .map(getNameKey);
}

/** Keys under which an index finds a work by a full or a short name. */
function getIndexKeys(work: CatalogWork): string[] {
  return getNames(work).flatMap(name => [
    `full ${getNameKey(name)}`,
    ...getShortKeys(name).map(key => `short ${key}`),
  ]);
}

/** Two short names prove nothing: sequels share their main title. */
function getLookupKeys({ title, aliases, kind }: PrintingRow): string[] {
  const aliasKeys = aliases.map(alias => `full ${getNameKey(alias)}`);
  // In other kinds, the words after a colon tell two designs apart.
  if (kind !== 'movie') return aliasKeys;
  return [
    ...aliasKeys,
    ...getShortKeys(title).map(key => `full ${key}`),
    `short ${getNameKey(title)}`,
  ];
}

/**
 * Returns a function that finds the only one of `works` that a row names by
 * another title: an alias, or a film's title with or without its subtitle.
 */
function createRetitledWorkFinder(works: CatalogWork[]) {
  const entriesByKey = groupBy(
    works.flatMap(work => getIndexKeys(work).map(key => ({ key, work }))),
    entry => entry.key,
  );
  return (row: PrintingRow, description: ParsedDescription) => {
    const candidates = getLookupKeys(row)
      .flatMap(key => entriesByKey[key] ?? [])
      .map(entry => entry.work);
    const matches = uniq(candidates).filter(
      work =>
        row.year !== null &&
        isReleaseYear(work, row.year) &&
        compareCredits(row.credits, work.credits) !== 'conflict' &&
        assessWork(work, description) !== null,
    );
    return matches.length === 1 ? matches[0] : undefined;
  };
}

/** The stored works that `originals` name by a title that the catalog lacks. */
export function findRetitledWorks(
  originals: ParsedRow<CatalogRow>[],
  works: CatalogWork[],
  catalog: CatalogIndex,
): Map<CatalogRow, CatalogWork> {
  // A file that lists both titles says that they are two works.
  const unlistedWorks = new Set(
    works.filter(work => work.source === 'catalog'),
  );
  const unknownRows: ParsedRow<CatalogRow>[] = [];
  for (const { row, description } of originals) {
    const resolution = resolveWork(
      description,
      catalog.findNamesakes(row.title),
    );
    if (resolution.status === 'found') unlistedWorks.delete(resolution.work);
    if (resolution.status === 'unknown') unknownRows.push({ row, description });
  }
  if (unknownRows.length === 0) return new Map();

  const findWork = createRetitledWorkFinder([...unlistedWorks]);
  const matches = unknownRows.flatMap(({ row, description }) => {
    const work = findWork(row, description);
    return work ? { row, work, titleKey: description.titleKey } : [];
  });
  return new Map(
    Object.values(groupBy(matches, match => match.work.id))
      .filter(group => uniqBy(group, match => match.titleKey).length === 1)
      .flatMap(group => group.map(({ row, work }) => [row, work] as const)),
  );
}
