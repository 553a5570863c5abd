/** Stripe's webhook deliveries: whether one is genuine, and what it says. */
import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import type { CheckoutEvent, PaymentEvent } from '@/domain/payments/events';
import { fromStripeAmount } from '@/domain/payments/stripeAmounts';
import { refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { outlineIn } from './paymentsOutline';

const OLDEST_SECONDS = 300;

export function isSigned(body: Buffer, header: string, secret: string, now: Instant): boolean {
  const pairs = header.split(',').map((pair) => pair.trim().split('='));
  const valuesOf = (wanted: string): string[] =>
    pairs.filter(([name]) => name === wanted).map(([, value = '']) => value);

  const [signedAt] = valuesOf('t');
  const isFresh = Math.floor(Date.parse(now) / 1_000) - Number(signedAt) <= OLDEST_SECONDS;
  const expected = Buffer.from(
    createHmac('sha256', secret).update(`${signedAt}.`).update(body).digest('hex'),
  );
  const matches = (given: Buffer): boolean =>
    given.length === expected.length && timingSafeEqual(given, expected);
  return isFresh && valuesOf('v1').some((signature) => matches(Buffer.from(signature)));
}

const envelopeSchema = z.object({ type: z.string() });

const amount = z.int().nonnegative().catch(0);
const optionalText = z.string().nullable().catch(null);

/** The fields that we read of a checkout, a charge, a refund or a dispute. Each has only some of them. */
export const objectSchema = z.object({
  id: z.string(),
  created: z.int().catch(0),
  currency: z.string().toUpperCase().catch(''),
  payment_intent: optionalText,
  payment_status: optionalText,
  client_reference_id: z.guid().nullable().catch(null),
  amount,
  amount_total: amount,
  amount_refunded: amount,
  metadata: z.record(z.string(), z.string()).catch({}),
  customer_details: z
    .object({ name: optionalText, email: z.string().toLowerCase().nullable().catch(null) })
    .catch({ name: null, email: null }),
});

const eventSchema = z.object({
  id: z.string(),
  created: z.int(),
  livemode: z.boolean(),
  data: z.object({ object: objectSchema }),
});

type StripeEvent = z.infer<typeof eventSchema>;
type StripeObject = StripeEvent['data']['object'];
type Reader = (object: StripeObject, event: StripeEvent) => PaymentEvent | null;

export function aboutCheckout(type: CheckoutEvent['type']) {
  return (session: StripeObject, { livemode }: Pick<StripeEvent, 'livemode'>): CheckoutEvent => {
    const { id, payment_intent, amount_total, currency, customer_details: payer } = session;
    const about = {
      sessionId: id,
      checkoutId: session.client_reference_id,
      outline: outlineIn(session.metadata),
    };
    if (type !== 'paid') return { ...about, type };
    const amountMinor = fromStripeAmount(amount_total, currency);
    return {
      ...about,
      type,
      charge: { providerRef: payment_intent ?? id, amountMinor, currency, live: livemode, payer },
    };
  };
}

function aboutPayment<const Details>(read: (object: StripeObject, at: number) => Details) {
  return (object: StripeObject, { id, created }: StripeEvent) =>
    object.payment_intent
      ? { eventId: id, providerRef: object.payment_intent, ...read(object, created) }
      : null;
}

const READERS = new Map<string, Reader>([
  [
    'checkout.session.completed',
    (session, event) =>
      aboutCheckout(session.payment_status === 'paid' ? 'paid' : 'submitted')(session, event),
  ],
  ['checkout.session.async_payment_succeeded', aboutCheckout('paid')],
  ['checkout.session.async_payment_failed', aboutCheckout('failed')],
  ['checkout.session.expired', aboutCheckout('expired')],
  [
    'charge.refunded',
    aboutPayment((charge, at) => ({
      type: 'refunded',
      totalMinor: fromStripeAmount(charge.amount_refunded, charge.currency),
      at,
    })),
  ],
  [
    'refund.failed',
    aboutPayment((refund, at) => ({
      type: 'refundFailed',
      refundId: refund.id,
      amountMinor: fromStripeAmount(refund.amount, refund.currency),
      madeAt: refund.created,
      at,
    })),
  ],
  ['charge.dispute.created', aboutPayment(() => ({ type: 'disputed' }))],
]);

export const EVENT_TYPES = [...READERS.keys()];

/** Null for an event that cannot concern us. */
export function readEvent(body: Buffer): PaymentEvent | null {
  try {
    const json: unknown = JSON.parse(body.toString());
    const read = READERS.get(envelopeSchema.parse(json).type);
    if (!read) return null;
    const event = eventSchema.parse(json);
    return read(event.data.object, event);
  } catch {
    throw refusal('invalid', 'The body is not a Stripe event.');
  }
}
