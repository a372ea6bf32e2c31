import type { PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { getSpannedShare } from '../names/spans';
import { findPhrase, isTour, listEventDetails } from './eventDetails';
import {
  findLeads,
  type Lead,
  type SubjectRules,
  type TitlePart,
} from './titlePart';

const SUPPORT_BILLING =
  /^(?:(?:with|plus|also|featuring|very|special|guests?)\b\W*)+/i;

/** True for a name in a row that starts with "with", or right under such words. */
function isSupportAct({ spans }: Lead, rows: Row[]): boolean {
  const index = rows.findIndex(row => getSpannedShare([row], spans) > 0);
  return (
    SUPPORT_BILLING.test(rows[index]?.text ?? '') ||
    rows[index - 1]?.text.replace(SUPPORT_BILLING, '') === ''
  );
}

/** A festival's poster is named for the festival, whoever tops its bill. */
function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  return [
    ...findLeads(poster, headline, 'festivals').map(lead => ({
      ...lead,
      credits: [],
    })),
    ...findLeads(poster, headline, 'performers').filter(
      lead => !isSupportAct(lead, poster.rows),
    ),
  ];
}

function listDetails(poster: PosterText): TitlePart[] {
  const details = isTour(poster) ? [] : listEventDetails(poster);
  const tour = findPhrase(poster, /\btour\b/);
  return details.length === 0 && tour ? [tour] : details;
}

/** "Wilco, Denver, October 15". */
export const CONCERT_RULES: SubjectRules = { listLeads, listDetails };
