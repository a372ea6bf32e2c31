import { NO_COPY_DETAILS, type CopyDetails } from '@foldline/contract';
import { isAutographed, parseCopyDetails } from '../../catalog/copyDetails';
import { getCreditWords } from '../../catalog/credits';
import { normalizeText } from '../../catalog/normalizeTitle';
import { findSize } from '../../catalog/sizes';
import type { CatalogWork } from '../../catalog/types';
import { hasFilmFormat } from './describeSale';
import { hasTerm, joinTerms, type Term } from './tokenize';

/** These firms authenticate celebrities' autographs, not artists' editions. */
const PERFORMER_SIGNATURE = /\b(?:cast|band|auto|jsa|psa|bas|beckett|acoa)/;
const MAX_SIGNER_WORD_COUNT = 3;

export function describesPoster(terms: Term[]): boolean {
  if (hasTerm(terms, 'merchandise')) return false;
  const hasOtherMedium =
    hasTerm(terms, 'otherMedium', 'homeVideo') ||
    terms.some(term => term.text === 'soundtrack');
  if (!hasOtherMedium || hasTerm(terms, 'poster')) return true;
  // A disc or a magazine has an insert too.
  return hasFilmFormat(terms.filter(term => term.text !== 'insert'));
}

/** A title card is one of the lobby cards, so a listing may call it both. */
function countFormats(terms: Term[]): number {
  const sizeKeys = terms
    .filter(term => hasFilmFormat([term]))
    .map(term => findSize(term.text)?.replace('title', 'lobby'));
  return new Set(sizeKeys).size;
}

export function describesLot(terms: Term[]): boolean {
  return (
    hasTerm(terms, 'lot') ||
    countFormats(terms) > 1 ||
    /(?:sheet|card|lc)s\b/.test(joinTerms(terms, 'size'))
  );
}

/** In a listing, other words follow the signer's name without a break. */
function findSigner(text: string, { credits }: CatalogWork): string {
  const words = normalizeText(text).split(' ', MAX_SIGNER_WORD_COUNT);
  const credit = credits.find(name =>
    words.includes(getCreditWords(name).at(-1) ?? ''),
  );
  return credit ?? words.join(' ');
}

function readSignature(
  title: string,
  terms: Term[],
  work: CatalogWork,
): Partial<CopyDetails> {
  if (!hasTerm(terms, 'signed')) return {};
  const { signedBy } = parseCopyDetails(title, work.kind);
  const isPerformer =
    work.kind !== 'art' && PERFORMER_SIGNATURE.test(joinTerms(terms, 'signed'));
  const unnamedSigner = isPerformer ? 'a performer' : null;
  return {
    isSigned: true,
    signedBy: signedBy ? findSigner(signedBy, work) : unnamedSigner,
    copyNumber: joinTerms(terms, 'fraction') || null,
  };
}

export function describesAutograph(
  title: string,
  edition: string | null,
  terms: Term[],
  work: CatalogWork,
): boolean {
  if (edition === null && !hasTerm(terms, 'signed')) return false;
  const copy = {
    ...NO_COPY_DETAILS,
    ...readSignature(title, terms, work),
    ...parseCopyDetails(edition, work.kind),
  };
  return isAutographed(copy, work);
}
