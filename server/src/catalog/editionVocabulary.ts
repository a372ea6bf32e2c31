// Regular expression sources for text that `normalizeText` has processed.
const { raw } = String;

export const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
];
export const ORDINAL = raw`${ORDINALS.join('|')}|\d(?:st|nd|rd|th)`;

export const REPRODUCTION =
  'repro(?:duction)?|replica|facsimile|restrike|bootleg|commercial|fake';
export const REPRINT = 're ?print(?:ed)?|rp';
export const RERELEASE = raw`re ?(?:released?|issued?)|rr|r ?(?:19|20)?\d\ds?|masterpiece reprint`;
export const ORIGINAL = 'orig(?:inal)?|printing 1';

export const COUNTRY = [
  'british|uk|french|italian|german|spanish|belgian|dutch|swiss|austrian',
  'swedish|danish|norwegian|finnish|polish|czech|hungarian|romanian|russian',
  'yugoslav(?:ian)?|greek|turkish|portuguese|mexican|argentin(?:e|ean|ian)',
  'brazilian|cuban|canadian|australian|japanese|korean|chinese|hong kong|thai',
  'indian|egyptian|lebanese|israeli|ghanaian|foreign',
].join('|');

/** Terms that name a separate design or run wherever they stand. */
export const VARIANT = [
  raw`printing [2-9]|later printing|(?:\d+(?:st|nd|rd|th) )?anniversary`,
  'teaser|advance|adv|style [a-z]|video|international|intl|awards?|reviews?',
  'recalled|withdrawn|banned|lenticular|mylar|foil|glow in the dark|gid',
  'artists? proof|printers? proof|proof|a ?p|show edition|timed edition',
  raw`(?:\w+ )?(?:variant|version|colou?rway)`,
  COUNTRY,
].join('|');

export const VARIANT_SYNONYMS: Record<string, string> = {
  adv: 'advance',
  intl: 'international',
  uk: 'british',
  gid: 'glow in the dark',
  ap: 'artists proof',
  'a p': 'artists proof',
  'artist proof': 'artists proof',
};

/** Terms for the state of one copy, which say nothing about its printing. */
export const COPY_TERM = [
  '(?:un)?signed|autograph(?:ed)?|inscribed|signature|numbered|s n|coa',
  'linen|(?:un)?backed|mounted|laminated|(?:un)?framed|matted|(?:un)?restored',
  'restoration|touch ?ups?|(?:un|tri )?folded|rolled|trimmed|unused|nss',
  raw`(?:double|single) sided|[ds] ?s|mint|nm|vf|fine|good|excellent|condition|c ?\d\d?|cgc`,
].join('|');

/** Words that name no variant: "US", "Regular edition", "Stone lithograph". */
export const FILLER = [
  'usa?|u s(?: a)?|american|domestic|regular|standard|final|theatrical|studio',
  'release|issue|edition|print(?:ing)?|run|version|poster|movie|film|limited',
  'vintage|rare|genuine|authentic|official|stone|offset|litho(?:graph)?',
  'screen ?print|silk ?screen|serigraph|unknown|none|the|an?|and|of|in|on',
  raw`with|very|near|\d+`,
].join('|');
