import { z } from 'zod';
import { timestampSchema } from './dates';
import { MAX_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { createNullableTextSchema } from './text';

const EMAIL_MESSAGE = 'Enter a valid e-mail address';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const requestCodeSchema = z.object({ email: emailSchema });

export const createSessionSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`,
    ),
});

const planSchema = z.enum(['free', 'premium']);
export type Plan = z.infer<typeof planSchema>;

/** The product of a plan that the operator granted, which no store knows. */
export const GRANT_PRODUCT_ID = 'operator-grant';

export const entitlementSchema = z.object({
  productId: z.string().nullable(),
  status: z.enum(['active', 'grace', 'expired', 'none']),
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Printed on the insurance report. */
  ownerName: z.string().nullable().default(null),
  ownerAddress: z.string().nullable().default(null),
  createdAt: timestampSchema,
  plan: planSchema,
  scansThisMonth: z.int(),
  /** The current UTC month, as YYYY-MM. */
  scanMonth: z.string(),
  scansResetAt: timestampSchema,
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountChangesSchema = z
  .strictObject({
    ownerName: createNullableTextSchema(MAX_LENGTH.ownerName),
    ownerAddress: createNullableTextSchema(MAX_LENGTH.ownerAddress),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const submitPurchaseSchema = z.object({
  proof: z.string().min(1).max(20_000),
  /**
   * "purchase" claims a purchase that no other account holds. "restore" also
   * moves it from another account. "renewal" only updates the caller's own.
   */
  intent: z.enum(['purchase', 'restore', 'renewal']).default('purchase'),
});
export type PurchaseSubmission = z.infer<typeof submitPurchaseSchema>;
