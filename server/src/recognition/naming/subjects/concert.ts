import type { PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { getSpannedShare, getTypeHeight } from '../names/spans';
import { findPhrase, isTour, listEventDetails } from './eventDetails';
import {
  findLeads,
  type Lead,
  type SubjectRules,
  type TitlePart,
} from './titlePart';

const MIN_EQUAL_BILLING_RATIO = 0.8;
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

/** Exactly two performers in equal type share the title, the upper one first. */
function findDoubleBill(performers: Lead[]): Lead[] {
  const acts = performers
    .filter(({ logOdds }) => logOdds > 0)
    .filter(
      ({ spans }, _, [largest]) =>
        getTypeHeight(spans) >=
        MIN_EQUAL_BILLING_RATIO * getTypeHeight(largest!.spans),
    )
    .sort((a, b) => a.spans[0]!.box.center.y - b.spans[0]!.box.center.y);
  if (acts.length !== 2 || getSpannedShare(acts[0]!.spans, acts[1]!.spans) > 0)
    return [];
  return [
    {
      text: acts.map(act => act.text).join(' / '),
      quotes: acts.flatMap(act => act.quotes),
      spans: acts.flatMap(act => act.spans),
      credits: acts.flatMap(act => act.credits),
      logOdds: Math.max(...acts.map(act => act.logOdds)),
    },
  ];
}

/** A festival's poster is named for the festival, whoever tops its bill. */
function listLeads(poster: PosterText, headline: Row[]): Lead[] {
  const performers = findLeads(poster, headline, 'performers').filter(
    lead => !isSupportAct(lead, poster.rows),
  );
  return [
    ...findLeads(poster, headline, 'festivals').map(lead => ({
      ...lead,
      credits: [],
    })),
    ...findDoubleBill(performers),
    ...performers,
  ];
}

function listDetails(poster: PosterText): TitlePart[] {
  const details = isTour(poster) ? [] : listEventDetails(poster);
  const tour = findPhrase(poster, /\btour\b/);
  return details.length === 0 && tour ? [tour] : details;
}

/** "Wilco, Denver, October 15". */
export const CONCERT_RULES: SubjectRules = { listLeads, listDetails };
