import { z } from 'zod';
import type { IsoDate } from './dates';
import { gradeSchema } from './grades';
import { createManualEntrySchema } from './scans';
import { printingIdSchema } from './valuation';

/** A poster that is typed in rather than scanned. */
export function createNewPosterSchema(today: IsoDate) {
  return z.object({
    /** A repeated id returns the poster that it created. */
    id: z.uuid().toLowerCase(),
    collectionId: z.uuid(),
    manual: createManualEntrySchema(Number(today.slice(0, 4))),
    imageKey: z.uuid().nullish(),
    conditionGrade: gradeSchema.optional(),
    /** A printing of the work that `manual` resolves to. Also confirms it. */
    printingId: printingIdSchema.optional(),
  });
}
export type NewPoster = z.infer<ReturnType<typeof createNewPosterSchema>>;
