import { selectCarriers, type PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import {
  describeName,
  findLeads,
  type Lead,
  type SubjectRules,
  type TitlePart,
} from './titlePart';

/** Casablanca and Niagara are also films, so a place needs a carrier or a cue. */
const PLACE_NAME_COST = 2;

function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  return findLeads(poster, headline, 'destinations', 'cities').map(lead => ({
    ...lead,
    credits: listDetails(poster).map(carrier => carrier.text),
    logOdds: Math.min(lead.logOdds, -PLACE_NAME_COST),
  }));
}

function listDetails({ names }: PosterText): TitlePart[] {
  return selectCarriers(names).slice(0, 1).map(describeName);
}

/** "Bermuda, Pan American World Airways". */
export const TRAVEL_RULES: SubjectRules = { listLeads, listDetails };
