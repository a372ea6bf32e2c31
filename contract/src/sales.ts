import { z } from 'zod';
import { isoDateSchema } from './dates';
import { gradeSchema } from './grades';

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
  'sample',
]);
export type ExclusionReason = z.infer<typeof exclusionReasonSchema>;

export const EXCLUSION_LABELS: Record<ExclusionReason, string> = {
  too_old: 'More than a year old',
  not_us: 'Outside the US or not in dollars',
  lot: 'Several posters sold together',
  signed: 'Autographed',
  unsigned: 'Not autographed',
  reproduction: 'Reproductions',
  other_printing: 'Another printing',
  other_size: 'Another size',
  unknown_size: 'Size not stated',
  unverified_original: 'May not be an original',
  duplicate: 'The same sale, reported twice',
  excluded: 'Set aside as unreliable',
  sample: 'Sample data, replaced by your own sales',
};

export const saleSchema = z.object({
  /** For an own sale, the id that DELETE /sales/{id} takes. */
  id: z.string(),
  source: z.string(),
  /** As listed. */
  title: z.string(),
  soldAt: isoDateSchema,
  soldPriceCents: z.int(),
  /** The sold price converted to the poster's grade. */
  adjustedCents: z.int(),
  /** Of both prices. Only a sale that is left out has another than USD. */
  currency: z.string().default('USD'),
  conditionText: z.string().nullable(),
  /** Null when the sale had no readable grade and was taken as C6. */
  grade: gradeSchema.nullable(),
  /** Always http or https. */
  url: z.string().nullable(),
  /** True when the caller added it. Nobody else sees it. */
  isOwn: z.boolean().default(false),
  /** An entry of the valuation's `printings`, or null when that is unknown. */
  printingId: z.string().nullable().default(null),
  /** Why the sale is left out. Null for a comp. */
  reason: exclusionReasonSchema.nullable().default(null),
});
export type Sale = z.infer<typeof saleSchema>;

export const SALE_PAGE_SIZE = 50;

export const salePageQuerySchema = z.object({
  filter: z
    .enum(['all', 'comps', 'left_out', ...exclusionReasonSchema.options])
    .default('all'),
  offset: z.coerce.number().int().min(0).default(0),
});
export type SalePageQuery = z.infer<typeof salePageQuerySchema>;

export const salePageSchema = z.object({
  /** Newest first. */
  sales: z.array(saleSchema),
  /** Of all pages with this filter. */
  totalCount: z.int(),
  nextOffset: z.int().nullable(),
});
export type SalePage = z.infer<typeof salePageSchema>;
