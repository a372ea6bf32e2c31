import type { Transaction } from 'sequelize';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { parseDescription } from '../../catalog/description';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import { resolveWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import {
  isInFirstRun,
  isReleaseYear,
  restrictToUser,
} from '../../catalog/works';
import { queryRows } from '../../db/connection';
import { WORK_COLUMNS } from '../catalog/catalogStore';
import {
  movePrintingReferences,
  type PrintingMove,
} from './printingReferences';

/** Works that a public one may have superseded, or that have a private printing. */
const SELECT_PROVISIONAL_WORKS = `
  SELECT ${WORK_COLUMNS},
    source = 'user' OR (source = 'sale' AND NOT has_sales) AS "isReplaceable"
  FROM works, LATERAL (
    SELECT EXISTS (SELECT FROM sales WHERE work_id = works.id) AS has_sales
  ) AS usage
  WHERE source = 'user' OR (source = 'sale' AND NOT has_sales)
    OR id IN (SELECT work_id FROM printings WHERE owner_id IS NOT NULL)`;

/**
 * A user's original of a later year may be a different film, also in the year of
 * a re-release. Only a printing that says it is later makes it the same work.
 */
function doesYearFit(work: CatalogWork, publicWork: CatalogWork): boolean {
  const { year, source, printings } = work;
  if (year === null || publicWork.year === null) return true;
  if (isInFirstRun(publicWork, year) || isReleaseYear(publicWork, year)) {
    return true;
  }
  return source === 'user'
    ? printings.every(printing => printing.type !== 'original')
    : publicWork.printings.some(printing => printing.year === year);
}

function findPublicWork(
  work: CatalogWork,
  catalog: CatalogIndex,
): CatalogWork | null {
  const namesakes = catalog
    .findNamesakes(work.title)
    .filter(namesake => namesake.id !== work.id && doesYearFit(work, namesake));
  const resolution = resolveWork(parseDescription(work), namesakes);
  return resolution.status === 'found' ? resolution.work : null;
}

/** The moves that take `work`'s printings to their equivalents in `target`. */
export function planPrintingMoves(
  work: CatalogWork,
  target: CatalogWork,
): PrintingMove[] {
  return work.printings
    .filter(printing => target.id !== work.id || printing.ownerId !== null)
    .map(printing => ({
      source: { work, printing },
      target: {
        work: target,
        printing: resolvePrinting(
          target,
          { ...printing, printingYear: printing.year, title: work.title },
          printing.ownerId ?? work.ownerId,
        ),
      },
    }))
    .filter(move => move.source.printing.id !== move.target.printing.id);
}

/**
 * Moves users' records to the public works and printings that `catalog` has
 * gained since they were typed. Returns the number of printings replaced.
 */
export async function relinkUserRecords(
  catalog: CatalogIndex,
  transaction: Transaction,
): Promise<number> {
  const works = await queryRows<CatalogWork & { isReplaceable: boolean }>(
    SELECT_PROVISIONAL_WORKS,
    undefined,
    transaction,
  );
  const moves = works.flatMap(({ isReplaceable, ...work }) => {
    const publicWork = isReplaceable ? findPublicWork(work, catalog) : null;
    return planPrintingMoves(work, publicWork ?? restrictToUser(work, null));
  });
  await movePrintingReferences(moves, transaction);
  return moves.length;
}
