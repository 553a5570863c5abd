/** The calls of Stripe's API that Crewlark makes. */
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { API_VERSION, type Form, pageOf, readEndpointForm, readSessionForm } from './forms';
import type { Ledger } from './ledger';
import { type Account, ApiError, type Checkout, newId, seconds } from './objects';

/**
 * `down` turns every call away. `broken` fails a write and keeps that failure for its idempotency key.
 * `mute` does the work, and hangs up without answering.
 */
export type Trouble = 'down' | 'broken' | 'mute';

interface ApiOptions {
  ledger: Ledger;
  trouble(): Trouble | undefined;
  /** The name by which browsers reach this computer. */
  host: string;
}

type Route = { Params: { id: string }; Querystring: Form; Body: Form | undefined };
type Call = FastifyRequest<Route>;
type Work = (account: Account, call: Call) => object;

export function serveApi(app: FastifyInstance, { ledger, trouble, host }: ApiOptions): void {
  /** Any well-formed key is let in, unless it holds the word `revoked` or `powerless`. */
  function admit({ headers }: Call): Account {
    if (trouble() === 'down') throw new ApiError(503, 'Stripe is down.', { type: 'api_error' });
    const key = /^Bearer ([rs]k_(test|live)_\w+)$/.exec(headers.authorization ?? '')?.[1];
    if (!key || key.includes('revoked') || ledger.accountOf(key).revoked)
      throw new ApiError(401, `Invalid API Key provided: ${key}`);
    if (key.includes('powerless')) throw new ApiError(403, `The key ${key} lacks a permission.`);
    if (headers['stripe-version'] !== API_VERSION) throw new ApiError(400, 'Invalid Stripe API version.');
    return ledger.accountOf(key);
  }

  /** A refusal is thrown, and so is not kept for the key. */
  function once(account: Account, call: Call, work: Work): { status: number; body: string } {
    const key = call.headers['idempotency-key']?.toString() ?? newId('none');
    if (key.length > 255) throw new ApiError(400, 'The idempotency key is too long.');
    const request = JSON.stringify([call.url, call.body]);
    if (!account.replies.has(key)) {
      const { status, body } =
        trouble() === 'broken'
          ? new ApiError(500, 'Something went wrong.', { type: 'api_error' })
          : { status: 200, body: work(account, call) };
      account.replies.set(key, { request, status, body: JSON.stringify(body) });
    }
    const first = account.replies.get(key)!;
    if (first.request === request) return first;
    throw new ApiError(400, 'This key was used with other parameters.', { type: 'idempotency_error' });
  }

  function serve(method: 'GET' | 'POST' | 'DELETE', url: string, work: Work): void {
    app.route<Route>({
      method,
      url,
      errorHandler: (error, _call, reply) =>
        error instanceof ApiError ? reply.code(error.status).send(error.body) : reply.send(error),
      handler(call, reply) {
        reply.header('Stripe-Should-Retry', 'false');
        const account = admit(call);
        const { status, body } =
          method === 'POST' ? once(account, call, work) : { status: 200, body: work(account, call) };
        if (trouble() === 'mute') call.socket.destroy();
        reply.code(status).type('application/json').send(body);
      },
    });
  }

  function checkoutAt(account: Account, { params }: Call): Checkout {
    const checkout = ledger.find(params.id);
    if (checkout?.account === account) return checkout;
    throw new ApiError(404, `No such checkout.session: ${params.id}`, { code: 'resource_missing' });
  }

  serve('POST', '/v1/checkout/sessions', (account, { body = {}, socket }) =>
    ledger.open(account, readSessionForm(body), `http://${host}:${socket.localPort}`),
  );

  serve('GET', '/v1/checkout/sessions', (account, { query }) =>
    pageOf(ledger.sessionsOf(account), query, ['created[gte]', 'status']),
  );
  serve('GET', '/v1/refunds', ({ refunds }, { query }) => pageOf(refunds, query, ['created[gte]']));
  serve('GET', '/v1/disputes', ({ disputes }, { query }) => pageOf(disputes, query, ['created[gte]']));

  serve('GET', '/v1/checkout/sessions/:id', (account, call) => checkoutAt(account, call).session);

  serve('POST', '/v1/checkout/sessions/:id/expire', (account, call) => {
    const checkout = checkoutAt(account, call);
    if (checkout.session.status !== 'open') throw new ApiError(400, 'Only an open checkout can be expired.');
    ledger.expire(checkout);
    return checkout.session;
  });

  serve('POST', '/v1/webhook_endpoints', (account, { body = {} }) => {
    const endpoint = {
      id: newId('we'),
      created: seconds(),
      secret: newId('whsec'),
      ...readEndpointForm(body, account.livemode),
    };
    if (!['localhost', '127.0.0.1', host].includes(new URL(endpoint.url).hostname)) {
      throw new ApiError(400, 'This stand-in delivers only to its own computer.', { param: 'url' });
    }
    account.endpoints.push(endpoint);
    return endpoint;
  });

  serve('GET', '/v1/webhook_endpoints', ({ endpoints }, { query }) =>
    pageOf(
      endpoints.map(({ secret: _shownOnce, ...endpoint }) => endpoint),
      query,
      [],
    ),
  );

  serve('DELETE', '/v1/webhook_endpoints/:id', ({ endpoints }, { params: { id } }) => {
    const place = endpoints.findIndex((endpoint) => endpoint.id === id);
    if (place < 0) throw new ApiError(404, `No such webhook endpoint: ${id}`, { code: 'resource_missing' });
    endpoints.splice(place, 1);
    return { id, object: 'webhook_endpoint', deleted: true };
  });
}
