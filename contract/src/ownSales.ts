import { z } from 'zod';
import { createPastDateSchema, type IsoDate } from './dates';
import { gradeSchema } from './grades';
import { MAX_LENGTH, MAX_PURCHASE_PRICE_CENTS } from './limits';
import { formatDollars } from './money';
import { createNullableTextSchema, createTextSchema } from './text';
import { valuationSchema } from './valuation';

export const MAX_OWN_SALES_PER_WORK = 100;
export const MAX_OWN_SALES_PER_USER = 20_000;

const PRICE_MESSAGE = `Use $0.01 to ${formatDollars(MAX_PURCHASE_PRICE_CENTS)}`;

// Not z.url(), which needs a fuller URL class than React Native's.
const WEB_ADDRESS =
  /^(?:https?:\/\/)?[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?#]\S*)?$/i;

const saleUrlSchema = createNullableTextSchema(MAX_LENGTH.url)
  .refine(url => url === null || WEB_ADDRESS.test(url), 'Enter a web address')
  .transform(url => url && (/^https?:/i.test(url) ? url : `https://${url}`));

/** The form's fields. `today` is the phone's date, or at UTC+14 on the server. */
export function createOwnSaleFieldsSchema(today: IsoDate) {
  return z.object({
    soldPriceCents: z
      .int(PRICE_MESSAGE)
      .min(1, PRICE_MESSAGE)
      .max(MAX_PURCHASE_PRICE_CENTS, PRICE_MESSAGE),
    soldAt: createPastDateSchema(today),
    source: createTextSchema(MAX_LENGTH.saleSource).min(1, 'Say where it sold'),
    conditionGrade: gradeSchema.nullable().optional(),
    url: saleUrlSchema.optional(),
  });
}

/** The sale is of the printing that the scan or poster has when it arrives. */
export function createOwnSaleSchema(today: IsoDate) {
  return createOwnSaleFieldsSchema(today)
    .extend({
      /** A repeated id is answered with success and stored only once. */
      id: z.uuid().toLowerCase(),
      scanId: z.uuid().optional(),
      posterId: z.uuid().optional(),
    })
    .refine(({ scanId, posterId }) => !scanId !== !posterId, {
      path: ['posterId'],
      message: 'Give either scanId or posterId',
    });
}
export type OwnSaleInput = z.infer<ReturnType<typeof createOwnSaleSchema>>;

export const addedSaleSchema = z.object({
  id: z.uuid(),
  /** Of the scan or poster, with the sale counted. */
  valuation: valuationSchema,
});
export type AddedSale = z.infer<typeof addedSaleSchema>;
