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
  /** Sales after the first of the two points, up to the second. */
  saleCount: z.int().nullable(),
});
export type PriceChange = z.infer<typeof priceChangeSchema>;

/** True when the value moved only because an old sale left the comp window. */
export function isExpiryChange({
  changeCents,
  saleCount,
}: Pick<PriceChange, 'changeCents' | 'saleCount'>): boolean {
  return saleCount === 0 && changeCents !== 0;
}

/** 12.5 means +12.5%. Null from a start of zero, which has no percentage. */
export function getPercentChange(
  startCents: number,
  changeCents: number,
): number | null {
  return startCents === 0 ? null : (changeCents * 100) / startCents;
}

export const trendSchema = priceChangeSchema.extend({
  /** True for a free user, who gets only the latest point and no sales. */
  isLocked: z.boolean(),
  /** Oldest first. */
  points: z.array(pricePointSchema),
  /** Those that `saleCount` counts, oldest first. At most the newest 500. */
  sales: z.array(saleSchema.pick({ soldAt: true, adjustedCents: true })),
});
export type Trend = z.infer<typeof trendSchema>;

export const trendRankingQuerySchema = trendQuerySchema.extend({
  offset: z.coerce.number().int().min(0).default(0),
  collectionId: z.uuid().optional(),
});
export type TrendRankingQuery = z.infer<typeof trendRankingQuerySchema>;

const trendRowSchema = priceChangeSchema.extend({
  posterId: z.uuid(),
  title: z.string(),
  displayImageKey: z.string().nullable(),
  fairCents: z.int().nullable(),
  /** The fair value on each day of the span, oldest first. Empty without history. */
  sparklineCents: z.array(z.int()),
});
export type TrendRow = z.infer<typeof trendRowSchema>;

/** Covers the ranked posters that have history, on every page. */
const trendTotalSchema = z.object({
  startCents: z.int(),
  changeCents: z.int(),
  percentChange: z.number().nullable(),
  /** The part of `changeCents` from posters that had no new sale. */
  expiryChangeCents: z.int(),
  posterCount: z.int(),
  /** A sale counts once, however many copies of its printing the user owns. */
  saleCount: z.int(),
  /** True when any ranked poster's value rests on invented sales. */
  isSample: z.boolean(),
});

export const trendRankingSchema = z.object({
  total: trendTotalSchema,
  /**
   * The daily value of all the posters that are owned today, oldest first. A
   * poster is held at its nearest value on days without history. Empty when no
   * poster has history.
   */
  points: z.array(pricePointSchema.pick({ date: true, fairCents: true })),
  rows: z.array(trendRowSchema),
  nextOffset: z.int().nullable(),
});
export type TrendRanking = z.infer<typeof trendRankingSchema>;
