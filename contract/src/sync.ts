import { z } from 'zod';
import { timestampSchema } from './dates';
import { posterSchema, type Poster } from './posters';

export const posterSyncQuerySchema = z.object({
  /** From the previous page. Without a usable one, every poster is sent. */
  cursor: z.string().optional(),
});

export const posterSyncPageSchema = z.object({
  /** True when this page starts a full list, which replaces the client's. */
  isReset: z.boolean(),
  /** New and changed posters. */
  posters: z.array(posterSchema),
  deletedIds: z.array(z.uuid()),
  /** Every valued poster, sent or not, was last valued at or after this time. */
  valuedAt: timestampSchema.nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type PosterSyncPage = z.infer<typeof posterSyncPageSchema>;

function applyValuedAt(poster: Poster, valuedAt: string | null): Poster {
  const { estimate } = poster;
  if (!estimate || !valuedAt || estimate.computedAt >= valuedAt) return poster;
  return {
    ...poster,
    valueUpdatedAt: valuedAt,
    estimate: { ...estimate, computedAt: valuedAt },
  };
}

/** Keeps the order of `posters`, and the identity of the unchanged ones. */
export function applyPosterSyncPage(
  posters: readonly Poster[],
  page: PosterSyncPage,
): Poster[] {
  const keptPosters = page.isReset ? [] : posters;
  const postersById = new Map(
    [...keptPosters, ...page.posters].map(poster => [poster.id, poster]),
  );
  for (const id of page.deletedIds) postersById.delete(id);
  return [...postersById.values()].map(poster =>
    applyValuedAt(poster, page.valuedAt),
  );
}
