import { z } from 'zod';
import { MAX_LENGTH, MIN_YEAR } from './limits';
import { createTextSchema } from './text';

export const KINDS = ['movie', 'music', 'sports', 'art', 'other'] as const;
export const kindSchema = z.enum(KINDS);
export type Kind = z.infer<typeof kindSchema>;
export const KIND_LABELS: Record<Kind, string> = {
  movie: 'Movie',
  music: 'Music',
  sports: 'Sports',
  art: 'Art',
  other: 'Other',
};

export const RARITIES = ['common', 'uncommon', 'rare', 'very_rare'] as const;
export const raritySchema = z.enum(RARITIES);
export type Rarity = z.infer<typeof raritySchema>;
export const RARITY_LABELS: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  very_rare: 'Very rare',
};

export const titleSchema = createTextSchema(MAX_LENGTH.title).min(
  1,
  'Enter a title',
);

export function createYearSchema(currentYear: number) {
  const message = `Use ${MIN_YEAR} to ${currentYear}`;
  return z
    .int(message)
    .min(MIN_YEAR, message)
    .max(currentYear, message)
    .nullable();
}

/** The first year of a decade, for a poster whose year is unknown. */
export function createDecadeSchema(currentYear: number) {
  return createYearSchema(currentYear).refine(
    year => year === null || year % 10 === 0,
    'Use the first year of a decade',
  );
}

/** A poster in words. The server resolves it to a work and a printing. */
export const descriptionSchema = z.object({
  title: z.string(),
  kind: kindSchema,
  /** The year of the printing, which may be later than the year of the work. */
  year: z.int().nullable(),
  /** As typed, or the printing's own label. Null for a plain original. */
  edition: z.string().nullable(),
  sizeLabel: z.string().nullable(),
  credits: z.array(z.string()),
});
export type Description = z.infer<typeof descriptionSchema>;

export const workSummarySchema = descriptionSchema
  .pick({ title: true, kind: true, year: true, credits: true })
  .extend({ id: z.uuid() });
export type WorkSummary = z.infer<typeof workSummarySchema>;
