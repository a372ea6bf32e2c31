import { z } from 'zod';
import { raritySchema } from './catalog';
import { timestampSchema } from './dates';
import { gradeSchema } from './grades';
import {
  exclusionReasonSchema,
  salePageQuerySchema,
  saleSchema,
} from './sales';

export const estimateSchema = z.object({
  lowCents: z.int(),
  fairCents: z.int(),
  highCents: z.int(),
  compCount: z.int(),
  /** How many of the comps the user added. */
  ownCompCount: z.int().default(0),
  method: z.enum(['comps', 'model']),
  /** `guide` and `typical` mean that no sale moved that price. */
  source: z.enum(['sales', 'guide', 'typical']).default('sales'),
  /** True when the figures rest on invented sales. */
  isSample: z.boolean(),
  computedAt: timestampSchema,
});
export type Estimate = z.infer<typeof estimateSchema>;

/** True when no sale is behind `estimate`, only a guide or typical price. */
export function isOpinionEstimate({
  source,
}: Pick<Estimate, 'source'>): boolean {
  return source === 'guide' || source === 'typical';
}

export const printingTypeSchema = z.enum([
  'original',
  'rerelease',
  'reproduction',
]);
export type PrintingType = z.infer<typeof printingTypeSchema>;

/** Follows the value of a printing that the user has not confirmed. */
export const PRINTING_CONDITIONS: Record<PrintingType, string> = {
  original: 'if original',
  rerelease: 'if a re-release',
  reproduction: 'if a reproduction',
};

/** The id of an entry in a valuation's `printings`. */
export const printingIdSchema = z.string().min(1).max(64);

export const printingSchema = z.object({
  id: printingIdSchema,
  type: printingTypeSchema,
  /** Without the size: "Original", "1979 re-release", "Reproduction". */
  name: z.string(),
  /** Distinct within one work: "Original · Insert 14x36". */
  label: z.string(),
  year: z.int().nullable(),
  edition: z.string().nullable(),
  sizeLabel: z.string().nullable(),
  rarity: raritySchema,
  isRarityEstimated: z.boolean(),
  howToTell: z.string(),
  estimate: estimateSchema.nullable(),
});
export type Printing = z.infer<typeof printingSchema>;

/** An estimate with the evidence for it. */
export const valuationSchema = z.object({
  workId: z.uuid(),
  estimate: estimateSchema.nullable(),
  /** The grade that the estimates and adjusted prices are for. */
  conditionGrade: gradeSchema,
  /** Also given when `estimate` is null. */
  compCount: z.int(),
  /** True for an autographed copy that had too few such comps. */
  isUnsignedValue: z.boolean(),
  /** For a model estimate, one sentence on what the model used. */
  basis: z.string().nullable(),
  /** Holds about 80% of prices. Null unless `estimate` uses a sale of the work. */
  verdictInterval: estimateSchema
    .pick({ lowCents: true, highCents: true })
    .nullable(),
  /** Newest first, at most 100. */
  comps: z.array(saleSchema),
  /** Sales excluded only for their age. Newest first, at most 20. */
  olderSales: z.array(saleSchema),
  /** Sales excluded for any other reason. Newest first, at most 20. */
  excludedSales: z.array(saleSchema),
  /** All that the caller added for the work, comps or not. Newest first. */
  ownSales: z.array(saleSchema),
  /** Counts every sale of the work that is not a comp. */
  exclusions: z.array(
    z.object({ reason: exclusionReasonSchema, count: z.int() }),
  ),
  /** C10 to C1. Empty when `estimate` is null. */
  gradeValues: z.array(z.object({ grade: gradeSchema, fairCents: z.int() })),
  /** Always includes the valued printing and a reproduction. */
  printings: z.array(printingSchema),
  /** The entry of `printings` that `estimate` belongs to. */
  printingId: printingIdSchema,
});
export type Valuation = z.infer<typeof valuationSchema>;

/** Without them, the work's default printing at the assumed grade. */
export const workValuationQuerySchema = z.object({
  printingId: printingIdSchema.optional(),
  conditionGrade: gradeSchema.optional(),
});
export type WorkValuationQuery = z.infer<typeof workValuationQuerySchema>;

export const workSalePageQuerySchema = workValuationQuerySchema.extend(
  salePageQuerySchema.shape,
);
