import { type Payment, paymentEndpoints } from '@contracts/payments';
import { refusal } from '@contracts/refusal';
import { amend, partOfBalance } from '../invoices/balance';
import { UNPAID } from '../invoices/status';
import { type Occasion, operation } from '../records/operation';
import { find, get, need, type Steps, update } from '../records/steps';
import { receive, receiveSpread } from './manual';
import { oldestFirst } from './spread';

function* reverse(payment: Payment, reason: string, occasion: Occasion): Steps<Payment> {
  // A device may lack an old invoice that another part of the same cheque paid.
  const invoice = yield* get('invoices', payment.invoiceId);
  if (invoice) yield* amend(invoice, { paidMinor: invoice.paidMinor - payment.amountMinor }, occasion);
  return yield* update('payments', payment, { status: 'failed', reversalReason: reason });
}

export const paymentOperations = {
  recordPayment: operation(paymentEndpoints.record, {
    kind: 'invoices',
    permission: 'payments:manage',
    label: 'Payment recorded',
    *run({ id, amountMinor: wanted, ...receipt }, context) {
      const invoice = yield* need('invoices', id);
      return yield* receive(
        { invoice, amountMinor: partOfBalance(invoice, wanted, context) },
        receipt,
        context,
      );
    },
  }),

  spreadPayment: operation(paymentEndpoints.spread, {
    kind: 'customers',
    permission: 'payments:manage',
    label: 'Payment received',
    *run({ id, ...receipt }, context) {
      yield* need('customers', id);
      const unpaid = yield* find('invoices', { customerId: id, status: { in: UNPAID } });
      return { payments: yield* receiveSpread(oldestFirst(unpaid), receipt, context) };
    },
  }),

  reversePayment: operation(paymentEndpoints.reverse, {
    kind: 'payments',
    permission: 'payments:manage',
    label: 'Payment reversed',
    *run({ id, reason }, context) {
      const payment = yield* need('payments', id);
      const { method, reversalReason, customerId, spreadId } = payment;
      if (method === 'online')
        throw refusal('wrong_status', 'This was paid online. Refund it in Stripe instead.');
      if (reversalReason) throw refusal('wrong_status', 'This payment has been reversed already.');
      // A cheque bounces whole.
      const otherParts = spreadId ? yield* find('payments', { customerId, spreadId, id: { not: id } }) : [];
      for (const part of otherParts) yield* reverse(part, reason, context);
      return yield* reverse(payment, reason, context);
    },
  }),

  dealWithPayment: operation(paymentEndpoints.dealtWith, {
    kind: 'payments',
    permission: 'payments:manage',
    label: 'Payment marked as dealt with',
    *run({ id }) {
      return yield* update('payments', yield* need('payments', id), { toReview: null });
    },
  }),
};
