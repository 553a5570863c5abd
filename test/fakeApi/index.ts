/** The API in memory, behind the app's `Api` interface. It answers with the domain's own operations. */
import { setTimeout as sleep } from 'node:timers/promises';
import { requirePermission } from '@/domain/access/roles';
import { checkFile } from '@/domain/media/files';
import { receiveCharge } from '@/domain/payments/online';
import { splitRoute } from '@contracts/endpoint';
import { parseInput, Refusal, refusal } from '@contracts/refusal';
import { memberRoutes } from './memberRoutes';
import { findIn, membershipOf, openRoutes } from './openRoutes';
import { privacyRoutes } from './privacyRoutes';

const OUTAGES = {
  429: () => refusal('rate_limited', 'Too many requests. Try again in a moment.', { retryAfter: 1 }),
  503: () => refusal('unavailable', 'Crewlark is unavailable. Try again in a moment.'),
};

const overTheWire = (value) => (value instanceof Blob ? value : JSON.parse(JSON.stringify(value)));

export function fakeApi({ clock = () => new Date().toISOString() } = {}) {
  const world = { stores: [], sessions: new Map(), codes: new Map(), clock };
  const routes = new Map(
    [...openRoutes(world), ...memberRoutes, ...privacyRoutes(world)].map(([{ route }, ...rest]) => [
      route,
      rest,
    ]),
  );
  const receipts = new Map();
  /** `status` is 503 or 429 for as long as every call is to be answered with that. */
  const switches = { latencyMs: 0, status: undefined };

  async function arrive() {
    await sleep(switches.latencyMs);
    if (switches.status) throw OUTAGES[switches.status]();
  }

  function personOf(token) {
    if (!world.sessions.has(token)) throw refusal('signed_out', 'Your session has ended. Sign in again.');
    return { ...world.sessions.get(token), token };
  }

  /** A session that has been a member's ends with that membership. */
  function endSessionsOfRemoved() {
    for (const [token, session] of world.sessions) {
      const { record } = membershipOf(world.stores, session);
      if (record) session.wasMember = true;
      else if (session.wasMember) world.sessions.delete(token);
    }
  }

  /** What a handler gets after its input. */
  function admit(access, token) {
    if (access === 'anyone') return [];
    const person = personOf(token);
    if (access === 'person') return [person];
    const { store, record } = membershipOf(world.stores, person);
    if (!store) throw refusal('forbidden', 'Create a business or join one first.');
    requirePermission(record, access);
    return [store.context(record.id), store];
  }

  function onlyOnce(key, request, work) {
    if (!receipts.has(key)) receipts.set(key, { request, answer: work() });
    if (receipts.get(key).request !== request)
      throw refusal('key_reused', 'This Idempotency-Key has been used for a different request.');
    return receipts.get(key).answer;
  }

  return {
    switches,
    lastCodeFor: (email) => world.codes.get(email),

    async call(endpoint, args, { token, idempotencyKey, signal } = {}) {
      await arrive();
      if (!routes.has(endpoint.route)) throw new Error(`The fake API has no ${endpoint.route}.`);
      const [access, handler] = routes.get(endpoint.route);
      const caller = admit(access, token);
      const params = splitRoute(endpoint).params.map((name) => [name, args[name]]);
      const input = { ...parseInput(endpoint.input, overTheWire(args)), ...Object.fromEntries(params) };
      const work = () => handler(input, ...caller, signal);
      const key = `${world.sessions.get(token)?.userId} ${idempotencyKey}`;
      const answer = await (idempotencyKey
        ? onlyOnce(key, JSON.stringify([endpoint.route, input]), work)
        : work());
      endSessionsOfRemoved();
      if (answer instanceof Refusal) throw answer;
      return overTheWire(answer);
    },

    async upload(key, file, { token, onProgress }) {
      await arrive();
      const [{ actor }, store] = admit('business:use', token);
      const start = { head: new Uint8Array(await file.arrayBuffer()), sizeBytes: file.size };
      const mimeType = checkFile(start, actor.role === 'admin' ? 'document' : 'photo');
      store.uploads.set(key, { file, mimeType, sizeBytes: file.size });
      onProgress?.(1);
    },

    /** What the payment service's webhook brings about when a customer has paid. */
    paymentWebhook({ invoiceId, amountMinor, providerRef }) {
      const { store } = findIn(world.stores, 'invoices', ({ id }) => id === invoiceId);
      const money = { amountMinor, currency: store.context().business.currency };
      store.write(
        receiveCharge({ ...money, providerRef, live: true }, { ...money, invoiceId }, store.context()),
      );
    },
  };
}
