import { maxBy, uniq } from 'es-toolkit';
import type { TextIndex } from '../../text/lookup/textIndex';
import { findBestSubject, getMargin, SUBJECTS, type Subject } from '../cues';
import {
  getBlockText,
  getKnownShare,
  getWords,
  isClearlyRead,
} from '../layout/blocks';
import { findCatalogSpelling } from '../names/catalogSpelling';
import { findHeadline, hasSlogan, type Headline } from '../layout/headline';
import type { PosterText } from '../posterText';
import { getSpannedShare, getTypeHeight, isSpannedBy } from '../names/spans';
import { getLegiblePhrase } from '../words/legiblePhrase';
import { formatTitle } from '../words/letterCase';
import { CONCERT_RULES } from './concert';
import { EXHIBITION_RULES } from './exhibition';
import { SPORTS_RULES } from './sports';
import { type Lead, type SubjectRules, type TitlePart } from './titlePart';
import { TRAVEL_RULES } from './travel';

/** Films and public posters are named by their headline alone. */
const RULES: Partial<Record<Subject, SubjectRules>> = {
  concert: CONCERT_RULES,
  sports: SPORTS_RULES,
  travel: TRAVEL_RULES,
  exhibition: EXHIBITION_RULES,
};

const MIN_UNLISTED_NAME_LENGTH = 4;
/** Relative to the height of the listed name. */
const MIN_UNLISTED_NAME_SCALE = 1.5;

export interface ComposedTitle {
  title: string;
  subject: Subject | null;
  /** The listed name that the title starts with. */
  lead: Lead | null;
  headline: Headline | null;
  quotes: string[];
}

function findLead(poster: PosterText, headline: Headline | null) {
  const leads = SUBJECTS.flatMap(subject => {
    const margin = getMargin(poster.cues, subject);
    const lead = RULES[subject]
      ?.listLeads(poster, headline?.rows ?? [])
      .find(({ logOdds }) => logOdds + margin > 0);
    return lead ? [{ subject, lead, logOdds: lead.logOdds + margin }] : [];
  });
  return maxBy(leads, ({ logOdds }) => logOdds);
}

/** A tour, a slogan or an unlisted headliner, in larger type than the listed name. */
function addsToLead(
  { rows, role }: Headline,
  lead: Lead,
  { names }: PosterText,
): boolean {
  const isPhrase = getWords(rows).length > 1 && getKnownShare(rows) === 1;
  const isUnlistedName =
    isClearlyRead(rows) &&
    getWords(rows).join('').length >= MIN_UNLISTED_NAME_LENGTH &&
    getTypeHeight(rows) >= MIN_UNLISTED_NAME_SCALE * getTypeHeight(lead.spans);
  return (
    role === 'text' &&
    (isPhrase || isUnlistedName) &&
    getSpannedShare(rows, lead.spans) === 0 &&
    !isSpannedBy(
      rows,
      names.flatMap(name => name.spans),
    )
  );
}

/** "Berlin Marathon" needs no ", Berlin". */
function removeRepeats(parts: TitlePart[]): TitlePart[] {
  return parts.filter((part, index) =>
    parts.slice(0, index).every(earlier => !earlier.text.includes(part.text)),
  );
}

function describeHeadline(
  { rows }: Headline,
  subject: Subject | null,
  index: TextIndex,
): TitlePart {
  const text = hasSlogan(subject) ? getLegiblePhrase(rows) : getBlockText(rows);
  return {
    text: findCatalogSpelling(rows, index) ?? formatTitle(text),
    quotes: [rows.map(row => row.quote).join(' ')],
    spans: rows,
  };
}

export function composeTitle(
  poster: PosterText,
  index: TextIndex,
): ComposedTitle {
  const named = findLead(poster, findHeadline(poster, 'concert'));
  const subject = named?.subject ?? findBestSubject(poster.cues);
  const headline = findHeadline(poster, subject);
  const parts: TitlePart[] = named ? [named.lead] : [];
  if (headline && (!named || addsToLead(headline, named.lead, poster))) {
    // Collectors file concerts and exhibitions by name, and the rest by headline.
    const isNameFirst = subject === 'concert' || subject === 'exhibition';
    parts.splice(
      isNameFirst ? 1 : 0,
      0,
      describeHeadline(headline, subject, index),
    );
  }
  if (subject && parts.length > 0) {
    const names = poster.names.filter(
      name => !isSpannedBy(name.spans, parts[0]!.spans),
    );
    parts.push(...(RULES[subject]?.listDetails({ ...poster, names }) ?? []));
  }

  const distinctParts = removeRepeats(parts);
  const quotes = uniq(distinctParts.flatMap(part => part.quotes));
  return {
    title: distinctParts.map(part => part.text).join(', '),
    subject,
    lead: named?.lead ?? null,
    headline,
    quotes: quotes.filter(
      quote => !quotes.some(other => other !== quote && other.includes(quote)),
    ),
  };
}
