/** Takes in one thing that Stripe has reported. */
import { and, eq } from 'drizzle-orm';
import type { Adjustment, CheckoutEvent, PaymentEvent } from '@/domain/payments/events';
import { receiveLostCharge } from '@/domain/payments/lost';
import { adjustPayment, isAsAsked, receiveCharge } from '@/domain/payments/online';
import type { Context } from '@/domain/records/operation';
import type { Scope } from '../../records/storage';
import type { Transaction } from '../../records/writer';
import { restores } from '../restore/tables';
import { advanceCheckout, checkoutOf } from './checkouts';
import { paymentAdjustments as adjustments } from './tables';

export const wasRestored = async ({ db, businessId }: Scope): Promise<boolean> =>
  (await db.$count(restores, eq(restores.businessId, businessId))) > 0;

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
  if (checkout) {
    const status = event.type === 'paid' && !isAsAsked(event.charge, checkout) ? 'failed' : event.type;
    await advanceCheckout(tx, checkout.id, { status, sessionId: event.sessionId });
  }
  if (event.type !== 'paid') return;

  const { charge, outline } = event;
  if (checkout) await tx.run(receiveCharge(charge, checkout, context));
  else if (outline?.businessId === tx.businessId && (await wasRestored(tx))) {
    await tx.run(receiveLostCharge(charge, outline, context));
  }
  await applyAdjustments(tx, charge.providerRef, context);
}

export const hear = (tx: Transaction, event: PaymentEvent, context: Context): Promise<void> =>
  'sessionId' in event ? hearOfCheckout(tx, event, context) : hearAdjustment(tx, event, context);
