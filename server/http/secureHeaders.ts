/** What a browser may do with each answer. A policy allows nothing that it does not name. */
import type { FastifyInstance } from 'fastify';

const NOTHING = ["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'"];

// Photos are fetched with the session's token, or picked on the device, and shown as blobs.
const OWN_FILES = [...NOTHING, "script-src 'self'", "font-src 'self'", "img-src 'self' blob: data:"];

const headersWith = (policy: string[]): Record<string, string> => ({
  'content-security-policy': policy.join('; '),
  'cross-origin-opener-policy': 'same-origin',
  // An invoice's address is its token, which neither Stripe nor anyone else is to be told.
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
});

const DATA = headersWith([...NOTHING, "form-action 'none'"]);

/** Whatever an upload may be read as, it is no page of ours. */
const UPLOAD = headersWith([...NOTHING, 'sandbox']);

const PUBLIC_PAGE = headersWith([
  ...OWN_FILES,
  "style-src 'self'",
  "connect-src 'self'",
  "form-action 'self'",
  "require-trusted-types-for 'script'",
]);

const APP = headersWith([
  ...OWN_FILES,
  // react-native-web and expo-font write their styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "connect-src 'self' blob: data:",
  "manifest-src 'self'",
  "form-action 'none'",
]);

const BY_ROUTE: Record<string, Record<string, string> | undefined> = {
  '/app': APP,
  '/app/*': APP,
  '/book/:slug': PUBLIC_PAGE,
  '/pay/:token': PUBLIC_PAGE,
  '/media/:key': UPLOAD,
};

export function secureHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', ({ routeOptions: { url = '' } }, reply, done) => {
    reply.headers(BY_ROUTE[url] ?? DATA);
    done();
  });
}
