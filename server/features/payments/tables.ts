import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Payment } from '@contracts/payments';
import { link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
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
  },
  (t) => [
    ...recordKeys('payments', t),
    link('payments_invoice', [t.businessId, t.invoiceId], invoices),
    uniqueIndex('payments_provider_ref_once').on(t.businessId, t.providerRef),
    index('payments_by_age').on(t.businessId, t.createdAt, t.id),
    index('payments_by_invoice').on(t.businessId, t.invoiceId),
    index('payments_by_customer').on(t.businessId, t.customerId),
  ],
);
