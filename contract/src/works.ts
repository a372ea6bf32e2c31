import { z } from 'zod';
import { titleSchema, workSummarySchema } from './catalog';
import { MAX_PURCHASE_PRICE_CENTS } from './limits';
import { formatDollars } from './money';
import { estimateSchema, printingIdSchema } from './valuation';

export const WORK_PAGE_SIZE = 10;
export const MAX_WANTED_COUNT = 200;

export const workQuerySchema = z.object({
  query: titleSchema,
  offset: z.coerce.number().int().min(0).default(0),
});
export type WorkQuery = z.infer<typeof workQuerySchema>;

export const valuedWorkSchema = workSummarySchema.extend({
  hasThumbnail: z.boolean().default(false),
  /** Of the default printing at the assumed grade. */
  estimate: estimateSchema.nullable().default(null),
});
export type ValuedWork = z.infer<typeof valuedWorkSchema>;

export const workListSchema = z.object({
  works: z.array(valuedWorkSchema),
  nextOffset: z.int().nullable().default(null),
});
export type WorkList = z.infer<typeof workListSchema>;

const LIMIT_MESSAGE = `Use $1 to ${formatDollars(MAX_PURCHASE_PRICE_CENTS)}`;

/** The most that the user would pay. */
export const priceLimitSchema = z
  .int(LIMIT_MESSAGE)
  .min(100, LIMIT_MESSAGE)
  .max(MAX_PURCHASE_PRICE_CENTS, LIMIT_MESSAGE)
  .nullable();

export const wantedPosterInputSchema = z.object({
  workId: z.uuid().toLowerCase(),
  /** Defaults to the work's default printing. */
  printingId: printingIdSchema.optional(),
  limitCents: priceLimitSchema.default(null),
});
export type WantedPosterInput = z.infer<typeof wantedPosterInputSchema>;

export const wantedPosterSchema = z.object({
  id: z.uuid(),
  work: valuedWorkSchema,
  printingId: printingIdSchema,
  /** Null for the work's default printing. */
  printingLabel: z.string().nullable(),
  limitCents: z.int().nullable(),
  /** Of the wanted printing at the assumed grade. */
  estimate: estimateSchema.nullable(),
});
export type WantedPoster = z.infer<typeof wantedPosterSchema>;

/** Newest first. */
export const wantedPosterListSchema = z.object({
  wantedPosters: z.array(wantedPosterSchema),
});
