/** What an invoice still asks for, and the status that follows from it. */
import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { fieldRefusal, refusal } from '@contracts/refusal';
import { dayOf } from '../calendar/days';
import { sum } from '../money/amounts';
import type { Occasion } from '../records/operation';
import { type Fields, find, type Steps, update } from '../records/steps';
import { formatFor } from '../text/format';
import { isUnpaid, unpaidStatus } from './status';

export function standing(
  invoice: Fields<'invoices'>,
  { business, now }: Occasion,
): Pick<Invoice, 'balanceMinor' | 'status' | 'paidAt'> {
  const { status, totalMinor, paidMinor, writtenOffMinor, dueDate } = invoice;
  if (status === 'void') return { status, balanceMinor: 0, paidAt: null };
  const balanceMinor = Math.max(0, totalMinor - paidMinor - writtenOffMinor);
  if (status === 'draft') return { status, balanceMinor, paidAt: null };
  if (balanceMinor === 0) return { status: 'paid', balanceMinor, paidAt: invoice.paidAt ?? now };
  return { status: unpaidStatus(dueDate, dayOf(now, business.timeZone)), balanceMinor, paidAt: null };
}

/** Changes an invoice, and with it the balance and the status. */
export const amend = (
  invoice: Invoice,
  changes: Partial<Fields<'invoices'>>,
  occasion: Occasion,
): Steps<Invoice> =>
  update('invoices', invoice, { ...changes, ...standing({ ...invoice, ...changes }, occasion) });

/** Money that an invoice never asked for counts only while it is held. */
function received({ status, amountMinor, needsRefund, refundedMinor }: Payment): number {
  if (status === 'pending' || status === 'failed') return 0;
  return needsRefund ? amountMinor - refundedMinor : amountMinor;
}

/** Brings an invoice into line with its payments. Only for the server, since a device may not hold them all. */
export function* settle(invoice: Invoice, occasion: Occasion): Steps<Invoice> {
  const payments = yield* find('payments', { invoiceId: invoice.id });
  // No refund reopens an invoice.
  const least = invoice.status === 'paid' ? invoice.totalMinor - invoice.writtenOffMinor : 0;
  return yield* amend(invoice, { paidMinor: Math.max(least, sum(payments.map(received))) }, occasion);
}

/** What a payment or a write-off takes off an unpaid invoice: by default, all of the balance. */
export function partOfBalance(invoice: Invoice, wanted: number | undefined, { business }: Occasion): number {
  if (invoice.status === 'draft') throw refusal('wrong_status', 'This invoice is a draft. Send it first.');
  if (!isUnpaid(invoice)) {
    throw refusal('wrong_status', `This invoice is ${invoice.status}, so nothing is owed on it.`);
  }
  const amountMinor = wanted ?? invoice.balanceMinor;
  if (amountMinor === 0) throw fieldRefusal('amountMinor', 'Enter an amount above zero.');
  if (amountMinor > invoice.balanceMinor) {
    const balance = formatFor(business).money(invoice.balanceMinor);
    throw fieldRefusal('amountMinor', `That is more than the balance of ${balance}.`, 'over_balance');
  }
  return amountMinor;
}
