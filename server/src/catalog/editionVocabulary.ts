// Regular expression sources for the words of editions and of listings. They fit
// text that `normalizeText` has processed; in a listing, a space also stands for
// a hyphen or a period.
import { COUNTRY_ADJECTIVES } from './countries';

const { raw } = String;

export const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
];
export const ORDINAL = raw`${ORDINALS.join('|')}|\d(?:st|nd|rd|th)`;

export const REPRODUCTION = [
  'repro(?:duction)?s?|reproduced|replica|facsimile|re ?strike|bootleg',
  'commercial|fake|counterfeit|photocopy|portal publications?',
  '(?:not|non|copy of) (?:an |the )?original',
  '(?:modern|recent|later|colou?r) copy|re creation|s2 art',
].join('|');
export const REPRINT = 're ?print(?:s|ed)?|rp';
export const RERELEASE_NAME =
  're ?(?:released?|issued?)|rr|masterpiece reprint';
export const RERELEASE = raw`${RERELEASE_NAME}|r ?(?:19|20)?\d\ds?`;
export const ORIGINAL = 'orig(?:inal)?|printing 1';

/** Longest first, so that "east german" is not read as "german". */
export const COUNTRY = Object.keys(COUNTRY_ADJECTIVES)
  .sort((a, b) => b.length - a.length)
  .join('|');

export const COUNTRY_NAME = new RegExp(raw`\b(?:${COUNTRY})\b`);

export const ANNIVERSARY = raw`(?:\d+(?:st|nd|rd|th) )?anniv(?:ersary)?`;

/** Terms that name a separate design or run wherever they stand. */
export const VARIANT_NAME = [
  "teaser|advance|adv|video|international|int'?l|awards?|reviews?|wilding",
  'recall(?:ed)?|withdrawn|banned|(?:un)?censored|rejected|unreleased',
  'alternat(?:iv)?e (?:art(?:work)?|design|image)|lucky strikes?|twin towers|wtc',
  'misprint(?:ed)?|error|prototype|test print(?:ing)?|uncut sheet',
  'lenticular|mylar|foil|holo(?:graphic|gram|foil)|metallic|embossed',
  'glow in the dark|gid|black ?light|imax|3 ?d|70 ?mm|cinerama|road ?show',
  "director'?s cut|final cut|(?:special|show|timed|artist'?s?|vip) edition",
  'combo|double (?:bill|feature)|military|fan club|commemorative|mondo|kill?ian',
  "(?:(?:artist|printer)'?s? |trial |test )?proof|a ?p|hors commerce|soundtrack",
].join('|');

/** Nouns that name a variant together with the word before them. */
export const VARIANT_NOUN = 'variant|version|colou?rway|style';

export const VARIANT = [
  'printing [2-9]|later printing|style [a-z]',
  ANNIVERSARY,
  VARIANT_NAME,
  COUNTRY,
  raw`(?:\w+ )?(?!style [a-z]\b)(?:${VARIANT_NOUN})`,
].join('|');

/** Sellers swap "teaser" and "advance" freely, and "recalled" and "withdrawn". */
export const VARIANT_SYNONYMS: Record<string, string> = {
  ...COUNTRY_ADJECTIVES,
  adv: 'teaser',
  advance: 'teaser',
  recall: 'recalled',
  withdrawn: 'recalled',
  'lucky strike': 'recalled',
  'lucky strikes': 'recalled',
  banned: 'recalled',
  misprinted: 'misprint',
  intl: 'international',
  '3 d': '3d',
  gid: 'glow in the dark',
  ap: 'artists proof',
  'a p': 'artists proof',
  'artist proof': 'artists proof',
  'printer proof': 'printers proof',
};

export const DENIAL = `not? (?:an? )?(?:${REPRODUCTION}|${REPRINT}|${RERELEASE_NAME}|copy)(?: n?or (?:an? )?(?:${REPRODUCTION}|${REPRINT}|${RERELEASE_NAME}|copy))?`;

export const TECHNIQUE =
  '(?:stone |offset )?litho(?:graph)?|offset|screen ?print|silk ?screen|serigraph';

/** Terms for the state of one copy, which say nothing about its printing. */
export const COPY_TERM = [
  '(?:un)?signed|autograph(?:ed)?|inscribed|signature|numbered|s n|coa',
  'linen|(?:un)?backed|mounted|laminated|(?:un)?framed|matted|(?:un)?restored',
  'restoration|touch ?ups?|(?:un|tri )?folded|rolled|trimmed|unused|nss',
  raw`sided|[ds] ?s|mint|nm|v[fg]|fine|good|excellent|condition|c ?\d\d?|cgc`,
  '^(?:fair|poor)$|lb|pin ?holes?|tears?|torn|crease[ds]?|stains?|faded|damaged?',
].join('|');

/** Words with which an owner marks an edition as a guess. */
export const UNCERTAINTY = [
  'probabl[ey]|possibl[ey]|maybe|perhaps|likely|presumed|assumed|supposedly',
  '(?:i )?(?:think|believed?)|(?:not |un)(?:sure|certain|verified|confirmed|known)',
  'dont know|no idea|tb[cd]',
].join('|');

/** Words that name no variant: "US", "Regular edition", "Stone lithograph". */
export const FILLER = [
  'usa?|u s(?: a)?|american|domestic|regular|standard|final|theatrical|studio',
  'release|issue|edition|print(?:ing)?|run|version|poster|movie|film|limited',
  'vintage|rare|genuine|authentic|official|stone',
  TECHNIQUE,
  UNCERTAINTY,
  'n a|os|none|copy|the|an?|and|of|in|on',
  raw`with|very|near|\d+`,
].join('|');
