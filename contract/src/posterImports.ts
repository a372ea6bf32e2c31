import { z } from 'zod';
import { kindSchema } from './catalog';
import { timestampSchema } from './dates';
import { REPRODUCTION_PRESUMED_CENTS } from './limits';
import { POSTER_COLUMNS, type PosterColumnField } from './posterColumns';
import { isSold, posterSchema, type Poster } from './posters';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_COLUMN_COUNT = 100;
export const MAX_LISTED_REFUSAL_COUNT = 500;

export const IMPORT_TOO_LARGE_MESSAGE = `This file is too large. Choose one under ${MAX_IMPORT_MEGABYTES} MB, or save it as CSV.`;

/** Several columns may feed each of these. */
export const JOINED_FIELDS: readonly PosterColumnField[] = [
  'title',
  'edition',
  'sizeLabel',
  'credits',
  'tags',
  'location',
  'notes',
];

const importColumnSchema = z.object({
  /** Unique in its sheet. A blank header reads "Column F". */
  header: z.string(),
  /** Null leaves the column out. */
  field: z.enum(Object.keys(POSTER_COLUMNS) as PosterColumnField[]).nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** Applies `changes`. A column that loses its field to another goes to notes. */
export function assignColumns(
  columns: ImportColumn[],
  changes: ImportColumn[],
): ImportColumn[] {
  const isTaken = (field: ImportColumn['field']) =>
    field !== null &&
    !JOINED_FIELDS.includes(field) &&
    changes.some(change => change.field === field);
  return columns.map(
    ({ header, field }) =>
      changes.find(change => change.header === header) ?? {
        header,
        field: isTaken(field) ? 'notes' : field,
      },
  );
}

const dateOrderSchema = z.enum(['mdy', 'dmy']);

/** The server guesses each option that is omitted. */
export const importOptionsSchema = z.object({
  /** For rows that state no kind. Null leaves it to the catalog. */
  kind: kindSchema.nullish(),
  columns: z.array(importColumnSchema).max(MAX_IMPORT_COLUMN_COUNT).optional(),
  dateOrder: dateOrderSchema.optional(),
  sheetName: z.string().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const applyImportSchema = importOptionsSchema.extend({
  /** For rows that name no collection. */
  collectionId: z.uuid(),
  /** Leaves out the rows that the preview counts in `duplicateCount`. */
  skipDuplicates: z.boolean().optional(),
});
export type ApplyImportInput = z.infer<typeof applyImportSchema>;

const refusalSchema = z.object({ line: z.int(), reason: z.string() });
export type ImportRefusal = z.infer<typeof refusalSchema>;

const importSummarySchema = z.object({
  id: z.uuid(),
  fileName: z.string(),
  refusedCount: z.int(),
  /** The first MAX_LISTED_REFUSAL_COUNT rows that make no poster. */
  refusals: z.array(refusalSchema),
});

export const importPreviewSchema = importSummarySchema.extend({
  /** Null for a CSV file. */
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
  /** Includes refused rows, but no blank row, header or total. */
  rowCount: z.int(),
  /** Rows of which an earlier import made a poster that still exists. */
  duplicateCount: z.int(),
  /** Rows that name their own collection. */
  sortedCount: z.int(),
  columns: z.array(importColumnSchema.extend({ example: z.string() })),
  kind: kindSchema.nullable(),
  /** Null unless the sheet's dates can be read in both orders. */
  dateOrder: dateOrderSchema.nullable(),
  firstPoster: posterSchema
    .pick({
      title: true,
      kind: true,
      year: true,
      edition: true,
      sizeLabel: true,
      conditionGrade: true,
      purchasePriceCents: true,
      location: true,
      notes: true,
    })
    .partial()
    .nullable(),
  /** Sentences for the user. */
  warnings: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const appliedImportSchema = importSummarySchema.extend({
  appliedAt: timestampSchema,
  addedCount: z.int(),
  /** The posters that an undo would remove. */
  unchangedCount: z.int(),
  /** The posters that an undo would keep. */
  changedCount: z.int(),
});
export type AppliedImport = z.infer<typeof appliedImportSchema>;

export const appliedImportListSchema = z.object({
  imports: z.array(appliedImportSchema),
});

export const undoneImportSchema = z.object({
  removedCount: z.int(),
  keptCount: z.int(),
});
export type UndoneImport = z.infer<typeof undoneImportSchema>;

/** True for an unconfirmed original so valuable that most copies are reproductions. */
export function needsPrintingCheck(poster: Poster): boolean {
  return (
    poster.printingType === 'original' &&
    !poster.isPrintingConfirmed &&
    !isSold(poster) &&
    (poster.currentValueCents ?? 0) >= REPRODUCTION_PRESUMED_CENTS
  );
}
