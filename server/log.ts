/** Everything is logged through these options, so that no token, code or key gets in by way of an error. */
import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(-[a-z]+)?$/;
const HIDDEN = '[hidden]';

/** Where libraries quote what they were given. */
const QUOTING = [
  // Drizzle lists a failed query's values. They can span lines, so they end only where the stack begins.
  /(?<=\bparams: )[^]*?(?=\n +at .+:\d+:\d+\)?\n|$)/g,
  // PostgreSQL quotes a value that it cannot read.
  /(?<=\b(?:invalid input|malformed) [\w ]+: )".*/g,
  /(?<=\bBearer )[^"]+/g,
  /(?<=:\/\/)[^\s/]+(?=@)/g,
];

/** Tokens and keys are long and random. An id is too, but opens nothing and says which record is meant. */
const isToken = (word: string): boolean => /\d/.test(word) && !UUID.test(word);

const withoutSecrets = (text: unknown): string =>
  QUOTING.reduce((rest, quoted) => rest.replace(quoted, HIDDEN), String(text)).replace(
    /[\w-]{24,}/g,
    (word) => (isToken(word) ? HIDDEN : word),
  );

/** Drizzle wraps the driver's error, which says what went wrong, in one that quotes the query's values. */
export const causeOf = (error: Error): NodeJS.ErrnoException =>
  error.cause instanceof Error ? error.cause : error;

export const logOptions = (level: LogLevel): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    msg: withoutSecrets,
    // An error's other properties hold the row that failed, a mail server's reply or a bucket's signature.
    err(error: Error) {
      const { name, code, message, stack } = causeOf(error);
      return { type: name, code, message: withoutSecrets(message), stack: withoutSecrets(stack) };
    },
    // Addresses hold invoices' tokens and archives' tickets.
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
  },
});
