import { sortBy, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { compareCredits } from '../../catalog/credits';
import { getWordKeys } from '../../catalog/nameKeys';
import type { CatalogWork } from '../../catalog/types';
import { getYearTolerance } from '../../catalog/works';

/** Sources date one film by its premiere, its release or its US release. */
const MAX_NAMESAKE_YEAR_GAP = 3;
const CHARACTERS_PER_TYPO = 7;
const MAX_TYPO_COUNT = 2;
const BUCKET_KEY_LENGTH = 5;
/** Keeps the time linear when thousands of titles start alike. */
const MAX_BUCKET_SIZE = 40;

export interface NearDuplicate {
  work: CatalogWork;
  similarWork: CatalogWork;
}

interface KeyedWork {
  work: CatalogWork;
  words: string[];
  nameKey: string;
}

function toKeyedWork(work: CatalogWork): KeyedWork {
  const words = getWordKeys(work.title).filter(Boolean);
  return { work, words, nameKey: words.join('') };
}

function getDigits({ work }: KeyedWork): string {
  return work.title.replace(/\D/g, '');
}

function isMisspelling(first: KeyedWork, second: KeyedWork): boolean {
  const allowedCount = Math.min(
    Math.floor(first.nameKey.length / CHARACTERS_PER_TYPO),
    MAX_TYPO_COUNT,
  );
  return (
    distance(first.nameKey, second.nameKey) <= allowedCount &&
    getDigits(first) === getDigits(second)
  );
}

function isNearDuplicate(keyed: KeyedWork, other: KeyedWork): boolean {
  const [shorter = keyed, longer = other] = sortBy(
    [keyed, other],
    [({ nameKey }) => nameKey.length],
  );
  const [first, second] = [shorter.work, longer.work];
  const yearGap =
    first.year && second.year ? Math.abs(first.year - second.year) : 0;
  const compare = () => compareCredits(first.credits, second.credits);
  if (shorter.nameKey === longer.nameKey) {
    const areFilms = first.kind === 'movie' && second.kind === 'movie';
    const maxYearGap = areFilms ? MAX_NAMESAKE_YEAR_GAP : 1;
    return yearGap <= maxYearGap && compare() !== 'conflict';
  }
  if (first.kind !== second.kind || yearGap > getYearTolerance(first)) {
    return false;
  }
  if (isMisspelling(shorter, longer)) return compare() !== 'conflict';
  return (
    yearGap === 0 &&
    shorter.words.every(word => longer.words.includes(word)) &&
    compare() === 'overlap'
  );
}

function getBucketKeys({ nameKey }: KeyedWork, years: (number | null)[]) {
  return years
    .flatMap(year => [
      `${year} ${nameKey.slice(0, BUCKET_KEY_LENGTH)}-`,
      `${year} -${nameKey.slice(-BUCKET_KEY_LENGTH)}`,
    ])
    .concat(nameKey);
}

/** Pairs each of `newWorks` with an earlier work that may be the same poster. */
export function findNearDuplicates(
  newWorks: CatalogWork[],
  storedWorks: CatalogWork[],
): NearDuplicate[] {
  if (newWorks.length === 0) return [];
  const buckets = new Map<string, KeyedWork[]>();
  function indexWork(keyed: KeyedWork): void {
    for (const key of getBucketKeys(keyed, [keyed.work.year])) {
      const bucket = buckets.get(key);
      if (!bucket) buckets.set(key, [keyed]);
      else if (bucket.length < MAX_BUCKET_SIZE) bucket.push(keyed);
    }
  }

  for (const work of storedWorks) indexWork(toKeyedWork(work));
  return newWorks.flatMap(work => {
    const keyed = toKeyedWork(work);
    const { year } = work;
    const candidates = getBucketKeys(
      keyed,
      year === null ? [null] : [year, year - 1, year + 1],
    ).flatMap(key => buckets.get(key) ?? []);
    const similar = uniq(candidates).find(other =>
      isNearDuplicate(keyed, other),
    );
    indexWork(keyed);
    return similar ? { work, similarWork: similar.work } : [];
  });
}
