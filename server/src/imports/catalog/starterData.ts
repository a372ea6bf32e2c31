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
import type { StarterEntry } from './types';

export const STARTER_DIRECTORY = path.join(__dirname, '../../../data');

const WORK_DIRECTORIES = ['films', 'posters'];
const PRINTINGS_FILE = 'printings.csv';
const BLANK_VALUES = mapValues(CATALOG_ALIASES, () => '');

/** Relative paths. The printings come last, as they refer to the works. */
function listStarterFiles(directory: string): string[] {
  const workFiles = WORK_DIRECTORIES.flatMap(name =>
    readdirSync(path.join(directory, name))
      .filter(fileName => fileName.endsWith('.csv'))
      .sort()
      .map(fileName => path.join(name, fileName)),
  );
  return [...workFiles, PRINTINGS_FILE];
}

export function computeStarterDigest(directory: string): string {
  const hash = createHash('sha256');
  for (const file of listStarterFiles(directory)) {
    hash.update(readFileSync(path.join(directory, file)));
  }
  return hash.digest('hex');
}

function addRecord(
  entries: Map<string, StarterEntry>,
  record: Record<string, string>,
): void {
  const row = parsePrintingRow({ ...BLANK_VALUES, ...record }, 'movie');
  const starterKey = [row.kind, record.work_year ?? row.year, row.title].join();
  const entry = entries.get(starterKey);
  if (record.work_year === undefined) {
    if (entry) throw new RowError('the work is listed twice');
    entries.set(starterKey, { starterKey, rows: [row] });
  } else {
    if (!entry) throw new RowError('no work has this title, kind and year');
    entry.rows.push(row);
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
        addRecord(entries, record);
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
