import * as edition from '../../catalog/editionVocabulary';
import { DIMENSIONS, FORMAT_NAME } from '../../catalog/sizes';
import { GRADE_NUMBER, GRADE_WORDS } from './grades';

const { raw } = String;
const NOT_A_STUDIO =
  'repr|replica|bootleg|commercial|portal|re-?release|re-?issue|signed|autograph';
const COUNT = raw`(?:\d{1,3}|two|three|four|five|six|seven|eight|nine|ten)`;

/** Adapts a source of the edition vocabulary to text with its punctuation. */
function allowPunctuation(source: string): string {
  return source.replaceAll(' ', '[-. ]');
}

/**
 * Regular expression sources for each type of term. Where two match at the same
 * position the earlier wins, so "not a reprint" and "Lot #12" are remarks.
 * They have no capturing groups: the tokenizer wraps each type in one.
 */
export const TERM_SOURCES = {
  remark: [
    allowPunctuation(edition.DENIAL),
    allowPunctuation(edition.TECHNIQUE),
    raw`lot ?(?:#|no\.?|number) ?\d+|^lot ?\d+(?! (?:\w+ )?posters)`,
    raw`lot (?!(?:19|20)\d\d\b)\d{2,}(?! (?:\w+ )?posters)`,
    raw`signed in (?:the )?(?:plate|stone)|(?:plate[- ]|not |un)signed`,
    raw`(?:facsimile|printed|pre-?print(?:ed)?) (?:signature|autograph|signed)s?`,
    raw`(?:signed|autographed) pre-?print`,
    raw`original (?:art(?:work)?|size|design|image|cast|trilogy|series|score)`,
    raw`(?:linen|paper|canvas)[- ]?backed|on linen|(?:double|single)[- ]sided|[ds]/?s`,
    raw`(?:un)?(?:folded|restored)|rolled|unused|fine art|(?:19|20)?\d0'?s`,
    raw`proof of \w+|out of print|awards?[- ]win(?:ner|ning)|u\.s(?:\.a)?`,
    raw`james bond(?: 007)?|007|ship(?:s|ping) (?:to|from) \w+`,
    // An artist's life dates, and the size of an edition.
    raw`(?:18|19)\d\d ?[-–] ?\d{4}(?=\))|(?:edition of|ed\.) ?\d+`,
  ],
  // The "(Universal," of an auction description. Its year is a term of its own.
  studio: [
    raw`(?<=\()(?![^(),]*(?:${NOT_A_STUDIO}))[a-z0-9][^(),]{1,60}(?=, (?:r-?)?\d{4}s?\))`,
  ],
  size: [
    FORMAT_NAME.source,
    DIMENSIONS.source.replace(/\((?!\?)/g, '(?:'),
    'mini|a[0-2]|b1',
  ],
  rerelease: [
    raw`r[-']?(?:19|20)?\d\d(?:s|/\d{1,4})?`,
    allowPunctuation(`${edition.RERELEASE_NAME}|${edition.ANNIVERSARY}`),
  ],
  nss: [raw`nss(?: ?(?:#|no\.?)? ?(?:\d\d/\d{1,4}|\d{6}))?`],
  // Either an NSS number or the number of a copy in a limited edition.
  fraction: [raw`(?:\d{1,4}|xx+)/\d{1,4}`],
  printing: [
    raw`(?:${edition.ORDINAL})[- ](?:print(?:ing)?|edition)|later printing`,
    raw`[or]p-?\d`,
  ],
  reproduction: [
    allowPunctuation(`${edition.REPRODUCTION}|${edition.REPRINT}`),
    raw`repo|licen[sc]ed|(?<=(?:sheet|poster) )(?:copy|recreation|tribute)|(?:vintage|retro|original|antique)[- ](?:style|look|inspired)`,
    raw`(?:from|based on|like) (?:an |the )?original|(?<=\()after(?=\))`,
    raw`(?:tin|metal) (?:poster )?sign|digital (?:copy|download|file|print)|printable`,
    raw`(?:choose|pick|select) (?:your |a )?size|sizes? (?:available|options?)`,
    raw`(?:multi(?:ple)?|various|all|many|different|custom|${COUNT})[- ]sizes`,
    raw`(?:made|printed)[- ]to[- ]order|print(?:ed)?[- ]on[- ]demand`,
  ],
  // Media that art is issued in, but film posters are only copied in.
  artMedium: ['canvas|gicl[eé]e'],
  // How new prints are advertised, whatever else the listing claims.
  decor: [
    raw`wall[- ](?:art|hanging|print)|(?:(?:home|wall|room|office) )?d[eé]cor(?:ation)?`,
    raw`(?:high|premium|museum|top|photo|hd)[- ](?:quality|resolution|res)|hq|hd`,
    raw`(?:photo|satin|matte|glossy|archival) (?:paper|finish)|silk|fabric|a[3-5]`,
    raw`gifts?(?: idea)?|man ?cave|dorm|fan[- ]?(?:art|made)|minimalist|frameless`,
  ],
  // Usual words for art, but not for a poster that hung in a theater.
  print: ['(?:art )?print|glossy|matte|premium|laminated'],
  new: [raw`brand[- ]new|sealed|new(?=\W*$)`],
  // The seller does not vouch for the word "original".
  uncertainty: [
    raw`orig(?:inal)?(?= ?\(?\?)|(?:not |un)(?:sure|certain) (?:if|whether)(?: it'?s| it is)? orig(?:inal)?`,
    raw`(?:probably|possibly|maybe|likely|presumed|(?:believed|appears|seems)(?: to be)?|looks) orig(?:inal)?`,
    raw`(?:age|origin|authenticity) unknown|unknown (?:age|origin|authenticity)`,
  ],
  original: ['orig(?:inal)?'],
  homeVideo: ['dvd|vhs|blu-? ?ray|laser ?disc'],
  variant: [
    raw`style[- ]["“']?[a-h]|[b-f][- ]style|a/p`,
    raw`(?<=sheet )export|export(?= (?:one|1)[- ]?sh)`,
    allowPunctuation(edition.VARIANT_NAME),
  ],
  variantNoun: [edition.VARIANT_NOUN],
  country: [allowPunctuation(edition.COUNTRY)],
  lot: [
    raw`(?:lot|set|group|pair|bundle|collection|pack) of(?: ${COUNT})?`,
    raw`(?<=\()(?:[2-9]|1\d|2[0-4])(?=\))|x ?[2-9]|[2-9]x|qty:? ?(?:[2-9]|\d\d)`,
    raw`(?:[2-9]|\d\d)[- ]?(?:pcs?|pieces|pack|copies|items)`,
    raw`(?:&|and) (?:${COUNT} )?others?|lot|set|pair|bundle|posters|lobbies`,
    raw`inserts|quads|(?:window|title) cards`,
  ],
  signed: [
    raw`(?:(?:hand|cast|band|artist)[- ]?)?signed(?: x ?\d+)?|inscribed`,
    raw`autograph(?:s|ed)?|auto(?:s|'?e?d)?(?! (?:rac|show|club))`,
    raw`(?:w/ ?|with |photo |exact )proof(?! of)`,
    raw`signatures?|sigs?|sgd|s/n|[cl]oa|acoa|jsa|psa(?:/dna)?|bas|beckett|aftal`,
  ],
  merchandise: [
    raw`(?:t-?)?shirt|hoodie|magnet|mug|key ?(?:chain|ring)|post ?cards?|sticker`,
    raw`puzzle|figur(?:e|ine)|pen|trading cards?|mouse ?pad|phone case|coasters?`,
    raw`blanket|tapestry|pillow ?case|pinback|(?<=poster )(?:book|magazine|frame)`,
    raw`press[- ]?(?:book|kit|sheet)s?|campaign (?:book|manual)|heralds?|handbills?`,
    raw`clippings?|cuttings?|tear ?sheet|ad (?:slick|mat|sheet)|sheet music`,
    raw`(?:newspaper|magazine|print|trade|movie) (?:ad|advert(?:isement)?|page)s?`,
    raw`fl[yi]ers?|chirashi|brochure|leaflet|playbill|centerfold|pull-?out`,
    raw`(?:half|panel|section) only|incomplete|fragment`,
    raw`(?<=sheet )(?:top|bottom) half|doll ?house (?:miniature|scale|size)`,
    raw`(?<=\d )photo(?:graph)? of (?:an? |the )?(?:original )?(?:movie )?poster`,
    raw`empty (?:tube|frame|box)|deposit (?:for|only)|(?:backing|restoration|framing) service`,
    raw`wtb|want(?:ed|ing)? to buy`,
    raw`glass slide|film cells?|(?:frame|tube|sleeves?) only|top ?loaders?`,
  ],
  // Not a poster, unless the listing also says that it is one.
  otherMedium: [
    raw`cd|lp|vinyl|book|magazine|newspaper|ad|calendar|menu|negative|slide`,
    raw`photo(?:graph)?s?|stills?|program(?:me)?|ticket|script|standee`,
  ],
  grade: [GRADE_NUMBER, GRADE_WORDS],
  // After "of", a year is part of a name: "Class of 1984", "Summer of '42".
  year: [
    raw`(?<!\bof )(?:18[89]|19\d|20[0-3])\d(?!:)`,
    raw`(?<=')(?<!\bof ')\d\d|(?<=\()\d\d(?=\))`,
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
    raw`^wall.art|d[eé]cor$|sizes$|^press.?(?:book|kit)`,
  ].join('|'),
  'i',
);

/** Words that join the parts of a name as often as they stand beside one. */
export const CONNECTORS = new Set(
  'the a an and of in with by for from w'.split(' '),
);

/** Words that sellers put before a name and that hardly ever begin one. */
export const PROMOTIONAL_WORDS = new Set(
  'rare vintage vtg authentic genuine official nr oop htf wow'.split(' '),
);

/** Words that say nothing about the work or the printing. */
export const FILLER_WORDS = new Set([
  ...PROMOTIONAL_WORDS,
  ...`very super old new brand classic cult cool awesome great nice beautiful
  huge giant large xlg color colour promo theater theatre cinema sci fi us usa
  reserve look condition cond framed unframed numbered limited edition final
  regular size os starring free shipping sale circa linen mgm rko paramount
  disney`.split(/\s+/),
]);

/** Terms that also end names, as in "County Fair" and "Reclining Figure". */
export const NAME_ENDINGS = new Set(
  `lot set pair fair good fine mint poor figure pen puzzle book ticket program
  still canvas foil travel tour video print gift new style review proof error
  silk flyer herald menu calendar`.split(/\s+/),
);
