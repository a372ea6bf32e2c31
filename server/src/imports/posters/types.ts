import type {
  GradeSource,
  IsoDate,
  PosterChanges,
  PosterColumnField,
} from '@foldline/contract';
import type { FileRecord } from '../table/types';
import type { DecimalMark } from '../values/price';

/** Refuses a whole file or its options. The message is for the app's user. */
export class SheetError extends Error {
  constructor(
    message: string,
    readonly code: 'invalid_input' | 'too_large' = 'invalid_input',
  ) {
    super(message);
  }
}

export interface SheetRow extends FileRecord {
  /** Why the cells cannot be trusted, whatever the columns mean. */
  problem?: string;
}

/** A CSV file or one sheet of a workbook. Each row has one cell for each header. */
export interface Sheet {
  name: string | null;
  headers: string[];
  rows: SheetRow[];
  /** True for Foldline's own export, whose text is taken literally. */
  isExport: boolean;
  hiddenCurrencySymbol?: string;
  warnings: string[];
}

/** What a row states. It has no key for a field that it leaves open. */
export interface RowFields extends Pick<
  PosterChanges,
  Exclude<PosterColumnField & keyof PosterChanges, 'collectionId'>
> {
  isDifferentWork?: boolean;
  credits?: string[];
  gradeSource?: GradeSource;
  collectionName?: string;
  addedDate?: IsoDate;
}

export type PosterRow = RowFields & { title: string };

/** A cell that is not blank. */
export interface Cell {
  header: string;
  text: string;
}

/** What holds for every cell of a row. */
export interface CellFormat {
  today: IsoDate;
  isExport: boolean;
  decimalMark: DecimalMark;
  /** From the row's currency column. */
  currency?: string | null;
  findDate(text: string): IsoDate | null;
}

export interface Reading {
  fields: RowFields;
  /** True when the cell says more than `fields` hold. */
  isPartial?: boolean;
}

/** Returns null when the field can hold nothing of the cell. */
export type CellReader = (cell: Cell, format: CellFormat) => Reading | null;
