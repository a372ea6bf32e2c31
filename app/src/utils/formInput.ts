import type { ParsedMoney } from '@foldline/contract';

export function getPriceError({ status }: ParsedMoney): string | undefined {
  if (status === 'ambiguous')
    return 'This could mean two amounts. Write it like 1,200.50';
  return status === 'invalid' ? 'Enter US dollars, like 1,200.50' : undefined;
}

/** Blank text is null. Anything but digits is NaN, which the schema refuses. */
export function parseYear(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}
