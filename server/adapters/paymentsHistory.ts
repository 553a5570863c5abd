/** Stripe's lists, read as the events that led to them. Its list of events goes back only 30 days. */
import * as z from 'zod';
import { groupBy } from '@/domain/lists';
import type { Adjustment, CheckoutEvent } from '@/domain/payments/events';
import { fromStripeAmount } from '@/domain/payments/stripeAmounts';
import type { Instant } from '@contracts/stored';
import { aboutCheckout, objectSchema } from './paymentsEvents';

export const listedSchema = objectSchema.extend({
  status: z.string().nullish(),
  livemode: z.boolean().optional(),
});
type Listed = z.infer<typeof listedSchema>;

export type PastCheckout = CheckoutEvent & { openedAt: Instant };

function courseOf({ status, payment_status }: Listed): CheckoutEvent['type'] {
  if (status === 'open' || status === 'expired') return status;
  return payment_status === 'paid' ? 'paid' : 'submitted';
}

export const toPastCheckout = (session: Listed): PastCheckout => ({
  ...aboutCheckout(courseOf(session))(session, { livemode: Boolean(session.livemode) }),
  openedAt: new Date(session.created * 1_000).toISOString(),
});

/** A list does not say when a refund failed, only that it has by now. So the total that stands comes after that. */
function refundReports(providerRef: string, oldestFirst: Listed[], now: number): Adjustment[] {
  const reports: Adjustment[] = [];
  let totalMinor = 0;
  for (const { id, status, amount, currency, created } of oldestFirst) {
    const amountMinor = fromStripeAmount(amount, currency);
    if (status === 'failed' || status === 'canceled') {
      const failure = { refundId: id, amountMinor, madeAt: created, at: now };
      reports.push(
        { providerRef, eventId: id, type: 'refunded', totalMinor: totalMinor + amountMinor, at: created },
        { providerRef, eventId: `${id} failed`, type: 'refundFailed', ...failure },
      );
    } else totalMinor += amountMinor;
  }
  const eventId = `${oldestFirst.at(-1)!.id} ${totalMinor}`;
  return [...reports, { providerRef, eventId, type: 'refunded', totalMinor, at: now + 1 }];
}

export function toAdjustments(refunds: Listed[], disputes: Listed[], now: Instant): Adjustment[] {
  return [
    ...[...groupBy(refunds, (refund) => refund.payment_intent)].flatMap(([providerRef, itsRefunds]) =>
      providerRef ? refundReports(providerRef, itsRefunds, Date.parse(now) / 1_000) : [],
    ),
    ...disputes.flatMap(({ id, payment_intent }): Adjustment | [] =>
      payment_intent ? { providerRef: payment_intent, eventId: id, type: 'disputed' } : [],
    ),
  ];
}
