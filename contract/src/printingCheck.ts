import { z } from 'zod';
import { createYearSchema } from './catalog';
import { MAX_LENGTH } from './limits';
import { createNullableTextSchema } from './text';
import { printingIdSchema, printingSchema } from './valuation';

const CENTIMETERS_PER_INCH = 2.54;
const EDGE_MESSAGE = 'Use 1 to 999';

const edgeSchema = z.coerce
  .number(EDGE_MESSAGE)
  .min(1, EDGE_MESSAGE)
  .max(999, EDGE_MESSAGE);

export const sheetSizeSchema = z.object({
  width: edgeSchema,
  height: edgeSchema,
  unit: z.enum(['in', 'cm']),
});
export type SheetSize = z.infer<typeof sheetSizeSchema>;

export function toInches({ width, height, unit }: SheetSize): SheetSize {
  const divisor = unit === 'cm' ? CENTIMETERS_PER_INCH : 1;
  return { width: width / divisor, height: height / divisor, unit: 'in' };
}

/** A photo of a poster's small print. Its id is the key of its image. */
export const closeUpSchema = z.object({
  id: z.uuid(),
  status: z.enum(['reading', 'read', 'failed']),
});
export type CloseUp = z.infer<typeof closeUpSchema>;

/** `width` and `height` go together, in inches unless `unit` is given. */
export const printingCheckQuerySchema = sheetSizeSchema
  .extend({ closeUpId: z.uuid() })
  .partial();
export type PrintingCheckQuery = z.infer<typeof printingCheckQuerySchema>;

const checkedPrintingSchema = printingSchema.extend({
  /** Why it does not fit, written for the app's user. Null when it fits. */
  conflict: z.string().nullable(),
  /** True when the work lacks it, so that choosing it takes `newPrinting`. */
  isNew: z.boolean(),
});
export type CheckedPrinting = z.infer<typeof checkedPrintingSchema>;

export const printingCheckSchema = z.object({
  /** The work's own formats, then the usual size of a reprint. */
  sizeOptions: z.array(sheetSizeSchema),
  /** A warning about the given size. */
  sizeNote: z.string().nullable(),
  /** What was read on the close-up and on the scan's photo. */
  marks: z.array(z.object({ text: z.string(), meaning: z.string() })),
  /** A copy number among the marks, unless the copy already has one. */
  copyNumber: z.string().nullable(),
  /** The reproduction always fits. */
  printings: z.array(checkedPrintingSchema),
  suggestedId: printingIdSchema,
});
export type PrintingCheck = z.infer<typeof printingCheckSchema>;

/** The labels of a checked printing that `isNew`. */
export function createNewPrintingSchema(currentYear: number) {
  return z.object({
    year: createYearSchema(currentYear),
    edition: createNullableTextSchema(MAX_LENGTH.edition),
    sizeLabel: createNullableTextSchema(MAX_LENGTH.sizeLabel),
  });
}
export type NewPrinting = z.infer<ReturnType<typeof createNewPrintingSchema>>;
