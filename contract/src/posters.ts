import { z } from 'zod';
import {
  createDecadeSchema,
  createYearSchema,
  descriptionSchema,
  kindSchema,
  raritySchema,
  titleSchema,
} from './catalog';
import { copyChangesSchema, copyDetailsSchema } from './copyDetails';
import {
  createPastDateSchema,
  isoDateSchema,
  timestampSchema,
  type IsoDate,
} from './dates';
import { gradeSchema, gradeSourceSchema } from './grades';
import { MAX_LENGTH, MAX_PURCHASE_PRICE_CENTS, MAX_TAG_COUNT } from './limits';
import { formatDollars } from './money';
import { posterPhotosSchema } from './photos';
import { createNewPrintingSchema } from './printingCheck';
import { createNullableTextSchema, createTextSchema } from './text';
import {
  estimateSchema,
  printingIdSchema,
  printingTypeSchema,
} from './valuation';

// Each default applies to a poster that release 1.0 cached on the phone.
export const posterSchema = descriptionSchema.extend({
  ...copyDetailsSchema.shape,
  ...posterPhotosSchema.shape,
  id: z.uuid(),
  userId: z.uuid(),
  collectionId: z.uuid(),
  workId: z.uuid().nullable().default(null),
  printingId: printingIdSchema.nullable().default(null),
  printingType: printingTypeSchema.nullable().default(null),
  /** False until the user has chosen or typed a printing. */
  isPrintingConfirmed: z.boolean().default(false),
  /** Values the poster while neither it nor its printing has a year. */
  decade: z.int().nullable().default(null),
  rarity: raritySchema,
  isRarityEstimated: z.boolean(),
  conditionGrade: gradeSchema,
  gradeSource: gradeSourceSchema.default('assumed'),
  purchasePriceCents: z.int().nullable(),
  purchaseCurrency: z.literal('USD'),
  purchaseDate: isoDateSchema.nullable(),
  seller: z.string().nullable(),
  tags: z.array(z.string()),
  notes: z.string(),
  /** Where the copy is kept. */
  location: z.string().nullable().default(null),
  /** The owner's own figure. It never changes a market total. */
  ownValueCents: z.int().nullable().default(null),
  /** Who set `ownValueCents`, such as an appraiser. */
  ownValueSource: z.string().nullable().default(null),
  ownValueDate: isoDateSchema.nullable().default(null),
  soldPriceCents: z.int().nullable().default(null),
  soldDate: isoDateSchema.nullable().default(null),
  currentValueCents: z.int().nullable(),
  estimate: estimateSchema.nullable(),
  valueUpdatedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  /** Changed only by a user's edit. */
  updatedAt: timestampSchema,
});
export type Poster = z.infer<typeof posterSchema>;

export type PosterSale = Pick<Poster, 'soldDate' | 'soldPriceCents'>;

/** A sold poster keeps its record and leaves every total. */
export function isSold(poster: PosterSale) {
  return poster.soldDate !== null || poster.soldPriceCents !== null;
}

export const posterPageQuerySchema = z.object({ cursor: z.uuid().optional() });

export const posterPageSchema = z.object({
  posters: z.array(posterSchema),
  nextCursor: z.uuid().nullable(),
});
export type PosterPage = z.infer<typeof posterPageSchema>;

export const savePosterSchema = z.object({
  scanId: z.uuid(),
  collectionId: z.uuid(),
  /** Defaults to the printing selected on the scan. */
  printingId: printingIdSchema.optional(),
});
export type SavePosterInput = z.infer<typeof savePosterSchema>;

export const tagsSchema = z
  .array(
    z
      .string()
      .toLowerCase()
      .pipe(createTextSchema(MAX_LENGTH.tag).min(1, 'Enter a tag')),
  )
  .transform(tags => [...new Set(tags)])
  .refine(
    tags => tags.length <= MAX_TAG_COUNT,
    `Use at most ${MAX_TAG_COUNT} tags`,
  );

const PRICE_MESSAGE = `Use $0 to ${formatDollars(MAX_PURCHASE_PRICE_CENTS)}`;
const priceSchema = z
  .int(PRICE_MESSAGE)
  .min(0, PRICE_MESSAGE)
  .max(MAX_PURCHASE_PRICE_CENTS, PRICE_MESSAGE)
  .nullable();

/** `today` is the phone's local date, or the date at UTC+14 on the server. */
export function createPosterChangesSchema(today: IsoDate) {
  const currentYear = Number(today.slice(0, 4));
  return z
    .strictObject({
      ...copyChangesSchema.shape,
      title: titleSchema,
      kind: kindSchema,
      year: createYearSchema(currentYear),
      decade: createDecadeSchema(currentYear),
      /** `year` is the first release of another film of this name. */
      isDifferentWork: z.boolean(),
      /** Also confirms the printing, unless `isPrintingConfirmed` is false. */
      printingId: printingIdSchema,
      /** Like `printingId`, for a printing that the work lacks. */
      newPrinting: createNewPrintingSchema(currentYear),
      isPrintingConfirmed: z.boolean(),
      edition: createNullableTextSchema(MAX_LENGTH.edition),
      sizeLabel: createNullableTextSchema(MAX_LENGTH.sizeLabel),
      conditionGrade: gradeSchema,
      purchasePriceCents: priceSchema,
      purchaseDate: createPastDateSchema(today).nullable(),
      seller: createNullableTextSchema(MAX_LENGTH.seller),
      tags: tagsSchema,
      notes: createTextSchema(MAX_LENGTH.notes),
      location: createNullableTextSchema(MAX_LENGTH.copyDetail),
      ownValueCents: priceSchema,
      ownValueSource: createNullableTextSchema(MAX_LENGTH.copyDetail),
      ownValueDate: createPastDateSchema(today).nullable(),
      soldPriceCents: priceSchema,
      soldDate: createPastDateSchema(today).nullable(),
      collectionId: z.uuid(),
    })
    .partial();
}
export type PosterChanges = z.infer<
  ReturnType<typeof createPosterChangesSchema>
>;

export function createPosterEditSchema(today: IsoDate) {
  return z.object({
    /** A repeated id is answered with success and applied only once. */
    editId: z.uuid(),
    baseUpdatedAt: timestampSchema,
    changes: createPosterChangesSchema(today),
  });
}
export type PosterEdit = z.infer<ReturnType<typeof createPosterEditSchema>>;

export const deletePosterQuerySchema = z
  .object({
    editId: z.uuid(),
    baseUpdatedAt: timestampSchema,
    /** A higher `photoVersion` on the server is a conflict. */
    basePhotoVersion: z.coerce.number().int().min(0),
  })
  .partial();
export type DeletePosterQuery = z.infer<typeof deletePosterQuerySchema>;
