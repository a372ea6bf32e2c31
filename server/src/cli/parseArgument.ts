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
