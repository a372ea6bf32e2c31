import type { Transaction } from 'sequelize';
import { validate as isUuid } from 'uuid';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { loadNamesakes, loadWorksById } from './catalogStore';

const TITLE_WITH_YEAR = /^(.+?),? \(?(\d{4})\)?$/;

type WorkName = Pick<CatalogWork, 'id' | 'title' | 'year' | 'kind'>;

const SELECT_SIMILAR_WORKS = `
  SELECT id, title, year, kind FROM works
  WHERE owner_id IS NULL AND (title_key % $titleKey OR title_key %> $titleKey)
  ORDER BY similarity($titleKey, title_key) DESC, year LIMIT 5`;

/** `findNamedWork` accepts the result. */
export function formatWorkName({ title, year }: Omit<WorkName, 'id' | 'kind'>) {
  return year === null ? title : `${title} (${year})`;
}

function formatChoices(works: WorkName[]): string {
  return works
    .map(work => `${formatWorkName(work)}, ${work.kind}, id ${work.id}`)
    .join('; ');
}

async function loadNamedWorks(
  name: string,
  transaction?: Transaction,
): Promise<CatalogWork[]> {
  if (isUuid(name)) return loadWorksById([name], null, transaction);
  // The whole text goes first, because "Godzilla 1985" is a title.
  const works = await loadNamesakes([name], null, transaction);
  const [, title, year] = TITLE_WITH_YEAR.exec(name) ?? [];
  if (works.length > 0 || !title) return works;
  const namesakes = await loadNamesakes([title], null, transaction);
  return namesakes.filter(work => work.year === Number(year));
}

/** The public work that `name` gives by its id, its title or "Title (year)". */
export async function findNamedWork(
  name: string,
  transaction?: Transaction,
): Promise<CatalogWork> {
  const works = await loadNamedWorks(name.trim(), transaction);
  if (works.length > 1) {
    works.sort((first, second) => (first.year ?? 0) - (second.year ?? 0));
    throw new Error(
      `"${name}" names ${works.length} works. Add the year or give the id: ${formatChoices(works)}.`,
    );
  }
  if (works[0]) return works[0];
  const similarWorks = await queryRows<WorkName>(
    SELECT_SIMILAR_WORKS,
    { titleKey: normalizeTitle(name) },
    transaction,
  );
  const hint =
    similarWorks.length > 0 ? ` Similar: ${formatChoices(similarWorks)}.` : '';
  throw new Error(`There is no work "${name}".${hint}`);
}
