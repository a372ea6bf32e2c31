import { sumBy } from 'es-toolkit';
import type { PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { listEventDetails } from './eventDetails';
import { findLeads, type Lead, type SubjectRules } from './titlePart';

/** Two names of one list confirm each other. */
const OPPONENTS_LOG_ODDS = 3;
const MIN_OPPONENT_LOG_ODDS = -4;

function getReadingPosition({ spans }: Lead): number {
  const { x, y } = spans[0]!.box.center;
  return y + 0.2 * x;
}

/** The main event's opponents have the largest lettering on a card. */
function listOpponents(leads: Lead[]): Lead[] {
  const opponents = leads
    .filter(lead => lead.logOdds > MIN_OPPONENT_LOG_ODDS)
    .slice(0, 2)
    .sort((a, b) => getReadingPosition(a) - getReadingPosition(b));
  if (opponents.length < 2) return [];
  return [
    {
      text: opponents.map(lead => lead.text).join(' vs. '),
      quotes: opponents.flatMap(lead => lead.quotes),
      spans: opponents.flatMap(lead => lead.spans),
      credits: opponents.flatMap(lead => lead.credits),
      logOdds: OPPONENTS_LOG_ODDS + sumBy(opponents, lead => lead.logOdds),
    },
  ];
}

function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  const boxers = findLeads(poster, headline, 'boxers');
  const teams = findLeads(poster, headline, 'teams');
  // With one side unlisted, the headline names both and the list only one.
  const hasOpponent = headline.some(row => row.words.includes('vs'));
  return [
    ...listOpponents(boxers),
    ...findLeads(poster, headline, 'events').map(lead => ({
      ...lead,
      credits: [],
    })),
    ...listOpponents(teams),
    ...(hasOpponent ? [] : [...boxers, ...teams]),
  ];
}

/** "Joe Louis vs. Max Schmeling, New York, June 22". */
export const SPORTS_RULES: SubjectRules = {
  listLeads,
  listDetails: listEventDetails,
};
