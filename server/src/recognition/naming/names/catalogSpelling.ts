import { maxBy, sumBy } from 'es-toolkit';
import { createAligner } from '../../text/lookup/alignment';
import { createTermMatcher } from '../../text/lookup/findCandidates';
import { createGlyphs } from '../../text/lookup/glyphs';
import { getWork, type TextIndex } from '../../text/lookup/textIndex';
import { toSearchKey } from '../../text/searchKey';
import { getWords, type Block } from '../layout/blocks';

const MAX_SHORTLIST_LENGTH = 5;
/** Shorter titles, such as Alien and Aliens, are too close to each other. */
const MIN_LETTER_COUNT = 9;
/** In log odds: doubtful letters or two lost ones, but not one read clearly. */
const MAX_MISREADING_COST = 4.5;

/**
 * The catalog title that `headline` is a slight misreading of. It need not be
 * that work's poster: plays and remakes share their titles with listed films.
 */
export function findCatalogSpelling(
  headline: Block,
  index: TextIndex,
): string | null {
  const glyphs = createGlyphs([
    {
      ...headline[0]!,
      text: headline.map(row => row.quote).join(' '),
      distributions: headline.flatMap(row => row.distributions),
    },
  ]);
  if (glyphs.length < MIN_LETTER_COUNT || getWords(headline).length < 2)
    return null;
  const align = createAligner(glyphs);
  const titles = createTermMatcher(glyphs, align)(
    index.titles,
    MAX_SHORTLIST_LENGTH,
  )
    .map(({ workIndexes }) => getWork(index, workIndexes[0]!).title)
    .flatMap(title => [title, title.replace(/^(The|An?) /, '')]);
  const getScore = (title: string) => align(toSearchKey(title)).score;
  const best = maxBy(titles, getScore);
  const perfectScore = sumBy(glyphs, glyph => Math.max(...glyph.symbolScores));
  // A sequel's number is short, but no misreading.
  const isNumbered = /\s(\d+|3-?D|[IVX]+)$/.test(best ?? '');
  return best &&
    !isNumbered &&
    getScore(best) >= perfectScore - MAX_MISREADING_COST
    ? best
    : null;
}
