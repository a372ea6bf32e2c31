import type { Backing, CopyDetails, Kind } from '@foldline/contract';
import { isSameCredit } from './credits';
import { normalizeText } from './normalizeTitle';
import type { CatalogWork } from './types';

const BACKING_PATTERNS: [Backing, RegExp][] = [
  ['linen', /(?<!\bnot? (?:on )?)\blinen/i],
  ['paper', /\bpaper[- ]?backed|\bon japan\b/i],
  ['board', /\b(?:dry[- ]?)?mounted|\bon (?:foam ?)?(?:board|core)\b/i],
];
const RESTORED = /(?<!\bnot? )\b(?:restored|restoration|touch[- ]?ups?)\b/i;
const FRAMED = /(?<!\bnot )\bframed\b/i;
const SIGNED =
  /(?<!\b(?:not|plate)[- ])\b(?:signed(?! in (?:the )?(?:plate|stone))|autograph(?:ed)?|inscribed|s\/n)\b(?: by ([^,;()]+))?/i;
const SIGNED_AS_ISSUED =
  /\b(?:s\/n|artist[- ]signed|signed(?:,| and| &| ?\/)? ?numbered)\b/i;
/** Not the fraction in "1/2 sheet" or "13 3/4 x 20". */
const COPY_NUMBER = /(?<!\d )\b\d{1,4} ?\/ ?\d{2,5}\b/;

/** The details that `edition` states. Omits those that it does not. */
export function parseCopyDetails(
  edition: string | null,
  kind: Kind,
): Partial<CopyDetails> {
  if (edition === null) return {};
  const details: Partial<CopyDetails> = {};
  const backing = BACKING_PATTERNS.find(([, pattern]) => pattern.test(edition));
  if (backing) details.backing = backing[0];
  if (RESTORED.test(edition)) details.restoration = 'Restored';
  if (FRAMED.test(edition)) details.frame = 'Framed';

  const signature = SIGNED.exec(edition);
  if (signature) details.isSigned = true;
  if (signature?.[1]) details.signedBy = signature[1].trim();

  // On a film poster, "48/200" is an NSS number.
  const copyNumber = kind === 'movie' ? null : COPY_NUMBER.exec(edition);
  if (copyNumber) details.copyNumber = copyNumber[0];
  else if (kind !== 'movie' && SIGNED_AS_ISSUED.test(edition)) {
    details.signedBy ??= 'the artist';
  }
  return details;
}

/**
 * True for a performer's autograph, which has a market of its own. A print that
 * its artist signed as issued is a plain original.
 */
export function isAutographed(
  copy: Pick<CopyDetails, 'isSigned' | 'signedBy' | 'copyNumber'>,
  work: Pick<CatalogWork, 'kind' | 'credits' | 'titleKey'>,
): boolean {
  const { isSigned, signedBy, copyNumber } = copy;
  if (!isSigned) return false;
  if (work.kind === 'movie') return true;
  if (signedBy === null) return work.kind !== 'art' && copyNumber === null;
  if (/\bartist\b/i.test(signedBy)) return false;
  const isCredited = work.credits.some(name => isSameCredit(name, signedBy));
  if (work.kind === 'art') return work.credits.length > 0 && !isCredited;
  // The title names the performer, so another credit is the artist.
  const isInTitle = normalizeText(signedBy)
    .split(' ')
    .some(word => work.titleKey.split(' ').includes(word));
  return !isCredited || isInTitle;
}
