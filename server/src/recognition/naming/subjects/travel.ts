import { selectCarriers, type PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { findPhrase } from './eventDetails';
import {
  describeName,
  findLeads,
  type Lead,
  type SubjectRules,
  type TitlePart,
} from './titlePart';

/** Casablanca and Niagara are also films, so a place needs a carrier or a cue. */
const PLACE_NAME_COST = 2;
const ATTRACTION = /^(world'?s fair|national (park|monument))$/;

function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  const attraction = findPhrase(poster, ATTRACTION);
  return findLeads(poster, headline, 'destinations', 'cities').map(lead => ({
    text:
      attraction && !lead.text.includes(attraction.text)
        ? `${lead.text} ${attraction.text}`
        : lead.text,
    quotes: [...lead.quotes, ...(attraction?.quotes ?? [])],
    spans: lead.spans,
    credits: listDetails(poster).map(carrier => carrier.text),
    logOdds: Math.min(lead.logOdds, -PLACE_NAME_COST),
  }));
}

function listDetails({ names }: PosterText): TitlePart[] {
  return selectCarriers(names).slice(0, 1).map(describeName);
}

/** "Bermuda, Pan American World Airways". */
export const TRAVEL_RULES: SubjectRules = { listLeads, listDetails };
