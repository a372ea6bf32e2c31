import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { once } from 'es-toolkit';
import { buildTermIndex } from '../../text/lookup/textIndex';
import { toSearchKey } from '../../text/searchKey';

const NAME_DIRECTORY = path.join(__dirname, '../../../../data/names');
const NAME_LISTS = [
  'performers',
  'festivals',
  'venues',
  'cities',
  'teams',
  'boxers',
  'events',
  'artists',
  'airlines',
  'destinations',
] as const;
export type NameList = (typeof NAME_LISTS)[number];

/** One way in which a poster may spell a name. */
export interface NameEntry {
  list: NameList;
  name: string;
  /** The search key of the name or of one of its aliases. */
  key: string;
  /** Where a venue is. Null for other lists, and if several cities have one. */
  city: string | null;
}

interface NameRow {
  name: string;
  aliases: string;
  city?: string;
}

function readNameList(list: NameList): NameEntry[] {
  const file = readFileSync(path.join(NAME_DIRECTORY, `${list}.csv`));
  return parse<NameRow>(file, { columns: true }).flatMap(
    ({ name, aliases, city }) => {
      const keys = [name, ...aliases.split(';')]
        .flatMap(spelling => [spelling, spelling.replace(/^the (?=\S+ )/i, '')])
        .map(toSearchKey)
        .filter(Boolean);
      return [...new Set(keys)].map(key => ({
        list,
        name,
        key,
        city: city || null,
      }));
    },
  );
}

/** The index refers to an entry by its index in `entries`. */
export const loadNameLists = once(() => {
  const entries = NAME_LISTS.flatMap(readNameList);
  return { entries, index: buildTermIndex(entries.map(({ key }) => [key])) };
});
