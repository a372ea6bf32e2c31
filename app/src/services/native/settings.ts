import { z } from 'zod';
import { version } from '../../../package.json';
import type { AppConfig } from '../device';

// Not z.url(): this runs under Node and on the phone, whose URL parsers differ.
const httpsUrlSchema = z.string().regex(/^https:\/\/[^\s/]+\S*$/);

const settingsSchema = z.object({
  API_URL: httpsUrlSchema,
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
});

/** Throws an error that names every missing or invalid setting. */
export function parseSettings(
  settings: Record<string, string | undefined>,
): AppConfig {
  const result = settingsSchema.safeParse(settings);
  if (!result.success) {
    const names = result.error.issues.map(issue => issue.path[0]).join(', ');
    throw new Error(
      `${names} must be set to an https:// URL, with no space, comment or carriage return after it. See app/.env.example.`,
    );
  }
  return {
    apiUrl: result.data.API_URL.replace(/\/+$/, ''),
    termsUrl: result.data.TERMS_URL,
    privacyUrl: result.data.PRIVACY_URL,
    version,
  };
}
