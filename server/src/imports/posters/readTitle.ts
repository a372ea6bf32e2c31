import { countCharacters, MAX_LENGTH } from '@foldline/contract';
import { partition } from 'es-toolkit';
import { parseEdition } from '../../catalog/editions';
import { RowError } from '../report';
import { isPlaceHeader } from './columnAliases';
import type { Cell } from './types';

/** The catalog names a show "Band, City", without the state. */
export const STATE_SUFFIX = /, ?[A-Z]{2}$/;
const TRAILING_REMARK = /^(.+) \(([^()]+)\)$/;

interface TitleReading {
  title: string;
  /** The cells that say more than the title holds. */
  partialCells: Cell[];
  /** A year or printing that followed the title, as in "Jaws (1975)". */
  remark?: Cell & { field: 'year' | 'edition' };
}

function splitRemark(title: string): Omit<TitleReading, 'partialCells'> {
  const [, name, text] = TRAILING_REMARK.exec(title) ?? [];
  if (!name || !text) return { title };
  const field = /^\d{4}$/.test(text) ? 'year' : 'edition';
  if (field === 'edition' && !parseEdition(text).type) return { title };
  return { title: name, remark: { header: 'Title', text, field } };
}

/** Joins the cells of the title columns, with a show's place last. */
export function readTitle(cells: Cell[], isExport: boolean): TitleReading {
  const [places, names] = partition(cells, cell => isPlaceHeader(cell.header));
  if (names.length === 0) throw new RowError('has no title');
  const title = [
    ...names.map(cell => cell.text),
    ...places.map(cell => cell.text.replace(STATE_SUFFIX, '')),
  ].join(', ');
  if (countCharacters(title) > MAX_LENGTH.title) {
    throw new RowError(
      `has a title of more than ${MAX_LENGTH.title} characters`,
    );
  }
  return {
    ...(isExport ? { title } : splitRemark(title)),
    partialCells: places.filter(cell => STATE_SUFFIX.test(cell.text)),
  };
}
