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

/** The fields that decide which sales are comps for a poster. */
export const identitySchema = z.object({
  title: z.string(),
  kind: kindSchema,
  /** The year of the printing, which may be later than the year of the work. */
  year: z.int().nullable(),
  /** Null means the original printing. */
  edition: z.string().nullable(),
  sizeLabel: z.string().nullable(),
  credits: z.array(z.string()),
});
export type Identity = z.infer<typeof identitySchema>;

export const workQuerySchema = z.object({ query: titleSchema });

const workSummarySchema = identitySchema
  .pick({ title: true, kind: true, year: true, credits: true })
  .extend({ id: z.uuid() });
export type WorkSummary = z.infer<typeof workSummarySchema>;

export const workListSchema = z.object({ works: z.array(workSummarySchema) });
