/** Stripe's webhook: the only way in which an invoice is paid online. */
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import type { Adjustment, CheckoutEvent } from '@/domain/payments/events';
import { adjustPayment, isAsAsked, receiveCharge } from '@/domain/payments/online';
import type { Context } from '@/domain/records/operation';
import { checkoutEndpoints, webhookQuery } from '@contracts/checkout';
import { refusal } from '@contracts/refusal';
import { isSigned, readEvent } from '../../adapters/paymentsEvents';
import { routeOptions } from '../../http/serve';
import type { Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { advanceCheckout, checkoutOf } from './checkouts';
import { readKeys } from './keys';
import { paymentAdjustments as adjustments, payments } from './tables';

/** Stripe tries an event for 3 days, and an owner may send it again by hand for a while longer. */
const UNCLAIMED_DAYS = 45;

async function applyAdjustments(tx: Transaction, providerRef: string, context: Context): Promise<void> {
  const rows = await tx.db
    .select()
    .from(adjustments)
    .where(and(eq(adjustments.businessId, tx.businessId), eq(adjustments.providerRef, providerRef)));
  const reported = rows.map(({ adjustment }) => adjustment);
  if (reported.length > 0) await tx.run(adjustPayment(providerRef, reported, context));
}

async function hearAdjustment(tx: Transaction, adjustment: Adjustment, context: Context): Promise<void> {
  const { providerRef, eventId } = adjustment;
  await tx.db
    .insert(adjustments)
    .values({ businessId: tx.businessId, providerRef, eventId, adjustment, receivedAt: tx.stamp })
    .onConflictDoNothing();
  await applyAdjustments(tx, providerRef, context);
}

async function hearOfCheckout(tx: Transaction, event: CheckoutEvent, context: Context): Promise<void> {
  const checkout = await checkoutOf(tx, event);
  if (!checkout) return;
  const status = event.type === 'paid' && !isAsAsked(event.charge, checkout) ? 'failed' : event.type;
  await advanceCheckout(tx, checkout.id, { status, sessionId: event.sessionId });
  if (event.type !== 'paid') return;
  await tx.run(receiveCharge(event.charge, checkout, context));
  await applyAdjustments(tx, event.charge.providerRef, context);
}

/** Give it a scope of its own: the signature covers the exact bytes, so no body is parsed here. */
export function serveWebhook(app: FastifyInstance, { database, writer, secret, clock }: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const { webhook } = checkoutEndpoints;
  const options = routeOptions(webhook, 'anyone');
  app.route<{ Querystring: { business: string }; Body: Buffer | undefined }>({
    ...options,
    schema: { ...options.schema, querystring: webhookQuery },
    async handler({ query: { business: businessId }, headers, body = Buffer.alloc(0) }) {
      const { webhookSecret } = await readKeys({ db: database.db, businessId }, secret);
      if (!webhookSecret || !isSigned(body, String(headers['stripe-signature']), webhookSecret, clock())) {
        throw refusal('bad_signature', 'The signature is missing, wrong or too old.');
      }
      const event = readEvent(body);
      if (event) {
        await writer.inBusiness(businessId, { action: webhook.route }, (tx, context) =>
          'sessionId' in event ? hearOfCheckout(tx, event, context) : hearAdjustment(tx, event, context),
        );
      }
      return { received: true };
    },
  });
}

/** The webhook also hears of refunds for whatever else the account sells. No payment of ours ever claims those. */
export async function clearUnclaimedAdjustments({ database: { db }, clock }: Services): Promise<void> {
  const itsPayment = db
    .select()
    .from(payments)
    .where(
      and(eq(payments.businessId, adjustments.businessId), eq(payments.providerRef, adjustments.providerRef)),
    );
  await db
    .delete(adjustments)
    .where(and(lt(adjustments.receivedAt, addMs(clock(), -UNCLAIMED_DAYS * DAY_MS)), notExists(itsPayment)));
}
