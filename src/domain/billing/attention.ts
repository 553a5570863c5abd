/** What about money waits for an admin, and what must not be chased meanwhile. A device holds all of it. */
import type { CashReport } from '@contracts/billing';
import type { Invoice } from '@contracts/invoices';
import { isUnpaid, UNPAID } from '../invoices/status';
import type { Where } from '../records/query';

export const NOT_DELIVERED: Where<'invoices'> = { status: { in: UNPAID }, undelivered: { not: null } };

export const CASH_TO_RECORD = { status: 'open' } satisfies Where<'cashReports'>;

export const PAYMENTS_TO_REVIEW: Where<'payments'> = { toReview: { not: null } };

/** Money left at any visit spares all of that customer's invoices, since a cheque is often for an earlier one. */
export const mayChase = (invoice: Invoice, cashToRecord: readonly CashReport[]): boolean =>
  isUnpaid(invoice) &&
  !invoice.undelivered &&
  invoice.mail?.state !== 'queued' &&
  !cashToRecord.some(({ customerId }) => customerId === invoice.customerId);
