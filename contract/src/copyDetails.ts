import { z } from 'zod';
import { MAX_LENGTH } from './limits';
import { createNullableTextSchema } from './text';

export const BACKINGS = ['linen', 'paper', 'board'] as const;
const backingSchema = z.enum(BACKINGS);
export type Backing = z.infer<typeof backingSchema>;

const storedTextSchema = z.string().nullable().default(null);

/** What sets one copy apart. None of it makes another printing. */
export const copyDetailsSchema = z.object({
  backing: backingSchema.nullable().default(null),
  restoration: storedTextSchema,
  frame: storedTextSchema,
  isSigned: z.boolean().default(false),
  signedBy: storedTextSchema,
  /** Within a limited edition: "48/200". */
  copyNumber: storedTextSchema,
  measuredSize: storedTextSchema,
});
export type CopyDetails = z.infer<typeof copyDetailsSchema>;

export const NO_COPY_DETAILS: CopyDetails = copyDetailsSchema.parse({});

const typedTextSchema = createNullableTextSchema(MAX_LENGTH.copyDetail);

export const copyChangesSchema = z.object({
  backing: backingSchema.nullable(),
  restoration: typedTextSchema,
  frame: typedTextSchema,
  isSigned: z.boolean(),
  signedBy: typedTextSchema,
  copyNumber: typedTextSchema,
  measuredSize: typedTextSchema,
});
