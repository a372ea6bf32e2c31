import { emailSchema, isoDateSchema } from '@foldline/contract';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

function createParser(schema: z.ZodType<string>, message: string) {
  return (value: string): string => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(message);
    return result.data;
  };
}

export const parseEmailArgument = createParser(
  emailSchema,
  'Expected an e-mail address.',
);

export const parseDateArgument = createParser(
  isoDateSchema,
  'Expected a date as YYYY-MM-DD.',
);

export function parseIdArgument(text: string): number {
  if (/^\d{1,9}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected an id, which is a whole number.');
}

export function parseCountArgument(text: string): number {
  if (/^[1-9]\d{0,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a whole number from 1 to 99999.');
}
