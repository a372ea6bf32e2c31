import type { ManualEntry, WorkSummary } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { queryRows } from '../../db/connection';

type WorkRow = WorkSummary & { printingYears: (number | null)[] };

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
): Promise<WorkSummary | null> {
  const works = await queryRows<WorkRow>(
    `SELECT w.id, w.title, w.kind, w.year, w.credits,
       ARRAY(SELECT year FROM printings WHERE work_id = w.id) AS "printingYears"
     FROM works w WHERE w.title_key = $titleKey`,
    { titleKey: normalizeTitle(title) },
    transaction,
  );
  const selectedWork = works.find(work => work.id === workId);
  if (selectedWork) return selectedWork;

  const [match, ...otherMatches] = works
    // "other" is the default, so it says nothing about the work.
    .filter(work => !kind || kind === 'other' || work.kind === kind)
    .filter(
      work => !year || work.year === year || work.printingYears.includes(year),
    );
  return match && otherMatches.length === 0 ? match : null;
}
