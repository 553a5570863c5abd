/** A look-alike of Stripe: its API, a hosted page for test cards, and signed webhooks. */
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { serveApi, type Trouble } from './api';
import { serveHostedPage } from './hostedPage';
import { createLedger, type Ledger } from './ledger';

export interface Stripe extends Ledger {
  apiUrl: string;
  /** Misbehaves until `work` is done. */
  during<T>(trouble: Trouble, work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** With a `host`, phones on the network can open the hosted page. */
export async function startStripe(host?: string): Promise<Stripe> {
  const ledger = createLedger();
  let current: Trouble | undefined;

  const app = Fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  serveApi(app, { ledger, trouble: () => current, host: host ?? LOOPBACK });
  serveHostedPage(app, ledger);
  await app.listen({ port: 0, host: host ? '0.0.0.0' : LOOPBACK });

  return {
    ...ledger,
    apiUrl: `http://${LOOPBACK}:${(app.server.address() as AddressInfo).port}`,
    during(trouble, work) {
      current = trouble;
      return work().finally(() => (current = undefined));
    },
    close: () => app.close(),
  };
}
