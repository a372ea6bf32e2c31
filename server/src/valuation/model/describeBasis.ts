import { formatCount, type Kind } from '@foldline/contract';
import { compact } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { getCalendarYear } from '../days';
import { getPriceModel, type Market } from '../market';
import { findGuidePrinting } from '../prior/priorPrice';
import { isInCompWindow } from '../selectComps';
import type { Copy, SaleRecord } from '../types';
import { hasWorkSales, type Evidence } from './evidence';
import { getDecade } from './features';
import { forecastPrice, type Forecast } from './forecast';
import { countArtistWorks } from './peers';

const listFormat = new Intl.ListFormat('en-US');

const POSTER_NOUNS: Record<Kind, string> = {
  movie: 'movie posters',
  music: 'concert posters',
  sports: 'sports posters',
  art: 'art posters',
  other: 'posters',
};

const AI_ORIGIN = 'from an AI’s general knowledge and not from sales';

/** "1980s concert posters". */
function describeCategory({ work, printing }: Identity): string {
  if (printing.type === 'reproduction') return 'reproductions';
  const noun =
    printing.type === 'rerelease' ? 're-releases' : POSTER_NOUNS[work.kind];
  return printing.year === null ? noun : `${getDecade(printing.year)}s ${noun}`;
}

function describeAuthorship(sales: readonly SaleRecord[]): string {
  const ownCount = sales.filter(sale => sale.isOwn).length;
  if (ownCount === 0) return '';
  return ownCount === sales.length
    ? ' that you added'
    : ` (${ownCount} added by you)`;
}

function describePrintingSales(
  { identity, printingSales, day }: Evidence,
  market: Market,
): string | null {
  const [oldestSale] = printingSales;
  if (!oldestSale) return null;
  const phrase = `${formatCount(printingSales.length, 'sale')} of this printing`;
  const authorship = describeAuthorship(printingSales);
  if (isInCompWindow(oldestSale, day)) return phrase + authorship;
  const preposition = printingSales.length === 1 ? 'in' : 'since';
  const { levels } = getPriceModel(identity.printing, market).priceIndex;
  const indexNote = levels.length > 0 ? ' (at today’s prices)' : '';
  return `${phrase} ${preposition} ${getCalendarYear(oldestSale.soldDay)}${authorship || indexNote}`;
}

function describeOtherPrintings({ otherPrintings }: Evidence): string | null {
  if (otherPrintings.length === 0) return null;
  const sales = otherPrintings.flatMap(printing => printing.sales);
  return `${formatCount(sales.length, 'sale')} of this title in other printings or sizes${describeAuthorship(sales)}`;
}

function describeSimilarPosters({ fit, evidence }: Forecast): string | null {
  if (!fit) return null;
  const { work, printing } = evidence.identity;
  if (printing.type === 'reproduction') return 'sales of other reproductions';
  // A work that has sold is one of its artist's works itself.
  const otherWorkCount =
    countArtistWorks(fit, evidence.identity) - Number(hasWorkSales(evidence));
  return otherWorkCount > 0
    ? `sales of other posters that credit ${work.credits[0]}`
    : `sales of other ${POSTER_NOUNS[work.kind]}`;
}

function isStarterGuide(identity: Identity, market: Market): boolean {
  const guideCents = findGuidePrinting(identity)?.guidePriceCents;
  return market.starterGuideCents.some(cents => cents === guideCents);
}

function describePrior(
  { prior, evidence: { identity } }: Forecast,
  market: Market,
): string | null {
  if (prior.source === 'none') return null;
  if (prior.source === 'typical') {
    return `an AI’s general knowledge of ${describeCategory(identity)}`;
  }
  return isStarterGuide(identity, market)
    ? 'an AI’s guide price'
    : 'the catalog’s guide price';
}

function describeOpinion(
  { prior, evidence: { identity } }: Forecast,
  market: Market,
): string {
  if (prior.source !== 'guide') {
    return `Typical of ${describeCategory(identity)}, ${AI_ORIGIN}.`;
  }
  const subject = identity.printing.guidePriceCents
    ? 'A guide price for this poster'
    : 'Scaled from the guide price of another printing or size';
  return isStarterGuide(identity, market)
    ? `${subject}, ${AI_ORIGIN}.`
    : `${subject}: the catalog’s opinion, not a record of sales.`;
}

/** Plain words for the user on what the model's estimate for `copy` used. */
export function describeBasis(copy: Copy, market: Market): string | null {
  const forecast = forecastPrice(copy, market);
  if (!forecast) return null;
  const { evidence, fit } = forecast;
  if (!fit && !hasWorkSales(evidence)) return describeOpinion(forecast, market);
  const sources = listFormat.format(
    compact([
      describePrintingSales(evidence, market),
      describeOtherPrintings(evidence),
      describeSimilarPosters(forecast),
      describePrior(forecast, market),
    ]),
  );
  return hasWorkSales(evidence)
    ? `Based on ${sources}.`
    : `We have no comparable sale of this title, so this is based on ${sources}.`;
}
