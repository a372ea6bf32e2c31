import { compact } from 'es-toolkit';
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
const ATTRACTION = /world'?s fair|national (park|monument)/;

function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  return findLeads(poster, headline, 'destinations', 'cities').map(lead => ({
    ...lead,
    credits: selectCarriers(poster.names).map(carrier => carrier.name),
    logOdds: Math.min(lead.logOdds, -PLACE_NAME_COST),
  }));
}

function listDetails(poster: PosterText): TitlePart[] {
  const [carrier] = selectCarriers(poster.names);
  return compact([
    findPhrase(poster, ATTRACTION),
    carrier && describeName(carrier),
  ]);
}

/** "Bermuda, Pan American World Airways". */
export const TRAVEL_RULES: SubjectRules = { listLeads, listDetails };
