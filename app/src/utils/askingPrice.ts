import type { Estimate } from '@foldline/contract';

export interface PriceVerdict {
  position: 'below' | 'within' | 'above';
  /** "27% below fair value". */
  comparison: string;
}

/** Compares whole dollars, because that is how the range is displayed. */
export function classifyAskingPrice(
  askingCents: number,
  {
    lowCents,
    fairCents,
    highCents,
  }: Pick<Estimate, 'lowCents' | 'fairCents' | 'highCents'>,
): PriceVerdict {
  const toDollars = (cents: number) => Math.round(cents / 100);
  const percent = Math.round(
    (Math.abs(askingCents - fairCents) / Math.max(fairCents, 1)) * 100,
  );
  const direction = askingCents < fairCents ? 'below' : 'above';
  const comparison =
    percent === 0
      ? 'At fair value'
      : `${percent.toLocaleString('en-US')}% ${direction} fair value`;

  if (toDollars(askingCents) < toDollars(lowCents))
    return { position: 'below', comparison };
  if (toDollars(askingCents) > toDollars(highCents))
    return { position: 'above', comparison };
  return { position: 'within', comparison };
}
