import { createHmac } from 'node:crypto';
import { type Account, newId, seconds, type WebhookEndpoint } from './objects';

const RETRY_WAITS_MS = [1_000, 5_000, 30_000];

export function signatureOf(body: string, secret: string, at = seconds()): string {
  return `t=${at},v1=${createHmac('sha256', secret).update(`${at}.${body}`).digest('hex')}`;
}

export function eventOf(type: string, object: object, livemode = false): object {
  return { id: newId('evt'), object: 'event', type, created: seconds(), livemode, data: { object } };
}

/** One try, signed afresh. The JSON is indented, so a signature checked on a re-serialised body fails. */
export function deliver({ url, secret }: WebhookEndpoint, event: object): Promise<Response> {
  const body = JSON.stringify(event, null, 2);
  return fetch(url, {
    method: 'POST',
    body,
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'Stripe-Signature': signatureOf(body, secret),
    },
    redirect: 'manual',
    signal: AbortSignal.timeout(10_000),
  });
}

async function keepDelivering(endpoint: WebhookEndpoint, event: object, waits: number[]): Promise<void> {
  const response = await deliver(endpoint, event).catch(() => undefined);
  if (response?.ok || waits.length === 0) return;
  setTimeout(() => keepDelivering(endpoint, event, waits.slice(1)), waits[0]).unref();
}

/** Tells each endpoint that listens for it, and resolves after the first try. */
export async function announce(
  { endpoints, livemode }: Account,
  type: string,
  object: object,
): Promise<void> {
  const event = eventOf(type, { ...object }, livemode);
  const listening = endpoints.filter(({ enabled_events }) => enabled_events.includes(type));
  await Promise.all(listening.map((endpoint) => keepDelivering(endpoint, event, RETRY_WAITS_MS)));
}
