import { z } from 'zod';
import { timestampSchema } from './dates';
import { MAX_LENGTH } from './limits';
import { createNullableTextSchema, createTextSchema } from './text';

export const UNSORTED_NAME = 'Unsorted';
export const NAME_TAKEN_MESSAGE =
  'You already have a collection with this name';

/** Two names with the same key are the same name. */
export function getCollectionNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export const collectionSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  theme: z.string().nullable(),
  isUnsorted: z.boolean(),
  createdAt: timestampSchema,
  posterCount: z.int(),
  totalCents: z.int(),
});
export type Collection = z.infer<typeof collectionSchema>;

export const collectionListSchema = z.object({
  collections: z.array(collectionSchema),
});

export const collectionFieldsSchema = z.object({
  name: createTextSchema(MAX_LENGTH.collectionName)
    .min(1, 'Enter a name')
    .refine(
      name =>
        getCollectionNameKey(name) !== getCollectionNameKey(UNSORTED_NAME),
      `"${UNSORTED_NAME}" is kept for posters without a collection`,
    ),
  theme: createNullableTextSchema(MAX_LENGTH.theme).optional(),
});
export type CollectionFields = z.infer<typeof collectionFieldsSchema>;

export const newCollectionSchema = collectionFieldsSchema.extend({
  id: z.uuid(),
});

export const collectionEditSchema = z.object({
  editId: z.uuid(),
  changes: collectionFieldsSchema.partial(),
});

export const deleteCollectionQuerySchema = z.object({
  editId: z.uuid().optional(),
});
