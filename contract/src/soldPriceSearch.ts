import type { Description } from './catalog';
import type { PrintingType } from './valuation';

export interface SoldPriceSubject extends Pick<
  Description,
  'title' | 'kind' | 'year'
> {
  credits?: string[];
  sizeLabel?: string | null;
  printingType?: PrintingType | null;
}

export interface SoldPriceSearch {
  site: string;
  /** What the site shows, for the app's user. */
  description: string;
  url: string;
}

/** Both sites require every word, so a long title would find nothing. */
const MAX_TITLE_WORD_COUNT = 8;

const PRINTING_WORDS: Record<PrintingType, string> = {
  original: 'original',
  // Sellers write "R79", "reissue" or "re-release", so the year has to do.
  rerelease: '',
  reproduction: 'reprint',
};

/** Drops what eBay reads as an operator: quotes, brackets, commas, "*", a leading "-". */
function splitWords(text: string): string[] {
  return text
    .replace(/’/g, "'")
    .split(/[\s"“”()[\],:;*|!?–—]+/)
    .map(word => word.replace(/^[-+]+/, ''))
    .filter(word => word !== '');
}

/** The words of a search for sales of `subject`: "Jaws 1975 original one sheet poster". */
export function getSoldPriceQuery(subject: SoldPriceSubject): string {
  const { title, kind, year, credits = [], sizeLabel } = subject;
  const printingType = subject.printingType ?? 'original';
  const isReproduction = printingType === 'reproduction';
  const [artist = ''] = kind === 'art' ? credits : [];
  // The size label's name, without its dimensions, which sellers write in many ways.
  const formatName =
    kind === 'movie' && !isReproduction
      ? sizeLabel?.replace(/(?:^|\s)\d.*/, '').toLowerCase()
      : undefined;
  return [
    ...splitWords(title.includes(artist) ? '' : artist),
    ...splitWords(title).slice(0, MAX_TITLE_WORD_COUNT),
    isReproduction ? null : year,
    PRINTING_WORDS[printingType],
    ...splitWords(formatName ?? ''),
    'poster',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Public searches for the phone's browser. Foldline itself fetches none of them. */
export function getSoldPriceSearches(
  subject: SoldPriceSubject,
): SoldPriceSearch[] {
  const query = encodeURIComponent(getSoldPriceQuery(subject));
  return [
    {
      site: 'eBay',
      description: 'Recently sold listings in the US',
      url: `https://www.ebay.com/sch/i.html?_nkw=${query}&LH_Sold=1&LH_Complete=1&LH_PrefLoc=1`,
    },
    {
      site: 'LiveAuctioneers',
      description: 'Past results from auction houses',
      url: `https://www.liveauctioneers.com/search/?keyword=${query}&status=archive`,
    },
  ];
}
