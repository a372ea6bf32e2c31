import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

export const CREATED_AT = '2024-03-23T12:00:00.000Z';

function createEmptyValue(schema: z.ZodType) {
  if (schema.shape) return completeRecord(schema, {});
  const candidates = [
    undefined,
    null,
    [],
    false,
    0,
    '',
    ...(schema.options ?? []),
    randomUUID(),
    CREATED_AT,
  ];
  return candidates.find(value => schema.safeParse(value).success);
}

/**
 * Parses `values`, giving each missing field its default, or else the first
 * empty value that its schema accepts. A new contract field then breaks no test.
 */
export function completeRecord<T>(schema: z.ZodType<T>, values: object): T {
  const missingFields = Object.entries(schema.shape)
    .filter(([name]) => !(name in values))
    .map(([name, fieldSchema]) => [name, createEmptyValue(fieldSchema)]);
  return schema.parse({ ...Object.fromEntries(missingFields), ...values });
}
