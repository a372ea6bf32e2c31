import {
  COMPUTED_COLUMNS,
  JOINED_FIELDS,
  type ImportColumn,
  type Kind,
  type PosterColumnField,
} from '@foldline/contract';
import { parseEdition } from '../../catalog/editions';
import { findSize } from '../../catalog/sizes';
import { createColumnFinder } from '../table/header';
import { findKind } from '../values/fields';
import { FIELD_ALIASES, ROLE_ALIASES, type ColumnRole } from './columnAliases';
import { COPY_NUMBER } from './identityReaders';
import { STATE_SUFFIX } from './readTitle';
import type { Sheet } from './types';

type TextTest = (text: string) => boolean;

const SAMPLED_CELL_COUNT = 100;
const SAMPLED_TEXT_LENGTH = 200;

/** A vague header feeds the first field that most of its cells suit. */
const CONTENT_RULES: [ColumnRole, PosterColumnField, TextTest][] = [
  ['category', 'kind', text => findKind(text) !== null],
  ['category', 'edition', text => parseEdition(text).type !== null],
  ['category', 'sizeLabel', text => findSize(text) !== null],
  ['date', 'year', text => /^(?:c[a-z. ]*)?\d{4}'?s?$/i.test(text)],
  ['number', 'copyNumber', text => COPY_NUMBER.test(text)],
  ['sold', 'soldPriceCents', text => /^\$?[\d,]+(?:\.\d+)?$/.test(text)],
  ['sold', 'soldDate', text => /\d/.test(text)],
];

function doMostCellsPass(
  { rows }: Sheet,
  index: number,
  test: TextTest,
): boolean {
  const texts = rows
    .flatMap(row => row.cells[index]?.slice(0, SAMPLED_TEXT_LENGTH) || [])
    .slice(0, SAMPLED_CELL_COUNT);
  return texts.filter(test).length > texts.length / 2;
}

/** The index of the column of the first of `roles` that the sheet has. */
function findRole(sheet: Sheet, ...roles: ColumnRole[]): number | undefined {
  return createColumnFinder(sheet.headers)(
    roles.flatMap(role => ROLE_ALIASES[role]),
  );
}

export function guessKind(sheet: Sheet): Kind | null {
  if (findRole(sheet, 'team') !== undefined) return 'sports';
  if (findRole(sheet, 'performer', 'showDate') !== undefined) return 'music';
  if (findRole(sheet, 'film') !== undefined) return 'movie';
  const isConcertList =
    findRole(sheet, 'venue') !== undefined &&
    findRole(sheet, 'event') === undefined;
  return isConcertList ? 'music' : null;
}

function findPlaceColumn(sheet: Sheet): number | undefined {
  // "Location" is where the show was, or where the poster is kept.
  const index = findRole(sheet, 'place');
  const holdsCities =
    index !== undefined &&
    doMostCellsPass(sheet, index, text => STATE_SUFFIX.test(text));
  return (
    findRole(sheet, 'city') ?? (holdsCities ? index : findRole(sheet, 'venue'))
  );
}

function findTitleColumns(sheet: Sheet): (number | undefined)[] {
  const titleIndex = createColumnFinder(sheet.headers)(FIELD_ALIASES.title);
  const performerIndex = findRole(sheet, 'performer');
  if (titleIndex !== undefined) {
    const hasUntitledShows =
      performerIndex !== undefined &&
      sheet.rows.some(
        ({ cells }) => !cells[titleIndex] && cells[performerIndex],
      );
    return hasUntitledShows
      ? [performerIndex, titleIndex, findPlaceColumn(sheet)]
      : [titleIndex];
  }
  const placeIndex = findPlaceColumn(sheet);
  const nameIndex =
    placeIndex === undefined
      ? findRole(sheet, 'performer', 'event')
      : findRole(sheet, 'performer', 'event', 'artist');
  return nameIndex === undefined ? [] : [nameIndex, placeIndex];
}

/** Gives each column a field. One that suits no other goes to notes. */
export function guessColumns(sheet: Sheet): ImportColumn[] {
  const fields = new Map<number, ImportColumn['field']>();
  const findColumn = createColumnFinder(sheet.headers);
  const hasField = (field: PosterColumnField) =>
    [...fields.values()].includes(field);
  const acceptsColumn = (field: PosterColumnField) =>
    !hasField(field) || (JOINED_FIELDS.includes(field) && field !== 'title');
  function assignField(
    index: number | undefined,
    field: ImportColumn['field'],
  ) {
    const mayBeForeign = sheet.hiddenCurrencySymbol && field?.endsWith('Cents');
    if (index === undefined || fields.has(index)) return;
    fields.set(index, mayBeForeign ? 'notes' : field);
  }

  if (sheet.isExport) {
    for (const name of Object.values(COMPUTED_COLUMNS))
      assignField(findColumn([name]), null);
  }
  for (const index of findTitleColumns(sheet)) assignField(index, 'title');
  for (const field of Object.keys(FIELD_ALIASES) as PosterColumnField[]) {
    for (const name of FIELD_ALIASES[field]) {
      if (acceptsColumn(field)) assignField(findColumn([name]), field);
    }
  }
  // These date a row whose year column is missing or blank.
  assignField(findRole(sheet, 'showDate', 'eventDate'), 'year');
  if (guessKind(sheet) === 'music' && !hasField('year')) {
    assignField(findRole(sheet, 'date'), 'year');
  }
  for (const [role, field, test] of CONTENT_RULES) {
    for (const index of ROLE_ALIASES[role].flatMap(
      name => findColumn([name]) ?? [],
    )) {
      if (acceptsColumn(field) && doMostCellsPass(sheet, index, test))
        assignField(index, field);
    }
  }
  if (!hasField('title')) {
    const holdsWords = (index?: number) =>
      index !== undefined &&
      !fields.has(index) &&
      doMostCellsPass(sheet, index, text => /\p{L}{3}/u.test(text));
    assignField(
      [findRole(sheet, 'description'), ...sheet.headers.keys()].find(
        holdsWords,
      ),
      'title',
    );
  }
  for (const index of sheet.headers.keys()) assignField(index, 'notes');
  return sheet.headers.map((header, index) => ({
    header,
    field: fields.get(index) ?? null,
  }));
}
