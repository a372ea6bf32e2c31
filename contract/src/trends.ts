import { z } from 'zod';
import { isoDateSchema } from './dates';
import { saleSchema } from './sales';
import { estimateSchema } from './valuation';

export const TREND_WINDOWS = [30, 90] as const;
export type TrendWindow = (typeof TREND_WINDOWS)[number];

export const trendQuerySchema = z.object({
  window: z.coerce.number().pipe(z.literal(TREND_WINDOWS)).default(30),
});

const pricePointSchema = estimateSchema
  .pick({ lowCents: true, fairCents: true, highCents: true, method: true })
  .extend({ date: isoDateSchema });
export type PricePoint = z.infer<typeof pricePointSchema>;

/** Every field is null without history, and for a free user. */
const priceChangeSchema = z.object({
  /** 12.5 means +12.5%. */
  percentChange: z.number().nullable(),
  changeCents: z.int().nullable(),
  /** Days between the two points compared. May be shorter than the window. */
  spanDays: z.int().nullable(),
  saleCount: z.int().nullable(),
});

export const trendSchema = priceChangeSchema.extend({
  /** True for a free user, who gets only the latest point and no sales. */
  isLocked: z.boolean(),
  /** Oldest first. */
  points: z.array(pricePointSchema),
  sales: z.array(saleSchema.pick({ soldAt: true, adjustedCents: true })),
});
export type Trend = z.infer<typeof trendSchema>;

export const trendRankingQuerySchema = trendQuerySchema.extend({
  offset: z.coerce.number().int().min(0).default(0),
});

const trendRowSchema = priceChangeSchema.extend({
  posterId: z.uuid(),
  title: z.string(),
  displayImageKey: z.string().nullable(),
  fairCents: z.int().nullable(),
  /** Fair values across the span, oldest first. Empty without history. */
  sparklineCents: z.array(z.int()),
});
export type TrendRow = z.infer<typeof trendRowSchema>;

export const trendRankingSchema = z.object({
  /** Covers all of the user's posters that have history, not only this page. */
  total: z.object({
    changeCents: z.int(),
    percentChange: z.number().nullable(),
    posterCount: z.int(),
    isSample: z.boolean(),
  }),
  rows: z.array(trendRowSchema),
  nextOffset: z.int().nullable(),
});
export type TrendRanking = z.infer<typeof trendRankingSchema>;
