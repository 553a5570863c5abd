/** Manual payments move the invoice by their own amount, since a device may not hold its older payments. */
import type { Payment, ReceiptInput } from '@contracts/payments';
import { fieldRefusal } from '@contracts/refusal';
import type { Invoice } from '@contracts/invoices';
import type { Day, Instant } from '@contracts/stored';
import { dayOf, instantAt } from '../calendar/days';
import { amend } from '../invoices/balance';
import type { MemberContext, Occasion } from '../records/operation';
import { type Fields, insert, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { closeCheckout } from './checkouts';
import { owedOn, type Share, sharesOf } from './spread';

interface Receipt extends ReceiptInput {
  paymentId?: string;
  spreadId?: string | null;
}

export const paidAtOf = (receivedOn: Day, { business: { timeZone }, now }: Occasion): Instant =>
  receivedOn === dayOf(now, timeZone) ? now : instantAt(receivedOn, '12:00', timeZone);

export function manualPayment(
  { invoice, amountMinor }: Share,
  receipt: Receipt,
  { business, actor, now, newId }: MemberContext,
): Fields<'payments'> & { id: string } {
  const today = dayOf(now, business.timeZone);
  const { paymentId = newId(), receivedOn = today, kind = 'other', note = '', spreadId = null } = receipt;
  return {
    id: paymentId,
    invoiceId: invoice.id,
    customerId: invoice.customerId,
    amountMinor,
    method: 'manual',
    kind,
    providerRef: null,
    status: 'succeeded',
    receivedOn,
    note,
    recordedBy: actor.id,
    reversalReason: null,
    refundedMinor: 0,
    disputed: false,
    needsRefund: false,
    toReview: null,
    spreadId,
  };
}

export function* receive(share: Share, receipt: Receipt, context: MemberContext): Steps<Payment> {
  const { invoice, amountMinor } = share;
  const payment = manualPayment(share, receipt, context);
  const paidAt = paidAtOf(payment.receivedOn, context);
  yield* closeCheckout(invoice);
  yield* amend(invoice, { paidMinor: invoice.paidMinor + amountMinor, paidAt }, context);
  return yield* insert('payments', payment.id, payment);
}

/** Pays these unpaid invoices in their order, as far as the sum goes. */
export function* receiveSpread(
  invoices: Invoice[],
  { amountMinor, paymentIds = [], ...receipt }: ReceiptInput & { amountMinor: number; paymentIds?: string[] },
  context: MemberContext,
): Steps<Payment[]> {
  if (amountMinor === 0) throw fieldRefusal('amountMinor', 'Enter an amount above zero.');
  if (amountMinor > owedOn(invoices)) {
    const owed = formatFor(context.business).money(owedOn(invoices));
    throw fieldRefusal('amountMinor', `That is more than the ${owed} that they owe.`, 'over_balance');
  }
  const shares = sharesOf(amountMinor, invoices);
  const ids = shares.map((_, index) => paymentIds[index] ?? context.newId());
  const spreadId = shares.length > 1 ? ids[0] : null;
  const payments = [];
  for (const [index, share] of shares.entries()) {
    payments.push(yield* receive(share, { ...receipt, paymentId: ids[index], spreadId }, context));
  }
  return payments;
}
