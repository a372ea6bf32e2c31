import type { ManualEntry } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { areKindsCompatible } from '../../catalog/compatibility';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { CatalogWork } from '../../catalog/types';
import { isPrintingYear } from '../../catalog/workYears';
import { loadWorksByTitle } from '../catalog/catalogStore';

/**
 * Finds the catalog work that typed fields refer to, or null when there is none
 * or more than one. `workId` decides among works that share the typed title.
 */
export async function findMatchingWork(
  {
    title,
    year,
    kind,
    workId,
  }: Pick<ManualEntry, 'title' | 'year' | 'kind' | 'workId'>,
  transaction: Transaction,
): Promise<CatalogWork | null> {
  const works = await loadWorksByTitle([normalizeTitle(title)], transaction);
  const selectedWork = works.find(work => work.id === workId);
  if (selectedWork) return selectedWork;

  const [match, ...otherMatches] = works
    .filter(work => areKindsCompatible(work.kind, kind ?? null))
    .filter(work => !year || work.year === year || isPrintingYear(work, year));
  return match && otherMatches.length === 0 ? match : null;
}
