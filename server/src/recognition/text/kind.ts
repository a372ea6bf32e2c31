import type { Kind } from '@foldline/contract';
import type { TextLine } from './types';

/** Spaces are optional throughout, because OCR drops some of them. */
const DATE =
  /(mon|tues|wednes|thurs|fri|satur|sun)day|(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|nov(ember)?|dec(ember)?)\.? ?\d|\d ?p\.?m\b/;
const VENUE =
  /ballroom|auditorium|hall\b|arena|coliseum|amphitheat|theat(er|re)\b|club|lounge|pavilion|stadium|tickets|doors/;
/** The first kind whose patterns all match wins. */
const KIND_RULES: [Kind, ...RegExp[]][] = [
  [
    'movie',
    /directed ?by|screen ?play|a ?film ?by|technicolor|panavision|cinemascope|in ?(theaters|theatres|cinemas)|motion ?picture|pictures ?(present|release)/,
  ],
  [
    'sports',
    /\bvs\b|vs\.|versus|champion|(heavy|middle|welter|light)weight|grand ?prix|olympi[cq]|world ?(cup|series)|\d ?rounds/,
  ],
  [
    'art',
    /museum|mus[eé]e|galler(y|ia)|galerie|exhibition|exposition|ausstellung|kunst|retrospective/,
  ],
  [
    'music',
    /concert|orchestra|quartet|quintet|\bjazz|(music|folk|rock|pop|blues) ?festival|\btour\b|\balbum/,
  ],
  ['music', VENUE, DATE],
  ['movie', /starring|produced ?by|coming ?soon|photoplay|\ban? \w+ picture/],
];

const MIN_BILLING_ELONGATION = 15;
const MAX_BILLING_LINE_HEIGHT = 0.035;
const MIN_BILLING_LINE_COUNT = 2;
const BILLING_BLOCK_TOP = 0.7;

/** Goes by shape, since this type is often too small to read. */
function hasBillingBlock(lines: TextLine[]): boolean {
  const billingLines = lines.filter(
    ({ box }) =>
      box.center.y > BILLING_BLOCK_TOP &&
      box.height <= MAX_BILLING_LINE_HEIGHT &&
      box.width >= MIN_BILLING_ELONGATION * box.height,
  );
  return billingLines.length >= MIN_BILLING_LINE_COUNT;
}

export function findKind(lines: TextLine[]): Kind | null {
  const text = lines.map(line => line.text.toLowerCase()).join('\n');
  const rule = KIND_RULES.find(([, ...patterns]) =>
    patterns.every(pattern => pattern.test(text)),
  );
  return rule?.[0] ?? (hasBillingBlock(lines) ? 'movie' : null);
}

export function hasEventDate({ text }: TextLine): boolean {
  return /\d/.test(text) && DATE.test(text.toLowerCase());
}
