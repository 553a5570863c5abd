/**
 * After a restore, Stripe does not repeat the events that it has delivered, so we ask. The account's whole
 * history is read, since nothing in a backup says reliably when it was made.
 */
import { and, eq, inArray } from 'drizzle-orm';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import type { Business } from '@contracts/business';
import type { PaymentAccount } from '../../adapters/payments';
import type { PastCheckout } from '../../adapters/paymentsHistory';
import type { Scope } from '../../records/storage';
import { type AccountNeeds, withAccount } from './account';
import { checkoutOf } from './checkouts';
import { hear } from './hear';
import { checkouts, payments } from './tables';

const CAUSE = { action: 'findLostPayments' };

async function recordedRefs({ db, businessId }: Scope): Promise<Set<string | null>> {
  const rows = await db
    .select({ providerRef: payments.providerRef })
    .from(payments)
    .where(and(eq(payments.businessId, businessId), eq(payments.method, 'online')));
  return new Set(rows.map(({ providerRef }) => providerRef));
}

async function endedSessions({ db, businessId }: Scope): Promise<Set<string | null>> {
  const rows = await db
    .select({ sessionId: checkouts.sessionId })
    .from(checkouts)
    .where(and(eq(checkouts.businessId, businessId), inArray(checkouts.status, ['expired', 'failed'])));
  return new Set(rows.map(({ sessionId }) => sessionId));
}

async function catchUp(needs: AccountNeeds, business: Business, account: PaymentAccount): Promise<number> {
  const { database, writer, clock } = needs;
  const scope = { db: database.db, businessId: business.id };
  const since = addMs(business.createdAt, -DAY_MS);
  const isOurs = ({ outline }: PastCheckout): boolean => outline?.businessId === business.id;

  // A page that we have forgotten could be paid beside a new one.
  for (const page of (await account.listCheckouts(since, 'open')).filter(isOurs)) {
    if (!(await checkoutOf(scope, page))) await account.expireCheckout(page.sessionId);
  }

  const [before, ended] = await Promise.all([recordedRefs(scope), endedSessions(scope)]);
  for (const past of (await account.listCheckouts(since)).filter(isOurs)) {
    if (past.type === 'paid' ? before.has(past.charge.providerRef) : ended.has(past.sessionId)) continue;
    // Money belongs to the day on which it came, not to the day of the restore.
    await writer.inBusiness(business.id, CAUSE, (tx, context) =>
      hear(tx, past, { ...context, now: past.openedAt }),
    );
  }

  const after = await recordedRefs(scope);
  for (const adjustment of await account.listAdjustments(since, clock())) {
    if (!after.has(adjustment.providerRef)) continue;
    await writer.inBusiness(business.id, CAUSE, (tx, context) => hear(tx, adjustment, context));
  }
  return after.size - before.size;
}

/** Answers with the number of payments that it has found. It is safe to repeat. */
export const findLostPayments = async (needs: AccountNeeds, business: Business): Promise<number> =>
  business.paymentMode ? withAccount(needs, business.id, (account) => catchUp(needs, business, account)) : 0;
