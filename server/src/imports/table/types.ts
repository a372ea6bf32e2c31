export interface FileRecord {
  /** The line on which the record starts, or the number of a JSON entry. */
  line: number;
  cells: string[];
}

/** One way to read a file: with one delimiter, or one sheet of a workbook. */
export interface RecordSource {
  delimiter?: string;
  sheetName?: string;
  /** A foreign currency symbol that a number format shows but no cell holds. */
  hiddenCurrencySymbol?: string;
  readRecords(): AsyncIterable<FileRecord> | Iterable<FileRecord>;
}
