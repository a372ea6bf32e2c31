import { DIMENSIONS, FORMAT_NAME } from '../../catalog/sizes';
import { GRADE_NUMBER, GRADE_WORDS } from './grades';

const { raw } = String;
const NOT_A_STUDIO =
  'repr|replica|bootleg|commercial|re-?release|re-?issue|signed|autograph';
const COUNT = raw`(?:\d{1,3}|two|three|four|five|six|seven|eight|nine|ten)`;

/**
 * Regular expression sources for each type of term. Where two match at the same
 * position the earlier wins, so "not a reprint" and "Lot #12" are remarks.
 * They have no capturing groups: the tokenizer wraps each type in one.
 */
export const TERM_SOURCES = {
  remark: [
    raw`not? (?:an? )?(?:re-?print|repro(?:duction)?|copy|fake)s?`,
    raw`lot ?(?:#|no\.?|number)? ?\d+(?! (?:\w+ )?posters)`,
    raw`signed in (?:the )?(?:plate|stone)|(?:plate[- ]|not |un)signed`,
    raw`(?:facsimile|printed|pre-?print(?:ed)?) (?:signature|autograph|signed)s?`,
    raw`(?:signed|autographed) pre-?print`,
    raw`original (?:art(?:work)?|size|design|image|cast)`,
    raw`(?:linen|paper)[- ]?backed|on linen|(?:double|single)[- ]sided|[ds]/?s`,
    raw`(?:un)?(?:folded|restored)|rolled|unused|fine art|(?:19|20)?\d0'?s`,
  ],
  // The "(Universal," of an auction description. Its year is a term of its own.
  studio: [
    raw`(?<=\()(?![^(),]*(?:${NOT_A_STUDIO}))[a-z0-9][^(),]{1,40}(?=, (?:r-?)?\d{4}s?\))`,
  ],
  size: [
    FORMAT_NAME.source,
    DIMENSIONS.source.replace(/\((?!\?)/g, '(?:'),
    'mini',
  ],
  rerelease: [
    raw`r[-']?(?:19|20)?\d\d(?:s|/\d{1,4})?`,
    raw`re-? ?(?:released?|issued?)|rr|\d+th anniversary`,
  ],
  nss: [raw`nss(?: ?(?:#|no\.?)? ?(?:\d\d/\d{1,4}|\d{6}))?`],
  // Either an NSS number or the number of a copy in a limited edition.
  fraction: [raw`(?:\d{1,4}|xx+)/\d{1,4}`],
  printing: [
    raw`(?:first|second|third|fourth|1st|2nd|3rd|[4-9]th) (?:print(?:ing)?|edition)`,
    raw`[or]p-?\d`,
  ],
  reproduction: [
    raw`re-?print(?:s|ed)?|repro(?:duction)?s?|repo|rp|replica|facsimile`,
    raw`restrike|bootleg|commercial|(?:vintage|retro|original)[- ]style`,
    raw`(?:not|copy of|from) (?:an |the )?original|(?:tin|metal) sign`,
    raw`fake|counterfeit|photocopy|digital (?:copy|download|file)`,
    raw`(?:choose|pick|select) (?:your |a )?size`,
  ],
  // Media that art is issued in, but film posters are only copied in.
  artMedium: ['canvas|giclee'],
  original: ['orig(?:inal)?'],
  variant: [
    raw`teaser|advance|adv|style "?[a-f]|video|international|variant|foil`,
    raw`glow in the dark|gid|artist'?s? proof|a/?p`,
  ],
  country: [
    'british|uk|french|italian|german|spanish|belgian|mexican|japanese',
    'australian|polish|czech|turkish|swedish|danish|argentin(?:e|ean)|thai',
  ],
  lot: [
    raw`(?:lot|set|group|pair|bundle|collection) of(?: ${COUNT})?`,
    raw`(?<=\()(?:[2-9]|1\d|2[0-4])(?=\))|x ?[2-9]|[2-9]x`,
    raw`(?:&|and) (?:${COUNT} )?others?|lot|set|pair|bundle|posters|lobbies`,
    raw`(?<=(?:sheet|card|insert) )(?:&|and|plus)(?= .*${FORMAT_NAME.source})`,
  ],
  signed: [
    raw`(?:hand[- ]?)?signed(?: x ?\d+)?|autograph(?:s|ed)?|inscribed`,
    raw`s/n|coa|jsa|psa/dna|beckett`,
  ],
  merchandise: [
    raw`(?:t-?)?shirt|magnet|mug|key ?(?:chain|ring)|post ?cards?|sticker`,
    raw`puzzle|figur(?:e|ine)|pen|trading cards?|press ?(?:book|kit)`,
    raw`mouse ?pad|(?<=poster )(?:book|magazine|frame)`,
  ],
  // Not a poster, unless the listing also says that it is one.
  otherMedium: [
    raw`dvd|vhs|blu-?ray|laser ?disc|cd|lp|vinyl|soundtrack|book|magazine`,
    raw`photo(?:graph)?s?|stills?|program(?:me)?|ticket|script|handbill`,
  ],
  grade: [GRADE_NUMBER, GRADE_WORDS],
  year: [
    raw`(?:18[89]|19\d|20[0-3])\d(?!:)`,
    raw`(?<=')\d\d|(?<=\()\d\d(?=\))`,
  ],
  movie: ['movie|film|theatrical'],
  music: ['concert|tour|gig'],
  other: ['broadway|tv|comics?|travel'],
  poster: ['poster|pstr'],
};

export type TermType = keyof typeof TERM_SOURCES;

/** Terms that are trade jargon, and so are not part of a work's name. */
export const JARGON = new RegExp(
  [
    raw`sheet|sht|(?:lobby|window|title) ?card|day ?bill|\d ?sh|\d.*[x×].*\d|^r\W?\d|^nss|^c-?\d|^cgc`,
    raw`re-?print|^repro|^re-? ?(?:release|issue)|printing$|autographed`,
    raw`^lot\D*\d|^(?:lot|set) of ${COUNT}|backed|sided|t-?shirt`,
  ].join('|'),
  'i',
);

/** Words that join the parts of a name as often as they stand beside one. */
export const CONNECTORS = new Set(
  'the a an and of in with by for from w'.split(' '),
);

/** Promotional words that say nothing about the work or the printing. */
export const FILLER_WORDS = new Set(
  `rare very super vintage vtg old new brand authentic genuine official classic
  cult cool awesome great nice beautiful huge giant large xlg color colour promo
  print theater theatre cinema sci fi us usa nr reserve look wow condition cond
  framed unframed numbered limited edition final regular size os starring free
  shipping sale`.split(/\s+/),
);

/** Terms that also end names, as in "County Fair" and "Reclining Figure". */
export const NAME_ENDINGS = new Set(
  `lot set pair fair good fine mint poor figure pen puzzle book ticket program
  still canvas foil travel tour video`.split(/\s+/),
);
