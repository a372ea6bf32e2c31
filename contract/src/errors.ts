import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_input: 400,
  // Not 401, so that a mistyped code does not trigger the sign-out handling.
  invalid_code: 400,
  invalid_image: 400,
  unauthorized: 401,
  // The phone erases that user's data.
  account_deleted: 401,
  scan_limit: 402,
  premium_required: 402,
  not_found: 404,
  edit_conflict: 409,
  name_taken: 409,
  invalid_state: 409,
  purchase_in_use: 409,
  quota_exceeded: 409,
  too_large: 413,
  purchase_refused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** Written for the app's user. */
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Maps each invalid field to its first message. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    const field = issue.path.filter(key => typeof key === 'string').pop();
    if (field) fields[field] ??= issue.message;
  }
  return fields;
}
