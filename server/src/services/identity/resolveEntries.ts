import {
  createYearSchema,
  type Description,
  type ManualEntry,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { parseDescription, splitYearSuffix } from '../../catalog/description';
import { parseEdition } from '../../catalog/editions';
import { resolveUserIdentity } from '../../catalog/resolveIdentity';
import type { Identity } from '../../catalog/types';
import { loadNamesakes, storeIdentities } from '../catalog/catalogStore';

/** What a user typed, or what was read from their poster or spreadsheet. */
export type UserEntry = ManualEntry & { credits?: string[] };

/** "Jaws (1975)" is Jaws of 1975, unless a work has that whole title. */
function moveYearFromTitle(entry: UserEntry, catalog: CatalogIndex): UserEntry {
  if (catalog.findNamesakes(entry.title).length > 0) return entry;
  const { title, year } = splitYearSuffix(entry.title);
  return { ...entry, title, year: entry.year ?? year };
}

/** Resolves each of `entries`, in order, and stores nothing. */
export async function resolveEntries(
  entries: readonly UserEntry[],
  userId: string | null,
  transaction?: Transaction,
): Promise<Identity[]> {
  const titles = entries.flatMap(({ title }) => [
    title,
    splitYearSuffix(title).title,
  ]);
  const catalog = new CatalogIndex(
    await loadNamesakes(titles, userId, transaction),
  );
  return entries.map(typedEntry => {
    const entry = moveYearFromTitle(typedEntry, catalog);
    const identity = resolveUserIdentity(
      parseDescription({ ...entry, definesWork: entry.isDifferentWork }),
      catalog.findNamesakes(entry.title),
      userId,
    );
    catalog.addWork(identity.work);
    return identity;
  });
}

/** Resolves `entry` to a stored work and printing. */
export async function storeEntry(
  entry: UserEntry,
  userId: string,
  transaction: Transaction,
): Promise<Identity> {
  const [identity] = await resolveEntries([entry], userId, transaction);
  if (!identity) throw new Error('resolveEntries returned no identity');
  await storeIdentities([identity], transaction);
  return identity;
}

export function getIdentityIds({ work, printing }: Identity) {
  return { workId: work.id, printingId: printing.id };
}

/** Returns null for a year that the poster form would refuse. */
export function toAcceptedYear(year: number | null, now: Date): number | null {
  return createYearSchema(now.getUTCFullYear()).safeParse(year).data ?? null;
}

/** The catalog's words for `identity`, except an edition or size in `typed`. */
export function describeIdentity(
  { work, printing }: Identity,
  now: Date,
  typed: Partial<ManualEntry> = {},
): Description {
  return {
    title: work.source === 'user' ? (typed.title ?? work.title) : work.title,
    kind: work.kind === 'other' ? (typed.kind ?? work.kind) : work.kind,
    year: toAcceptedYear(printing.year ?? typed.year ?? work.year, now),
    edition: typed.edition ?? printing.edition,
    sizeLabel: typed.sizeLabel ?? printing.sizeLabel,
    credits: work.credits,
  };
}

/** True when `edition` names the printing, as "Signed" or "Original?" does not. */
export function isPrintingNamed(
  edition: string | null,
  { printing }: Identity,
): boolean {
  const { type, variantKey, isUncertain } = parseEdition(edition);
  if (isUncertain) return false;
  return type === null ? variantKey !== '' : type === printing.type;
}
