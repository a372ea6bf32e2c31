import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { normalizeTitle } from '../../server/src/catalog/normalizeTitle';
import { Collection } from '../../server/src/db/models/Collection';
import { Poster } from '../../server/src/db/models/Poster';
import type { User } from '../../server/src/db/models/User';
import { findOrCreateUser } from '../../server/src/services/accounts/users';
import { storeIdentities } from '../../server/src/services/catalog/catalogStore';
import {
  getIdentityIds,
  resolveEntries,
} from '../../server/src/services/identity/resolveEntries';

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
  const entries = rows.map(row => ({
    title: 'Harbor of Glass',
    kind: 'movie' as const,
    year: 1975,
    ...row,
  }));
  const identities = await resolveEntries(entries, userId);
  await storeIdentities(identities);
  return Poster.bulkCreate(
    entries.map(({ title, imageKey = randomUUID(), ...fields }, index) => ({
      ...getIdentityIds(identities[index]!),
      userId,
      collectionId: unsorted.id,
      imageKey,
      displayImageKey: imageKey,
      title,
      titleKey: normalizeTitle(title),
      credits: [],
      rarity: 'common',
      isRarityEstimated: true,
      conditionGrade: 'C8',
      tags: [],
      notes: '',
      createdAt: now,
      updatedAt: now,
      ...fields,
    })),
  );
}
