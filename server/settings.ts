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

const wholeNumber = (most: number): z.ZodCoercedNumber => {
  const message = `must be a whole number from 0 to ${most}.`;
  return z.coerce.number(message).int(message).min(0, message).max(most, message);
};

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string(needs('an address like postgres://user:password@host:5432/crewlark'))
      .regex(/^postgres(ql)?:\/\//),
    PORT: wholeNumber(65_535).default(3000),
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
    TRUST_PROXY: wholeNumber(10).default(0),
    STRIPE_API_URL: secureAddress.default('https://api.stripe.com'),
    ASSISTANT_URL: baseAddress.optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_KEY: z.string().optional(),
    ASSISTANT_TOKEN_FIELD: z
      .enum(['max_tokens', 'max_completion_tokens'], 'must be max_tokens or max_completion_tokens.')
      .optional(),
  })
  .superRefine((settings, { addIssue }) => {
    function demand(name: keyof typeof settings, why: string): void {
      if (!settings[name]) addIssue({ code: 'custom', path: [name], message: `is missing. ${why}` });
    }
    if (settings.ASSISTANT_URL) demand('ASSISTANT_MODEL', 'ASSISTANT_URL needs the name of a model.');
    if (!settings.S3_URL)
      return demand('MEDIA_DIR', 'It must be the folder that holds uploads, unless S3_URL is set.');
    demand('S3_ACCESS_KEY_ID', 'S3_URL needs it.');
    demand('S3_SECRET_ACCESS_KEY', 'S3_URL needs it.');
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each missing or malformed setting. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}
