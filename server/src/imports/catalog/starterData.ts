import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';
import type { CatalogWork } from '../../catalog/types';
import { createWork } from '../../catalog/works';
import { RowError } from '../report';
import { describeRow } from './applyRows';
import { CATALOG_ALIASES, parsePrintingRow } from './readCatalogFile';
import { rebuildWork } from './rebuildWork';
import type { PrintingRow, StarterEntry } from './types';

export const STARTER_DIRECTORY = path.join(__dirname, '../../../data');

const WORK_DIRECTORIES = ['films', 'posters'];
const PRINTINGS_FILE = 'printings.csv';
const PRINTING_TITLES_FILE = 'printing-titles.csv';
const BLANK_VALUES = mapValues(CATALOG_ALIASES, () => '');

/** Relative paths. The printings come last, as they refer to the works. */
function listStarterFiles(directory: string): string[] {
  const workFiles = WORK_DIRECTORIES.flatMap(name =>
    readdirSync(path.join(directory, name))
      .filter(fileName => fileName.endsWith('.csv'))
      .sort()
      .map(fileName => path.join(name, fileName)),
  );
  return [...workFiles, PRINTINGS_FILE, PRINTING_TITLES_FILE];
}

export function computeStarterDigest(directory: string): string {
  const hash = createHash('sha256');
  for (const file of listStarterFiles(directory)) {
    hash.update(readFileSync(path.join(directory, file)));
  }
  return hash.digest('hex');
}

/** Marks `row`'s aliases of the work as titles of the release that `row` states. */
function addPrintingTitles(
  { rows: [workRow] }: StarterEntry,
  row: PrintingRow,
): void {
  const { type, variantKey, printingYear: year } = describeRow(row);
  for (const title of row.aliases) {
    if (!workRow.aliases.includes(title)) {
      throw new RowError(`the work has no alias "${title}"`);
    }
    (workRow.printingTitles ??= []).push({
      title,
      type: type ?? 'original',
      variantKey,
      year,
    });
  }
}

function addRecord(
  entries: Map<string, StarterEntry>,
  record: Record<string, string>,
  file: string,
): void {
  const row = parsePrintingRow({ ...BLANK_VALUES, ...record }, 'movie');
  const starterKey = [row.kind, record.work_year ?? row.year, row.title].join();
  const entry = entries.get(starterKey);
  if (record.work_year === undefined) {
    if (entry) throw new RowError('the work is listed twice');
    entries.set(starterKey, { starterKey, rows: [row] });
  } else {
    if (!entry) throw new RowError('no work has this title, kind and year');
    if (file === PRINTING_TITLES_FILE) addPrintingTitles(entry, row);
    else entry.rows.push(row);
  }
}

/** Returns one entry for each work. Throws on any invalid row. */
export function readStarterEntries(
  directory = STARTER_DIRECTORY,
): StarterEntry[] {
  const entries = new Map<string, StarterEntry>();
  for (const file of listStarterFiles(directory)) {
    const records = parse<Record<string, string>>(
      readFileSync(path.join(directory, file)),
      { columns: true, bom: true, skip_empty_lines: true },
    );
    for (const record of records) {
      try {
        addRecord(entries, record, file);
      } catch (cause) {
        if (!(cause instanceof RowError)) throw cause;
        throw new Error(`${file}, "${record.title}": ${cause.message}`, {
          cause,
        });
      }
    }
  }
  return [...entries.values()];
}

export function buildStarterWork(entry: StarterEntry): CatalogWork {
  const work = createWork(describeRow(entry.rows[0]), 'catalog');
  rebuildWork(work, [entry]);
  return work;
}
