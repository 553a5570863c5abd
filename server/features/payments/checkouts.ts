/** The checkout rows. Only the server knows them, so they are no kind of record. */
import { and, desc, eq, isNull, or, type SQL } from 'drizzle-orm';
import { type Checkout, furthest, mayLiveElsewhere } from '@/domain/payments/checkouts';
import type { CheckoutEvent } from '@/domain/payments/events';
import type { ClosedPage, PaymentAccount } from '../../adapters/payments';
import type { Scope, WriteScope } from '../../records/storage';
import type { Writer } from '../../records/writer';
import { checkouts } from './tables';

const findCheckouts = ({ db, businessId }: Scope, condition: SQL | undefined) =>
  db
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.businessId, businessId), condition));

export const openCheckouts = (scope: Scope): Promise<Checkout[]> =>
  findCheckouts(scope, eq(checkouts.status, 'open'));

/** If an invoice has an unsettled checkout, it is this one. */
export async function latestCheckout(scope: Scope, invoiceId: string): Promise<Checkout | undefined> {
  const [latest] = await findCheckouts(scope, eq(checkouts.invoiceId, invoiceId))
    .orderBy(desc(checkouts.createdAt))
    .limit(1);
  return latest;
}

/** Our own id counts only where Stripe's answer never reached us, since any page can be given it as a reference. */
export async function checkoutOf(
  scope: Scope,
  { sessionId, checkoutId }: CheckoutEvent,
): Promise<Checkout | undefined> {
  const unanswered = checkoutId ? and(eq(checkouts.id, checkoutId), isNull(checkouts.sessionId)) : undefined;
  const [checkout] = await findCheckouts(scope, or(eq(checkouts.sessionId, sessionId), unanswered));
  return checkout;
}

export async function addCheckout(
  { db, businessId, stamp }: WriteScope,
  fields: Pick<Checkout, 'id' | 'invoiceId' | 'amountMinor' | 'currency'>,
): Promise<Checkout> {
  const [added] = await db
    .insert(checkouts)
    .values({ ...fields, businessId, status: 'open', createdAt: stamp })
    .returning();
  return added;
}

/** Stores what Stripe has said of a checkout's page, unless the row has got further meanwhile. */
export async function advanceCheckout(
  scope: WriteScope,
  id: string,
  { status, sessionId }: Pick<Checkout, 'status' | 'sessionId'>,
): Promise<Checkout> {
  const [current] = await findCheckouts(scope, eq(checkouts.id, id));
  // Another Pay has just opened it, and its customer may be on that page.
  if (current.sessionId && current.sessionId !== sessionId) return current;
  const [advanced] = await scope.db
    .update(checkouts)
    .set({ sessionId, status: furthest(current.status, status) })
    .where(and(eq(checkouts.businessId, scope.businessId), eq(checkouts.id, id)))
    .returning();
  return advanced;
}

export const markCheckout = (writer: Writer, checkout: Checkout, page: ClosedPage): Promise<Checkout> =>
  writer.inBusiness(checkout.businessId, { action: 'markCheckout' }, (tx, { now }) => {
    const ifUnknown = mayLiveElsewhere(checkout, now) ? 'open' : 'expired';
    return advanceCheckout(tx, checkout.id, { ...checkout, status: page === 'unknown' ? ifUnknown : page });
  });

/** The row stays open until Stripe has said that its page takes no more money. */
export const expireCheckout = async (
  writer: Writer,
  account: PaymentAccount,
  checkout: Checkout,
): Promise<Checkout> =>
  markCheckout(
    writer,
    checkout,
    checkout.sessionId ? await account.expireCheckout(checkout.sessionId) : 'expired',
  );
