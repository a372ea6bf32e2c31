import type { ManualEntry } from '@foldline/contract';
import { FOUR_SALES, insertSales, insertWork } from '../../server/market';
import { createMatch } from '../../server/ScriptedRecognizer';
import type { TestServer } from '../../server/testServer';
import type { TestUser } from '../../server/TestUser';

export const FILM = {
  title: 'Rain on Calloway Pier',
  year: 1947,
  kind: 'movie',
} as const;

export function createEqualSales(
  dollars: number,
  fields: { edition?: string; daysAgo?: number } = {},
) {
  return Array.from({ length: 3 }, () => ({
    priceCents: dollars * 100,
    ...fields,
  }));
}

/** Makes every scan match FILM: $250 for an original, $20 for a reproduction. */
export async function scriptMatch(server: TestServer, confidence = 0.94) {
  const work = await insertWork({
    ...FILM,
    printings: [{ rarity: 'rare', sizeLabel: 'One sheet 27x41' }],
  });
  await insertSales(work, [
    ...FOUR_SALES,
    ...createEqualSales(20, { edition: 'Reproduction' }),
  ]);
  server.recognizer.defaultResult = {
    matches: [createMatch(work, confidence)],
  };
  return work;
}

export async function createValuedPoster(
  user: TestUser,
  dollars: number,
  fields: ManualEntry & { collectionId?: string; photo?: Buffer },
) {
  const subject = { ...fields, year: fields.year ?? FILM.year };
  await insertSales(subject, createEqualSales(dollars));
  return user.createPoster(subject);
}

/** FILM's fair value: $100 ninety days ago, $150 thirty days ago, $200 today. */
export async function createRisingPoster(user: TestUser, photo?: Buffer) {
  await insertSales(FILM, [
    ...createEqualSales(100, { daysAgo: 120 }),
    ...createEqualSales(200, { daysAgo: 60 }),
    ...createEqualSales(300, { daysAgo: 10 }),
  ]);
  return user.createPoster({ ...FILM, photo });
}
