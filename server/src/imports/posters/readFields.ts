import {
  createPastDateSchema,
  createPosterChangesSchema,
  createTextSchema,
  MAX_LENGTH,
  type IsoDate,
} from '@foldline/contract';
import { groupBy, memoize, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { CELL_READERS, type CellField } from './cellReaders';
import type { Cell, CellFormat, Reading, RowFields } from './types';

export type FieldCell = Cell & { field: CellField };

/** The columns of each of these fields are read as one text. */
const SEPARATORS: Partial<Record<CellField, string>> = {
  sizeLabel: ', ',
  location: ', ',
  credits: '; ',
  tags: '; ',
};

/** A field that is stored only together with another. */
const REQUIRED_FIELDS = [
  ['soldPriceCents', 'soldDate'],
  ['soldDate', 'soldPriceCents'],
  ['ownValueSource', 'ownValueCents'],
  ['ownValueDate', 'ownValueCents'],
] as const;

const getFieldSchemas = memoize(
  (today: IsoDate): Record<string, z.ZodType | undefined> => ({
    ...createPosterChangesSchema(today).shape,
    collectionName: createTextSchema(MAX_LENGTH.collectionName),
    addedDate: createPastDateSchema(today),
  }),
);

/** Null unless the poster form would accept every field that `cells` give. */
function readCells(cells: FieldCell[], format: CellFormat): Reading | null {
  const [{ field, header }] = cells as [FieldCell];
  const text = cells.map(cell => cell.text).join(SEPARATORS[field]);
  if (text.length > MAX_LENGTH.notes) return null;
  const reading = CELL_READERS[field]({ header, text }, format);
  const schemas = getFieldSchemas(format.today);
  const isInvalid = Object.entries(reading?.fields ?? {}).some(
    ([name, value]) => schemas[name]?.safeParse(value).error,
  );
  return isInvalid ? null : reading;
}

/** Keeps the values that `fields` has. Returns false if `additions` disagree. */
function mergeFields(fields: RowFields, additions: RowFields): boolean {
  if (fields.edition && additions.edition) {
    const edition = `${fields.edition}, ${additions.edition}`;
    if (edition.length <= MAX_LENGTH.edition) {
      fields.edition = additions.edition = edition;
    }
  }
  Object.assign(fields, { ...additions, ...fields });
  return (Object.keys(additions) as (keyof RowFields)[]).every(
    name => fields[name] === additions[name],
  );
}

/** Reads the cells of one row that feed neither its title nor its notes. */
export function readFields(rowCells: FieldCell[], format: CellFormat) {
  const cellGroups = Object.values(
    groupBy(rowCells, ({ field, header }) =>
      SEPARATORS[field] ? field : `${field} ${header}`,
    ),
  );
  const groups = cellGroups.map(cells => ({
    cells,
    reading: readCells(cells, format),
  }));

  const fields: RowFields = {};
  const partialCells: Cell[] = [];
  const unreadCells: Cell[] = [];
  // A plain year outranks the year within a date.
  for (const { cells, reading } of sortBy(groups, [
    group => (group.reading?.isPartial ? 1 : 0),
  ])) {
    if (!reading) unreadCells.push(...cells);
    else if (!mergeFields(fields, reading.fields) || reading.isPartial) {
      partialCells.push(...cells);
    }
  }
  for (const [field, requiredField] of REQUIRED_FIELDS) {
    if (field in fields && !(requiredField in fields)) {
      delete fields[field];
      unreadCells.push(...rowCells.filter(cell => cell.field === field));
    }
  }
  if (fields.signedBy) fields.isSigned = true;
  return { fields, partialCells, unreadCells };
}
