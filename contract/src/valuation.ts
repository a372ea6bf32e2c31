import { z } from 'zod';
import { raritySchema } from './catalog';
import { isoDateSchema, timestampSchema } from './dates';
import { gradeSchema } from './grades';

export const estimateSchema = z.object({
  lowCents: z.int(),
  fairCents: z.int(),
  highCents: z.int(),
  compCount: z.int(),
  method: z.enum(['comps', 'model']),
  /** What the figures rest on: sales, a guide price or a typical price. */
  source: z.enum(['sales', 'guide', 'typical']).default('sales'),
  /** True when the figures rest on invented sales. */
  isSample: z.boolean(),
  computedAt: timestampSchema,
});
export type Estimate = z.infer<typeof estimateSchema>;

export const saleSchema = z.object({
  id: z.string(),
  source: z.string(),
  title: z.string(),
  soldAt: isoDateSchema,
  soldPriceCents: z.int(),
  /** The sold price converted to the poster's grade. */
  adjustedCents: z.int(),
  conditionText: z.string().nullable(),
  /** Null when the sale had no readable grade and was taken as C6. */
  grade: gradeSchema.nullable(),
  /** Always http or https. */
  url: z.string().nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

export const exclusionReasonSchema = z.enum([
  'too_old',
  'not_us',
  'lot',
  'signed',
  'unsigned',
  'reproduction',
  'other_printing',
  'other_size',
  'unknown_size',
  'unverified_original',
  'duplicate',
  'excluded',
]);
export type ExclusionReason = z.infer<typeof exclusionReasonSchema>;

export const printingTypeSchema = z.enum([
  'original',
  'rerelease',
  'reproduction',
]);
export type PrintingType = z.infer<typeof printingTypeSchema>;

/** The id of an entry in a valuation's `printings`. */
export const printingIdSchema = z.string().min(1).max(64);

const printingSchema = z.object({
  id: printingIdSchema,
  type: printingTypeSchema,
  /** Short, and distinct within one work: "Original", "1979 re-release". */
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
  /** Newest first, at most 100. */
  comps: z.array(saleSchema),
  /** Sales excluded only for their age. Newest first, at most 20. */
  olderSales: z.array(saleSchema),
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
