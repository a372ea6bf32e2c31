import { availableParallelism } from 'node:os';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

function createIntegerSchema(min: number, max = 1_000_000_000) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
}

const proxySchema = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'must list IP addresses, subnets, "loopback" or "uniquelocal", or be "none"',
);

function isOneMailbox(text: string): boolean {
  const [mailbox, ...others] = parseAddresses(text, { flatten: true });
  return (
    others.length === 0 && z.regexes.unicodeEmail.test(mailbox?.address ?? '')
  );
}

const senderSchema = z
  .string()
  // An env file for Docker keeps the quotes that a shell would remove.
  .transform(text => text.replace(/^(["'])(.*)\1$/, '$2'))
  .refine(
    isOneMailbox,
    'must be one e-mail address, as in Name <codes@example.com>',
  );

/** Counts per hour. */
const RATE_LIMIT_SCHEMAS = {
  LIMIT_CODES_PER_ADDRESS: createIntegerSchema(1).default(8),
  LIMIT_CODES_PER_CLIENT: createIntegerSchema(1).default(200),
  LIMIT_FAILURES_PER_ADDRESS: createIntegerSchema(1).default(15),
  LIMIT_FAILURES_PER_CLIENT: createIntegerSchema(1).default(200),
  LIMIT_UPLOADS_PER_USER: createIntegerSchema(1).default(1_000),
  LIMIT_SCANS_PER_USER: createIntegerSchema(1).default(1_000),
  LIMIT_CLOSE_UPS_PER_USER: createIntegerSchema(1).default(120),
  LIMIT_IMPORTS_PER_USER: createIntegerSchema(1).default(500),
  LIMIT_EXPORTS_PER_USER: createIntegerSchema(1).default(100),
  LIMIT_CARDS_PER_USER: createIntegerSchema(1).default(200),
};

export type RateLimitName = keyof typeof RATE_LIMIT_SCHEMAS;
export const RATE_LIMIT_NAMES = Object.keys(
  RATE_LIMIT_SCHEMAS,
) as RateLimitName[];

const SETTING_SCHEMAS = {
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: senderSchema,
  MEDIA_DIR: z.string(),
  APP_SECRET: z.string().min(16, 'must have at least 16 characters'),
  SERVER_ROLE: z
    .enum(['all', 'api', 'worker'], 'must be "all", "api" or "worker"')
    .default('all'),
  RECOGNITION_THREADS: createIntegerSchema(1, 256).default(
    Math.min(4, Math.max(1, availableParallelism() - 1)),
  ),
  OCR_MODEL_DIR: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform(text =>
      text === 'none' ? [] : text.split(',').map(entry => entry.trim()),
    )
    .pipe(z.array(proxySchema))
    // The HTTPS proxy runs on the same machine or the same private network.
    .default(['loopback', 'uniquelocal']),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be "debug", "info", "warn", "error" or "silent"',
    )
    .default('info'),
  ...RATE_LIMIT_SCHEMAS,
};

export type SettingName = keyof typeof SETTING_SCHEMAS;
export type Settings = {
  [Name in SettingName]: z.output<(typeof SETTING_SCHEMAS)[Name]>;
};

/** Reads the named variables. The error names each missing or invalid one. */
export function readSettings<Name extends SettingName>(
  names: readonly Name[],
  environment: NodeJS.ProcessEnv = process.env,
): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map(name => {
    const value = environment[name]?.trim() || undefined;
    const result = SETTING_SCHEMAS[name].safeParse(value);
    if (!result.success) {
      // The value is left out of the message because it may be a secret.
      const problem = value ? result.error.issues[0]?.message : 'is not set';
      problems.push(`${name} ${problem}`);
    }
    return [name, result.data];
  });
  if (problems.length > 0) throw new Error(problems.join('; '));
  return Object.fromEntries(entries);
}
