import { z } from 'zod';

/** Whether a user has offered a poster's artwork or a sale to everyone. */
export const shareSchema = z.object({
  /** A `waiting` share can be withdrawn. An `imported` one is no longer the user's. */
  status: z.enum(['private', 'waiting', 'imported']),
});
export type Share = z.infer<typeof shareSchema>;

export const artworkShareSchema = shareSchema.extend({
  /** The straightened image that is or would be shared. Null when there is none. */
  imageKey: z.uuid().nullable(),
});
export type ArtworkShare = z.infer<typeof artworkShareSchema>;
