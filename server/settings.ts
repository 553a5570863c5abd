/** The server's settings, from the environment alone. */
import * as z from 'zod';

export const isLoopback = (url: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const needs = (what: string): { error: (issue: { input: unknown }) => string; abort: true } => ({
  error: ({ input }) => `${input === undefined ? 'is missing. It must' : 'must'} be ${what}.`,
  abort: true,
});

const baseAddress = z
  .url({ protocol: /^https?$/, ...needs('an address like https://example.com') })
  .overwrite((url) => url.replace(/\/+$/, ''));

const secureAddress = baseAddress.refine(
  (url) => url.startsWith('https:') || isLoopback(url),
  'must begin with https://, unless it is on localhost.',
);

const wholeNumber = (least: number, most: number): z.ZodCoercedNumber => {
  const message = `must be a whole number from ${least} to ${most}.`;
  return z.coerce.number(message).int(message).min(least, message).max(most, message);
};

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(needs('an address like postgres://user:password@host:5432/crewlark'))
    .regex(/^postgres(ql)?:\/\//),
  // Three of them only listen: the lifeline, and one for each runner of background tasks.
  DATABASE_CONNECTIONS: wholeNumber(6, 100).default(14),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: secureAddress.refine((url) => new URL(url).pathname === '/', 'must have no path.'),
  APP_SECRET: z.string(needs('32 random characters or more')).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...needs('an address like smtp://user:password@host:587') }),
  MAIL_FROM: z.string(needs('a sender like "Crewlark <mail@example.com>"')).regex(/[^\s@<]+@[^\s@>]+/),
  MEDIA_DIR: z.string().optional(),
  S3_URL: baseAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  STRIPE_API_URL: secureAddress.default('https://api.stripe.com'),
  ASSISTANT_URL: baseAddress.optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_TOKEN_FIELD: z
    .enum(['max_tokens', 'max_completion_tokens'], 'must be max_tokens or max_completion_tokens.')
    .optional(),
});

/** What is needed because of what else is set, or is not. */
function companionsOf({
  ASSISTANT_URL,
  S3_URL,
}: Record<string, unknown>): Partial<Record<keyof Settings, string>> {
  return {
    ...(S3_URL
      ? { S3_ACCESS_KEY_ID: 'S3_URL needs it.', S3_SECRET_ACCESS_KEY: 'S3_URL needs it.' }
      : { MEDIA_DIR: 'It must be the folder that holds uploads, unless S3_URL is set.' }),
    ...(ASSISTANT_URL ? { ASSISTANT_MODEL: 'ASSISTANT_URL needs the name of a model.' } : {}),
  };
}

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each missing or malformed setting. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join('.')} ${message}`),
    ...Object.entries(companionsOf(given)).flatMap(([name, why]) =>
      given[name] ? [] : `${name} is missing. ${why}`,
    ),
  ];
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return data!;
}
