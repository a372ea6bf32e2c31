import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { normalizeTitle } from '../../server/src/catalog/normalizeTitle';
import { Collection } from '../../server/src/db/models/Collection';
import { Poster } from '../../server/src/db/models/Poster';
import type { User } from '../../server/src/db/models/User';
import { findOrCreateUser } from '../../server/src/services/accounts/users';

export type PosterFields = Partial<CreationAttributes<Poster>>;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function insertUser(email = createEmail()): Promise<User> {
  return findOrCreateUser(email, new Date());
}

/** Inserts unvalued poster rows, by default into Unsorted and without images. */
export async function insertPosters(
  userId: string,
  rows: PosterFields[],
): Promise<Poster[]> {
  const unsorted = await Collection.findOne({
    where: { userId, isUnsorted: true },
    rejectOnEmpty: true,
  });
  const now = new Date();
  return Poster.bulkCreate(
    rows.map(
      ({ title = 'Harbor of Glass', imageKey = randomUUID(), ...fields }) => ({
        userId,
        collectionId: unsorted.id,
        imageKey,
        displayImageKey: imageKey,
        title,
        titleKey: normalizeTitle(title),
        kind: 'movie',
        year: 1975,
        credits: [],
        rarity: 'common',
        isRarityEstimated: true,
        conditionGrade: 'C8',
        tags: [],
        notes: '',
        createdAt: now,
        updatedAt: now,
        ...fields,
      }),
    ),
  );
}
