import { ORDINALS } from '../editionVocabulary';
import type { Mark } from './types';

const { raw } = String;

/** OCR drops spaces: "THISISAREPRINT" has the word, "PICTUREPRODUCTION" has not. */
const WORD_START = raw`(?<=(?:^|[^a-z])a?|isa|licensed|authori[sz]ed|official|poster|art)`;
const REPRODUCTION_WORD = new RegExp(
  raw`${WORD_START}(?:re-?print(?:ed)?|reproduction)|facsimile(?!\s*(?:sign|auto))`,
  'gi',
);
/** MGM billed its re-releases of the 1940s and 1950s as Masterpiece Reprints. */
const RERELEASE_WORD = new RegExp(
  raw`master\s*piece\s*re-?prints?|(?<!p)re-release|${WORD_START}(?:rerelease|re-?issue)`,
  'gi',
);

/** A period after a whole word. Abbreviations such as "Co." end no sentence. */
const SENTENCE_END = /(?<=[a-z]{4}|\d)[.;!]|\n\n/i;
const RIGHTS_NOTICE = /all\s*rights\s*reserved/gi;
const WARNING_TERM =
  /prohib|forbid|unauthori|permi[st]|consent|allowed|illegal|unlawful|violat|without|strictly|not\s*(?:to\s*)?be|(?:do|may|must)\s*not|interdit|droits|(?<!copy)rights/i;
/** Shows a warning even when the rest of it is outside the photo. */
const WARNING_PHRASE =
  /(?:\b(?:no|any|or|for|against)|(?:sale|use|copying|distribution),)\s*re-?pr|(?:reproduction|reprint(?:ed|ing)?),?\s*(?:or(?!ig)|and|in\s*(?:whole|part|any)|by\s*any|of\s*(?:this|these|any)|is|from|(?:re)?sale|distrib|duplic)|reprinting/i;

/** Publishers of posters for shops, as they sign their margins. */
const REPRINT_PUBLISHERS = [
  'Portal Pub(?:lications?)?',
  'Pyramid (?:International|America|Posters)',
  'Trends International',
  'GB (?:eye|Posters)',
  'Scorpio Posters',
  'Funky (?:Enterprises|Posters)',
  'OSP Publishing',
  'One Stop Posters',
  'Western Graphics',
  'Classico San Francisco',
  'Zig-? Zag Posters',
  'AllPosters(?! are)',
  'MovieGoods',
  'Pop Culture Graphics',
  'Poster Revolution',
  'Culturenik',
  'NMR Distribution',
  'Eurographics',
  'McGaw Graphics',
  'New York Graphic Society',
  'Shorewood (?:Press|Publishers|Fine Art)',
  'Cavallini (?:& Co|Papers)',
  'Editions Clouet',
];
const PUBLISHER = new RegExp(
  REPRINT_PUBLISHERS.join('|').replaceAll(' ', raw`\s*`),
  'gi',
);

const PRINTING_NUMBER = new RegExp(
  raw`(?:(${ORDINALS.join('|')})|(?<!\d)([1-9])(?:st|nd|rd|th))\s*printing`,
  'gi',
);
const STYLE = /style(?: ?["'’]+ ?| )([a-f])(?:["'’]+|(?![ ]?[a-z]))/gi;

function findQuotes(text: string, pattern: RegExp): string[] {
  return (text.match(pattern) ?? []).map(quote => quote.replace(/\s+/g, ' '));
}

function isWarning(sentence: string): boolean {
  return WARNING_TERM.test(sentence) || WARNING_PHRASE.test(sentence);
}

/** A sentence may wrap over lines, so a warning is judged as a whole. */
export function findReproductionWords(text: string): Mark[] {
  return text
    .replace(RERELEASE_WORD, ' ')
    .replace(RIGHTS_NOTICE, '\n\n')
    .split(SENTENCE_END)
    .filter(sentence => !isWarning(sentence))
    .flatMap(sentence => findQuotes(sentence, REPRODUCTION_WORD))
    .map(quote => ({ type: 'reproduction_word', text: quote }));
}

export function findRereleaseWords(text: string): Mark[] {
  return findQuotes(text, RERELEASE_WORD).map(quote => ({
    type: 'rerelease_word',
    text: quote,
  }));
}

export function findPublishers(text: string): Mark[] {
  return findQuotes(text, PUBLISHER).map(quote => ({
    type: 'publisher',
    text: quote,
  }));
}

export function findPrintingNumbers(text: string): Mark[] {
  return Array.from(text.matchAll(PRINTING_NUMBER), ([quote, word, digit]) => ({
    type: 'printing_number',
    text: quote,
    printingNumber: word
      ? ORDINALS.indexOf(word.toLowerCase()) + 1
      : Number(digit),
  }));
}

export function findStyles(text: string): Mark[] {
  return Array.from(text.matchAll(STYLE), ([, letter = '']) => ({
    type: 'style',
    text: `Style ${letter.toUpperCase()}`,
    letter: letter.toLowerCase(),
  }));
}
