import { z } from 'zod';

export const WORKBOOK_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const exportQuerySchema = z.object({
  /** Without it, an export covers every collection. */
  collectionId: z.uuid().optional(),
  /** The IANA time zone in which dates are given. */
  timeZone: z
    .string()
    .refine(isTimeZone, 'Use a time zone such as America/Chicago')
    .default('UTC'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const reportQuerySchema = exportQuerySchema.extend({
  includeNotes: z.stringbool().default(false),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
