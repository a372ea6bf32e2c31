import { formatDollars } from './money';
import type { PrintingType, Valuation } from './valuation';

/** Up to this share of an unconfirmed original's value, a price is a warning. */
const WARNING_SHARE = 0.5;

/** Up to this share, the likeliest explanation is a reproduction. */
const REPRODUCTION_SHARE = 0.2;

export interface AskingPriceVerdict {
  /** Against the verdict interval. `warning` is far below an unconfirmed original. */
  position: 'warning' | 'below' | 'within' | 'above';
  tone: 'up' | 'caution' | 'down';
  /** "89% below an original". */
  headline: string;
  /** "Priced like a reproduction". */
  detail: string;
}

type VerdictInput = Pick<
  Valuation,
  'estimate' | 'verdictInterval' | 'printings' | 'printingId'
>;

const PRINTING_NOUNS: Record<PrintingType, string> = {
  original: 'an original',
  rerelease: 'a re-release',
  reproduction: 'a reproduction',
};

const HEADLINES = {
  below: 'Low price',
  within: 'Fair price',
  above: 'High price',
};

function describeDifference(askingCents: number, fairCents: number): string {
  const percent = Math.round(
    Math.abs(askingCents / Math.max(fairCents, 1) - 1) * 100,
  );
  return askingCents < fairCents
    ? `${Math.min(percent, 99)}% below`
    : `${percent.toLocaleString('en-US')}% above`;
}

/** Compares whole dollars, because that is how the interval is displayed. */
function getPosition(
  askingCents: number,
  { lowCents, highCents }: NonNullable<Valuation['verdictInterval']>,
) {
  const toDollars = (cents: number) => Math.round(cents / 100);
  if (toDollars(askingCents) < toDollars(lowCents)) return 'below';
  return toDollars(askingCents) > toDollars(highCents) ? 'above' : 'within';
}

/** Null when no sale of the work supports a verdict, and for a price of 0. */
export function judgeAskingPrice(
  askingCents: number,
  valuation: VerdictInput,
  isPrintingConfirmed: boolean,
): AskingPriceVerdict | null {
  const { estimate, verdictInterval, printings, printingId } = valuation;
  const type = printings.find(({ id }) => id === printingId)?.type;
  if (!estimate || !verdictInterval || !type || askingCents === 0) return null;

  const mayBeReproduction = !isPrintingConfirmed && type !== 'reproduction';
  if (mayBeReproduction && askingCents <= estimate.fairCents * WARNING_SHARE) {
    return {
      position: 'warning',
      tone: 'caution',
      headline: `${describeDifference(askingCents, estimate.fairCents)} ${PRINTING_NOUNS[type]}`,
      detail:
        askingCents <= estimate.fairCents * REPRODUCTION_SHARE
          ? 'Priced like a reproduction'
          : 'Check the printing before you buy',
    };
  }

  const position = getPosition(askingCents, verdictInterval);
  const detail =
    position === 'within'
      ? `Most sell for ${formatDollars(verdictInterval.lowCents)} to ${formatDollars(verdictInterval.highCents)}`
      : `${describeDifference(askingCents, estimate.fairCents)} fair value`;
  if (isPrintingConfirmed) {
    const tone = position === 'above' ? 'down' : 'up';
    return { position, tone, headline: HEADLINES[position], detail };
  }
  const condition = type === 'original' ? 'original' : PRINTING_NOUNS[type];
  return {
    position,
    // Too much for an original is too much for a reproduction as well.
    tone: position === 'above' && type === 'original' ? 'down' : 'caution',
    headline: `${HEADLINES[position]}, if ${condition}`,
    detail,
  };
}
