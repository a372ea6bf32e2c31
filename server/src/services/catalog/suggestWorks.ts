import type { WorkSummary } from '@foldline/contract';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { queryRows } from '../../db/connection';

const MAX_SUGGESTION_COUNT = 10;
/** Shorter text has too few trigrams to compare. */
const MIN_FUZZY_LENGTH = 3;

// Collected works have more printings, so they come before obscure ones.
const PRINTING_COUNT =
  '(SELECT count(*) FROM printings WHERE work_id = works.id AND is_catalogued)';

const SELECT_BY_PREFIX = `
  SELECT id, title, kind, year, credits FROM works
  WHERE owner_id IS NULL AND title_key LIKE $pattern
  ORDER BY title_key = $titleKey DESC, ${PRINTING_COUNT} DESC, length(title_key), title_key, year, id
  LIMIT ${MAX_SUGGESTION_COUNT}`;

const SELECT_BY_SIMILARITY = `
  SELECT id, title, kind, year, credits FROM works
  WHERE (title_key % $titleKey OR title_key %> $titleKey OR title_key = ANY($transpositions))
    AND owner_id IS NULL AND title_key NOT LIKE $pattern
  ORDER BY title_key = ANY($transpositions) DESC,
    similarity($titleKey, title_key) + word_similarity($titleKey, title_key) DESC,
    ${PRINTING_COUNT} DESC, title_key, year, id
  LIMIT $limit`;

/** Two swapped letters leave a short title too few trigrams in common. */
function getTranspositions(titleKey: string): string[] {
  const characters = Array.from(titleKey);
  return characters
    .slice(1)
    .map((character, index) =>
      characters.toSpliced(index, 2, character + characters[index]).join(''),
    );
}

/** Exact titles first, then titles that start with `query`, then similar ones. */
export async function suggestWorks(query: string): Promise<WorkSummary[]> {
  const titleKey = normalizeTitle(query);
  const pattern = `${titleKey.replace(/[\\%_]/g, '\\$&')}%`;
  const works = await queryRows<WorkSummary>(SELECT_BY_PREFIX, {
    titleKey,
    pattern,
  });
  const limit = MAX_SUGGESTION_COUNT - works.length;
  if (limit === 0 || titleKey.length < MIN_FUZZY_LENGTH) return works;
  const similarWorks = await queryRows<WorkSummary>(SELECT_BY_SIMILARITY, {
    titleKey,
    pattern,
    transpositions: getTranspositions(titleKey),
    limit,
  });
  return [...works, ...similarWorks];
}
