import { maxBy, sumBy } from 'es-toolkit';
import { findHeader, type Header } from '../table/header';
import type { FileRecord, RecordSource } from '../table/types';
import { FIELD_ALIASES, ROLE_ALIASES } from './columnAliases';

const SAMPLED_RECORD_COUNT = 20;

const countFilledCells = ({ cells }: FileRecord) =>
  sumBy(cells, cell => Number(cell.trim() !== ''));

/** The first record that is over half as wide as the table, unlike a title. */
async function findFirstRecord(source: RecordSource) {
  const records: FileRecord[] = [];
  for await (const record of source.readRecords()) {
    if (countFilledCells(record) > 0) records.push(record);
    if (records.length === SAMPLED_RECORD_COUNT) break;
  }
  const width = Math.max(...records.map(countFilledCells));
  const record = records.find(item => countFilledCells(item) > width / 2);
  return record ? [{ ...record, source }] : [];
}

/**
 * Finds the header among `sources`, the ways to read one table. A table without
 * a header gets blank names, on the line above its first row.
 */
export async function findSheetHeader(
  sources: RecordSource[],
): Promise<Header<string> | null> {
  const namedHeader = await findHeader<string>(sources, {
    ...FIELD_ALIASES,
    ...ROLE_ALIASES,
  });
  if (namedHeader && namedHeader.columnIndexes.size > 1) return namedHeader;

  const records = await Promise.all(sources.map(findFirstRecord));
  const firstRecord = maxBy(records.flat(), countFilledCells);
  if (!firstRecord) return null;
  // Further down, one known word such as "Signed" is only a value.
  if (namedHeader && namedHeader.line <= firstRecord.line) return namedHeader;

  const { line, cells, source } = firstRecord;
  const isHeader =
    countFilledCells(firstRecord) > 1 && !cells.some(cell => /\d\d/.test(cell));
  return {
    source,
    columnIndexes: new Map(),
    line: isHeader ? line : line - 1,
    cells: isHeader ? cells : cells.map(() => ''),
  };
}
