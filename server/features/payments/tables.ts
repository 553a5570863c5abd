import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CheckoutStatus } from '@/domain/payments/checkouts';
import type { Adjustment } from '@/domain/payments/events';
import type { Payment } from '@contracts/payments';
import { byAge, instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';
import { invoices } from '../invoices/tables';

export const payments = pgTable(
  'payments',
  {
    ...recordColumns,
    invoiceId: uuid().notNull(),
    customerId: uuid().notNull(),
    amountMinor: minorUnits().notNull(),
    method: text().$type<Payment['method']>().notNull(),
    kind: text().$type<Payment['kind']>().notNull(),
    providerRef: text(),
    status: text().$type<Payment['status']>().notNull(),
    receivedOn: date().notNull(),
    note: text().notNull(),
    recordedBy: uuid(),
    reversalReason: text(),
    refundedMinor: minorUnits().notNull(),
    disputed: boolean().notNull(),
    needsRefund: boolean().notNull(),
    toReview: text().$type<Payment['toReview']>(),
    spreadId: uuid(),
  },
  (t) => [
    ...recordKeys('payments', t),
    link('payments_invoice', [t.businessId, t.invoiceId], invoices),
    uniqueIndex('payments_provider_ref_once').on(t.businessId, t.providerRef),
    byAge('payments', t),
    index('payments_to_review')
      .on(t.businessId)
      .where(sql`to_review is not null`),
    index('payments_by_day').on(t.businessId, t.receivedOn),
    index('payments_by_invoice').on(t.businessId, t.invoiceId),
    index('payments_by_customer').on(t.businessId, t.customerId),
  ],
);

/** Both secrets are encrypted. Disconnecting keeps the webhook's, so that later refunds are still heard. */
export const stripeKeys = pgTable(
  'stripe_keys',
  { businessId: uuid().primaryKey(), secretKey: text(), webhookSecret: text().notNull() },
  (t) => [ownedByBusiness('stripe_keys', t.businessId)],
);

export const checkouts = pgTable(
  'checkouts',
  {
    businessId: uuid().notNull(),
    id: uuid().notNull(),
    invoiceId: uuid().notNull(),
    amountMinor: minorUnits().notNull(),
    currency: text().notNull(),
    status: text().$type<CheckoutStatus>().notNull(),
    sessionId: text(),
    createdAt: instant().notNull(),
    keyChangedAt: instant(),
    /** Encrypted. The webhook from before that change, which is still believed about this checkout. */
    formerWebhookSecret: text(),
  },
  (t) => [
    primaryKey({ name: 'checkouts_pk', columns: [t.businessId, t.id] }),
    link('checkouts_invoice', [t.businessId, t.invoiceId], invoices),
    uniqueIndex('checkouts_one_unsettled')
      .on(t.businessId, t.invoiceId)
      .where(sql`status in ('open', 'submitted')`),
    index('checkouts_by_invoice').on(t.businessId, t.invoiceId, t.createdAt),
    index('checkouts_by_session').on(t.businessId, t.sessionId),
  ],
);

/** Refunds and disputes as Stripe reported them. They can come before their payment, so they hold no link to it. */
export const paymentAdjustments = pgTable(
  'payment_adjustments',
  {
    businessId: uuid().notNull(),
    providerRef: text().notNull(),
    eventId: text().notNull(),
    adjustment: jsonb().$type<Adjustment>().notNull(),
    receivedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ name: 'payment_adjustments_pk', columns: [t.businessId, t.providerRef, t.eventId] }),
    ownedByBusiness('payment_adjustments', t.businessId),
  ],
);
