import { uniqBy } from 'es-toolkit';
import type { NameMatch } from '../names/findNames';
import type { NameList } from '../names/nameLists';
import { selectNames, type PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { getSpannedShare, isSpannedBy, type Region } from '../names/spans';

/** The evidence at which a headline is as likely a name as ordinary words. */
const NEUTRAL_EVIDENCE = 11;
/** An exactly read name such as Yes or Love needs this much from other cues. */
const MIN_EXACT_LOG_ODDS = -1.9;
const MAX_NAME_LOG_ODDS = 5;
const EMBEDDED_NAME_COST = 4;
/** Small print has many words, so one of them resembles a name by chance. */
const SMALL_TYPE_COSTS = { exact: 2, misread: 4 };
const NAME_START =
  /(?:^|[^\p{L}' ]|\b(?:and|with|plus|the|presents?|featuring|guests?|vs|fly|visit|to|by|via|annual)) ?$/iu;
const NAME_END =
  /^ ?(?:$|[^\p{L}' ]|(?:and|with|plus|at|in|live|tour|band|vs)\b)/iu;

/** A title is its parts, joined by commas. */
export interface TitlePart {
  text: string;
  /** The words that `text` comes from, as OCR gave them. */
  quotes: string[];
  spans: Region[];
}

/** The first part of a title, taken from the name lists. */
export interface Lead extends TitlePart {
  credits: string[];
  /** That the poster is about these names, before its other words count. */
  logOdds: number;
}

export function describeName({ name, spans }: NameMatch): TitlePart {
  return {
    text: name,
    quotes: [spans.map(span => span.text).join(' ')],
    spans,
  };
}

/** True when the name is only part of a phrase, as Train is in "Night Train". */
function isEmbedded(
  { spans }: NameMatch,
  { names }: PosterText,
  headline: Row[],
): boolean {
  const nameSpans = names.flatMap(name => name.spans);
  const isInHeadline = headline.some(row => getSpannedShare([row], spans) > 0);
  return (
    !NAME_START.test(spans[0]!.textBefore) ||
    !NAME_END.test(spans.at(-1)!.textAfter) ||
    (isInHeadline && !isSpannedBy(headline, nameSpans))
  );
}

function createLead(
  match: NameMatch,
  poster: PosterText,
  headline: Row[],
): Lead {
  const readingLogOdds = Math.max(
    match.evidence - NEUTRAL_EVIDENCE,
    match.isExact ? MIN_EXACT_LOG_ODDS : -Infinity,
  );
  const embeddingCost = isEmbedded(match, poster, headline)
    ? EMBEDDED_NAME_COST
    : 0;
  return {
    ...describeName(match),
    credits: [match.name],
    logOdds:
      Math.min(MAX_NAME_LOG_ODDS, readingLogOdds - embeddingCost) +
      SMALL_TYPE_COSTS[match.isExact ? 'exact' : 'misread'] *
        Math.log(match.prominence),
  };
}

/** A lead for each name of `lists` on the poster, the largest lettering first. */
export function findLeads(
  poster: PosterText,
  headline: Row[],
  ...lists: NameList[]
): Lead[] {
  const matches = selectNames(poster.names, ...lists);
  return uniqBy(matches, match => match.name)
    .sort((a, b) => b.prominence - a.prominence)
    .map(match => createLead(match, poster, headline));
}

/** How the posters of one subject are named. */
export interface SubjectRules {
  /** The leads that the name lists offer, in order of preference. */
  listLeads(poster: PosterText, headline: Row[]): Lead[];
  /** The parts that follow the lead, or else the headline. */
  listDetails(poster: PosterText): TitlePart[];
}
