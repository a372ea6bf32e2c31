import { z } from 'zod';

/** Counts code points, as PostgreSQL does, rather than UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** "1 poster", "1,200 posters". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      .trim()
      .refine(
        text => countCharacters(text) <= maxLength,
        `Use at most ${formatCount(maxLength, 'character')}`,
      )
      // PostgreSQL cannot store NUL or an unpaired surrogate.
      .refine(
        text => !/[\0\uD800-\uDFFF]/u.test(text),
        'Remove the unreadable character',
      )
      .meta({ maxLength })
  );
}

/** Text that may be absent. Blank text becomes null. */
export function createNullableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}
