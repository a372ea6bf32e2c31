import {
  ASSUMED_GRADE,
  REPRODUCTION_PRESUMED_CENTS,
  type Estimate,
} from '@foldline/contract';
import { preselectPrinting } from '../../catalog/preselect';
import { getReproduction } from '../../catalog/printings';
import type { CatalogPrinting } from '../../catalog/types';
import type { StoredCandidate } from '../../db/models/Scan';
import type { Recognition } from '../../recognition/types';
import { toEpochDay } from '../../valuation/days';
import { estimateValue } from '../../valuation/estimate';
import type { Market } from '../../valuation/market';
import { describeIdentity } from '../identity/resolveEntries';
import { findWorkIdsWithReferences } from '../recognition/references';
import { getMidDecadeYear, loadMarkets } from '../valuation/loadMarket';
import { rankCandidates, type RankedWork } from './rankCandidates';

const PRESUMED_REPRODUCTION_EVIDENCE =
  'Originals of this poster are so valuable that nearly every copy is a reproduction.';

interface RecognitionDescription {
  /** Best first. Empty when the best match is below MIN_CONFIDENCE. */
  candidates: StoredCandidate[];
  /** The value of the best candidate's preselected printing. */
  estimate: Estimate | null;
}

/** Preselects and values a printing of the market's work. */
function describeWork(
  market: Market,
  { decade, printedTitle }: RankedWork,
  { printingHints, condition }: Recognition,
  userId: string | null,
  now: Date,
) {
  const { work } = market;
  const estimatePrinting = (printing: CatalogPrinting) =>
    estimateValue(
      {
        printing,
        grade: condition.grade ?? ASSUMED_GRADE,
        isAutographed: false,
        approximateYear: getMidDecadeYear(decade),
      },
      market,
    );
  let { printing, evidence } = preselectPrinting(
    work,
    { ...printingHints, printedTitle },
    userId,
    now.getUTCFullYear(),
  );
  const fairCents = estimatePrinting(printing)?.fairCents ?? 0;
  if (
    printing.type === 'original' &&
    fairCents >= REPRODUCTION_PRESUMED_CENTS
  ) {
    printing = getReproduction(work);
    evidence = PRESUMED_REPRODUCTION_EVIDENCE;
  }
  return {
    description: describeIdentity({ work, printing }, now),
    printingEvidence: evidence,
    estimate: estimatePrinting(printing),
  };
}

/** Adds each candidate's catalog facts and preselected printing. Stores nothing. */
export async function describeRecognition(
  recognition: Recognition,
  userId: string | null,
  now: Date,
): Promise<RecognitionDescription> {
  const ranked = await rankCandidates(recognition, userId, now);
  const workIds = ranked.map(({ work }) => work.id);
  const [markets, workIdsWithReferences] = await Promise.all([
    loadMarkets(workIds, userId ? [userId] : []),
    findWorkIdsWithReferences(workIds),
  ]);

  const results = ranked.map(rankedWork => {
    const { work, printedTitle, ...match } = rankedWork;
    const market = markets.getWorkMarket(work, userId, toEpochDay(now));
    const { description, printingEvidence, estimate } = describeWork(
      market,
      rankedWork,
      recognition,
      userId,
      now,
    );
    const hasThumbnail = workIdsWithReferences.has(work.id);
    return {
      candidate: {
        ...description,
        ...match,
        title: printedTitle ?? description.title,
        printingEvidence,
        hasThumbnail,
      },
      estimate,
    };
  });
  const estimate = results[0]?.estimate ?? null;
  return {
    candidates: results.map(result => result.candidate),
    estimate: estimate && { ...estimate, computedAt: now.toISOString() },
  };
}
