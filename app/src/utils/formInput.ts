import { formatCents, parseMoney, type ParsedMoney } from '@foldline/contract';

export function getPriceError({ status }: ParsedMoney): string | undefined {
  if (status === 'ambiguous')
    return 'This could mean two amounts. Write it like 1,200.50';
  return status === 'invalid' ? 'Enter US dollars, like 1,200.50' : undefined;
}

/** `cents` is null for blank text, and whenever there is an `error`. */
export function parsePriceInput(text: string) {
  const price = parseMoney(text);
  return {
    cents: price.status === 'valid' ? price.cents : null,
    error: getPriceError(price),
  };
}

export function formatPriceInput(cents: number | null): string {
  return cents === null ? '' : formatCents(cents);
}

/** Blank text is null. Anything but digits is NaN, which the schema refuses. */
export function parseYear(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}
