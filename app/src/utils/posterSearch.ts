import {
  BACKING_LABELS,
  isSold,
  KIND_LABELS,
  type Poster,
} from '@foldline/contract';

const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[!-/:-@[-`{-~\u00b7\u2010-\u2027]/g;

/** Without case, accents and punctuation. "27 × 41" becomes the word "27x41". */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(PUNCTUATION, '')
    .replace(/(\d) ?[x×] ?(\d)/g, '$1x$2')
    .split(/\s+/)
    .filter(Boolean);
}

function getSearchText(poster: Poster): string {
  const { year, backing } = poster;
  const decade = year === null ? poster.decade : year - (year % 10);
  const fields = [
    poster.title,
    year,
    decade && `${decade}s`,
    KIND_LABELS[poster.kind],
    poster.edition,
    poster.sizeLabel,
    poster.measuredSize,
    ...poster.credits,
    backing && BACKING_LABELS[backing],
    poster.restoration && `restored ${poster.restoration}`,
    poster.frame && `framed ${poster.frame}`,
    poster.isSigned && 'signed',
    poster.signedBy,
    poster.copyNumber,
    poster.location,
    poster.ownValueSource,
    poster.seller,
    isSold(poster) && 'sold',
    ...poster.tags,
    poster.notes,
  ];
  return splitWords(fields.filter(Boolean).join('\n')).join(' ');
}

/** The title from each of its words on, without spaces: "starwars", "wars". */
function listJoinedSuffixes(title: string): string[] {
  const words = splitWords(title);
  return words.map((_word, index) => words.slice(index).join(''));
}

/** Finds the posters whose records contain every word of a query. */
export function createPosterSearch<Item extends Poster>(
  posters: readonly Item[],
) {
  const entries = posters.map(poster => ({
    poster,
    text: getSearchText(poster),
    suffixes: listJoinedSuffixes(poster.title),
  }));
  return function searchPosters(query: string): Item[] {
    const words = splitWords(query);
    // A title can be all punctuation, such as the band "!!!".
    if (words.length === 0) {
      return posters.filter(({ title }) => title.includes(query.trim()));
    }
    return entries
      .filter(({ text, suffixes }) =>
        words.every(
          word =>
            text.includes(word) ||
            suffixes.some(suffix => suffix.startsWith(word)),
        ),
      )
      .map(({ poster }) => poster);
  };
}
